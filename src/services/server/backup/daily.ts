import { DAY } from '#lib/time/vietnam-time';
import { hasCoordinator } from '../accounts/users';
import { BACKUP_JOB } from '../core/faults';
import type { Job } from '../core/job';

export const dailyBackup: Job = {
  name: BACKUP_JOB,
  everyMs: DAY,
  // A company that is not set up has nothing to lose, and may be a mistyped DATA_DIR's.
  hasWork: async ({ db, settings }) => settings.BACKUP_KEEP > 0 && hasCoordinator(db),
  run: async (services, stopping) => (await import('./daily-folder')).backUpDay(services, stopping),
};
