import { DAY, HOUR } from '#lib/time/vietnam-time';
import type { Job } from '../core/job';
import { inTransaction } from '../database/transaction';
import { discardPhotos } from '../photos/discard';
import { finishErasure } from './erasure';

export const eraseRejectedApplications: Job = {
  name: 'erase-rejected-applications',
  everyMs: HOUR,
  needsSteadyClock: true,
  async run(services) {
    const erased = await inTransaction(services.db, async (db) => {
      const company = await db
        .selectFrom('company')
        .select('rejectedApplicationDays')
        .executeTakeFirstOrThrow();
      const applications = await db
        .deleteFrom('applications')
        .where('status', '=', 'rejected')
        .where('contractedAt', 'is', null)
        .where('updatedAt', '<=', services.clock() - company.rejectedApplicationDays * DAY)
        .returning('id')
        .execute();
      await discardPhotos(db)
        .where(
          'ownerId',
          'in',
          applications.map(({ id }) => id),
        )
        .execute();
      return applications.length;
    });
    if (erased > 0) await finishErasure(services);
  },
};
