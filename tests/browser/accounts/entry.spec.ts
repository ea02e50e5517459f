import { issueSetupSecret } from '#services/server/company/set-up';
import { controlsOf, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

const password = 'mật khẩu dài';

test('the set-up link makes a company and its first coordinator, once', async ({
  server,
  open,
}) => {
  const link = `/welcome/set-up#${await issueSetupSecret(server.db)}`;
  const visitor = await open(null);
  await expect(visitor.getByText('Công ty chưa được thiết lập')).toBeVisible();

  const page = await open(null, link, { screen: 'laptop' });
  const { box, button } = controlsOf(page);
  await box('Tên công ty').fill('Mẹ Và Bé');
  await box('Điện thoại văn phòng').fill('(028) 3822 1234');
  await box('Họ và tên').fill('Lê Thị Mai');
  await box('Số điện thoại').fill('0987654321');
  await box('Mật khẩu').fill(password);
  await expectAccessible(page);
  await button('Tạo công ty').click();
  await expect(page).toHaveURL('/coordinator/today');
  await expect(page.getByRole('navigation')).toContainText('Mẹ Và Bé');

  await visitor.goto(link);
  await expect(visitor.getByText('Đường dẫn thiết lập không dùng được')).toBeVisible();
});

test('Welcome tells the services, requirements and steps, in either language', async ({
  company,
  open,
}) => {
  const page = await open(null, '/', { screen: 'small', colorScheme: 'dark' });
  const { button, heading } = controlsOf(page);
  await expect(heading((await company.anonymous.call('getCompany')).name)).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(7 + 4 + 5);
  await expect(page.getByText('Dùng thử với công ty mẫu')).toHaveCount(0);
  await expectAccessible(page);

  await button('English').click();
  await page.reload();
  await expect(page.getByText('Clearing blocked milk ducts')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
});

test('registering needs consent, and survives a lost reply', async ({ company, open }) => {
  const page = await open(null, '/welcome/register');
  const { box, button, checkbox } = controlsOf(page);
  await box('Số điện thoại').fill('+84 91 234 5678');
  await box('Mật khẩu').fill('ngắn');
  await button('Tạo tài khoản').click();
  await expect(box('Mật khẩu')).toBeFocused();
  await expect(box('Mật khẩu')).toHaveAccessibleDescription('Mật khẩu cần ít nhất 8 ký tự.');
  await expect(checkbox(/Tôi đồng ý/)).toHaveAccessibleDescription('Cần có sự đồng ý để tiếp tục.');
  await expectAccessible(page);

  await page.route('**/auth/register', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await box('Mật khẩu').fill(password);
  await checkbox(/Tôi đồng ý/).check();
  await button('Tạo tài khoản').click();
  await button('Thử lại').click();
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
  const { box, button, link } = controlsOf(page);
  await box('Số điện thoại').fill(nurse.phone);
  await box('Mã đăng nhập').fill(nurse.signInCode.toLowerCase());
  await box('Mật khẩu mới').fill(password);
  await box('Mật khẩu mới').press('Enter');
  await expect(page).toHaveURL('/nurse/schedule');

  await page.goto('/account');
  await expectAccessible(page);
  await button('Đổi mật khẩu').click();
  await box('Mật khẩu hiện tại').fill('không nhớ nữa');
  await box('Mật khẩu mới').fill(`${password} hơn`);
  await button('Lưu').click();
  await expect(box('Mật khẩu hiện tại')).toHaveAccessibleDescription('Mật khẩu chưa đúng.');
  await box('Mật khẩu hiện tại').fill(password);
  await button('Lưu').click();
  await expect(page.getByText('Đã đổi mật khẩu')).toBeVisible();
  await button('Đăng xuất').click();
  await controlsOf(topDialog(page)).button('Đăng xuất').click();
  await expect(page).toHaveURL('/welcome');

  await page.goto('/nurse/offers');
  await link('Đăng nhập').click();
  await box('Số điện thoại').fill(nurse.phone);
  await box('Mật khẩu').fill(password);
  await button('Đăng nhập').click();
  await expect(page.getByRole('alert')).toHaveText('Số điện thoại hoặc mật khẩu chưa đúng.');
  await box('Mật khẩu').fill(`${password} hơn`);
  await button('Đăng nhập').click();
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
