import { newSession } from '#tests/support/company';
import { completeNextSession, cutApi, nurseWithSessions, waitForRetry } from '../outbox/steps';
import { box, button, shown, toast, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

const door = { lat: 10.7812, lng: 106.6823 };
const farAway = { latitude: 10.7912, longitude: 106.6823, accuracy: 20 };
const standingFarAway = { geolocation: farAway, permissions: ['geolocation'] };

async function pinnedSession(company) {
  await company.coordinator.call('updateCompany', { body: { checkLocation: true } });
  const nurse = await company.addNurse();
  const customer = await company.addCustomer({ nurse, sessions: [newSession('07:15')], ...door });
  const [session] = customer.sessions;
  const record = () => company.coordinator.call('getSession', { params: session });
  return { nurse, customer, session, record };
}

test('with no signal, each fix follows its tap, and then leaves the phone', async ({
  company,
  open,
}) => {
  const { nurse, record } = await pinnedSession(company);
  const page = await open(nurse, '/nurse/schedule', standingFarAway);
  await expect(button(page, 'Bắt đầu')).toBeVisible();
  const restore = await cutApi(page);
  await completeNextSession(page);
  await restore();
  await waitForRetry(page, record, 'completed');

  const distance = { distanceM: 1112, accuracyM: 20 };
  await expect
    .poll(async () => (await record()).distances)
    .toEqual({ start: distance, complete: distance });
  expect((await record()).doubts).toContain('far');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('10.7912');
});

test('location is explained before it is asked for, and Start does without it', async ({
  company,
  open,
}) => {
  const { nurse, record } = await pinnedSession(company);
  const page = await open(nurse, '/nurse/schedule');
  await button(page, 'Bắt đầu').click();

  await expect(topDialog(page)).toContainText('không lưu vị trí của bạn');
  await expect.poll(async () => (await record()).status).toBe('in_progress');
  await button(topDialog(page), 'Để sau').click();
});

test('a nurse leaves a landmark, and her new pin waits for the office', async ({
  company,
  open,
}) => {
  const { nurse, customer, session } = await pinnedSession(company);
  const page = await open(nurse, `/nurse/sessions/${session.id}`, standingFarAway);
  await button(page, /Vị trí nhà/).click();
  await button(topDialog(page), /Tôi đang ở cửa/).click();
  await expect(shown(page, 'sai số 20 m')).toBeVisible();
  await box(topDialog(page), /Mốc nhận biết/).fill('Cổng xanh');
  await expectAccessible(page);
  await button(topDialog(page), 'Lưu').click();
  await expect(toast(page)).toContainText('chờ công ty duyệt');
  await expect(shown(page, 'Cổng xanh')).toBeVisible();

  const desk = await open(company.coordinator, '/coordinator/today');
  await button(desk, 'Dời ghim').click();
  await expect(button(desk, 'Dời ghim')).toBeHidden();
  expect(await company.coordinator.call('getCustomer', { params: customer })).toMatchObject({
    lat: farAway.latitude,
    landmark: 'Cổng xanh',
  });
});

test('starting reminds her of another family’s session that is still open', async ({
  company,
  open,
}) => {
  const { lan, sessions } = await nurseWithSessions(company, ['07:10', '07:20']);
  await lan.call('startSession', { params: sessions[0] });
  const page = await open(lan, `/nurse/sessions/${sessions[1].id}`);
  await button(page, 'Bắt đầu').click();

  await expect(toast(page)).toContainText('Ca của Đặng Thị Huệ vẫn đang mở');
});
