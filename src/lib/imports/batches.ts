import type { CustomerEntry } from './customer-row';

/** A batch writes about this many sessions, where a customer costs as much as a few of them. */
const BATCH_WEIGHT = 200;
const CUSTOMER_WEIGHT = 5;

function placeOf({ nurse, pattern }: CustomerEntry): string {
  return `${pattern?.firstDay} ${pattern?.clock} ${nurse?.userId}`;
}

/** Short batches of visits at like times, which lie together in the indexes and so write few pages. */
export function batchesOf(entries: readonly CustomerEntry[]): CustomerEntry[][] {
  const inOrder = entries
    .map((entry) => ({ entry, place: placeOf(entry) }))
    .sort((a, b) => Number(a.place > b.place) - Number(a.place < b.place));
  const batches: CustomerEntry[][] = [];
  let weight = Infinity;
  for (const { entry } of inOrder) {
    if (weight >= BATCH_WEIGHT) {
      batches.push([]);
      weight = 0;
    }
    batches.at(-1)?.push(entry);
    weight += CUSTOMER_WEIGHT + (entry.pattern?.count ?? 0);
  }
  return batches;
}
