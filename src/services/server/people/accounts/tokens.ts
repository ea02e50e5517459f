import { DAY, HOUR } from '#lib/time/vietnam-time';
import { lifetimes } from '#shared/limits';
import type { Actor, Work } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { digest, newSecret } from '../../core/secrets';

export async function issueToken({ db, now }: Work, userId: string): Promise<string> {
  const token = newSecret(256);
  await db
    .insertInto('tokens')
    .values({ hash: digest(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

/** Read on every request, so that a contract or a deactivation takes effect at once. */
export async function authenticate({ db, now }: Work, token: string): Promise<Actor> {
  const tokenHash = digest(token);
  const row = await db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .leftJoin('nurses', 'nurses.userId', 'tokens.userId')
    .select(['users.id', 'role', 'language', 'active', 'lastUsedAt'])
    .where('hash', '=', tokenHash)
    .executeTakeFirst();
  if (!row || now - row.lastUsedAt > lifetimes.unusedTokenDays * DAY)
    throw new Refusal('unauthenticated');

  if (now - row.lastUsedAt > HOUR) {
    await db.updateTable('tokens').set({ lastUsedAt: now }).where('hash', '=', tokenHash).execute();
  }
  return {
    id: row.id,
    role: row.role,
    language: row.language,
    active: row.active !== 0,
    tokenHash,
  };
}

/** Signs a person out everywhere, except on the device that holds `keptHash`. */
export async function endTokens({ db }: Work, userId: string, keptHash = ''): Promise<void> {
  await db
    .deleteFrom('tokens')
    .where('userId', '=', userId)
    .where('hash', '!=', keptHash)
    .execute();
}
