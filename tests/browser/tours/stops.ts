import { button, dialogs as openDialogs, topDialog } from '../support/controls';
import { expect, expectAccessible } from '../support/fixtures';
import { sidewaysOverflow } from '../support/layout';

/** A screen on a tour. Each of its dialogs is given as the buttons that lead to it. */
export const stop = (path, ...dialogs) => ({ path, dialogs });

/** Each screen is reached by its address, as a reload or a pasted link would reach it. */
export async function expectSoundStop(page, { path, dialogs }) {
  if (!page.url().endsWith(path)) await page.goto(path);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.locator('app-search-progress')).toHaveCount(0);
  await expectSound(page);
  // A screen that sent her elsewhere would otherwise pass unseen.
  expect(page.url()).toContain(path);

  for (const [first, ...further] of dialogs) {
    await button(page, first).first().click();
    for (const name of further) await button(topDialog(page), name).first().click();
    await expect(topDialog(page)).toBeVisible();
    await expectSound(page);
    await closeDialogs(page);
  }
}

async function expectSound(page) {
  await expectAccessible(page);
  expect.soft(await sidewaysOverflow(page)).toEqual([]);
}

async function closeDialogs(page) {
  await expect(async () => {
    await page.keyboard.press('Escape');
    expect(await openDialogs(page).count()).toBe(0);
  }).toPass({ intervals: [0] });
}
