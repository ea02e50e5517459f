import { at } from '#tests/support/server';
import { box, button, link, shown, topDialog } from '../support/controls';
import { fakePhone } from '../support/fake-phone';
import { expect, test } from '../support/fixtures';
import {
  completeNextSession,
  cutApi,
  nurseWithSessions,
  openReport,
  openSync,
  waitForRetry,
} from './steps';

/** She has started with no signal, the office has changed the session, and her phone has heard. */
async function refusedStart({ company, open }, change, body?) {
  const { lan, sessions } = await nurseWithSessions(company);
  const page = await open(lan, '/nurse/schedule');
  await expect(button(page, 'Bắt đầu')).toBeVisible();
  const restore = await cutApi(page);
  await button(page, 'Bắt đầu').click();
  await company.coordinator.call(change, { params: sessions[0], body });
  await restore();
  await page.reload();
  await expect(shown(page, '1 ca cần bạn xem')).toBeVisible();
  return page;
}

test('a session that was moved under her Start shows its new time', async ({ company, open }) => {
  const page = await refusedStart({ company, open }, 'moveSession', {
    startAt: at('2027-01-06 15:00'),
  });
  await expect(shown(page, /Giờ mới: .*15:00/)).toBeVisible();

  await page.goto('/nurse/schedule?day=2027-01-06');
  await expect(page.locator('app-session-row')).toContainText('15:00');
});

test('a refused Start is taken back only after a question, and later she is told to call', async ({
  company,
  open,
  setTime,
}) => {
  const page = await refusedStart({ company, open }, 'cancelSession');
  await openSync(page);
  await expect(shown(page, 'Đã gửi hết')).toBeHidden();
  await button(page, 'Tôi không làm ca này').click();
  await button(topDialog(page), 'Quay lại').click();
  await expect(link(page, 'Mở ca')).toBeVisible();

  await setTime(at('21:30'));
  await expect(shown(page, /hãy gọi công ty để được ghi nhận/)).toBeVisible();
  await button(page, 'Tôi không làm ca này').click();
  await button(topDialog(page), 'Tôi không làm ca này').click();
  await expect(shown(page, 'Đã gửi hết')).toBeVisible();
});

test('a declined report’s row says that she must go', async ({ company, open }) => {
  const { lan, sessions } = await nurseWithSessions(company, ['07:15', '15:00']);
  await lan.call('holdReport', { params: sessions[1], body: { motherNotes: 'Mẹ ổn' } });
  const [{ heldReportId: id }] = (await company.coordinator.call('listAttention')).items;
  await company.coordinator.call('declineHeldReport', { params: { id }, body: { reason: 'Nhầm' } });
  const page = await open(lan, '/nurse/schedule');

  await expect(page.locator('app-session-row')).toContainText('bạn cần đến');
});

test('Refresh that meets a 502 says so', async ({ company, open }) => {
  const { lan } = await nurseWithSessions(company);
  const page = await open(lan, '/nurse/sync');
  await expect(shown(page, 'Vừa cập nhật')).toBeVisible();
  await cutApi(page, (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await button(page, 'Cập nhật ngay').click();

  await expect(shown(page, 'Máy chủ chưa trả lời')).toBeVisible();
  await expect(shown(page, 'Đã gửi hết')).toBeHidden();
});

test('with its clock in 1970 the phone says so, and records the session with a doubt', async ({
  company,
  open,
}) => {
  const { lan, sessions, record } = await nurseWithSessions(company, ['09:00']);
  const page = await open(lan, '/nurse/schedule');
  await expect(button(page, 'Bắt đầu')).toBeDisabled();
  const restore = await cutApi(page);
  await page.clock.setSystemTime(60_000);
  await page.reload();
  await expect(shown(page, /Giờ trên máy bị sai/)).toBeVisible();
  await completeNextSession(page);

  company.clock.set(at('10:00'));
  await restore();
  await waitForRetry(page, () => record(sessions[0]), 'completed');
  expect((await record(sessions[0])).doubts).toContain('clock');
});

test('a full phone refuses the save, and keeps the form', async ({ company, open, devices }) => {
  const { lan } = await nurseWithSessions(company);
  const phone = fakePhone('android', company.clock);
  const page = await open(lan, '/nurse/schedule', { before: phone.install });
  await openReport(page);
  await phone.fillUp(page);
  await button(page, 'Lưu và hoàn thành').click();

  await expect(shown(page, /hết bộ nhớ/)).toBeVisible();
  expect(devices.errors.splice(0)).toEqual([expect.stringContaining('StorageFull')]);
  await expect(box(page, /Cân nặng/)).toHaveValue('3.200');
});

test('marking a later day’s session as missed shows its date and asks first', async ({
  company,
  open,
}) => {
  const { lan, sessions, record } = await nurseWithSessions(company, ['2027-01-06 09:00']);
  const page = await open(lan, `/nurse/sessions/${sessions[0].id}/problem`);
  await expect(shown(page, /06\/01/)).toBeVisible();
  await page.getByRole('textbox').fill('Không ai ở nhà');
  await button(page, 'Báo không thực hiện được').click();
  await expect(topDialog(page)).toContainText('chưa phải hôm nay');
  expect((await record(sessions[0])).status).toBe('scheduled');

  await button(topDialog(page), 'Báo không thực hiện được').click();
  await expect.poll(async () => (await record(sessions[0])).status).toBe('missed');
});
