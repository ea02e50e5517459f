import { newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { box, button } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

const password = 'mật khẩu dài';

const loseReply = (page, path) =>
  page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });

test('redeeming a code and changing a password both survive a lost reply', async ({
  company,
  open,
}) => {
  const { phone, signInCode } = await company.addNurse();
  const page = await open(null, '/welcome/code');
  await box(page, 'Số điện thoại').fill(phone);
  await box(page, 'Mã đăng nhập').fill(signInCode);
  await box(page, 'Mật khẩu mới').fill(password);
  await loseReply(page, '/auth/redeem-code');
  await box(page, 'Mật khẩu mới').press('Enter');
  await button(page, 'Thử lại').click();
  await expect(page).toHaveURL('/nurse/schedule');

  await page.goto('/account');
  await button(page, 'Đổi mật khẩu').click();
  await box(page, 'Mật khẩu hiện tại').fill(password);
  await box(page, 'Mật khẩu mới').fill(`${password} hơn`);
  await loseReply(page, '/auth/change-password');
  await button(page, 'Lưu').click();
  await button(page, 'Thử lại').click();
  await expect(page.getByText('Đã đổi mật khẩu')).toBeVisible();
  const signedIn = await company.anonymous.attempt('signIn', {
    body: { phone, password: `${password} hơn` },
  });
  expect(signedIn.status).toBe(200);
});

test('a phone that the office signs out says so, and that a report waits on it', async ({
  company,
  open,
  setTime,
}) => {
  const nurse = await company.addNurse();
  await company.addCustomer({ nurse, sessions: [newSession('07:15')] });
  const page = await open(nurse);
  await page.route('**/start', (route) => route.abort());
  await page.getByRole('button', { name: /^Bắt đầu/ }).click();
  await company.coordinator.call('signOutDevices', { params: { id: nurse.id } });
  await page.unroute('**/start');
  await setTime(at('07:02'));

  await expect(page.getByText('Công ty đã đăng xuất tài khoản của bạn')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Báo cáo của 1 ca chưa gửi vẫn còn trên máy này')).toBeVisible();
  await expectAccessible(page);
});
