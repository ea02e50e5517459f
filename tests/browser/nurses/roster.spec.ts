import { newSession } from '#tests/support/company';
import { box, button, heading, link, row, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';
import { fillNurse } from './steps';

test('a nurse is added once despite a restart and a lost reply, and her code works', async ({
  company,
  open,
}) => {
  const page = await open(company.coordinator, '/coordinator/nurses/new', { screen: 'phone' });
  await fillNurse(page, '098 765 4321');
  await page.reload();
  await expect(box(page, 'Họ và tên')).toHaveValue('Đặng Thị Huệ');
  await expectAccessible(page);

  await page.route('**/api/v1/nurses', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Thêm điều dưỡng').click();
  await expect(button(page, 'Thử lại')).toBeVisible();
  await page.reload();
  await expect(box(page, 'Họ và tên')).toHaveValue('Đặng Thị Huệ');
  await button(page, 'Thêm điều dưỡng').click();

  const code = await topDialog(page)
    .getByText(/^\w{5}-\w{5}$/)
    .innerText();
  await expectAccessible(page);
  await company.anonymous.call('redeemCode', {
    body: { phone: '0987654321', code, password: 'mật khẩu dài' },
  });
  expect((await company.coordinator.call('listNurses')).items).toMatchObject([
    { districts: ['770'], availableDays: [1, 2, 3, 4, 5, 6], contractDate: '2027-01-05' },
  ]);
  await button(page, 'Xong').click();
  await expect(heading(page, 'Đặng Thị Huệ')).toBeVisible();
  await button(page, 'Quay lại').click();
  await expect(page).toHaveURL('/coordinator/nurses');
});

test('a number that an applicant took is released without leaving the form', async ({
  company,
  open,
}) => {
  const { phone } = await company.addApplicant();
  const page = await open(company.coordinator, '/coordinator/nurses/new');
  await fillNurse(page, phone);
  await button(page, 'Thêm điều dưỡng').click();
  await button(page, 'Xem tài khoản đang dùng số này').click();
  await button(page, /Thu hồi số/).click();
  await button(page, 'Thu hồi số').click();
  await expect(page.getByRole('status').filter({ hasText: 'Đã thu hồi số' })).toBeVisible();
  await page.keyboard.press('Escape');

  await button(page, 'Thêm điều dưỡng').click();
  await expect(page.getByRole('dialog', { name: 'Mã đăng nhập' })).toBeVisible();
});

test('an edit over a colleague’s is refused, and saving again keeps both', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  const page = await open(company.coordinator, `/coordinator/nurses/${nurse.id}`);
  await link(page, 'Sửa').click();
  await box(page, 'Họ và tên').fill('Nguyễn Ngọc Lan');
  await nurse.call('updateProfile', { body: { phone: '0987654321' } });
  await button(page, 'Lưu').click();
  await expect(page.getByRole('alert')).toContainText('vừa được người khác sửa');
  await expect(box(page, 'Số điện thoại')).toHaveValue('0987654321');

  await button(page, 'Lưu').click();
  await expect(heading(page, 'Nguyễn Ngọc Lan')).toBeVisible();
  await expect(link(page, '0987 654 321')).toBeVisible();
});

test('deactivating a nurse lists her sessions and leads to finding substitutes', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse({ fullName: 'Đặng Thị Huệ' });
  await company.addNurse();
  await company.addCustomer({
    nurse,
    sessions: [newSession('09:00'), newSession('2027-01-06 09:00')],
  });
  const page = await open(company.coordinator, '/coordinator/nurses');
  await page.getByRole('searchbox').fill('dang hue');
  await expect(link(page, /Ngọc Lan/)).toHaveCount(0);
  await expectAccessible(page);
  await link(page, /Đặng Thị Huệ/).click();
  await button(page, 'Cho ngừng làm việc').click();
  await button(topDialog(page), 'Cho ngừng làm việc').click();

  await expect(page.getByText('2 ca cần bàn giao', { exact: true })).toBeVisible();
  await expect(link(page, /T4 06\/01 · 09:00 Trần Thu Hà/)).toBeVisible();
  await expect(link(page, 'Tìm người thay')).toHaveAttribute(
    'href',
    `/coordinator/planner/cover?nurseId=${nurse.id}`,
  );
  await expectAccessible(page);
  await button(page, 'Quay lại').click();
  await expect(row(page, 'Đặng Thị Huệ')).toContainText('Đã ngừng');
});

test('the roster recovers from a failure and from no network, and scrolls on past its first page', async ({
  company,
  open,
}) => {
  for (let count = 0; count < 45; count++) await company.addNurse();
  const list = /api\/v1\/nurses\?/;
  const page = await open(company.coordinator, '/coordinator/nurses', {
    before: (context) =>
      context.route(list, (route) => route.fulfill({ status: 502 }), { times: 1 }),
  });
  const rows = page.getByRole('link', { name: /Ngọc Lan/ });
  await button(page, 'Thử lại').click();
  await expect(rows).toHaveCount(40);

  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('lan');
  await expect(page.getByText('Màn hình này sẽ tự tải khi có mạng trở lại.')).toBeVisible();
  await page.context().setOffline(false);
  await rows.last().scrollIntoViewIfNeeded();
  await page.getByRole('main').hover();
  await page.mouse.wheel(0, 5000);
  await expect(rows).toHaveCount(45);
});

test('a word still being composed in Telex is saved whole', async ({ company, open }) => {
  const nurse = await company.addNurse();
  const page = await open(company.coordinator, `/coordinator/nurses/${nurse.id}/edit`);
  await box(page, 'Họ và tên').fill('Đặng Thị ');
  const keyboard = await page.context().newCDPSession(page);
  for (const text of ['H', 'Hu', 'Hue', 'Huê', 'Huệ'])
    await keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  await button(page, 'Lưu').click();
  await expect(heading(page, 'Đặng Thị Huệ')).toBeVisible();
});
