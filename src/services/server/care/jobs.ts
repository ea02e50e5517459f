import { CLOCK_SKEW } from '#lib/time/clock-leaps';
import { MINUTE } from '#lib/time/vietnam-time';
import type { Job } from '../core/job';
import { notify } from '../core/notices';
import { inTransaction } from '../database/transaction';

const PUSH_AGAIN_AFTER = 10 * MINUTE;

/** An urgent alert is pushed every ten minutes until a coordinator acknowledges it. */
export const repeatUrgentAlerts: Job = {
  name: 'repeat-urgent-alerts',
  everyMs: MINUTE / 4,
  run: ({ db, clock }) =>
    inTransaction(db, async (db) => {
      const now = clock();
      const due = await db
        .updateTable('alerts')
        .set({ pushedAt: now })
        .where('acknowledgedAt', 'is', null)
        .where('level', '=', 'urgent')
        // A push in the future was noted by a clock that was wrong.
        .where((alert) =>
          alert('pushedAt', '<=', now - PUSH_AGAIN_AFTER).or('pushedAt', '>', now + CLOCK_SKEW),
        )
        .returning('id')
        .execute();
      await notify(
        { db, now },
        ...due.map(({ id }) => ({ kind: 'urgent_alert', alertId: id }) as const),
      );
    }),
};
