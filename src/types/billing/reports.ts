import * as z from 'zod/mini';
import { Id, Time } from '../core/fields';
import { ServiceType } from '../sessions/service';
import { PaymentMethod } from './account';

/** Debts, the oldest or the largest first; or refunds due, the largest first. */
export const balanceLists = ['oldest', 'largest', 'refunds'] as const;
export const BalanceList = z.enum(balanceLists);
export type BalanceList = z.infer<typeof BalanceList>;

export const OpenBalance = z.object({
  customerId: Id,
  motherName: z.string(),
  phone: z.string(),
  balance: z.int(),
  /** Since when it has been on this side of zero. */
  since: Time,
  visitsDone: z.int(),
  visitsTotal: z.int(),
});
export type OpenBalance = z.infer<typeof OpenBalance>;

const Sum = z.object({ customers: z.int(), amount: z.int() });

export const BalanceTotals = z.object({ owed: Sum, owedOverAMonth: Sum, refunds: Sum });
export type BalanceTotals = z.infer<typeof BalanceTotals>;

const Flow = z.object({ received: z.int(), refunded: z.int(), net: z.int() });
export type Flow = z.infer<typeof Flow>;

/** A month's payments and refunds that have not been voided. */
export const Takings = z.object({
  total: Flow,
  byMethod: z.array(z.extend(Flow, { method: PaymentMethod })),
  byService: z.array(z.extend(Flow, { service: ServiceType })),
});
export type Takings = z.infer<typeof Takings>;
