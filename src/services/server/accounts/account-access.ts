import { type SelectQueryBuilder, sql } from 'kysely';
import type { AccountAccess } from '#types/accounts/access';
import { lifetimes } from '#shared/limits';
import { DAY, toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { found } from '../core/refusal';
import type { Flag } from '../database/columns';
import type { Tables } from '../database/tables/index';
import { hasLiveCode } from './codes';

interface AccessRow extends Pick<AccountAccess, 'id' | 'role' | 'name' | 'phone' | 'devices'> {
  owner: Flag;
  hasPassword: Flag;
  codeExpiresAt: number | null;
  createdAt: number;
}

/** Accounts that have not been removed. An applicant's name is the one on her application. */
export function selectAccess({ db, now }: Work): SelectQueryBuilder<Tables, 'users', AccessRow> {
  const usedSince = now - lifetimes.unusedTokenDays * DAY;
  const appliedAs = sql`select "fullName" from applications where "userId" = users.id order by "createdAt" desc limit 1`;
  const devices = sql`select count(*) from tokens where "userId" = users.id and "lastUsedAt" >= ${usedSince}`;
  return db
    .selectFrom('users')
    .select(['id', 'role', 'owner', 'phone', 'createdAt'])
    .select([
      sql<string | null>`coalesce(name, (${appliedAs}))`.as('name'),
      sql<Flag>`case when "passwordHash" is null then 0 else 1 end`.as('hasPassword'),
      sql<number | null>`case when ${hasLiveCode(now)} then "codeExpiresAt" end`.as(
        'codeExpiresAt',
      ),
      sql<number>`(${devices})`.as('devices'),
    ])
    .where('removedAt', 'is', null);
}

export function toAccess({ createdAt, ...row }: AccessRow): AccountAccess {
  return {
    ...row,
    owner: row.owner === 1,
    hasPassword: row.hasPassword === 1,
    codeExpiresAt: toIso(row.codeExpiresAt),
  };
}

export async function readAccess(work: Work, userId: string): Promise<AccountAccess> {
  return toAccess(found(await selectAccess(work).where('id', '=', userId).executeTakeFirst()));
}

export async function lockAccess(work: Work, userId: string): Promise<AccountAccess> {
  await work.db.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
  return readAccess(work, userId);
}
