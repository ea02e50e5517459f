import { expect, test } from 'vitest';
import { company } from '#tests/support/fixture';

const bath = { service: 'newborn_bath', count: 10, durationMin: 45 };
const care = { service: 'postpartum_care', count: 5, durationMin: 90 };
const body = { name: 'Mẹ và bé 10 buổi', parts: [bath, care] };

test('the company lists, changes and stops selling a named package', async () => {
  const { coordinator } = await company();
  const listed = async () => (await coordinator.call('listNamedPackages')).items;

  const added = await coordinator.call('addNamedPackage', { body });
  expect(await listed()).toEqual([{ ...body, id: added.id, version: 1 }]);

  const change = { params: added, body: { parts: [care, bath], version: 1 } };
  await coordinator.call('updateNamedPackage', change);
  expect(await listed()).toMatchObject([{ name: body.name, parts: [care, bath] }]);
  expect((await coordinator.attempt('updateNamedPackage', change)).body.code).toBe('stale');

  await coordinator.call('removeNamedPackage', { params: added });
  expect(await listed()).toEqual([]);
});

test('two packages cannot share a name', async () => {
  const { coordinator } = await company();
  await coordinator.call('addNamedPackage', { body });

  const again = { body: { ...body, name: 'mẹ và bé 10 buổi' } };
  expect((await coordinator.attempt('addNamedPackage', again)).body.code).toBe('duplicate');
});

test.each([
  ['names a service twice', bath, 'parts.1.service'],
  ['has more sessions than one booking may', { ...care, count: 391 }, 'parts.1.count'],
  ['takes more than a day', { ...care, durationMin: 1_400 }, 'parts.1.durationMin'],
])('a package that %s is refused', async (_, second, field) => {
  const { coordinator } = await company();

  const answer = await coordinator.attempt('addNamedPackage', {
    body: { ...body, parts: [bath, second] },
  });
  expect(answer.body.errors).toMatchObject([{ field }]);
});
