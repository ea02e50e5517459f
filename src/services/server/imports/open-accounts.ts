import type { ImportedMoney } from '#types/imports/import';
import { importMessages } from '#shared/messages/imports/imports';
import { distinct } from '#lib/core/collections';
import { addEntries, type NewEntry } from '../billing/entries';
import { rebalance } from '../billing/records';
import type { Context } from '../core/context';
import type { CustomerRow } from '../database/tables/customers';
import { executeTogether } from '../database/together';

/** One row's money, with the packages that its prices are for. */
export interface Opening {
  /** Locked. */
  customer: CustomerRow;
  packageIds: readonly string[];
  money: ImportedMoney;
}

/** Prices imported packages, and enters what was paid before as opening entries, which are no takings. */
export async function openAccounts(context: Context, openings: readonly Opening[]): Promise<void> {
  if (openings.length === 0) return;
  const { db, actor } = context;
  const pricings = openings.flatMap(({ packageIds, money }) =>
    packageIds.slice(0, money.prices.length).map((id, index) =>
      db
        .updateTable('packages')
        .set((eb) => ({
          price: money.prices[index],
          pricedCount: eb('count', '+', eb.ref('usedBefore')),
        }))
        .where('id', '=', id),
    ),
  );
  if (pricings.length > 0) await executeTogether(db, ...pricings);

  const note = importMessages[actor.language].chargedBefore;
  const entries = openings
    .flatMap(({ customer, money }): NewEntry[] => [
      { customer, kind: 'adjustment', method: null, amount: money.unbooked, note },
      { customer, kind: 'opening', method: null, amount: money.paid },
    ])
    .filter(({ amount }) => amount !== 0);
  await addEntries(context, entries);
  const entered = new Set(entries.map(({ customer }) => customer));
  const customers = distinct(openings.map(({ customer }) => customer));
  await rebalance(
    context,
    customers.filter((customer) => !entered.has(customer)),
  );
}
