import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Closure } from '#types/leave/leave';
import { spanOfDays } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import type { Db } from '../database/database';
import { startOfDay } from '../database/days';
import { LONGEST_SESSION, stillToDo } from '../sessions/conditions';

// Leave and closures never change a visit. These conditions on `sessions` find the ones that wait
// for a coordinator's decision. A night shift belongs to the day that it starts.

/** For a query that has a `leave` row at hand. */
export function duringLeave(db: Db): RawBuilder<SqlBool> {
  return sql`(sessions."nurseId" = leave."nurseId"
    and sessions."startAt" >= ${startOfDay(db, 'leave.firstDay')}
    and sessions."startAt" < ${startOfDay(db, 'leave.lastDay', 1)})`;
}

export function affectedByLeave({ db, now }: Work): RawBuilder<SqlBool> {
  return sql`(${duringLeave(db)} and ${stillToDo(now)})`;
}

export function affectedByClosure({ now }: Work, closure: Closure): RawBuilder<SqlBool> {
  const { start, end } = spanOfDays(closure.firstDay, closure.lastDay);
  return sql`(sessions.status = 'scheduled'
    and sessions."startAt" >= ${Math.max(start, now - LONGEST_SESSION)}
    and sessions."startAt" < ${end}
    and sessions."endAt" > ${now}
    and not exists (
      select 1 from "keptVisits" where "closureId" = ${closure.id} and "sessionId" = sessions.id
    ))`;
}
