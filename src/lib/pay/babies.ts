import type { BabyRecord } from '#types/customers/customer';

type InCare = Partial<Pick<BabyRecord, 'babyAway'>>;

/** The babies in care beyond the first, each of whom may add to a session's pay. */
export function extraBabiesOf(first: InCare, others: readonly InCare[]): number {
  return Math.max(0, [first, ...others].filter((baby) => !baby.babyAway).length - 1);
}
