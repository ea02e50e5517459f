import { addApplication } from '#tests/support/applications';
import { box, button, topDialog } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { fillNurse } from '../nurses/steps';

/**
 * Taps a button, and then the button of the sheet that it opens, as soon as that shows. The page's
 * clock is stepped by hand, so a slow machine cannot turn the two taps into a considered answer.
 */
async function doubleTap(page, first, second) {
  await button(page, first).hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await button(page, first).tap();
  const target = button(topDialog(page), second);
  const step = () => page.clock.runFor(16).then(() => target.isVisible());
  await expect.poll(step, { intervals: [20] }).toBe(true);
  await page.clock.runFor(150);
  const { x, y, width, height } = await target.boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.resume();

  // The sheet is still there to be answered.
  await target.click({ trial: true });
}

for (const [status, first, second] of [
  ['interviewed', 'Đã đào tạo xong', 'Đã đào tạo xong'],
  ['submitted', 'Hẹn phỏng vấn', 'Lưu lịch hẹn'],
]) {
  test(`a double tap on “${first}” takes no step`, async ({ company, open }) => {
    const { applicant, application } = await addApplication(company, { status });
    const page = await open(company.coordinator, `/coordinator/applications/${application.id}`, {
      screen: 'phone',
      stored: {
        identity: {
          ...(await company.coordinator.call('getMe')),
          token: company.coordinator.token,
        },
        interviewAddress: '12 Kỳ Đồng',
      },
    });
    await doubleTap(page, first, second);
    expect((await applicant.call('getMe')).applicationStatus).toBe(status);
  });
}

test('a double tap on Delete account deletes nothing', async ({ company, open }) => {
  const body = { phone: '0987654321', password: 'mật khẩu dài', consent: true };
  const applicant = company.withToken((await company.anonymous.call('register', { body })).token);
  const page = await open(applicant, '/delete-account');
  await box(page, 'Mật khẩu').fill(body.password);
  await doubleTap(page, 'Xóa tài khoản', 'Xóa tài khoản');
  expect((await applicant.attempt('getMe')).status).toBe(200);
});

test('a double tap on Add a nurse leaves her code on screen', async ({ company, open }) => {
  const page = await open(company.coordinator, '/coordinator/nurses/new', { screen: 'phone' });
  await fillNurse(page, '0987654321');
  await doubleTap(page, 'Thêm điều dưỡng', 'Xong');
  await expect(topDialog(page).getByText(/^\w{5}-\w{5}$/)).toBeVisible();
});
