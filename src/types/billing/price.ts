import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { optionalText, requiredText, Time } from '../core/fields';
import { ServiceType, serviceTypes } from '../sessions/service';
import { NewPayment } from './account';
import { BankAccount, Money, SignedMoney } from './money';

export const ServicePrice = z.object({
  service: ServiceType,
  price: Money,
  per: z.enum(['session', 'hour']),
});
export type ServicePrice = z.infer<typeof ServicePrice>;

export const PriceList = z.array(ServicePrice).check(z.maxLength(serviceTypes.length));

export const CompanyBankAccount = z.extend(BankAccount, {
  holder: z.nullable(z.string()),
  setByName: z.nullable(z.string()),
  setAt: Time,
});
export type CompanyBankAccount = z.infer<typeof CompanyBankAccount>;

export const BillingSettings = z.object({
  /** False until there is a price or a payment. Until then, screens say nothing of money. */
  inUse: z.boolean(),
  prices: PriceList,
  bankAccount: z.nullable(CompanyBankAccount),
});
export type BillingSettings = z.infer<typeof BillingSettings>;

const PartPrice = z.object({ service: ServiceType, price: Money });
export type PartPrice = z.infer<typeof PartPrice>;

/** The money side of a booking. */
export const Pricing = z.object({
  /**
   * What each service's new sessions cost together. Without one, a new package takes the price list's
   * and an extension its package's unit. With one, an extension becomes a package of its own.
   */
  prices: z.optional(z.array(PartPrice).check(z.maxLength(serviceTypes.length))),
  /** A surcharge or, below zero, a discount on the new packages, split in proportion. */
  adjustment: z.optional(
    z.object({ amount: SignedMoney, reason: requiredText(limits.lineLength) }),
  ),
  deposit: z.optional(z.pick(NewPayment, { amount: true, method: true })),
});
export type Pricing = z.infer<typeof Pricing>;

/** What a booking would do to an account. */
export const Quote = z.object({
  /** The new packages that have a price, before any discount or surcharge. */
  prices: z.array(PartPrice),
  balanceBefore: z.int(),
  /** How much more is charged; below zero for a cancellation. */
  charge: z.int(),
  /** With the deposit. */
  balance: z.int(),
});
export type Quote = z.infer<typeof Quote>;

export const PriceChange = z.object({
  /** For all the sessions bought. Null: they are not charged. */
  price: z.nullable(Money),
  reason: requiredText(limits.lineLength),
});

export const BankAccountChange = z.extend(BankAccount, {
  holder: z.optional(optionalText(limits.nameLength)),
  password: z.string().check(z.normalize(), z.minLength(1), z.maxLength(limits.passwordLength.max)),
});
