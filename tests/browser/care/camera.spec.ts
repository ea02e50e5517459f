import { jpeg } from '#tests/support/photos';
import { sessionUnderWay } from '../agenda/steps';
import { box, button } from '../support/controls';
import { fakePhone } from '../support/fake-phone';
import { expect, test } from '../support/fixtures';

test('when Android closes the app behind the camera, it reopens on her form with its text and the shot', async ({
  company,
  open,
}) => {
  const { nurse, address, stored } = await sessionUnderWay(company);
  const phone = fakePhone('android', company.clock);
  const cameraOpened = new Promise((resolve) => {
    phone.camera = () => new Promise(() => resolve(true));
  });
  const page = await open(nurse, `${address}/complete`, { before: phone.install });
  await box(page, 'Cân nặng').fill('3200');
  await button(page, 'Chụp ảnh').click();
  await cameraOpened;

  await page.goto('about:blank');
  await phone.restartWithShot(await jpeg(640, 480));
  await page.goto('/');

  await expect(button(page, /^Xem lớn/)).toBeVisible();
  await expect(box(page, 'Cân nặng')).toHaveValue('3200');
  await button(page, 'Lưu và hoàn thành').click();
  await expect.poll(stored).toMatchObject({ babyWeightG: 3200, photoUrl: expect.any(String) });
});

test('a phone’s gallery is asked for a JPEG, since it may hold HEIC', async ({ company, open }) => {
  const { nurse, address } = await sessionUnderWay(company);
  const phone = fakePhone('ios', company.clock);
  const base64String = (await jpeg(640, 480)).toString('base64');
  phone.camera = ({ source }) => (source === 'PHOTOS' ? { base64String } : undefined);
  const page = await open(nurse, `${address}/complete`, { before: phone.install });
  await button(page, 'Chọn ảnh').click();
  await expect(button(page, /^Xem lớn/)).toBeVisible();
});
