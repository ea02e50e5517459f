import type { Random } from '../../core/random';

const SLOTS_A_PIECE = 1_000;
const MOST_SLOTS = 2 ** 20;
/** Two draws of this size make a mark. Hundreds of marks still add up exactly. */
const HALF_MARK = 2 ** 22;

/** A random number so large that two different sums of such marks are as good as never equal. */
export function newMark(random: Random): number {
  return random.between(1, HALF_MARK) * HALF_MARK + random.between(1, HALF_MARK);
}

/**
 * Costs by a sum of marks (Zobrist hashing), since the search keeps meeting the same rosters.
 * A key has one slot, and a newer key takes it over.
 */
export class CostMemo {
  private readonly slots: number;
  private readonly keysAndCosts: Float64Array;

  constructor(pieces: number) {
    this.slots = Math.min(MOST_SLOTS, pieces * SLOTS_A_PIECE);
    this.keysAndCosts = new Float64Array(2 * this.slots);
  }

  get(key: number): number | undefined {
    const place = this.placeOf(key);
    return this.keysAndCosts[place] === key ? this.keysAndCosts[place + 1] : undefined;
  }

  set(key: number, cost: number): number {
    const place = this.placeOf(key);
    this.keysAndCosts[place] = key;
    this.keysAndCosts[place + 1] = cost;
    return cost;
  }

  private placeOf(key: number): number {
    return 2 * ((key >>> 0) % this.slots);
  }
}
