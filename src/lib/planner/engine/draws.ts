import type { Random } from '../../core/random';

/** Any item, but the first few most often. */
export function pickEarly<Item>(random: Random, items: readonly Item[]): Item | undefined {
  return items[Math.floor((items.length + 1) ** random.fraction()) - 1];
}

/** How bad a move annealing accepts this time: mostly little, now and then much. */
export function tolerance(random: Random, temperature: number): number {
  return -temperature * Math.log(1 - random.fraction());
}
