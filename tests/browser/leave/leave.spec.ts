import { dayOf } from '#lib/time/vietnam-time';
import { newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { button, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

test('a nurse reports a sick day from her phone; Today lists it until she takes it back', async ({
  company,
  open,
  setTime,
}) => {
  const nurse = await company.addNurse({ fullName: 'Lê Thanh Trúc' });
  await company.addCustomer({ sessions: [newSession('09:00'), newSession('14:00')], nurse });
  const phone = await open(nurse, '/nurse/leave');

  await button(phone, 'Báo nghỉ').click();
  await phone.getByLabel('Từ ngày').fill('2027-01-04');
  await button(phone, 'Gửi cho điều phối viên').click();
  await expect(phone.getByText('Thời điểm này đã qua.')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Hôm nay').click();
  await button(phone, 'Gửi cho điều phối viên').click();
  await expect(phone.getByText('2 ca chưa có người thay')).toBeVisible();

  const desk = await open(company.coordinator);
  const card = desk.getByRole('article', { name: 'Thanh Trúc nghỉ ốm hôm nay' });
  await expect(card.getByRole('link', { name: 'Tìm người thay' })).toHaveAttribute(
    'href',
    `/coordinator/planner/cover?nurseId=${nurse.id}&firstDay=2027-01-05&lastDay=2027-01-05`,
  );
  await expect(desk.getByRole('group', { name: nurse.fullName })).toContainText('Nghỉ ốm');

  await button(phone, 'Đi làm lại').click();
  await button(phone, 'Bỏ ngày nghỉ').click();
  await expect(phone.getByText('Chưa có ngày nghỉ nào sắp tới')).toBeVisible();
  await setTime(at('07:01'));
  await expect(card).toBeHidden();
});

test('visits booked in Tết wait for a decision: moved together, moved one family at a time, or kept', async ({
  company,
  open,
}) => {
  const { coordinator, addCustomer } = company;
  const nurse = await company.addNurse();
  const daily = (clock, fields) =>
    Array.from({ length: 10 }, (_, day) =>
      newSession(`2027-02-${String(day + 1).padStart(2, '0')} ${clock}`, fields),
    );
  const plain = await addCustomer({ motherName: 'Trần Thu Hà', sessions: daily('09:00'), nurse });
  const clashing = await addCustomer({ motherName: 'Võ Kim Chi', sessions: daily('14:00'), nurse });
  await addCustomer({ motherName: 'Lý Mai', sessions: [newSession('2027-02-12 14:00')], nurse });
  const patient = await addCustomer({
    motherName: 'Ông Tín',
    sessions: daily('19:00', { service: 'elderly_care' }),
    nurse,
  });
  const datesOf = async ({ id }) =>
    (await coordinator.call('listSessions', { query: { customerId: id } })).items
      .filter(({ status }) => status === 'scheduled')
      .map(({ startAt }) => Number(dayOf(Date.parse(startAt)).slice(8)));
  const page = await open(coordinator, '/coordinator/closures');
  const dialog = topDialog(page);
  const customer = ({ motherName }) => page.getByRole('article').filter({ hasText: motherName });

  await button(page, 'Thêm kỳ nghỉ').click();
  await button(page, 'Tết Nguyên đán').click();
  await page.getByLabel('Từ ngày').fill('2027-02-05');
  await page.getByLabel('Đến hết ngày').fill('2027-02-10');
  await button(page, 'Lưu').click();
  await expect(page.getByRole('heading', { name: '18 ca cần quyết định' })).toBeVisible();
  expect(await datesOf(plain)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  await expectAccessible(page);

  await button(page, 'Dời tất cả qua kỳ nghỉ').click();
  await expect(dialog).toContainText('6 ca, sang T5 11/02 – T3 16/02');
  await expect(dialog).toContainText('Trùng giờ với ca 14:00–15:00 của Lý Mai');
  await expectAccessible(page);
  await button(dialog, 'Dời 1 gia đình').click();
  await expect(customer(plain)).toBeHidden();
  expect(await datesOf(plain)).toEqual([1, 2, 3, 4, 11, 12, 13, 14, 15, 16]);
  expect(await datesOf(clashing)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);

  await customer(patient).getByRole('button', { name: 'Vẫn làm' }).click();
  await button(dialog, 'Vẫn làm').click();
  await expect(page.getByRole('heading', { name: '6 ca cần quyết định' })).toBeVisible();
  expect(await datesOf(patient)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);

  await customer(clashing).getByRole('button', { name: 'Dời qua kỳ nghỉ' }).click();
  await expect(dialog).toContainText('Trùng giờ với ca 14:00–15:00 của Lý Mai');
  await dialog.getByLabel('Giờ bắt đầu').first().fill('16:00');
  await button(dialog, 'Dời 6 ca').click();
  await expect(page.getByText('Không còn ca nào cần quyết định')).toBeVisible();
  expect(await datesOf(clashing)).toEqual([1, 2, 3, 4, 11, 12, 13, 14, 15, 16]);
});
