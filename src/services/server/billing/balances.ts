import { sql } from 'kysely';
import type { BalanceList } from '#types/billing/reports';
import { DAY, toIso } from '#lib/time/vietnam-time';
import { mapPage, type Order, paginate } from '../core/paging';
import { useCase } from '../core/use-case';
import { executeTogether } from '../database/together';

const MONTH = 30 * DAY;

/** A literal, so that the databases can tell that their partial indexes apply. */
export const ZERO = sql.lit(0);

const orders: Record<BalanceList, Order> = {
  oldest: { by: 'balanceSince', type: 'number', id: 'id' },
  largest: { by: 'balance', type: 'number', id: 'id', descending: true },
  refunds: { by: 'balance', type: 'number', id: 'id' },
};

export const listBalances = useCase('listBalances', async ({ db, now }, { query }) => {
  const { list = 'oldest' } = query;
  const open = db
    .selectFrom('customers')
    .select(['id', 'motherName', 'phone', 'balance', 'balanceSince', 'visitsDone', 'visitsTotal'])
    .where('balance', list === 'refunds' ? '<' : '>', ZERO);
  return mapPage(
    await paginate(open, orders[list], query),
    ({ id, balance, balanceSince, ...customer }) => ({
      ...customer,
      customerId: id,
      balance: balance ?? 0,
      since: toIso(balanceSince ?? now),
    }),
  );
});

export const getBalanceTotals = useCase('getBalanceTotals', async ({ db, now }) => {
  const sums = db
    .selectFrom('customers')
    .select(sql<number>`count(*)`.as('customers'))
    .select(sql<number>`cast(abs(coalesce(sum(balance), 0)) as bigint)`.as('amount'));
  const debts = sums.where('balance', '>', ZERO);
  const none = { customers: 0, amount: 0 };
  const [[owed = none], [owedOverAMonth = none], [refunds = none]] = await executeTogether(
    db,
    debts,
    debts.where('balanceSince', '<', now - MONTH),
    sums.where('balance', '<', ZERO),
  );
  return { owed, owedOverAMonth, refunds };
});
