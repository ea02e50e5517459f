import * as z from 'zod/mini';
import { Id, Time } from '../core/fields';
import { ServiceType } from '../sessions/service';
import { Month } from '../work/work-summary';
import { BankAccounts } from './bank-account';
import { PayStatus } from './payslip';

export const NursePay = z.extend(BankAccounts, {
  nurseId: Id,
  nurseName: z.string(),
  active: z.boolean(),
  total: z.int(),
  sessions: z.int(),
  unpriced: z.int(),
  /** Lines that belong to closed months. */
  carried: z.int(),
  paidAt: z.nullable(Time),
});
export type NursePay = z.infer<typeof NursePay>;

export const PayMonth = z.object({
  month: Month,
  status: PayStatus,
  /** Months close in order, and this one is next. Null until there is a rate. */
  nextToClose: z.nullable(Month),
  closedAt: z.nullable(Time),
  total: z.int(),
  /** Those with a payslip, by given name. */
  nurses: z.array(NursePay),
});
export type PayMonth = z.infer<typeof PayMonth>;

export const unsettledKinds = ['unfinished', 'held', 'doubtful', 'unpriced', 'unsynced'] as const;
export type UnsettledKind = (typeof unsettledKinds)[number];

export const UnsettledItem = z.object({
  /** Of the held report for `held`, of the nurse for `unsynced`, and otherwise of the session. */
  id: Id,
  nurseId: z.nullable(Id),
  nurseName: z.nullable(z.string()),
  /** For `unsynced`, when her phone last fetched her schedule, if ever. */
  at: z.nullable(Time),
  service: z.nullable(ServiceType),
});
export type UnsettledItem = z.infer<typeof UnsettledItem>;

/** Each kind that there is, with its count and its earliest few. */
export const Unsettled = z.object({
  groups: z.array(
    z.object({ kind: z.enum(unsettledKinds), count: z.int(), first: z.array(UnsettledItem) }),
  ),
});
export type Unsettled = z.infer<typeof Unsettled>;

export const Margin = z.object({
  sessions: z.int(),
  earned: z.int(),
  pay: z.int(),
  margin: z.int(),
  /** Sessions that `earned` leaves out, and that `pay` leaves out. */
  withoutPrice: z.int(),
  withoutRate: z.int(),
});
export type Margin = z.infer<typeof Margin>;

export const MonthMargin = z.object({
  month: Month,
  totals: Margin,
  services: z.array(z.extend(Margin, { service: ServiceType })),
});
export type MonthMargin = z.infer<typeof MonthMargin>;
