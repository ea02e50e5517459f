import { newSession } from '#tests/support/company';
import { button, heading } from '../support/controls';
import { expect, test } from '../support/fixtures';

/** Runs in the page. Ionic asks for its lazy parts once the browser is idle. */
function idleOnlyOffline() {
  window.requestIdleCallback = (run) =>
    addEventListener('offline', () => run({ timeRemaining: () => 50 }), { once: true });
}

for (const mode of ['md', 'ios']) {
  test(`pages move and focus shows when the signal goes just after a first load (${mode})`, async ({
    company,
    open,
  }) => {
    const nurse = await company.addNurse();
    const { sessions } = await company.addCustomer({ nurse, sessions: [newSession('09:00')] });
    const page = await open(nurse, `/nurse/sessions/${sessions[0].id}`, {
      mode,
      reducedMotion: 'no-preference',
      before: (context) => context.addInitScript(idleOnlyOffline),
    });
    await expect(heading(page, 'Trần Thu Hà')).toBeVisible();
    await page.waitForLoadState('networkidle');
    await page.context().setOffline(true);

    await button(page, 'Quay lại').click();
    await expect(heading(page, 'Hôm nay')).toBeVisible();
    await expect(heading(page, 'Trần Thu Hà')).toBeHidden();
    await page.keyboard.press('Tab');
    await expect(page.locator('.ion-focused')).toHaveCount(1);
  });
}
