import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { tableNames } from '#services/server/database/snapshot';

/**
 * A backup of a running SQLite server, without the archive. It gives the function that restores it
 * as the command does: every row as it was, a new epoch, and `nurse` signed out.
 */
export async function backUp({ db }) {
  const tables = (await tableNames(db)).filter((table) => table !== 'tokens');
  const copyOf = (table) => sql.id('temp', `saved_${table}`);
  for (const table of tables) {
    await sql`drop table if exists ${copyOf(table)}`.execute(db);
    await sql`create table ${copyOf(table)} as select * from ${sql.id(table)}`.execute(db);
  }
  return async (nurse) => {
    await sql`pragma foreign_keys = off`.execute(db);
    for (const table of tables) {
      await sql`delete from ${sql.id(table)}`.execute(db);
      await sql`insert into ${sql.id(table)} select * from ${copyOf(table)}`.execute(db);
    }
    await sql`pragma foreign_keys = on`.execute(db);
    await db.updateTable('company').set({ epoch: randomUUID() }).execute();
    await db.deleteFrom('tokens').where('userId', '=', nurse.id).execute();
  };
}
