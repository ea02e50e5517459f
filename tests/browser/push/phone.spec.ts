import { addDays, HOUR } from '#lib/time/vietnam-time';
import { newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { dialogs, topDialog } from '../support/controls';
import { fakePhone } from '../support/fake-phone';
import { expect, expectAccessible, test } from '../support/fixtures';
import { notice, switchPushOn } from './pushing';

const held = (phone) =>
  [...phone.reminders.values()].sort((a, b) => a.schedule.at.localeCompare(b.schedule.at));
/** Each reminder's session and minute: the app's idea of the server's clock may be seconds off. */
const remindersOn = (phone) =>
  held(phone).map(({ extra, schedule }) => [
    extra.link.split('/').at(-1),
    Math.round(Date.parse(schedule.at) / 60_000),
  ]);
const remindersFor = (sessions) =>
  sessions.map(({ id, startAt }) => [id, (Date.parse(startAt) - HOUR) / 60_000]);

test('of 90 visits the nearest always have one correct reminder each, on a phone that keeps 64', async ({
  company,
  open,
  setTime,
}) => {
  const nurse = await company.addNurse();
  const wanted = Array.from({ length: 90 }, (_, index) =>
    newSession(`${addDays('2027-01-05', Math.floor(index / 2))} ${index % 2 ? '15:00' : '07:30'}`),
  );
  const { sessions, motherName } = await company.addCustomer({ nurse, sessions: wanted });
  const phone = fakePhone('ios', company.clock);
  const page = await open(nurse, '/', { before: phone.install });
  // The first is in half an hour: its reminder's time has passed.
  await expect.poll(() => remindersOn(phone)).toEqual(remindersFor(sessions.slice(1, 61)));
  expect(held(phone)[0]).toMatchObject({
    title: 'Sắp đến ca lúc 15:00',
    body: 'Tắm bé tại nhà · Quận 3',
  });
  expect(JSON.stringify(held(phone))).not.toContain(motherName);

  await company.coordinator.call('cancelSession', { params: sessions[1] });
  const moved = await company.coordinator.call('moveSession', {
    params: sessions[2],
    body: { startAt: at('2027-01-06 11:00') },
  });
  await setTime(at('07:01'));
  await expect
    .poll(() => remindersOn(phone))
    .toEqual(remindersFor([moved, ...sessions.slice(3, 62)]));

  await setTime(at('2027-01-08 06:00'));
  await expect.poll(() => remindersOn(phone)).toEqual(remindersFor(sessions.slice(6, 66)));
  expect(phone.fired).toEqual([]);

  await phone.tapReminder(held(phone)[0]);
  await expect(page).toHaveURL(`/nurse/sessions/${sessions[6].id}`);
});

test('she is asked only when she taps, and a refusal shows the way to the settings until it is mended', async ({
  company,
  open,
}) => {
  const push = switchPushOn(company);
  const nurse = await company.addNurse();
  await company.addCustomer({ nurse, sessions: [newSession('09:00')] });
  const phone = fakePhone('android', company.clock, {
    permission: 'prompt',
    answer: 'denied',
    exactAlarms: false,
    pushToken: null,
  });
  const page = await open(nurse, '/', { before: phone.install });
  await expect(notice(page, 'nhắc trước mỗi ca 60 phút')).toBeVisible();
  expect(phone.asked).toBe(0);

  await page.getByRole('button', { name: 'Bật thông báo' }).click();
  await notice(page, 'Thông báo đang tắt').getByRole('button', { name: 'Mở cài đặt' }).click();
  await expect.poll(() => phone.opened).toEqual(['notifications']);
  await expectAccessible(page);

  phone.permission = 'granted';
  await phone.resume();
  const retry = notice(page, 'chưa nhận được thông báo').getByRole('button', { name: 'Thử lại' });
  await expect(retry).toBeVisible();
  await expect
    .poll(() => held(phone))
    .toMatchObject([{ isExactNotification: false, channelId: 'schedule' }]);
  expect(phone.opened).toEqual(['notifications']);

  phone.pushToken = 'lan-phone';
  await retry.click();
  await page.getByRole('button', { name: 'Cho phép nhắc đúng giờ' }).click();
  await expect(page.locator('app-notifications-banner')).toBeHidden();
  await expect.poll(() => held(phone)).toMatchObject([{ isExactNotification: true }]);
  expect(await push.tokens()).toEqual(['lan-phone']);
  expect(phone.channels.offers).toBe('Khách mới');
});

test('a tap opens its screen from a cold start, and a push in the foreground refreshes the screen', async ({
  company,
  open,
}) => {
  const push = switchPushOn(company);
  const nurse = await company.addNurse();
  await nurse.call('setPushToken', { body: { pushToken: 'phone-token' } });
  await company.addCustomer({ nurse, sessions: [newSession('09:00')] });
  const phone = fakePhone('android', company.clock);
  await phone.tapPush((await push.sent())[0].link);
  const page = await open(nurse, '/', { before: phone.install });
  await expect(page).toHaveURL(/\/nurse\/sessions\//);
  await expect(page.getByRole('main').getByText('12 Đường Số 1').last()).toBeVisible();

  await phone.tapPush('/nurse/offers');
  await expect(page.getByText('Hiện chưa có khách mới.')).toBeVisible();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  await company.addCustomer({ sessions: [newSession('14:00')], publish: true });
  const [{ title, body, link }] = await push.sent();
  const refreshed = page.waitForResponse(/\/offers/);
  await phone.emit('FirebaseMessaging.notificationReceived', {
    notification: { title, body, data: { link } },
  });
  await refreshed;
  await page.clock.resume();
  await expect(page.getByText('Khách mới: Tắm bé tại nhà')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nhận khách' })).toBeVisible();
});

test('a renewed token reaches the server, and signing out with no signal ends pushes and reminders', async ({
  company,
  open,
}) => {
  const push = switchPushOn(company);
  const nurse = await company.addNurse();
  await company.addCustomer({ nurse, sessions: [newSession('09:00')] });
  const phone = fakePhone('ios', company.clock);
  const page = await open(nurse, '/nurse/profile', { before: phone.install });
  await expect.poll(push.tokens).toEqual(['phone-token']);
  await expect.poll(() => phone.reminders.size).toBe(1);
  phone.pushToken = 'renewed';
  await phone.emit('FirebaseMessaging.tokenReceived', { token: 'renewed' });
  await expect.poll(push.tokens).toEqual(['renewed']);

  await page.route('**/api/**', (route) => route.abort());
  await page.getByRole('button', { name: 'Đăng xuất' }).click();
  await topDialog(page).getByRole('button', { name: 'Đăng xuất' }).click();
  await expect.poll(() => phone.reminders.size).toBe(0);
  await expect.poll(() => phone.pushToken).toMatch(/^after-/);
});

test('on a phone the status bar follows the theme, a refused camera offers settings, and Back steps out', async ({
  company,
  open,
}) => {
  const phone = fakePhone('android', company.clock);
  const page = await open(await company.addApplicant(), '/', { before: phone.install });
  await expect.poll(() => phone.statusBar).toBe('LIGHT');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => phone.statusBar).toBe('DARK');

  await page.getByRole('link', { name: 'Điền hồ sơ' }).click();
  await page.getByRole('button', { name: 'Chụp ảnh' }).click();
  await notice(page, 'chưa được phép dùng máy ảnh')
    .getByRole('button', { name: 'Mở cài đặt' })
    .click();

  const back = () => page.evaluate(() => document.dispatchEvent(new Event('backbutton')));
  await page.getByRole('button', { name: 'Quận/huyện' }).click();
  await expect(topDialog(page)).toBeVisible();
  await back();
  await expect(dialogs(page)).toHaveCount(0);
  await back();
  await expect(page.locator('app-form-page')).toHaveCount(0);
  await back();
  await expect.poll(() => phone.opened).toEqual(['permissions', 'home']);
});

test('a visit that is cancelled while the app is in the background loses its reminder', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  const { sessions } = await company.addCustomer({ nurse, sessions: [newSession('09:00')] });
  const phone = fakePhone('android', company.clock);
  const page = await open(nurse, '/', { before: phone.install });
  await expect.poll(() => phone.reminders.size).toBe(1);
  await phone.emit('App.appStateChange', { isActive: false });

  await company.coordinator.call('cancelSession', { params: sessions[0] });
  await page.clock.fastForward('05:00');

  await expect.poll(() => phone.reminders.size).toBe(0);
});
