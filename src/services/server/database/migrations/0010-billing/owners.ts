import type { Db } from '../../database';

/** Every coordinator so far could do everything, and keeps her rights. */
export async function addOwners(db: Db): Promise<void> {
  await db.schema
    .alterTable('users')
    .addColumn('owner', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await db
    .updateTable('users')
    .set({ owner: 1 })
    .where('role', '=', 'coordinator')
    .where('removedAt', 'is', null)
    .execute();
}
