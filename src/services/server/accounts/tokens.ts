import DataLoader from 'dataloader';
import type { SignOutCause } from '#types/core/problem';
import { lifetimes } from '#shared/limits';
import { DAY, HOUR } from '#lib/time/vietnam-time';
import { plausibleNow } from '../core/clock-watch';
import type { Actor, Work } from '../core/context';
import { Refusal } from '../core/refusal';
import { digest, newSecret } from '../core/secrets';
import type { Db } from '../database/database';
import { writeInPassing } from '../database/maintenance';

const UNUSED_LIFETIME = lifetimes.unusedTokenDays * DAY;

export async function issueToken({ db, now }: Work, userId: string): Promise<string> {
  const token = newSecret(256);
  const language = db.selectFrom('users').select('language').where('id', '=', userId);
  await db
    .insertInto('tokens')
    .values({ hash: digest(token), userId, language, lastUsedAt: now })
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
        .select(['hash', 'users.id', 'role', 'owner', 'tokens.language', 'active', 'lastUsedAt'])
        .where('hash', 'in', hashes)
        .execute();
      return hashes.map((hash) => rows.find((row) => row.hash === hash));
    },
    { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
  );

  return async (token, now) => {
    const tokenHash = digest(token);
    const holder = await holders.load(tokenHash);
    if (!holder) throw await refusalOfEnded(db, tokenHash);
    if (await hasLapsed({ db, now }, holder.lastUsedAt))
      throw new Refusal('unauthenticated', { signOutCause: 'unused' });

    if (Math.abs(now - holder.lastUsedAt) > HOUR) await markUsed({ db, now }, tokenHash);
    const { id, role, language, active, owner } = holder;
    return { id, role, language, active: active !== 0, owner: owner === 1, tokenHash };
  };
}

/** A clock that is far out for a moment must not sign every phone out. */
async function hasLapsed(work: Work, lastUsedAt: number): Promise<boolean> {
  const lapsesAt = lastUsedAt + UNUSED_LIFETIME;
  return work.now > lapsesAt && (await plausibleNow(work)) > lapsesAt;
}

async function markUsed({ db, now }: Work, hash: string): Promise<void> {
  await writeInPassing(db, (db) =>
    db.updateTable('tokens').set({ lastUsedAt: now }).where('hash', '=', hash).execute(),
  );
}

async function refusalOfEnded(db: Db, tokenHash: string): Promise<Refusal> {
  const signOut = await db
    .selectFrom('signOuts')
    .select('cause as signOutCause')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return new Refusal('unauthenticated', signOut);
}

/** Signs a person out everywhere, except on the device that holds `keptHash`. */
export async function endTokens(
  { db, now }: Work,
  userId: string,
  keptHash = '',
  cause: SignOutCause = 'by_office',
): Promise<void> {
  const ended = await db
    .deleteFrom('tokens')
    .where('userId', '=', userId)
    .where('hash', '!=', keptHash)
    .returning('hash')
    .execute();
  if (ended.length === 0) return;
  await db
    .deleteFrom('signOuts')
    .where('endedAt', '<', now - UNUSED_LIFETIME)
    .execute();
  await db
    .insertInto('signOuts')
    .values(ended.map(({ hash }) => ({ tokenHash: hash, cause, endedAt: now })))
    .execute();
}
