import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect } from '@playwright/test';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs axe on what is on screen, once it has loaded. */
export async function expectAccessible(page) {
  await expect(
    page.locator('app-skeleton:visible, .ion-page-invisible, [data-settling]'),
  ).toHaveCount(0);
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE);
  expect(await page.evaluate(violationsOf, WCAG_22_AA)).toEqual([]);
}

/** Runs in the page. Describing what passed would take axe as long as the checks do. */
async function violationsOf(tags) {
  const { violations } = await window.axe.run({ runOnly: tags, resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}
