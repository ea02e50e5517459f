import { type RawBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { LATE_AFTER, stateOf } from '#lib/desk/attention/rules';
import { MINUTE, timeAt, toIso } from '#lib/time/vietnam-time';
import {
  type CalendarQuery,
  type CalendarVisit,
  NO_NURSE,
  type VisitState,
} from '#types/desk/calendar';
import { LONGEST_SESSION } from '../../sessions/booking/calendars';
import type { Db } from '../../database/database';
import type { Tables } from '../../database/tables';
import type { SessionRow } from '../../database/tables/sessions';

export type VisitRow = Pick<
  SessionRow,
  'id' | 'customerId' | 'nurseId' | 'service' | 'startAt' | 'endAt' | 'status'
> & { motherName: string; district: string; nurseName: string | null; nursePhone: string | null };

/** Rows for `toVisit`. */
export function selectVisits(
  db: Db,
): SelectQueryBuilder<Tables, 'sessions' | 'customers', VisitRow> {
  return db
    .selectFrom('sessions')
    .innerJoin('customers', 'customers.id', 'sessions.customerId')
    .select(['sessions.id', 'customerId', 'sessions.nurseId', 'sessions.service'])
    .select(['startAt', 'endAt', 'sessions.status', 'motherName', 'district'])
    .select([ofNurse('fullName').as('nurseName'), ofNurse('phone').as('nursePhone')]);
}

function ofNurse(column: 'fullName' | 'phone'): RawBuilder<string | null> {
  return sql`(select ${sql.ref(`nurses.${column}`)} from nurses where "userId" = sessions."nurseId")`;
}

export function toVisit(row: VisitRow, now: number): CalendarVisit {
  const { id, customerId, district, service, nurseId, nurseName, nursePhone } = row;
  return {
    id,
    customerId,
    customerName: row.motherName,
    district,
    nurse: nurseId ? { id: nurseId, fullName: nurseName ?? '', phone: nursePhone ?? '' } : null,
    service,
    startAt: toIso(row.startAt),
    durationMin: (row.endAt - row.startAt) / MINUTE,
    state: stateOf(row, now),
  };
}

// Conditions on `sessions`, for queries with or without its joins.
type Condition = RawBuilder<SqlBool>;

export function endsAfter(time: number): Condition {
  return sql`(sessions."startAt" > ${time - LONGEST_SESSION} and sessions."endAt" > ${time})`;
}

/**
 * Scheduled and not over: someone must still do it. The status is hidden from its index, which
 * SQLite would otherwise prefer to a nurse's, and read the whole company's visits for each nurse.
 */
export function stillToDo(now: number): Condition {
  return sql`(sessions.status || '' = 'scheduled' and ${endsAfter(now)})`;
}

/** `stateOf` in SQL. */
function inState(state: VisitState | undefined, now: number): Condition {
  const late = sql<SqlBool>`(sessions."startAt" <= ${now - LATE_AFTER} and sessions."nurseId" is not null)`;
  if (!state) return sql`sessions.status <> 'cancelled'`;
  if (state === 'late') return sql`(sessions.status = 'scheduled' and ${late})`;
  if (state === 'scheduled') return sql`(sessions.status = 'scheduled' and not ${late})`;
  return sql`sessions.status = ${state}`;
}

/** All of a filter but its state. */
export function matchingInAnyState({
  nurseId,
  district,
  service,
  firstDay,
}: CalendarQuery): Condition {
  const conditions = [sql`1 = 1`];
  if (nurseId === NO_NURSE) conditions.push(sql`sessions."nurseId" is null`);
  else if (nurseId) conditions.push(sql`sessions."nurseId" = ${nurseId}`);
  if (service) conditions.push(sql`sessions.service = ${service}`);
  if (district)
    conditions.push(
      sql`sessions."customerId" in (
      select id from customers where district = ${district} and "visitsUntil" > ${timeAt(firstDay)}
    )`,
    );
  return sql`(${sql.join(conditions, sql` and `)})`;
}

export function matching(filter: CalendarQuery, now: number): Condition {
  return sql`(${inState(filter.state, now)} and ${matchingInAnyState(filter)})`;
}
