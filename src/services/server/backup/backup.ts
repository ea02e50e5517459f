import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { pack } from 'tar-stream';
import { toIso } from '#lib/time/vietnam-time';
import type { Services } from '../core/context';
import { connect, databaseLocationOf, type Db } from '../database/database';
import { DATABASE_FORMAT } from '../database/migrate';
import { inSnapshot, readTable, type Row, tableNames } from '../database/snapshot';
import { ARCHIVE_FORMAT, type Manifest, type Summary } from './archive';

/** What must not come back with a restore: ways in, and pushes about things long past. */
export const leftOutOfBackups: readonly string[] = [
  'tokens',
  'signOuts',
  'setupLinks',
  'counters',
  'jobs',
  'notices',
  'pushTokens',
  'deliveries',
];

function withoutCodes(table: string, rows: Row[]): Row[] {
  return table === 'users'
    ? rows.map((user) => ({ ...user, codeHash: null, codeExpiresAt: null }))
    : rows;
}

type AddEntry = (name: string, content: Buffer | object) => Promise<void>;

async function addTables(
  snapshot: Db,
  add: AddEntry,
): Promise<{ rows: number; photoIds: string[] }> {
  let rows = 0;
  for (const table of await tableNames(snapshot)) {
    if (leftOutOfBackups.includes(table)) continue;
    for await (const batch of readTable(snapshot, table)) {
      await add(`tables/${table}/${rows}.json`, withoutCodes(table, batch));
      rows += batch.length;
    }
  }
  const photos = await snapshot.selectFrom('photos').select('id').execute();
  return { rows, photoIds: photos.map(({ id }) => id) };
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

export interface Backup extends Summary {
  /** Records' photos that the store does not have, as when the settings name the wrong one. */
  missingPhotos: number;
}

async function addEverything(services: Services, add: AddEntry): Promise<Backup> {
  const { settings, clock, photoStore } = services;
  const manifest: Manifest = {
    archiveFormat: ARCHIVE_FORMAT,
    databaseFormat: DATABASE_FORMAT,
    takenAt: toIso(clock()),
  };
  await add('manifest.json', manifest);
  // A connection of its own, since on SQLite the server's only one must stay free for requests.
  const db = connect(databaseLocationOf(settings));
  const { rows, photoIds } = await inSnapshot(db, (snapshot) => addTables(snapshot, add)).finally(
    () => db.destroy(),
  );

  const absentIds = [];
  for (const id of photoIds) {
    const jpeg = await photoStore.get(id);
    if (jpeg) await add(`photos/${id}.jpg`, jpeg);
    else absentIds.push(id);
  }
  const summary: Summary = { rows, photos: photoIds.length - absentIds.length };
  await add('summary.json', summary);
  return { ...summary, missingPhotos: await countStillAttached(services.db, absentIds) };
}

/** Writes one archive of the records at one moment, with their photos. `file` appears only when whole. */
export async function backUp(services: Services, file: string): Promise<Backup> {
  const draft = `${file}.${randomUUID()}.partial`;
  const tar = pack();
  const add: AddEntry = (name, content) =>
    new Promise((resolve, reject) => {
      const bytes = Buffer.isBuffer(content) ? content : Buffer.from(JSON.stringify(content));
      tar
        .entry({ name, mode: 0o600 }, bytes, (error) => (error ? reject(error) : resolve()))
        .on('error', reject);
    });

  const writing = pipeline(
    tar,
    createGzip({ level: 3 }),
    createWriteStream(draft, { mode: 0o600, flush: true }),
  );
  const filling = addEverything(services, add).finally(() => tar.finalize());
  try {
    const [, summary] = await Promise.all([writing, filling]);
    await rename(draft, file);
    return summary;
  } catch (error) {
    tar.destroy();
    await Promise.allSettled([writing, filling]);
    await rm(draft, { force: true });
    throw error;
  }
}
