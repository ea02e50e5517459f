import type { UpdateQueryBuilder, UpdateResult } from 'kysely';
import type { Services } from '../core/context';
import type { Db } from '../database/database';
import type { Tables } from '../database/tables';

const DISCARDED = 'discarded';
const BATCH = 200;

/**
 * Add a `where` and execute it: from the commit on, nobody can see or attach those photos. Their
 * bytes go with the next `deleteDiscardedPhotos`.
 */
export function discardPhotos(
  db: Db,
): UpdateQueryBuilder<Tables, 'photos', 'photos', UpdateResult> {
  return db.updateTable('photos').set({ ownerKind: DISCARDED, ownerId: DISCARDED });
}

/** Bytes first, rows afterwards, so that a run that is cut short is finished by the next. */
export async function deleteDiscardedPhotos({ db, photoStore }: Services): Promise<void> {
  const batch = db.selectFrom('photos').select('id').where('ownerId', '=', DISCARDED).limit(BATCH);
  for (let rows = await batch.execute(); rows.length > 0; rows = await batch.execute()) {
    const ids = rows.map(({ id }) => id);
    for (const id of ids) await photoStore.delete(id);
    await db.deleteFrom('photos').where('id', 'in', ids).execute();
  }
}
