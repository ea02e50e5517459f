import type { Db } from '../../database';
import { createIndex, createTable } from '../ddl';

export async function createCustomerTables(db: Db): Promise<void> {
  await createTable(db, 'customers', {
    id: 'text primary key',
    motherName: 'text not null',
    babyName: 'text',
    babyBirthDate: 'text',
    babySex: 'text',
    birthWeightG: 'integer',
    otherBabies: `text not null default '[]'`,
    phone: 'text not null',
    address: 'text not null',
    district: 'text not null',
    ward: 'text',
    lat: 'double precision',
    lng: 'double precision',
    service: 'text not null',
    notes: `text not null default ''`,
    offerNote: `text not null default ''`,
    nurseId: 'text references nurses ("userId")',
    status: `text not null default 'open'`,
    openOfferId: 'text',
    visitsDone: 'integer not null default 0',
    visitsTotal: 'integer not null default 0',
    visitsUntil: 'bigint not null default 0',
    searchText: 'text not null',
    consentAt: 'bigint',
    erasedAt: 'bigint',
    createdBy: 'text not null references users (id)',
    createdAt: 'bigint not null',
    version: 'integer not null default 1',
    revision: 'integer not null default 1',
  });
  // With the search text in the index, a search reads no rows but those that it finds.
  await createIndex(db, 'customers', ['createdAt', 'id', 'searchText']);
  await createIndex(db, 'customers', ['status', 'createdAt', 'id', 'searchText']);
  await createIndex(db, 'customers', ['nurseId', 'status']);
  await createIndex(db, 'customers', ['district', 'visitsUntil', 'id']);
  await createIndex(db, 'customers', ['phone']);
}
