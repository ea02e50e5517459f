import { expect, test } from 'vitest';
import { describeItem } from '#lib/attention/describe';
import { MINUTE } from '#lib/time/vietnam-time';
import { runIfDue } from '#services/server/core/job-runner';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { pushingCompany } from '../push/pushing-company';

async function troublesOf(coordinator) {
  const { items } = await coordinator.call('listAttention');
  return items.filter(({ kind }) => kind === 'server_trouble');
}

test('a disk that runs low is on Today, with what is left and what to do', async () => {
  const space = { freeBytes: 11e9, totalBytes: 100e9 };
  const { coordinator, clock } = await company({ services: { diskSpace: async () => space } });
  expect(await troublesOf(coordinator)).toEqual([]);

  space.freeBytes = 2_550 * 1024 ** 2;
  const items = await troublesOf(coordinator);
  expect(items.map((item) => describeItem(item, clock.now(), 'en'))).toEqual([
    {
      title: 'The server’s disk is nearly full',
      detail: expect.stringMatching(/^2.5 GB free · .*larger disk/),
    },
  ]);
});

test('a job that hangs, or keeps failing, is on Today until it has run', async () => {
  const { coordinator, services, clock } = await company();
  const job = (run) => ({ name: 'tidy', everyMs: MINUTE, run });
  await new Promise(
    (started) =>
      void runIfDue(
        services,
        job(() => new Promise(started)),
      ),
  );
  expect(await troublesOf(coordinator)).toEqual([]);
  clock.advance(16 * MINUTE);
  expect(await troublesOf(coordinator)).toMatchObject([
    { trouble: 'job_stuck', reference: 'tidy' },
  ]);

  const counts = [];
  for (let turn = 0; turn < 3; turn++) {
    await expect(
      runIfDue(
        services,
        job(() => Promise.reject(new Error('no'))),
      ),
    ).rejects.toThrow();
    counts.push((await troublesOf(coordinator)).length);
    clock.advance(3 * MINUTE);
  }
  expect(counts).toEqual([0, 0, 1]);
  await runIfDue(
    services,
    job(() => Promise.resolve()),
  );
  expect(await troublesOf(coordinator)).toEqual([]);
});

test('pushes that keep failing are on Today until one gets through', async () => {
  const { coordinator, addNurseWithPhone, addCustomer, fcm, flush, clock } = await pushingCompany();
  await addNurseWithPhone('lan');
  await addCustomer({ sessions: [newSession('2027-02-01 09:00')], publish: true });
  fcm.onMessage = () => 'QUOTA_EXCEEDED';
  for (let attempt = 0; attempt < 3; attempt++) {
    expect(await troublesOf(coordinator)).toEqual([]);
    await flush();
    clock.advance(10 * MINUTE);
  }
  expect(await troublesOf(coordinator)).toMatchObject([{ trouble: 'pushes_failing' }]);

  fcm.onMessage = () => undefined;
  await flush();
  expect(await troublesOf(coordinator)).toEqual([]);
});
