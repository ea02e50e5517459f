import { addApplication } from '#tests/support/applications';
import { currentStep } from '../applications/steps';
import { link, shown } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { cutApi } from './steps';

const neverAnswer = () => undefined;

test('the tracker shows the saved copy while the network hangs', async ({ company, open }) => {
  const { applicant } = await addApplication(company, { status: 'interview_scheduled' });
  const page = await open(applicant);
  await expect(currentStep(page)).toContainText('Phỏng vấn');

  await cutApi(page, neverAnswer);
  await page.reload();

  await expect(currentStep(page)).toContainText('Phỏng vấn');
});

for (const [network, answer] of [
  ['hangs', neverAnswer],
  ['is absent', (route) => route.abort()],
]) {
  test(`Days off opens for the first time while the network ${network}`, async ({
    company,
    open,
  }) => {
    const nurse = await company.addNurse();
    const days = { firstDay: '2027-01-08', lastDay: '2027-01-08' };
    await nurse.call('addLeave', { body: { ...days, kind: 'personal', note: 'Về quê' } });
    const page = await open(nurse, '/nurse/profile');
    await expect(shown(page, 'Bộ dụng cụ tắm bé')).toBeVisible();

    await cutApi(page, answer);
    await link(page, 'Ngày nghỉ').click();

    await expect(shown(page, 'Về quê')).toBeVisible();
  });
}
