import { sql } from 'kysely';
import type { Db } from '../database';
import { createIndex, createTable } from './ddl';

export async function up(db: Db): Promise<void> {
  await db.schema.alterTable('customers').addColumn('contactName', 'text').execute();
  await db.schema.alterTable('customers').addColumn('contactPhone', 'text').execute();
  await createIndex(db, 'customers', ['contactPhone'], { where: '"contactPhone" is not null' });
  await createIndex(db, 'customers', ['erasedAt'], { where: '"erasedAt" is not null' });

  await db.schema
    .alterTable('packages')
    .addColumn('usedBefore', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await createTable(db, 'importNotices', {
    id: 'text primary key',
    notice: 'text not null',
    createdAt: 'bigint not null',
  });

  await foldAgain(db, 'customers', 'id');
  await foldAgain(db, 'applications', 'id');
  await foldAgain(db, 'nurses', 'userId');
}

const LOOK_ALIKES = 'đðɖıавекмнорстухіαο';
const LATIN = 'dddiabekmhopctyxiao';

/** The folding as it stands at this migration. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[^ -~]/gu, (letter) => LATIN[LOOK_ALIKES.indexOf(letter)] ?? letter);
}

/** 1.0.0 stored a name with a look-alike letter, such as Ð for Đ, where no search would find it. */
async function foldAgain(db: Db, table: string, key: string): Promise<void> {
  const { rows } = await sql<{ id: string; searchText: string }>`
    select ${sql.id(key)} as id, "searchText" from ${sql.id(table)}`.execute(db);
  for (const { id, searchText } of rows) {
    const folded = fold(searchText);
    if (folded !== searchText)
      await sql`update ${sql.id(table)} set "searchText" = ${folded} where ${sql.id(key)} = ${id}`.execute(
        db,
      );
  }
}
