import DataLoader from 'dataloader';
import { lifetimes } from '#shared/limits';
import { DAY, HOUR } from '#lib/time/vietnam-time';
import type { Actor, Work } from '../core/context';
import { Refusal } from '../core/refusal';
import { digest, newSecret } from '../core/secrets';
import type { Db } from '../database/database';
import { writeInPassing } from '../database/maintenance';

export async function issueToken({ db, now }: Work, userId: string): Promise<string> {
  const token = newSecret(256);
  await db
    .insertInto('tokens')
    .values({ hash: digest(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

/**
 * A token is read on every request, so that a contract or a deactivation takes effect at once.
 * Nothing is cached: requests that arrive together only share one query.
 */
export function authenticator(db: Db): (token: string, now: number) => Promise<Actor> {
  const holders = new DataLoader(
    async (hashes: readonly string[]) => {
      const rows = await db
        .selectFrom('tokens')
        .innerJoin('users', 'users.id', 'tokens.userId')
        .leftJoin('nurses', 'nurses.userId', 'tokens.userId')
        .select(['hash', 'users.id', 'role', 'language', 'active', 'lastUsedAt'])
        .where('hash', 'in', hashes)
        .execute();
      return hashes.map((hash) => rows.find((row) => row.hash === hash));
    },
    { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
  );

  return async (token, now) => {
    const tokenHash = digest(token);
    const holder = await holders.load(tokenHash);
    if (!holder || now - holder.lastUsedAt > lifetimes.unusedTokenDays * DAY)
      throw new Refusal('unauthenticated');

    if (now - holder.lastUsedAt > HOUR) await markUsed({ db, now }, tokenHash);
    const { id, role, language, active } = holder;
    return { id, role, language, active: active !== 0, tokenHash };
  };
}

async function markUsed({ db, now }: Work, hash: string): Promise<void> {
  await writeInPassing(db, (db) =>
    db.updateTable('tokens').set({ lastUsedAt: now }).where('hash', '=', hash).execute(),
  );
}

/** Signs a person out everywhere, except on the device that holds `keptHash`. */
export async function endTokens({ db }: Work, userId: string, keptHash = ''): Promise<void> {
  await db
    .deleteFrom('tokens')
    .where('userId', '=', userId)
    .where('hash', '!=', keptHash)
    .execute();
}
