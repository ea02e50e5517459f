import { type Expression, sql, type SqlBool } from 'kysely';
import { DAY } from '#lib/time/vietnam-time';
import { lifetimes } from '#shared/limits';
import type { Context } from '../core/context';
import type { Slots } from '../database/prepared';

// A nurse sees the families whose main nurse she is, and a substitute sees one while she has an
// unfinished session there or finished one in the last days. Coordinators see all.

export interface Viewer {
  viewerId: string;
  isCoordinator: boolean;
  isActive: boolean;
  /** A visit that ended after this still lets her in. */
  accessSince: number;
}

export function viewerOf({ actor, now }: Pick<Context, 'actor' | 'now'>): Viewer {
  return {
    viewerId: actor.id,
    isCoordinator: actor.role === 'coordinator',
    isActive: actor.active,
    accessSince: now - lifetimes.substituteAccessDays * DAY,
  };
}

function givesAccess({ accessSince }: Slots<Viewer>): Expression<SqlBool> {
  return sql`((hers."endedAt" is null and hers.status <> 'cancelled') or hers."endedAt" > ${accessSince})`;
}

/** Whether the viewer may see the row of `customers` that the query is at. */
export function isVisibleTo(viewer: Slots<Viewer>): Expression<SqlBool> {
  if (viewer.isCoordinator) return sql`(1 = 1)`;
  if (!viewer.isActive) return sql`(1 = 0)`;
  // `|| ''` keeps the planner on the customer's few sessions, not the nurse's many. With `exists`,
  // PostgreSQL may read every nurse's sessions once instead.
  return sql`(customers."nurseId" = ${viewer.viewerId} or (
    select 1 from sessions hers
    where hers."customerId" = customers.id and hers."nurseId" || '' = ${viewer.viewerId}
      and ${givesAccess(viewer)}
    limit 1
  ) is not null)`;
}

export function maySeeCustomer(context: Pick<Context, 'actor' | 'now'>): Expression<SqlBool> {
  return isVisibleTo(viewerOf(context));
}

/** The same rule as a list of ids, for queries that start from the nurse. */
export function customerIdsOf(viewer: Viewer): Expression<string> {
  return sql`(
    select id from customers where "nurseId" = ${viewer.viewerId}
    union
    select "customerId" from sessions hers
    where hers."nurseId" = ${viewer.viewerId} and ${givesAccess(viewer)}
  )`;
}
