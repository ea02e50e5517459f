import { sql, type SqlBool } from 'kysely';
import { type CalendarQuery, NO_NURSE, type SessionState } from '#types/calendar/calendar';
import { LATE_AFTER } from '#lib/attention/rules';
import { timeAt } from '#lib/time/vietnam-time';
import type { Condition } from '../sessions/conditions';

/** `stateOf` in SQL. */
function inState(state: SessionState | undefined, now: number): Condition {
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
