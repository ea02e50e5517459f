import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { HOUR } from '#lib/time/vietnam-time';
import { connect } from '#services/server/database/database';
import { company, databaseEnv } from '#tests/support/fixture';
import { linkTo } from '#tests/support/processes/link';
import { throughPgBouncer } from '#tests/support/processes/pgbouncer';
import { startPostgres } from '#tests/support/processes/postgres';
import { runCommand } from '#tests/support/processes/process';
import { scratchFolder } from '#tests/support/processes/running-company';

const rename = (coordinator, name) => coordinator.attempt('updateCompany', { body: { name } });

function connectTo(postgresUrl, patience?) {
  const db = connect({ postgresUrl }, patience);
  onTestFinished(() => db.destroy());
  return db;
}

test('a link that goes silent in a transaction gives 503, frees the locks, and the server goes on', async () => {
  const { DATABASE_URL } = await databaseEnv();
  const link = await linkTo(DATABASE_URL);
  const { coordinator } = await company({ env: { DATABASE_URL: link.url } });
  link.silentAfter = 'Tên mới';

  expect((await rename(coordinator, 'Tên mới')).status).toBe(503);
  const direct = connectTo(DATABASE_URL);
  expect(await direct.selectFrom('company').select('name').forUpdate().execute()).toEqual([
    { name: 'Mẹ Tròn Con Vuông' },
  ]);
  Object.assign(link, { silentAfter: null, silent: false });
  expect((await rename(coordinator, 'Tên mới')).status).toBe(200);
});

test('a database that has become read-only answers writes and the health check with 503, and reads go on', async () => {
  const { db, anonymous, coordinator, addNurse, clock } = await company();
  const nurse = await addNurse();
  const [{ name }] = (await sql`select current_database() as name`.execute(db)).rows;
  await sql`alter database ${sql.id(name)} set default_transaction_read_only = on`.execute(db);
  // Only new connections take the setting. This ends its own too, and so fails.
  await sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = ${name} order by pid = pg_backend_pid()`
    .execute(db)
    .catch(() => undefined);
  clock.advance(2 * HOUR);

  await expect
    .poll(async () => (await nurse.attempt('getAgenda')).status, { timeout: 60_000 })
    .toBe(200);
  expect((await rename(coordinator, 'Tên mới')).status).toBe(503);
  expect((await anonymous.attempt('getHealth')).status).toBe(503);
});

test.each([
  '',
  'ignore_startup_parameters = jit,statement_timeout,idle_in_transaction_session_timeout',
])('it works through PgBouncer, with its time limits (%s)', async (settings) => {
  const { DATABASE_URL } = await databaseEnv({ template: 'template1' });
  const env = { DATABASE_URL: await throughPgBouncer(DATABASE_URL, settings) };
  const { db, coordinator } = await company({ env });

  expect((await rename(coordinator, 'Tên mới')).status).toBe(200);
  const { rows } = await db.transaction().execute((db) => sql`show statement_timeout`.execute(db));
  expect(rows).toEqual([{ statement_timeout: '8s' }]);
});

test('backup, restore and migration may take far longer than a request', async () => {
  const db = connectTo((await databaseEnv()).DATABASE_URL, 'patient');
  expect((await sql`show statement_timeout`.execute(db)).rows).toEqual([
    { statement_timeout: '30min' },
  ]);
});

test('a database across a network is verified, unless the operator opts out by name', async () => {
  // Another address of this machine, which the product does not take for its own.
  const tlsHost = '127.0.0.2';
  const postgres = await startPostgres({ tlsHost });
  onTestFinished(postgres.stop);
  const open = (query, host = tlsHost) =>
    runCommand(['coordinator', '0912345678'], {
      DATA_DIR: scratchFolder(),
      DATABASE_URL: `${postgres.url.replace('127.0.0.1', host)}/postgres${query}`,
    });

  for (const query of ['', '?sslmode=require'])
    expect(await open(query)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/certificate.*sslrootcert.*sslmode=no-verify/),
    });
  for (const query of [
    '?sslmode=no-verify',
    '?sslmode=disable',
    `?sslrootcert=${postgres.certificate}`,
  ])
    expect(await open(query)).toMatchObject({ exitCode: 0, stderr: '' });
  expect((await open('?sslmode=require', '127.0.0.1')).exitCode).toBe(0);
});
