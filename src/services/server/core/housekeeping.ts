import { lifetimes } from '#shared/limits';
import { DAY, HOUR } from '#lib/time/vietnam-time';
import { refreshStatistics } from '../database/maintenance';
import type { Job } from './job';

export const dropExpiredRecords: Job = {
  name: 'drop-expired-records',
  everyMs: HOUR,
  needsSteadyClock: true,
  async run({ db, clock }) {
    const now = clock();
    await db
      .deleteFrom('tokens')
      .where('lastUsedAt', '<', now - lifetimes.unusedTokenDays * DAY)
      .execute();
    await db
      .deleteFrom('idempotencyKeys')
      .where('createdAt', '<', now - lifetimes.idempotencyDays * DAY)
      .execute();
    await db.deleteFrom('counters').where('resetAt', '<', now).execute();
    await refreshStatistics(db);
  },
};
