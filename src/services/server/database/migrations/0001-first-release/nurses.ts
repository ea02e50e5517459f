import type { Db } from '../../database';
import { createIndex, createTable } from '../ddl';

export async function createNurseTables(db: Db): Promise<void> {
  await createTable(db, 'nurses', {
    userId: 'text primary key references users (id)',
    fullName: 'text not null',
    phone: 'text not null',
    photoId: 'text',
    districts: 'text not null',
    skills: 'text not null',
    availableDays: 'text not null',
    contractDate: 'text not null',
    kits: 'text not null',
    active: 'integer not null default 1',
    confirmed: 'integer not null',
    searchText: 'text not null',
    sortName: 'text not null',
    fetchedAt: 'bigint',
    version: 'integer not null default 1',
  });
  await createIndex(db, 'nurses', ['sortName', 'userId']);
  await createIndex(db, 'nurses', ['phone']);
}
