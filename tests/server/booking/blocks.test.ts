import { expect, test } from 'vitest';
import { newSession } from '#tests/support/company';
import { dailyBaths } from '#tests/support/packages';
import { companyWithCustomer, update } from './customer';

async function blockedAfterOne() {
  const world = await companyWithCustomer(dailyBaths('2027-01-06', 3));
  const { coordinator, nurse, customer, sessions } = world;
  await world.doSession(nurse, sessions[0]);
  const body = { nurseId: nurse.id, reason: 'Gia đình không muốn' };
  return { ...world, answer: await coordinator.attempt('addBlock', { params: customer, body }) };
}

test('she keeps the family until her sessions are handed over, and is never told why', async () => {
  const { answer, nurse, customer, sessions, addNurse, apply, customerNow } =
    await blockedAfterOne();
  const mai = await addNurse();

  expect(answer).toMatchObject({ status: 201, body: { nurseName: nurse.fullName } });
  expect((await nurse.attempt('getCustomer', { params: customer })).status).toBe(200);
  expect(JSON.stringify(await nurse.call('getAgenda'))).not.toContain('không muốn');

  await apply({ visits: sessions.slice(1).map((session) => update(session, { nurseId: mai.id })) });
  expect((await customerNow()).nurseId).toBe(mai.id);
  expect((await nurse.attempt('getCustomer', { params: customer })).status).toBe(404);
  expect((await nurse.call('getAgenda')).customers).toEqual([]);
});

test('no route books her there until the block is lifted', async () => {
  const { coordinator, nurse, customer, addNurse } = await blockedAfterOne();
  const mai = await addNurse();
  await coordinator.call('assignCustomer', { params: customer, body: { nurseId: mai.id } });
  const body = { nurseId: nurse.id };
  const requests = [
    [
      'addSessions',
      { params: customer, body: { ...body, sessions: [newSession('2027-01-20 09:00')] } },
    ],
    ['assignSession', { params: customer.sessions[1], body }],
    ['assignCustomer', { params: customer, body }],
    ['setMainNurse', { params: customer, body }],
  ];

  for (const [name, request] of requests)
    expect(await coordinator.attempt(name, request)).toMatchObject({
      status: 409,
      body: { code: 'blocked' },
    });
  await coordinator.call('removeBlock', { params: { id: customer.id, nurseId: nurse.id } });
  expect((await coordinator.call('listBlocks', { params: customer })).items).toEqual([]);
  for (const [name, request] of requests) await coordinator.call(name, request);
});
