import type { Db } from '../database';
import { createIndex, createTable } from './ddl';

async function addRequests(db: Db): Promise<void> {
  await createTable(db, 'requests', {
    id: 'text primary key',
    requestKey: 'text',
    sessionId: 'text not null references sessions (id)',
    customerId: 'text not null references customers (id)',
    nurseId: 'text not null references nurses ("userId")',
    startAt: 'bigint not null',
    service: 'text not null',
    kind: 'text not null',
    note: 'text',
    minutes: 'integer',
    rest: 'integer not null',
    wantedAt: 'bigint',
    askedAt: 'bigint not null',
    status: 'text not null',
    answer: 'text',
    closedAt: 'bigint',
  });
  await createIndex(db, 'requests', ['sessionId']);
  await createIndex(db, 'requests', ['customerId']);
  await createIndex(db, 'requests', ['nurseId']);
  await createIndex(db, 'requests', ['startAt'], { where: '"closedAt" is null' });

  await createTable(db, 'reportedIssues', {
    id: 'text primary key',
    sessionId: 'text not null references sessions (id)',
    observationId: 'text',
    receivedAt: 'bigint not null',
  });
  await createIndex(db, 'reportedIssues', ['sessionId']);
}

async function addOfficeLog(db: Db): Promise<void> {
  await createTable(db, 'logEntries', {
    id: 'text primary key',
    customerId: 'text references customers (id)',
    nurseId: 'text references nurses ("userId")',
    authorId: 'text not null references users (id)',
    text: 'text not null',
    createdAt: 'bigint not null',
    followUpOn: 'text',
    followedUpAt: 'bigint',
  });
  await createIndex(db, 'logEntries', ['customerId', 'createdAt']);
  await createIndex(db, 'logEntries', ['nurseId', 'createdAt']);
  await createIndex(db, 'logEntries', ['followUpOn'], { where: '"followedUpAt" is null' });
}

const newColumns = [
  ['nurses', 'licenceNumber', 'text'],
  ['nurses', 'licenceExpiresOn', 'text'],
  ['nurses', 'addedSkills', 'text'],
  ['nurses', 'skillsAddedAt', 'bigint'],
  ['applications', 'trainingAt', 'bigint'],
  ['applications', 'trainingLocation', 'text'],
  ['company', 'districts', 'text'],
] as const;

async function extendRoster(db: Db): Promise<void> {
  for (const [table, column, type] of newColumns)
    await db.schema.alterTable(table).addColumn(column, type).execute();
  for (const column of ['licenceExpiresOn', 'skillsAddedAt'])
    await createIndex(db, 'nurses', [column], { where: `"${column}" is not null` });
}

export async function up(db: Db): Promise<void> {
  await addRequests(db);
  await addOfficeLog(db);
  await extendRoster(db);
}
