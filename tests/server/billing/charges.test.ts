import { expect, test } from 'vitest';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { billedCompany, daily } from './support';

const adding = (sessions, fields) =>
  sessions.map((session) => ({ kind: 'add', ...session, ...fields }));

test('1,000,000 for three is charged by thirds as they are cancelled', async () => {
  const { account, cancel, sessions } = await billedCompany(1_000_000, 3);
  const charged = [(await account()).charged];
  for (const session of sessions) charged.push((await cancel(session).then(account)).charged);
  expect(charged).toEqual([1_000_000, 666_667, 333_333, 0]);
});

test('a discount is part of the price, so four done of ten cost 720,000', async () => {
  const { coordinator, addCustomer, addNurse, doSession } = await company();
  const [nurse, params] = [await addNurse(), await addCustomer()];
  await coordinator.call('setPrices', {
    body: { prices: [{ service: 'newborn_bath', price: 200_000, per: 'session' }] },
  });
  const pricing = {
    adjustment: { amount: -200_000, reason: 'Khách cũ' },
    deposit: { amount: 1_000_000, method: 'transfer' },
  };
  const body = { visits: adding(daily(10), { nurseId: nurse.id }), pricing };
  expect((await coordinator.call('previewChange', { params, body })).quote).toEqual({
    prices: [{ service: 'newborn_bath', price: 2_000_000 }],
    balanceBefore: 0,
    charge: 1_800_000,
    balance: 800_000,
  });
  await coordinator.call('applyChange', { params, body });
  await coordinator.call('setPrices', { body: { prices: [] } });

  const { items } = await coordinator.call('listSessions', { query: { customerId: params.id } });
  for (const session of items.slice(0, 4)) await doSession(nurse, session);
  const { quote } = await coordinator.call('previewAccount', { params, body: { cancel: true } });
  await coordinator.call('cancelCustomer', { params });
  expect(quote.balance).toBe(-280_000);
  expect(await coordinator.call('getCustomerAccount', { params })).toMatchObject({
    charged: 720_000,
    paid: 1_000_000,
    balance: -280_000,
  });
});

test('sessions used before an import stay charged when the rest are cancelled', async () => {
  const { coordinator, db, params, sessions, account } = await billedCompany(0, 3);
  await db.updateTable('packages').set({ usedBefore: 7 }).execute();
  const body = { price: 2_000_000, reason: 'Giá cũ' };
  await coordinator.call('setPackagePrice', { params: { id: sessions[0].packageId }, body });
  await coordinator.call('cancelCustomer', { params });
  expect((await account()).charged).toBe(1_400_000);
});

test('a make-up costs nothing, and an extension the same unit', async () => {
  const { coordinator, params, sessions, miss, change, account } = await billedCompany();
  await miss(sessions[0]);
  await change({ visits: adding(daily(1, { from: '2027-01-20' }), { makeUpFor: sessions[0].id }) });
  await change({
    visits: adding(daily(5, { from: '2027-01-21' }), { packageId: sessions[0].packageId }),
  });
  expect((await account()).charged).toBe(3_000_000);
  expect((await coordinator.call('listPackages', { params })).items).toMatchObject([
    { count: 15, price: 3_000_000 },
  ]);
});

test('an extension at its own price leaves the earlier sessions’ unit alone', async () => {
  const { sessions, cancel, change, account } = await billedCompany();
  const visits = adding(daily(5, { from: '2027-01-21' }), { packageId: sessions[0].packageId });
  await change({ visits, pricing: { prices: [{ service: 'newborn_bath', price: 500_000 }] } });
  await cancel(sessions[0]);
  expect((await account()).charges.map(({ charged }) => charged)).toEqual([1_800_000, 500_000]);
});

test('a discount on several services is split in proportion, and an hourly price follows the length', async () => {
  const { coordinator, addCustomer } = await company();
  const params = await addCustomer();
  await coordinator.call('setPrices', {
    body: { prices: [{ service: 'postpartum_care', price: 400_000, per: 'hour' }] },
  });
  const visits = adding([
    newSession('09:00'),
    newSession('10:00', { service: 'postpartum_care', durationMin: 90 }),
  ]);
  const prices = [{ service: 'newborn_bath', price: 300_000 }];
  const discounted = (amount) => ({
    params,
    body: { visits, pricing: { prices, adjustment: { amount, reason: 'Gói' } } },
  });
  expect((await coordinator.attempt('applyChange', discounted(-1_000_000))).status).toBe(422);

  await coordinator.call('applyChange', discounted(-100_000));
  const { charges } = await coordinator.call('getCustomerAccount', { params });
  expect(charges.map(({ price }) => price)).toEqual([266_667, 533_333]);
});

test('a missed session is paid for unless it is forgiven, and again once it is made up after all', async () => {
  const { coordinator, params, sessions, miss, change, account } = await billedCompany();
  for (const session of sessions.slice(0, 3)) await miss(session);
  await coordinator.call('waiveMakeUp', { params: sessions[0] });
  await coordinator.call('waiveMakeUp', { params: sessions[1], body: { forgive: true } });
  expect((await account()).charged).toBe(1_800_000);

  await coordinator.call('cancelCustomer', { params, body: { forgive: true } });
  expect((await account()).charged).toBe(200_000);
  await change({ visits: adding(daily(1, { from: '2027-01-20' }), { makeUpFor: sessions[1].id }) });
  expect((await account()).charged).toBe(400_000);
});

test('an extra session from a held report is not charged until the office prices it', async () => {
  const { coordinator, nurse, sessions, doSession, account } = await billedCompany();
  await coordinator.call('setPrices', {
    body: { prices: [{ service: 'newborn_bath', price: 200_000, per: 'session' }] },
  });
  await doSession(nurse, sessions[0]);
  await nurse.call('holdReport', { params: sessions[0], body: { motherNotes: 'Mẹ ổn' } });
  const { items } = await coordinator.call('listAttention');
  const id = items.find(({ kind }) => kind === 'held_report').heldReportId;
  await coordinator.call('acceptHeldReport', { params: { id }, body: { placement: 'extra' } });
  const { charged, charges } = await account();
  expect([charged, charges[1].price]).toEqual([2_000_000, null]);

  const body = { price: 150_000, reason: 'Ca làm thêm' };
  await coordinator.call('setPackagePrice', { params: { id: charges[1].packageId }, body });
  expect((await account()).charged).toBe(2_150_000);
});

test('one price cannot stand for two services', async () => {
  const { coordinator, params } = await billedCompany();
  const sessions = [newSession('12:00'), newSession('13:00', { service: 'postpartum_care' })];
  const { body } = await coordinator.attempt('addSessions', {
    params,
    body: { sessions, price: 1 },
  });
  expect(body.errors).toEqual([{ field: 'price', code: 'invalid' }]);
});

test('money is not in use until there is a price, and only an owner prices a named package', async () => {
  const { coordinator, addCoordinator, addCustomer } = await company();
  const mai = await addCoordinator('Lê Thị Mai', { owner: false });
  const params = await addCustomer({ sessions: daily(1) });
  expect(
    (await mai.call('previewChange', { params, body: { visits: adding(daily(1)) } })).quote,
  ).toBeNull();
  expect((await mai.call('getBillingSettings')).inUse).toBe(false);

  const body = {
    name: 'Tắm bé',
    parts: [{ service: 'newborn_bath', count: 10, durationMin: 45, price: 2_000_000 }],
  };
  expect((await mai.attempt('addNamedPackage', { body })).status).toBe(403);
  const named = await coordinator.call('addNamedPackage', { body });
  expect((await mai.attempt('removeNamedPackage', { params: named })).status).toBe(403);
  expect((await mai.call('getBillingSettings')).inUse).toBe(true);
});
