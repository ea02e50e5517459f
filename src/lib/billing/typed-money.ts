import * as z from 'zod/mini';
import { moneyLimits } from '#shared/limits';
import { readMoney } from './money';

/** For a form: reads the text of an amount field, then checks it as the API does. */
export function typedMoney(amount: z.ZodMiniType<number, number>): z.ZodMiniType<number, string> {
  const readable = z.string().check(
    z.trim(),
    z.minLength(1),
    z.refine<string>((text) => text === '' || readMoney(text) !== undefined, 'amount'),
  );
  return z.pipe(
    z.pipe(
      readable,
      z.transform((text) => readMoney(text) ?? 0),
    ),
    amount,
  );
}

/** The same for a field that may be left blank, which gives null. */
export function optionalTypedMoney(
  amount: z.ZodMiniType<number, number>,
): z.ZodMiniType<number | null, string> {
  const blankAsNull = z.transform((text: string) => text.trim() || null);
  return z.pipe(z.pipe(z.string(), blankAsNull), z.nullable(typedMoney(amount)));
}

const TIMES_EXPECTED = 5;

/** Worth a question, since it may have a zero too many. */
export function isUnusuallyLarge(amount: number, expected = 0): boolean {
  return amount > moneyLimits.usual || (expected > 0 && amount >= TIMES_EXPECTED * expected);
}
