import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DISTRICT_1, DISTRICT_3, newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

async function withNurses() {
  const setting = await company();
  const { addNurse, coordinator } = setting;
  const lan = await addNurse({ fullName: 'Lan' });
  const mai = await addNurse({ fullName: 'Mai' });
  const far = await addNurse({ fullName: 'Far', districts: [DISTRICT_1] });
  async function suggested(body) {
    const { items } = await coordinator.call('suggestNurses', { body });
    return items.map(({ nurseName, obstacles }) =>
      [nurseName, ...obstacles.map(({ code }) => code)].join(' '),
    );
  }
  return { ...setting, lan, mai, far, suggested };
}

test('a customer’s nurses come best first, and the rest with why not', async () => {
  const { addCustomer, coordinator, lan, mai } = await withNurses();
  await addCustomer({ nurse: lan, sessions: [newSession('2027-03-01 09:30')] });
  await addCustomer({ nurse: mai, sessions: [newSession('15:00')] });
  const { id } = await addCustomer({
    sessions: [newSession('09:00'), newSession('2027-03-01 09:00')],
  });

  const { items } = await coordinator.call('suggestNurses', { body: { customerId: id } });
  expect(items).toMatchObject([
    { nurseId: mai.id, obstacles: [], familiarity: 'none', addedKm: 0, visitsADay: 0.5 },
    {
      nurseId: lan.id,
      obstacles: [{ code: 'overlap', at: at('2027-03-01 09:00') }],
      addedKm: null,
    },
    { nurseName: 'Far', obstacles: [{ code: 'district', at: null }] },
  ]);
});

test('a visit does not clash with itself, at its old time or at a new one', async () => {
  const { addCustomer, lan, mai, suggested } = await withNurses();
  await addCustomer({ nurse: lan, sessions: [newSession('10:15')] });
  const { sessions } = await addCustomer({ nurse: mai, sessions: [newSession('09:00')] });
  const sessionIds = [sessions[0].id];
  expect(await suggested({ sessionIds })).toEqual(['Mai', 'Lan', 'Far district']);
  expect(await suggested({ sessionIds, sessions: [newSession('09:30')] })).toEqual([
    'Mai',
    'Lan overlap',
    'Far district',
  ]);
});

test('visits of a family that is not saved yet get suggestions too', async () => {
  const { addCustomer, lan, suggested } = await withNurses();
  await addCustomer({ nurse: lan, sessions: [newSession('08:00')] });
  const customer = { district: DISTRICT_3, service: 'newborn_bath' };
  expect(await suggested({ customer, sessions: [newSession('09:00')] })).toEqual([
    'Mai',
    'Lan ride',
    'Far district',
  ]);
});

test('a nurse from another district has her calendar checked once she is asked about', async () => {
  const { addCustomer, far, suggested } = await withNurses();
  await addCustomer({ nurse: far, sessions: [newSession('09:00')] });
  const { id } = await addCustomer({ sessions: [newSession('09:00')] });
  expect(await suggested({ customerId: id, nurseId: far.id })).toEqual(['Far overlap district']);
});

test('a question that names no one family is refused, and nurses may not ask', async () => {
  const { addCustomer, coordinator, lan } = await withNurses();
  const [one, two] = [
    await addCustomer({ sessions: [newSession('09:00')] }),
    await addCustomer({ sessions: [newSession('11:00')] }),
  ];
  const statusOf = async (body, client = coordinator) =>
    (await client.attempt('suggestNurses', { body })).status;
  expect(await statusOf({})).toBe(422);
  expect(await statusOf({ customer: { district: '999', service: 'newborn_bath' } })).toBe(422);
  expect(await statusOf({ sessionIds: [one.sessions[0].id, two.sessions[0].id] })).toBe(422);
  expect(await statusOf({ customerId: randomUUID() })).toBe(404);
  expect(await statusOf({ sessionIds: [one.sessions[0].id, randomUUID()] })).toBe(404);
  expect(await statusOf({ customerId: one.id }, lan)).toBe(403);
});
