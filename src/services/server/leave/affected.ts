import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Closure } from '#types/leave/leave';
import { spanOfDays } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import type { Db } from '../database/database';
import { startOfDay } from '../database/days';
import { endsAfter, stillToDo } from '../sessions/conditions';

// Leave and closures never change a visit. These conditions on `sessions` find the ones that wait
// for a coordinator's decision. A night shift is affected on either of its days.

/** For a query that has a `leave` row at hand. */
export function duringLeave(db: Db, leave = 'leave'): RawBuilder<SqlBool> {
  return sql`(sessions."nurseId" = ${sql.ref(`${leave}.nurseId`)}
    and sessions."startAt" > ${startOfDay(db, `${leave}.firstDay`, -1)}
    and sessions."endAt" > ${startOfDay(db, `${leave}.firstDay`)}
    and sessions."startAt" < ${startOfDay(db, `${leave}.lastDay`, 1)})`;
}

export function affectedByLeave({ db, now }: Work): RawBuilder<SqlBool> {
  return sql`(${duringLeave(db)} and ${stillToDo(now)})`;
}

/** A visit that two of a nurse's leaves touch counts under the one that begins first. */
export function firstAffectedByLeave(work: Work): RawBuilder<SqlBool> {
  return sql`(${affectedByLeave(work)} and not exists (
    select 1 from leave other
    where ${duringLeave(work.db, 'other')} and (other."firstDay", other.id) < (leave."firstDay", leave.id)
  ))`;
}

export function affectedByClosure({ now }: Work, closure: Closure): RawBuilder<SqlBool> {
  const { start, end } = spanOfDays(closure.firstDay, closure.lastDay);
  return sql`(sessions.status = 'scheduled'
    and ${endsAfter(Math.max(start, now))}
    and sessions."startAt" < ${end}
    and not exists (
      select 1 from "keptVisits" where "closureId" = ${closure.id} and "sessionId" = sessions.id
    ))`;
}
