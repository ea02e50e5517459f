import { newSession } from '#tests/support/company';
import { box, button, dialogs, heading, link, shown, tab, topDialog } from '../support/controls';
import { expect, test } from '../support/fixtures';

async function centreOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
}

for (const mode of ['md', 'ios']) {
  test(`each tab keeps its pages, and Back returns to where she was (${mode})`, async ({
    company,
    open,
  }) => {
    const nurse = await company.addNurse();
    await company.addCustomer({ nurse, sessions: [newSession('09:00'), newSession('14:00')] });
    const page = await open(nurse, '/', { mode, reducedMotion: 'no-preference' });
    await expect(page.locator('html')).toHaveAttribute('mode', mode);
    const goBack = async (url) => {
      await expect(button(page, 'Quay lại')).toHaveCount(1);
      await button(page, 'Quay lại').click();
      await expect(page).toHaveURL(url);
    };

    await tab(page, 'Khách hàng').click();
    await expect(heading(page, 'Hôm nay')).toBeHidden();
    await link(page, /Trần Thu Hà/).click();
    await expect(heading(page, 'Khách hàng')).toBeHidden();
    const customer = page.url();
    await tab(page, 'Lịch').click();
    await expect(heading(page, 'Hôm nay')).toBeVisible();
    await tab(page, 'Khách hàng').click();
    await expect(page).toHaveURL(customer);
    await expect(heading(page, 'Hôm nay')).toBeHidden();

    await link(page, /14:00/).last().click();
    await expect(page).toHaveURL(/sessions/);
    await expect(page.locator('ion-tab-button.tab-selected')).toHaveText('Khách hàng');
    await goBack(customer);
    await goBack('/nurse/customers');
  });
}

test('an overlay ignores taps for its first half second', async ({ company, open }) => {
  const page = await open(await company.addNurse(), '/nurse/profile');
  await button(page, 'Đăng xuất').click();
  await button(topDialog(page), 'Đăng xuất').click({ trial: true });
  const confirm = await centreOf(button(topDialog(page), 'Đăng xuất'));
  await button(topDialog(page), 'Quay lại').click();
  await expect(page.locator('ion-alert')).toHaveCount(0);

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5_000);
  await button(page, 'Đăng xuất').evaluate((control) => [control.click(), control.click()]);
  await expect(async () => {
    await page.clock.runFor(16);
    expect(await page.locator('ion-alert[data-settling]').count()).toBe(1);
  }).toPass({ intervals: [0] });
  await page.clock.runFor(400);
  await page.touchscreen.tap(...confirm);
  await page.clock.resume();
  await expect(page.locator('ion-alert:not([data-settling])')).toHaveCount(1);
  await expect(dialogs(page)).toHaveCount(1);

  await page.touchscreen.tap(...confirm);
  await expect(page).toHaveURL('/welcome');
});

test('a day is typed or picked day first in an English browser, and a slip outside loses nothing', async ({
  company,
  open,
}) => {
  const page = await open(await company.addNurse(), '/nurse/leave', {
    locale: 'en-US',
    language: 'vi',
  });
  await button(page, 'Báo nghỉ').click();
  const [first, last] = [box(page, 'Từ ngày'), box(page, 'Đến hết ngày')];
  await expect(first).toHaveValue('05/01/2027');

  await first.fill('31/2');
  await first.blur();
  await expect(first).toHaveAccessibleDescription('Hãy nhập ngày như 31/01/2027.');
  await first.fill('6/1');
  await first.blur();
  await expect(first).toHaveValue('06/01/2027');
  await expect(first).toHaveAccessibleDescription('Thứ Tư 06/01/2027');

  await button(page, 'Mở lịch').last().click();
  await expect(topDialog(page).locator('ion-datetime.datetime-ready')).toBeVisible();
  await expect(page.locator('[data-settling]')).toHaveCount(0);
  // The browser's own day is still the 4th.
  await expect(topDialog(page).locator('[part~=today]')).toHaveText('5');
  await button(topDialog(page), /\b8 tháng 1/).click();
  await expect(last).toHaveValue('08/01/2027');
  await topDialog(page).locator('app-submit').click({ trial: true });
  await page.touchscreen.tap(100, 20);
  await button(page, 'Gửi cho điều phối viên').click();
  await expect(shown(page, /06\/01.*08\/01/)).toBeVisible();
});

test('a draft waits outside the form when the record has changed under it', async ({
  company,
  open,
}) => {
  const { coordinator } = company;
  const { id } = await company.addCustomer();
  const page = await open(coordinator, `/coordinator/customers/${id}/edit`);
  await box(page, 'Họ tên mẹ').fill('Trần Thu Hà My');
  await page.reload();
  await expect(box(page, 'Họ tên mẹ')).toHaveValue('Trần Thu Hà My');

  const params = { id };
  const stored = await coordinator.call('getCustomer', { params });
  await coordinator.call('updateCustomer', {
    params,
    body: { ...stored, address: '99 Cao Thắng' },
  });
  await page.reload();
  await expect(box(page, 'Địa chỉ')).toHaveValue('99 Cao Thắng');
  await expect(box(page, 'Họ tên mẹ')).toHaveValue('Trần Thu Hà');

  await button(page, 'Lấy lại phần đã nhập').click();
  await expect(box(page, 'Họ tên mẹ')).toHaveValue('Trần Thu Hà My');
  await expect(box(page, 'Địa chỉ')).toHaveValue('99 Cao Thắng');
});
