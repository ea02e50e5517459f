import { sql } from 'kysely';
import { dayOf } from '#lib/time/vietnam-time';
import type { Db } from '../database';
import { createIndex, createTable } from './ddl';

export async function up(db: Db): Promise<void> {
  await createTable(db, 'namedPackages', {
    id: 'text primary key',
    name: 'text not null',
    parts: 'text not null',
    createdAt: 'bigint not null',
    version: 'integer not null default 1',
  });

  await createTable(db, 'enquiries', {
    id: 'text primary key',
    motherName: 'text not null',
    phone: 'text not null',
    dueDate: 'text',
    source: 'text',
    callBackOn: 'text',
    note: "text not null default ''",
    closedAt: 'bigint',
    closeReason: 'text',
    searchText: 'text not null',
    createdAt: 'bigint not null',
    version: 'integer not null default 1',
  });
  await createIndex(db, 'enquiries', ['closedAt', 'createdAt']);

  await db.schema
    .alterTable('offers')
    .addColumn('urgent', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();

  const customers = db.schema.alterTable('customers');
  await customers.addColumn('dueDate', 'text').execute();
  await customers.addColumn('untold', 'text').execute();
  await customers.addColumn('untoldAt', 'bigint').execute();
  await customers.addColumn('renewalAt', 'bigint').execute();
  await customers.addColumn('notRenewing', 'text').execute();
  for (const column of ['dueDate', 'untoldAt', 'renewalAt'])
    await createIndex(db, 'customers', [column], { where: `"${column}" is not null` });

  // 1.0.0 took a due date as a birth date in the future.
  await db
    .updateTable('customers')
    .set((customer) => ({ dueDate: customer.ref('babyBirthDate') }))
    .where('babyBirthDate', '>', dayOf(Date.now()))
    .execute();
  await sql`
    update customers set "renewalAt" = (
      select max("endAt") from sessions
      where "customerId" = customers.id and status <> 'cancelled'
      group by service
      having count(*) > 2 and count(*) filter (where status in ('scheduled', 'in_progress')) <= 2
      order by 1 desc limit 1
    ) where status = 'active'`.execute(db);
}
