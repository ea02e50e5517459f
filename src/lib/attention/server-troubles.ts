import type { ServerTrouble } from '#types/attention/server-trouble';
import { DAY, HOUR, MINUTE } from '../time/vietnam-time';

const GIGABYTE = 1024 ** 3;
/** A disk is low under a tenth of its size, but never above the most and always under the least. */
const LOW_DISK = { share: 0.1, least: GIGABYTE / 2, most: 10 * GIGABYTE };
const BACKUP_OVERDUE_AFTER = DAY + 6 * HOUR;
/** The first backup copies every photo, and may take hours. */
const BACKUP_STUCK_AFTER = 12 * HOUR;
const JOB_STUCK_AFTER = 15 * MINUTE;
const KEEPS_FAILING = { count: 3, over: 5 * MINUTE };

export interface JobState {
  startedAt: number | null;
  succeededAt: number | null;
}

export interface Fault {
  code: string;
  count: number;
  firstAt: number;
  lastAt: number;
}

export interface Judged {
  trouble: ServerTrouble;
  /** When it began or, for a backup that is overdue, when the last one was made. */
  since: number;
  code: string | null;
}

export function isDiskLow({
  freeBytes,
  totalBytes,
}: {
  freeBytes: number;
  totalBytes: number;
}): boolean {
  const { share, least, most } = LOW_DISK;
  return freeBytes < Math.min(Math.max(totalBytes * share, least), most);
}

function keepsFailing(fault: Fault | undefined): fault is Fault {
  const { count, over } = KEEPS_FAILING;
  return fault !== undefined && fault.count >= count && fault.lastAt - fault.firstAt >= over;
}

function judgeFault(trouble: ServerTrouble, { firstAt, code }: Fault): Judged {
  return { trouble, since: firstAt, code: code || null };
}

export function isBackupOverdue(lastAt: number | null, now: number): boolean {
  return lastAt !== null && now - lastAt > BACKUP_OVERDUE_AFTER;
}

export function judgeBackup(job: JobState, fault: Fault | undefined, now: number): Judged | null {
  if (fault?.code === 'FOREIGN_BACKUPS') return judgeFault('backup_foreign', fault);
  if (fault)
    return judgeFault(
      /^E(?:NOSPC|DQUOT)$/.test(fault.code) ? 'backup_no_room' : 'backup_failed',
      fault,
    );
  const { succeededAt, startedAt } = job;
  if (succeededAt !== null && isBackupOverdue(succeededAt, now))
    return { trouble: 'backup_overdue', since: succeededAt, code: null };
  if (startedAt !== null && now - startedAt > BACKUP_STUCK_AFTER)
    return { trouble: 'job_stuck', since: startedAt, code: null };
  return null;
}

export function judgeJob(
  { startedAt }: JobState,
  fault: Fault | undefined,
  now: number,
): Judged | null {
  if (keepsFailing(fault)) return judgeFault('job_stuck', fault);
  if (startedAt === null || now - startedAt <= JOB_STUCK_AFTER) return null;
  return { trouble: 'job_stuck', since: startedAt, code: null };
}

export function judgePushes(fault: Fault | undefined): Judged | null {
  return keepsFailing(fault) ? judgeFault('pushes_failing', fault) : null;
}
