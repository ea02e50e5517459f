import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { DAY, HOUR, MINUTE } from '#lib/time/vietnam-time';
import { dailyBackup } from '#services/server/backup/daily';
import { restore } from '#services/server/backup/restore';
import { runIfDue } from '#services/server/core/job-runner';
import { deleteDiscardedPhotos, discardPhotos } from '#services/server/photos/discard';
import { fakeBucket } from '#tests/support/fakes/buckets';
import { emptyServer } from '#tests/support/fixture';
import {
  installation,
  scratchFolder,
  withDatabase,
} from '#tests/support/processes/running-company';
import { at } from '#tests/support/server';
import { companyWithBackups } from './company-with-backups';

/** Restores into a new installation, and gives its photos by id. */
async function restoredPhotos(file, options?) {
  return withDatabase(await installation(), async (services) => {
    await restore(services, file, options);
    const rows = await services.db.selectFrom('photos').select('id').execute();
    const photos = rows.map(async ({ id }) => [id, await services.photoStore.get(id)]);
    return Object.fromEntries(await Promise.all(photos));
  });
}

test('each photo is stored and read once, any kept day restores whole, and an erased photo leaves with its last day', async () => {
  const { services, addNurse, portray, backUpDays, archives, shelved, inFolder } =
    await companyWithBackups();
  const [lan, mai] = [await addNurse(), await addNurse()];
  const [kept, erased] = [await portray(lan), await portray(mai)];
  const bytes = await services.photoStore.get(kept);
  await backUpDays(1);
  const later = await portray(mai);
  await discardPhotos(services.db).where('id', '=', erased).execute();
  await deleteDiscardedPhotos(services);
  const reads = vi.spyOn(services.photoStore, 'get');
  await backUpDays(2);

  expect(new Set(reads.mock.calls.flat())).toEqual(new Set([later]));
  expect(shelved()).toHaveLength(3);
  const [first, , last] = archives().map(inFolder);
  expect(await restoredPhotos(first)).toEqual({ [kept]: bytes, [erased]: bytes });
  expect(await restoredPhotos(last)).toEqual({ [kept]: bytes, [later]: bytes });

  await backUpDays(1);
  expect(archives()).toHaveLength(3);
  expect(shelved()).toHaveLength(2);
  expect(shelved().join()).not.toContain(erased);
});

test('a daily backup with a damaged photo is refused, unless the operator does without it', async () => {
  const { addNurse, portray, backUp, archives, shelved, inFolder } = await companyWithBackups();
  const id = await portray(await addNurse());
  await backUp();
  writeFileSync(inFolder(shelved()[0]), 'rot');

  const file = inFolder(archives()[0]);
  await expect(restoredPhotos(file)).rejects.toThrow('lacks 1 photo');
  expect(await restoredPhotos(file, { allowMissingPhotos: true })).toEqual({ [id]: null });
});

test('a clock that is a year ahead for a moment deletes no backup, and the next is not a year away', async () => {
  const { clock, backUp, backUpDays, archives } = await companyWithBackups();
  await backUpDays(3);
  const before = archives();
  clock.advance(365 * DAY);
  await backUp();
  clock.advance(MINUTE - 365 * DAY);
  await backUp();

  expect(archives()).toEqual([...before, 'daily-2027-01-08_2.tar.gz', 'daily-2028-01-08.tar.gz']);
  await backUpDays(3);
  expect(archives()).toEqual(['09', '10', '11'].map((day) => `daily-2027-01-${day}.tar.gz`));
});

test('another database leaves the folder alone: silently if it is empty, or else with a word on Today', async () => {
  const { env, backUp, archives, inFolder } = await companyWithBackups();
  await backUp();
  const contents = () => archives().map((name) => [name, readFileSync(inFolder(name))]);
  const good = contents();

  await runIfDue(
    (await emptyServer({ env: { BACKUP_DIR: env.BACKUP_DIR } })).services,
    dailyBackup,
  );
  const other = await companyWithBackups({ BACKUP_DIR: env.BACKUP_DIR });
  await expect(other.backUp()).rejects.toThrow('another company');

  expect(contents()).toEqual(good);
  expect(await other.troubles()).toMatchObject([{ trouble: 'backup_foreign' }]);
});

test('the first release’s daily archives are known as the company’s own, and age out', async () => {
  const released = 'tests/fixtures/release-1.0.0/backup.tar.gz';
  const env = { ...(await installation()), BACKUP_DIR: scratchFolder(), BACKUP_KEEP: '2' };
  await withDatabase(env, (services) => restore(services, released));
  for (const day of ['03', '04'])
    copyFileSync(released, join(env.BACKUP_DIR, `daily-2027-01-${day}.tar.gz`));

  await withDatabase(env, (services) =>
    runIfDue({ ...services, clock: () => Date.parse(at('07:00')) }, dailyBackup),
  );
  expect(readdirSync(env.BACKUP_DIR)).toEqual([
    'daily-2027-01-04.tar.gz',
    'daily-2027-01-05.tar.gz',
    'daily-photos',
  ]);
});

test('a stop ends a backup at once, leaves no partial file, and the next start tries again', async () => {
  const { services, addNurse, portray, backUp, archives, shelved, troubles } =
    await companyWithBackups();
  for (let count = 0; count < 3; count++) await portray(await addNurse());
  const stop = new AbortController();
  const { get } = services.photoStore;
  vi.spyOn(services.photoStore, 'get').mockImplementation((id) => {
    if (shelved().length > 0) stop.abort();
    return get(id);
  });

  await backUp(stop.signal);
  expect([archives(), shelved().length, await troubles()]).toEqual([[], 2, []]);
  await backUp();
  expect([archives(), shelved().length]).toEqual([['daily-2027-01-05.tar.gz'], 3]);
});

test('after a crash during a backup, the next try comes in a minute and clears what was left', async () => {
  const { services, clock, backUp, archives, inFolder } = await companyWithBackups();
  await new Promise((crashed) => {
    void runIfDue(services, { ...dailyBackup, run: () => new Promise(() => crashed(null)) });
  });
  writeFileSync(inFolder('daily-2027-01-05.tar.gz.1234.partial'), 'half');

  clock.advance(MINUTE);
  await backUp();
  expect(archives()).toEqual(['daily-2027-01-05.tar.gz']);
});

test('with no room it writes nothing and tells Today, until there is room', async () => {
  const space = { freeBytes: 1e6, totalBytes: 100e9 };
  const { clock, backUp, archives, troubles } = await companyWithBackups(
    {},
    { diskSpace: async () => space },
  );
  await expect(backUp()).rejects.toThrow('no room');
  expect(archives()).toEqual([]);
  expect((await troubles()).map(({ trouble }) => trouble).sort()).toEqual([
    'backup_no_room',
    'disk_low',
  ]);

  space.freeBytes = 50e9;
  clock.advance(10 * MINUTE);
  await backUp();
  expect([archives().length, await troubles()]).toEqual([1, []]);
  clock.advance(DAY + 7 * HOUR);
  expect(await troubles()).toMatchObject([{ trouble: 'backup_overdue' }]);
});

test('one 503 from S3 does not fail a backup, and a lasting failure keeps S3’s own code', async () => {
  const bucket = await fakeBucket();
  const { clock, addNurse, portray, backUp, shelved, troubles } = await companyWithBackups(
    bucket.env,
  );
  await portray(await addNurse());
  bucket.failure = 404;
  await expect(backUp()).rejects.toThrow('404 NoSuchBucket');
  expect(await troubles()).toMatchObject([
    { trouble: 'backup_failed', reference: 'daily-backup S3_404_NoSuchBucket' },
  ]);

  Object.assign(bucket, { failure: undefined, hiccups: 1 });
  clock.advance(10 * MINUTE);
  await backUp();
  expect([bucket.hiccups, shelved().length]).toEqual([0, 1]);
});
