import { refuseIfMigratedPast } from '../database/migrate';
import type { Services } from './context';
import type { Job } from './job';

/** How often a process looks whether a slow job is due. */
const CHECK_MS = 30_000;
const RETRY_MS = 600_000;

/** Moves the job's turn on, if it is due. Of processes that try at once, one succeeds. */
async function takeTurn({ db, clock }: Services, { name, everyMs }: Job): Promise<boolean> {
  const now = clock();
  const turn = await db
    .insertInto('jobs')
    .values({ name, dueAt: now + everyMs })
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet({ dueAt: now + everyMs })
        .where('jobs.dueAt', '<=', now),
    )
    .returning('name')
    .executeTakeFirst();
  return turn !== undefined;
}

export async function runIfDue(services: Services, job: Job): Promise<void> {
  if (job.hasWork && !(await job.hasWork(services))) return;
  await refuseIfMigratedPast(services.db);
  if (!(await takeTurn(services, job))) return;
  const row = services.db.updateTable('jobs').where('name', '=', job.name);
  try {
    await job.run(services);
    await row.set({ succeededAt: services.clock() }).execute();
  } catch (error) {
    const now = services.clock();
    await row.set({ failedAt: now, dueAt: now + Math.min(job.everyMs, RETRY_MS) }).execute();
    throw error;
  }
}

/** Runs each job in its turn until the returned function is called, which waits for those under way. */
export function startJobs(services: Services, jobs: readonly Job[]): () => Promise<void> {
  const running = new Map<Job, Promise<void>>();

  function start(job: Job): void {
    if (running.has(job)) return;
    const run = runIfDue(services, job)
      .catch((err: unknown) => services.log.error({ err, job: job.name }, 'job failed'))
      .finally(() => running.delete(job));
    running.set(job, run);
  }

  const timers = jobs.map((job) => setInterval(start, Math.min(job.everyMs, CHECK_MS), job));
  return async () => {
    timers.forEach(clearInterval);
    await Promise.all(running.values());
  };
}
