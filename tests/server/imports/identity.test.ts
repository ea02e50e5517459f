import { expect, test } from 'vitest';
import { describeDifference } from '#lib/imports/explain';
import { releaseImportNotices } from '#services/server/imports/held-notices';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';
import { csvOf, customerRows } from '#tests/support/sheets';

const PHONE = { 'Số điện thoại': '0912345678' };
const CARE = { 'Dịch vụ': 'Chăm mẹ', Giờ: '10h30' };
const NO_SCHEDULE = { 'Ngày bắt đầu': '', Giờ: '', 'Số buổi': '' };

/** A company whose imports are all of rows with one phone, unless a row says otherwise. */
async function office() {
  const server = await company();
  const { coordinator } = server;
  const send = (rows, query) =>
    coordinator.call('importCustomers', {
      file: csvOf(customerRows(rows.map((row) => ({ ...PHONE, ...row })))),
      query,
    });
  async function stored() {
    const { items } = await coordinator.call('listCustomers');
    for (const customer of items)
      customer.packages = (await coordinator.call('listPackages', { params: customer })).items;
    return items;
  }
  return {
    ...server,
    stored,
    preview: send,
    importAll: (rows, query) => send(rows, { commit: true, ...query }),
  };
}

test.each([
  [
    'on two rows',
    [{}, { ...CARE, 'Tên mẹ': 'chị TRAN THU HA', 'Số điện thoại': '+84 912 345 678' }],
  ],
  ['in one cell', [{ 'Dịch vụ': 'Tắm bé + chăm mẹ' }]],
])('bath and mother care %s are one customer with two packages, once', async (_, rows) => {
  const { importAll, stored } = await office();
  expect(await importAll(rows)).toMatchObject({ created: rows.length, problems: [] });
  expect(await importAll(rows)).toMatchObject({ created: 0, skipped: rows.length, problems: [] });
  expect(await stored()).toMatchObject([
    {
      motherName: 'Trần Thu Hà',
      packages: [
        { service: 'newborn_bath', time: '09:30', count: 3 },
        { service: 'postpartum_care', time: '10:30', count: 3 },
      ],
    },
  ]);
});

test('sisters who share a phone are two, also where only an accent tells them apart', async () => {
  const { importAll, stored } = await office();
  const result = await importAll([{ 'Tên mẹ': 'Lê Thị Thúy' }, { 'Tên mẹ': 'Lê Thị Thủy' }]);
  expect(result.warnings).toMatchObject([{ row: 3, code: 'same_phone', names: ['Lê Thị Thúy'] }]);
  expect((await importAll([{ 'Tên mẹ': 'Lê Thị Thuý' }])).skipped).toBe(1);
  expect(await stored()).toHaveLength(2);
});

test('a customer is known by her second number too', async () => {
  const { importAll, stored } = await office();
  await importAll([{ 'Số điện thoại': '0912 345 678 - 0987 000 007 (chồng)' }]);
  await importAll([{ ...CARE, 'Số điện thoại': '0987000007' }]);
  expect(await stored()).toMatchObject([
    { phone: '0912345678', contactPhone: '0987000007', contactName: 'chồng', packages: [{}, {}] },
  ]);
});

test('a corrected start date is a problem that shows what differs, until it is marked as a renewal', async () => {
  const { importAll, stored } = await office();
  await importAll([{}]);
  const [{ id }] = await stored();
  const corrected = [{ 'Ngày bắt đầu': '9/1/2027', 'Địa chỉ': '9 Lê Lợi' }];

  const { created, problems } = await importAll(corrected);
  expect([created, problems]).toMatchObject([0, [{ code: 'still_booked', customerId: id }]]);
  expect(problems[0].differences.map((difference) => describeDifference(difference, 'vi'))).toEqual(
    ['Ngày bắt đầu: 07/01/2027 → 09/01/2027', 'Địa chỉ: 12 Cao Thắng, hẻm 3 → 9 Lê Lợi'],
  );

  expect(await importAll(corrected, { renewals: '0:2' })).toMatchObject({
    created: 1,
    warnings: [{ code: 'known_customer' }, { code: 'booking', check: { familyBusy: true } }],
  });
  expect((await importAll(corrected, { renewals: '0:2' })).skipped).toBe(1);
  expect(await stored()).toMatchObject([{ address: '12 Cao Thắng, hẻm 3', packages: [{}, {}] }]);
});

test('a second package of one service in a file needs the renewal column', async () => {
  const { preview, importAll, stored } = await office();
  const later = { 'Ngày bắt đầu': '20/1/2027' };
  expect((await preview([{}, later])).problems).toMatchObject([
    { row: 3, code: 'second_package', otherRow: 2 },
  ]);
  const marked = [{ 'Gia hạn': '' }, { ...later, 'Gia hạn': 'x' }];
  expect((await importAll(marked)).created).toBe(2);
  expect(await importAll(marked)).toMatchObject({ skipped: 2, problems: [], warnings: [] });
  expect(await stored()).toMatchObject([{ packages: [{}, {}] }]);
});

test('a schedule that is filled in later joins her record, and so does one after her last session', async () => {
  const { importAll, stored, clock } = await office();
  await importAll([NO_SCHEDULE]);
  expect(await importAll([{}])).toMatchObject({
    created: 1,
    warnings: [{ code: 'known_customer' }],
  });
  clock.set(at('2027-01-12 09:00'));
  expect((await importAll([{ 'Ngày bắt đầu': '14/1/2027' }])).created).toBe(1);
  expect(await stored()).toMatchObject([{ packages: [{}, {}] }]);
});

test('a skipped row says what it would have changed', async () => {
  const { importAll, addNurse } = await office();
  const nurse = await addNurse();
  await importAll([{}]);
  const differences = [
    { field: 'clock', stored: '09:30', inFile: '14:00' },
    { field: 'nurse', stored: '', inFile: nurse.fullName },
  ];
  expect(await importAll([{ Giờ: '14h', 'Điều dưỡng': 'Lan' }])).toMatchObject({
    skipped: 1,
    warnings: [{ code: 'differs', differences }],
  });
});

test.each([
  ['on two rows', [{}, { 'Tên bé': 'Na' }], 1],
  ['in one cell', [{ 'Tên bé': 'Bông & Na' }], 1],
  ['with a bath each', [{}, { 'Tên bé': 'Na', Giờ: '10h30' }], 2],
])('twins %s are one customer with two babies', async (_, rows, packages) => {
  const { importAll, stored } = await office();
  expect(await importAll(rows)).toMatchObject({ problems: [], warnings: [] });
  expect(await importAll(rows)).toMatchObject({ created: 0, problems: [], warnings: [] });
  expect(await stored()).toMatchObject([
    {
      babyName: 'Bông',
      otherBabies: [{ babyName: 'Na', babyBirthDate: '2026-12-28' }],
      visitsTotal: packages * 3,
    },
  ]);
});

test.each([
  ['on a row of her own', [{}, { 'Tên bé': 'Na' }]],
  ['in her sister’s cell', [{ 'Tên bé': 'Bông & Na' }]],
])('a twin %s joins a known customer once, and books nothing again', async (_, rows) => {
  const { importAll, stored } = await office();
  await importAll([{}]);

  expect(await importAll(rows)).toMatchObject({
    created: 1,
    problems: [],
    warnings: [{ code: 'twin_added' }],
  });
  expect(await importAll(rows)).toMatchObject({ created: 0, problems: [], warnings: [] });
  expect(await stored()).toMatchObject([
    {
      babyName: 'Bông',
      otherBabies: [{ babyName: 'Na', babyBirthDate: '2026-12-28' }],
      visitsTotal: 3,
    },
  ]);
});

test.each([
  ['a corrected name', [{ 'Tên bé': 'Na' }]],
  ['an older child', [{}, { 'Tên bé': 'Na', 'Ngày sinh bé': '1/3/2025' }]],
])('%s is shown as a difference, and makes no twin', async (_, rows) => {
  const { importAll, stored } = await office();
  await importAll([{}]);

  expect(await importAll(rows)).toMatchObject({ created: 0, warnings: [{ code: 'differs' }] });
  expect(await stored()).toMatchObject([{ babyName: 'Bông', otherBabies: [] }]);
});

test('a twin’s row falls with the row whose package it shares', async () => {
  const { importAll, addNurse, stored } = await office();
  await addNurse();
  const hers = { 'Điều dưỡng': 'Lan' };
  const other = { ...hers, 'Số điện thoại': '0912000001' };
  const { problems } = await importAll([other, hers, { ...hers, 'Tên bé': 'Na' }]);
  expect(problems).toMatchObject([{ code: 'overlap' }, { code: 'shares_bad_row', otherRow: 3 }]);
  expect(await stored()).toHaveLength(1);
});

test('an export brings her packages, her contact and a baby out of care to another company', async () => {
  const [{ importAll, coordinator }, other] = [await office(), await office()];
  const her = {
    'Tên bé': 'Bông & Na',
    'Bé đã ngừng chăm sóc': '2: nằm viện',
    'SĐT 2': '+82 10 5550 0123',
  };
  await importAll([
    { ...her, 'Gia hạn': '' },
    { ...her, ...CARE },
    { ...her, Giờ: '16h', 'Gia hạn': 'x' },
  ]);
  const file = await coordinator.call('exportRecords', {
    params: { kind: 'customers' },
    query: { format: 'csv' },
  });

  const request = { file, query: { commit: true } };
  expect(await coordinator.call('importCustomers', request)).toMatchObject({
    skipped: 3,
    problems: [],
  });
  await other.coordinator.call('importCustomers', request);
  expect(await other.stored()).toMatchObject([
    {
      babyAway: null,
      otherBabies: [{ babyName: 'Na', babyAway: 'in_hospital' }],
      contactPhone: '+821055500123',
      visitsTotal: 9,
    },
  ]);
});

async function erase({ coordinator, stored }) {
  const [customer] = await stored();
  await coordinator.call('cancelCustomer', { params: customer, body: { reason: 'Đổi ý' } });
  await coordinator.call('eraseFamily', { params: customer });
}

test('an erased customer does not come back unnoticed from the old file', async () => {
  const server = await office();
  await server.importAll([{}]);
  await erase(server);
  expect(await server.importAll([{}])).toMatchObject({
    created: 0,
    problems: [{ code: 'erased' }],
  });
  expect((await server.importAll([{}], { renewals: '0:2' })).created).toBe(1);
});

test('nor does one without a schedule, or one erased after the preview', async () => {
  const server = await office();
  await server.importAll([NO_SCHEDULE]);
  const { runId } = await server.preview([{}]);
  await erase(server);
  expect(await server.coordinator.call('continueImport', { params: { runId } })).toMatchObject({
    created: 0,
    problems: [{ code: 'erased' }],
  });
  expect((await server.preview([NO_SCHEDULE])).warnings).toMatchObject([{ code: 'maybe_erased' }]);
});

test('the preview shows all that will be stored, for any row', async () => {
  const { coordinator } = await office();
  const rows = Array.from({ length: 30 }, (_, index) => ({
    'Ghi chú': `Cổng ${index}`,
    Nguồn: '1',
  }));
  const { runId, sheets } = await coordinator.call('importCustomers', {
    file: csvOf(customerRows(rows)),
  });
  expect(sheets[0].ignoredColumns).toEqual(['Nguồn']);
  const find = (query) => coordinator.call('listImportRows', { params: { runId }, query });
  expect(await find({ offset: 29 })).toMatchObject({ total: 30, items: [{ row: 31 }] });
  expect((await find({ q: '30' })).items).toMatchObject([
    {
      phone: '0912345706',
      customer: {
        address: '12 Cao Thắng, hẻm 3',
        notes: 'Cổng 28',
        babies: [{ babyName: 'Bông', babyBirthDate: '2026-12-28' }],
      },
      packages: [{ service: 'newborn_bath', firstDay: '2027-01-07', count: 3 }],
    },
  ]);
});

test('a nurse is told of what was booked even if the import never goes on', async () => {
  const { coordinator, addNurse, notices, services, clock } = await office();
  const nurse = await addNurse();
  const file = csvOf(
    customerRows(['8h', '10h', '14h'].map((Giờ) => ({ Giờ, 'Điều dưỡng': 'Lan' }))),
  );
  const params = await coordinator.call('importCustomers', { file });
  for (let slice = 0; slice < 2; slice++)
    await coordinator.call('continueImport', { params, query: { limit: 1 } });
  expect(await releaseImportNotices.hasWork(services)).toBe(false);

  clock.set(services.clock() + 20_000);
  expect(await releaseImportNotices.hasWork(services)).toBe(true);
  await releaseImportNotices.run(services);
  expect(await notices()).toMatchObject([{ nurseId: nurse.id, count: 6 }]);
});
