import type { Db } from '../../database';
import { createIndex, createTable } from '../ddl';

export async function createAccountTables(db: Db): Promise<void> {
  await createTable(db, 'users', {
    id: 'text primary key',
    phone: 'text unique',
    name: 'text',
    role: 'text not null',
    language: `text not null default 'vi'`,
    passwordHash: 'text',
    codeHash: 'text',
    codeExpiresAt: 'bigint',
    consentAt: 'bigint',
    deletionRequestedAt: 'bigint',
    removedAt: 'bigint',
    createdAt: 'bigint not null',
  });
  await createIndex(db, 'users', ['role']);

  await createTable(db, 'tokens', {
    hash: 'text primary key',
    userId: 'text not null references users (id)',
    lastUsedAt: 'bigint not null',
  });
  await createIndex(db, 'tokens', ['userId']);

  await createTable(db, 'counters', {
    key: 'text primary key',
    count: 'integer not null',
    resetAt: 'bigint not null',
  });

  await createTable(
    db,
    'idempotencyKeys',
    {
      userId: 'text not null',
      key: 'text not null',
      operation: 'text not null',
      requestHash: 'text not null',
      resultId: 'text not null',
      createdAt: 'bigint not null',
    },
    ['userId', 'key'],
  );
  await createIndex(db, 'idempotencyKeys', ['createdAt']);

  await createTable(db, 'history', {
    id: 'text primary key',
    at: 'bigint not null',
    actorId: 'text',
    action: 'text not null',
    subjectId: 'text not null',
    details: 'text not null',
  });
  await createIndex(db, 'history', ['subjectId', 'at', 'id']);
}
