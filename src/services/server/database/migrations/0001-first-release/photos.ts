import type { Db } from '../../database';
import { createIndex, createTable } from '../ddl';

export async function createPhotoTables(db: Db): Promise<void> {
  await createTable(db, 'photos', {
    id: 'text primary key',
    uploaderId: 'text not null references users (id)',
    ownerKind: 'text',
    ownerId: 'text',
    sessionId: 'text',
    createdAt: 'bigint not null',
  });
  await createIndex(db, 'photos', ['ownerId', 'createdAt']);
  await createIndex(db, 'photos', ['uploaderId']);
}
