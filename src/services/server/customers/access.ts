import { type Expression, sql, type SqlBool } from 'kysely';
import { DAY } from '#lib/time/vietnam-time';
import { lifetimes } from '#shared/limits';
import type { Context } from '../core/context';

// A nurse sees the families whose main nurse she is, and a substitute sees one while she has an
// unfinished session there or finished one in the last days. Coordinators see all.

function givesAccess(now: number): Expression<SqlBool> {
  const since = now - lifetimes.substituteAccessDays * DAY;
  return sql`((hers."endedAt" is null and hers.status <> 'cancelled') or hers."endedAt" > ${since})`;
}

/** Whether the actor may see the row of `customers` that the query is at. */
export function maySeeCustomer({
  actor,
  now,
}: Pick<Context, 'actor' | 'now'>): Expression<SqlBool> {
  if (actor.role === 'coordinator') return sql`(1 = 1)`;
  if (!actor.active) return sql`(1 = 0)`;
  // `|| ''` keeps the planner on the customer's few sessions, not the nurse's many.
  return sql`(customers."nurseId" = ${actor.id} or exists (
    select 1 from sessions hers
    where hers."customerId" = customers.id and hers."nurseId" || '' = ${actor.id} and ${givesAccess(now)}
  ))`;
}

/** The same rule as a list of ids, for queries that start from the nurse. */
export function customerIdsOf(nurseId: string, now: number): Expression<string> {
  return sql`(
    select id from customers where "nurseId" = ${nurseId}
    union
    select "customerId" from sessions hers where hers."nurseId" = ${nurseId} and ${givesAccess(now)}
  )`;
}
