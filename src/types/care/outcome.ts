import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { optionalText, PhotoUrl, requiredText, Time, within } from '../core/fields';

export const babySigns = [
  'baby_not_feeding',
  'baby_convulsions',
  'baby_fast_breathing',
  'baby_chest_indrawing',
  'baby_no_movement',
  'baby_jaundice',
  'baby_cord_infection',
] as const;
export const motherSigns = [
  'mother_bleeding',
  'mother_fever',
  'mother_headache',
  'mother_breathless',
  'mother_breast',
  'mother_discharge',
  'mother_self_harm',
] as const;
export const DangerSign = z.enum([...babySigns, ...motherSigns]);
export type DangerSign = z.infer<typeof DangerSign>;

export const Readings = z.object({
  babyWeightG: z.nullable(z.int()),
  babyTempC: z.nullable(z.number()),
});
export type Readings = z.infer<typeof Readings>;

/** What a completed visit records. The readings at the top are the first baby's. */
export const Outcome = z.object({
  ...Readings.shape,
  otherBabies: z.array(Readings),
  /** The care notes, for adult care. */
  motherNotes: z.nullable(z.string()),
  issues: z.nullable(z.string()),
  dangerSigns: z.array(DangerSign),
  /** A temperature outside the accepted range was moved into `issues`. */
  tempOutOfRange: z.boolean(),
});
export type Outcome = z.infer<typeof Outcome>;

const ReadingsInput = z.partial(
  z.object({
    babyWeightG: z.nullable(z.int().check(...within(limits.babyWeightG))),
    babyTempC: z.nullable(z.number().check(...within(limits.babyTempC))),
  }),
);

export const OutcomeInput = z.partial(
  z.object({
    ...ReadingsInput.shape,
    otherBabies: z.array(ReadingsInput).check(z.maxLength(limits.otherBabies)),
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
