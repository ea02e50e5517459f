import { newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { box, button, card, checkbox, link, radio, shown, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

test('doubtful sessions are confirmed together, or reopened and recorded with their real times', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  const sessions = [];
  for (const [time, motherName] of [
    ['08:00', 'Đặng Thị Huệ'],
    ['09:30', 'Lê Minh Anh'],
    ['11:00', 'Võ Kim Chi'],
  ]) {
    const customer = await company.addCustomer({ nurse, motherName, sessions: [newSession(time)] });
    sessions.push(await company.doSession(nurse, customer.sessions[0]));
  }
  company.clock.set(at('13:00'));
  const page = await open(company.coordinator, '/coordinator/today');
  await expect(shown(page, '3 ca cần xem lại')).toBeVisible();
  await link(page, 'Xem và quyết định').click();
  const first = card(page, 'Đặng Thị Huệ');
  await expect(first).toContainText('Quá ngắn');
  await expectAccessible(page);

  await button(first, 'Mở lại').click();
  await box(topDialog(page), 'Lý do').fill('Quên bấm');
  await radio(topDialog(page), 'Ghi kết quả').click();
  await button(topDialog(page), 'Mở lại').click();
  await box(topDialog(page), /Bắt đầu lúc/).fill('8h10');
  await box(topDialog(page), /Xong lúc/).fill('905');
  await box(topDialog(page), 'Vì sao điều dưỡng không tự ghi').fill('Báo qua điện thoại');
  await box(topDialog(page), /Cân nặng/).fill('3200');
  await button(topDialog(page), 'Ghi nhận').click();
  await expect(first).toBeHidden();
  expect(await company.coordinator.call('getSession', { params: sessions[0] })).toMatchObject({
    startedAt: at('08:10'),
    completedAt: at('09:05'),
    recordedByOffice: true,
  });

  await checkbox(page, 'Chọn tất cả').click();
  await button(page, 'Xác nhận 2 ca').click();
  await expect(shown(page, 'Không có ca nào cần xem lại')).toBeVisible();
});
