import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** The same seed always gives the same draws. Not for secrets. */
export class Random {
  private readonly generator;

  constructor(seed: number) {
    // Without the jump, close seeds begin with close numbers.
    this.generator = xoroshiro128plus(seed);
    this.generator.jump();
  }

  /** From 0 up to, but without, 1. */
  fraction(): number {
    return uniformFloat32(this.generator);
  }

  /** A whole number; both ends are included. */
  between(min: number, max: number): number {
    return min + Math.floor(this.fraction() * (max - min + 1));
  }

  chance(probability: number): boolean {
    return this.fraction() < probability;
  }

  pick<Item>(items: readonly [Item, ...Item[]]): Item;
  pick<Item>(items: readonly Item[]): Item | undefined;
  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[Math.floor(this.fraction() * items.length)];
  }

  uuid(): string {
    const hex = (digits: number): string =>
      this.between(0, 16 ** digits - 1)
        .toString(16)
        .padStart(digits, '0');
    return `${hex(4)}${hex(4)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(4)}${hex(4)}${hex(4)}`;
  }
}
