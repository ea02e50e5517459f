import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { limits } from '#shared/limits';
import { MINUTE } from '#lib/time/vietnam-time';

/** No session that starts earlier than this before a moment can still be running at it. */
export const LONGEST_SESSION = limits.sessionMinutes.max * MINUTE;

/** On `sessions`, for a query with or without its joins. */
export type Condition = RawBuilder<SqlBool>;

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
