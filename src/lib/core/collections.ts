/** `Map.groupBy`, which Node 20 and older phones lack. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The distinct values that are neither null nor undefined. */
export function distinct<Item>(items: Iterable<Item | null | undefined>): Item[] {
  return [...new Set(items)].filter((item) => item != null);
}

export function chunked<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** The value that comes most often in a list that is not empty; among equals, the first. */
export function commonest<Item>(items: readonly Item[]): Item {
  const groups = [...groupBy(items, (item) => item)];
  return groups.reduce((best, next) => (next[1].length > best[1].length ? next : best))[0];
}
