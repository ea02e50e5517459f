import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { isPostgres } from '#services/server/database/database';
import { isUniqueViolation } from '#services/server/database/errors';
import { writeInPassing } from '#services/server/database/maintenance';
import { executeTogether } from '#services/server/database/together';
import { inTransaction } from '#services/server/database/transaction';
import { company } from '#tests/support/fixture';

const addCounter = (db, key, count = 1) =>
  db.insertInto('counters').values({ key, count, resetAt: 0 }).execute();

const findCounters = (db, { keys }) =>
  db.selectFrom('counters').select('key').where('key', 'in', keys).orderBy('key');

async function keysFound(db, values) {
  return (await findCounters(db, values).execute()).map(({ key }) => key).join('');
}

test('a list matches each of its values, however many there are and whatever they hold', async () => {
  const { db } = await company();
  for (const key of ['a', 'b', 'c']) await addCounter(db, key);

  for (const [keys, expected] of [
    [[], ''],
    [['a'], 'a'],
    [['b'], 'b'],
    [['a', 'c'], 'ac'],
    [['a', 'b', 'c', `"},'`], 'abc'],
    [['A', 'B', 'C'].map((key) => key.toLowerCase()), 'abc'],
  ]) {
    expect([keys, await keysFound(db, { keys })]).toEqual([keys, expected]);
  }
});

test('an awaited write has run: its failure is caught where it is awaited, and it counts its rows', async () => {
  const { db } = await company();
  const seen = [];

  await inTransaction(db, async (transaction) => {
    await addCounter(transaction, 'a');
    const update = transaction.updateTable('counters').set({ count: 2 }).where('key', '=', 'a');
    seen.push((await update.executeTakeFirst()).numUpdatedRows);
    seen.push(await addCounter(transaction, 'a').catch(isUniqueViolation));
  }).catch(() => undefined);

  expect(seen).toEqual([1n, true]);
});

test('reads in a transaction see its earlier writes, however many', async () => {
  const { db } = await company();
  const keys = Array.from({ length: 250 }, (_, index) => `key ${index}`);
  const [all, last] = await inTransaction(db, async (transaction) => {
    for (const key of keys) await addCounter(transaction, key);
    return executeTogether(
      transaction,
      findCounters(transaction, { keys }),
      findCounters(transaction, { keys: keys.slice(-1) }),
    );
  });
  expect(all).toHaveLength(250);
  expect(last).toEqual([{ key: 'key 249' }]);
});

test('a failed write fails its transaction with its own error, and leaves nothing', async () => {
  const { db } = await company();
  const failure = await inTransaction(db, async (transaction) => {
    for (const key of ['a', 'a', 'b']) await addCounter(transaction, key);
  }).catch((error) => error);

  expect(isUniqueViolation(failure)).toBe(true);
  expect(await keysFound(db, { keys: ['a', 'b'] })).toBe('');
});

test('after a write that need not wait for the disk, even a failed one, the others wait again', async () => {
  const { db } = await company();
  await writeInPassing(db, (hurried) => addCounter(hurried, 'a'));
  await expect(writeInPassing(db, (hurried) => addCounter(hurried, 'a'))).rejects.toThrow();

  const setting = isPostgres(db) ? sql`show synchronous_commit` : sql`pragma synchronous`;
  const expected = isPostgres(db) ? { synchronous_commit: 'on' } : { synchronous: 2 };
  expect((await setting.execute(db)).rows).toEqual([expected]);
});
