import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { PositiveMoney } from '../billing/money';
import { Day, Id, text, Time } from '../core/fields';
import { ImportProblem, SheetLayout } from '../imports/import';

/** Money that came into the company's account, as one row of a statement tells it. */
export const Transfer = z.object({
  /** The same for this transfer in any file that holds it. */
  id: z.string().check(z.regex(/^[\w-]{43}$/)),
  paidOn: Day,
  /** Null if the statement gives no time of day. */
  clock: z.nullable(z.string().check(z.regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/))),
  amount: PositiveMoney,
  message: text(limits.notesLength),
  reference: text(limits.notesLength),
});
export type Transfer = z.infer<typeof Transfer>;

/** What points at a customer, surest first. */
export const clues = ['code', 'phone', 'name', 'amount'] as const;
export type Clue = (typeof clues)[number];

export const Payer = z.object({ id: Id, name: z.string(), phone: z.string(), balance: z.int() });
export type Payer = z.infer<typeof Payer>;

export const PayerSuggestion = z.object({
  customer: Payer,
  clues: z.array(z.enum(clues)),
  /** A payment entered by hand that may be this very transfer. */
  sameAs: z.nullable(z.object({ paymentId: Id, paidAt: Time })),
});
export type PayerSuggestion = z.infer<typeof PayerSuggestion>;

/**
 * `matched` has a payment code and awaits only `commit`; `undecided` awaits a person. The rest were
 * dealt with, and one that is `set_aside` or `voided` may be decided again.
 */
export const TransferStatus = z.enum(['matched', 'undecided', 'recorded', 'set_aside', 'voided']);
export type TransferStatus = z.infer<typeof TransferStatus>;

export const StatementLine = z.extend(Transfer, {
  row: z.int(),
  sender: z.string(),
  status: TransferStatus,
  /** Whose it is, if it is `matched` or `recorded`. */
  customer: z.nullable(Payer),
  suggestions: z.array(PayerSuggestion),
});
export type StatementLine = z.infer<typeof StatementLine>;

export const StatementResult = z.object({
  /** Payments that were recorded or, in a preview, would be. */
  created: z.int(),
  /** Transfers that were dealt with before. */
  skipped: z.int(),
  /** Rows in which no money came in. */
  debits: z.int(),
  /** What cannot be read and, as `unmatched` or `maybe_recorded`, each `undecided` line. */
  problems: z.array(ImportProblem),
  lines: z.array(StatementLine),
  sheets: z.array(SheetLayout),
});
export type StatementResult = z.infer<typeof StatementResult>;

/** With neither id, the transfer is set aside as no customer's. */
export const TransferDecision = z.object({
  transfer: Transfer,
  /** Records it as her payment. */
  customerId: z.optional(Id),
  /** Says that it is this payment, which was entered by hand. */
  paymentId: z.optional(Id),
});
export type TransferDecision = z.infer<typeof TransferDecision>;
