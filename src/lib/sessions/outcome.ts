import type { FieldError } from '#types/problem';
import type { Outcome, OutcomeInput, Readings } from '#types/sessions/report';

/** A whole outcome, with whatever the report left out as blank. */
export function outcomeOf(report: OutcomeInput): Outcome {
  return {
    // Written out: on Node 20 a leading spread is slow, and this is on the commonest write.
    babyWeightG: report.babyWeightG ?? null,
    babyTempC: report.babyTempC ?? null,
    otherBabies: (report.otherBabies ?? []).map(readingsOf),
    motherNotes: report.motherNotes?.trim() || null,
    issues: report.issues?.trim() || null,
    dangerSigns: [...new Set(report.dangerSigns)],
    tempOutOfRange: report.tempOutOfRange ?? false,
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
