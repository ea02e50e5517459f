import { join } from 'node:path';
import { Kysely, PostgresAdapter } from 'kysely';
import { postgresDialect } from './dialects/postgres';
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

export function connect(location: DatabaseLocation): Db {
  const dialect =
    'postgresUrl' in location
      ? postgresDialect(location.postgresUrl)
      : sqliteDialect(location.sqliteFile);
  return new Kysely<Tables>({ dialect });
}

export function isPostgres(db: Db): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}
