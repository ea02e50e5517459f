import { newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { cutApi } from '../outbox/steps';
import { box, button, heading, link, shown } from '../support/controls';
import { expect, expectAccessible, tapsOn, test } from '../support/fixtures';

test('Start window', async ({ company, open, setTime }) => {
  const nurse = await company.addNurse();
  const { sessions } = await company.addCustomer({ nurse, sessions: [newSession('14:00')] });
  await setTime(at('13:00'));
  const page = await open(nurse, `/nurse/sessions/${sessions[0].id}`);
  const start = button(page, 'Bắt đầu');
  await expect(start).toBeDisabled();
  await expect(start).toHaveAccessibleDescription('Bắt đầu được từ 13:30');

  await setTime(at('13:25'));
  await expect(start).toBeDisabled();
  await setTime(at('13:35'));
  await start.click();

  await expect(link(page, 'Hoàn thành')).toBeVisible();
  await expect
    .poll(async () => (await nurse.call('getSession', { params: sessions[0] })).status)
    .toBe('in_progress');
});

test('the next visit is on top, one tap from a call, directions and Start, and two more from done', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  const baby = { babyName: 'Bông', babyBirthDate: '2026-12-27', phone: '0912345678' };
  const { sessions } = await company.addCustomer({
    nurse,
    sessions: [newSession('07:20')],
    ...baby,
  });
  await company.addCustomer({ nurse, sessions: [newSession('11:00')], motherName: 'Đỗ Mỹ Linh' });
  const page = await open(nurse);

  const next = page.getByRole('region', { name: 'Ca tiếp theo' });
  await expect(next).toContainText('07:20–08:20');
  await expect(next).toContainText('Bé Bông, 9 ngày tuổi');
  await expect(link(next, 'Gọi')).toHaveAttribute('href', 'tel:0912345678');
  await expect(link(next, 'Chỉ đường')).toHaveAttribute(
    'href',
    /^https:\/\/maps.apple.com\/\?daddr=12/,
  );
  await expect(button(next, 'Bắt đầu')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await button(next, 'Bắt đầu').click();
  await link(next, 'Hoàn thành').click();
  await box(page, 'Cân nặng').fill('3.240');
  await page.keyboard.press('Enter');
  await page.keyboard.type('36,8');
  await button(page, 'Lưu và hoàn thành').click();

  await expect(next).toContainText('Đỗ Mỹ Linh');
  await expect(link(page, /Trần Thu Hà/).first()).toHaveAccessibleName(/Đã hoàn thành/);
  expect(await tapsOn(page)).toBe(3);
  await expect
    .poll(() => nurse.call('getSession', { params: sessions[0] }))
    .toMatchObject({
      babyWeightG: 3240,
      babyTempC: 36.8,
    });
});

for (const [language, sunday, monday, nextWeek] of [
  ['vi', 'Chủ Nhật 10/01', 'Thứ Hai 11/01', 'Tuần sau'],
  ['en', 'Sunday 10 Jan', 'Monday 11 Jan', 'Next week'],
]) {
  test(`Sunday night and Monday morning are in different weeks on a phone set to Los Angeles (${language})`, async ({
    company,
    open,
  }) => {
    const nurse = await company.addNurse();
    const sessions = [
      newSession('2027-01-10 23:30', { durationMin: 30 }),
      newSession('2027-01-11 06:30'),
    ];
    await company.addCustomer({ nurse, sessions });
    const page = await open(nurse, '/nurse/schedule?view=week', {
      language,
      timezoneId: 'America/Los_Angeles',
    });
    const day = (name) => page.getByRole('region', { name });

    await expect(day(sunday).getByRole('link')).toHaveAccessibleName(/23:30/);
    await expect(day(monday)).toHaveCount(0);
    await button(page, nextWeek).click();
    await expect(day(monday).getByRole('link')).toHaveAccessibleName(/06:30/);
    await expect(day(sunday)).toHaveCount(0);
  });
}

test('she is told what the office moved, cancelled and took, until she has seen it', async ({
  company,
  open,
}) => {
  const [nurse, other] = [await company.addNurse(), await company.addNurse()];
  const wanted = [newSession('09:00'), newSession('11:00'), newSession('14:00')];
  const { offer, sessions } = await company.addCustomer({ sessions: wanted, publish: true });
  await nurse.call('claimOffer', { params: offer });
  const { call } = company.coordinator;
  await call('moveSession', { params: sessions[0], body: { startAt: at('09:45') } });
  await call('cancelSession', { params: sessions[1] });
  await call('assignSession', { params: sessions[2], body: { nurseId: other.id } });
  const page = await open(nurse);

  const changes = page.getByRole('status').filter({ hasText: 'Công ty vừa đổi lịch' });
  await expect(changes).toContainText('09:00 → T3 05/01 · 09:45');
  await expect(changes).toContainText('Hủy 1 ca: Trần Thu Hà');
  await expect(changes).toContainText('Chuyển 1 ca cho người khác');

  await button(changes, 'Đã xem').click();
  await expect(changes).toHaveCount(0);
  await page.reload();
  await expect(link(page, /Đã hủy/)).toBeVisible();
  await expect(changes).toHaveCount(0);
});

test('a problem needs a reason, and marks the visit missed', async ({ company, open }) => {
  const nurse = await company.addNurse();
  const { sessions } = await company.addCustomer({ nurse, sessions: [newSession('07:00')] });
  const page = await open(nurse, `/nurse/sessions/${sessions[0].id}`);

  await link(page, 'Không làm được ca').click();
  await button(page, 'Báo không thực hiện được').click();
  await expect(page.getByRole('alert')).toContainText('Hãy điền mục này.');
  await button(page, 'Không ai ở nhà').click();
  await button(page, 'Báo không thực hiện được').click();

  await expect(link(page, /Không thực hiện được/)).toBeVisible();
  await expect
    .poll(() => nurse.call('getSession', { params: sessions[0] }))
    .toMatchObject({ missedReason: 'Không ai ở nhà' });
});

test('days that the phone does not keep come from the server, and say so without signal', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  await company.addCustomer({ nurse, sessions: [newSession('2027-06-06 09:00')] });
  const page = await open(nurse, '/nurse/schedule?day=2027-06-06');
  await expect(link(page, /09:00 10:00 Trần Thu Hà/)).toBeVisible();

  await cutApi(page);
  await button(page, 'T2 07/06').click();
  await expect(shown(page, 'Máy không lưu sẵn những ngày này')).toBeVisible();
});

test('pulling the schedule down fetches what is new, and Week shows it from the top', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  // Nothing but the pull may refresh.
  const before = (context) =>
    context.addInitScript(() => (window.setInterval = (() => 0) as never));
  const page = await open(nurse, '/', { before });
  await expect(shown(page, 'Hôm nay không có ca nào')).toBeVisible();
  await expect(page.locator('ion-refresher')).toHaveClass(/refresher-native/);
  const sessions = ['09:00', '10:00', '11:00', '13:00', '14:00', '15:00'].map((time) =>
    newSession(time),
  );
  await company.addCustomer({ nurse, sessions });

  const touch = await page.context().newCDPSession(page);
  const finger = (type, y?) =>
    touch.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 200, y }] : [] });
  await finger('touchStart', 200);
  for (let y = 220; y <= 600; y += 20) await finger('touchMove', y);
  await finger('touchEnd');
  await link(page, /15:00 16:00/).scrollIntoViewIfNeeded();
  await expect(page.locator('app-week-strip .today .dots > span')).toHaveCount(6);

  await page.locator('ion-segment-button', { hasText: 'Tuần' }).click();
  await expect(heading(page, 'Tuần này')).toBeVisible();
  await expect(button(page, 'Bắt đầu')).toBeInViewport({ ratio: 1 });
});
