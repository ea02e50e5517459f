import type { ImportedMoney } from '#types/imports/import';
import type { CustomerEntry } from './customer-row';
import { type KnownCustomer, startsOnSameDay } from './known-packages';
import { boughtOf, chargedBy, type RowMoney } from './money-cells';

/** What a row's money is known by when the row comes again. */
export function amountsOf(money: ImportedMoney): string {
  return `${chargedBy(money)} ${money.paid}`;
}

/** For a customer who was booked without a price: the money, if the row's packages are just hers. */
function forBooked(
  money: RowMoney,
  { packages }: CustomerEntry,
  above: readonly CustomerEntry[],
  known: KnownCustomer,
): RowMoney | undefined {
  const taken = above.flatMap((other) => other.money?.packageIds ?? []);
  const packageIds = packages.flatMap((plan) => {
    const same = known.packages.find(
      (its) =>
        !taken.includes(its.id) && startsOnSameDay(its, plan) && boughtOf(its) === boughtOf(plan),
    );
    return same?.id ?? [];
  });
  return packageIds.length === packages.length ? { packageIds, ...money } : undefined;
}

/** A row without packages that only repeats one above. */
function isCopyOf(entry: CustomerEntry, other: CustomerEntry): boolean {
  const isBare = ({ packages, money }: CustomerEntry): boolean =>
    packages.length === 0 && !money?.packageIds?.length;
  return isBare(entry) && isBare(other) && entry.customer.service === other.customer.service;
}

/**
 * A row's money comes in with its new packages, or to a customer who has no account yet, so that a
 * file imported twice charges once. `added` is what is new of the row, and `above` of her earlier rows.
 */
export function moneyOf(
  entry: CustomerEntry,
  added: Pick<CustomerEntry, 'packages'>,
  above: readonly CustomerEntry[],
  known: KnownCustomer | undefined,
): RowMoney | undefined {
  const { row, money, packages } = entry;
  if (!money) return undefined;
  const amounts = amountsOf(money);
  const alike = above.find((other) => other.money && amountsOf(other.money) === amounts);

  function newOf(money: RowMoney): RowMoney | undefined {
    if (added.packages.length > 0)
      return added.packages.length === packages.length ? money : undefined;
    if (known?.hasAccount || (alike && isCopyOf(entry, alike))) return undefined;
    if (known) return forBooked(money, entry, above, known);
    return packages.length === 0 ? money : undefined;
  }

  const taken = newOf(money);
  const field = row.sheet.fields.includes('price') ? 'price' : 'owing';
  const isThere =
    added.packages.length === 0 && (alike ?? known?.importedAmounts.includes(amounts));
  if (taken && alike) row.warn(field, 'same_amounts', { otherRow: alike.row.number });
  if (!taken && !isThere) row.warn(field, 'money_left_out', { customerId: known?.id });
  return taken;
}
