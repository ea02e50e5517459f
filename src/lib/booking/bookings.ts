import { groupBy } from '../core/collections';
import { type Place, pointOf } from '../places/point';
import type { Booking, Calendar } from './assessment';
import type { Planned } from './moves';
import type { Slot } from './route';

export type SessionToStaff = Pick<Planned, 'id' | 'customerId' | 'service' | 'startAt' | 'endAt'>;

export function slotOf(session: Omit<SessionToStaff, 'service'>, place: Place): Slot {
  const { id, customerId, startAt, endAt } = session;
  return { sessionId: id, customerId, start: startAt, end: endAt, point: pointOf(place) };
}

/** Sessions in the terms of `assess`: one booking for each customer and service. */
export function bookingsOf(
  sessions: readonly SessionToStaff[],
  placeOf: (customerId: string) => Place,
): Booking[] {
  const groups = groupBy(sessions, ({ customerId, service }) => `${customerId} ${service}`);
  return [...groups.values()].flatMap((group) =>
    group.slice(0, 1).map(({ customerId, service }) => {
      const place = placeOf(customerId);
      const slots = group.map((session) => slotOf(session, place));
      return { customerId, need: { district: place.district, skills: [service] }, slots };
    }),
  );
}

/** A session that is being moved or given away takes up nobody's time. */
export function vacating(calendar: Calendar, sessionIds: ReadonlySet<string>): Calendar {
  return { ...calendar, slots: calendar.slots.filter((slot) => !sessionIds.has(slot.sessionId)) };
}
