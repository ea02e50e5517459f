import { availableParallelism } from 'node:os';
import { limits } from '#shared/limits';
import type { PublicContext, Work } from '../core/context';
import { addToCounter, refuseIfOver } from '../core/counters';
import { Lane } from '../core/lane';
import { digest } from '../core/secrets';
import { writeWithoutSync } from '../database/maintenance';

/** Counted apart, so that a code still works for someone who is locked out of her password. */
type Secret = 'password' | 'code';

function accountKey(secret: Secret, account: string): string {
  return `${secret}:${digest(account)}`;
}

/** Hashing fills a core and a thread of Node's four, which answers need for compression and files. */
const hashing = new Lane({
  atOnce: availableParallelism() > 2 ? 2 : 1,
  waitingPerCaller: limits.waitingSignIns.perAddress,
  waitingInAll: limits.waitingSignIns.inAll,
});

/** Runs work that anyone can ask for and that hashes a password, when its address's turn comes. */
export function inAddressTurn<Result>(
  { address }: PublicContext,
  work: () => Promise<Result>,
): Promise<Result> {
  return hashing.run(address, work);
}

/**
 * Runs `check`, within the limits on wrong guesses. A guess is counted before it is checked, so
 * that many sent at once cannot slip past a limit together.
 */
export function limitGuesses(
  context: PublicContext,
  secret: Secret,
  account: string,
  check: () => Promise<boolean>,
): Promise<boolean> {
  const { perAddress, perAccount, anyAccount, minutes } = limits.failedSignIns;
  const [key, address] = [accountKey(secret, account), digest(context.address)];
  // Narrowest first: guesses that one counter refuses never reach those that others share.
  const counters = new Map([
    [`${key}:${address}`, perAddress],
    [`any-${secret}:${address}`, anyAccount],
    [key, perAccount],
  ]);
  return inAddressTurn(context, async () => {
    await writeWithoutSync(context.db, async (db) => {
      for (const [counter, limit] of counters)
        refuseIfOver(limit, await addToCounter({ ...context, db }, counter, minutes), context.now);
    });
    if (!(await check())) return false;

    await writeWithoutSync(context.db, (db) =>
      db
        .updateTable('counters')
        .set((counter) => ({ count: counter('count', '-', 1) }))
        .where('key', 'in', [...counters.keys()])
        .execute(),
    );
    return true;
  });
}

export async function forgetGuesses({ db }: Work, secret: Secret, account: string): Promise<void> {
  const key = accountKey(secret, account);
  // `;` follows `:`, so the range holds the account's key and those of all its addresses.
  await db.deleteFrom('counters').where('key', '>=', key).where('key', '<', `${key};`).execute();
}
