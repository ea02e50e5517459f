import type { BabyOutcomeInput, Outcome, OutcomeInput } from '#types/care/outcome';
import type { FieldError } from '#types/core/problem';
import { babyField, positionOf } from '../customers/babies';
import { allReadings, babyOutcomeOf, isRecorded, outcomeOf } from './outcome';

/** Whose babies an outcome is about. */
export interface OutcomeCustomer {
  id: string;
  babyCount: number;
}

export interface PlacedOutcome {
  outcome: Outcome;
  /** The readings that could not be given to a baby. They are left out of `outcome`. */
  errors: FieldError[];
}

/** Whether any baby is named by id. If none is, `outcomeOf` places them all. */
export function namesBabies(given: OutcomeInput): boolean {
  return !!given.babyId || !!given.otherBabies?.some((baby) => baby.babyId);
}

/**
 * Puts each baby's part at her position, whatever order it came in. With `before`, this is a
 * correction: what is left out keeps its value.
 */
export function placeOutcome(
  given: OutcomeInput,
  customer: OutcomeCustomer,
  before = outcomeOf({}),
): PlacedOutcome {
  const byId = namesBabies(given);
  // As in 1.0.0, a list without ids replaces the readings. It knew nothing of the other fields.
  const replaces = !byId && given.otherBabies !== undefined;
  const babies = allReadings(before).map((baby, position) =>
    replaces && position > 0 ? { ...baby, babyWeightG: null, babyTempC: null } : baby,
  );
  const errors: FieldError[] = [];
  const placed = new Set<number>();

  const entries: BabyOutcomeInput[] = [given, ...(given.otherBabies ?? [])];
  for (const [place, entry] of entries.entries()) {
    if (byId && !entry.babyId && !saysAnything(entry)) continue;
    const position = entry.babyId ? positionOf(customer.id, entry.babyId) : place;
    const field = babyField(place, 'babyId');
    if (position === undefined || (entry.babyId && position >= knownBabies(customer, before)))
      errors.push({ field, code: 'unknown_baby' });
    else if (placed.has(position)) errors.push({ field, code: 'baby_repeated' });
    else {
      placed.add(position);
      babies[position] = babyOutcomeOf({ ...babies[position], ...entry });
    }
  }

  const [first, ...others] = Array.from(babies, (baby) => babyOutcomeOf(baby ?? {}));
  const listed = replaces ? entries.length - 1 : others.length;
  const otherBabies = others.slice(0, Math.max(listed, others.findLastIndex(isRecorded) + 1));
  const vitals = given.vitals === null ? null : { ...before.vitals, ...given.vitals };
  return { outcome: outcomeOf({ ...before, ...given, ...first, otherBabies, vitals }), errors };
}

/** A report without ids may have held readings of more babies than the customer lists. */
function knownBabies({ babyCount }: OutcomeCustomer, before: Outcome): number {
  return Math.max(babyCount, before.otherBabies.length + 1);
}

function saysAnything(entry: BabyOutcomeInput): boolean {
  const { babyWeightG, babyTempC, outOfRangeTempC, babySigns } = entry;
  return [babyWeightG, babyTempC, outOfRangeTempC, babySigns].some((value) => value !== undefined);
}
