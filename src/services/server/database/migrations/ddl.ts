import { sql } from 'kysely';
import { type Db, isPostgres } from '../database';

/** Takes each column's SQL, in the subset that both databases read alike. */
export async function createTable(
  db: Db,
  name: string,
  columns: Record<string, string>,
  primaryKey: string[] = [],
): Promise<void> {
  // Bytewise order on PostgreSQL too, so that both databases sort and page the same way.
  const textType = isPostgres(db) ? 'text collate "C"' : 'text';
  const parts = Object.entries(columns).map(
    ([column, type]) => sql`${sql.id(column)} ${sql.raw(type.replace(/^text\b/, textType))}`,
  );
  if (primaryKey.length > 0)
    parts.push(sql`primary key (${sql.join(primaryKey.map((column) => sql.id(column)))})`);
  await sql`create table ${sql.id(name)} (${sql.join(parts)})`.execute(db);
}

export async function createIndex(
  db: Db,
  table: string,
  columns: string[],
  { unique = false, where }: { unique?: boolean; where?: string } = {},
): Promise<void> {
  let index = db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns);
  if (unique) index = index.unique();
  if (where) index = index.where(sql.raw<boolean>(where));
  await index.execute();
}
