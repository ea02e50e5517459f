import type { Db } from '../../database';
import { createIndex, createTable } from '../ddl';

export async function createPushTables(db: Db): Promise<void> {
  await createTable(db, 'notices', {
    id: 'text primary key',
    notice: 'text not null',
    createdAt: 'bigint not null',
  });
  await createIndex(db, 'notices', ['createdAt']);
}
