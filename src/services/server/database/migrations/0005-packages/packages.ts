import { randomUUID } from 'node:crypto';
import { chunked, groupBy } from '#lib/core/collections';
import { ROWS_PER_INSERT } from '../../columns';
import type { Db } from '../../database';
import { createIndex, createTable } from '../ddl';
import { type Closed, patternBehind } from './pattern';

const CUSTOMERS_AT_ONCE = 500;

export async function createPackages(db: Db): Promise<void> {
  await createTable(db, 'packages', {
    id: 'text primary key',
    customerId: 'text not null references customers (id)',
    service: 'text not null',
    weekdays: 'text not null',
    time: 'text not null',
    durationMin: 'integer not null',
    count: 'integer not null',
    createdAt: 'bigint not null',
  });
  await createIndex(db, 'packages', ['customerId']);

  const closures = await db.selectFrom('closures').select(['firstDay', 'lastDay']).execute();
  const customers = await db.selectFrom('customers').select('id').execute();
  for (const batch of chunked(customers, CUSTOMERS_AT_ONCE)) {
    const customerIds = batch.map(({ id }) => id);
    await derivePackages(db, customerIds, closures);
  }
}

/** One for each booking and service. The service that a booking began with keeps its id. */
async function derivePackages(db: Db, customerIds: string[], closures: Closed[]): Promise<void> {
  const sessions = await db
    .selectFrom('sessions')
    .innerJoin('customers', 'customers.id', 'sessions.customerId')
    .select(['sessions.id', 'customerId', 'packageId', 'sessions.service', 'makeUpFor'])
    .select(['startAt', 'endAt', 'previousStartAt', 'createdAt'])
    .where('customerId', 'in', customerIds)
    .orderBy('startAt')
    .orderBy('sessions.id')
    .execute();

  const usedIds = new Set<string>();
  const packages = [];
  for (const members of groupBy(sessions, (row) => row.packageId + row.service).values()) {
    const [first] = members;
    if (!first) continue;
    const { customerId, packageId, service } = first;
    const id = usedIds.has(packageId) ? randomUUID() : packageId;
    // When it was booked is not on record. This keeps a customer's packages in order of their start.
    const createdAt = first.createdAt + usedIds.size;
    usedIds.add(id);
    packages.push({ id, customerId, service, createdAt, ...patternBehind(members, closures) });
    if (id === packageId) continue;
    const sessionIds = members.map((row) => row.id);
    await db.updateTable('sessions').set({ packageId: id }).where('id', 'in', sessionIds).execute();
  }
  for (const rows of chunked(packages, ROWS_PER_INSERT))
    await db.insertInto('packages').values(rows).execute();
}
