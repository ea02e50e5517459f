import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { at } from '#tests/support/server';
import { threeSessions } from '../requests/support';

const SECRET = 'Bà nội khó tính, trả tiền trễ';

test('a log is dated, signed and newest first, and a slip can be removed', async () => {
  const { office, customer, lan, clock } = await threeSessions();
  const slip = await office('addCustomerLogEntry', customer, { text: 'Nhầm khách' });
  clock.advance(60_000);
  await office('addCustomerLogEntry', customer, { text: SECRET, followUpOn: '2027-01-08' });
  await office('addNurseLogEntry', lan, { text: 'Khách khen' });

  expect((await office('listCustomerLog', customer)).items).toMatchObject([
    { text: SECRET, authorName: 'Phạm Thu Hương', followUpOn: '2027-01-08' },
    { text: 'Nhầm khách', followUpOn: null },
  ]);
  await office('removeLogEntry', slip);
  expect((await office('listCustomerLog', customer)).items).toHaveLength(1);
  expect((await office('listNurseLog', lan)).items).toMatchObject([{ text: 'Khách khen' }]);
});

test('a nurse’s phone receives nothing of it, not even a sign that something changed', async () => {
  const { office, customer, lan } = await threeSessions();
  const etag = (await lan.attempt('getAgenda')).headers.get('etag');
  await office('addCustomerLogEntry', customer, { text: SECRET });
  await office('addNurseLogEntry', lan, { text: SECRET });

  expect((await lan.attempt('getAgenda', { headers: { 'if-none-match': etag } })).status).toBe(304);
  expect((await lan.attempt('listCustomerLog', { params: customer })).status).toBe(403);
  expect((await lan.attempt('listNurseLog', { params: lan })).status).toBe(403);
});

test('the log and the requests are exported with their customer, and erased with their subject', async () => {
  const { office, ask, customer, sessions, lan, db, coordinator } = await threeSessions();
  await office('addCustomerLogEntry', customer, { text: SECRET });
  await office('addNurseLogEntry', lan, { text: 'Đi trễ' });
  await ask(sessions[0], { kind: 'wrong_address', note: 'Số 21' });
  const files = unzipSync(await office('exportFamily', customer));
  const textOf = (name) => Buffer.from(files[name]).toString();
  expect(textOf('ho-so.html')).toContain(SECRET);
  expect(JSON.parse(textOf('family.json'))).toMatchObject({
    log: [{ text: SECRET }],
    requests: [{ note: 'Số 21' }],
  });

  await office('cancelCustomer', customer);
  await office('eraseFamily', customer);
  const rows = (table) => db.selectFrom(table).selectAll().execute();
  expect(await rows('requests')).toEqual([]);
  expect(await rows('logEntries')).toMatchObject([{ text: 'Đi trễ' }]);
  const late = await coordinator.attempt('addCustomerLogEntry', {
    params: customer,
    body: { text: 'x' },
  });
  expect(late.status).toBe(409);

  await office('deactivateNurse', lan);
  await office('eraseNurse', lan);
  expect(await rows('logEntries')).toEqual([]);
});

test('a follow-up comes up on its day in Vietnam, and stays until it is done or put off', async () => {
  const { office, today, customer, lan, clock } = await threeSessions();
  const body = { text: 'Gọi lại', followUpOn: '2027-01-06' };
  const entries = [
    await office('addCustomerLogEntry', customer, body),
    await office('addNurseLogEntry', lan, body),
  ];
  clock.set(at('2027-01-05 23:59'));
  expect(await today('follow_up')).toEqual([]);
  clock.set(at('2027-01-06 00:00'));
  expect(await today('follow_up')).toMatchObject([
    { subject: { kind: 'customer', id: customer.id, phone: customer.phone } },
    { subject: { kind: 'nurse', id: lan.id, name: lan.fullName } },
  ]);

  await office('changeFollowUp', entries[0], { done: true });
  await office('changeFollowUp', entries[1], { followUpOn: '2027-01-07' });
  expect(await today('follow_up')).toEqual([]);
  clock.set(at('2027-01-09 08:00'));
  expect(await today('follow_up')).toMatchObject([{ entryId: entries[1].id }]);
});
