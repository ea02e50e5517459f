import { expect, test } from 'vitest';
import { packageAfter } from '#lib/packages/typed-package';
import { newSession } from '#tests/support/company';
import { companyWithCustomer } from '../booking/customer';

const on = (days, clock = '09:00', fields = {}) =>
  days.map((day) => newSession(`2027-01-${day} ${clock}`, fields));
const adding = (sessions, fields) =>
  sessions.map((session) => ({ kind: 'add', ...session, ...fields }));

test('a booking of two services makes two packages, and is answered whole', async () => {
  const care = { service: 'postpartum_care', durationMin: 90 };
  const { sessions, packagesNow } = await companyWithCustomer([
    ...on([11, 12, 13, 14, 15, 16, 18]),
    ...on([11, 13, 15], '10:00', care),
  ]);

  const packages = await packagesNow();
  expect(packages).toMatchObject([
    { service: 'newborn_bath', weekdays: [1, 2, 3, 4, 5, 6], time: '09:00', count: 7, price: null },
    { ...care, weekdays: [1, 3, 5], time: '10:00', count: 3 },
  ]);
  expect(sessions).toHaveLength(10);
  for (const { packageId, service } of sessions)
    expect(packages.find(({ id }) => id === packageId).service).toBe(service);
});

test('a pattern that is given is kept, whatever its sessions suggest', async () => {
  const { apply, packagesNow } = await companyWithCustomer([]);
  const pattern = { weekdays: [1, 3, 5], time: '08:00', durationMin: 45 };

  await apply({ visits: adding(on([11])), patterns: [pattern] });
  expect(await packagesNow()).toMatchObject([{ ...pattern, count: 1 }]);
});

test('only an extension changes the count bought', async () => {
  const { coordinator, nurse, clock, sessions, apply, packagesNow } = await companyWithCustomer(
    on([11, 12, 13]),
  );
  const [missed, cancelled] = sessions;
  const [before] = await packagesNow();
  clock.set(missed.startAt);
  await nurse.call('missSession', { params: missed, body: { missedReason: 'Vắng nhà' } });
  await coordinator.call('cancelSession', { params: cancelled });
  await apply({ visits: adding(on([17], '15:00'), { makeUpFor: missed.id }) });
  expect(await packagesNow()).toEqual([before]);

  await apply({ visits: adding(on([18, 19]), { packageId: before.id }) });
  expect(await packagesNow()).toEqual([{ ...before, count: 5 }]);
});

test('another customer’s package cannot be given a pattern', async () => {
  const { addCustomer, apply } = await companyWithCustomer([]);
  const [{ packageId }] = (await addCustomer({ sessions: on([11]) })).sessions;
  const patterns = [{ packageId, weekdays: [1], time: '08:00', durationMin: 45 }];

  expect((await apply({ visits: adding(on([12])), patterns })).body.errors).toEqual([
    { field: 'patterns.0.packageId', code: 'invalid' },
  ]);
});

test('with its only Wednesday cancelled, a package is still extended from Monday to Saturday', async () => {
  const world = await companyWithCustomer(on([11, 12, 13, 14, 15, 16, 18]));
  await world.coordinator.call('cancelSession', { params: world.sessions[2] });
  const [bought] = await world.packagesNow();
  const options = { today: '2027-01-05', closures: [], single: false };

  expect(packageAfter(bought, await world.sessionsNow(), options)).toMatchObject({
    day: '2027-01-19',
    weekdays: [1, 2, 3, 4, 5, 6],
  });
});
