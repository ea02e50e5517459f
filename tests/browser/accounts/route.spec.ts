import { newSession } from '#tests/support/company';
import { link } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('a nurse makes the motorbike route her default, and it is handed to the system', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  await company.addCustomer({ nurse, sessions: [newSession('09:00')] });
  const page = await open(nurse, '/account');
  await page.getByRole('switch', { name: /Chỉ đường xe máy/ }).click();

  await page.goto('/nurse/schedule');
  await page.evaluate(() => void (window.open = (...call) => void (window.opened = call)));
  await link(page, 'Chỉ đường').click();
  expect(await page.evaluate(() => window.opened)).toEqual([
    expect.stringMatching(/^https:\/\/www.google.com\/maps\/.*two-wheeler$/),
    '_blank',
    'noopener',
  ]);
});
