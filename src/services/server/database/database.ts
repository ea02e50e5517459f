import { join } from 'node:path';
import { Kysely, PostgresAdapter } from 'kysely';
import { postgresDialect } from './dialects/postgres';
import type { Patience } from './dialects/postgres-pool';
import { sqliteDialect } from './dialects/sqlite';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export type DatabaseLocation = { postgresUrl: string } | { sqliteFile: string };

export function databaseLocationOf({
  DATABASE_URL,
  DATA_DIR,
}: {
  DATABASE_URL?: string;
  DATA_DIR: string;
}): DatabaseLocation {
  return DATABASE_URL
    ? { postgresUrl: DATABASE_URL }
    : { sqliteFile: join(DATA_DIR, 'nurse-scheduling.sqlite') };
}

/** Requests are `brisk`. Backup, restore and migration are `patient`, and may take minutes. */
export function connect(location: DatabaseLocation, patience: Patience = 'brisk'): Db {
  const dialect =
    'postgresUrl' in location
      ? postgresDialect(location.postgresUrl, patience)
      : sqliteDialect(location.sqliteFile);
  return new Kysely<Tables>({ dialect });
}

/** Runs long work on a connection of its own, which leaves the server's free for requests. */
export async function withPatientConnection<Result>(
  location: DatabaseLocation,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const db = connect(location, 'patient');
  return work(db).finally(() => db.destroy());
}

export function isPostgres(db: Db): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}
