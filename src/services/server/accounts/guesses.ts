import { limits } from '#shared/limits';
import type { PublicContext, Work } from '../core/context';
import { addToCounter, refuseIfOver } from '../core/counters';
import { digest } from '../core/secrets';

/** Counted apart, so that a code still works for someone who is locked out of her password. */
type Secret = 'password' | 'code';

function accountKey(secret: Secret, account: string): string {
  return `${secret}:${digest(account)}`;
}

/**
 * Runs `check`, within the limits on wrong guesses for one account. A guess is counted before it
 * is checked, so that many sent at once cannot slip past the limit together.
 */
export async function limitGuesses(
  context: PublicContext,
  secret: Secret,
  account: string,
  check: () => Promise<boolean>,
): Promise<boolean> {
  const { perAddress, perAccount, minutes } = limits.failedSignIns;
  const key = accountKey(secret, account);
  const addressKey = `${key}:${digest(context.address)}`;
  refuseIfOver(perAddress, await addToCounter(context, addressKey, minutes), context.now);
  refuseIfOver(perAccount, await addToCounter(context, key, minutes), context.now);
  if (!(await check())) return false;

  await context.db
    .updateTable('counters')
    .set((counter) => ({ count: counter('count', '-', 1) }))
    .where('key', 'in', [key, addressKey])
    .execute();
  return true;
}

export async function forgetGuesses({ db }: Work, secret: Secret, account: string): Promise<void> {
  const key = accountKey(secret, account);
  // `;` follows `:`, so the range holds the account's key and those of all its addresses.
  await db.deleteFrom('counters').where('key', '>=', key).where('key', '<', `${key};`).execute();
}
