import { addApplication } from '#tests/support/applications';
import { newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { button, dialogs, row, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';
import { currentStep, fillForm, setVideoInterview } from './steps';

const pathOf = ({ id }) => `/coordinator/applications/${id}`;

test('Interview scheduled', async ({ company, open, setTime }) => {
  const { applicant } = await addApplication(company);
  await addApplication(company, { fullName: 'Võ Kim Chi', status: 'trained' });
  const phone = await open(applicant);
  const desk = await open(company.coordinator, '/coordinator/applications');
  await expect(desk.getByRole('tab', { name: 'Chờ ký hợp đồng 1' })).toBeVisible();
  await expectAccessible(desk);
  await desk.getByRole('searchbox').fill('chi vo');
  await expect(row(desk, 'Võ Kim Chi')).toContainText('Đã đào tạo');
  await desk.getByRole('searchbox').clear();
  await desk.getByRole('link', { name: /Đặng Thị Huệ/ }).click();
  await setVideoInterview(desk);
  await expectAccessible(desk);

  await setTime(at('07:01'));
  await expect(phone.getByText('Bước 2/5')).toBeVisible();
  await expect(currentStep(phone)).toContainText('Thứ Sáu 08/01 · 09:00');
  await expect(phone.getByRole('link', { name: 'Vào cuộc gọi' })).toHaveAttribute(
    'href',
    'https://meet.example/hue',
  );

  // On her way there, with no signal.
  await phone.route('**/api/**', (route) => route.abort());
  await phone.reload();
  await expect(currentStep(phone)).toContainText('Thứ Sáu 08/01 · 09:00');
});

test('Contract without kit', async ({ company, open, setTime }) => {
  const { applicant, application } = await addApplication(company, { status: 'trained' });
  const phone = await open(applicant);
  const desk = await open(company.coordinator, pathOf(application));
  await button(desk, 'Ghi nhận hợp đồng').click();
  await button(desk, 'Lưu hợp đồng').click();
  await expect(desk.getByRole('alert')).toHaveText('Hãy chọn ít nhất một bộ dụng cụ.');
  await expectAccessible(desk);
  expect((await applicant.call('getMe')).role).toBe('applicant');

  await desk.getByRole('checkbox', { name: 'Bộ dụng cụ tắm bé' }).click();
  await button(desk, 'Lưu hợp đồng').click();
  await expect(desk.getByRole('link', { name: 'Xem hồ sơ điều dưỡng' })).toBeVisible();
  await setTime(at('07:01'));
  for (const name of ['Khách mới', 'Khách hàng', 'Lịch', 'Cá nhân'])
    await expect(phone.getByRole('tab', { name })).toBeVisible();
});

test('she reads why she was not accepted, and applies again from her earlier answers', async ({
  company,
  open,
}) => {
  const { applicant, application } = await addApplication(company);
  const desk = await open(company.coordinator, pathOf(application));
  await button(desk, 'Từ chối hồ sơ').click();
  await button(desk, 'Chưa đủ kinh nghiệm').click();
  await button(topDialog(desk), 'Từ chối hồ sơ').click();
  await expect(dialogs(desk)).toHaveCount(0);

  const phone = await open(applicant);
  await expect(phone.getByText('Chưa đủ kinh nghiệm')).toBeVisible();
  await phone.getByRole('link', { name: 'Ứng tuyển lại' }).click();
  await button(phone, 'Nộp hồ sơ').click();
  await expect(phone.getByRole('alert')).toHaveText('Hãy xác nhận lời cam kết trung thực.');
  await phone.getByRole('checkbox', { name: /cam kết/ }).click();
  await button(phone, 'Nộp hồ sơ').click();
  await expect(phone.getByText('Bước 1/5')).toBeVisible();

  await desk.goto(pathOf(await applicant.call('getMyApplication')));
  await expect(desk.getByRole('link', { name: /Chưa đủ kinh nghiệm/ })).toBeVisible();
  await expect(desk.getByRole('img', { name: 'Ảnh bằng cấp' })).toBeVisible();
});

test('a new account goes through all five steps to her first accepted offer', async ({
  company,
  open,
  setTime,
}) => {
  const customer = await company.addCustomer({
    sessions: [newSession('2027-01-09 09:00')],
    publish: true,
  });
  const phone = await open(null, '/welcome/register');
  await phone.getByLabel('Số điện thoại').fill('0912 345 678');
  await phone.getByLabel('Mật khẩu', { exact: true }).fill('hoa sen trắng');
  await phone.getByRole('checkbox').click();
  await phone.getByLabel('Mật khẩu', { exact: true }).press('Enter');
  await phone.getByRole('link', { name: 'Điền hồ sơ' }).click();
  await fillForm(phone);
  await button(phone, 'Nộp hồ sơ').click();
  await expect(phone.getByText('Bước 1/5')).toBeVisible();

  const desk = await open(company.coordinator, '/coordinator/applications');
  await desk.getByRole('link', { name: /Đặng Thị Huệ/ }).click();
  await setVideoInterview(desk);
  const steps = [
    ['Đã phỏng vấn xong', 'Đào tạo quy trình', '07:01'],
    ['Đã đào tạo xong', 'Ký hợp đồng và nhận dụng cụ', '07:02'],
  ];
  for (const [action, step, time] of steps) {
    await button(desk, action).click();
    await button(topDialog(desk), action).click();
    await expect(currentStep(desk)).toContainText(step);
    await setTime(at(time));
    await expect(currentStep(phone)).toContainText(step);
  }
  await button(desk, 'Ghi nhận hợp đồng').click();
  await desk.getByRole('checkbox', { name: 'Bộ dụng cụ tắm bé' }).click();
  await button(desk, 'Lưu hợp đồng').click();
  await expect(currentStep(desk)).toContainText('Nhận ca và bắt đầu làm việc');

  await setTime(at('07:03'));
  await phone.getByRole('link', { name: 'Kiểm tra hồ sơ' }).click();
  await button(phone, 'Xác nhận').click();
  await phone.getByRole('tab', { name: 'Khách mới' }).click();
  await button(phone, 'Nhận khách').click();
  await button(topDialog(phone), 'Nhận ca này').click();
  await expect(phone.getByText('Bạn đã nhận khách')).toBeVisible();
  expect(await company.coordinator.call('getCustomer', { params: customer })).toMatchObject({
    status: 'active',
    nurseName: 'Đặng Thị Huệ',
  });
});
