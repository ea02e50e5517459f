import { randomUUID } from 'node:crypto';
import { dirname } from 'node:path';
import { type Kysely, sql } from 'kysely';
import { plural } from '#shared/messages/define';
import { chunked } from '#lib/core/collections';
import type { Services } from '../core/context';
import { OperatorError } from '../core/operator-error';
import { found } from '../core/refusal';
import { ROWS_PER_INSERT } from '../database/columns';
import type { Db } from '../database/database';
import { refreshStatistics, takeSoleUse } from '../database/maintenance';
import { migrations } from '../database/migrate';
import { type Row, tableNames } from '../database/snapshot';
import { type Manifest, readArchive, type Summary, verifyArchive } from './archive';
import { photoIdsIn } from './backup';
import { Shelf } from './shelf';

export interface RestoreOptions {
  force?: boolean;
  /** Goes on although some of a daily backup's photos are missing or damaged. */
  allowMissingPhotos?: boolean;
}

/** The photos that are whole on the shelf, having refused to go on without the others. */
async function verifyShelf(
  shelf: Shelf,
  ids: string[],
  { allowMissingPhotos }: RestoreOptions,
): Promise<string[]> {
  const whole = [];
  for (const id of ids) if (await shelf.get(id)) whole.push(id);
  if (whole.length === ids.length || allowMissingPhotos) return whole;
  throw new OperatorError(
    `${shelf.folder} lacks ${plural(ids.length - whole.length, 'photo')} of this backup, or has them damaged. Nothing was changed. Put that folder beside the archive, or add --allow-missing-photos.`,
  );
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
  options: RestoreOptions = {},
): Promise<Manifest & Summary> {
  const { db, photoStore } = services;
  if (!(await takeSoleUse(db)))
    throw new OperatorError('The server is running. Stop it, then restore.');
  const archive = await verifyArchive(file);
  const hasData = await db.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (hasData && !options.force) {
    throw new OperatorError(
      `This database has data. Restoring replaces it, and every change since ${archive.takenAt} is lost. Add --force to go on.`,
    );
  }

  const shelf = await Shelf.in(dirname(file));
  const shelvedIds = await verifyShelf(shelf, archive.shelvedIds, options);

  // Before the records, so that none of them ever lacks its photo.
  for (const id of shelvedIds) await photoStore.put(id, found(await shelf.get(id)));
  const oldPhotoIds = await photoIdsIn(db);
  await db.transaction().execute((transaction) => load(transaction, services, file, archive));
  const kept = new Set(await photoIdsIn(db));
  for (const id of oldPhotoIds) if (!kept.has(id)) await photoStore.delete(id);
  await refreshStatistics(db);
  return { ...archive, photos: archive.photos + shelvedIds.length };
}
