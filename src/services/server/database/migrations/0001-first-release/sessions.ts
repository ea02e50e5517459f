import type { Db } from '../../database';
import { createIndex, createTable } from '../ddl';

export async function createSessionTables(db: Db): Promise<void> {
  await createTable(db, 'sessions', {
    id: 'text primary key',
    customerId: 'text not null references customers (id)',
    nurseId: 'text references nurses ("userId")',
    service: 'text not null',
    startAt: 'bigint not null',
    endAt: 'bigint not null',
    status: 'text not null',
    number: 'integer not null',
    total: 'integer not null',
    packageId: 'text not null',
    makeUpFor: 'text',
    makeUp: 'text',
    changeKind: 'text',
    changedAt: 'bigint',
    previousStartAt: 'bigint',
    previousNurseId: 'text',
    startedAt: 'bigint',
    endedAt: 'bigint',
    reportedAt: 'bigint',
    outcome: 'text',
    missedReason: 'text',
    photoId: 'text',
  });
  await createIndex(db, 'sessions', ['customerId', 'startAt']);
  // Wide enough to read a nurse's calendar from the index alone.
  await createIndex(db, 'sessions', ['nurseId', 'startAt', 'endAt', 'status', 'customerId']);
  await createIndex(db, 'sessions', ['nurseId', 'endedAt']);
  await createIndex(db, 'sessions', ['status', 'startAt']);
  await createIndex(db, 'sessions', ['startAt', 'endAt']);
  await createIndex(db, 'sessions', ['startAt', 'changedAt', 'nurseId', 'previousNurseId'], {
    where: '"changedAt" is not null',
  });
  await createIndex(db, 'sessions', ['makeUp', 'startAt'], { where: '"makeUp" is not null' });
  await createIndex(db, 'sessions', ['previousStartAt'], {
    where: '"previousStartAt" is not null',
  });
  await createIndex(db, 'sessions', ['previousNurseId', 'changedAt'], {
    where: '"previousNurseId" is not null',
  });

  await createTable(db, 'offers', {
    id: 'text primary key',
    customerId: 'text not null references customers (id)',
    status: 'text not null',
    claimedBy: 'text references nurses ("userId")',
    claimedAt: 'bigint',
    createdAt: 'bigint not null',
    version: 'integer not null default 1',
  });
  await createIndex(db, 'offers', ['status', 'createdAt', 'id']);
  await createIndex(db, 'offers', ['customerId'], { unique: true, where: `status = 'open'` });
}
