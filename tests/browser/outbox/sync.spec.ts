import { DAY } from '#lib/time/vietnam-time';
import { button, shown, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';
import {
  completeNextSession,
  cutApi,
  nurseWithSessions,
  openReport,
  openSync,
  pendingBadge,
  waitForRetry,
} from './steps';

async function onSchedule(open, nurse, options = {}) {
  const page = await open(nurse, '/nurse/schedule', options);
  await expect(button(page, 'Bắt đầu')).toBeVisible();
  return page;
}

test('reports that the office’s changes overtook are reviewed, and she sees what was decided', async ({
  company,
  open,
}) => {
  const { coordinator, db } = company;
  const { lan, sessions, record } = await nurseWithSessions(company, ['07:15', '07:25']);
  const mai = await company.addNurse({ fullName: 'Lê Thị Mai' });
  const phone = await onSchedule(open, lan);
  const reconnect = await cutApi(phone);
  const [cancelled, reassigned] = sessions.map(({ id }) => ({ params: { id } }));
  await coordinator.call('cancelSession', cancelled);
  await coordinator.call('assignSession', { ...reassigned, body: { nurseId: mai.id } });
  await completeNextSession(phone);
  await completeNextSession(phone);
  await openSync(phone);
  await expect(shown(phone, '2 ca chờ đồng bộ')).toBeVisible();
  await reconnect();
  await phone.getByRole('button', { name: /Gửi ngay|Cập nhật ngay/ }).click();
  await expect(shown(phone, 'Đã gửi duyệt')).toHaveCount(2);

  const held = await db.selectFrom('heldReports').select(['id', 'sessionId']).execute();
  const reviewOf = ({ id }) =>
    `/coordinator/held-reports/${held.find(({ sessionId }) => sessionId === id).id}`;
  const desk = await open(coordinator, reviewOf(sessions[1]));
  await expect(shown(desk, 'Ca không còn thuộc điều dưỡng này')).toBeVisible();
  await expect(shown(desk, 'Lê Thị Mai')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Duyệt').click();
  await expect(shown(desk, 'Hãy chọn một cách ghi nhận.')).toBeVisible();
  await desk.getByRole('radio', { name: /Ghi vào ca này/ }).click();
  await button(desk, 'Duyệt').click();
  await expect(shown(desk, /đã duyệt/)).toBeVisible();
  expect(await record(sessions[1])).toMatchObject({ nurseId: lan.id, babyWeightG: 3200 });

  await desk.goto(reviewOf(sessions[0]));
  await button(desk, 'Từ chối').click();
  await button(desk, 'Nhầm ca').click();
  await button(desk, 'Từ chối báo cáo').click();
  await expect(shown(desk, /đã từ chối/)).toBeVisible();

  await button(phone, 'Cập nhật ngay').click();
  await expect(shown(phone, 'Lý do: Nhầm ca')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Đã hiểu').click();
  await expect(shown(phone, 'Cần bạn xem')).toBeHidden();
  await expect(shown(phone, 'Đã được duyệt')).toBeVisible();
});

test('behind a Wi-Fi sign-in page the report waits, and goes by itself afterwards', async ({
  company,
  open,
}) => {
  const { lan, sessions, record } = await nurseWithSessions(company);
  const page = await onSchedule(open, lan);
  const reconnect = await cutApi(page, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Wi-Fi</h1>' }),
  );
  await completeNextSession(page);
  await openSync(page);
  await expect(shown(page, 'Máy chủ chưa trả lời')).toBeVisible();

  await reconnect();
  await waitForRetry(page, () => record(sessions[0]), 'completed');
  await expect(shown(page, 'Đã gửi hết')).toBeVisible();
});

test('signing out warns of unsent work, which waits on the phone for her alone, and clears what was sent', async ({
  company,
  open,
}) => {
  const { lan, sessions, record } = await nurseWithSessions(company);
  const page = await onSchedule(open, lan);
  const reconnect = await cutApi(page);
  await completeNextSession(page);
  await page.goto('/account');
  await button(page, 'Đăng xuất').click();
  await expect(shown(page, 'Còn 1 ca chưa gửi')).toBeVisible();
  await topDialog(page)
    .getByRole('button', { name: /đăng xuất/i })
    .click();
  await expect(page).toHaveURL(/welcome/);
  await reconnect();
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).not.toContain('12 Đường Số 1');

  async function signIn(person) {
    const identity = JSON.stringify({ ...(await person.call('getMe')), token: person.token });
    await page.evaluate(
      (text) => localStorage.setItem('CapacitorStorage.identity', text),
      identity,
    );
    await page.goto('/nurse/sync');
    await expect(shown(page, 'Vừa cập nhật')).toBeVisible();
    await expect(shown(page, 'Đã gửi hết')).toBeVisible();
  }
  await signIn(await company.addNurse());
  await expect(page.getByText('Đặng Thị Huệ')).toHaveCount(0);
  expect((await record(sessions[0])).status).toBe('scheduled');

  await signIn(await company.as(lan.id));
  expect(await record(sessions[0])).toMatchObject({ status: 'completed', nurseId: lan.id });

  await page.goto('/account');
  await button(page, 'Đăng xuất').click();
  await button(topDialog(page), 'Đăng xuất').click();
  await expect.poll(stored).not.toContain('Đặng Thị Huệ');
});

test('sent reports outlive a 401 by their week, even if no nurse signs in again', async ({
  company,
  open,
  setTime,
}) => {
  const { lan } = await nurseWithSessions(company);
  const page = await onSchedule(open, lan);
  await completeNextSession(page);
  await openSync(page);
  await expect(shown(page, 'Đã gửi hết')).toBeVisible();
  await company.coordinator.call('signOutDevices', { params: { id: lan.id } });
  await page.reload();
  await expect(page).toHaveURL(/welcome/);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  expect(await stored()).toContain('Đặng Thị Huệ');

  await setTime(company.clock.now() + 8 * DAY);
  await page.reload();
  await expect.poll(stored).not.toContain('Đặng Thị Huệ');
});

test('a second tab shows what the first has saved, and the visit lands once', async ({
  company,
  open,
}) => {
  const { lan, sessions, record } = await nurseWithSessions(company);
  const first = await onSchedule(open, lan);
  const second = await first.context().newPage();
  await second.goto('/nurse/sync');
  const reconnect = await cutApi(first);
  await completeNextSession(first);
  await expect(shown(second, '1 ca chờ đồng bộ')).toBeVisible();

  await reconnect();
  await waitForRetry(first, () => record(sessions[0]), 'completed');
  await expect(shown(second, 'Đã gửi hết')).toBeVisible();
  await expect(pendingBadge(first)).toBeHidden();
  const history = await company.db.selectFrom('history').select('action').execute();
  expect(history.filter(({ action }) => action === 'session_completed')).toHaveLength(1);
});

test('a phone whose clock is a day slow stamps the visit with the true time', async ({
  company,
  open,
}) => {
  const { lan, sessions, record } = await nurseWithSessions(company);
  const before = (context) => context.clock.setSystemTime(company.clock.now() - DAY);
  const page = await onSchedule(open, lan, { before });
  const reconnect = await cutApi(page);
  await page.reload();
  await completeNextSession(page);
  await reconnect();
  await page.reload();

  await expect.poll(async () => (await record(sessions[0])).status).toBe('completed');
  const { completedAt } = await record(sessions[0]);
  expect(Math.abs(Date.parse(completedAt) - company.clock.now())).toBeLessThan(60_000);
});

test('a browser whose storage is full still keeps the report', async ({ company, open }) => {
  const { lan, sessions, record } = await nurseWithSessions(company);
  const page = await onSchedule(open, lan);
  const reconnect = await cutApi(page);
  await openReport(page);
  await page.evaluate(() => {
    for (let size = 2 ** 22, key = 0; size >= 1;) {
      try {
        localStorage.setItem(`${key++}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await button(page, 'Lưu và hoàn thành').click();
  await expect(pendingBadge(page)).toBeVisible();

  await reconnect();
  await page.reload();
  await expect.poll(async () => (await record(sessions[0])).babyWeightG).toBe(3200);
});

test('a nurse deactivated in the middle of a visit still hands it in', async ({
  company,
  open,
}) => {
  const { lan } = await nurseWithSessions(company);
  const page = await onSchedule(open, lan);
  await openReport(page);
  await company.coordinator.call('deactivateNurse', { params: { id: lan.id } });
  await page.clock.fastForward(30_000);

  await page.getByRole('link', { name: 'Báo cáo chưa gửi' }).click();
  await page.getByRole('link', { name: 'Mở ca' }).click();
  await page.getByRole('link', { name: 'Hoàn thành', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Cân nặng' })).toHaveValue('3.200');
  await button(page, 'Lưu và hoàn thành').click();
  await expect
    .poll(() => company.db.selectFrom('heldReports').select('id').execute())
    .toHaveLength(1);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('12 Đường Số 1');
});
