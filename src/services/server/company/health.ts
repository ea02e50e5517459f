import { addToCounter } from '../core/counters';
import { Refusal } from '../core/refusal';
import { useCase } from '../core/use-case';
import { writeWithoutSync } from '../database/maintenance';
import { refuseIfMigratedPast } from '../database/migrate';

/** With less than this, SQLite may still find room in its own files, but no photo will. */
const FULL_BELOW_BYTES = 1024 * 1024;

/** A server that can read but not write loses no work, but takes none: that is not healthy. */
export const getHealth = useCase('getHealth', async ({ db, now, services }) => {
  const { DATA_DIR, DATABASE_URL, S3_BUCKET_URL } = services.settings;
  const space = DATABASE_URL && S3_BUCKET_URL ? null : await services.diskSpace(DATA_DIR);
  if (space && space.freeBytes < FULL_BELOW_BYTES)
    throw new Refusal('unavailable', { detail: 'The disk is full.' });
  await refuseIfMigratedPast(db);
  await writeWithoutSync(db, (db) => addToCounter({ db, now }, 'health', 1));
  return { status: 'ok' };
});
