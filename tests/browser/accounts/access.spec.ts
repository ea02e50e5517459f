import { newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { button, heading, link, topDialog } from '../support/controls';
import { expect, expectAccessible, tapsOn, test } from '../support/fixtures';

const stored = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

async function nurseWithCustomer(company, open) {
  const nurse = await company.addNurse();
  await company.addCustomer({ nurse, sessions: [newSession('09:00')] });
  const page = await open(nurse);
  await expect.poll(() => stored(page)).toContain('Trần Thu Hà');
  return { nurse, page };
}

test('each role is kept to its own screens', async ({ company, open }) => {
  await expect(await open(await company.addNurse(), '/coordinator/settings')).toHaveURL(
    '/nurse/schedule',
  );
  await expect(await open(await company.addApplicant(), '/nurse/offers')).toHaveURL(
    '/applicant/status',
  );
  await expect(await open(company.coordinator, '/no/such/page')).toHaveURL('/coordinator/today');
});

test('a 401 returns to Welcome and clears her token and customers', async ({
  company,
  open,
  setTime,
}) => {
  const { nurse, page } = await nurseWithCustomer(company, open);
  await company.coordinator.call('signOutDevices', { params: { id: nurse.id } });
  await setTime(at('07:01'));

  await expect(page).toHaveURL('/welcome');
  await expect.poll(() => stored(page)).not.toContain('Trần Thu Hà');
  expect(await stored(page)).not.toContain(nurse.token);
});

test('a deactivated nurse is told so and loses her customers, until she is reactivated', async ({
  company,
  open,
  setTime,
}) => {
  const { nurse, page } = await nurseWithCustomer(company, open);
  await company.coordinator.call('deactivateNurse', { params: { id: nurse.id } });
  await setTime(at('07:01'));
  await expect(page.getByText('Bạn đã ngừng làm việc tại công ty')).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain('Trần Thu Hà');
  await expectAccessible(page);

  await company.coordinator.call('reactivateNurse', { params: { id: nurse.id } });
  await setTime(at('07:02'));
  await expect(page.getByText('Trần Thu Hà', { exact: true })).toBeVisible();
});

test('signing out in one tab signs the other out', async ({ company, open }) => {
  const page = await open(company.coordinator, '/coordinator/account');
  const other = await page.context().newPage();
  await other.goto('/coordinator/nurses');
  await expect(heading(other, 'Điều dưỡng')).toBeVisible();

  await button(page, 'Đăng xuất').click();
  await button(topDialog(page), 'Đăng xuất').click();
  await expect(other).toHaveURL('/welcome');
});

test('the app opens while the server is silent, and the server learns her language', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  const silent = await open(nurse, '/', {
    before: (context) => context.route('**/api/**', () => {}),
  });
  await expect(silent.getByRole('tab', { name: 'Lịch' })).toBeVisible();

  const page = await open(nurse, '/account');
  await page.getByRole('tab', { name: 'English' }).click();
  await expect.poll(async () => (await nurse.call('getMe')).language).toBe('en');
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Schedule' })).toBeVisible();
});

test('a coordinator has tabs on a phone and a side menu on a laptop', async ({ company, open }) => {
  const page = await open(company.coordinator, '/', { screen: 'phone' });
  await page.getByRole('tab', { name: 'Thêm' }).click();
  await link(page, 'Cài đặt').click();
  await expect(page).toHaveURL('/coordinator/settings');
  expect(await tapsOn(page)).toBe(2);
  await button(page, 'Quay lại').click();
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Thêm');
  await expectAccessible(page);

  await page.setViewportSize({ width: 992, height: 700 });
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.getByRole('navigation').getByRole('link', { name: 'Cài đặt' })).toBeVisible();
});

test('a browser that is too old is told to update', async ({ open }) => {
  const page = await open(null, '/update-browser.html');
  await page.route(/main.*\.js$/, (route) => route.fulfill({ contentType: 'text/javascript' }));
  await page.addInitScript(() => delete String.prototype.toWellFormed);
  await page.goto('/nurse/schedule', { waitUntil: 'commit' });
  await expect(page).toHaveURL('/update-browser.html');
  await expect(page.getByRole('link', { name: 'Android System WebView' })).toBeVisible();
});
