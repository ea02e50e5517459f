import type { Pricing, Quote } from '#types/billing/price';
import { priceOf } from '#lib/billing/account';
import { type NewPackage, priceNewPackages, quoteFor } from '#lib/billing/quote';
import type { Move } from '#lib/booking/moves';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { found, invalid } from '../core/refusal';
import { command } from '../core/use-case';
import type { CustomerRow } from '../database/tables/customers';
import { readAccount } from './account';
import { addEntry, keptWords, lockAccount } from './entries';
import { loadAccount, rebalance } from './records';
import { loadPriceList } from './settings';

interface Booking {
  moves: readonly Move[];
  /** The packages that the customer had before it. */
  existingIds: ReadonlySet<string>;
  pricing?: Pricing;
}

async function newPackagesOf(
  { db }: Work,
  { moves, existingIds, pricing = {} }: Booking,
): Promise<NewPackage[]> {
  const startsAny = moves.some(({ after }) => !existingIds.has(after.packageId));
  return startsAny ? priceNewPackages(moves, existingIds, await loadPriceList(db), pricing) : [];
}

export async function quoteBooking(
  work: Work,
  customerId: string,
  booking: Booking,
): Promise<Quote | null> {
  return quoteFor(await loadAccount(work.db, customerId), {
    sessions: booking.moves.map(({ after }) => ({ ...after, makeUp: null })),
    packages: await newPackagesOf(work, booking),
    deposit: booking.pricing?.deposit?.amount,
  });
}

/** After `book`: copies prices onto the packages that it started, and takes the deposit. */
export async function priceBooking(
  work: Work,
  customer: CustomerRow,
  booking: Booking,
): Promise<void> {
  const { adjustment, deposit } = booking.pricing ?? {};
  const packages = await newPackagesOf(work, booking);
  if (adjustment && (packages.length === 0 || packages.some(({ price }) => price < 0)))
    throw invalid('pricing.adjustment.amount', 'out_of_range');
  for (const { id, price, pricedCount } of packages) {
    const columns = { price, pricedCount, priceNote: keptWords(customer, adjustment?.reason) };
    await work.db.updateTable('packages').set(columns).where('id', '=', id).execute();
  }
  if (deposit) await addEntry(work, { customer, kind: 'payment', ...deposit });
  else if (packages.length > 0) await rebalance(work, [customer]);
}

export const setPackagePrice = command('setPackagePrice', {
  async run(context, { params: { id }, body: { price, reason } }) {
    const { db } = context;
    const query = db.selectFrom('packages').selectAll().where('id', '=', id);
    const customer = await lockAccount(context, found(await query.executeTakeFirst()).customerId);
    const before = await query.executeTakeFirstOrThrow();
    const bought = before.usedBefore + before.count;
    const priceNote = keptWords(customer, reason);
    await db
      .updateTable('packages')
      .set({ price, pricedCount: price === null ? null : bought, priceNote })
      .where('id', '=', id)
      .execute();
    await rebalance(context, [customer]);
    await record(context, {
      action: 'price_changed',
      subjectId: customer.id,
      prices: [priceOf(before, bought), price],
      reason: priceNote ?? undefined,
    });
    return customer.id;
  },
  answer: readAccount,
});
