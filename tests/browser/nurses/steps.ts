import { box, button, checkbox } from '../support/controls';

export async function fillNurse(page, phone) {
  await box(page, 'Họ và tên').fill('Đặng Thị Huệ');
  await box(page, 'Số điện thoại').fill(phone);
  await button(page, /Khu vực nhận ca/).click();
  await page.getByRole('searchbox', { name: 'Tên quận, huyện hoặc phường' }).fill('ban co');
  await checkbox(page, /Quận 3/).click();
  await button(page, 'Xong (1)').click();
  await checkbox(page, 'Tắm bé').click();
  await checkbox(page, 'Chủ Nhật').click();
  await checkbox(page, 'Bộ dụng cụ tắm bé').click();
}
