import { newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { sessionsOf } from '../customers/steps';
import { box, button, checkbox, radio, tab, topDialog } from '../support/controls';
import { expect, expectAccessible, tapsOn, test } from '../support/fixtures';

test('a new customer with ten visits is published within twelve taps of Today', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  const page = await open(company.coordinator, '/', { screen: 'phone' });

  await page.getByRole('link', { name: 'Thêm khách' }).click();
  await page.getByLabel('Họ tên mẹ').fill('Đặng Thị Huệ');
  await page.getByLabel('Số điện thoại', { exact: true }).fill('+84 91 234 5678');
  await page.getByLabel('Địa chỉ').fill('7 Kỳ Đồng');
  await button(page, /Quận\/huyện/).click();
  await button(page, 'Quận 3').click();
  await checkbox(page, /Gia đình đồng ý/).click();
  await button(page, 'Sinh mổ').click();
  await expectAccessible(page);
  await button(page, 'Lưu và đặt lịch').click();
  await page.getByLabel('Ngày đầu').fill('2027-01-08');
  await page.getByLabel('Giờ bắt đầu').fill('15:30');
  await page.getByLabel('Chủ nhật').click();
  await expect(topDialog(page).getByRole('listitem').last()).toContainText('T3 19/01 · 15:30');
  await expect(button(page, 'Đăng 10 ca')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Đăng 10 ca').click();

  await expect(page.getByText('Đã đăng 10 ca, đang chờ người nhận')).toBeVisible();
  // A phone needs two more taps for each of the date and the time that were typed here.
  expect((await tapsOn(page)) + 4).toBeLessThanOrEqual(12);
  const [offer] = (await nurse.call('listOffers')).items;
  expect(offer.offerNote).toContain('Sinh mổ');
  expect(offer.sessions).toHaveLength(10);
  expect(offer.sessions[0].startAt).toBe(at('2027-01-08 15:30'));

  await page.reload();
  await button(page, 'Thu hồi').click();
  await expect(page.getByText('10 ca chưa có người')).toBeVisible();
  expect((await nurse.call('listOffers')).items).toEqual([]);
  await button(page, 'Phân công').click();
  await button(page, /Ngọc Lan/).click();
  await button(page, 'Giao 10 ca').click();
  await expect(page.getByRole('link', { name: nurse.fullName })).toBeVisible();
});

test('a package steps over Tết, and a past time is warned of', async ({ company, open }) => {
  const tet = { name: 'Tết', firstDay: '2027-02-05', lastDay: '2027-02-10' };
  await company.coordinator.call('addClosure', { body: tet });
  const customer = await company.addCustomer();
  const page = await open(company.coordinator, `/coordinator/customers/${customer.id}`);

  await button(page, 'Đặt lịch').click();
  await page.getByLabel('Ngày đầu').fill('2027-01-04');
  await expect(topDialog(page).getByRole('listitem').first()).toContainText('Giờ này đã qua');
  await page.getByLabel('Ngày đầu').fill('2027-02-01');
  await expect(page.getByText('Đã bỏ qua ngày công ty nghỉ: Tết.')).toBeVisible();
  await radio(page, 'Để sau').click();
  await button(page, 'Lưu 10 ca').click();

  await expect(page.getByText('10 ca chưa có người')).toBeVisible();
  const days = (await sessionsOf(company, customer)).map(({ startAt }) =>
    Number(startAt.slice(8, 10)),
  );
  expect(days).toEqual([1, 2, 3, 4, 11, 12, 13, 14, 15, 16]);
});

test('visits that overlap each other are not published until one is moved', async ({
  company,
  open,
}) => {
  const customer = await company.addCustomer({ sessions: [newSession('2027-01-06 09:00')] });
  const page = await open(company.coordinator, `/coordinator/customers/${customer.id}`);
  const reason = /một điều dưỡng không nhận hết được/;

  await button(page, 'Thêm ca').click();
  await radio(page, 'Ngày mai 09:30').click();
  await expect(topDialog(page)).toContainText(reason);
  await expect(button(page, 'Đăng 1 ca')).toBeDisabled();
  await radio(page, 'Để sau').click();
  await button(page, 'Lưu 1 ca').click();
  await expect(page.getByRole('main')).toContainText(reason);
  await expect(button(page, 'Đăng ca')).toBeDisabled();

  await button(page, 'Dời lịch').click();
  await tab(page, 'Chỉ ca này').click();
  await radio(page, 'Ngày mai 08:00').click();
  await button(page, 'Dời 1 ca').click();
  await button(page, 'Đăng ca').click();
  await expect(page.getByText('Đã đăng 2 ca, đang chờ người nhận')).toBeVisible();
});

test('a missed last visit is made up, which reopens the family', async ({ company, open }) => {
  const nurse = await company.addNurse();
  const customer = await company.addCustomer({
    sessions: [newSession('07:00'), newSession('09:00')],
    nurse,
  });
  const [done, missed] = customer.sessions;
  await company.doSession(nurse, done, { babyWeightG: 3240, motherNotes: 'Mẹ ổn' });
  const page = await open(company.coordinator, `/coordinator/sessions/${missed.id}`);

  await button(page, 'Ghi kết quả').click();
  await button(page, 'Khách vắng nhà').click();
  await expectAccessible(page);
  await button(page, 'Ghi nhận').click();
  await expect(page.getByText('Cần xếp ca bù')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Xếp ca bù').click();
  await button(page, 'Giao 1 ca').click();
  await page.getByRole('link', { name: 'T4 06/01 · 09:00' }).click();
  await expect(page.getByRole('heading', { name: 'Bù cho ca 2/2' })).toBeVisible();

  await page.goto(`/coordinator/customers/${customer.id}`);
  const main = page.getByRole('main');
  await expect(main).toContainText('1/2 ca');
  await expect(main).toContainText('Đang chăm sóc');
  await expect(main).toContainText('3.240 g');
  await expect(main).toContainText(
    'Phạm Thu Hương đã báo không thực hiện được ca T3 05/01 · 09:00',
  );
  await expectAccessible(page);
});

test('the schedule is copied for Zalo, and a cancelled family has none left', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  const customer = await company.addCustomer({ sessions: [newSession('09:00')], nurse });
  const page = await open(company.coordinator, `/coordinator/customers/${customer.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await button(page, 'Gửi lịch Zalo').click();
  await button(page, 'Sao chép').click();
  await expect(page.getByText('Đã sao chép')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'Buổi 1: T3 05/01, 09:00–10:00',
  );

  await button(page, 'Hủy khách').click();
  await button(topDialog(page), 'Hủy khách').click();
  await expect(page.getByText('1 ca đã hủy')).toBeVisible();
  await expect(button(page, 'Gửi lịch Zalo')).toHaveCount(0);
});

test('without a connection a booking waits, and a lost reply books it only once', async ({
  company,
  open,
}) => {
  const customer = await company.addCustomer({ sessions: [newSession('2027-01-06 15:00')] });
  const page = await open(company.coordinator, `/coordinator/customers/${customer.id}`);
  await button(page, 'Thêm ca').click();
  await expect(topDialog(page).getByRole('listitem')).toHaveText([/T5 07\/01 · 15:00–16:00/]);

  await page.route('**/changes/preview', (route) => route.abort());
  await page.getByLabel('Số ca').fill('3');
  await expect(button(page, 'Thử lại')).toBeVisible();
  await page.unrouteAll();
  await page.route(
    '**/changes',
    async (route) => {
      await route.fetch();
      await route.fulfill({ status: 504, body: '' });
    },
    { times: 1 },
  );
  await page.getByLabel('Số ca').fill('2');
  await button(page, 'Đăng 2 ca').click();
  await button(page, 'Thử lại').click();

  await expect(page.getByText('Đã đăng 3 ca, đang chờ người nhận')).toBeVisible();
  expect(await sessionsOf(company, customer)).toHaveLength(3);
});

test('dates are typed and shown day first, and times by the 24-hour clock, in an English browser', async ({
  company,
  open,
}) => {
  const customer = await company.addCustomer({ sessions: [newSession('09:00')] });
  const page = await open(company.coordinator, `/coordinator/sessions/${customer.sessions[0].id}`, {
    locale: 'en-US',
    language: 'vi',
  });
  const [day, clock] = [box(page, 'Ngày'), box(page, 'Giờ bắt đầu')];
  await button(page, 'Dời lịch').click();
  await expect(day).toHaveValue('05/01/2027');

  await radio(page, 'Ngày mai 09:00').press('ArrowRight');
  await expect(day).toHaveValue('06/01/2027');
  await expect(clock).toHaveValue('09:30');
  await day.fill('2/3');
  await clock.fill('15h30');
  await button(page, 'Dời 1 ca').click();

  await expect(page.getByText('Đã dời 1 ca')).toBeVisible();
  expect((await sessionsOf(company, customer))[0].startAt).toBe(at('2027-03-02 15:30'));
});
