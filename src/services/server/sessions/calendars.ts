import type { Calendar, Slot } from '#lib/booking/fit';
import { groupBy } from '#lib/core/collections';
import { type Place, pointOf } from '#lib/places/point';
import { isBusy } from '#lib/sessions/status';
import { dayOf, HOUR, type Span } from '#lib/time/vietnam-time';
import { fromJson } from '../database/columns';
import type { Db } from '../database/database';
import type { NurseRow } from '../database/tables/nurses';
import type { SessionRow } from '../database/tables/sessions';
import { LONGEST_SESSION } from './conditions';

/** Visits this close to the span can still make a ride tight. */
export const RIDE_MARGIN = 6 * HOUR;

export function slotOf(
  session: Pick<SessionRow, 'id' | 'customerId' | 'startAt' | 'endAt'>,
  place: Place,
): Slot {
  const { id, customerId, startAt, endAt } = session;
  return { sessionId: id, customerId, start: startAt, end: endAt, point: pointOf(place) };
}

/** From the first start to the last end. */
export function spanAround(sessions: readonly { startAt: number; endAt: number }[]): Span {
  return sessions.reduce(
    ({ start, end }, session) => ({
      start: Math.min(start, session.startAt),
      end: Math.max(end, session.endAt),
    }),
    { start: Infinity, end: -Infinity },
  );
}

/** What each nurse has in and around a span, by her id. */
export async function loadCalendars(
  db: Db,
  nurses: readonly Pick<NurseRow, 'userId' | 'availableDays'>[],
  span: Span,
): Promise<Map<string, Calendar>> {
  const nurseIds = nurses.map((nurse) => nurse.userId);
  const sessions = await db
    .selectFrom('sessions')
    .innerJoin('customers', 'customers.id', 'sessions.customerId')
    .select([
      'sessions.id',
      'customerId',
      'sessions.nurseId',
      'sessions.status',
      'startAt',
      'endAt',
    ])
    .select(['lat', 'lng', 'ward', 'district'])
    .where('sessions.nurseId', 'in', nurseIds)
    .where('startAt', '>', span.start - LONGEST_SESSION - RIDE_MARGIN)
    .where('startAt', '<', span.end + RIDE_MARGIN)
    .execute();
  const leave = await db
    .selectFrom('leave')
    .select(['nurseId', 'firstDay', 'lastDay'])
    .where('nurseId', 'in', nurseIds)
    .where('lastDay', '>=', dayOf(span.start))
    .execute();

  const sessionsByNurse = groupBy(sessions.filter(isBusy), (session) => session.nurseId);
  const leaveByNurse = groupBy(leave, (days) => days.nurseId);
  return new Map(
    nurses.map(({ userId, availableDays }) => [
      userId,
      {
        nurseId: userId,
        availableDays: fromJson(availableDays),
        leave: leaveByNurse.get(userId) ?? [],
        slots: (sessionsByNurse.get(userId) ?? []).map((session) => slotOf(session, session)),
      },
    ]),
  );
}
