import type { BabyOutcome, NamedOutcome, Outcome, OutcomeInput, Vitals } from '#types/care/outcome';
import type { FieldError } from '#types/core/problem';
import type { Session } from '#types/sessions/session';
import { babyIdOf, isAdultCare } from '../customers/babies';

/** A whole outcome, with whatever the report left out as blank. Each baby stays where she stands. */
export function outcomeOf(given: OutcomeInput): Outcome {
  return {
    // Written out: on Node 20 a leading spread is slow, and this is on the commonest write.
    babyWeightG: given.babyWeightG ?? null,
    babyTempC: given.babyTempC ?? null,
    outOfRangeTempC: given.outOfRangeTempC ?? null,
    babySigns: withoutRepeats(given.babySigns),
    otherBabies: (given.otherBabies ?? []).map(babyOutcomeOf),
    vitals: vitalsOf(given.vitals),
    motherNotes: given.motherNotes?.trim() || null,
    issues: given.issues?.trim() || null,
    dangerSigns: withoutRepeats(given.dangerSigns),
    tempOutOfRange: given.tempOutOfRange ?? false,
  };
}

export function babyOutcomeOf(baby: Partial<BabyOutcome>): BabyOutcome {
  return {
    babyWeightG: baby.babyWeightG ?? null,
    babyTempC: baby.babyTempC ?? null,
    outOfRangeTempC: baby.outOfRangeTempC ?? null,
    babySigns: withoutRepeats(baby.babySigns),
  };
}

function vitalsOf(given: Partial<Vitals> | null | undefined): Vitals | null {
  if (!given) return null;
  const { tempC = null, pulse = null, systolic = null, diastolic = null, spo2 = null } = given;
  const vitals = { tempC, pulse, systolic, diastolic, spo2 };
  return Object.values(vitals).some((value) => value !== null) ? vitals : null;
}

function withoutRepeats<Sign>(signs: readonly Sign[] | undefined): Sign[] {
  return signs?.length ? [...new Set(signs)] : [];
}

/** A whole outcome of a session, with each baby's id beside her readings. */
export function namedOutcomeOf(
  given: OutcomeInput,
  { customerId, service }: Pick<Session, 'customerId' | 'service'>,
): NamedOutcome {
  const outcome = outcomeOf(given);
  return Object.assign(outcome, {
    babyId: isAdultCare(service) ? null : babyIdOf(customerId, 0),
    otherBabies: outcome.otherBabies.map((baby, index) =>
      Object.assign(baby, { babyId: babyIdOf(customerId, index + 1) }),
    ),
  });
}

/** What a session shows while nothing is recorded. */
export const blankOutcome: NamedOutcome = { ...outcomeOf({}), babyId: null, otherBabies: [] };

/** Each baby's part, by her position. */
export function allReadings(outcome: Outcome): BabyOutcome[] {
  return [outcome, ...outcome.otherBabies].map(babyOutcomeOf);
}

/** Her temperature, in range or not. */
export function temperatureOf(baby: Partial<BabyOutcome>): number | null {
  return baby.babyTempC ?? baby.outOfRangeTempC ?? null;
}

export function isMeasured(baby: Partial<BabyOutcome>): boolean {
  return (baby.babyWeightG ?? temperatureOf(baby)) !== null;
}

export function isRecorded(baby: Partial<BabyOutcome>): boolean {
  return isMeasured(baby) || !!baby.babySigns?.length;
}

export function isBlank(outcome: Outcome): boolean {
  const { vitals, motherNotes, issues, dangerSigns, tempOutOfRange } = outcome;
  const hasAny = vitals || motherNotes || issues || dangerSigns.length > 0 || tempOutOfRange;
  return !hasAny && !allReadings(outcome).some(isRecorded);
}

/** Completing a visit needs notes or at least one measurement of a baby. */
export function outcomeErrors(outcome: Outcome): FieldError[] {
  return errorsOf(outcome, !!outcome.motherNotes || allReadings(outcome).some(isMeasured));
}

/** An observation may be any one thing, such as a ticked sign. */
export function observationErrors(outcome: Outcome): FieldError[] {
  return errorsOf(outcome, !isBlank(outcome));
}

function errorsOf({ vitals }: Outcome, saysEnough: boolean): FieldError[] {
  if ((vitals?.diastolic ?? -1) >= (vitals?.systolic ?? Infinity))
    return [{ field: 'vitals.diastolic', code: 'pressure_order' }];
  return saysEnough ? [] : [{ field: 'motherNotes', code: 'outcome_required' }];
}
