import type { Db } from '../../database';
import { createIndex, createTable } from '../ddl';

export async function createPushTables(db: Db): Promise<void> {
  await createTable(db, 'notices', {
    id: 'text primary key',
    notice: 'text not null',
    createdAt: 'bigint not null',
  });
  await createIndex(db, 'notices', ['createdAt']);

  await createTable(db, 'pushTokens', {
    tokenHash: 'text primary key references tokens (hash) on delete cascade',
    pushToken: 'text not null unique',
  });

  await createTable(db, 'deliveries', {
    id: 'text primary key',
    tokenHash: 'text not null references "pushTokens" ("tokenHash") on delete cascade',
    announcement: 'text not null',
    bulk: 'integer not null',
    failures: 'integer not null default 0',
    dueAt: 'bigint not null',
    expiresAt: 'bigint not null',
  });
  await createIndex(db, 'deliveries', ['bulk', 'dueAt']);
  await createIndex(db, 'deliveries', ['tokenHash']);
}
