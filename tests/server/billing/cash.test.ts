import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { billedCompany } from './support';

async function askedCompany() {
  const server = await billedCompany();
  const { coordinator, nurse, params, sessions } = server;
  const sessionId = sessions[0].id;
  await coordinator.call('askToCollect', { params, body: { sessionId, amount: 800_000 } });
  return {
    ...server,
    receipt: { id: randomUUID(), sessionId, amount: 800_000 },
    herCash: async (who = nurse) => (await who.call('getAgenda')).cash,
  };
}

test('only the session’s nurse sees the sum, which falls as the family pays in other ways', async () => {
  const { coordinator, addNurse, sessions, herCash, pay } = await askedCompany();
  const colleague = await addNurse();
  await coordinator.call('assignSession', { params: sessions[1], body: { nurseId: colleague.id } });
  expect((await herCash(colleague)).asked).toEqual([]);

  await pay(300_000, { method: 'transfer' });
  expect((await herCash()).asked).toEqual([
    { sessionId: sessions[0].id, amount: 500_000, qr: null },
  ]);
  await pay(500_000);
  expect((await herCash()).asked).toEqual([]);
});

test('cash counts once, after its session has changed hands twice and been cancelled, and its nurse has left', async () => {
  const { coordinator, nurse, addNurse, sessions, receipt, cancel, account } = await askedCompany();
  for (const { id } of [await addNurse(), await addNurse()])
    await coordinator.call('assignCustomer', {
      params: { id: sessions[0].customerId },
      body: { nurseId: id },
    });
  await cancel(sessions[0]);
  await coordinator.call('deactivateNurse', { params: nurse });

  await Promise.all([1, 2].map(() => nurse.call('receiveCash', { body: receipt })));
  expect(await account()).toMatchObject({ paid: 800_000, collection: null });
});

test('a nurse who never had the family cannot pay for it', async () => {
  const { addNurse, receipt } = await askedCompany();
  expect((await (await addNurse()).attempt('receiveCash', { body: receipt })).status).toBe(404);
});

test('she and the office see the same cash, through hand-ins and voids', async () => {
  const { coordinator, nurse, receipt, herCash } = await askedCompany();
  const both = async () => [
    (await herCash()).inHand,
    (await coordinator.call('getNurseCash', { params: nurse })).inHand,
  ];
  const handIn = (amount) => coordinator.attempt('addHandIn', { params: nurse, body: { amount } });
  await nurse.call('receiveCash', { body: receipt });
  expect(await both()).toEqual([800_000, 800_000]);

  const answers = await Promise.all([handIn(500_000), handIn(500_000)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 422]);
  expect(await both()).toEqual([300_000, 300_000]);

  const body = { reason: 'Ghi nhầm' };
  await coordinator.call('voidHandIn', {
    params: answers.find(({ status }) => status === 201).body,
    body,
  });
  await coordinator.call('voidPayment', { params: receipt, body });
  await nurse.call('receiveCash', { body: receipt });
  expect(await both()).toEqual([0, 0]);
  expect((await coordinator.call('listCashHolders')).items).toEqual([]);
});
