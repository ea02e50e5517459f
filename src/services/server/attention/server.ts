import type { AttentionItem } from '#types/attention/attention';
import {
  isDiskLow,
  judgeBackup,
  type Judged,
  judgeJob,
  judgePushes,
} from '#lib/attention/server-troubles';
import { distinct } from '#lib/core/collections';
import { dayOf, timeAt, toIso } from '#lib/time/vietnam-time';
import type { Context } from '../core/context';
import { BACKUP_JOB, PUSH_DELIVERY } from '../core/faults';

/** Rounded, so that the list's ETag does not change with every write. */
const MEGABYTES_STEP = 100;

function toItem(name: string, judged: Judged, freeMegabytes: number | null = null): AttentionItem {
  const { trouble, since, code } = judged;
  return {
    kind: 'server_trouble',
    id: `server_trouble:${name}`,
    at: toIso(since),
    sessionId: null,
    trouble,
    reference: distinct([name, code]).join(' '),
    freeMegabytes,
  };
}

async function failingWork({ db, now, services }: Context): Promise<AttentionItem[]> {
  const jobs = await db.selectFrom('jobs').selectAll().execute();
  const faults = await db.selectFrom('faults').selectAll().execute();
  const faultOf = new Map(faults.map((fault) => [fault.name, fault]));
  const judged = new Map([
    [PUSH_DELIVERY, services.push && judgePushes(faultOf.get(PUSH_DELIVERY))],
  ]);
  for (const job of jobs) {
    const fault = faultOf.get(job.name);
    if (job.name !== BACKUP_JOB) judged.set(job.name, judgeJob(job, fault, now));
    else if (services.settings.BACKUP_KEEP > 0) judged.set(job.name, judgeBackup(job, fault, now));
  }
  return [...judged].flatMap(([name, trouble]) => (trouble ? toItem(name, trouble) : []));
}

async function lowDisk(
  { now, services }: Context,
  trouble: 'disk_low' | 'backup_disk_low',
  setting: 'DATA_DIR' | 'BACKUP_DIR',
): Promise<AttentionItem | null> {
  const space = await services.diskSpace(services.settings[setting]);
  if (!space || !isDiskLow(space)) return null;
  const megabytes = Math.floor(space.freeBytes / 1024 ** 2 / MEGABYTES_STEP) * MEGABYTES_STEP;
  return toItem(setting, { trouble, since: timeAt(dayOf(now)), code: null }, megabytes);
}

/** Nobody watches a small company's server, so the desk is told. */
export async function serverTroubles(context: Context): Promise<AttentionItem[]> {
  // The backups are usually on the same disk, which is then named once.
  const disk =
    (await lowDisk(context, 'disk_low', 'DATA_DIR')) ??
    (await lowDisk(context, 'backup_disk_low', 'BACKUP_DIR'));
  return [...(disk ? [disk] : []), ...(await failingWork(context))];
}
