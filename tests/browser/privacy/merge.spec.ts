import { newSession } from '#tests/support/company';
import { button, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

test('erasure points out her other record, and a merge brings it in with its second contact', async ({
  company,
  open,
}) => {
  const her = { motherName: 'Trần Thu Hà', phone: '0912345678' };
  const kept = await company.addCustomer(her);
  const contact = { contactName: 'Min-jun', contactPhone: '+82 10 5550 0123' };
  await company.addCustomer({ ...her, ...contact, sessions: [newSession('14:00')] });
  const page = await open(company.coordinator, `/coordinator/customers/${kept.id}`);

  await button(page, 'Dữ liệu cá nhân').click();
  await button(page, 'Xóa vĩnh viễn').click();
  await expect(topDialog(page)).toContainText('Hồ sơ khác cùng số điện thoại (Trần Thu Hà)');
  await page.keyboard.press('Escape');
  await expectAccessible(page);

  await button(page, 'Gộp vào hồ sơ này').click();
  await button(topDialog(page), 'Gộp').click();
  await expect(page.getByRole('link', { name: 'Min-jun · +82 10 5550 0123' })).toBeVisible();
  await expect(button(page, 'Gộp vào hồ sơ này')).toBeHidden();
  expect((await company.coordinator.call('listCustomers')).items).toMatchObject([
    { visitsTotal: 1 },
  ]);
});
