import { CU_CHI, DISTRICT_1, DISTRICT_3, newSession } from '#tests/support/company';
import { dailyBaths } from '#tests/support/packages';
import { at } from '#tests/support/server';
import { sessionsOf } from '../customers/steps';
import { box, button, card, checkbox, tab, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

test('fourteen nights are typed in hours and shared by two nurses', async ({ company, open }) => {
  const skills = ['hospital_patient'];
  const lan = await company.addNurse({ skills });
  const yen = await company.addNurse({ skills, fullName: 'Đỗ Hải Yến' });
  const customer = await company.addCustomer({ service: 'hospital_patient' });
  const page = await open(company.coordinator, `/coordinator/customers/${customer.id}?book=1`, {
    screen: 'phone',
  });
  const dialog = topDialog(page);

  await expect(box(dialog, 'Thời lượng')).toHaveValue('12');
  await box(dialog, 'Thời lượng').fill('11,5');
  await box(dialog, 'Số ca').fill('14');
  await box(dialog, 'Giờ bắt đầu').fill('19:00');
  await dialog.getByRole('radio', { name: 'Phân công' }).click();
  await expect(dialog).toContainText('Chưa nghỉ đủ');
  await button(dialog, /Ngọc Lan/).click();
  await button(dialog, 'Vẫn chọn').click();
  await button(dialog, 'Luân phiên với người khác').click();
  await button(dialog, /Hải Yến/).click();
  await expect(dialog).toContainText('Không vướng gì');
  await expectAccessible(page);
  await button(dialog, 'Giao 14 ca').click();

  await expect(page.getByRole('list', { name: 'Các gói' })).toContainText('19:00 · 11 giờ 30 phút');
  const sessions = await sessionsOf(company, customer);
  expect(sessions.map(({ nurseId }) => nurseId)).toEqual(Array(7).fill([lan.id, yen.id]).flat());
});

test('a package is moved from its third visit, and stays on its weekdays', async ({
  company,
  open,
}) => {
  const days = ['13', '15', '18', '20'];
  const sessions = days.map((day) => newSession(`2027-01-${day} 09:00`));
  const customer = await company.addCustomer({ sessions, nurse: await company.addNurse() });
  const page = await open(company.coordinator, `/coordinator/sessions/${customer.sessions[2].id}`);
  const dialog = topDialog(page);

  await button(page, 'Dời lịch').click();
  await tab(dialog, 'Cả gói (4)').click();
  await box(dialog, 'Ngày').fill('15/1');
  await expect(button(dialog, 'Dời 4 ca')).toBeEnabled();
  await button(dialog, 'Dời 4 ca').click();

  await expect(page.getByText('Đã dời 4 ca')).toBeVisible();
  expect((await sessionsOf(company, customer)).map(({ startAt }) => startAt)).toEqual(
    ['11', '13', '15', '18'].map((day) => at(`2027-01-${day} 09:00`)),
  );
});

test('a block goes straight on to the handover, and the offer says when nobody sees it', async ({
  company,
  open,
}) => {
  const lan = await company.addNurse();
  const yen = await company.addNurse({
    fullName: 'Đỗ Hải Yến',
    districts: [DISTRICT_3, DISTRICT_1],
  });
  const customer = await company.addCustomer({ nurse: lan, sessions: dailyBaths('2027-01-06', 3) });
  const page = await open(company.coordinator, `/coordinator/customers/${customer.id}`);
  const dialog = topDialog(page);

  await button(page, 'Chặn điều dưỡng').click();
  await button(dialog, 'Gia đình yêu cầu').click();
  await button(dialog, 'Chặn và giao lại 3 ca').click();
  await button(dialog, /Hải Yến/).click();
  await button(dialog, 'Giao 3 ca').click();

  await expect(card(page, 'Điều dưỡng của khách')).toContainText('Đã chặn Nguyễn Thị Ngọc Lan');
  await expect(card(page, 'Điều dưỡng chính:')).toContainText('Đỗ Hải Yến');
  expect((await sessionsOf(company, customer)).map(({ nurseId }) => nurseId)).toEqual(
    Array(3).fill(yen.id),
  );

  const far = await company.addCustomer({
    district: CU_CHI,
    sessions: [newSession('15:00')],
    publish: true,
  });
  await page.goto(`/coordinator/customers/${far.id}`);
  await expect(page.getByText('Chưa ai thấy')).toBeVisible();
  await button(page, 'Đổi người chính').click();
  await button(dialog, /Ngọc Lan/).click();
  await button(dialog, 'Vẫn chọn').click();
  await expect(card(page, 'Điều dưỡng chính:')).toContainText('Ngọc Lan');
});

test('a nurse gives her hours, and Today lists what no longer fits', async ({ company, open }) => {
  const lan = await company.addNurse();
  await company.addCustomer({ nurse: lan, sessions: dailyBaths('2027-01-06', 2) });
  const phone = await open(lan, '/nurse/profile/edit');

  await checkbox(phone, 'Chỉ làm trong một khung giờ').click();
  await box(phone, 'Từ').fill('13h');
  await expectAccessible(phone);
  await button(phone, 'Lưu').click();
  await expect(phone.getByText('13:00–17:00')).toBeVisible();

  const desk = await open(company.coordinator, '/');
  const item = card(desk, 'không còn hợp');
  await expect(item).toContainText('Ngoài giờ làm · 2 ca');
  await button(item, 'Vẫn giữ').click();
  await expect(item).toBeHidden();
});

test('a row that is ticked again shows the ride that it would leave no time for', async ({
  company,
  open,
}) => {
  await company.addNurse({ districts: [DISTRICT_3, CU_CHI] });
  await company.addCustomer({ sessions: dailyBaths('2027-01-06', 2) });
  await company.addCustomer({
    motherName: 'Võ Kim Chi',
    district: CU_CHI,
    sessions: [newSession('2027-01-06 10:00')],
  });
  const page = await open(company.coordinator, '/coordinator/planner/fill');

  await checkbox(page, /Thu Hà/).click();
  await button(page, /Điều dưỡng cho Võ Kim Chi/).click();
  await button(topDialog(page), /Ngọc Lan/).click();
  await checkbox(page, /Thu Hà/).click();

  await expect(page.getByText('Không kịp di chuyển')).toHaveCount(2);
  await button(page, 'Chấp nhận 3 ca').click();
  await expect(page.getByText('Đã giao 3 ca')).toBeVisible();
});

test('her Schedule drops leave that she takes back, and tells two moves as one', async ({
  company,
  open,
}) => {
  const { coordinator, clock } = company;
  const lan = await company.addNurse();
  const customer = await company.addCustomer({
    nurse: lan,
    sessions: [newSession('2027-01-06 12:00')],
  });
  await lan.call('addLeave', {
    body: { firstDay: '2027-01-05', lastDay: '2027-01-05', kind: 'sick' },
  });
  const page = await open(lan, '/nurse/schedule');
  await expect(page.getByText('Bạn nghỉ ngày này')).toBeVisible();

  await tab(page, /Cá nhân/).click();
  await page.getByRole('link', { name: /Ngày nghỉ/ }).click();
  await button(page, 'Đi làm lại').click();
  clock.advance(1_000);
  for (const startAt of [at('2027-01-09 12:00'), at('2027-01-09 13:00')])
    await coordinator.call('moveSession', { params: customer.sessions[0], body: { startAt } });
  await coordinator.call('updateCustomer', { params: customer, body: { address: '8 Lê Lợi' } });
  await button(topDialog(page), 'Bỏ ngày nghỉ').click();
  await expect(button(page, 'Đi làm lại')).toBeHidden();
  await page.goBack();
  await tab(page, /Lịch/).click();

  await expect(page.getByText('T4 06/01 · 12:00 → T7 09/01 · 13:00')).toBeVisible();
  await expect(page.getByText('Đổi địa chỉ của 1 ca')).toBeVisible();
  await expect(page.getByText('Bạn nghỉ ngày này')).toBeHidden();
});
