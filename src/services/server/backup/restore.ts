import { randomUUID } from 'node:crypto';
import { type Kysely, sql } from 'kysely';
import { chunked } from '#lib/core/collections';
import type { Services } from '../core/context';
import { OperatorError } from '../core/operator-error';
import { ROWS_PER_INSERT } from '../database/columns';
import type { Db } from '../database/database';
import { refreshStatistics, takeSoleUse } from '../database/maintenance';
import { migrations } from '../database/migrate';
import { type Row, tableNames } from '../database/snapshot';
import { type Manifest, readArchive, type Summary, verifyArchive } from './archive';

async function photoIdsIn(db: Db): Promise<string[]> {
  return (await db.selectFrom('photos').select('id').execute()).map(({ id }) => id);
}

/** Rebuilds the tables as the archive's release had them, fills them, and migrates them on. */
async function load(
  db: Db,
  { photoStore }: Services,
  file: string,
  { databaseFormat }: Manifest,
): Promise<void> {
  const steps = Object.values(migrations);
  for (const table of (await tableNames(db)).reverse()) await db.schema.dropTable(table).execute();
  for (const step of steps.slice(0, databaseFormat)) await step.up(db);
  await sql`delete from company`.execute(db);

  const anyTable = db as unknown as Kysely<Record<string, Row>>;
  await readArchive(file, {
    async rows(table, rows) {
      for (const chunk of chunked(rows, ROWS_PER_INSERT))
        await anyTable.insertInto(table).values(chunk).execute();
    },
    photo: (id, jpeg) => photoStore.put(id, jpeg),
  });
  for (const step of steps.slice(databaseFormat)) await step.up(db);
  await db.updateTable('company').set({ epoch: randomUUID() }).execute();
}

/** Replaces everything with an archive's records and photos, all or nothing. */
export async function restore(
  services: Services,
  file: string,
  { force = false } = {},
): Promise<Manifest & Summary> {
  const { db, photoStore } = services;
  if (!(await takeSoleUse(db)))
    throw new OperatorError('The server is running. Stop it, then restore.');
  const archive = await verifyArchive(file);
  const hasData = await db.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (hasData && !force) {
    throw new OperatorError(
      `This database has data. Restoring replaces it, and every change since ${archive.takenAt} is lost. Add --force to go on.`,
    );
  }

  const oldPhotoIds = await photoIdsIn(db);
  await db.transaction().execute((transaction) => load(transaction, services, file, archive));
  const kept = new Set(await photoIdsIn(db));
  for (const id of oldPhotoIds) if (!kept.has(id)) await photoStore.delete(id);
  await refreshStatistics(db);
  return archive;
}
