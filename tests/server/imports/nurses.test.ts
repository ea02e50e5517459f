import { expect, test } from 'vitest';
import { company } from '#tests/support/fixture';
import { csvOf, nurseRows, xlsxOf, xlsxRecords } from '#tests/support/sheets';

const importAll = (coordinator, file, query) =>
  coordinator.call('importNurses', { file, query: { commit: true, ...query } });
const redeem = (anonymous, { phone, signInCode }) =>
  anonymous.attempt('redeemCode', { body: { phone, code: signInCode, password: 'mật khẩu mới' } });

test('new nurses sign in with the codes on the list, and a taken number promotes nobody', async () => {
  const { coordinator, anonymous, addApplicant } = await company();
  const applicant = await addApplicant();
  const file = csvOf(nurseRows([{}, { 'Số điện thoại': applicant.phone }, { 'Dụng cụ': '' }]));

  const previewed = await coordinator.call('importNurses', { file });
  expect(previewed).toMatchObject({
    created: 1,
    codes: [],
    problems: [
      { row: 3, column: 'Số điện thoại', code: 'duplicate' },
      { row: 4, column: 'Dụng cụ', code: 'required' },
    ],
  });
  const { codes, problems } = await importAll(coordinator, file);
  expect(problems).toEqual(previewed.problems);
  expect((await redeem(anonymous, codes[0])).body).toMatchObject({
    role: 'nurse',
    name: 'Võ Hải Yến',
  });
  expect((await applicant.call('getMe')).role).toBe('applicant');
  expect((await coordinator.call('listNurses')).items).toMatchObject([
    {
      districts: ['760', '770'],
      availableDays: [1, 2, 3, 4, 5, 6],
      contractDate: '2026-06-01',
      kits: ['bathing'],
    },
  ]);
});

test('working days count from Sunday under the API’s name, and from “thứ 2” under any other', async () => {
  const { coordinator } = await company();
  const [headers, row] = nurseRows([{ 'Ngày làm việc': '2,3,4' }]);
  const daysUnder = async (title) => {
    const file = csvOf([headers.map((header) => header.replace('Ngày làm việc', title)), row]);
    return (await coordinator.call('importNurses', { file })).sample[0].availableDays;
  };
  expect(await daysUnder('availableDays')).toEqual([2, 3, 4]);
  expect(await daysUnder('Working days')).toEqual([1, 2, 3]);
});

test('importing again keeps the codes handed out, and renews only unused ones when asked', async () => {
  const { coordinator, anonymous } = await company();
  const file = csvOf(nurseRows([{}, { 'Họ tên': 'Đỗ Kiều Oanh' }]));
  const { codes } = await importAll(coordinator, file);

  expect(await importAll(coordinator, file)).toMatchObject({
    created: 0,
    skipped: 2,
    codes: [],
    withoutPassword: 2,
  });
  expect((await redeem(anonymous, codes[0])).status).toBe(200);

  const renewed = await importAll(coordinator, file, { renewCodes: true });
  expect(renewed.codes).toMatchObject([{ fullName: 'Đỗ Kiều Oanh' }]);
  expect((await redeem(anonymous, renewed.codes[0])).status).toBe(200);
});

test.each([
  ['nurses', 'importNurses', 'vi'],
  ['customers', 'importCustomers', 'en'],
])(
  'the template for %s is empty, and imports once its examples are filled in',
  async (kind, operation, language) => {
    const { coordinator, addNurse } = await company();
    await addNurse();
    const template = await coordinator.call('getImportTemplate', {
      params: { kind },
      query: { language },
    });
    expect((await coordinator.call(operation, { file: template })).problems).toMatchObject([
      { code: 'no_rows' },
    ]);

    const guide = Object.values(await xlsxRecords(template))[1].map(Object.values);
    const file = await xlsxOf({
      Mẫu: [guide.map((line) => line[0]), guide.map((line) => line[2])],
    });
    expect(await coordinator.call(operation, { file })).toMatchObject({ created: 1, problems: [] });
  },
);
