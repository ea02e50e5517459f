import type { Insertable } from 'kysely';
import type { Me, SignedIn } from '#types/accounts/account';
import type { Work } from '../core/context';
import { newId } from '../core/ids';
import { Refusal } from '../core/refusal';
import type { Db } from '../database/database';
import type { Tables } from '../database/tables/index';
import { issueToken } from './tokens';

type NewUser = Omit<Insertable<Tables['users']>, 'id' | 'createdAt'> & { phone: string };

/** Numbers are not verified, so an account that has this one is a clash, never the same person. */
export async function createUser({ db, now }: Work, user: NewUser): Promise<string> {
  const created = await db
    .insertInto('users')
    .values({ ...user, id: newId(), createdAt: now })
    .onConflict((conflict) => conflict.column('phone').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) throw new Refusal('duplicate');
  return created.id;
}

export async function hasCoordinator(db: Db): Promise<boolean> {
  const coordinator = await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'coordinator')
    .where('removedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return coordinator !== undefined;
}

export async function readMe(db: Db, userId: string): Promise<Me> {
  const me = await db
    .selectFrom('users')
    .leftJoin('nurses', 'nurses.userId', 'users.id')
    .select(['users.id', 'role', 'owner', 'users.phone', 'name', 'language', 'active'])
    .select((user) =>
      user
        .selectFrom('applications')
        .select('status')
        .whereRef('applications.userId', '=', 'users.id')
        // The nurse's live application if she has one, else a rejected one.
        .orderBy((application) => application('status', '=', 'rejected'))
        .limit(1)
        .as('applicationStatus'),
    )
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...me, active: me.active !== 0, owner: me.owner === 1 };
}

export async function signInAs(work: Work, userId: string): Promise<SignedIn> {
  return { token: await issueToken(work, userId), ...(await readMe(work.db, userId)) };
}
