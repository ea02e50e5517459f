import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { company } from '#tests/support/fixture';

test('a transaction that passed over a failed statement is never reported as committed', async () => {
  const { db } = await company();
  const outcome = db.transaction().execute(async (transaction) => {
    await transaction.insertInto('counters').values({ key: 'a', count: 1, resetAt: 0 }).execute();
    await sql`select 1 / 0`.execute(transaction).catch(() => undefined);
  });
  await expect(outcome).rejects.toThrow('rolled back');
});
