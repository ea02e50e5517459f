import { isBackupOverdue } from '#lib/attention/server-troubles';
import { toIso } from '#lib/time/vietnam-time';
import { BACKUP_JOB } from '../core/faults';
import { useCase } from '../core/use-case';

export const getBackupStatus = useCase('getBackupStatus', async ({ db, now, services }) => {
  const keptDays = services.settings.BACKUP_KEEP;
  const job =
    keptDays > 0
      ? await db.selectFrom('jobs').selectAll().where('name', '=', BACKUP_JOB).executeTakeFirst()
      : undefined;
  const { succeededAt = null, failedAt = null } = job ?? {};
  return {
    keptDays,
    lastAt: toIso(succeededAt),
    failedAt: (failedAt ?? 0) > (succeededAt ?? 0) ? toIso(failedAt) : null,
    overdue: isBackupOverdue(succeededAt, now),
  };
});
