import { newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { expect, test } from '../support/fixtures';
import { notice, switchPushOn } from './pushing';

const web = {
  apiKey: 'key',
  projectId: 'nurse-test',
  messagingSenderId: '1',
  appId: '1:1:web:1',
  vapidKey: 'BAAA',
};

// The setting opens the content security policy to Firebase's hosts. With no service account it is not read.
test.use({ serverOptions: { env: { FIREBASE_WEB_CONFIG: 'unread.json' } } });

/** Firebase's own SDK runs. The browser's push service and Firebase's two endpoints are answered in the page. */
function fakeFirebase() {
  const subscription = { endpoint: 'https://push.example/1', getKey: () => new ArrayBuffer(8) };
  PushManager.prototype.getSubscription = PushManager.prototype.subscribe = async () =>
    subscription;
  const realFetch = window.fetch;
  const answers = {
    'firebaseinstallations.googleapis.com': {
      fid: 'c'.repeat(22),
      refreshToken: 'r',
      authToken: { token: 'a', expiresIn: '604800s' },
    },
    'fcmregistrations.googleapis.com': { token: 'browser-token' },
  };
  window.fetch = async (address, init) => {
    const { host } = new URL(address, location.href);
    return host === location.host ? realFetch(address, init) : Response.json(answers[host]);
  };
}

const allowed = {
  permissions: ['notifications'],
  serviceWorkers: 'allow',
  before: (context) => context.addInitScript(fakeFirebase),
};

const shownOn = (page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.getRegistration('/push/');
    return ((await registration?.getNotifications()) ?? []).map(({ title }) => title);
  });

/** An answer that crossed a jump of the clocks would set the app's an hour wrong, so none is dated. */
async function withoutServerClock(context) {
  await context.route('**/api/**', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, headers: { ...response.headers(), date: '' } });
  });
}

test('a browser gets a token, shows a push and opens its screen on a click', async ({
  company,
  open,
}) => {
  const push = switchPushOn(company, web);
  const page = await open(await company.addNurse(), '/', allowed);
  await expect.poll(push.tokens).toEqual(['browser-token']);
  await expect(page.locator('app-notifications-banner')).toBeHidden();

  await company.addCustomer({ sessions: [newSession('14:00')], publish: true });
  const [{ title, body, tag, link }] = await push.sent();
  const worker = page
    .context()
    .serviceWorkers()
    .find((one) => one.url().endsWith('/push/worker.js'));
  await worker.evaluate(
    (data) =>
      void dispatchEvent(
        Object.assign(new PushEvent('push', { data }), { waitUntil: () => undefined }),
      ),
    JSON.stringify({
      from: '1',
      fcmMessageId: '1',
      notification: { title, body, tag },
      data: { link },
    }),
  );
  await expect.poll(() => shownOn(page)).toEqual(['Khách mới: Tắm bé tại nhà']);

  await worker.evaluate(async () => {
    const [notification] = await registration.getNotifications();
    // Only a real click may focus a window, so that last step fails here.
    const waitUntil = (opening) => opening.catch(() => undefined);
    dispatchEvent(
      Object.assign(new NotificationEvent('notificationclick', { notification }), { waitUntil }),
    );
  });
  await expect(page.getByRole('button', { name: 'Nhận khách' })).toBeVisible();
});

test('an open page reminds her an hour before a visit, also with push off', async ({
  company,
  open,
  setTime,
}) => {
  const nurse = await company.addNurse();
  await company.addCustomer({ nurse, sessions: [newSession('09:00'), newSession('15:00')] });
  const page = await open(nurse, '/', { ...allowed, before: withoutServerClock });
  // The worker that shows reminders is fetched once they are set.
  const hasWorker = async () =>
    !!(await navigator.serviceWorker.getRegistrations()).find(
      ({ scope, active }) => scope.endsWith('/push/') && active,
    );
  await expect.poll(() => page.evaluate(hasWorker)).toBe(true);

  await setTime(at('07:59'));
  expect(await shownOn(page)).toEqual([]);
  await setTime(at('08:01'));
  await expect.poll(() => shownOn(page)).toEqual(['Sắp đến ca lúc 09:00']);
});

test('a browser that blocks notifications gets the Schedule banner, with the way to its settings', async ({
  company,
  open,
}) => {
  const page = await open(await company.addNurse(), '/', { permissions: [] });
  await expect(notice(page, 'Thông báo đang tắt')).toContainText('cài đặt trang web');
});
