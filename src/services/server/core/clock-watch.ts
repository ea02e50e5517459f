import { type ClockWatch, observeClock, plausibleTime } from '#lib/time/clock-leaps';
import { MINUTE } from '#lib/time/vietnam-time';
import type { Work } from './context';
import type { Job } from './job';

async function readWatch({ db, now }: Work): Promise<ClockWatch> {
  const watch = await db.selectFrom('clockWatch').selectAll().executeTakeFirst();
  if (watch) return observeClock(watch, now);
  // After an upgrade, the jobs tell when the server last ran.
  const { last } = await db
    .selectFrom('jobs')
    .select((jobs) => jobs.fn.max('succeededAt').as('last'))
    .executeTakeFirstOrThrow();
  return observeClock({ seenAt: last ?? now, trustedAt: last ?? now, leaptAt: null }, now);
}

export async function hasClockLeapt(work: Work): Promise<boolean> {
  return (await readWatch(work)).leaptAt !== null;
}

/** The time by which to judge that something has expired, where that cannot wait. */
export async function plausibleNow(work: Work): Promise<number> {
  return plausibleTime(await readWatch(work));
}

export const watchClock: Job = {
  name: 'watch-clock',
  everyMs: MINUTE,
  runsAtStart: true,
  async run({ db, clock, log }) {
    const now = clock();
    const watch = await readWatch({ db, now });
    if (watch.leaptAt === now)
      log.warn('the clock has leapt, or the server was stopped: nothing is erased for an hour');
    await db
      .insertInto('clockWatch')
      .values({ id: 1, ...watch })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(watch))
      .execute();
  },
};
