import { sql } from 'kysely';
import { lifetimes } from '#shared/limits';
import { DAY, HOUR } from '#lib/time/vietnam-time';
import type { Job } from '../core/job';

const sessionEnd = sql<number>`(select "endAt" from sessions where sessions.id = "sessionId")`;

/** Today and every agenda read these two tables whole, so they must stay small. */
export const dropOldNews: Job = {
  name: 'drop-old-news',
  everyMs: HOUR,
  needsSteadyClock: true,
  async run({ db, clock }) {
    const now = clock();
    const since = now - (lifetimes.fetchedChangeDays + 1) * DAY;
    await db
      .deleteFrom('sessionChanges')
      .where((change) =>
        change('fetchedAt', '<', since).or(
          change('formerEndAt', '<', since).and(sessionEnd, '<', since),
        ),
      )
      .execute();
    await db.deleteFrom('misfits').where(sessionEnd, '<', now).execute();
  },
};
