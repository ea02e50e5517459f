import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { Id, optionalText, PhotoUrl, requiredText, Time, within } from '../core/fields';

export const babySigns = [
  'baby_not_feeding',
  'baby_convulsions',
  'baby_fast_breathing',
  'baby_chest_indrawing',
  'baby_no_movement',
  'baby_jaundice',
  'baby_cord_infection',
  'baby_bleeding',
  'baby_diarrhoea',
  'baby_eye_pus',
] as const;
export const motherSigns = [
  'mother_bleeding',
  'mother_fever',
  'mother_headache',
  'mother_breathless',
  'mother_breast',
  'mother_discharge',
  'mother_self_harm',
  'mother_fits',
  'mother_calf',
  'mother_wound',
  'mother_urine',
] as const;
export const BabySign = z.enum(babySigns);
export type BabySign = z.infer<typeof BabySign>;
export const DangerSign = z.enum([...babySigns, ...motherSigns]);
export type DangerSign = z.infer<typeof DangerSign>;

export const Readings = z.object({
  babyWeightG: z.nullable(z.int()),
  babyTempC: z.nullable(z.number()),
});
export type Readings = z.infer<typeof Readings>;

/** All that is recorded of one baby. */
export const BabyOutcome = z.object({
  ...Readings.shape,
  /** A temperature that `babyTempC` refuses, and that the nurse has confirmed. */
  outOfRangeTempC: z.nullable(z.number()),
  babySigns: z.array(BabySign),
});
export type BabyOutcome = z.infer<typeof BabyOutcome>;

/** The mother's or, in adult care, the patient's. */
export const Vitals = z.object({
  tempC: z.nullable(z.number()),
  pulse: z.nullable(z.int()),
  systolic: z.nullable(z.int()),
  diastolic: z.nullable(z.int()),
  spo2: z.nullable(z.int()),
});
export type Vitals = z.infer<typeof Vitals>;

/** What a nurse records. Each baby's part stands at her position, the first baby's at the top. */
export const Outcome = z.object({
  ...BabyOutcome.shape,
  otherBabies: z.array(BabyOutcome),
  vitals: z.nullable(Vitals),
  /** The care notes, for adult care. */
  motherNotes: z.nullable(z.string()),
  issues: z.nullable(z.string()),
  /** The signs that name no baby. */
  dangerSigns: z.array(DangerSign),
  /** Sent by 1.0.0, which moved an out-of-range temperature into `issues` and named no baby. */
  tempOutOfRange: z.boolean(),
});
export type Outcome = z.infer<typeof Outcome>;

/** An outcome as the server answers it, with each baby's id beside her readings. */
export const NamedOutcome = z.object({
  /** Null while nothing is recorded, and in adult care. */
  babyId: z.nullable(Id),
  ...Outcome.shape,
  otherBabies: z.array(z.object({ babyId: Id, ...BabyOutcome.shape })),
});
export type NamedOutcome = z.infer<typeof NamedOutcome>;

export const BabyOutcomeInput = z.partial(
  z.object({
    /** Without it, the position decides. */
    babyId: z.nullable(Id),
    babyWeightG: z.nullable(z.int().check(...within(limits.babyWeightG))),
    babyTempC: z.nullable(z.number().check(...within(limits.babyTempC))),
    outOfRangeTempC: z.nullable(z.number().check(...within(limits.vitals.tempC))),
    babySigns: z.array(BabySign).check(z.maxLength(babySigns.length)),
  }),
);
export type BabyOutcomeInput = z.infer<typeof BabyOutcomeInput>;

export const VitalsInput = z.partial(
  z.object({
    tempC: z.nullable(z.number().check(...within(limits.vitals.tempC))),
    pulse: z.nullable(z.int().check(...within(limits.vitals.pulse))),
    systolic: z.nullable(z.int().check(...within(limits.vitals.systolic))),
    diastolic: z.nullable(z.int().check(...within(limits.vitals.diastolic))),
    spo2: z.nullable(z.int().check(...within(limits.vitals.spo2))),
  }),
);

export const OutcomeInput = z.partial(
  z.object({
    ...BabyOutcomeInput.shape,
    otherBabies: z.array(BabyOutcomeInput).check(z.maxLength(limits.otherBabies)),
    vitals: z.nullable(VitalsInput),
    motherNotes: optionalText(limits.notesLength),
    issues: optionalText(limits.notesLength),
    dangerSigns: z.array(DangerSign).check(z.maxLength(DangerSign.options.length)),
    tempOutOfRange: z.boolean(),
  }),
);
export type OutcomeInput = z.infer<typeof OutcomeInput>;

/** A nurse's tap on Start, Complete or Report problem. */
export const Tap = z.object({
  /** When the nurse tapped. The server's time if absent or later. */
  occurredAt: z.nullish(Time),
  /** The session's start as the nurse saw it. If it has moved since, the answer is `stale`. */
  startAt: z.nullish(Time),
  /** The phone knows that its clock was wrong, so `occurredAt` is its best guess. */
  clockWrong: z.optional(z.boolean()),
});
export type Tap = z.infer<typeof Tap>;

export const CompletedOutcome = z.object({
  ...Tap.shape,
  ...OutcomeInput.shape,
  photoUrl: z.optional(z.nullable(PhotoUrl)),
});
export type CompletedOutcome = z.infer<typeof CompletedOutcome>;

export const MissedOutcome = z.object({
  ...Tap.shape,
  missedReason: requiredText(limits.notesLength),
});
export type MissedOutcome = z.infer<typeof MissedOutcome>;
