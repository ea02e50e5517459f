import {
  box,
  button,
  card,
  heading,
  link,
  radio,
  row,
  shown,
  toast,
  topDialog,
} from '../support/controls';
import { expect, tapsOn, test } from '../support/fixtures';

test('an enquiry is noted in three taps, found by search, and booked with nothing retyped', async ({
  company,
  open,
}) => {
  const page = await open(company.coordinator, '/', { screen: 'phone' });

  await button(page, 'Ghi khách hỏi').click();
  await box(page, 'Tên khách').fill('Đặng Thị Huệ');
  await box(topDialog(page), 'Số điện thoại').fill('0912 345 678');
  await box(page, /Ngày dự sinh/).fill('20/2');
  await radio(page, 'Zalo').click();
  await button(page, 'Lưu').click();
  await expect(card(page, 'Gọi lại cho Đặng Thị Huệ')).toContainText('dự sinh 20/02');
  expect(await tapsOn(page)).toBeLessThanOrEqual(3);

  await page.getByRole('searchbox').fill('hue');
  await row(page, 'Đặng Thị Huệ').click();
  await button(page, 'Chuyển thành khách').click();
  await page.getByLabel('Địa chỉ').fill('7 Kỳ Đồng');
  await button(page, /Quận\/huyện/).click();
  await button(page, 'Quận 3').click();
  await button(page, 'Lưu và đặt lịch').click();

  await expect(page.getByLabel('Ngày đầu')).toHaveValue('23/02/2027');
  expect((await company.coordinator.call('listCustomers')).items).toMatchObject([
    { motherName: 'Đặng Thị Huệ', phone: '0912345678', dueDate: '2027-02-20' },
  ]);
  expect((await company.coordinator.call('listEnquiries')).items).toEqual([]);
});

test('an enquiry is put off, and then closed with a reason', async ({ company, open }) => {
  const body = { motherName: 'Lê Mai', phone: '0912345678' };
  await company.coordinator.call('addEnquiry', { body });
  const page = await open(company.coordinator);

  await link(card(page, 'Gọi lại cho Lê Mai'), 'Xem').click();
  await expect(heading(page, 'Lê Mai')).toBeVisible();
  await button(page, 'Hẹn gọi lại').click();
  await button(page, '3 ngày nữa').click();
  await expect(toast(page)).toContainText('08/01');
  await button(page, 'Không đặt dịch vụ').click();
  await button(page, 'Giá cao').click();
  await button(page, 'Lưu').click();

  await expect(shown(page, 'Thông tin tự xóa vào ngày 05/04/2027.')).toBeVisible();
  expect((await company.coordinator.call('listAttention')).items).toEqual([]);
});
