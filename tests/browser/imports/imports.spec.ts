import { csvOf, customerRows, nurseRows, xlsxOf, xlsxRecords } from '#tests/support/sheets';
import { chooseFile, download, figure } from '../spreadsheets/steps';
import { button, choose, row, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

const customers = async ({ coordinator }) =>
  (await coordinator.call('listCustomers', { query: { limit: 1000 } })).items;

test('a company moves in: pasted nurses get codes, then a workbook of families gets its nurses', async ({
  company,
  open,
}) => {
  const page = await open(company.coordinator, '/coordinator/imports?kind=nurses', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  expect((await download(page, 'Tải tệp mẫu')).name).toBe('mau-dieu-duong.xlsx');
  await expectAccessible(page);

  const cells = csvOf(nurseRows([{}]), { delimiter: '\t' }).toString();
  await page.evaluate((text) => navigator.clipboard.writeText(text), cells);
  await page.getByRole('textbox').press('ControlOrMeta+v');
  await button(page, 'Nhập 1 điều dưỡng').evaluate((start) => [start.click(), start.click()]);
  const code = await row(page, 'Võ Hải Yến').locator('code').innerText();
  expect((await download(page, 'Tải danh sách mã')).bytes.toString()).toContain(code);
  await company.anonymous.call('redeemCode', {
    body: { phone: '0987654321', code, password: 'mật khẩu mới' },
  });
  await expectAccessible(page);

  await button(page, 'Nhập khách hàng').click();
  await button(topDialog(page), 'Đóng').click();
  const rows = customerRows([{ 'Điều dưỡng': 'Hải Yến' }, { 'Tên mẹ': 'Lê Mai', Giờ: '3h' }]);
  await chooseFile(page, await xlsxOf({ Khách: rows }), 'khach.xlsx');
  await expect(page.getByText('3 buổi từ Thứ Năm 07/01/2027')).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Dòng 3' })).toContainText(
    'Chưa rõ là sáng hay chiều',
  );
  expect(await customers(company)).toEqual([]);
  await expectAccessible(page);

  await button(page, 'Nhập 1 khách').click();
  await expect(page.getByText('Đã nhập 1 khách')).toBeVisible();
  expect(await customers(company)).toMatchObject([{ nurseName: 'Võ Hải Yến', visitsTotal: 3 }]);
  const { bytes } = await download(page, 'Tải các dòng cần sửa');
  expect((await xlsxRecords(bytes))['Khách']).toMatchObject([{ 'Tên mẹ': 'Lê Mai' }]);
});

test('on a small phone, an unreadable file says why and an unknown column is mapped by hand', async ({
  company,
  open,
}) => {
  const page = await open(company.coordinator, '/coordinator/imports', { screen: 'small' });
  await chooseFile(page, Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'cu.xls');
  await expect(page.getByRole('alert')).toContainText('lưu lại dạng .xlsx');

  await button(page, 'Chọn lại').click();
  const [header, cells] = customerRows([{}]);
  await chooseFile(page, csvOf([header.with(0, 'Người đặt'), cells]));
  await expect(page.getByRole('alert')).toContainText('Tên mẹ: Không tìm thấy cột');
  await expectAccessible(page);
  await choose(page, 'Người đặt', 'Tên mẹ *');
  await button(page, 'Nhập 1 khách').click();
  await expect(figure(page, 'Đã nhập')).toHaveText('1');
  expect(await customers(company)).toMatchObject([{ motherName: 'Trần Thu Hà' }]);
});

test('an import that loses its connection shows how far it got, and goes on without duplicates', async ({
  company,
  open,
}) => {
  const page = await open(company.coordinator, '/coordinator/imports');
  let commits = 0;
  await page.route(/imports\/runs/, (route) =>
    ++commits === 2 ? route.abort() : route.continue(),
  );
  await chooseFile(page, csvOf(customerRows(Array(130).fill({}))));
  await button(page, 'Nhập 130 khách').click();

  await expect(page.getByRole('alert')).toContainText('Không có kết nối');
  await expect(page.getByRole('progressbar')).toHaveAccessibleName('Đã nhập 100/130');
  await button(page, 'Nhập tiếp').click();
  await expect(page.getByText('Đã nhập 130 khách')).toBeVisible();
  expect(await customers(company)).toHaveLength(130);
});

test('an office’s sheet names what it leaves out, and its questions are answered on screen', async ({
  company,
  open,
}) => {
  const file = csvOf(customerRows([{}]));
  await company.coordinator.call('importCustomers', { file, query: { commit: true } });
  const page = await open(company.coordinator, '/coordinator/imports');
  const renewed = { 'Ngày bắt đầu': '20/1', 'Ngày sinh bé': '12/5/1994', Nguồn: '500' };
  const others = Array(25).fill({ 'Ngày sinh bé': '', 'Ghi chú': 'Cổng xanh', Nguồn: '' });
  await chooseFile(page, csvOf(customerRows([renewed, ...others])));

  await expect(page.getByText('Cột bị bỏ qua: Nguồn')).toBeVisible();
  await button(page, 'Bỏ qua cột này').click();
  await expect(page.getByText('Ngày bắt đầu: 07/01/2027 → 20/01/2027')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Đây là gói gia hạn').click();
  await expect(page.getByText('Thêm vào hồ sơ đã có')).toBeVisible();
  await page.getByRole('searchbox').fill('27');
  await expect(page.getByRole('listitem').filter({ hasText: 'Dòng 27' })).toContainText(
    'Cổng xanh',
  );

  await button(page, 'Nhập 26 khách').dblclick();
  await expect(page.getByText('Đã nhập 26 khách')).toBeVisible();
  expect(await customers(company)).toHaveLength(26);
});
