import { at } from '#tests/support/server';
import { sessionsOf } from '../customers/steps';
import { box, button, link, radio, row, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

test('a named package is a choice and a first day, and one session leads to the next', async ({
  company,
  open,
  setTime,
}) => {
  const nurse = await company.addNurse();
  const customer = await company.addCustomer();
  const page = await open(company.coordinator, '/coordinator/settings');

  await row(page, 'Các gói dịch vụ').click();
  await button(page, 'Thêm gói').click();
  await box(page, 'Tên gói').fill('Mẹ và bé');
  await button(page, 'Thêm dịch vụ làm liền sau').click();
  await box(page, 'Số ca').nth(1).fill('5');
  await expectAccessible(page);
  await button(page, 'Lưu').click();
  await expect(row(page, 'Mẹ và bé')).toContainText('10 × Tắm bé (45 phút) + 5 × Chăm mẹ');

  await page.goto(`/coordinator/customers/${customer.id}`);
  await button(page, 'Đặt lịch').click();
  await radio(page, 'Mẹ và bé').click();
  await page.getByLabel('Ngày đầu').fill('2027-01-07');
  await expect(topDialog(page).getByRole('listitem').nth(1)).toContainText(/09:45.*Chăm mẹ/);
  await button(page, 'Đăng 15 ca').click();
  await expect(button(page, 'Thu hồi')).toBeVisible();
  const { items } = await company.coordinator.call('listPackages', { params: customer });
  expect(items).toMatchObject([
    { service: 'newborn_bath', count: 10, time: '09:00' },
    { service: 'postpartum_care', count: 5, time: '09:45', durationMin: 90 },
  ]);

  await nurse.call('claimOffer', { params: (await nurse.call('listOffers')).items[0] });
  await page.close();
  await setTime(at('2027-01-07 09:20'));
  const [bath, care] = await sessionsOf(company, customer);
  await nurse.call('startSession', { params: bath });
  const phone = await open(nurse);
  await link(phone, 'Hoàn thành').click();
  await box(phone, /Cân nặng/).fill('3200');
  await button(phone, 'Lưu và hoàn thành').click();
  await expect(phone).toHaveURL(new RegExp(`/nurse/sessions/${care.id}$`));
  await button(phone.locator('app-session-page'), 'Bắt đầu').click();
  const statusOf = async (params) => (await nurse.call('getSession', { params })).status;
  await expect.poll(() => statusOf(care)).toBe('in_progress');
});
