import { randomInt } from 'node:crypto';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { lifetimes } from '#shared/limits';
import { CLOCK_SKEW } from '#lib/time/clock-leaps';
import { HOUR } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { record } from '../core/history';
import { found } from '../core/refusal';
import { digest } from '../core/secrets';
import { forgetGuesses } from './guesses';

/** Crockford's base 32, which leaves out the letters that look like digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const LENGTH = 10;
const LIFETIME = lifetimes.signInCodeHours * HOUR;

/** Codes are read out over the phone, so case, spacing and look-alike letters do not matter. */
export function hashCode(userId: string, typed: string): string {
  const code = typed.toUpperCase().replace(/[\s-]/g, '').replaceAll('O', '0').replace(/[IL]/g, '1');
  return digest(`${userId}:${code}`);
}

/**
 * For a query on `users`. A code dies with the account of the coordinator who saw it, or she could
 * come back through it. One that would outlast a new code was issued by a clock that was wrong.
 */
export function hasLiveCode(now: number): RawBuilder<SqlBool> {
  return sql`(users."codeExpiresAt" between ${now + 1} and ${now + LIFETIME + CLOCK_SKEW}
    and not exists (select 1 from users as issuer
      where issuer.id = users."codeIssuedBy" and issuer."removedAt" is not null))`;
}

/** A one-time code with which a person sets her password. It voids the one before. */
export async function issueCode(work: Work, userId: string): Promise<string> {
  const code = Array.from({ length: LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  const user = await work.db
    .updateTable('users')
    .set({
      codeHash: hashCode(userId, code),
      codeExpiresAt: work.now + LIFETIME,
      codeIssuedBy: work.actor?.id ?? null,
    })
    .where('id', '=', userId)
    .where('removedAt', 'is', null)
    .returning('phone')
    .executeTakeFirst();
  await forgetGuesses(work, 'code', found(found(user).phone));
  await record(work, { action: 'code_issued', subjectId: userId });
  return code;
}
