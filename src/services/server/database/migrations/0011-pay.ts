import { sql } from 'kysely';
import { addDays, dayOf } from '#lib/time/vietnam-time';
import type { Db } from '../database';
import { createIndex, createTable } from './ddl';

const NURSE = 'references nurses ("userId")';

export async function up(db: Db): Promise<void> {
  await createHolidays(db);
  await countBabies(db);
  await createTable(db, 'payRates', {
    id: 'text primary key',
    service: 'text not null',
    from: 'text not null',
    nurseId: `text ${NURSE}`,
    until: 'text',
    perVisit: 'integer',
    perHour: 'integer',
    nightPercent: 'integer not null',
    holidayPercent: 'integer not null',
    perExtraBaby: 'integer not null',
    wastedTrip: 'integer not null',
  });
  await createTable(db, 'payAdjustments', {
    id: 'text primary key',
    nurseId: `text not null ${NURSE}`,
    kind: 'text not null',
    at: 'bigint not null',
    amount: 'bigint',
    sessionId: 'text references sessions (id)',
    reason: 'text',
    createdAt: 'bigint not null',
    createdBy: 'text not null references users (id)',
    voidedAt: 'bigint',
    voidedBy: 'text references users (id)',
    voidReason: 'text',
  });
  await createIndex(db, 'payAdjustments', ['nurseId', 'at']);
  await createIndex(db, 'payAdjustments', ['at']);
  await createIndex(db, 'payAdjustments', ['sessionId'], { where: '"sessionId" is not null' });
  await createTable(db, 'payMarks', {
    id: 'text primary key',
    nurseId: 'text',
    month: 'text not null',
  });
  await createTable(db, 'payMonths', {
    month: 'text primary key',
    closingId: 'text not null',
    closedAt: 'bigint not null',
  });
  await createTable(
    db,
    'payslips',
    {
      closingId: 'text not null',
      nurseId: `text not null ${NURSE}`,
      month: 'text not null',
      total: 'bigint not null',
      carriedOut: 'bigint not null',
      sessions: 'integer not null',
      unpriced: 'integer not null',
      carried: 'integer not null',
      paidAt: 'bigint',
      entries: 'text not null',
    },
    ['closingId', 'nurseId'],
  );
  await createIndex(db, 'payslips', ['month']);
  await createTable(db, 'nurseBankAccounts', {
    id: 'text primary key',
    nurseId: `text not null ${NURSE}`,
    bankBin: 'text not null',
    bankAccount: 'text not null',
    holderName: 'text not null',
    enteredAt: 'bigint not null',
    confirmedAt: 'bigint',
  });
  await createIndex(db, 'nurseBankAccounts', ['nurseId']);
}

/** Until now a holiday was a fixed date or a closure's day. The days that have begun stay so. */
async function createHolidays(db: Db): Promise<void> {
  await createTable(db, 'holidays', {
    day: 'text primary key',
    name: 'text',
    counts: 'integer not null',
  });
  await createTable(db, 'holidayProposals', { fromDay: 'text primary key' });
  if (!(await db.selectFrom('sessions').select('id').limit(1).executeTakeFirst())) return;

  const today = dayOf(Date.now());
  await db
    .insertInto('holidayProposals')
    .values({ fromDay: addDays(today, 1) })
    .execute();
  const closures = await db
    .selectFrom('closures')
    .select(['name', 'firstDay', 'lastDay'])
    .execute();
  for (const { name, firstDay, lastDay } of closures)
    for (let day = firstDay; day <= lastDay && day <= today; day = addDays(day, 1))
      await db
        .insertInto('holidays')
        .values({ day, name, counts: 1 })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

/** A session that is already completed counts the babies that its customer has in care today. */
async function countBabies(db: Db): Promise<void> {
  await db.schema.alterTable('sessions').addColumn('extraBabies', 'integer').execute();
  const { rows } = await sql<{ id: string; babyAway: string | null; otherBabies: string }>`
    select id, "babyAway", "otherBabies" from customers where "otherBabies" <> '[]'`.execute(db);
  for (const { id, babyAway, otherBabies } of rows) {
    const babies = [{ babyAway }, ...(JSON.parse(otherBabies) as { babyAway?: string | null }[])];
    const extra = Math.max(0, babies.filter((baby) => !baby.babyAway).length - 1);
    await sql`update sessions set "extraBabies" = ${extra}
      where "customerId" = ${id} and status = 'completed'`.execute(db);
  }
}
