import type { Work } from '../core/context';
import { record } from '../core/history';
import { OperatorError } from '../core/operator-error';
import { Refusal } from '../core/refusal';
import { issueCode } from './codes';
import { createUser } from './users';

/** The first coordinator voids every set-up link. */
export async function createCoordinator(
  work: Work,
  person: { phone: string; name: string; passwordHash?: string },
): Promise<string> {
  const userId = await createUser(work, { ...person, role: 'coordinator' });
  await work.db.deleteFrom('setupLinks').execute();
  await record(work, { action: 'coordinator_added', subjectId: userId });
  return userId;
}

/** For the command line. It never promotes another account that happens to have the number. */
export async function createOrResetCoordinator(
  work: Work,
  phone: string,
  name?: string,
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
  const userId = user?.id ?? (await createCoordinator(work, { phone, name: name ?? phone }));
  return { created: !user, code: await issueCode(work, userId) };
}

/**
 * Someone who can sign in must remain: an unused code may be lost or lapse. It locks every
 * coordinator, so that the last two cannot remove each other at the same moment.
 */
export async function refuseIfLastCoordinator({ db, actor }: Work, userId: string): Promise<void> {
  const coordinators = await db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('role', '=', 'coordinator')
    .where('removedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const others = coordinators.filter(({ id }) => id !== userId);
  if (others.length === coordinators.length) return;
  if (!others.some(({ id, passwordHash }) => passwordHash !== null || id === actor?.id))
    throw new Refusal('last_coordinator');
}
