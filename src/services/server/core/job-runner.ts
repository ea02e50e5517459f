import { setTimeout } from 'node:timers/promises';
import { CLOCK_SKEW } from '#lib/time/clock-leaps';
import { codeOf } from '../database/errors';
import { refuseIfMigratedPast } from '../database/migrate';
import { hasClockLeapt } from './clock-watch';
import type { Services } from './context';
import { clearFault, noteFault } from './faults';
import type { Job } from './job';

/** How often a process looks whether a slow job is due. */
const CHECK_MS = 30_000;
const RETRY_MS = 600_000;
/** A running job's turn lasts this long, and is renewed. If its process dies, it soon falls due. */
const LEASE_MS = 60_000;
/** A job that has not ended this long after a stop is left behind. */
const STOP_MS = 15_000;

function leaseOf({ everyMs }: Job): number {
  return Math.min(everyMs, LEASE_MS);
}

/** Takes the job's turn, if it is due. Of processes that try at once, one succeeds. */
async function takeTurn({ db }: Services, job: Job, now: number): Promise<boolean> {
  const turn = { dueAt: now + leaseOf(job), startedAt: now };
  // Only a clock that was wrong could have put it later.
  const latest = now + job.everyMs + CLOCK_SKEW;
  const taken = await db
    .insertInto('jobs')
    .values({ name: job.name, ...turn })
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet(turn)
        .where((row) => row('jobs.dueAt', '<=', now).or('jobs.dueAt', '>', latest)),
    )
    .returning('name')
    .executeTakeFirst();
  return taken !== undefined;
}

function keepTurn({ db, clock, log }: Services, job: Job, startedAt: number): NodeJS.Timeout {
  const renew = (): void =>
    void db
      .updateTable('jobs')
      .set({ dueAt: clock() + leaseOf(job) })
      .where('name', '=', job.name)
      .where('startedAt', '=', startedAt)
      .execute()
      .catch((err: unknown) => log.warn({ err, job: job.name }, 'turn not renewed'));
  return setInterval(renew, LEASE_MS / 3).unref();
}

export async function runIfDue(
  services: Services,
  job: Job,
  stopping?: AbortSignal,
): Promise<void> {
  const { db, clock } = services;
  if (job.hasWork && !(await job.hasWork(services))) return;
  await refuseIfMigratedPast(db);
  const startedAt = clock();
  if (job.needsSteadyClock && (await hasClockLeapt({ db, now: startedAt }))) return;
  if (!(await takeTurn(services, job, startedAt))) return;

  const renewal = keepTurn(services, job, startedAt);
  const endTurn = db.updateTable('jobs').set({ startedAt: null }).where('name', '=', job.name);
  try {
    await job.run(services, stopping);
    await endTurn.set({ succeededAt: clock(), dueAt: startedAt + job.everyMs }).execute();
    await clearFault(services, job.name);
  } catch (error) {
    const now = clock();
    if (stopping?.aborted) return void (await endTurn.set({ dueAt: now }).execute());
    await endTurn.set({ failedAt: now, dueAt: now + Math.min(job.everyMs, RETRY_MS) }).execute();
    await noteFault({ db, now }, job.name, codeOf(error));
    throw error;
  } finally {
    clearInterval(renewal);
  }
}

/** Runs each job in its turn until the returned function is called, which ends those under way. */
export function startJobs(services: Services, jobs: readonly Job[]): () => Promise<void> {
  const running = new Map<Job, Promise<void>>();
  const stop = new AbortController();

  function start(job: Job): void {
    if (running.has(job)) return;
    const run = runIfDue(services, job, stop.signal)
      .catch((err: unknown) => services.log.error({ err, job: job.name }, 'job failed'))
      .finally(() => running.delete(job));
    running.set(job, run);
  }

  jobs.filter((job) => job.runsAtStart).forEach(start);
  const timers = jobs.map((job) => setInterval(start, Math.min(job.everyMs, CHECK_MS), job));
  return async () => {
    timers.forEach(clearInterval);
    stop.abort();
    await Promise.race([Promise.all(running.values()), setTimeout(STOP_MS, null, { ref: false })]);
  };
}
