import { newSession } from '#tests/support/company';
import { dailyBaths } from '#tests/support/packages';
import { at } from '#tests/support/server';
import { sessionsOf } from '../customers/steps';
import { box, button, checkbox, dialogs, radio, tab, topDialog } from '../support/controls';
import { expect, expectAccessible, tapsOn, test } from '../support/fixtures';

async function twoNurses(company, sessions) {
  const lan = await company.addNurse();
  const yen = await company.addNurse({ fullName: 'Đỗ Hải Yến' });
  return { lan, yen, customer: await company.addCustomer({ sessions, nurse: lan }) };
}

test('a move whose reply is lost ends as done once the schedule shows it', async ({
  company,
  open,
}) => {
  const { customer } = await twoNurses(company, dailyBaths('2027-01-06', 1));
  const page = await open(company.coordinator, `/coordinator/sessions/${customer.sessions[0].id}`);
  await page.route('**/changes', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Dời lịch').click();
  await box(topDialog(page), 'Ngày').fill('8/1');
  await button(page, 'Dời 1 ca').click();

  await expect(async () => {
    await page.clock.fastForward(10_000);
    await expect(page.getByText('Đã dời 1 ca', { exact: true })).toBeVisible({ timeout: 1_000 });
  }).toPass();
  await expect(dialogs(page)).toHaveCount(0);
  expect(await sessionsOf(company, customer)).toMatchObject([{ startAt: at('2027-01-08 09:00') }]);
});

test('one visit is moved to a free time within five taps of Today on a phone', async ({
  company,
  open,
}) => {
  const { lan, customer } = await twoNurses(company, [newSession('09:00')]);
  const sessions = [newSession('2027-01-06 13:00')];
  await company.addCustomer({ motherName: 'Võ Kim Chi', sessions, nurse: lan });
  const page = await open(company.coordinator, '/', { screen: 'phone' });

  await tab(page, /Ca trong ngày/).click();
  await button(page, /Thu Hà/).click();
  await button(page, 'Dời lịch').click();
  await radio(page, 'Ngày mai 14:30').click();
  await expect(radio(page, 'Ngày mai 14:00')).toHaveCount(0);
  await button(page, 'Dời 1 ca').click();

  await expect(page.getByText('Đã dời 1 ca')).toBeVisible();
  expect(await tapsOn(page)).toBeLessThanOrEqual(5);
  expect((await sessionsOf(company, customer))[0].startAt).toBe(at('2027-01-06 14:30'));
});

test('one visit is reassigned within five taps of Today on a phone, and the main nurse stays', async ({
  company,
  open,
}) => {
  const { lan, yen, customer } = await twoNurses(company, dailyBaths('2027-01-05', 3));
  const page = await open(company.coordinator, '/', { screen: 'phone' });

  await tab(page, /Ca trong ngày/).click();
  await button(page, /Thu Hà/).click();
  await button(page, 'Đổi người').click();
  await expect(
    topDialog(page).getByRole('button', { name: /Hải Yến|Ngọc Lan/ }),
  ).toHaveAccessibleName(/Hải Yến/);
  await button(page, /Hải Yến/).click();
  await button(page, 'Giao 1 ca').click();

  await expect(page.getByText('Đã giao 1 ca')).toBeVisible();
  expect(await tapsOn(page)).toBeLessThanOrEqual(5);
  const sessions = await sessionsOf(company, customer);
  expect(sessions.map((session) => session.nurseId)).toEqual([yen.id, lan.id, lan.id]);
  expect((await company.coordinator.call('getCustomer', { params: customer })).nurseId).toBe(
    lan.id,
  );
});

test('a baby comes home twelve days early: the one clash is resolved in the preview', async ({
  company,
  open,
}) => {
  const { lan, customer } = await twoNurses(company, dailyBaths('2027-01-20', 10));
  const sessions = [newSession('2027-01-11 09:30')];
  await company.addCustomer({ motherName: 'Võ Kim Chi', sessions, nurse: lan });
  const page = await open(company.coordinator, `/coordinator/customers/${customer.id}`, {
    screen: 'small',
  });

  await button(page, 'Dời lịch').click();
  await page.getByLabel('Ngày', { exact: true }).fill('2027-01-08');
  await expect(page.getByText('sớm hơn 12 ngày')).toBeVisible();
  await button(page, 'Sửa 1 ca trùng giờ để tiếp tục').click();
  const clashing = topDialog(page).getByRole('listitem').nth(3);
  await expect(clashing).toContainText('Trùng giờ với ca 09:30–10:30 của Võ Kim Chi');
  await expectAccessible(page);
  await clashing.getByLabel('Giờ bắt đầu').fill('14:00');
  await button(page, 'Dời 10 ca').click();

  await expect(page.getByRole('main')).toContainText('Phạm Thu Hương đã dời 10 ca');
  const expected = dailyBaths('2027-01-08', 10).with(3, newSession('2027-01-11 14:00'));
  expect(await sessionsOf(company, customer)).toMatchObject(expected);
});

test('a handover goes through although the new nurse is busy at one of the visits', async ({
  company,
  open,
}) => {
  const { yen, customer } = await twoNurses(company, dailyBaths('2027-01-06', 3));
  await company.addCustomer({ sessions: [newSession('2027-01-07 09:00')], nurse: yen });
  const page = await open(company.coordinator, `/coordinator/customers/${customer.id}`);

  await button(page, 'Đổi người').click();
  await button(page, /Hải Yến/).click();
  await button(page, /^Vẫn/).click();
  await expect(checkbox(page, 'Đỗ Hải Yến trở thành điều dưỡng chính')).toBeChecked();
  await button(page, 'Sửa 1 ca trùng giờ để tiếp tục').click();
  await page.getByLabel('Giờ bắt đầu').fill('15:00');
  await button(page, 'Giao 3 ca').click();

  await expect(page.getByRole('link', { name: 'Đỗ Hải Yến', exact: true })).toBeVisible();
  const sessions = await sessionsOf(company, customer);
  expect(sessions.map((session) => session.nurseId)).toEqual([yen.id, yen.id, yen.id]);
});

test('a colleague’s change meanwhile stops the save and updates the preview', async ({
  company,
  open,
}) => {
  const { customer } = await twoNurses(company, dailyBaths('2027-01-06', 3));
  const [first, second] = customer.sessions;
  const page = await open(company.coordinator, `/coordinator/sessions/${first.id}`);
  await button(page, 'Đăng lại').click();
  await tab(page, 'Từ ca này (3)').click();
  await expect(button(page, 'Đăng lại 3 ca')).toBeEnabled();

  const body = { startAt: at('2027-01-07 16:00') };
  await company.coordinator.call('moveSession', { params: second, body });
  await button(page, 'Đăng lại 3 ca').click();
  await expect(page.getByText('Có người vừa thay đổi lịch của khách này.')).toBeVisible();
  await expect(topDialog(page).getByRole('listitem').nth(1)).toContainText('16:00–17:00');
  await button(page, 'Đăng lại 3 ca').click();

  await expect(page.getByText('Đã đăng, đang chờ người nhận')).toBeVisible();
  const offered = await company.coordinator.call('getCustomer', { params: customer });
  expect(offered).toMatchObject({ status: 'open', nurseId: null });
});

test('the rest of a package is cancelled but for a visit that is kept', async ({
  company,
  open,
}) => {
  const { customer } = await twoNurses(company, dailyBaths('2027-01-06', 4));
  const page = await open(company.coordinator, `/coordinator/sessions/${customer.sessions[1].id}`, {
    language: 'en',
  });

  await button(page, 'Cancel session').click();
  await tab(page, 'From here on (3)').click();
  await button(page, 'Keep').last().click();
  await button(page, 'The family asked').click();
  await button(page, 'Cancel 2 sessions').click();

  await expect(page.getByRole('main')).toContainText(/cancelled this session\s*“The family asked/);
  const statuses = (await sessionsOf(company, customer)).map((session) => session.status);
  expect(statuses).toEqual(['scheduled', 'cancelled', 'cancelled', 'scheduled']);
});

test('a visit is recorded as done for a nurse whose phone was flat', async ({ company, open }) => {
  const { lan, customer } = await twoNurses(company, [newSession('05:00')]);
  const page = await open(company.coordinator, `/coordinator/sessions/${customer.sessions[0].id}`);

  await button(page, 'Ghi kết quả').click();
  await button(page, 'Điện thoại hết pin').click();
  await page.getByLabel('Thân nhiệt').fill('36,8');
  await button(page, 'Ghi nhận').click();

  await expect(page.getByRole('main')).toContainText('36,8 °C');
  expect(await sessionsOf(company, customer)).toMatchObject([
    { status: 'completed', nurseId: lan.id },
  ]);
});
