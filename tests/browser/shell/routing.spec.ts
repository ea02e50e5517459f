import { expect, expectAccessible, tapsOn, test } from '../support/fixtures';

test('a coordinator has tabs on a phone and a side menu on a laptop', async ({ company, open }) => {
  const page = await open(company.coordinator, '/coordinator/more', { screen: 'phone' });
  await expect(page.getByRole('tab')).toHaveCount(5);
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Lịch' }).click();
  await expect(page).toHaveURL('/coordinator/calendar');
  expect(await tapsOn(page)).toBe(1);

  await page.setViewportSize({ width: 992, height: 700 });
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.getByRole('navigation').getByRole('link', { name: 'Cài đặt' })).toBeVisible();
});
