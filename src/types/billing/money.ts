import * as z from 'zod/mini';
import { moneyLimits } from '#shared/limits';
import { within } from '../core/fields';

/** Whole đồng, from 0. */
export const Money = z.int().check(...within({ min: 0, max: moneyLimits.most }));

export const PositiveMoney = z.int().check(...within({ min: 1, max: moneyLimits.most }));

/** A change either way. */
export const SignedMoney = z.int().check(
  ...within({ min: -moneyLimits.most, max: moneyLimits.most }),
  z.refine<number>((amount) => amount !== 0, 'out_of_range'),
);

export const BankAccount = z.object({
  bankBin: z.string().check(z.minLength(1), z.regex(/^\d{6}$/, 'invalid')),
  /** Text, since its leading zeros count. VietQR has room for 19 characters. */
  bankAccount: z.string().check(
    z.overwrite<string>((typed) => typed.replace(/[\s.-]/g, '').toUpperCase()),
    z.minLength(1),
    z.regex(/^[0-9A-Z]{4,19}$/, 'bank_account'),
  ),
});
export type BankAccount = z.infer<typeof BankAccount>;
