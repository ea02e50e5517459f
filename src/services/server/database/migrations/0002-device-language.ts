import type { Db } from '../database';
import { createTable } from './ddl';

/** Each signed-in device keeps a language of its own, and can learn why it was signed out. */
export async function up(db: Db): Promise<void> {
  await db.schema
    .alterTable('tokens')
    .addColumn('language', 'text', (column) => column.notNull().defaultTo('vi'))
    .execute();
  await db
    .updateTable('tokens')
    .set({ language: 'en' })
    .where('userId', 'in', db.selectFrom('users').select('id').where('language', '=', 'en'))
    .execute();

  await createTable(db, 'signOuts', {
    tokenHash: 'text primary key',
    cause: 'text not null',
    endedAt: 'bigint not null',
  });
}
