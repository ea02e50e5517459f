import { isOnOffer } from '#lib/offers/matching';
import { DAY, HOUR, MINUTE } from '#lib/time/vietnam-time';
import { lifetimes } from '#shared/limits';
import { lockSchedule } from '../../sessions/booking/schedule';
import type { Job } from '../../core/job';
import { found } from '../../core/refusal';
import { refreshStatistics } from '../../database/maintenance';
import { inTransaction } from '../../database/transaction';
import { closeOffer } from '../../offers/lifecycle';
import { selectOffers, withVisits } from '../../offers/read';

export const dropExpiredRecords: Job = {
  name: 'drop-expired-records',
  everyMs: HOUR,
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

/** An offer whose last visit has gone by is hidden at once, and withdrawn here. */
export const withdrawLapsedOffers: Job = {
  name: 'withdraw-lapsed-offers',
  everyMs: 5 * MINUTE,
  async run(services) {
    const now = services.clock();
    const open = await selectOffers(services.db).where('offers.status', '=', 'open').execute();
    for (const { customerId, visits } of await withVisits({ db: services.db, now }, open)) {
      if (visits.length > 0) continue;
      await inTransaction(services.db, async (db) => {
        const { customers, sessions } = await lockSchedule(
          { db, now },
          { customerIds: [customerId] },
        );
        if (sessions.some((session) => isOnOffer(session, now))) return;
        await closeOffer({ db, now }, found(customers.get(customerId)), 'withdrawn');
      });
    }
  },
};
