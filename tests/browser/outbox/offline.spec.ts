import { jpeg } from '#tests/support/photos';
import { button, shown } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';
import {
  nurseWithSessions,
  openReport,
  openSync,
  pendingBadge,
  waitForRetry,
  waitUntilInstalled,
} from './steps';

async function installed(open, nurse) {
  const page = await open(nurse, '/', { serviceWorkers: 'allow' });
  await expect(button(page, 'Bắt đầu')).toBeVisible();
  await waitUntilInstalled(page);
  return page;
}

test('Offline completion', async ({ company, open }) => {
  const { lan, sessions, record } = await nurseWithSessions(company);
  const page = await installed(open, lan);
  await page.context().setOffline(true);
  let requests = 0;
  company.app.server.on('request', () => requests++);

  await openReport(page);
  await page.getByRole('textbox', { name: 'Thân nhiệt' }).fill('38,5');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Chọn ảnh').click();
  await (await chooser).setFiles({ name: 'be.jpg', mimeType: 'image/jpeg', buffer: await jpeg() });
  await expect(page.getByRole('img', { name: 'Ảnh' })).toBeVisible();
  await button(page, 'Lưu và hoàn thành').click();
  await expect(pendingBadge(page)).toBeVisible();

  await page.reload();
  await expect(pendingBadge(page)).toBeVisible();
  await expect(shown(page, /chưa (được báo|biết)/i)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Ảnh' })).toBeVisible();
  expect(requests).toBe(0);
  expect((await record(sessions[0])).status).toBe('scheduled');

  await page.context().setOffline(false);
  await expect
    .poll(() => record(sessions[0]))
    .toMatchObject({
      status: 'completed',
      babyWeightG: 3200,
      babyTempC: 38.5,
      photoUrl: expect.any(String),
    });
  await expect(pendingBadge(page)).toBeHidden();
  const { items } = await company.coordinator.call('listAttention');
  expect(items.map(({ kind }) => kind)).toContain('urgent_alert');
});

test('with no signal, screens that she has never opened still open, and say how old they are', async ({
  company,
  open,
  setTime,
}) => {
  const { lan } = await nurseWithSessions(company, ['07:15', '10:00']);
  const page = await installed(open, lan);
  await page.context().setOffline(true);
  await setTime(company.clock.now() + 20 * 60_000);
  await page.goto('/nurse/customers');

  await page.getByRole('searchbox').fill('dang hue');
  await expect(shown(page, 'Lê Minh Anh')).toBeHidden();
  await shown(page, 'Đặng Thị Huệ').click();
  await expect(shown(page, '12 Đường Số 1')).toBeVisible();

  await page.goto('/');
  await expect(shown(page, /Cập nhật (19|20) phút trước/)).toBeVisible();
  await openSync(page);
  await expect(shown(page, 'Máy này giữ lịch từ 22/12/2026 đến 06/03')).toBeVisible();
  await expectAccessible(page);
});

test('a new release is offered, never forced, and a waiting report outlives it', async ({
  company,
  open,
  setTime,
}) => {
  const { lan, sessions, record } = await nurseWithSessions(company);
  const page = await installed(open, lan);
  const context = page.context();
  await page.reload();
  await context.route('**/api/v1/sessions/**', (route) => route.abort());
  await button(page, 'Bắt đầu').click();
  await context.route('**/ngsw.json*', async (route) => {
    const manifest = await (await route.fetch()).json();
    await route.fulfill({ json: { ...manifest, timestamp: manifest.timestamp + 1 } });
  });
  await setTime(company.clock.now() + 61 * 60_000);

  const reloaded = page.waitForEvent('load');
  await button(page, 'Cập nhật').click();
  await reloaded;
  await expect(pendingBadge(page)).toBeVisible();
  await context.unroute('**/api/v1/sessions/**');
  await waitForRetry(page, () => record(sessions[0]), 'in_progress');
});

test('the browser finds the app installable', async ({ company, open }) => {
  const page = await open(await company.addNurse(), '/', { serviceWorkers: 'allow' });
  const browser = await page.context().newCDPSession(page);
  const { errors, data } = await browser.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src } of JSON.parse(data).icons)
    expect((await page.request.get(src)).headers()['content-type']).toMatch(/^image/);

  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  // A test's profile is always a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});
