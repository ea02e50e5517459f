import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { isPostgres } from '#services/server/database/database';
import { isUniqueViolation } from '#services/server/database/errors';
import { withoutWaitingForDisk } from '#services/server/database/maintenance';
import { executeTogether, prepared } from '#services/server/database/prepared';
import { inTransaction } from '#services/server/database/transaction';
import { company } from '#tests/support/fixture';

const addCounter = (db, key, count = 1) =>
  db.insertInto('counters').values({ key, count, resetAt: 0 }).execute();

const findCounters = prepared((db, { keys, atLeast, descending }) =>
  db
    .selectFrom('counters')
    .select('key')
    .where('key', 'in', keys)
    .$if(atLeast !== undefined, (query) => query.where('count', '>=', atLeast))
    .orderBy('key', descending ? 'desc' : 'asc'),
);

async function keysFound(db, values) {
  return (await findCounters(db, values).execute()).map(({ key }) => key).join('');
}

test('a query that is built once takes each call’s own values, lists and flags', async () => {
  const { db } = await company();
  for (const [count, key] of ['a', 'b', 'c'].entries()) await addCounter(db, key, count);

  for (const [values, expected] of [
    [{ keys: [] }, ''],
    [{ keys: ['a'] }, 'a'],
    [{ keys: ['b'] }, 'b'],
    [{ keys: ['a', 'c'] }, 'ac'],
    [{ keys: ['a', 'b', 'c', `"},'`] }, 'abc'],
    [{ keys: ['a', 'b', 'c'], atLeast: 0 }, 'abc'],
    [{ keys: ['a', 'b', 'c'], atLeast: 2 }, 'c'],
    [{ keys: ['a', 'b'], descending: true }, 'ba'],
    [{ keys: ['a', 'b'], descending: false }, 'ab'],
  ]) {
    expect([values, await keysFound(db, values)]).toEqual([values, expected]);
  }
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
  await withoutWaitingForDisk(db, (hurried) => addCounter(hurried, 'a'));
  await expect(withoutWaitingForDisk(db, (hurried) => addCounter(hurried, 'a'))).rejects.toThrow();

  const setting = isPostgres(db) ? sql`show synchronous_commit` : sql`pragma synchronous`;
  const expected = isPostgres(db) ? { synchronous_commit: 'on' } : { synchronous: 2 };
  expect((await setting.execute(db)).rows).toEqual([expected]);
});
