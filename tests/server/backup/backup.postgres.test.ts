import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { DAY } from '#lib/time/vietnam-time';
import { dailyBackup } from '#services/server/backup/daily';
import { runIfDue } from '#services/server/core/job-runner';
import { company } from '#tests/support/fixture';
import { uploadPhoto } from '#tests/support/photos';
import { contentsOf } from '#tests/support/processes/contents';
import { runCommand } from '#tests/support/processes/process';
import {
  installation,
  runningCompany,
  scratchFolder,
  withDatabase,
} from '#tests/support/processes/running-company';
import { damageIn, startWriteLoad } from '#tests/support/processes/write-load';

const onSqlite = async () => ({ DATA_DIR: scratchFolder(), BACKUP_KEEP: '0' });
const databases = [
  ['SQLite', onSqlite],
  ['PostgreSQL', installation],
];

async function succeed(args, env) {
  const result = await runCommand(args, env);
  expect(result).toMatchObject({ exitCode: 0, stderr: '' });
  return result.stdout;
}

function recordsAndPhotos(env) {
  return withDatabase(env, async ({ db, photoStore }) => {
    const { company, ...tables } = await contentsOf(db);
    const { epoch, ...settings } = JSON.parse(company[0]);
    const photos = await Promise.all(
      tables.photos.map((row) => photoStore.get(JSON.parse(row).id)),
    );
    return { epoch, kept: { settings, tables, photos } };
  });
}

test.each(databases)(
  'a backup of %s under load is whole, and survives the trip to PostgreSQL and back',
  async (_, install) => {
    const source = await runningCompany(await install());
    const nurse = await source.addNurse();
    const photoUrl = await uploadPhoto(nurse);
    await nurse.call('updateProfile', { body: { photoUrl } });
    const photo = await nurse.call('getPhoto', { params: { id: photoUrl.split('/').at(-1) } });
    const archives = [1, 2].map((number) => join(scratchFolder(), `${number}.tar.gz`));

    const load = startWriteLoad(source, { maxWrites: 1_200 });
    await load.reach(20);
    const beforeBackup = structuredClone(load.acknowledged);
    await succeed(['backup', archives[0]], source.env);
    expect(await load.stop()).toEqual([]);

    const [postgres, sqlite] = [await installation(), await onSqlite()];
    expect(await succeed(['restore', archives[0]], postgres)).toMatch(
      /Changes made after .* are gone/,
    );
    await succeed(['backup', archives[1]], postgres);
    await succeed(['restore', archives[1]], sqlite);

    const [original, there, back] = await Promise.all(
      [source.env, postgres, sqlite].map(recordsAndPhotos),
    );
    expect(back.kept).toEqual(there.kept);
    expect(original.kept.tables.sessions).toEqual(
      expect.arrayContaining(back.kept.tables.sessions),
    );
    expect(back.kept.photos).toEqual([photo]);
    expect(await withDatabase(sqlite, ({ db }) => damageIn(db, beforeBackup))).toEqual({
      lost: [],
      halfWritten: [],
    });
    expect(new Set([original.epoch, there.epoch, back.epoch]).size).toBe(3);
    expect([back.kept.tables.tokens, back.kept.tables.notices]).toEqual([[], []]);
    expect(back.kept.tables.users.map((user) => JSON.parse(user).codeHash)).toEqual([null, null]);
  },
);

test.each(databases)(
  'on %s a restore needs a stopped server, a whole archive and --force',
  async (_, install) => {
    const { env, server, addCustomer } = await runningCompany(await install());
    const [archive, damaged] = ['whole', 'damaged'].map((name) => join(scratchFolder(), name));
    await addCustomer({ motherName: 'Trước' });
    await succeed(['backup', archive], env);
    await addCustomer({ motherName: 'Sau' });
    const refusal = async (...args) => (await runCommand(['restore', ...args], env)).stderr;
    const names = () =>
      withDatabase(env, ({ db }) => db.selectFrom('customers').select('motherName').execute());

    expect(await refusal(archive, '--force')).toContain('The server is running');
    await server().stop();
    expect(await refusal(archive)).toContain('--force');
    const bytes = readFileSync(archive);
    for (const spoiled of [
      bytes.subarray(0, -4),
      bytes.map((byte, index) => (index === 500 ? byte ^ 1 : byte)),
    ]) {
      writeFileSync(damaged, spoiled);
      expect(await refusal(damaged, '--force')).toContain('is damaged');
    }
    expect(await names()).toHaveLength(2);

    await succeed(['restore', archive, '--force'], env);
    expect(await names()).toEqual([{ motherName: 'Trước' }]);
  },
);

test('of two processes one makes the daily backup, old ones go, and Settings shows the last', async () => {
  const BACKUP_DIR = scratchFolder();
  const { services, coordinator, clock } = await company({ env: { BACKUP_DIR, BACKUP_KEEP: '2' } });
  let runs = 0;
  const counted = { ...dailyBackup, run: (services) => (runs++, dailyBackup.run(services)) };
  for (let day = 0; day < 3; day++) {
    clock.advance(DAY);
    await Promise.all([runIfDue(services, counted), runIfDue({ ...services }, counted)]);
  }

  expect(runs).toBe(3);
  expect(readdirSync(BACKUP_DIR)).toEqual(['daily-2027-01-07.tar.gz', 'daily-2027-01-08.tar.gz']);
  expect(await coordinator.call('getBackupStatus')).toEqual({
    keptDays: 2,
    lastAt: new Date(clock.now()).toISOString(),
    failedAt: null,
    overdue: false,
  });
});
