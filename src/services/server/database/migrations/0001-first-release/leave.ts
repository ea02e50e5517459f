import type { Db } from '../../database';
import { createIndex, createTable } from '../ddl';

export async function createLeaveTables(db: Db): Promise<void> {
  await createTable(db, 'leave', {
    id: 'text primary key',
    nurseId: 'text not null references nurses ("userId")',
    firstDay: 'text not null',
    lastDay: 'text not null',
    kind: 'text not null',
    note: 'text',
    createdAt: 'bigint not null',
  });
  await createIndex(db, 'leave', ['nurseId', 'lastDay']);
  await createIndex(db, 'leave', ['lastDay']);

  await createTable(db, 'closures', {
    id: 'text primary key',
    name: 'text not null',
    firstDay: 'text not null',
    lastDay: 'text not null',
  });

  await createTable(
    db,
    'keptVisits',
    {
      closureId: 'text not null references closures (id) on delete cascade',
      sessionId: 'text not null references sessions (id)',
    },
    ['closureId', 'sessionId'],
  );
}
