import { expect, test } from 'vitest';
import { limits } from '#shared/limits';
import { explain } from '#lib/imports/explain';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';
import { csvOf, customerRows, xlsxOf, xlsxRecords } from '#tests/support/sheets';

const fileOf = (...changes) => csvOf(customerRows(changes));
const send = (coordinator, file, query) => coordinator.call('importCustomers', { file, query });
const importAll = (coordinator, file, query) => send(coordinator, file, { commit: true, ...query });
const customers = async (coordinator) => (await coordinator.call('listCustomers')).items;
const sessionsOf = async (coordinator, { id }) =>
  (await coordinator.call('listSessions', { query: { customerId: id } })).items;

test('a preview changes nothing, and the commit books the package around a closure', async () => {
  const { coordinator, addNurse, notices } = await company();
  const nurse = await addNurse();
  await coordinator.call('addClosure', {
    body: { name: 'Nghỉ', firstDay: '2027-01-08', lastDay: '2027-01-08' },
  });
  const file = fileOf({ 'Điều dưỡng': 'Ngọc Lan', Thứ: 'T2-T7', 'Thời lượng': '45' });

  expect(await send(coordinator, file)).toMatchObject({
    created: 1,
    sample: [{ name: 'Trần Thu Hà', nurseName: nurse.fullName, visits: { count: 3 } }],
  });
  expect(await customers(coordinator)).toEqual([]);

  expect(await importAll(coordinator, file)).toMatchObject({
    created: 1,
    skipped: 0,
    problems: [],
  });
  const [customer] = await customers(nurse);
  expect(customer).toMatchObject({ phone: '0912345678', status: 'active', nurseId: nurse.id });
  expect(await sessionsOf(nurse, customer)).toMatchObject(
    ['07', '09', '11'].map((day) => ({ startAt: at(`2027-01-${day} 09:30`), durationMin: 45 })),
  );
  expect(await notices()).toMatchObject([{ news: 'assigned', nurseId: nurse.id, count: 3 }]);
});

test('a row gets the booking form’s warnings, and a closure leaves no gap in a patient’s care', async () => {
  const { coordinator, addNurse } = await company();
  await addNurse({ availableDays: [1, 2, 3, 4, 5], skills: ['newborn_bath'] });
  await coordinator.call('addClosure', {
    body: { name: 'Tết', firstDay: '2027-02-04', lastDay: '2027-02-11' },
  });
  const beforeTet = { 'Ngày bắt đầu': '3/2/2027' };
  const file = fileOf(
    { 'Điều dưỡng': 'Lan', 'Dịch vụ': 'Chăm mẹ' },
    { ...beforeTet, 'Tên mẹ': 'Ông Ba', 'Dịch vụ': 'Bệnh viện', Giờ: '7h-19h' },
    beforeTet,
  );

  const { warnings } = await importAll(coordinator, file);
  expect(warnings).toMatchObject([
    { row: 2, code: 'booking', check: { dayOff: 'not_available', outsideSkills: true } },
    { row: 3, code: 'booking', check: { closure: 'Tết' }, at: at('2027-02-04 07:00') },
    { row: 4, code: 'closure_skipped', names: ['Tết'] },
  ]);
  expect(explain(warnings[1], 'vi')).toContain('Tết');
  const patient = (await customers(coordinator)).find(({ motherName }) => motherName === 'Ông Ba');
  expect(await sessionsOf(coordinator, patient)).toMatchObject(
    ['03', '04', '05'].map((day) => ({ startAt: at(`2027-02-${day} 07:00`), durationMin: 720 })),
  );
});

test('a nurse gets one push for all her families, however many batches they take', async () => {
  const { coordinator, addNurse, notices } = await company();
  const nurse = await addNurse();
  const rows = [16, 14, 12, 10, 8].map((hour) => ({
    Giờ: `${hour}h`,
    'Số buổi': '60',
    'Điều dưỡng': 'Lan',
  }));
  await importAll(coordinator, fileOf(...rows));
  expect(await notices()).toMatchObject([
    { nurseId: nurse.id, count: 300, startAt: Date.parse(at('2027-01-07 08:00')) },
  ]);
});

test('the preview finds the same problems as the commit, and a bad row leaves nothing behind', async () => {
  const { coordinator, addNurse, addCustomer } = await company();
  const nurse = await addNurse();
  await addNurse({ fullName: 'Trần Thị Lan' });
  await addCustomer({
    motherName: 'Lê Minh Anh',
    nurse,
    sessions: [newSession('2027-01-09 14:00')],
  });
  const hers = { 'Điều dưỡng': 'Ngọc Lan' };
  const file = fileOf(
    hers,
    { ...hers, 'Ngày bắt đầu': '9/1/2027', Giờ: '10h' },
    { ...hers, Giờ: '10h30' },
    { ...hers, Giờ: '14h30' },
    { 'Điều dưỡng': 'Lan' },
    { 'Ngày bắt đầu': '1/1/2027', 'Số buổi': '10' },
    { 'Số điện thoại': '12345', Quận: 'Hoàn Kiếm' },
    { 'Số điện thoại': '0912345678', ...hers },
    { 'Số điện thoại': '0912345678', Giờ: '16h' },
  );

  const previewed = await send(coordinator, file);
  expect(previewed).toMatchObject({
    created: 2,
    skipped: 1,
    problems: [
      { row: 3, column: 'Điều dưỡng', code: 'overlap', otherRow: 2 },
      { row: 5, code: 'overlap', names: ['Lê Minh Anh'], at: at('2027-01-09 14:00') },
      { row: 6, code: 'ambiguous_nurse' },
      { row: 7, column: 'Ngày bắt đầu', code: 'in_past' },
      { row: 8, column: 'Quận', code: 'district_not_served' },
      { row: 8, column: 'Số điện thoại', code: 'phone', value: '12345' },
      { row: 10, code: 'repeated', otherRow: 2 },
    ],
  });
  expect(explain(previewed.problems[2], 'vi')).toContain('Trần Thị Lan (0900 000 003)');
  expect(explain(previewed.problems[3], 'vi')).toContain('hãy ghi ngày 05/01/2027 và 6 buổi');
  expect(await importAll(coordinator, file)).toEqual({ ...previewed, runId: null });
  expect(await customers(coordinator)).toHaveLength(3);
});

test('importing again finishes an interrupted import and makes no duplicates, even days later', async () => {
  const { coordinator, clock } = await company();
  const mother = { 'Số điện thoại': '0912345678' };
  const noPackage = { 'Ngày bắt đầu': '', Giờ: '', 'Số buổi': '' };
  const file = fileOf(
    mother,
    { ...mother, 'Dịch vụ': 'Chăm mẹ' },
    { 'Ngày bắt đầu': '8/1/2027' },
    noPackage,
  );

  expect(await importAll(coordinator, file, { limit: 1 })).toMatchObject({
    created: 2,
    skipped: 0,
    remaining: 2,
  });
  const [first] = await sessionsOf(coordinator, (await customers(coordinator))[0]);
  await coordinator.call('moveSession', {
    params: { id: first.id },
    body: { startAt: at('2027-01-20 09:00') },
  });
  expect(await importAll(coordinator, file, { limit: 1 })).toMatchObject({
    created: 1,
    skipped: 2,
    remaining: 1,
  });
  expect(await importAll(coordinator, file)).toMatchObject({
    created: 1,
    skipped: 3,
    remaining: 0,
  });

  clock.set(at('2027-01-15 09:00'));
  expect(await importAll(coordinator, file)).toMatchObject({
    created: 0,
    skipped: 4,
    problems: [],
  });
  expect(await customers(coordinator)).toHaveLength(3);
});

test('a request repeated with its key imports no further row', async () => {
  const { coordinator } = await company();
  const request = { file: fileOf({}, {}), query: { commit: true, limit: 1 }, key: 'first slice' };
  await coordinator.call('importCustomers', request);
  expect(await coordinator.call('importCustomers', request)).toMatchObject({
    created: 0,
    skipped: 1,
    remaining: 1,
  });
  expect(
    (await coordinator.attempt('importCustomers', { ...request, file: fileOf({}) })).status,
  ).toBe(422);
});

/** A file judged by the preview, to be committed when the test says so. */
async function prepared({ coordinator }, file) {
  const { runId } = await send(coordinator, file);
  return { commit: () => coordinator.call('continueImport', { params: { runId } }) };
}

test('two imports of one file at once create each family once', async () => {
  const server = await company();
  const rows = customerRows(Array(60).fill({}));
  const imports = [
    await prepared(server, csvOf(rows)),
    await prepared(server, csvOf(rows, { delimiter: ';' })),
  ];
  const [one, other] = await Promise.all(imports.map(({ commit }) => commit()));
  expect(one.created + other.created).toBe(60);
  expect(await customers(server.coordinator)).toHaveLength(60);
});

test('a visit booked during the import costs only the row that it overlaps', async () => {
  const server = await company();
  const nurse = await server.addNurse();
  const rows = ['8h', '10h', '14h'].map((Giờ) => ({ Giờ, 'Điều dưỡng': 'Lan' }));
  const { commit } = await prepared(server, fileOf(...rows));
  await server.addCustomer({ nurse, sessions: [newSession('2027-01-08 10:00')] });

  expect(await commit()).toMatchObject({ created: 2, problems: [{ row: 3, code: 'overlap' }] });
  expect(await customers(server.coordinator)).toHaveLength(3);
});

test('the bad rows come back as a file that says what to mend, and imports once mended', async () => {
  const { coordinator } = await company();
  const file = fileOf({}, { Quận: 'Q33', 'Ghi chú': '=1+1' });
  const bytes = await coordinator.call('getBadRows', { params: { kind: 'customers' }, file });
  const { 'Khách hàng': bad } = await xlsxRecords(bytes);
  expect(bad).toMatchObject([
    { 'Cần sửa': expect.stringMatching(/^Dòng 3\. Quận: Không nhận ra/), 'Ghi chú': '=1+1' },
  ]);

  const mended = await xlsxOf({
    Khách: [Object.keys(bad[0]), Object.values({ ...bad[0], Quận: 'Q3' })],
  });
  expect(await importAll(coordinator, mended)).toMatchObject({ created: 1, problems: [] });
});

test('a file past the limits is refused, and only a coordinator may import', async () => {
  const { coordinator, addNurse } = await company();
  const attempt = async (who, file, query) =>
    (await who.attempt('importCustomers', { file, query })).body;
  const tooLong = Buffer.from(
    `Tên mẹ,SĐT,Địa chỉ,Quận,Dịch vụ\n${'a,,,,\n'.repeat(limits.spreadsheetRows + 1)}`,
  );

  expect(await attempt(coordinator, tooLong)).toMatchObject({
    status: 413,
    errors: [{ code: 'too_many' }],
  });
  expect(await attempt(coordinator, Buffer.alloc(limits.spreadsheetBytes + 1))).toMatchObject({
    status: 413,
  });
  expect(await attempt(coordinator, Buffer.from('%PDF-1.7'))).toMatchObject({
    errors: [{ code: 'spreadsheet_format' }],
  });
  expect(await attempt(coordinator, fileOf({}), { mapping: '{' })).toMatchObject({
    errors: [{ field: 'mapping' }],
  });
  expect(await attempt(await addNurse(), fileOf({}))).toMatchObject({ status: 403 });
});
