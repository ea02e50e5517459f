import sharp from 'sharp';
import { addApplication } from '#tests/support/applications';
import { fetchPhoto, jpeg, picture } from '#tests/support/photos';
import { findChromium } from '../../../scripts/test-tools.js';
import { chooseFile } from '../applications/steps';
import { button, dialogs, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

// Chromium's own test camera.
test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream', '--deny-permission-prompts'],
  },
});

const uploadOn = (page) => page.waitForResponse('**/api/v1/photos');

test('a large sideways photo is made upright and smaller on the phone, and sent again after a failure', async ({
  company,
  open,
}) => {
  const applicant = await company.addApplicant();
  const page = await open(applicant, '/applicant/form');
  await page.route('**/api/v1/photos', (route) => route.fulfill({ status: 502 }), { times: 1 });
  await chooseFile(
    page,
    await picture(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  await expect(page.getByRole('alert')).toContainText('Ảnh chưa gửi được');
  await expect(button(page, 'Nộp hồ sơ')).toBeDisabled();
  await expect(page.getByRole('img', { name: 'Ảnh bằng cấp' })).toHaveJSProperty(
    'naturalHeight',
    2400,
  );

  const [upload] = await Promise.all([uploadOn(page), button(page, 'Thử lại').click()]);
  const stored = await fetchPhoto(applicant, (await upload.json()).url);
  expect(await sharp(stored.body).metadata()).toMatchObject({ width: 1800, height: 2400 });
  await expect(button(page, 'Nộp hồ sơ')).toBeEnabled();
});

test('a file that cannot be used gets a message that names the cause, and the form is kept', async ({
  company,
  open,
}) => {
  const page = await open(await company.addApplicant(), '/applicant/form');
  await page.getByLabel('Họ và tên').fill('Đặng Thị Huệ');
  const whole = await jpeg(1200, 900);
  const cases = [
    [
      'Tệp này không phải là ảnh.',
      Buffer.from('%PDF-1.7'),
      { name: 'bang.pdf', mimeType: 'application/pdf' },
    ],
    ['Ảnh bị hỏng.', whole.subarray(0, whole.length / 2)],
    ['Tệp này không phải là ảnh.', Buffer.from('Bằng tốt nghiệp')],
    ['Chưa đọc được định dạng ảnh này.', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['Ảnh quá lớn.', Buffer.concat([whole], 21 * 1024 * 1024)],
  ];
  for (const [message, bytes, file] of cases) {
    await chooseFile(page, bytes, file);
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await expect(page.getByLabel('Họ và tên')).toHaveValue('Đặng Thị Huệ');
});

test('a refused camera is explained, and once allowed it takes the photo', async ({
  company,
  open,
}) => {
  const page = await open(await company.addApplicant(), '/applicant/form');
  await button(page, 'Chụp ảnh').click();
  const explanation = page.getByRole('status').filter({ hasText: 'chưa được phép dùng máy ảnh' });
  await expect(explanation).toContainText(/cần ảnh bằng cấp.*cài đặt trang web/);

  await page.context().grantPermissions(['camera']);
  await button(page, 'Chụp ảnh').click();
  await expect(page.locator('pwa-camera video')).toHaveJSProperty('readyState', 4);
  await page.locator('pwa-camera .shutter').click();
  const [upload] = await Promise.all([
    uploadOn(page),
    page.locator('pwa-camera .accept-use').click(),
  ]);
  expect(upload.status()).toBe(201);
  await expect(explanation).toBeHidden();
});

test('the coordinator zooms into a degree and turns it', async ({ company, open }) => {
  const { application } = await addApplication(company);
  const page = await open(company.coordinator, `/coordinator/applications/${application.id}`);
  await button(page, 'Xem lớn: Ảnh bằng cấp').click();
  const degree = topDialog(page).getByRole('img', { name: 'Ảnh bằng cấp' });
  const width = async () => (await degree.boundingBox()).width;
  const whole = await width();
  await expectAccessible(page);

  await button(page, 'Phóng to').click();
  await expect.poll(width).toBeCloseTo(whole * 1.6, 0);
  await button(page, 'Xoay ảnh').click();
  await expect(degree).toHaveCSS('rotate', '90deg');
  await page.keyboard.press('Escape');
  await expect(dialogs(page)).toHaveCount(0);
});
