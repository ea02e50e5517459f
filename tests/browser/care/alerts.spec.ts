import { alertMessages } from '#shared/messages/care/alerts';
import { MINUTE } from '#lib/time/vietnam-time';
import { newSession } from '#tests/support/company';
import { sessionUnderWay } from '../agenda/steps';
import { cutApi } from '../outbox/steps';
import { box, button, link, shown, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

/** Runs in the page: counts the notes that are played, and lets the test hide the tab. */
function listenAndHide() {
  const { start } = OscillatorNode.prototype;
  window.notesPlayed = 0;
  OscillatorNode.prototype.start = function (when) {
    window.notesPlayed++;
    start.call(this, when);
  };
  window.setHidden = (hidden) => {
    const visibilityState = hidden ? 'hidden' : 'visible';
    for (const [name, value] of Object.entries({ hidden, visibilityState }))
      Object.defineProperty(document, name, { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  };
}

test('a nurse saves 38,5, a coordinator on another screen acknowledges it, and the nurse sees that', async ({
  company,
  open,
  setTime,
}) => {
  const { nurse, address } = await sessionUnderWay(company);
  const phone = await open(nurse, `${address}/complete`);
  const desk = await open(company.coordinator, '/coordinator/more', {
    before: (context) => context.addInitScript(listenAndHide),
  });
  await expect(desk).toHaveTitle('Thêm');
  await desk.evaluate(() => window.setHidden(true));

  await box(phone, 'Thân nhiệt').fill('38,5');
  await button(phone, 'Lưu và hoàn thành').click();

  await expect(desk).toHaveTitle('(1) Cảnh báo khẩn');
  expect(await desk.evaluate(() => window.notesPlayed)).toBeGreaterThan(0);
  await desk.evaluate(() => window.setHidden(false));
  await expect(desk).toHaveTitle('Thêm');
  const banner = desk.getByRole('region', { name: 'Cảnh báo khẩn' });
  await expect(banner).toContainText('Bé Bông sốt 38,5 °C');
  await expectAccessible(desk);

  await button(banner, 'Xử lý').click();
  await button(desk, 'Đã gọi gia đình').click();
  await expectAccessible(desk);
  await button(desk, 'Lưu và đóng cảnh báo').click();
  await expect(banner).toBeHidden();

  await setTime(company.clock.now() + MINUTE);
  await expect(shown(phone, 'Phạm Thu Hương đã xem')).toBeVisible();
  await expect(shown(phone, 'Đã gọi gia đình')).toBeVisible();
  await expect(phone.getByRole('alert')).toHaveCount(0);
});

test('a fever in a visit that was given away meanwhile stays on her screens until it has been seen', async ({
  company,
  open,
  setTime,
}) => {
  const { coordinator } = company;
  const [nurse, colleague] = [await company.addNurse(), await company.addNurse()];
  const customer = await company.addCustomer({ nurse, sessions: [newSession('07:15')] });
  const phone = await open(nurse, `/nurse/sessions/${customer.sessions[0].id}`);
  await expect(button(phone, 'Bắt đầu')).toBeVisible();
  const reconnect = await cutApi(phone);
  const params = { id: customer.id };
  await coordinator.call('assignCustomer', { params, body: { nurseId: colleague.id } });

  await button(phone, 'Bắt đầu').click();
  await link(phone, 'Hoàn thành').click();
  await box(phone, 'Thân nhiệt').fill('38,5');
  await button(phone, 'Lưu và hoàn thành').click();
  await expect(box(phone, 'Thân nhiệt')).toHaveCount(0);
  await reconnect();
  await phone.goto('/nurse/schedule');
  await expect(shown(phone, alertMessages.vi.waiting)).toBeVisible();

  const [alert] = (await coordinator.call('listAlerts', { params })).items;
  await link(phone.getByRole('alert'), customer.motherName).click();
  await coordinator.call('acknowledgeAlert', { params: alert, body: { note: 'Đã gọi gia đình' } });
  await setTime(company.clock.now() + MINUTE);
  await expect(shown(phone, 'Phạm Thu Hương đã xem')).toBeVisible();
  await expect(phone.getByRole('alert')).toHaveCount(0);
});

test('a coordinator who corrects a reading that was just corrected sees it first, and the fever stops ringing', async ({
  company,
  open,
}) => {
  const { nurse, customer, stored } = await sessionUnderWay(company);
  const params = customer.sessions[0];
  await nurse.call('completeSession', { params, body: { babyTempC: 38.6 } });
  const desk = await open(company.coordinator, `/coordinator/sessions/${params.id}`);
  const banner = desk.getByRole('region', { name: 'Cảnh báo khẩn' });
  await expect(banner).toBeVisible();

  await button(desk, 'Sửa báo cáo').click();
  await box(desk, 'Thân nhiệt').fill('36,8');
  await button(desk, 'Gõ nhầm').click();
  await nurse.call('correctReport', { params, body: { babyTempC: 38.2, reason: 'Đã đo lại' } });
  await button(desk, 'Lưu bản sửa').click();
  await expect(topDialog(desk)).toContainText('38,2 °C');
  await button(desk, 'Lưu bản sửa').click();

  await expect(shown(desk, 'Báo cáo đã sửa, trước đó ghi: Bé Bông sốt 38,2 °C')).toBeVisible();
  await expect(banner).toBeHidden();
  expect((await stored()).babyTempC).toBe(36.8);
});
