import { isOnOffer } from '#lib/offers/matching';
import { MINUTE } from '#lib/time/vietnam-time';
import type { Job } from '../core/job';
import { found } from '../core/refusal';
import { inTransaction } from '../database/transaction';
import { lockSchedule } from '../sessions/schedule';
import { closeOffer } from './lifecycle';
import { selectOffers, withSessions } from './read';

/** An offer whose last visit has gone by is hidden at once, and withdrawn here. */
export const withdrawLapsedOffers: Job = {
  name: 'withdraw-lapsed-offers',
  everyMs: 5 * MINUTE,
  needsSteadyClock: true,
  async run(services) {
    const now = services.clock();
    const open = await selectOffers(services.db).where('offers.status', '=', 'open').execute();
    for (const { customerId, sessions } of await withSessions({ db: services.db, now }, open)) {
      if (sessions.length > 0) continue;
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
