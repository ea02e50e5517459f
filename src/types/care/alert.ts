import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { Id, requiredText, Time } from '../core/fields';
import { DangerSign } from './outcome';

export const AlertLevel = z.enum(['urgent', 'watch']);
export type AlertLevel = z.infer<typeof AlertLevel>;

/** One worrying thing in a report. */
export const Finding = z.object({
  level: AlertLevel,
  kind: z.enum([
    'fever',
    'cold',
    'warm',
    'temp_out_of_range',
    'weight_loss',
    'weight_fall',
    'weight_not_regained',
    'slow_pulse',
    'fast_pulse',
    'low_oxygen',
    'low_pressure',
    'high_pressure',
    'danger_sign',
  ]),
  /** The position of the baby whom it is about, from 0. */
  baby: z.optional(z.int()),
  babyId: z.optional(Id),
  /** The adult whom it is about. A sign without it is the mother's. */
  adult: z.optional(z.enum(['mother', 'patient'])),
  /** The reading, or the systolic pressure. For a weight: the percentage lost, or the grams not regained. */
  value: z.optional(z.number()),
  diastolic: z.optional(z.int()),
  sign: z.optional(DangerSign),
});
export type Finding = z.infer<typeof Finding>;

export const Alert = z.object({
  id: Id,
  level: AlertLevel,
  findings: z.array(Finding),
  sessionId: Id,
  /** Null when a held report names no known session. */
  customerId: z.nullable(Id),
  nurseId: Id,
  /** When it was measured. */
  raisedAt: Time,
  /** When the server learned of it. */
  receivedAt: Time,
  /** The coordinator who recorded it, if the nurse did not. */
  recordedByName: z.nullable(z.string()),
  /** When a correction of the report took its findings back. */
  correctedAt: z.nullable(Time),
  acknowledgedAt: z.nullable(Time),
  acknowledgedByName: z.nullable(z.string()),
  acknowledgementNote: z.nullable(z.string()),
});
export type Alert = z.infer<typeof Alert>;

export const Acknowledgement = z.object({ note: requiredText(limits.notesLength) });
