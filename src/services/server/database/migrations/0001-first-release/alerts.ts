import type { Db } from '../../database';
import { createIndex, createTable } from '../ddl';

export async function createAlertTables(db: Db): Promise<void> {
  await createTable(db, 'alerts', {
    id: 'text primary key',
    level: 'text not null',
    findings: 'text not null',
    sessionId: 'text not null',
    customerId: 'text references customers (id)',
    nurseId: 'text not null references nurses ("userId")',
    heldReportId: 'text',
    raisedAt: 'bigint not null',
    pushedAt: 'bigint',
    correctedAt: 'bigint',
    acknowledgedAt: 'bigint',
    acknowledgedBy: 'text references users (id)',
    acknowledgementNote: 'text',
  });
  await createIndex(db, 'alerts', ['acknowledgedAt']);
  await createIndex(db, 'alerts', ['customerId']);
  await createIndex(db, 'alerts', ['sessionId']);
}
