import type { Work } from '../core/context';
import { record } from '../core/history';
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
