import type { Outcome, OutcomeInput, Readings } from '#types/care/outcome';
import type { FieldError } from '#types/core/problem';

/** A whole outcome, with whatever the report left out as blank. */
export function outcomeOf(given: OutcomeInput): Outcome {
  return {
    // Written out: on Node 20 a leading spread is slow, and this is on the commonest write.
    babyWeightG: given.babyWeightG ?? null,
    babyTempC: given.babyTempC ?? null,
    otherBabies: (given.otherBabies ?? []).map(readingsOf),
    motherNotes: given.motherNotes?.trim() || null,
    issues: given.issues?.trim() || null,
    dangerSigns: [...new Set(given.dangerSigns)],
    tempOutOfRange: given.tempOutOfRange ?? false,
  };
}

function readingsOf(readings: Partial<Readings>): Readings {
  return { babyWeightG: readings.babyWeightG ?? null, babyTempC: readings.babyTempC ?? null };
}

/** Each baby's readings, in the order of the customer's babies. */
export function allReadings(outcome: Outcome): Readings[] {
  return [readingsOf(outcome), ...outcome.otherBabies];
}

/** Completing a visit needs notes or at least one measurement. */
export function outcomeErrors(outcome: Outcome): FieldError[] {
  const measured = allReadings(outcome).some(
    (baby) => baby.babyWeightG !== null || baby.babyTempC !== null,
  );
  return measured || outcome.motherNotes
    ? []
    : [{ field: 'motherNotes', code: 'outcome_required' }];
}
