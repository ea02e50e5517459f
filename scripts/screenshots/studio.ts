import { resolve } from 'node:path';
import { type Browser, chromium, type Page } from '@playwright/test';
import type { Language } from '#types/accounts/account';
import { openDevice } from '#tests/browser/support/device';
import { SAMPLE_TIME, setUpSampleCompany } from '#tests/support/sample-company';
import { startServer } from '#tests/support/server';
import { findChromium } from '../test-tools.js';

type People = Awaited<ReturnType<typeof setUpSampleCompany>>;

/** The sample company at its fixed hour, and a browser that speaks one language. */
export interface Studio {
  language: Language;
  browser: Browser;
  people: People;
  /** One person's own device, or with no role a visitor's. */
  open(role: keyof People | null, path: string): Promise<Page>;
  close(): Promise<void>;
}

/** Date fields follow the browser's own language. On Debian that needs `chromium-l10n`. */
const browserLanguages = { vi: 'vi', en: 'en_GB' };

/** Keeps the screen's content out of the drawn phone's round corners. */
const PHONE_INSETS = { top: 16, bottom: 14 };

const STILL_LOADING = 'app-skeleton, app-search-progress, .ion-page-invisible';

export async function openStudio(language: Language): Promise<Studio> {
  const server = await startServer({ now: SAMPLE_TIME, appFolder: resolve('dist/app') });
  const people = await setUpSampleCompany(server);
  const baseURL = await server.listen();
  const browser = await chromium.launch({
    executablePath: findChromium(),
    env: { ...process.env, LANGUAGE: browserLanguages[language] },
  });

  async function open(role: keyof People | null, path: string): Promise<Page> {
    const person = role && people[role];
    const identity = person ? { ...(await person.call('getMe')), token: person.token } : undefined;
    const context = await openDevice(browser, {
      baseURL,
      screen: role === 'coordinator' ? 'laptop' : 'phone',
      stored: { identity, language },
      onError: console.error,
      deviceScaleFactor: 2,
      permissions: ['notifications'],
      serviceWorkers: 'allow',
    });
    await context.clock.setFixedTime(SAMPLE_TIME);
    const page = await context.newPage();
    if (role !== 'coordinator') {
      const device = await context.newCDPSession(page);
      await device.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
    }
    await page.goto(path);
    return page;
  }

  async function close(): Promise<void> {
    await browser.close();
    await server.stop();
  }
  return { language, browser, people, open, close };
}

/** Presses the first button or link of that name. */
export async function tap(page: Page, name: string): Promise<void> {
  const named = { name, exact: true };
  await page.getByRole('button', named).or(page.getByRole('link', named)).first().click();
}

/** The screen as a PNG, once it shows `text` and has nothing left to load. */
export async function shoot(page: Page, text: string): Promise<Buffer> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await page.locator(STILL_LOADING).filter({ visible: true }).first().waitFor({ state: 'hidden' });
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await page.mouse.move(0, 0);
  return page.screenshot({ animations: 'disabled' });
}
