import { assess, type Availability, slotsOf } from '#lib/booking/assessment';
import { bookingsOf } from '#lib/booking/bookings';
import type { Planned } from '#lib/booking/moves';
import { pointOf } from '#lib/places/point';
import { digest } from '../core/secrets';
import type { CustomerRow } from '../database/tables/customers';

const DIGEST_LENGTH = 12;
const AWAY = ['inactive', 'blocked', 'leave'];

/** Those of a customer's sessions that their nurse is kept from, which is why they need cover. */
export function uncovered(
  customer: CustomerRow,
  sessions: readonly Planned[],
  absent: readonly Availability[],
): Planned[] {
  return absent.flatMap((nurse) => {
    const hers = sessions.filter((session) => session.nurseId === nurse.nurseId);
    const findings = [
      ...assess(
        { ...nurse, slots: [] },
        bookingsOf(hers, () => customer),
      ),
    ];
    const slots = findings.filter(({ code }) => AWAY.includes(code)).flatMap(slotsOf);
    return hers.filter(({ id }) => slots.some((slot) => slot.sessionId === id));
  });
}

/** All that a row's proposal rested on, the new nurse aside: its facts, and how many were uncovered. */
export function stampOf(
  customer: CustomerRow,
  sessions: readonly Planned[],
  absent: readonly Availability[],
): string {
  const facts = sessions.map(({ id, nurseId, service, startAt, endAt }) =>
    [id, nurseId, service, startAt, endAt].join(),
  );
  const { lat, lng } = pointOf(customer);
  const summary = digest([lat, lng, customer.district, ...facts.sort()].join());
  return summary.slice(0, DIGEST_LENGTH) + uncovered(customer, sessions, absent).length;
}

export function uncoveredIn(stamp: string): number {
  return Number(stamp.slice(DIGEST_LENGTH));
}

/** A longer absence leaves a proposal as good as it was; one that was taken back does not. */
export function stillHolds(seen: string, present: string): boolean {
  const hasSameFacts = seen.slice(0, DIGEST_LENGTH) === present.slice(0, DIGEST_LENGTH);
  return hasSameFacts && uncoveredIn(present) >= uncoveredIn(seen);
}
