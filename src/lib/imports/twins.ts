import { limits } from '#shared/limits';
import { type BabyFacts, isSameBaby, knownBabies } from '../customers/combine';
import type { CustomerEntry } from './customer-row';

function isAmong(baby: BabyFacts, babies: readonly BabyFacts[]): boolean {
  return babies.some((other) => isSameBaby(baby, other));
}

function isBornWith(
  { babyBirthDate: one }: BabyFacts,
  { babyBirthDate: other }: BabyFacts,
): boolean {
  return !one || !other || one === other;
}

/**
 * The twins whom a row adds to a record that has `stored`. A new name alone may be an old one
 * corrected, so her rows must also name each baby that the record has.
 */
export function twinsIn(
  entry: CustomerEntry,
  rows: readonly CustomerEntry[],
  stored: readonly BabyFacts[],
): BabyFacts[] {
  const named = rows
    .flatMap(({ customer }) => knownBabies(customer))
    .filter((baby) => baby.babyName);
  const namesAll = stored.every((baby) => isAmong(baby, named));
  const twins = (entry.twins ?? (namesAll ? knownBabies(entry.customer) : [])).filter(
    (baby) => !isAmong(baby, stored) && stored.some((other) => isBornWith(baby, other)),
  );
  return stored.length + twins.length > limits.otherBabies + 1 ? [] : twins;
}
