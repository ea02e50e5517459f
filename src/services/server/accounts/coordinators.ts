import type { Work } from '../core/context';
import { record } from '../core/history';
import { OperatorError } from '../core/operator-error';
import { Refusal } from '../core/refusal';
import { issueCode } from './codes';
import { createUser } from './users';

/** The first coordinator voids every set-up link. */
export async function createCoordinator(
  work: Work,
  { owner, ...person }: { phone: string; name: string; owner: boolean; passwordHash?: string },
): Promise<string> {
  const userId = await createUser(work, { ...person, role: 'coordinator', owner: owner ? 1 : 0 });
  await work.db.deleteFrom('setupLinks').execute();
  await record(work, { action: 'coordinator_added', subjectId: userId });
  return userId;
}

/** For the command line. It never promotes another account that happens to have the number. */
export async function createOrResetCoordinator(
  work: Work,
  phone: string,
  { name, owner }: { name?: string; owner?: boolean } = {},
): Promise<{ created: boolean; code: string }> {
  const user = await work.db
    .selectFrom('users')
    .select(['id', 'role'])
    .where('phone', '=', phone)
    .executeTakeFirst();
  if (user && user.role !== 'coordinator') {
    throw new OperatorError(
      `${phone} is the sign-in number of ${user.role === 'nurse' ? 'a nurse' : 'an applicant'}. Use another number, or have a coordinator release this one.`,
    );
  }
  if (user && name)
    await work.db.updateTable('users').set({ name }).where('id', '=', user.id).execute();
  if (user && owner) await setOwner(work, user.id, true);
  const userId =
    user?.id ?? (await createCoordinator(work, { phone, name: name ?? phone, owner: true }));
  return { created: !user, code: await issueCode(work, userId) };
}

export async function setOwner(work: Work, userId: string, owner: boolean): Promise<void> {
  const changed = await work.db
    .updateTable('users')
    .set({ owner: owner ? 1 : 0 })
    .where('id', '=', userId)
    .where('owner', '=', owner ? 0 : 1)
    .returning('id')
    .executeTakeFirst();
  if (!changed) return;
  await record(work, {
    action: 'owner_changed',
    subjectId: userId,
    changes: { owner: [!owner, owner] },
  });
  if (owner) return;
  // A code that the former owner saw would let her back in as another coordinator.
  await work.db
    .updateTable('users')
    .set({ codeHash: null, codeExpiresAt: null })
    .where('role', '=', 'coordinator')
    .where('codeIssuedBy', '=', userId)
    .execute();
}

/**
 * An owner who can sign in must remain: an unused code may be lost or lapse. It locks every
 * owner, so that the last two cannot remove each other at the same moment.
 */
export async function refuseIfLastOwner({ db, actor }: Work, userId: string): Promise<void> {
  const owners = await db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('role', '=', 'coordinator')
    .where('owner', '=', 1)
    .where('removedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const others = owners.filter(({ id }) => id !== userId);
  if (others.length === owners.length) return;
  if (!others.some(({ id, passwordHash }) => passwordHash !== null || id === actor?.id))
    throw new Refusal('last_coordinator');
}
