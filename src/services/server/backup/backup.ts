import { dirname } from 'node:path';
import { toIso } from '#lib/time/vietnam-time';
import type { Services } from '../core/context';
import { databaseLocationOf, type Db, withPatientConnection } from '../database/database';
import { DATABASE_FORMAT } from '../database/migrate';
import { inSnapshot, readTable, type Row, tableNames } from '../database/snapshot';
import { archiveFormats, type Manifest, type Summary } from './archive';
import { refuseIfNoRoom } from './room';
import type { Shelf } from './shelf';
import { type AddEntry, writeArchive } from './write-archive';

/** What must not come back with a restore: ways in, pushes about things long past, and the server's own state. */
export const leftOutOfBackups: readonly string[] = [
  'tokens',
  'signOuts',
  'setupLinks',
  'counters',
  'jobs',
  'faults',
  'clockWatch',
  'notices',
  'importNotices',
  'pushTokens',
  'deliveries',
];

export interface BackupOptions {
  /** Makes it a daily backup, whose photos go on the shelf unless they are there already. */
  daily?: { shelf: Shelf; sequence: number };
  stopping?: AbortSignal | undefined;
}

export interface Backup extends Summary {
  /** Records' photos that the store does not have, as when the settings name the wrong one. */
  missingPhotos: number;
}

function withoutCodes(table: string, rows: Row[]): Row[] {
  return table === 'users'
    ? rows.map((user) => ({ ...user, codeHash: null, codeExpiresAt: null }))
    : rows;
}

export async function photoIdsIn(db: Db): Promise<string[]> {
  return (await db.selectFrom('photos').select('id').execute()).map(({ id }) => id);
}

async function addRecords(
  snapshot: Db,
  add: AddEntry,
  { daily, stopping }: BackupOptions,
): Promise<{ rows: number; photoIds: string[] }> {
  const photoIds = await photoIdsIn(snapshot);
  if (daily) await add('shelved.json', photoIds);
  let rows = 0;
  for (const table of await tableNames(snapshot)) {
    if (leftOutOfBackups.includes(table)) continue;
    for await (const batch of readTable(snapshot, table)) {
      stopping?.throwIfAborted();
      await add(`tables/${table}/${rows}.json`, withoutCodes(table, batch));
      rows += batch.length;
    }
  }
  return { rows, photoIds };
}

/** Gives the ids of those that the store does not have. */
async function addPhotos(
  { photoStore }: Services,
  ids: string[],
  add: AddEntry,
  { daily, stopping }: BackupOptions,
): Promise<string[]> {
  const absentIds = [];
  for (const id of ids) {
    if (daily?.shelf.has(id)) continue;
    stopping?.throwIfAborted();
    const jpeg = await photoStore.get(id);
    if (!jpeg) absentIds.push(id);
    else await (daily ? daily.shelf.put(id, jpeg) : add(`photos/${id}.jpg`, jpeg));
  }
  return absentIds;
}

/** Those that a record still has. The others were being uploaded, or erased a moment ago. */
async function countStillAttached(db: Db, photoIds: string[]): Promise<number> {
  const attached = await db
    .selectFrom('photos')
    .select('id')
    .where('id', 'in', photoIds)
    .where('ownerKind', '<>', 'discarded')
    .execute();
  return attached.length;
}

/** Writes one archive of the records at one moment, with their photos. */
export async function backUp(
  services: Services,
  file: string,
  options: BackupOptions = {},
): Promise<Backup> {
  const { db, settings, clock } = services;
  const { daily } = options;
  const toCopy = (await photoIdsIn(db)).filter((id) => !daily?.shelf.has(id));
  await refuseIfNoRoom(services, dirname(file), toCopy);

  return writeArchive(file, async (add) => {
    await add('manifest.json', {
      archiveFormat: daily ? archiveFormats.daily : archiveFormats.selfContained,
      databaseFormat: DATABASE_FORMAT,
      takenAt: toIso(clock()),
      sequence: daily?.sequence,
    } satisfies Manifest);
    const { rows, photoIds } = await withPatientConnection(databaseLocationOf(settings), (own) =>
      inSnapshot(own, (snapshot) => addRecords(snapshot, add, options)),
    );
    const absentIds = await addPhotos(services, photoIds, add, options);
    const photos = photoIds.length - absentIds.length;
    await add('summary.json', daily ? { rows, photos: 0, absentIds } : { rows, photos });
    return { rows, photos, missingPhotos: await countStillAttached(db, absentIds) };
  });
}
