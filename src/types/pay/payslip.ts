import * as z from 'zod/mini';
import { Id, Time } from '../core/fields';
import { FileLanguage } from '../exports/export';
import { ServiceType } from '../sessions/service';
import { Month } from '../work/work-summary';
import { AdjustmentKind } from './adjustment';

const Supplement = z.object({ minutes: z.int(), percent: z.int(), amount: z.int() });

/** How a session's pay was worked out. The amounts add up to it. */
export const Working = z.object({
  minutes: z.int(),
  /** Absent for a rate per visit. */
  perHour: z.optional(z.int()),
  base: z.int(),
  night: z.optional(Supplement),
  holiday: z.optional(Supplement),
  babies: z.optional(z.object({ count: z.int(), amount: z.int() })),
});
export type Working = z.infer<typeof Working>;

/** A line as a closed payslip stores it: with no name and no free text, which may be erased. */
export const PayEntry = z.object({
  kind: z.enum(['session', ...AdjustmentKind.options, 'carried_in', 'carried_out']),
  /** The session's start, or the adjustment's date. */
  at: Time,
  /** Null if no rate covers it. */
  amount: z.nullable(z.int()),
  sessionId: z.optional(Id),
  adjustmentId: z.optional(Id),
  service: z.optional(ServiceType),
  working: z.optional(Working),
  /** Set if it belongs to a closed month. `amount` is then the difference from `paidBefore`. */
  change: z.optional(z.enum(['late', 'repriced', 'withdrawn'])),
  paidBefore: z.optional(z.int()),
});
export type PayEntry = z.infer<typeof PayEntry>;

export const PayLine = z.extend(PayEntry, {
  /** Absent once the customer is erased, or the nurse's access to her has ended. */
  customerName: z.optional(z.string()),
  district: z.optional(z.string()),
  doubtful: z.optional(z.boolean()),
  reason: z.optional(z.string()),
});
export type PayLine = z.infer<typeof PayLine>;

/** `none`: the company's pay starts later, or has not started. */
export const PayStatus = z.enum(['none', 'open', 'closed']);
export type PayStatus = z.infer<typeof PayStatus>;

export const Payslip = z.object({
  nurseId: Id,
  nurseName: z.string(),
  month: Month,
  status: PayStatus,
  total: z.int(),
  paidAt: z.nullable(Time),
  lines: z.array(PayLine),
});
export type Payslip = z.infer<typeof Payslip>;

export const PayslipQuery = z.object({
  month: Month,
  format: z.optional(z.enum(['json', 'xlsx'])),
  language: FileLanguage,
});
export type PayslipQuery = z.infer<typeof PayslipQuery>;
