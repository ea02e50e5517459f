import { addApplication, move, transitions } from '#tests/support/applications';
import { box, button, topDialog } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('an application that was just edited is rejected at the second try', async ({
  company,
  open,
}) => {
  const { applicant, application } = await addApplication(company);
  const desk = await open(company.coordinator, `/coordinator/applications/${application.id}`);
  await button(desk, 'Từ chối hồ sơ').click();
  await button(desk, 'Chưa đủ kinh nghiệm').click();
  await applicant.call('updateMyApplication', {
    body: { statement: 'Tôi vừa học thêm một khóa.' },
  });

  await button(topDialog(desk), 'Từ chối hồ sơ').click();
  await expect(topDialog(desk).getByText('Hồ sơ này vừa thay đổi')).toBeVisible();
  await expect(desk.getByText('Tôi vừa học thêm một khóa.')).toBeAttached();
  await button(topDialog(desk), 'Từ chối hồ sơ').click();
  await expect.poll(async () => (await applicant.call('getMe')).applicationStatus).toBe('rejected');
});

test('an abandoned interview draft does not hide the one that a colleague booked', async ({
  company,
  open,
}) => {
  const { application } = await addApplication(company);
  const desk = await open(company.coordinator, `/coordinator/applications/${application.id}`);
  await button(desk, 'Hẹn phỏng vấn').click();
  await box(desk, 'Giờ').fill('15:30');
  await box(desk, 'Giờ').blur();
  await desk.reload();
  await button(desk, 'Hẹn phỏng vấn').click();
  await expect(box(desk, 'Giờ')).toHaveValue('15:30');

  await move(company, application, transitions.interview_scheduled);
  await desk.reload();
  await button(desk, 'Dời lịch phỏng vấn').click();
  await expect(topDialog(desk).getByText('Lịch đang hẹn: Thứ Sáu 08/01 · 09:00')).toBeVisible();
  await expect(box(desk, 'Giờ')).toHaveValue('09:00');
});
