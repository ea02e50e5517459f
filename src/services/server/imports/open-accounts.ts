import type { ImportedMoney } from '#types/imports/import';
import { importMessages } from '#shared/messages/imports/imports';
import { distinct } from '#lib/core/collections';
import { boughtOf } from '#lib/imports/money-cells';
import type { Size } from '#lib/imports/package-cells';
import { addEntries, type NewEntry } from '../billing/entries';
import { rebalance } from '../billing/records';
import type { Context } from '../core/context';
import type { CustomerRow } from '../database/tables/customers';
import { executeTogether } from '../database/together';

/** One row's money, with the packages that it has just booked. */
export interface Opening {
  /** Locked. */
  customer: CustomerRow;
  packages: readonly (Size & { packageId: string })[];
  money: ImportedMoney;
}

/** Prices imported packages, and enters what was paid before as opening entries, which are no takings. */
export async function openAccounts(context: Context, openings: readonly Opening[]): Promise<void> {
  if (openings.length === 0) return;
  const { db, actor } = context;
  const pricings = openings.flatMap(({ packages, money }) =>
    packages.slice(0, money.prices.length).map((booked, index) =>
      db
        .updateTable('packages')
        .set({ price: money.prices[index], pricedCount: boughtOf(booked) })
        .where('id', '=', booked.packageId),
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
