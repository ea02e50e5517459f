import type { Random } from '../../core/random';
import { tolerance } from './draws';

/** The share of dearer moves accepted at the start. It falls to none by the end. */
const FIRST_ACCEPTANCE = 0.7;
const ADJUSTMENT = 0.02;

/** Steers the temperature by how many moves get through, so costs may come in any unit. */
export class Thermostat {
  private temperature = 0;

  constructor(private readonly random: Random) {}

  accepts(addedCost: number, progress: number): boolean {
    if (addedCost <= 0) return true;
    this.temperature ||= addedCost * FIRST_ACCEPTANCE;
    const accepted = addedCost < tolerance(this.random, this.temperature);
    const wanted = FIRST_ACCEPTANCE * (1 - progress) ** 3;
    this.temperature *= 1 + ADJUSTMENT * (accepted ? wanted - 1 : wanted);
    return accepted;
  }
}
