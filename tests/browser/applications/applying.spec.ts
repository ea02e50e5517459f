import { addApplication, move, transitions } from '#tests/support/applications';
import { jpeg } from '#tests/support/photos';
import { at } from '#tests/support/server';
import { button, link } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';
import { chooseFile, currentStep, experienceField, fillAnswers, fillForm } from './steps';

const EXPERIENCE_MESSAGE = 'Cần ít nhất 1 năm kinh nghiệm chăm sóc mẹ và bé.';
const applications = async ({ coordinator }) => (await coordinator.call('listApplications')).items;

test('New applicant submits', async ({ company, open }) => {
  const page = await open(await company.addApplicant());
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Điền hồ sơ' }).click();
  await fillForm(page);
  await expectAccessible(page);
  await button(page, 'Nộp hồ sơ').click();

  await expect(page.getByRole('status').filter({ hasText: 'Bước 1/5' })).toContainText(
    'Đã nộp hồ sơ',
  );
  await expect(currentStep(page)).toContainText('Đăng ký thông tin');
  await expectAccessible(page);
  expect(await applications(company)).toMatchObject([
    { status: 'submitted', experienceYears: 2, district: '770' },
  ]);
});

test('Experience too low', async ({ company, open }) => {
  const page = await open(await company.addApplicant(), '/applicant/form');
  await fillForm(page, { years: '0' });
  await button(page, 'Nộp hồ sơ').click();

  await expect(page.getByRole('alert')).toHaveText(EXPERIENCE_MESSAGE);
  await expect(experienceField(page)).toBeFocused();
  expect(await applications(company)).toEqual([]);
});

test('she applies at 00:10 on her 18th birthday, though the app is killed behind the camera', async ({
  company,
  open,
}) => {
  company.clock.set(at('2027-01-06 00:10'));
  const first = await open(await company.addApplicant(), '/applicant/form');
  await fillAnswers(first, { dob: '2009-01-06', years: '0,5' });
  await expect(first.getByRole('alert')).toHaveText(EXPERIENCE_MESSAGE);
  await experienceField(first).fill('2');
  await first.getByLabel('Số điện thoại').fill('+84 91 234 5678');
  await Promise.all([first.waitForEvent('filechooser'), button(first, 'Chọn ảnh').click()]);
  await first.close();

  const page = await first.context().newPage();
  await page.goto('/');
  await page.getByRole('link', { name: 'Điền tiếp hồ sơ' }).click();
  await expect(page.getByLabel('Họ và tên')).toHaveValue('Đặng Thị Huệ');
  await chooseFile(page, await jpeg());
  await expect(button(page, 'Xem lớn: Ảnh bằng cấp')).toBeVisible();
  // The server takes it, and the reply is lost.
  await page.route('**/api/v1/applications', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Nộp hồ sơ').click();
  await button(page, 'Thử lại').click();

  await expect(page.getByText('Bước 1/5')).toBeVisible();
  expect(await applications(company)).toMatchObject([
    { dob: '2009-01-06', phone: '0912345678', experienceYears: 2 },
  ]);
});

test('her edit is saved until her interview is set; then it is refused with the reason and stays on screen', async ({
  company,
  open,
}) => {
  const { applicant, application } = await addApplication(company);
  const page = await open(applicant);
  const statement = page.getByRole('textbox', { name: 'Giới thiệu bản thân' });
  await page.getByRole('link', { name: 'Sửa hồ sơ' }).click();
  await statement.fill('Tôi có chứng chỉ tắm bé.');
  await button(page, 'Lưu').click();

  await page.getByRole('link', { name: 'Sửa hồ sơ' }).click();
  await expect(statement).toHaveValue('Tôi có chứng chỉ tắm bé.');
  await statement.fill('Tôi rảnh các buổi sáng.');
  await move(company, application, transitions.interview_scheduled);
  await button(page, 'Lưu').click();

  await expect(page.getByRole('alert')).toContainText('hồ sơ đã chuyển sang “Đã hẹn phỏng vấn”');
  await expect(statement).toHaveValue('Tôi rảnh các buổi sáng.');
  expect((await applicant.call('getMyApplication')).statement).toBe('Tôi có chứng chỉ tắm bé.');
});

test('a nurse who was rejected after her contract applies again from her first screen', async ({
  company,
  open,
}) => {
  const { applicant, application } = await addApplication(company, { status: 'contracted' });
  await move(company, application, transitions.rejected);
  const page = await open(applicant);

  await link(page, 'Hồ sơ của bạn').click();
  await link(page, 'Ứng tuyển lại').click();
  await page.getByRole('checkbox', { name: /cam kết/ }).click();
  await button(page, 'Nộp hồ sơ').click();
  await expect(currentStep(page)).toContainText('Đăng ký thông tin');

  await expect(button(page, 'Nộp hồ sơ')).toBeHidden();
  await button(page, 'Quay lại').click();
  await expect(page).toHaveURL('/nurse/inactive');
});
