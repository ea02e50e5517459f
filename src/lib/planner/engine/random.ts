import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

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

  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[Math.floor(this.fraction() * items.length)];
  }

  /** Any item, but the first few most often. */
  pickEarly<Item>(items: readonly Item[]): Item | undefined {
    return items[Math.floor((items.length + 1) ** this.fraction()) - 1];
  }

  /** How bad a move annealing accepts this time: mostly little, now and then much. */
  tolerance(temperature: number): number {
    return -temperature * Math.log(1 - this.fraction());
  }
}
