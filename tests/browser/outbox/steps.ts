import { newSession } from '#tests/support/company';
import { button, shown } from '../support/controls';
import { expect } from '../support/fixtures';

/** Lan, with a visit at each of those times. The day begins at 07:00. */
export async function nurseWithSessions(company, times = ['07:15']) {
  const names = ['Đặng Thị Huệ', 'Lê Minh Anh', 'Võ Kim Chi'];
  const lan = await company.addNurse();
  const sessions = [];
  for (const [index, time] of times.entries()) {
    const wanted = [newSession(time, { durationMin: 5 })];
    const customer = await company.addCustomer({
      nurse: lan,
      motherName: names[index],
      sessions: wanted,
    });
    sessions.push(...customer.sessions);
  }
  const record = ({ id }) => company.coordinator.call('getSession', { params: { id } });
  return { lan, sessions, record };
}

export const pendingBadge = (page) => shown(page, /^\s*Chờ đồng bộ\s*$/);

/** Until the service worker holds the whole app. */
export async function waitUntilInstalled(page) {
  await expect
    .poll(() =>
      page.evaluate(async () => {
        if (!navigator.serviceWorker.controller) return ['the worker'];
        const { assetGroups } = await (await fetch('/ngsw.json')).json();
        const { urls } = assetGroups[0];
        const cached = await Promise.all(
          urls.map((url) => caches.match(url, { ignoreVary: true })),
        );
        return urls.filter((_url, index) => !cached[index]);
      }),
    )
    .toEqual([]);
}

/** From Schedule: starts the next visit and opens its form. */
export async function openReport(page) {
  await button(page, 'Bắt đầu').click();
  await page.getByRole('link', { name: 'Hoàn thành', exact: true }).click();
  await page.getByRole('textbox', { name: 'Cân nặng' }).fill('3.200');
}

export async function completeNextSession(page) {
  await openReport(page);
  await button(page, 'Lưu và hoàn thành').click();
  await expect(page).toHaveURL(/schedule/);
}

/** The app's own files still load; the API does not. Gives the function that ends it. */
export async function cutApi(page, answer = (route) => route.abort()) {
  await page.context().route('**/api/**', answer);
  return () => page.context().unroute('**/api/**', answer);
}

export async function openSync(page) {
  await page.getByRole('link', { name: /cập nhật/i }).click();
  await expect(page.getByRole('heading', { name: 'Đồng bộ', exact: true })).toBeVisible();
  await expect(page.locator('app-schedule-page')).toBeHidden();
}

/** Lets the phone's timers run, with no tap, until the outbox has sent the session's status. */
export async function waitForRetry(page, readSession, status) {
  await expect(async () => {
    await page.clock.fastForward(10_000);
    expect((await readSession()).status).toBe(status);
  }).toPass();
}
