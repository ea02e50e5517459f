import { type Expression, sql, type SqlBool } from 'kysely';
import { lifetimes } from '#shared/limits';
import { DAY } from '#lib/time/vietnam-time';
import type { Context } from '../core/context';

type Viewing = Pick<Context, 'actor' | 'now'>;

/**
 * Whether the actor may see the row of `customers` that a query is at. Coordinators see all. A
 * nurse sees the families whose main nurse she is, and a substitute sees one while she has an
 * unfinished session there or, unless she is blocked there, finished one in the last days.
 */
export function maySeeCustomer({ actor, now }: Viewing): Expression<SqlBool> {
  if (actor.role === 'coordinator') return sql`(1 = 1)`;
  if (!actor.active) return sql`(1 = 0)`;
  const since = now - lifetimes.substituteAccessDays * DAY;
  // `|| ''` keeps the planner on the customer's few sessions, not the nurse's many. With `exists`,
  // PostgreSQL may read every nurse's sessions once instead.
  return sql`(customers."nurseId" = ${actor.id} or (
    select 1 from sessions hers
    where hers."customerId" = customers.id and hers."nurseId" || '' = ${actor.id}
      and ((hers."endedAt" is null and hers.status <> 'cancelled') or (
        hers."endedAt" > ${since} and (
          select 1 from blocks
          where blocks."customerId" = customers.id and blocks."nurseId" = ${actor.id}
        ) is null
      ))
    limit 1
  ) is not null)`;
}

/** Every customer that a nurse has ever had, whether or not she may still see them. */
export function customerIdsOf(nurseId: string): Expression<string> {
  return sql`(
    select id from customers where "nurseId" = ${nurseId}
    union select "customerId" from sessions where "nurseId" = ${nurseId}
  )`;
}
