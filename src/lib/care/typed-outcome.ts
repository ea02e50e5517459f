import type { Language } from '#types/accounts/account';
import type {
  BabyOutcome,
  BabySign,
  DangerSign,
  Outcome,
  Readings,
  Vitals,
} from '#types/care/outcome';
import type { FieldError } from '#types/core/problem';
import { babyField } from '../customers/babies';
import { formatNumber } from '../text/format/numbers';
import { isRecorded, outcomeErrors, outcomeOf, temperatureOf } from './outcome';
import { parseTemperature, parseVital, parseWeight } from './readings';
import { type Occasion, type WeightJump, weightJump } from './weights';

/** One baby's part of a form. */
export interface TypedBaby extends Record<keyof Readings, string> {
  babySigns: BabySign[];
  /** The surprising values that were confirmed. Typing another asks again. */
  confirmedWeightG: number | null;
  confirmedTempC: number | null;
}

/** An outcome as it stands in a form. */
export interface TypedOutcome extends TypedBaby {
  otherBabies: TypedBaby[];
  vitals: Record<keyof Vitals, string>;
  motherNotes: string;
  issues: string;
  dangerSigns: DangerSign[];
  tempOutOfRange: boolean;
}

export const readingNames = ['babyWeightG', 'babyTempC'] as const;
export const readingUnits = { babyWeightG: 'g', babyTempC: '°C' };
export const vitalNames = ['tempC', 'pulse', 'systolic', 'diastolic', 'spo2'] as const;

export function typedBabies(typed: TypedOutcome): TypedBaby[] {
  return [typed, ...typed.otherBabies];
}

/** What can be read so far, of at least `others` further babies. Save it only if it has no errors. */
export function readOutcome(typed: TypedOutcome, others = 0): Outcome {
  const otherBabies = typed.otherBabies.map(readBaby);
  return outcomeOf({
    ...typed,
    ...readBaby(typed),
    otherBabies: otherBabies.slice(0, Math.max(others, otherBabies.findLastIndex(isRecorded) + 1)),
    vitals: Object.fromEntries(
      vitalNames.map((name) => [name, parseVital(name, typed.vitals[name]).value]),
    ),
  });
}

/** The fields whose text is no reading. */
export function unreadableFields(typed: TypedOutcome): FieldError[] {
  const ofBabies = typedBabies(typed).flatMap((baby, position) =>
    readingNames.flatMap((name) => {
      const code = readingError(baby, name);
      return code ? { field: babyField(position, name), code } : [];
    }),
  );
  const ofVitals = vitalNames.flatMap((name) => {
    const code = parseVital(name, typed.vitals[name]).error;
    return code ? { field: `vitals.${name}`, code } : [];
  });
  return [...ofBabies, ...ofVitals];
}

/** With an `occasion`, a weight that is far from a recent one must be confirmed. */
export function typedOutcomeErrors(
  typed: TypedOutcome,
  occasion?: Occasion,
  errorsOf = outcomeErrors,
): FieldError[] {
  const unconfirmed = typedBabies(typed).flatMap((baby, position): FieldError[] =>
    weightToConfirm(baby, position, occasion)
      ? [{ field: babyField(position, 'babyWeightG'), code: 'unconfirmed' }]
      : [],
  );
  const errors = [...unreadableFields(typed), ...unconfirmed];
  return errors.length > 0 ? errors : errorsOf(readOutcome(typed));
}

export function readingError(
  baby: TypedBaby,
  name: keyof Readings,
): FieldError['code'] | undefined {
  if (name === 'babyWeightG') return parseWeight(baby.babyWeightG).error;
  return readBaby(baby).outOfRangeTempC === null
    ? parseTemperature(baby.babyTempC).error
    : undefined;
}

/** A typed temperature that `babyTempC` refuses, but that a body can show. */
export function rareTemperature({ babyTempC }: TypedBaby): number | null {
  return parseTemperature(babyTempC).error ? parseVital('tempC', babyTempC).value : null;
}

export function weightToConfirm(
  baby: TypedBaby,
  position: number,
  occasion: Occasion | undefined,
): (WeightJump & { weightG: number }) | null {
  const weightG = parseWeight(baby.babyWeightG).value;
  if (!occasion || weightG === null || weightG === baby.confirmedWeightG) return null;
  const jump = weightJump(weightG, position, occasion);
  return jump && { ...jump, weightG };
}

/** A saved outcome as someone would have typed it, for correcting. */
export function typeOutcome(outcome: Outcome, language: Language): TypedOutcome {
  const typeNumber = (value: number | null = null): string =>
    value === null ? '' : formatNumber(value, language);
  const typeBaby = (baby: BabyOutcome): TypedBaby => ({
    babyWeightG: typeNumber(baby.babyWeightG),
    babyTempC: typeNumber(temperatureOf(baby)),
    babySigns: baby.babySigns,
    confirmedWeightG: baby.babyWeightG,
    confirmedTempC: baby.outOfRangeTempC,
  });
  const vitals = vitalNames.map((name) => [name, typeNumber(outcome.vitals?.[name])]);
  return {
    ...typeBaby(outcome),
    otherBabies: outcome.otherBabies.map(typeBaby),
    vitals: Object.fromEntries(vitals) as TypedOutcome['vitals'],
    motherNotes: outcome.motherNotes ?? '',
    issues: outcome.issues ?? '',
    dangerSigns: outcome.dangerSigns,
    tempOutOfRange: outcome.tempOutOfRange,
  };
}

function readBaby(typed: TypedBaby): BabyOutcome {
  const rare = rareTemperature(typed);
  return {
    babyWeightG: parseWeight(typed.babyWeightG).value,
    babyTempC: parseTemperature(typed.babyTempC).value,
    outOfRangeTempC: rare === typed.confirmedTempC ? rare : null,
    babySigns: typed.babySigns,
  };
}
