import { at } from '#tests/support/server';
import { box, button, link, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

test('a complaint is logged on a customer, comes up on its day, and is ticked off', async ({
  company,
  open,
  setTime,
}) => {
  const customer = await company.addCustomer();
  const page = await open(company.coordinator, `/coordinator/customers/${customer.id}`);
  const log = page.getByRole('region', { name: 'Sổ văn phòng' });
  await button(log, 'Ghi sổ').click();
  await box(topDialog(page), 'Nội dung').fill('Bà nội phàn nàn nước nguội');
  await box(topDialog(page), /^Ngày nhắc lại/).fill('6/1');
  await expectAccessible(page);
  await button(topDialog(page), 'Lưu').click();
  await expect(log).toContainText('Bà nội phàn nàn nước nguội');
  await expect(log).toContainText('Nhắc lại T4 06/01');

  await setTime(at('2027-01-06 08:00'));
  await page.goto('/coordinator/today');
  const card = page.getByRole('article', { name: 'Nhắc việc: Trần Thu Hà' });
  await expect(link(card, 'Gọi')).toHaveAttribute('href', `tel:${customer.phone}`);
  await button(card, 'Đã xong').click();
  await expect(card).toBeHidden();
  await page.goto(`/coordinator/customers/${customer.id}`);
  await expect(log).toContainText('Đã theo dõi xong');
});

test('a note on a nurse that was made by mistake is removed', async ({ company, open }) => {
  const nurse = await company.addNurse();
  const page = await open(company.coordinator, `/coordinator/nurses/${nurse.id}`, {
    screen: 'phone',
  });
  const log = page.getByRole('region', { name: 'Sổ văn phòng' });
  await button(log, 'Ghi sổ').click();
  await button(topDialog(page), 'Khách khen').click();
  await button(topDialog(page), 'Lưu').click();
  await expect(log).toContainText('Khách khen');

  await button(log, 'Tùy chọn ghi chép').click();
  await button(topDialog(page), 'Xóa ghi chép').click();
  await button(page.locator('ion-alert'), 'Xóa ghi chép').click();
  await expect(log).not.toContainText('Khách khen');
});
