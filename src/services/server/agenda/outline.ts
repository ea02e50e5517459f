import { sql } from 'kysely';
import type { Agenda } from '#types/agenda/agenda';
import { type Days, daysAround } from '#lib/agenda/window';
import { spanOfDays } from '#lib/time/vietnam-time';
import { loadOwnCash } from '../billing/collection';
import type { Context } from '../core/context';
import { maySeeCustomer } from '../customers/access';
import type { Flag } from '../database/columns';
import { loadLeave } from '../leave/leave';
import { readProfile } from '../nurses/profiles';
import { loadOwnRequests } from '../requests/read';
import { LONGEST_SESSION } from '../sessions/conditions';
import { fetchChanges } from './changes';
import { loadOwnHeldReports, type OwnHeldReports } from './held-reports';

export interface CustomerRevision {
  id: string;
  revision: number;

  erasedAt: number | null;
  visible: Flag;
}

/**
 * The small parts of an agenda, and a revision for each family in place of the large ones. It
 * changes whenever the agenda would, and none of its queries reads further back than the window.
 */
export interface Outline
  extends
    Pick<Agenda, 'epoch' | 'profile' | 'leave' | 'taken' | 'former' | 'cash' | 'requests'>,
    OwnHeldReports {
  days: Days;
  checkLocation: boolean;
  withdrawnKeys: string[];
  customers: CustomerRevision[];
}

export async function loadOutline(context: Context): Promise<Outline> {
  const { db, actor, now } = context;
  const days = daysAround(now);
  const { epoch, checkLocation } = await db
    .selectFrom('company')
    .select(['epoch', 'checkLocation'])
    .executeTakeFirstOrThrow();
  const outline = {
    epoch,
    days,
    checkLocation: checkLocation === 1,
    withdrawnKeys: await loadWithdrawnKeys(context),
    profile: await readProfile(context, actor.id),
    leave: await loadLeave(db, actor.id, days.firstDay),
    // Before the customers, so that a change which is marked as fetched is in the answer.
    ...(actor.active ? await fetchChanges(context) : { taken: [], former: [] }),
    customers: actor.active ? await loadCustomers(context, days) : [],
    ...(await loadOwnHeldReports(context)),
    requests: actor.active ? await loadOwnRequests(context) : [],
  };
  const visibleIds = outline.customers.filter(({ visible }) => visible).map(({ id }) => id);
  return { ...outline, cash: await loadOwnCash(context, visibleIds) };
}

/** They last as long as any idempotency key, which is longer than a phone keeps a sent entry. */
async function loadWithdrawnKeys({ db, actor }: Context): Promise<string[]> {
  const rows = await db
    .selectFrom('idempotencyKeys')
    .select('key')
    .where('userId', '=', actor.id)
    .where('withdrawnAt', 'is not', null)
    .orderBy('withdrawnAt')
    .execute();
  return rows.map(({ key }) => key).sort();
}

/** The customers that she visits on those days, and those still in her care. */
function loadCustomers(context: Context, { firstDay, lastDay }: Days): Promise<CustomerRevision[]> {
  const { db, actor } = context;
  const { start, end } = spanOfDays(firstDay, lastDay);
  const ids = sql<string>`(
    select "customerId" from sessions
    where "nurseId" = ${actor.id} and "startAt" > ${start - LONGEST_SESSION} and "startAt" < ${end}
    union select id from customers where "nurseId" = ${actor.id} and status in ('open', 'active')
  )`;
  return db
    .selectFrom('customers')
    .select(['id', 'revision', 'erasedAt'])
    .select(sql<Flag>`case when ${maySeeCustomer(context)} then 1 else 0 end`.as('visible'))
    .where('id', 'in', ids)
    .orderBy('id')
    .execute();
}
