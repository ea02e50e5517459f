import type { FieldError } from '#types/core/problem';
import type { BabyInput, BabyRecord, CustomerChanges } from '#types/customers/customer';
import { limits } from '#shared/limits';
import { changesBetween } from '../core/changes';
import { type Babies, babyField, babyOf, bareName, positionOf } from './babies';

export interface EditedCustomer {
  id: string;
  babies: readonly BabyRecord[];
  /** A nurse has had the family, so readings may exist, here or still on a phone. */
  nursed: boolean;
}

export type BabyEdit = { babies: Babies; error?: undefined } | { error: FieldError };

/**
 * The babies after an edit. Once a nurse has had the family, nobody moves or disappears: a baby
 * who is left out of the list leaves care, and an edit that turns one baby into another is refused.
 */
export function editBabies(customer: EditedCustomer, changes: CustomerChanges): BabyEdit {
  const before = customer.babies;
  const after = [...before];
  /** For each position, the place in the request that speaks of it. */
  const places = new Map<number, number>();

  for (const [place, entry] of [changes, ...(changes.otherBabies ?? [])].entries()) {
    const position = entry.babyId ? positionOf(customer.id, entry.babyId) : place;
    const refuse = (code: FieldError['code']): BabyEdit => ({
      error: { field: babyField(place, 'babyId'), code },
    });
    if (position === undefined || (entry.babyId && !before[position]))
      return refuse('unknown_baby');
    if (places.has(position)) return refuse('baby_repeated');

    const at = before[position] ? position : after.length;
    places.set(at, place);
    after[at] = edited(before[position], entry, place === 0 || !!entry.babyId);
  }

  const leftOut = changes.otherBabies ? [...before.keys()].filter((at) => !places.has(at)) : [];
  if (customer.nursed) {
    const entries = [changes, ...(changes.otherBabies ?? [])];
    for (const [position, place] of places) {
      // With no id, a shorter list does not say which baby has gone.
      const unclear =
        !entries[place]?.babyId && (leftOut.length > 0 || !!before[position]?.babyAway);
      if (becomesAnother(before, position, babyOf(after[position] ?? {}), unclear))
        return { error: { field: babyField(place, 'babyName'), code: 'baby_moved' } };
    }
  }

  const [first = babyOf({}), ...otherBabies] = after.flatMap((baby, position) => {
    if (!leftOut.includes(position)) return baby;
    return customer.nursed ? { ...baby, babyAway: baby.babyAway ?? 'other' } : [];
  });
  if (otherBabies.length > limits.otherBabies)
    return { error: { field: 'otherBabies', code: 'too_many' } };
  return { babies: { ...first, otherBabies } };
}

/** An entry of the list without an id replaces the baby's details, as in 1.0.0. */
function edited(baby: BabyRecord | undefined, entry: BabyInput, isPartial: boolean): BabyRecord {
  return babyOf({ ...(isPartial ? baby : { babyAway: baby?.babyAway }), ...entry });
}

function becomesAnother(
  before: readonly BabyRecord[],
  position: number,
  baby: BabyRecord,
  unclear: boolean,
): boolean {
  const was = before[position];
  const name = nameKey(baby);
  const renamed = name !== nameKey(was);
  if (renamed && name && before.some((sibling) => nameKey(sibling) === name)) return true;
  if (!unclear || !was) return false;
  return Object.entries(changesBetween(was, baby)).some(
    ([field, [old]]) => field !== 'babyAway' && old !== null,
  );
}

/** Accents count: Bo and Bơ may well be twins. */
function nameKey(baby: BabyRecord | undefined): string {
  return bareName(baby?.babyName).toLowerCase();
}
