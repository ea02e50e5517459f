import { nurseWithSessions, openReport } from '../outbox/steps';
import { box, button } from '../support/controls';
import { fakePhone } from '../support/fake-phone';
import { expect, test } from '../support/fixtures';

test('she feels Start, a danger warning and Save', async ({ company, open }) => {
  const { lan } = await nurseWithSessions(company);
  const phone = fakePhone('android', company.clock);
  const page = await open(lan, '/', { before: phone.install });

  await openReport(page);
  await expect.poll(() => phone.felt).toEqual(['MEDIUM']);
  await box(page, 'Thân nhiệt').fill('38,5');
  await expect.poll(() => phone.felt).toEqual(['MEDIUM', 'WARNING']);
  await box(page, 'Thân nhiệt').fill('38,6');
  await button(page, 'Lưu và hoàn thành').click();

  await expect.poll(() => phone.felt).toEqual(['MEDIUM', 'WARNING', 'SUCCESS']);
});
