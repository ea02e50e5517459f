import type { Language } from '#types/accounts/account';
import type { DangerSign, Outcome, Readings } from '#types/care/outcome';
import type { FieldError } from '#types/core/problem';
import { formatNumber } from '../text/format/numbers';
import { outcomeErrors, outcomeOf } from './outcome';
import { parseTemperature, parseWeight } from './readings';

export type TypedReadings = Record<keyof Readings, string>;

/** An outcome as it stands in a form. */
export interface TypedOutcome extends TypedReadings {
  otherBabies: TypedReadings[];
  motherNotes: string;
  issues: string;
  dangerSigns: DangerSign[];
  tempOutOfRange: boolean;
}

export const readingParsers = { babyWeightG: parseWeight, babyTempC: parseTemperature };
export const readingUnits = { babyWeightG: 'g', babyTempC: '°C' };
export const readingNames = ['babyWeightG', 'babyTempC'] as const;

/** What can be read so far. Save it only if `typedOutcomeErrors` finds nothing. */
export function readOutcome(typed: TypedOutcome): Outcome {
  const otherBabies = typed.otherBabies.map(readReadings);
  const lastMeasured = otherBabies.findLastIndex(
    (baby) => baby.babyWeightG !== null || baby.babyTempC !== null,
  );
  return outcomeOf({
    ...typed,
    ...readReadings(typed),
    otherBabies: otherBabies.slice(0, lastMeasured + 1),
  });
}

export function typedOutcomeErrors(typed: TypedOutcome): FieldError[] {
  const unreadable = [
    ...readingErrors(typed, ''),
    ...typed.otherBabies.flatMap((baby, index) => readingErrors(baby, `otherBabies.${index}.`)),
  ];
  return unreadable.length > 0 ? unreadable : outcomeErrors(readOutcome(typed));
}

/** A saved outcome as someone would have typed it, for correcting. */
export function typeOutcome(outcome: Outcome, language: Language): TypedOutcome {
  const typeNumber = (value: number | null): string =>
    value === null ? '' : formatNumber(value, language);
  const typeReadings = (baby: Readings): TypedReadings => ({
    babyWeightG: typeNumber(baby.babyWeightG),
    babyTempC: typeNumber(baby.babyTempC),
  });
  return {
    ...typeReadings(outcome),
    otherBabies: outcome.otherBabies.map(typeReadings),
    motherNotes: outcome.motherNotes ?? '',
    issues: outcome.issues ?? '',
    dangerSigns: outcome.dangerSigns,
    tempOutOfRange: outcome.tempOutOfRange,
  };
}

function readReadings(typed: TypedReadings): Readings {
  return {
    babyWeightG: parseWeight(typed.babyWeightG).value,
    babyTempC: parseTemperature(typed.babyTempC).value,
  };
}

function readingErrors(typed: TypedReadings, path: string): FieldError[] {
  return readingNames.flatMap((name) => {
    const { error } = readingParsers[name](typed[name]);
    return error ? { field: path + name, code: error } : [];
  });
}
