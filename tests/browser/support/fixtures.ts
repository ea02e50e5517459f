import { resolve } from 'node:path';
import { expect, test as base } from '@playwright/test';
import { setUpCompany } from '#tests/support/company';
import { startServer } from '#tests/support/server';
import { chromiumArgs } from './chromium';
import { openDevice } from './device';

export { expect };
export { expectAccessible } from './accessibility';
export { tapsOn } from './device';

export const test = base.extend({
  launchOptions: [
    ({ launchOptions }, use) => use({ ...launchOptions, args: chromiumArgs }),
    { scope: 'worker' },
  ],

  /** For `startServer`: `test.use({ serverOptions: { env } })`. */
  serverOptions: [{}, { option: true }],

  /** Ionic's look, `md` or `ios`. `IONIC_MODE=ios` runs any test as on an iPhone. */
  mode: [process.env.IONIC_MODE ?? 'md', { option: true }],

  /** The real server on an empty database, serving the built app at `server.url`. */
  server: async ({ serverOptions }, use) => {
    const server = await startServer({ appFolder: resolve('dist/app'), ...serverOptions });
    await use({ ...server, url: await server.listen() });
    await server.stop();
  },

  /** The server with a company set up: `coordinator`, `addNurse`, `addCustomer` and the rest. */
  company: async ({ server }, use) => {
    await use({ ...server, ...(await setUpCompany(server)) });
  },

  /** Every open browser profile. An error in any one's console fails the test. */
  devices: async ({ server }, use) => {
    const devices = { server, contexts: [], errors: [] };
    await use(devices);
    for (const context of devices.contexts) {
      // A request that a test's route is still answering must not fail the test as it ends.
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    expect(devices.errors).toEqual([]);
  },

  /** `open(nurse, '/nurse/offers', { screen, language })` gives her page; `open(null)` a visitor's. */
  open: async ({ browser, server, devices, mode }, use) => {
    await use(async (person, path = '/', { language, before, ...options } = {}) => {
      const identity = person
        ? { ...(await person.call('getMe')), token: person.token }
        : undefined;
      const context = await openDevice(browser, {
        baseURL: server.url,
        screen: identity?.role === 'coordinator' ? 'laptop' : 'phone',
        mode,
        stored: { identity, language },
        onError: (error) => devices.errors.push(error),
        ...options,
      });
      devices.contexts.push(context);
      await context.clock.install({ time: server.clock.now() });
      await before?.(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
  },

  /** `setTime(at('13:35'))` moves the server's clock and every device's, firing timers that fall due. */
  setTime: async ({ server, devices }, use) => {
    await use(async (time) => {
      const step = new Date(time).getTime() - server.clock.now();
      server.clock.set(time);
      for (const { clock } of devices.contexts) {
        if (step > 0) await clock.fastForward(step);
        await clock.setSystemTime(server.clock.now());
      }
    });
  },
});
