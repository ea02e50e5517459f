import { setImmediate } from 'node:timers/promises';
import { chunked } from '#lib/core/collections';

/**
 * SQLite answers at once, so a loop of queries never gives other requests a turn by itself. A
 * request takes a few turns of the event loop to be read, answered and sent, hence several.
 */
export async function letOthersIn(): Promise<void> {
  for (let turn = 0; turn < 3; turn++) await setImmediate();
}

/** The items in slices, with a pause for other requests after each. */
export async function* inSlices<Item>(
  items: readonly Item[],
  size: number,
): AsyncGenerator<Item[], void> {
  for (const slice of chunked(items, size)) {
    yield slice;
    await letOthersIn();
  }
}
