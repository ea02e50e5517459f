import { expect, test } from 'vitest';
import { company } from '#tests/support/fixture';
import { csvOf, customerRows } from '#tests/support/sheets';

const HALF_USED = { 'Số điện thoại': '0912345678', 'Số buổi': 10, 'Số buổi còn lại': 3 };
const MONEY = { 'Giá gói': '2.000.000', 'Đã trả': '1tr5', 'Còn nợ': '500k' };
const FINISHED = { 'Số buổi còn lại': 0 };

async function office() {
  const { coordinator } = await company();
  const importAll = (rows) =>
    coordinator.call('importCustomers', {
      file: csvOf(customerRows(rows.map((row) => ({ ...HALF_USED, ...row })))),
      query: { commit: true },
    });
  const customer = async () => (await coordinator.call('listCustomers')).items[0];
  const account = async () => coordinator.call('getCustomerAccount', { params: await customer() });
  return { coordinator, importAll, customer, account };
}

const codesOf = (remarks) => remarks.map(({ code }) => code);

test('a half-used package opens with its balance once, and what was used stays charged', async () => {
  const { coordinator, importAll, customer, account } = await office();
  const first = await importAll([MONEY]);

  expect(first).toMatchObject({ created: 1, problems: [], warnings: [] });
  expect(first.sample[0].money).toEqual({ prices: [2_000_000], unbooked: 0, paid: 1_500_000 });
  expect(await importAll([MONEY])).toMatchObject({ skipped: 1, warnings: [] });
  expect(await account()).toMatchObject({ balance: 500_000, payments: [{ kind: 'opening' }] });
  await coordinator.call('cancelCustomer', { params: await customer() });
  expect(await account()).toMatchObject({ charged: 1_400_000, balance: -100_000 });
});

test.each([
  [{ Giá: '2,000,000', 'Đặt cọc': 500_000 }, 2_000_000, 500_000, []],
  [{ Giá: '2 triệu', 'Công nợ': '500.000 đ' }, 2_000_000, 1_500_000, []],
  [{ 'Đã thu': '1500k', 'Còn thiếu': '500k' }, 2_000_000, 1_500_000, []],
  [{ Giá: '2tr', 'Đã thanh toán': 'đủ' }, 2_000_000, 2_000_000, []],
  [{ Giá: '2tr', 'Còn nợ': '-100.000' }, 2_000_000, 2_100_000, []],
  [{ 'Giá (nghìn đồng)': '2.000', 'Đã trả (triệu)': '1,5' }, 2_000_000, 1_500_000, []],
  [{ 'Đơn giá': '200k', 'Đã trả': '' }, 2_000_000, 0, []],
  [{ 'Giá gói': '2tr', 'Thành tiền': '1tr8', 'Đã trả': 0 }, 1_800_000, 0, []],
  [{ 'Còn nợ': '500k' }, 500_000, 0, []],
  [{ ...MONEY, ...FINISHED }, 2_000_000, 1_500_000, ['none_left']],
  [{ Giá: '2tr' }, 2_000_000, 0, ['nothing_paid']],
  [{ Giá: '2tr', 'Đã trả': '3tr' }, 2_000_000, 3_000_000, ['overpaid']],
  [{ 'Đã trả': '1tr' }, 0, 0, ['paid_without_price']],
])('%j is charged %i with %i paid', async (cells, charged, paid, warnings) => {
  const { importAll, account } = await office();

  expect(codesOf((await importAll([cells])).warnings)).toEqual(warnings);
  expect(await account()).toMatchObject({ charged, paid });
});

test.each([
  [{ ...MONEY, 'Còn nợ': '600k' }, 'amounts_differ'],
  [{ Giá: '1tr', 'Còn nợ': '2tr' }, 'amounts_differ'],
  [{ Giá: '2.000' }, 'small_amount'],
  [{ Giá: 'thỏa thuận' }, 'amount'],
  [{ Giá: '2tr', 'Còn nợ': 'x' }, 'amount'],
  [{ Giá: '-2tr' }, 'out_of_range'],
])('%j is refused as %s', async (cells, code) => {
  const { importAll } = await office();

  expect(await importAll([cells])).toMatchObject({ created: 0, problems: [{ code }] });
});

test('one price for two services is split by the sessions bought, finished ones too', async () => {
  const { importAll, account } = await office();
  const both = { 'Dịch vụ': 'Chăm mẹ + tắm bé', 'Số buổi': '5 + 15', 'Số buổi còn lại': '0 + 3' };
  await importAll([{ ...MONEY, ...both }]);

  expect(await account()).toMatchObject({
    charged: 2_000_000,
    charges: [{ service: 'newborn_bath', price: 1_500_000 }],
  });
});

test('twins who share a package pay once, and an old debt beside a new package counts', async () => {
  const { importAll, account } = await office();
  const old = { ...MONEY, ...FINISHED, 'Giá gói': '1tr', 'Đã trả': '500k' };
  const rows = [MONEY, { ...MONEY, 'Tên bé': 'Gạo' }, old, old];
  await importAll(rows);

  expect(codesOf((await importAll(rows)).warnings)).not.toContain('money_left_out');
  expect(await account()).toMatchObject({ charged: 3_000_000, paid: 2_000_000 });
});

test('other money for a package that is there already is pointed out, and changes nothing', async () => {
  const { importAll, account } = await office();
  await importAll([MONEY]);
  const { warnings } = await importAll([{ ...MONEY, 'Đã trả': '2tr', 'Còn nợ': 0 }]);

  expect(codesOf(warnings)).toEqual(['money_left_out']);
  expect(await account()).toMatchObject({ paid: 1_500_000 });
});

test('a package that was booked without a price takes its row’s money, once', async () => {
  const { importAll, account, customer } = await office();
  await importAll([{}]);
  const otherSize = await importAll([{ ...MONEY, 'Số buổi': 12 }]);
  const rows = [MONEY, { ...MONEY, 'Tên bé': 'Bông' }];

  expect(codesOf(otherSize.warnings)).toContain('money_left_out');
  expect(await importAll(rows)).toMatchObject({ created: 1, skipped: 1, warnings: [] });
  expect(await importAll(rows)).toMatchObject({ created: 0, warnings: [] });
  expect(await account()).toMatchObject({ balance: 500_000, charges: [{ price: 2_000_000 }] });
  expect(await customer()).toMatchObject({ visitsTotal: 3 });
});
