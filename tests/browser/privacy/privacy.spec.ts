import { newSession } from '#tests/support/company';
import { topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

const PASSWORD = 'mật khẩu của tôi';

async function askToDelete(page, password = PASSWORD) {
  await page.getByLabel('Mật khẩu', { exact: true }).fill(password);
  await page.getByLabel('Mật khẩu', { exact: true }).press('Enter');
  await topDialog(page).getByRole('button', { name: 'Xóa tài khoản' }).click();
}

async function confirmErasure(page) {
  await page.getByRole('button', { name: 'Xóa vĩnh viễn' }).click();
  await topDialog(page).getByRole('button', { name: 'Xóa vĩnh viễn' }).click();
}

test('a visitor reads how long data is kept, and deletes her account from the web page', async ({
  company,
  open,
}) => {
  const credentials = { phone: '0987654321', password: PASSWORD };
  await company.anonymous.call('register', { body: { ...credentials, consent: true } });
  const page = await open(null, '/privacy');
  await expect(page.getByText('được xóa sau 90 ngày')).toBeVisible();
  await expect(page.getByText('tối đa 14 ngày')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Xóa tài khoản' }).click();
  await page.getByLabel('Số điện thoại đăng nhập').fill('098 765 4321');
  await askToDelete(page, 'không phải mật khẩu');
  await expect(page.getByRole('alert')).toContainText('mật khẩu');
  await askToDelete(page);

  await expect(page.getByText('Đã xóa tài khoản')).toBeVisible();
  expect((await company.anonymous.attempt('signIn', { body: credentials })).status).toBe(401);
});

test('a nurse asks in the app, and a coordinator erases her once she is deactivated', async ({
  company,
  open,
}) => {
  const { phone, signInCode: code, id } = await company.addNurse();
  const { token } = await company.anonymous.call('redeemCode', {
    body: { phone, code, password: PASSWORD },
  });
  const hers = await open(company.withToken(token), '/delete-account');
  await askToDelete(hers);
  await expect(hers.getByText('Đã gửi yêu cầu xóa')).toBeVisible();

  const desk = await open(company.coordinator, `/coordinator/nurses/${id}`);
  await expect(desk.getByText('Cho ngừng làm việc trước.')).toBeVisible();
  await desk.getByRole('button', { name: 'Cho ngừng làm việc' }).click();
  await topDialog(desk).getByRole('button', { name: 'Cho ngừng làm việc' }).click();
  await confirmErasure(desk);

  await expect.poll(async () => (await company.withToken(token).attempt('getMe')).status).toBe(401);
  await expect(desk.getByRole('heading', { name: 'Nguyễn Thị Ngọc Lan' })).toBeHidden();
});

test('a coordinator downloads a family’s data, and erases it once its visits are closed', async ({
  company,
  open,
}) => {
  const customer = await company.addCustomer({ sessions: [newSession('09:00')] });
  const page = await open(company.coordinator, `/coordinator/customers/${customer.id}`);
  await page.getByText('Dữ liệu cá nhân').click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Tải bản sao' }).click();
  expect((await download).suggestedFilename()).toBe('family-2027-01-05.zip');

  await confirmErasure(page);
  await expect(page.getByText('Chưa xóa được')).toBeVisible();
  await company.coordinator.call('cancelCustomer', { params: customer });
  await confirmErasure(page);

  await expect(page.getByText('đã được xóa ngày 05/01/2027')).toBeVisible();
  await expect(page.getByText('Trần Thu Hà')).toHaveCount(0);
  await expectAccessible(page);
});
