import type { Db } from '../database';
import { createIndex, createTable } from './ddl';

export async function up(db: Db): Promise<void> {
  await createTable(db, 'bankTransfers', {
    id: 'text primary key',
    paidOn: 'text not null',
    fingerprint: 'text not null',
    reference: 'text',
    minute: 'integer',
    paymentId: 'text references payments (id)',
  });
  await createIndex(db, 'bankTransfers', ['paidOn']);
  await createIndex(db, 'bankTransfers', ['paymentId'], { unique: true });
}
