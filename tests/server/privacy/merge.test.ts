import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { uploadPhoto } from '#tests/support/photos';
import { csvOf, customerRows } from '#tests/support/sheets';

const her = { motherName: 'Trần Thu Hà', phone: '0912345678' };

/** Two records of one mother, as 1.0.0 made of two rows. */
async function doubles(kept, other) {
  const server = await company();
  const nurse = await server.addNurse();
  const first = await server.addCustomer({
    ...her,
    nurse,
    sessions: [newSession('09:00')],
    ...kept,
  });
  const second = await server.addCustomer({
    ...her,
    nurse,
    sessions: [newSession('11:00')],
    ...other,
  });
  const { coordinator } = server;
  const merge = (otherId = second.id) =>
    coordinator.attempt('mergeCustomers', { params: first, body: { otherId } });
  const listed = async (operation, request = { params: first }) =>
    (await coordinator.call(operation, request)).items;
  return { ...server, nurse, first, second, merge, listed };
}

test('a merged customer has both records’ packages, notes and history, and the other is gone', async () => {
  const { coordinator, nurse, first, second, merge, listed, doSession } = await doubles(
    { notes: 'Cổng xanh' },
    { notes: 'Có chó', address: '9 Lê Lợi', contactPhone: '0987000007', contactName: 'Nam' },
  );
  await doSession(nurse, first.sessions[0]);
  await nurse.call('getAgenda');

  expect((await merge()).body).toMatchObject({
    address: first.address,
    notes: 'Cổng xanh\nCó chó',
    contactName: 'Nam',
    contactPhone: '0987000007',
    status: 'active',
    visitsDone: 1,
    visitsTotal: 2,
  });
  expect(await listed('listPackages')).toHaveLength(2);
  const history = await listed('listCustomerHistory');
  expect(history.filter(({ action }) => action === 'customer_created')).toHaveLength(2);
  expect(
    history.find(({ action }) => action === 'customers_merged').details.changes.address,
  ).toEqual(['9 Lê Lợi', first.address]);
  expect((await coordinator.attempt('getCustomer', { params: second })).status).toBe(404);
  expect(await listed('listCustomers', { query: { q: '0987 000 007' } })).toHaveLength(1);
  expect(await nurse.call('getAgenda')).toMatchObject({
    customers: [{ id: first.id }],
    sessions: [{ customerId: first.id }, { customerId: first.id }],
  });
});

test('a twin who had a record of her own keeps her readings and her alert', async () => {
  const { nurse, first, second, merge, listed, doSession } = await doubles(
    { babyName: 'Bông' },
    { babyName: 'Na' },
  );
  await doSession(nurse, first.sessions[0], { babyWeightG: 3_200 });
  await doSession(nurse, second.sessions[0], { babyWeightG: 2_700, babyTempC: 38.6 });

  expect((await merge()).body).toMatchObject({
    babyName: 'Bông',
    otherBabies: [{ babyName: 'Na' }],
  });
  expect(await listed('listSessions', { query: { customerId: first.id } })).toMatchObject([
    { babyWeightG: 3_200, otherBabies: [] },
    { babyWeightG: null, otherBabies: [{ babyWeightG: 2_700, babyTempC: 38.6 }] },
  ]);
  expect(await listed('listAlerts')).toMatchObject([{ findings: [{ kind: 'fever', baby: 1 }] }]);
});

test('a twin’s record is not merged while a phone may still report on her as its first baby', async () => {
  const { nurse, second, merge, doSession } = await doubles(
    { babyName: 'Bông' },
    { babyName: 'Na' },
  );
  expect((await merge()).body.errors).toEqual([{ field: 'otherId', code: 'baby_moved' }]);

  await doSession(nurse, second.sessions[0], { babyWeightG: 2_700 });
  expect((await merge()).status).toBe(200);
});

test('two open offers become one that covers both records’ sessions', async () => {
  const { coordinator, nurse, first, second, merge } = await doubles(
    { nurse: undefined },
    { nurse: undefined },
  );
  for (const params of [first, second]) await coordinator.call('publishOffer', { params });
  await merge();
  expect((await nurse.call('listOffers')).items).toMatchObject([{ sessions: [{}, {}] }]);
});

test('a nurse who was blocked on either record stays blocked', async () => {
  const { coordinator, addNurse, first, second, merge, db } = await doubles();
  const [one, other] = [await addNurse(), await addNurse()];
  for (const [params, { id }] of [
    [first, one],
    [second, one],
    [second, other],
  ])
    await coordinator.call('addBlock', { params, body: { nurseId: id, reason: 'Đến muộn' } });
  await merge();
  const blocks = await db.selectFrom('blocks').select('customerId').execute();
  expect(blocks).toEqual([{ customerId: first.id }, { customerId: first.id }]);
});

test('a merge is refused with herself, and while the other record has a held report', async () => {
  const { nurse, first, second, merge } = await doubles();
  expect((await merge(first.id)).status).toBe(422);
  await nurse.call('holdReport', { params: second.sessions[0], body: { motherNotes: 'Ghi muộn' } });
  expect((await merge()).body.code).toBe('wrong_status');
});

test('an imported row is still known after its record was merged away', async () => {
  const { coordinator, addCustomer } = await company();
  const request = { file: csvOf(customerRows([{}])), query: { commit: true } };
  await coordinator.call('importCustomers', request);
  const [{ id: otherId }] = (await coordinator.call('listCustomers')).items;
  await coordinator.call('mergeCustomers', { params: await addCustomer(her), body: { otherId } });
  expect(await coordinator.call('importCustomers', request)).toMatchObject({
    skipped: 1,
    problems: [],
  });
});

test('her copy has a page in Vietnamese, with no ids, that points out her other record', async () => {
  const { coordinator, nurse, first, doSession } = await doubles({
    babyName: 'Bông',
    notes: '<b>Cổng</b>',
  });
  const photoUrl = await uploadPhoto(nurse);
  await doSession(nurse, first.sessions[0], {
    babyWeightG: 3_200,
    motherNotes: 'Bé ngoan',
    photoUrl,
  });

  const page = String(
    await coordinator.call('exportFamily', { params: first, query: { format: 'page' } }),
  );
  for (const words of [
    'Trần Thu Hà',
    '05/01/2027, 09:00–10:00',
    '3.200 g',
    'Bé ngoan',
    'hồ sơ khác',
    'data:image/jpeg',
  ])
    expect(page).toContain(words);
  expect(page).not.toMatch(/<b>|[\da-f]{8}-[\da-f]{4}-/);

  const files = unzipSync(await coordinator.call('exportFamily', { params: first }));
  const [, photo] = /<img src="([^"]+)"/.exec(Buffer.from(files['ho-so.html']).toString());
  expect(files[photo]).toBeDefined();
});
