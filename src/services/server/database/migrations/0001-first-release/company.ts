import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Db } from '../../database';
import { createTable } from '../ddl';

export async function createCompanyTables(db: Db): Promise<void> {
  await createTable(db, 'company', {
    id: 'integer primary key',
    name: 'text not null',
    officePhone: 'text not null',
    provinces: 'text not null',
    rejectedApplicationDays: 'integer not null',
    epoch: 'text not null',
    version: 'integer not null',
  });
  await sql`insert into company values (1, '', '', '["79"]', 90, ${randomUUID()}, 1)`.execute(db);
  await createTable(db, 'setupLinks', { secretHash: 'text primary key' });
  await createTable(db, 'jobs', {
    name: 'text primary key',
    dueAt: 'bigint not null',
    succeededAt: 'bigint',
    failedAt: 'bigint',
  });
}
