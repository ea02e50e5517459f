import { jpeg } from '#tests/support/photos';
import { chooseFile } from '../applications/steps';
import { box, button, link, shown } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

test('she changes her phone, skills and days, and a failed save keeps them', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  const page = await open(nurse, '/nurse/profile');
  await expect(shown(page, 'Bộ dụng cụ tắm bé')).toBeVisible();
  await expect(shown(page, '01/06/2026')).toBeVisible();
  await expectAccessible(page);

  await link(page, 'Sửa hồ sơ').click();
  await box(page, /Số điện thoại/).fill('+84 91 234 5678');
  await page.getByRole('checkbox', { name: 'Bơi thủy liệu' }).click();
  await page.getByRole('checkbox', { name: 'Chủ nhật' }).click();
  await page.route('**/me/profile', (route) => route.fulfill({ status: 502 }), { times: 1 });
  await button(page, 'Lưu').click();
  await button(page, 'Thử lại').click();

  await expect(shown(page, '0912 345 678')).toBeVisible();
  await expect(shown(page, 'T2–T7')).toBeVisible();
  expect((await nurse.call('getProfile')).skills).toContain('baby_hydro_swim');
});

test('a newly contracted nurse is asked to check her profile until she has', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  await company.db.updateTable('nurses').set({ confirmed: 0 }).execute();
  const page = await open(nurse);

  await link(page, 'Kiểm tra hồ sơ').click();
  await button(page, 'Xác nhận').click();

  await expect(page.getByRole('heading', { name: 'Hôm nay', exact: true })).toBeVisible();
  await expect(link(page, 'Kiểm tra hồ sơ')).toHaveCount(0);
  expect((await nurse.call('getProfile')).confirmed).toBe(true);
});

test('she removes her photo', async ({ company, open }) => {
  const nurse = await company.addNurse();
  const photoUrl = async () => (await nurse.call('getProfile')).photoUrl;
  const page = await open(nurse, '/nurse/profile/edit');
  await chooseFile(page, await jpeg());
  await expect(button(page, 'Bỏ ảnh')).toBeVisible();
  await button(page, 'Lưu').click();
  await expect.poll(photoUrl).not.toBeNull();

  await link(page, 'Sửa hồ sơ').click();
  await button(page, 'Bỏ ảnh').click();
  await button(page, 'Lưu').click();

  await expect.poll(photoUrl).toBeNull();
});
