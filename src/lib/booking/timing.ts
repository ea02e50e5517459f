import type { SessionCheck } from '#types/booking/change';
import type { DayRange } from '#types/leave/leave';
import { isAdultCare } from '../customers/babies';
import { closureDuring } from '../leave/days';
import { spanOfRow } from '../sessions/overlap';
import { DAY, dayOf, overlaps } from '../time/vietnam-time';
import type { SessionToStaff } from './bookings';

/** Longer than a pregnancy, shorter than a mistyped year. */
const FAR_AHEAD = 300 * DAY;

export type TimingCheck = Pick<
  SessionCheck,
  'closure' | 'familyBusy' | 'past' | 'beforeBirth' | 'farAhead'
>;

export interface Surroundings {
  now: number;
  babyBirthDate: string | null;
  /** The customer's, as they will be, without cancelled and missed ones. */
  sessions: readonly Pick<SessionToStaff, 'id' | 'startAt' | 'endAt'>[];
  closures: readonly (DayRange & { name: string })[];
}

/** The half of the assessment that holds whoever the nurse is. */
export function assessTiming(
  session: Omit<SessionToStaff, 'customerId'>,
  { now, babyBirthDate, sessions, closures }: Surroundings,
): TimingCheck {
  const { id, service, startAt } = session;
  const span = spanOfRow(session);
  const isNear = (time: number): boolean => time < startAt && startAt - time <= FAR_AHEAD;
  return {
    closure: closureDuring(span, closures)?.name ?? null,
    familyBusy: sessions.some((other) => other.id !== id && overlaps(span, spanOfRow(other))),
    past: startAt < now,
    beforeBirth: !isAdultCare(service) && dayOf(startAt) < (babyBirthDate ?? ''),
    farAhead: startAt > now + FAR_AHEAD && !sessions.some((other) => isNear(other.startAt)),
  };
}
