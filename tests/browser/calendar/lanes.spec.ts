import { newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { button, shown } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

const laneOf = (page, name) => page.getByRole('group', { name });
const SMALL_LAPTOP = { viewport: { width: 1366, height: 768 } };

test('a small laptop shows sixteen nurses on Today and ten in the week, the late one first', async ({
  company,
  open,
}) => {
  for (let index = 10; index < 30; index++) await company.addNurse({ fullName: `Lê An ${index}` });
  const nurse = await company.addNurse({ fullName: 'Bùi Hải Yến' });
  const sessions = ['08:00', '10:00', '14:00'].map((clock) => newSession(clock));
  await company.addCustomer({ motherName: 'Võ Kim Chi', sessions, nurse });
  await company.addCustomer({ sessions: [newSession('15:00'), newSession('17:00')] });
  company.clock.set(at('08:20'));

  const page = await open(company.coordinator, '/coordinator/today', SMALL_LAPTOP);
  await expect(page.locator('.rows').getByRole('group').first()).toHaveAccessibleName(
    nurse.fullName,
  );
  await expect(laneOf(page, 'Lê An 24').getByRole('button')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await page.goto('/coordinator/calendar?view=week');
  await expect(laneOf(page, nurse.fullName)).toBeInViewport();
  await expect(laneOf(page, 'Lê An 18').getByRole('button')).toBeInViewport({ ratio: 1 });
  await expect(shown(laneOf(page, nurse.fullName), /^Chi$/)).toHaveCount(3);
  await expectAccessible(page);
});

test('two nurses called Mai are told apart in lanes, previews and history', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse({ fullName: 'Nguyễn Thị Mai' });
  await company.addNurse({ fullName: 'Trần Thị Mai' });
  const customer = await company.addCustomer({ sessions: [newSession('09:00')], nurse });
  const page = await open(company.coordinator, '/coordinator/calendar');
  await expect(button(page, 'Nguyễn Mai')).toBeVisible();
  await expect(button(page, 'Trần Mai')).toBeVisible();

  await button(page, /^09:00/).click();
  await button(page, 'Đổi người').click();
  await button(page, /^Trần Thị Mai/).click();
  await expect(page.getByText('Nguyễn Mai → Trần Mai')).toBeVisible();
  await button(page, /^(Giao|Phân công) 1/).click();
  await expect(button(laneOf(page, 'Trần Thị Mai'), /^09:00/)).toBeVisible();

  await page.goto(`/coordinator/customers/${customer.id}`);
  await expect(page.getByText(/Trần Mai.*Nguyễn Mai/)).toBeVisible();
});
