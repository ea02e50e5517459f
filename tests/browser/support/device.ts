import { keepDateSubclasses } from './date-subclasses';

export const screens = {
  small: { viewport: { width: 320, height: 640 }, isMobile: true, hasTouch: true },
  phone: { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true },
  tablet: { viewport: { width: 1180, height: 820 }, isMobile: true, hasTouch: true },
  laptop: { viewport: { width: 1440, height: 900 } },
};

/** The browser itself logs every refused or failed request, and tests cause many on purpose. */
const REQUEST_FAILURE = /^Failed to load resource/;

/**
 * A browser profile whose storage holds `stored`, as the app would have left it. Other options go
 * to Playwright. Its time zone is far from Vietnam's, so that a slip into local time shows.
 */
export async function openDevice(browser, { baseURL, screen, stored, onError, mode, ...options }) {
  const localStorage = Object.entries(stored)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ({ name: `CapacitorStorage.${key}`, value: JSON.stringify(value) }));
  const context = await browser.newContext({
    ...screens[screen],
    baseURL,
    locale: 'vi-VN',
    timezoneId: 'America/Los_Angeles',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin: baseURL, localStorage }] },
    ...options,
  });
  context.on('weberror', (error) => onError(error.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !REQUEST_FAILURE.test(message.text()))
      onError(message.text());
  });
  // Under tsx, as in the scripts, the functions sent to the page call its helper `__name`.
  await context.addInitScript('window.__name = (value) => value');
  if (mode) await context.addInitScript((mode) => (window.Ionic = { config: { mode } }), mode);
  await context.addInitScript(keepDateSubclasses);
  await context.addInitScript(countTaps);
  return context;
}

/** Runs in the page. A tap that only puts the cursor in a text box belongs to the typing. */
function countTaps() {
  const typedInto = 'textarea, input:not([type=checkbox], [type=radio], [type=file])';
  addEventListener(
    'pointerdown',
    ({ target }) => {
      if (!target.matches(typedInto)) sessionStorage.taps = Number(sessionStorage.taps ?? 0) + 1;
    },
    true,
  );
}

/** How many times the user has tapped since the page was opened. */
export function tapsOn(page) {
  return page.evaluate(() => Number(sessionStorage.taps ?? 0));
}
