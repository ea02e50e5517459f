import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { clientFor } from '#tests/support/client';
import { uploadPhoto } from '#tests/support/photos';
import { runCommand, startProcess } from '#tests/support/processes/process';
import {
  installation,
  runningCompany,
  scratchFolder,
  serve,
  withDatabase,
} from '#tests/support/processes/running-company';

const lastLine = ({ stdout }) => stdout.trimEnd().split('\n').at(-1);

test('a first start prints the set-up link, says that push is off, and a signal ends it cleanly', async () => {
  const server = await serve(await installation());
  expect((await clientFor(server.fetch).call('getHealth')).status).toBe('ok');
  expect(await server.stop()).toBe(0);
  expect(server.lines.join('\n')).toMatch(/Push is off[^]*\/welcome\/set-up#[\w-]{22}$/);
});

test('`coordinator` creates or resets one while the server runs, and never promotes anyone', async () => {
  const { env, anonymous, addNurse } = await runningCompany(await installation());
  const redeem = (code) =>
    anonymous.attempt('redeemCode', {
      body: { phone: '0912345678', code, password: 'a new password' },
    });

  const created = await runCommand(
    ['coordinator', '+84 912 345 678', '--name', 'Hồ Bảo Châu'],
    env,
  );
  expect((await redeem(lastLine(created))).body).toMatchObject({
    role: 'coordinator',
    name: 'Hồ Bảo Châu',
  });
  expect(
    (await redeem(lastLine(await runCommand(['coordinator', '0912345678'], env)))).body.name,
  ).toBe('Hồ Bảo Châu');

  const nurse = await addNurse();
  expect(await runCommand(['coordinator', nurse.phone], env)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('a nurse'),
  });
  expect((await nurse.call('getMe')).role).toBe('nurse');
});

test('`coordinator` says so when it starts a new database, and only then', async () => {
  const env = await installation();
  const run = async () => (await runCommand(['coordinator', '0912345678'], env)).stdout;
  expect(await run()).toMatch(/^There is no company in .* new database/);
  expect(await run()).not.toContain('new database');
});

test('`demo` serves a sample company and touches neither the data folder nor the database', async () => {
  const env = await installation();
  const demo = await startProcess('demo', env);
  onTestFinished(() => demo.stop());
  const anonymous = clientFor(demo.fetch);
  const { demoAccounts } = await anonymous.call('getCompany');

  for (const { role, phone, password } of demoAccounts) {
    expect((await anonymous.call('signIn', { body: { phone, password } })).role).toBe(role);
  }
  expect(readdirSync(env.DATA_DIR)).toEqual([]);
  expect(await withDatabase(env, ({ db }) => db.selectFrom('users').selectAll().execute())).toEqual(
    [],
  );
});

test('a database from a newer release is refused', async () => {
  const env = await installation();
  await withDatabase(env, ({ db }) =>
    sql`insert into kysely_migration values ('9999-future', '2099-01-01')`.execute(db),
  );
  expect(await runCommand(['serve'], env)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('newer release'),
  });
});

test('`backup` never writes over the database, and fails if it cannot find the photos', async () => {
  const { env, addNurse } = await runningCompany({ DATA_DIR: scratchFolder(), BACKUP_KEEP: '0' });
  const nurse = await addNurse();
  await nurse.call('updateProfile', { body: { photoUrl: await uploadPhoto(nurse) } });
  rmSync(join(env.DATA_DIR, 'photos'), { recursive: true });

  for (const [name, message] of [
    ['nurse-scheduling.sqlite', 'is the database itself'],
    ['absent/backup.tar.gz', 'There is no folder'],
    ['.', 'is a folder'],
    ['backup.tar.gz', 'lacks 1 photo'],
  ]) {
    expect(await runCommand(['backup', join(env.DATA_DIR, name)], env)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(message),
    });
  }
});

test.each([
  [['serve'], { DATA_DIR: 'package.json' }, 'Check DATA_DIR'],
  [['serve'], { TRUST_PROXY: 'true' }, 'TRUST_PROXY must list'],
  [['serve'], { PORT: 'eighty' }, 'PORT must be a whole number'],
  [['serve'], { DATABASE_URL: 'mysql://127.0.0.1/x' }, 'DATABASE_URL must start with postgres://'],
  [['serve'], { S3_BUCKET_URL: 'http://127.0.0.1/bucket' }, 'needs S3_ACCESS_KEY_ID'],
  [['coordinator', '12345'], {}, 'not a Vietnamese mobile number'],
  [['backup', 'out.tar.gz'], {}, 'There is no database at'],
  [['restore', 'package.json'], {}, 'is damaged, or is not a backup'],
  [['restore', 'absent.tar.gz'], {}, 'no such file'],
])('%j with %j says what is wrong, with no stack trace', async (args, env, message) => {
  const { exitCode, stderr } = await runCommand(args, { DATA_DIR: scratchFolder(), ...env });
  expect(exitCode).toBe(1);
  expect(stderr).toContain(message);
  expect(stderr).not.toMatch(/^\s+at /m);
});
