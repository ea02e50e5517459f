import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { addDays, DAY, dayOf, toIso } from '#lib/time/vietnam-time';
import type { Job } from '../core/job';
import { useCase } from '../core/use-case';

const DAILY_FILE = /^daily-(\d{4}-\d\d-\d\d)\.tar\.gz(\..*\.partial)?$/;

export const dailyBackup: Job = {
  name: 'daily-backup',
  everyMs: DAY,
  async run(services) {
    const { BACKUP_KEEP, DATA_DIR, BACKUP_DIR = join(DATA_DIR, 'backups') } = services.settings;
    if (BACKUP_KEEP === 0) return;
    const today = dayOf(services.clock());
    await mkdir(BACKUP_DIR, { recursive: true, mode: 0o700 });
    const { backUp } = await import('./backup');
    const { missingPhotos } = await backUp(services, join(BACKUP_DIR, `daily-${today}.tar.gz`));
    if (missingPhotos > 0) services.log.warn({ missingPhotos }, 'backup lacks photos');

    // Only now, so that failing backups never use up the good ones.
    for (const name of await readdir(BACKUP_DIR)) {
      const [, day, abandoned] = DAILY_FILE.exec(name) ?? [];
      if (day && (abandoned || day <= addDays(today, -BACKUP_KEEP)))
        await rm(join(BACKUP_DIR, name));
    }
  },
};

export const getBackupStatus = useCase('getBackupStatus', async ({ db, services }) => {
  const keptDays = services.settings.BACKUP_KEEP;
  const job =
    keptDays > 0
      ? await db
          .selectFrom('jobs')
          .selectAll()
          .where('name', '=', dailyBackup.name)
          .executeTakeFirst()
      : undefined;
  const { succeededAt = null, failedAt = null } = job ?? {};
  return {
    keptDays,
    lastAt: toIso(succeededAt),
    failedAt: (failedAt ?? 0) > (succeededAt ?? 0) ? toIso(failedAt) : null,
  };
});
