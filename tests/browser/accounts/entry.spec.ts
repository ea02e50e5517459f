import { issueSetupSecret } from '#services/server/company/set-up';
import { box, button, checkbox, heading, link, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

const password = 'mật khẩu dài';

test('the set-up link makes a company and its first coordinator, once', async ({
  server,
  open,
}) => {
  const address = `/welcome/set-up#${await issueSetupSecret(server.db)}`;
  const visitor = await open(null);
  await expect(visitor.getByText('Công ty chưa được thiết lập')).toBeVisible();

  const page = await open(null, address, { screen: 'laptop' });
  await box(page, 'Tên công ty').fill('Mẹ Và Bé');
  await box(page, 'Điện thoại văn phòng').fill('(028) 3822 1234');
  await box(page, 'Họ và tên').fill('Lê Thị Mai');
  await box(page, 'Số điện thoại').fill('0987654321');
  await box(page, 'Mật khẩu').fill(password);
  await expectAccessible(page);
  await button(page, 'Tạo công ty').click();
  await expect(page).toHaveURL('/coordinator/today');
  await expect(page.getByRole('navigation')).toContainText('Mẹ Và Bé');

  await visitor.goto(address);
  await expect(visitor.getByText('Đường dẫn thiết lập không dùng được')).toBeVisible();
});

test('Welcome tells the services, requirements and steps, in either language', async ({
  company,
  open,
}) => {
  const page = await open(null, '/', { screen: 'small', colorScheme: 'dark' });
  await expect(heading(page, (await company.anonymous.call('getCompany')).name)).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(7 + 4 + 5);
  await expect(page.getByText('Dùng thử với công ty mẫu')).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'English').click();
  await page.reload();
  await expect(page.getByText('Clearing blocked milk ducts')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
});

test('registering needs consent, and survives a lost reply', async ({ company, open }) => {
  const page = await open(null, '/welcome/register');
  await box(page, 'Số điện thoại').fill('+84 91 234 5678');
  await box(page, 'Mật khẩu').fill('ngắn');
  await button(page, 'Tạo tài khoản').click();
  await expect(box(page, 'Mật khẩu')).toBeFocused();
  await expect(box(page, 'Mật khẩu')).toHaveAccessibleDescription('Mật khẩu cần ít nhất 8 ký tự.');
  await expect(checkbox(page, /Tôi đồng ý/)).toHaveAccessibleDescription(
    'Cần có sự đồng ý để tiếp tục.',
  );
  await expectAccessible(page);

  await page.route('**/auth/register', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await box(page, 'Mật khẩu').fill(password);
  await checkbox(page, /Tôi đồng ý/).click();
  await button(page, 'Tạo tài khoản').click();
  await button(page, 'Thử lại').click();
  await expect(page).toHaveURL('/applicant/status');
  const signedIn = await company.anonymous.call('signIn', {
    body: { phone: '0912345678', password },
  });
  expect(signedIn.role).toBe('applicant');
});

test('a nurse redeems her code, changes her password, signs out and signs in to her link', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  const page = await open(null, '/welcome/code');
  await box(page, 'Số điện thoại').fill(nurse.phone);
  await box(page, 'Mã đăng nhập').fill(nurse.signInCode.toLowerCase());
  await box(page, 'Mật khẩu mới').fill(password);
  await box(page, 'Mật khẩu mới').press('Enter');
  await expect(page).toHaveURL('/nurse/schedule');

  await page.goto('/account');
  await expectAccessible(page);
  await button(page, 'Đổi mật khẩu').click();
  await box(page, 'Mật khẩu hiện tại').fill('không nhớ nữa');
  await box(page, 'Mật khẩu mới').fill(`${password} hơn`);
  await button(page, 'Lưu').click();
  await expect(box(page, 'Mật khẩu hiện tại')).toHaveAccessibleDescription('Mật khẩu chưa đúng.');
  await box(page, 'Mật khẩu hiện tại').fill(password);
  await button(page, 'Lưu').click();
  await expect(page.getByText('Đã đổi mật khẩu')).toBeVisible();
  await button(page, 'Đăng xuất').click();
  await button(topDialog(page), 'Đăng xuất').click();
  await expect(page).toHaveURL('/welcome');

  await page.goto('/nurse/offers');
  await link(page, 'Đăng nhập').click();
  await box(page, 'Số điện thoại').fill(nurse.phone);
  await box(page, 'Mật khẩu').fill(password);
  await button(page, 'Đăng nhập').click();
  await expect(page.getByRole('alert')).toHaveText('Số điện thoại hoặc mật khẩu chưa đúng.');
  await box(page, 'Mật khẩu').fill(`${password} hơn`);
  await button(page, 'Đăng nhập').click();
  await expect(page).toHaveURL('/nurse/offers');
});

test('one tap signs in to the sample company', async ({ company, open }) => {
  const { phone, signInCode: code, fullName: name } = await company.addNurse();
  await company.anonymous.call('redeemCode', { body: { phone, code, password } });
  company.services.demoAccounts.push({ role: 'nurse', name, phone, password });

  const page = await open(null);
  await page.getByRole('button', { name }).click();
  await expect(page).toHaveURL('/nurse/schedule');
});
