import { sql } from 'kysely';
import type { Stop } from '#lib/booking/route';
import { pointOf } from '#lib/places/point';
import { busyStatuses } from '#lib/sessions/status';
import type { Span } from '#lib/time/vietnam-time';
import type { Db } from '../database/database';
import { LONGEST_SESSION } from '../sessions/conditions';

export interface RouteScope {
  nurseIds: readonly string[];
  span: Span;
  /** Sessions that are being given away, and so take up nobody's time. */
  vacated: readonly string[];
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers it
function sessionsIn(db: Db, { nurseIds, span, vacated }: RouteScope) {
  return (
    db
      .selectFrom('sessions')
      .where('nurseId', 'in', nurseIds)
      .where('startAt', '>', span.start - LONGEST_SESSION)
      .where('startAt', '<', span.end)
      .where('endAt', '>', span.start)
      // As an expression, so that SQLite keeps to the index by nurse.
      .where(sql<string>`status || ''`, 'in', busyStatuses)
      .$if(vacated.length > 0, (query) => query.where('id', 'not in', vacated))
  );
}

/** Those of the nurses who have a visit during the span. */
export async function findBusy(db: Db, scope: RouteScope): Promise<Set<string | null>> {
  const rows = await sessionsIn(db, scope).select('nurseId').execute();
  return new Set(rows.map((row) => row.nurseId));
}

/**
 * Where the nurses have to be during the span. Hundreds of calendars are read at once, so
 * a row holds all of one nurse's visits to one family: a row a visit takes three times as long.
 */
export async function loadStops(
  db: Db,
  scope: RouteScope,
): Promise<{ nurseId: string | null; stops: Stop[] }[]> {
  const sessions = sessionsIn(db, scope)
    .select(['nurseId', 'customerId'])
    .select(sql<string>`string_agg('[' || "startAt" || ',' || "endAt" || ']', ',')`.as('times'))
    .groupBy(['nurseId', 'customerId']);
  const rows = await db
    .selectFrom(sessions.as('visits'))
    .innerJoin('customers', 'customers.id', 'visits.customerId')
    .select(['visits.nurseId', 'customerId', 'times', 'lat', 'lng', 'ward', 'district'])
    .execute();
  return rows.map((row) => {
    const { nurseId, customerId } = row;
    const point = pointOf(row);
    const times = JSON.parse(`[${row.times}]`) as [number, number][];
    return { nurseId, stops: times.map(([start, end]) => ({ customerId, point, start, end })) };
  });
}
