import { addApplication, move } from '#tests/support/applications';
import { button, shown, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

test('reactivating a rejected nurse shows why she was rejected, and asks first', async ({
  company,
  open,
}) => {
  const { applicant, application } = await addApplication(company, { status: 'contracted' });
  await move(company, application, {
    status: 'rejected',
    rejectReason: 'Bằng điều dưỡng là bằng giả',
  });
  const isActive = async () => (await applicant.call('getMe')).active;
  const page = await open(company.coordinator, `/coordinator/nurses/${applicant.id}`);
  await expect(shown(page, 'Hồ sơ bị từ chối ngày 05/01/2027')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Cho làm việc lại').click();
  await expect(topDialog(page)).toContainText('Bằng điều dưỡng là bằng giả');
  expect(await isActive()).toBe(false);
  await button(topDialog(page), 'Vẫn cho làm lại').click();
  await expect.poll(isActive).toBe(true);
});
