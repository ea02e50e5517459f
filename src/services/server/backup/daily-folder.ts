import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { type DailyBackup, expiredBackups, newestFirst } from '#lib/backup/retention';
import { dayOf } from '#lib/time/vietnam-time';
import type { Services } from '../core/context';
import { OperatorError } from '../core/operator-error';
import { readHead } from './archive';
import { backUp } from './backup';
import { Shelf } from './shelf';

const DAILY_FILE = /^daily-(\d{4}-\d\d-\d\d)(?:_\d+)?\.tar\.gz(\..*\.partial)?$/;

interface DailyFile extends DailyBackup {
  file: string;
  userIds: string[];
}

class ForeignBackups extends OperatorError {
  readonly code = 'FOREIGN_BACKUPS';
}

/** The backups in the folder. Those that a crash cut short are deleted on the way. */
async function listBackups(folder: string): Promise<DailyFile[]> {
  const backups = [];
  for (const name of await readdir(folder)) {
    const [, day, abandoned] = DAILY_FILE.exec(name) ?? [];
    const file = join(folder, name);
    if (abandoned) await rm(file, { force: true });
    if (!day || abandoned) continue;
    const { sequence = 0, userIds = [] } = (await readHead(file)) ?? {};
    backups.push({ file, day, sequence, userIds });
  }
  return newestFirst(backups);
}

/** Another company's backups must never be pushed out by this one's. */
async function refuseIfForeign({ db, settings }: Services, backups: DailyFile[]): Promise<void> {
  const userIds = backups.find((backup) => backup.userIds.length > 0)?.userIds;
  if (!userIds) return;
  const shared = db.selectFrom('users').select('id').where('id', 'in', userIds).limit(1);
  if (await shared.executeTakeFirst()) return;
  throw new ForeignBackups(
    `${settings.BACKUP_DIR} holds the backups of another company, and was left alone. Check DATA_DIR and DATABASE_URL, or choose another BACKUP_DIR.`,
  );
}

/** No backup is written over: after a restore, the one of that morning may be the better. */
function freeFile(folder: string, day: string, backups: DailyFile[]): string {
  for (let count = 1; ; count++) {
    const file = join(folder, `daily-${day}${count > 1 ? `_${count}` : ''}.tar.gz`);
    if (!backups.some((backup) => backup.file === file)) return file;
  }
}

async function photosHeldBy(backups: DailyFile[]): Promise<Set<string>> {
  const ids = new Set<string>();
  for (const { file } of backups)
    for (const id of (await readHead(file))?.shelvedIds ?? []) ids.add(id);
  return ids;
}

export async function backUpDay(services: Services, stopping?: AbortSignal): Promise<void> {
  const { BACKUP_DIR: folder, BACKUP_KEEP: keptDays } = services.settings;
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const earlier = await listBackups(folder);
  await refuseIfForeign(services, earlier);

  const day = dayOf(services.clock());
  const file = freeFile(folder, day, earlier);
  const sequence = (earlier[0]?.sequence ?? 0) + 1;
  const shelf = await Shelf.in(folder);
  const { missingPhotos } = await backUp(services, file, { daily: { shelf, sequence }, stopping });
  if (missingPhotos > 0) services.log.warn({ missingPhotos }, 'backup lacks photos');

  // Only now, so that failing backups never use up the good ones.
  const backups = [{ file, day, sequence, userIds: [] }, ...earlier];
  const expired = expiredBackups(backups, keptDays);
  for (const backup of expired) await rm(backup.file);
  await shelf.keepOnly(await photosHeldBy(backups.filter((backup) => !expired.includes(backup))));
}
