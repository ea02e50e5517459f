import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { Id, optionalText, Time } from '../core/fields';
import { Voiding } from './account';
import { PositiveMoney } from './money';

export const ReceivedCash = z.object({
  /** Made by the phone, so that the cash counts once however often it is sent. */
  id: Id,
  amount: PositiveMoney,
  sessionId: Id,
  /** Whose it is, if a restore has lost the session. */
  customerId: z.optional(Id),
  occurredAt: z.optional(Time),
});

/** All that a nurse sees of families' money. */
export const OwnCash = z.object({
  /** What she is asked to collect. `qr` lets the family transfer it instead. */
  asked: z.array(z.object({ sessionId: Id, amount: z.int(), qr: z.nullable(z.string()) })),
  inHand: z.int(),
  /** Her latest receipts, by which her phone knows which of its entries `inHand` counts. */
  received: z.array(
    z.object({ id: Id, sessionId: z.nullable(Id), amount: z.int(), voided: z.boolean() }),
  ),
});
export type OwnCash = z.infer<typeof OwnCash>;

export const NewHandIn = z.object({
  amount: PositiveMoney,
  note: z.optional(optionalText(limits.lineLength)),
});

export const CashHolder = z.object({
  nurseId: Id,
  nurseName: z.nullable(z.string()),
  /** Below zero if a receipt was voided after she handed it in. */
  inHand: z.int(),
  /** When she took the oldest of it. */
  since: z.nullable(Time),
});
export type CashHolder = z.infer<typeof CashHolder>;

export const CashEntry = z.object({
  id: Id,
  kind: z.enum(['received', 'handed_in']),
  amount: z.int(),
  at: Time,
  /** The family that paid, or the coordinator who took the hand-in. */
  name: z.nullable(z.string()),
  note: z.nullable(z.string()),
  voided: z.nullable(Voiding),
});
export type CashEntry = z.infer<typeof CashEntry>;
