import { sql } from 'kysely';
import type { Db } from '../../database';
import { createIndex, createTable } from '../ddl';

export async function addWhatIsAssessed(db: Db): Promise<void> {
  await createTable(
    db,
    'blocks',
    {
      customerId: 'text not null references customers (id)',
      nurseId: 'text not null references nurses ("userId")',
      reason: 'text not null',
      createdAt: 'bigint not null',
    },
    ['customerId', 'nurseId'],
  );
  await createTable(
    db,
    'misfits',
    { sessionId: 'text not null references sessions (id)', obstacle: 'text not null' },
    ['sessionId', 'obstacle'],
  );
  await createIndex(db, 'blocks', ['nurseId']);

  await db.schema.alterTable('nurses').addColumn('availableHours', 'text').execute();
  await db.schema.alterTable('nurses').addColumn('deactivatedAt', 'bigint').execute();
  await sql`update nurses set "deactivatedAt" = coalesce((
    select max(at) from history
    where "subjectId" = nurses."userId" and action = 'nurse_deactivated'
  ), 0) where active = 0`.execute(db);
}
