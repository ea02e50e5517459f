import { sql } from 'kysely';
import type { Db } from '../database';

export async function up(db: Db): Promise<void> {
  await db.schema.alterTable('customers').addColumn('babyAway', 'text').execute();
  await db.schema.alterTable('sessions').addColumn('observations', 'text').execute();
  await db.schema
    .alterTable('heldReports')
    .addColumn('kind', 'text', (column) => column.notNull().defaultTo('outcome'))
    .execute();

  const alerts = db.schema.alterTable('alerts');
  await alerts.addColumn('observationId', 'text').execute();
  await alerts.addColumn('recordedBy', 'text', (column) => column.references('users.id')).execute();
  await alerts
    .addColumn('receivedAt', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  await sql`update alerts set "receivedAt" = "raisedAt"`.execute(db);

  await keepPositionsOfRemovedBabies(db);
}

const removedBaby = {
  babyName: null,
  babyBirthDate: null,
  babySex: null,
  birthWeightG: null,
  babyAway: 'other',
};

/** 1.0.0 let a twin be removed from under her readings. No baby added later may inherit them. */
async function keepPositionsOfRemovedBabies(db: Db): Promise<void> {
  const { rows } = await sql<{ id: string; otherBabies: string; outcome: string }>`
    select customers.id, customers."otherBabies", sessions.outcome
    from sessions join customers on customers.id = sessions."customerId"
    where sessions.outcome like '%"otherBabies":[{%'`.execute(db);

  const padded = new Map<string, object[]>();
  for (const { id, otherBabies, outcome } of rows) {
    const babies = padded.get(id) ?? (JSON.parse(otherBabies) as object[]);
    const { otherBabies: readings } = JSON.parse(outcome) as { otherBabies: object[] };
    const measured = readings.findLastIndex((baby) => Object.values(baby).some(Boolean)) + 1;
    if (measured > babies.length)
      padded.set(
        id,
        Array.from({ length: measured }, (_, index) => babies[index] ?? removedBaby),
      );
  }
  for (const [id, babies] of padded)
    await sql`update customers set "otherBabies" = ${JSON.stringify(babies)} where id = ${id}`.execute(
      db,
    );
}
