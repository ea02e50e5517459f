import { visit } from '#tests/support/company';
import { controlsOf, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

async function fillNurse(page, phone) {
  const { box, button, checkbox } = controlsOf(page);
  await box('Họ và tên').fill('Đặng Thị Huệ');
  await box('Số điện thoại').fill(phone);
  await button(/Khu vực nhận ca/).click();
  await page.getByRole('searchbox', { name: 'Tên quận, huyện hoặc phường' }).fill('ban co');
  await checkbox(/Quận 3/).check();
  await button('Xong (1)').click();
  await checkbox('Tắm bé').check();
  await checkbox('Chủ Nhật').uncheck();
  await checkbox('Bộ dụng cụ tắm bé').check();
}

test('a nurse is added once despite a restart and a lost reply, and her code works', async ({
  company,
  open,
}) => {
  const page = await open(company.coordinator, '/coordinator/nurses/new', { screen: 'phone' });
  const { box, button, heading } = controlsOf(page);
  await fillNurse(page, '098 765 4321');
  await page.reload();
  await expect(box('Họ và tên')).toHaveValue('Đặng Thị Huệ');
  await expectAccessible(page);

  await page.route('**/api/v1/nurses', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button('Thêm điều dưỡng').click();
  await expect(button('Thử lại')).toBeVisible();
  await page.reload();
  await expect(box('Họ và tên')).toHaveValue('Đặng Thị Huệ');
  await button('Thêm điều dưỡng').click();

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
  await button('Xong').click();
  await expect(heading('Đặng Thị Huệ')).toBeVisible();
  await button('Quay lại').click();
  await expect(page).toHaveURL('/coordinator/nurses');
});

test('a number that an applicant took is released without leaving the form', async ({
  company,
  open,
}) => {
  const { phone } = await company.addApplicant();
  const page = await open(company.coordinator, '/coordinator/nurses/new');
  const { button } = controlsOf(page);
  await fillNurse(page, phone);
  await button('Thêm điều dưỡng').click();
  await button('Xem tài khoản đang dùng số này').click();
  await button(/Thu hồi số/).click();
  await button('Thu hồi số').click();
  await expect(page.getByRole('status').filter({ hasText: 'Đã thu hồi số' })).toBeVisible();
  await page.keyboard.press('Escape');

  await button('Thêm điều dưỡng').click();
  await expect(page.getByRole('dialog', { name: 'Mã đăng nhập' })).toBeVisible();
});

test('an edit over a colleague’s is refused, and saving again keeps both', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  const page = await open(company.coordinator, `/coordinator/nurses/${nurse.id}`);
  const { box, button, link, heading } = controlsOf(page);
  await link('Sửa').click();
  await box('Họ và tên').fill('Nguyễn Ngọc Lan');
  await nurse.call('updateProfile', { body: { phone: '0987654321' } });
  await button('Lưu').click();
  await expect(page.getByRole('alert')).toContainText('vừa được người khác sửa');
  await expect(box('Số điện thoại')).toHaveValue('0987654321');

  await button('Lưu').click();
  await expect(heading('Nguyễn Ngọc Lan')).toBeVisible();
  await expect(link('0987 654 321')).toBeVisible();
});

test('deactivating a nurse lists her sessions and leads to finding substitutes', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse({ fullName: 'Đặng Thị Huệ' });
  await company.addNurse();
  await company.addCustomer({ nurse, visits: [visit('09:00'), visit('2027-01-06 09:00')] });
  const page = await open(company.coordinator, '/coordinator/nurses');
  const { button, link } = controlsOf(page);
  await page.getByRole('searchbox').fill('dang hue');
  await expect(link(/Ngọc Lan/)).toHaveCount(0);
  await expectAccessible(page);
  await link(/Đặng Thị Huệ/).click();
  await button('Cho ngừng làm việc').click();
  await controlsOf(topDialog(page)).button('Cho ngừng làm việc').click();

  await expect(page.getByText('2 ca cần bàn giao', { exact: true })).toBeVisible();
  await expect(link(/T4 06\/01 · 09:00 Trần Thu Hà/)).toBeVisible();
  await expect(link('Tìm người thay')).toHaveAttribute(
    'href',
    `/coordinator/planner/cover?nurseId=${nurse.id}`,
  );
  await expectAccessible(page);
  await button('Quay lại').click();
  await expect(link(/Đặng Thị Huệ/)).toContainText('Đã ngừng');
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
  await controlsOf(page).button('Thử lại').click();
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
  const { box, button, heading } = controlsOf(page);
  await box('Họ và tên').fill('Đặng Thị ');
  const keyboard = await page.context().newCDPSession(page);
  for (const text of ['H', 'Hu', 'Hue', 'Huê', 'Huệ'])
    await keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  await button('Lưu').click();
  await expect(heading('Đặng Thị Huệ')).toBeVisible();
});
