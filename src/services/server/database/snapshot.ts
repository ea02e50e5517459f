import { sql } from 'kysely';
import { type Db, isPostgres } from './database';

const ROWS_PER_READ = 2_000;

export type Row = Record<string, string | number | null>;

/** Runs `work` on the database as it stood at one moment, while writes go on. */
export function inSnapshot<Result>(
  db: Db,
  work: (snapshot: Db) => Promise<Result>,
): Promise<Result> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(work);
}

/** The product's tables as they were created, so each comes after those that it refers to. */
export async function tableNames(db: Db): Promise<string[]> {
  const query = isPostgres(db)
    ? sql<{
        name: string;
      }>`select relname as name from pg_class where relkind = 'r' and relnamespace = current_schema()::regnamespace order by oid`
    : sql<{ name: string }>`select name from sqlite_schema where type = 'table' order by rowid`;
  const { rows } = await query.execute(db);
  return rows.map(({ name }) => name).filter((name) => !/^(?:kysely|sqlite)_/.test(name));
}

/** A whole table in batches, within `inSnapshot`. */
export function readTable(snapshot: Db, table: string): AsyncGenerator<Row[]> {
  return isPostgres(snapshot) ? readByCursor(snapshot, table) : readByRowId(snapshot, table);
}

async function* readByCursor(db: Db, table: string): AsyncGenerator<Row[]> {
  await sql`declare batch cursor for select * from ${sql.id(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_PER_READ)} from batch`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close batch`.execute(db);
}

async function* readByRowId(db: Db, table: string): AsyncGenerator<Row[]> {
  for (let last = 0; ;) {
    const { rows } =
      await sql<Row>`select rowid as "_rowid", * from ${sql.id(table)} where rowid > ${last} order by rowid limit ${ROWS_PER_READ}`.execute(
        db,
      );
    if (rows.length === 0) break;
    last = Number(rows.at(-1)?._rowid);
    yield rows.map(({ _rowid, ...row }) => row);
  }
}
