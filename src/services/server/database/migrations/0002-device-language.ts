import type { Kysely } from 'kysely';
import { createTable } from './ddl';

interface Tables {
  users: { id: string; language: string };
  tokens: { userId: string; language: string };
}

/** Each signed-in device keeps a language of its own, and can learn why it was signed out. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .alterTable('tokens')
    .addColumn('language', 'text', (column) => column.notNull().defaultTo('vi'))
    .execute();
  const typed = db as Kysely<Tables>;
  await typed
    .updateTable('tokens')
    .set({ language: 'en' })
    .where('userId', 'in', typed.selectFrom('users').select('id').where('language', '=', 'en'))
    .execute();

  await createTable(db, 'signOuts', {
    tokenHash: 'text primary key',
    cause: 'text not null',
    endedAt: 'bigint not null',
  });
}
