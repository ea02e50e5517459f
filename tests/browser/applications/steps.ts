import { jpeg } from '#tests/support/photos';
import { button, topDialog } from '../support/controls';
import { expect } from '../support/fixtures';

export const currentStep = (page) => page.locator('[aria-current=step]:visible');
export const experienceField = (page) => page.getByLabel('Kinh nghiệm chăm sóc mẹ và bé');

export async function chooseFile(
  page,
  buffer,
  { name = 'bang.jpg', mimeType = 'image/jpeg' } = {},
) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Chọn|Đổi) ảnh$/ }).click();
  await (await chooser).setFiles({ name, mimeType, buffer });
}

/** Everything but the photo. */
export async function fillAnswers(page, { dob = '1996-04-12', years = '2' } = {}) {
  await page.getByLabel('Họ và tên').fill('Đặng Thị Huệ');
  await page.getByLabel('Ngày sinh').fill(dob);
  await button(page, /^Quận\/huyện/).click();
  await page.getByRole('searchbox').fill('Bàn Cờ');
  await button(topDialog(page), /^Quận 3/).click();
  await page.getByRole('radio', { name: 'Bằng điều dưỡng' }).click();
  await experienceField(page).fill(years);
  await page.getByRole('checkbox', { name: 'Tắm bé tại nhà' }).click();
  await page.getByRole('checkbox', { name: /cam kết/ }).click();
}

export async function fillForm(page, answers?) {
  await fillAnswers(page, answers);
  await chooseFile(page, await jpeg(640, 480));
  await expect(button(page, 'Xem lớn: Ảnh bằng cấp')).toBeVisible();
}

export async function setVideoInterview(desk) {
  await button(desk, 'Hẹn phỏng vấn').click();
  await desk.getByRole('radio', { name: 'Qua cuộc gọi video' }).click();
  await desk.getByLabel('Ngày', { exact: true }).fill('2027-01-08');
  await desk.getByLabel('Giờ', { exact: true }).fill('09:00');
  await desk.getByLabel('Đường dẫn cuộc gọi').fill('Mời bạn vào https://meet.example/hue.');
  await button(desk, 'Lưu lịch hẹn').click();
  await expect(currentStep(desk)).toContainText('Thứ Sáu 08/01 · 09:00');
}
