import { CU_CHI, newSession } from '#tests/support/company';
import { button, topDialog } from '../support/controls';
import { expect, expectAccessible, tapsOn, test } from '../support/fixtures';

async function nurseIdsOf({ coordinator }, customer) {
  const { items } = await coordinator.call('listSessions', { query: { customerId: customer.id } });
  return items.map((session) => session.nurseId);
}

const rowOf = (page, name) => page.getByRole('listitem').filter({ hasText: name });

test('a sick nurse’s day is covered from Today within six taps', async ({ company, open }) => {
  const sick = await company.addNurse({ fullName: 'Lê Thanh Trúc' });
  const substitute = await company.addNurse({ fullName: 'Võ Hải Yến' });
  const customers = [];
  for (const clock of ['08:00', '09:30', '11:00', '13:30', '15:00', '16:30']) {
    const sessions = [newSession(clock), newSession(`2027-01-06 ${clock}`)];
    customers.push(await company.addCustomer({ nurse: sick, sessions }));
  }
  const page = await open(company.coordinator, '/coordinator/today', { screen: 'phone' });

  await button(page, 'Báo nghỉ').click();
  await topDialog(page).getByText('Lê Thanh Trúc').click();
  await button(page, 'Lưu và tìm người thay').click();
  await expect(page.getByText('6/6')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Chấp nhận 6 ca').click();

  await expect(page).toHaveURL('/coordinator/today');
  expect(await tapsOn(page)).toBeLessThanOrEqual(6);
  for (const customer of customers) {
    expect(await nurseIdsOf(company, customer)).toEqual([substitute.id, sick.id]);
  }
});

test('a proposal is edited, with a warning for an outsider, and then accepted', async ({
  company,
  open,
}) => {
  const lan = await company.addNurse({ fullName: 'Ngọc Lan' });
  const outsider = await company.addNurse({ fullName: 'Đặng Thị Huệ', districts: [CU_CHI] });
  const gone = await company.addNurse({ fullName: 'Kim Oanh' });
  await company.coordinator.call('deactivateNurse', { params: { id: gone.id } });
  const placed = await company.addCustomer({
    motherName: 'Thu Hà',
    sessions: [newSession('09:00'), newSession('2027-01-06 09:00')],
  });
  const rival = await company.addCustomer({
    motherName: 'Mỹ Linh',
    sessions: [newSession('09:30')],
  });
  const page = await open(company.coordinator, '/coordinator/planner/fill');

  await expect(rowOf(page, 'Mỹ Linh')).toContainText('đã được xếp cho khách khác');
  await button(page, /Điều dưỡng cho Mỹ Linh/).click();
  const picker = topDialog(page);
  await expect(button(picker, /Ngọc Lan.*Trùng giờ/)).toBeDisabled();
  await expect(button(picker, /Kim Oanh.*Đã ngừng làm việc/)).toBeDisabled();
  await expectAccessible(page);
  await picker.getByRole('searchbox').fill('dang hue');
  await picker.getByRole('searchbox').press('Enter');
  await button(page, /^Vẫn chọn$/).click();

  await expect(rowOf(page, 'Mỹ Linh')).toContainText('Ngoài khu vực');
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await button(page, 'Chấp nhận 3 ca').click();
  await expect(page).toHaveURL('/coordinator/today');
  expect(await nurseIdsOf(company, placed)).toEqual([lan.id, lan.id]);
  expect(await nurseIdsOf(company, rival)).toEqual([outsider.id]);
});

test('a row that went stale is named, and the rest can still be accepted', async ({
  company,
  open,
}) => {
  const lan = await company.addNurse();
  const sound = await company.addCustomer({
    motherName: 'Thu Hà',
    sessions: [newSession('09:00')],
  });
  const stale = await company.addCustomer({
    motherName: 'Mỹ Linh',
    sessions: [newSession('14:00')],
  });
  const page = await open(company.coordinator, '/coordinator/planner/fill', {
    screen: 'small',
    language: 'en',
  });
  await expect(button(page, 'Accept 2 sessions')).toBeVisible();
  await company.addCustomer({ nurse: lan, sessions: [newSession('14:30')] });

  await button(page, 'Accept 2 sessions').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Nothing was saved' })).toContainText(
    'Mỹ Linh',
  );
  expect(await nurseIdsOf(company, sound)).toEqual([null]);
  await expectAccessible(page);

  await button(page, 'Accept 1 session').click();
  await expect(rowOf(page, 'Mỹ Linh')).toContainText('Every suitable nurse is booked');
  expect(await nurseIdsOf(company, sound)).toEqual([lan.id]);
  expect(await nurseIdsOf(company, stale)).toEqual([null]);
});
