import type { ImportedMoney } from '#types/imports/import';
import type { CustomerEntry } from './customer-row';
import type { KnownCustomer } from './known-packages';
import { chargedBy } from './money-cells';

/** What a row's money is known by when the row comes again. */
export function amountsOf(money: ImportedMoney): string {
  return `${chargedBy(money)} ${money.paid}`;
}

/**
 * A row's money comes in with its packages or, if it has none, with its new customer, so that a file
 * imported twice charges once. `added` is what is new of the row, and `above` of her earlier rows.
 */
export function moneyOf(
  { row, money, packages, customer }: CustomerEntry,
  added: Pick<CustomerEntry, 'packages'>,
  above: readonly CustomerEntry[],
  known: KnownCustomer | undefined,
): ImportedMoney | undefined {
  if (!money) return undefined;
  const field = row.sheet.fields.includes('price') ? 'price' : 'owing';
  const amounts = amountsOf(money);
  const alike = above.find((other) => other.money && amountsOf(other.money) === amounts);
  const isCopy =
    packages.length === 0 &&
    alike?.packages.length === 0 &&
    alike.customer.service === customer.service;
  const isNew = packages.length > 0 ? added.packages.length === packages.length : !known && !isCopy;
  if (isNew) {
    if (alike) row.warn(field, 'same_amounts', { otherRow: alike.row.number });
    return money;
  }
  const isThere =
    added.packages.length === 0 &&
    (alike !== undefined || known?.importedAmounts.includes(amounts));
  if (!isThere) row.warn(field, 'money_left_out', { customerId: known?.id });
  return undefined;
}
