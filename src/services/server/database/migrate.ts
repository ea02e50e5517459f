import { type Migration, Migrator } from 'kysely';
import { OperatorError } from '../core/operator-error';
import type { Db } from './database';
import * as firstRelease from './migrations/0001-first-release/index';

/** In order. A released migration never changes: a later one follows it. */
export const migrations: Record<string, Migration> = { '0001-first-release': firstRelease };

/** The database's format version: how many migrations it has had. */
export const DATABASE_FORMAT = Object.keys(migrations).length;

/** Brings the database up to date, under a lock, so several processes may start at once. */
export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  if (!(error instanceof Error)) return;
  if (/previously executed migration .* is missing/.test(error.message)) {
    throw new OperatorError(
      'This database was written by a newer release. Install that release or a later one.',
    );
  }
  throw error;
}
