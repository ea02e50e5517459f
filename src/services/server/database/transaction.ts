import type { Db } from './database';
import { isDeadlock, isOutdatedStatement } from './errors';
import { refuseIfMigratedPast } from './migrate';

const MAX_ATTEMPTS = 10;

/** Thrown when what was read before taking the locks has changed since. */
export class StartAgain extends Error {}

/** Runs `work` all or nothing. It may run more than once, so it must touch only the database. */
export async function inTransaction<Result>(
  db: Db,
  work: (transaction: Db) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction().execute(async (transaction) => {
        const result = await work(transaction);
        // Last, because a migration may commit while the work waits for one of its locks.
        await refuseIfMigratedPast(transaction);
        return result;
      });
    } catch (error) {
      const worthRepeating =
        error instanceof StartAgain || isDeadlock(error) || isOutdatedStatement(error);
      if (!worthRepeating || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}
