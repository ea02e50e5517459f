import { setImmediate as letRequestsIn } from 'node:timers/promises';
import type { Job } from '../core/job';
import { deliver, selectDue } from './deliver';
import { fanOut } from './fan-out';

/** A turn ends after this many batches, so that a long queue never holds up a shutdown. */
const BATCHES_PER_TURN = 20;

export const sendPushes: Job = {
  name: 'send-pushes',
  everyMs: 1_000,
  async hasWork({ db, clock }) {
    const notice = await db.selectFrom('notices').select('id').limit(1).executeTakeFirst();
    return Boolean(notice ?? (await selectDue({ db, now: clock() }).limit(1).executeTakeFirst()));
  },
  async run(services) {
    const { db, push } = services;
    if (!push) {
      // Kept until push is switched on, they would all arrive at once and long out of date.
      await db.deleteFrom('notices').execute();
      await db.deleteFrom('deliveries').execute();
      return;
    }
    for (let batch = 0; batch < BATCHES_PER_TURN; batch++) {
      const handled = (await fanOut(services)) + (await deliver(services, push.send));
      if (handled === 0) return;
      await letRequestsIn();
    }
  },
};
