import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { Id, requiredText, Time } from '../core/fields';
import { DangerSign } from './outcome';

export const AlertLevel = z.enum(['urgent', 'watch']);
export type AlertLevel = z.infer<typeof AlertLevel>;

/** One worrying thing in a report. */
export const Finding = z.object({
  level: AlertLevel,
  kind: z.enum(['fever', 'cold', 'warm', 'temp_out_of_range', 'weight_loss', 'danger_sign']),
  /** Which baby, from 0, for a reading. */
  baby: z.optional(z.int()),
  /** Degrees Celsius, or the percentage of birth weight lost. */
  value: z.optional(z.number()),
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
  raisedAt: Time,
  /** When a correction of the report took its findings back. */
  correctedAt: z.nullable(Time),
  acknowledgedAt: z.nullable(Time),
  acknowledgedByName: z.nullable(z.string()),
  acknowledgementNote: z.nullable(z.string()),
});
export type Alert = z.infer<typeof Alert>;

export const Acknowledgement = z.object({ note: requiredText(limits.notesLength) });
