import type { Db } from '../database';
import { createIndex } from './ddl';

export async function up(db: Db): Promise<void> {
  const columns = [
    ['sessions', 'doubts', 'text'],
    ['sessions', 'distances', 'text'],
    ['sessions', 'reopenedAt', 'bigint'],
    ['customers', 'landmark', 'text'],
    ['customers', 'proposedPin', 'text'],
    ['heldReports', 'cause', 'text'],
    ['idempotencyKeys', 'withdrawnAt', 'bigint'],
  ] as const;
  for (const [table, column, type] of columns)
    await db.schema.alterTable(table).addColumn(column, type).execute();

  const flags = [
    ['sessions', 'byOffice'],
    ['sessions', 'endUnknown'],
    ['company', 'checkLocation'],
  ] as const;
  for (const [table, column] of flags)
    await db.schema
      .alterTable(table)
      .addColumn(column, 'integer', (flag) => flag.notNull().defaultTo(0))
      .execute();

  await createIndex(db, 'sessions', ['startAt', 'id'], { where: 'doubts is not null' });
  await createIndex(db, 'customers', ['proposedPin'], { where: '"proposedPin" is not null' });
  await createIndex(db, 'idempotencyKeys', ['userId', 'withdrawnAt'], {
    where: '"withdrawnAt" is not null',
  });
}
