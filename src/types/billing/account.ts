import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { Day, Id, optionalText, requiredText, Time } from '../core/fields';
import { ServiceType } from '../sessions/service';
import { PositiveMoney, SignedMoney } from './money';

export const paymentMethods = ['cash', 'transfer'] as const;
export const PaymentMethod = z.enum(paymentMethods);
export type PaymentMethod = z.infer<typeof PaymentMethod>;

/** `opening` was paid before an import, and `adjustment` changes the charge. Neither is takings. */
export const PaymentKind = z.enum(['payment', 'refund', 'opening', 'adjustment']);
export type PaymentKind = z.infer<typeof PaymentKind>;

export const NewPayment = z.object({
  amount: PositiveMoney,
  method: PaymentMethod,
  kind: z.optional(z.enum(['payment', 'refund'])),
  /** Today unless given. */
  paidOn: z.optional(Day),
  note: z.optional(optionalText(limits.lineLength)),
});

export const Reason = z.object({ reason: requiredText(limits.lineLength) });

export const ChargeAdjustment = z.extend(Reason, { amount: SignedMoney });

export const Voiding = z.object({
  at: Time,
  byName: z.nullable(z.string()),
  reason: z.nullable(z.string()),
});
export type Voiding = z.infer<typeof Voiding>;

export const Payment = z.object({
  id: Id,
  customerId: Id,
  kind: PaymentKind,
  method: z.nullable(PaymentMethod),
  /** Above zero, but for an adjustment that lowers the charge. */
  amount: z.int(),
  paidAt: Time,
  note: z.nullable(z.string()),
  /** The nurse who took it at the door. */
  nurseId: z.nullable(Id),
  recordedByName: z.nullable(z.string()),
  recordedAt: Time,
  voided: z.nullable(Voiding),
});
export type Payment = z.infer<typeof Payment>;

/** A package's line in an account. */
export const Charge = z.object({
  packageId: Id,
  service: ServiceType,
  bookedAt: Time,
  /** For all of `bought`. Null if it is not charged. */
  price: z.nullable(z.int()),
  /** Why the price is not the usual one. */
  priceNote: z.nullable(z.string()),
  /** With those used before an import. */
  bought: z.int(),
  chargedCount: z.int(),
  charged: z.int(),
});
export type Charge = z.infer<typeof Charge>;

export const CollectionRequest = z.object({ sessionId: Id, amount: PositiveMoney });

export const CustomerAccount = z.object({
  charged: z.int(),
  paid: z.int(),
  /** Below zero, the company owes a refund. */
  balance: z.int(),
  paymentCode: z.string(),
  /** The VietQR payload, with the balance if any is owed. Null until the bank account is set. */
  qr: z.nullable(z.string()),
  charges: z.array(Charge),
  /** Earliest first, with the voided ones. */
  payments: z.array(Payment),
  /** What a nurse has been asked to collect, and has not yet. */
  collection: z.nullable(CollectionRequest),
});
export type CustomerAccount = z.infer<typeof CustomerAccount>;
