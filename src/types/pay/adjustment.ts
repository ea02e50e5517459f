import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { SignedMoney } from '../billing/money';
import { Id, requiredText, Time } from '../core/fields';
import { Month } from '../work/work-summary';

export const typedAdjustmentKinds = ['bonus', 'advance', 'correction'] as const;
export const AdjustmentKind = z.enum([...typedAdjustmentKinds, 'wasted_trip']);
export type AdjustmentKind = z.infer<typeof AdjustmentKind>;

export const NewAdjustment = z.object({
  nurseId: Id,
  kind: z.enum(typedAdjustmentKinds),
  /** Above zero; only a correction may be below. An advance is taken off her pay. */
  amount: SignedMoney,
  reason: requiredText(limits.lineLength),
  /** The open month whose payslip takes it; this month unless given. */
  month: z.optional(Month),
});
export type NewAdjustment = z.infer<typeof NewAdjustment>;

export const Adjustment = z.object({
  id: Id,
  nurseId: Id,
  kind: AdjustmentKind,
  /** What it adds to her pay. Null for a wasted trip, which her rate prices. */
  amount: z.nullable(z.int()),
  reason: z.nullable(z.string()),
  createdAt: Time,
  createdByName: z.nullable(z.string()),
  voidedAt: z.nullable(Time),
  voidedByName: z.nullable(z.string()),
  voidReason: z.nullable(z.string()),
});
export type Adjustment = z.infer<typeof Adjustment>;

/** `unavailable`: the session is not missed, had no nurse, or her rate pays nothing for it. */
export const WastedTrip = z.object({ state: z.enum(['unavailable', 'grantable', 'granted']) });
export type WastedTrip = z.infer<typeof WastedTrip>;
