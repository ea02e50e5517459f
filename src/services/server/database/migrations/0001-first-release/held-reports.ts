import type { Db } from '../../database';
import { createIndex, createTable } from '../ddl';

export async function createHeldReportTables(db: Db): Promise<void> {
  await createTable(db, 'heldReports', {
    id: 'text primary key',
    sessionId: 'text not null',
    customerId: 'text references customers (id)',
    nurseId: 'text not null references nurses ("userId")',
    reportKey: 'text',
    report: 'text not null',
    photoId: 'text',
    status: 'text not null',
    heldAt: 'bigint not null',
    decidedAt: 'bigint',
    decidedBy: 'text references users (id)',
    recordedSessionId: 'text',
    declineReason: 'text',
  });
  await createIndex(db, 'heldReports', ['status', 'heldAt']);
  await createIndex(db, 'heldReports', ['nurseId', 'heldAt']);
  await createIndex(db, 'heldReports', ['customerId']);
  await createIndex(db, 'heldReports', ['sessionId']);
}
