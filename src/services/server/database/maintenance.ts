import { sql } from 'kysely';
import { type Db, isPostgres } from './database';
import { APPLICATION_NAME } from './dialects/postgres-pool';
import { isDatabaseDown } from './errors';
import { isMigratedPast } from './migrate';
import { tableNames } from './snapshot';

/** Lets the query planner see how large each table has become. */
export async function refreshStatistics(db: Db): Promise<void> {
  if (!isPostgres(db)) return void (await sql`pragma optimize = 0x10002`.execute(db));
  // One at a time, which keeps each statement within its time limit.
  for (const table of await tableNames(db)) await sql`analyze ${sql.id(table)}`.execute(db);
}

/** What the tables and their indexes take on disk. */
export async function databaseBytes(db: Db): Promise<number> {
  const query = isPostgres(db)
    ? sql<{ bytes: number }>`select pg_database_size(current_database()) as bytes`
    : sql<{
        bytes: number;
      }>`select page_count * page_size as bytes from pragma_page_count, pragma_page_size`;
  return (await query.execute(db)).rows[0]?.bytes ?? 0;
}

/** Empties SQLite's log, which keeps old copies of erased rows. PostgreSQL vacuums by itself. */
export async function dropErasedCopies(db: Db): Promise<void> {
  if (!isPostgres(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}

/** Empties SQLite's cache, which a bulk write fills with pages that nobody will ask for. */
export async function dropCachedPages(db: Db): Promise<void> {
  if (!isPostgres(db)) await sql`pragma shrink_memory`.execute(db);
}

/** For a note that a read leaves. It may be lost, and the read goes on if the disk is full. */
export async function writeInPassing(db: Db, write: (db: Db) => Promise<unknown>): Promise<void> {
  await writeWithoutSync(db, write).catch((error: unknown) => {
    if (!isDatabaseDown(error)) throw error;
  });
}

/** SQLite would otherwise wait for the disk on the thread that serves. */
export async function writeWithoutSync(db: Db, write: (db: Db) => Promise<unknown>): Promise<void> {
  if (await isMigratedPast(db)) return;
  if (isPostgres(db)) return void (await write(db));
  await db.connection().execute(async (connection) => {
    await sql`pragma synchronous = normal`.execute(connection);
    await write(connection).finally(() => sql`pragma synchronous = full`.execute(connection));
  });
}

/** Whether no other process has the database open. On SQLite, it then stays that way. */
export async function takeSoleUse(db: Db): Promise<boolean> {
  if (isPostgres(db)) {
    const others = await sql`
      select 1 from pg_stat_activity
      where datname = current_database() and application_name like ${`${APPLICATION_NAME} %`}
        and application_name <> current_setting('application_name')`.execute(db);
    return others.rows.length === 0;
  }
  try {
    await sql`pragma busy_timeout = 0`.execute(db);
    await sql`pragma locking_mode = exclusive`.execute(db);
    await db.transaction().execute(() => Promise.resolve());
    return true;
  } catch (error) {
    if (isDatabaseDown(error)) return false;
    throw error;
  }
}
