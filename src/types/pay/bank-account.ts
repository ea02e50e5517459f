import * as z from 'zod/mini';
import { BankAccount } from '../billing/money';
import { Id, Name, Time } from '../core/fields';

export const NewBankAccount = z.extend(BankAccount, {
  /** The nurse's own name unless given. */
  holderName: z.optional(Name),
});
export type NewBankAccount = z.infer<typeof NewBankAccount>;

export const NurseBankAccount = z.object({
  id: Id,
  bankBin: z.string(),
  bankAccount: z.string(),
  /** In unaccented capitals, as banks write it. */
  holderName: z.string(),
  enteredAt: Time,
});
export type NurseBankAccount = z.infer<typeof NurseBankAccount>;

export const BankAccounts = z.object({
  /** Where her pay goes. */
  account: z.nullable(NurseBankAccount),
  /** A change that no owner has confirmed. Nothing is paid to it. */
  pendingAccount: z.nullable(NurseBankAccount),
});
export type BankAccounts = z.infer<typeof BankAccounts>;
