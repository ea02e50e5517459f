import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { HOUR } from '#lib/time/vietnam-time';
import { jpeg } from '#tests/support/photos';
import { startPostgres } from '#tests/support/processes/postgres';
import {
  installation,
  runningCompany,
  scratchFolder,
  withDatabase,
} from '#tests/support/processes/running-company';
import { damageIn, startWriteLoad } from '#tests/support/processes/write-load';

async function expectRetryableThenWhole(company, load, mend) {
  const errors = await load.ended();
  expect(errors).toHaveLength(4);
  for (const { message } of errors) expect(message).toContain('"code":"unavailable"');

  await mend();
  const after = startWriteLoad(company);
  await after.reach(5);
  expect(await after.stop()).toEqual([]);
  expect(await withDatabase(company.env, ({ db }) => damageIn(db, load.acknowledged))).toEqual({
    lost: [],
    halfWritten: [],
  });
}

test('while PostgreSQL is down writes get a retryable error, and afterwards the server goes on', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const company = await runningCompany({
    ...(await installation()),
    DATABASE_URL: `${postgres.url}/postgres`,
  });
  const load = startWriteLoad(company);
  await load.reach(10);
  postgres.halt();

  expect((await company.anonymous.attempt('getHealth')).status).toBe(503);
  await expectRetryableThenWhole(company, load, postgres.start);
});

test('when SQLite’s disk takes no more, writes get a retryable error until there is room again', async () => {
  const company = await runningCompany({
    DATA_DIR: join(scratchFolder(), 'data'),
    BACKUP_KEEP: '0',
  });
  // A limit on the size of its files fails the server's writes as a full disk does, without root.
  const limitFiles = (bytes) =>
    execFileSync('prlimit', [`--pid=${company.server().pid}`, `--fsize=${bytes}:unlimited`]);
  const nurse = await company.addNurse();
  // Her next request will want to note that her token is still in use.
  await withDatabase(company.env, ({ db }) =>
    db
      .updateTable('tokens')
      .set({ lastUsedAt: Date.now() - 2 * HOUR })
      .execute(),
  );
  const load = startWriteLoad(company);
  await load.reach(5);
  limitFiles(100);

  expect((await company.coordinator.attempt('uploadPhoto', { file: await jpeg() })).status).toBe(
    503,
  );
  expect((await company.coordinator.attempt('listCustomers')).status).toBe(200);
  // More requests than a process counts before it writes their number down.
  for (let request = 0; request < 110; request++) await nurse.call('getAgenda');
  expect((await company.anonymous.attempt('getHealth')).status).toBe(503);
  await expectRetryableThenWhole(company, load, () => limitFiles('unlimited'));
  expect((await company.anonymous.attempt('getHealth')).status).toBe(200);
});
