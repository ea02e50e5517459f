import { at } from '#tests/support/server';
import { threeSessions } from '../../server/requests/support';
import { box, button, link, radio, row, shown, topDialog } from '../support/controls';
import { expect, expectAccessible, tapsOn, test } from '../support/fixtures';

const cardOf = (page, name) => page.getByRole('article', { name });
const send = (page) => button(page, 'Gửi văn phòng').click();

test('“20 minutes late” takes three taps with no signal, and holds off the late card', async ({
  company,
  open,
  setTime,
}) => {
  const { lan, customer } = await threeSessions(company);
  company.clock.set(at('08:50'));
  const phone = await open(lan);
  await link(phone, 'Báo văn phòng').click();
  await radio(phone, '20 phút · 09:20').click();
  await phone.context().setOffline(true);
  await send(phone);
  const line = row(phone, 'Đến trễ 20 phút');
  await expect(line).toContainText('Chưa tới văn phòng');
  expect(await tapsOn(phone)).toBe(3);

  await phone.context().setOffline(false);
  await expect(line).toContainText('Văn phòng đã nhận');
  await expectAccessible(phone);
  await setTime(at('09:17'));
  const desk = await open(company.coordinator);
  const request = cardOf(desk, 'Ngọc Lan báo trễ ca 09:00');
  await expect(link(request, 'Gọi gia đình')).toHaveAttribute('href', `tel:${customer.phone}`);
  await expect(cardOf(desk, 'Ca 09:00 chưa bắt đầu')).toBeHidden();

  await setTime(at('09:21'));
  await expect(cardOf(desk, 'Ca 09:00 chưa bắt đầu')).toBeVisible();
  await expect(request).toBeHidden();
});

test('she hands back the rest, and choosing a substitute answers her', async ({
  company,
  open,
  setTime,
}) => {
  const { lan, mai, sessions, office } = await threeSessions(company);
  const phone = await open(lan, `/nurse/sessions/${sessions[1].id}`);
  await link(phone, /^Báo văn phòng/).click();
  await radio(phone, 'Xin trả ca').click();
  await radio(phone, 'Cả 2 ca còn lại').click();
  await button(phone, 'Nhà có việc').click();
  await send(phone);
  await expect(cardOf(phone, 'Xin trả ca này và các ca sau')).toContainText('Văn phòng đã nhận');

  const desk = await open(company.coordinator);
  const request = cardOf(desk, 'Ngọc Lan xin trả 2 ca, từ 09:00 ngày mai');
  await button(request, 'Tìm người thay').click();
  await button(topDialog(desk), /Lê Thị Mai/).click();
  await button(topDialog(desk), /2 ca/).click();
  await expect(request).toBeHidden();
  const nurses = await Promise.all(
    sessions.map(async (one) => (await office('getSession', one)).nurseId),
  );
  expect(nurses).toEqual([lan.id, mai.id, mai.id]);

  await setTime(at('07:05'));
  await phone.goto('/nurse/schedule');
  await expect(row(phone, 'Xin trả ca này')).toContainText('Đã xử lý');
});

test('another time opens the move filled in, and a wrong address the form with her words', async ({
  company,
  open,
}) => {
  const { lan, sessions, office, ask, statuses } = await threeSessions(company);
  const phone = await open(lan, `/nurse/sessions/${sessions[1].id}/ask`);
  await radio(phone, 'Gia đình muốn đổi giờ').click();
  await box(phone, 'Giờ').fill('15:00');
  await send(phone);
  await expect(cardOf(phone, /^Gia đình muốn đổi sang/)).toContainText('Văn phòng đã nhận');
  await ask(sessions[0], { kind: 'wrong_address', note: '21 Kỳ Đồng' });

  const desk = await open(company.coordinator);
  await button(cardOf(desk, /muốn đổi giờ/), /^Dời/).click();
  await button(topDialog(desk), /^Dời/).click();
  await expect(cardOf(desk, /muốn đổi giờ/)).toBeHidden();
  expect((await office('getSession', sessions[1])).startAt).toBe(at('2027-01-06 15:00'));

  await link(cardOf(desk, /báo sai địa chỉ/), 'Sửa địa chỉ').click();
  await expect(desk.locator('app-address-requests')).toContainText('21 Kỳ Đồng');
  await box(desk, 'Địa chỉ').fill('21 Kỳ Đồng');
  await button(desk, /^Lưu/).click();
  await expect.poll(statuses).toEqual(['done', 'done']);
});

test('she sees a refusal until she has read it, and withdraws another request', async ({
  company,
  open,
}) => {
  const { lan, sessions, ask, statuses } = await threeSessions(company);
  await ask(sessions[1], { kind: 'hand_back' });
  await ask(sessions[2], { kind: 'other', note: 'Thiếu gạc' });
  const desk = await open(company.coordinator, '/', { screen: 'small' });
  await button(cardOf(desk, /xin trả ca/), 'Trả lời').click();
  await radio(topDialog(desk), 'Từ chối').click();
  await button(topDialog(desk), 'Chưa tìm được người thay').click();
  await expectAccessible(desk);
  await button(topDialog(desk), 'Gửi trả lời').click();
  await expect(cardOf(desk, /xin trả ca/)).toBeHidden();

  const phone = await open(lan);
  await expect(row(phone, 'Xin trả ca')).toContainText('Chưa tìm được người thay');
  await button(phone.locator('app-request-news'), 'Đã xem').click();
  await expect(row(phone, 'Xin trả ca')).toBeHidden();
  await row(phone, 'Việc khác').click();
  await button(cardOf(phone, 'Việc khác'), 'Rút yêu cầu').click();
  await button(topDialog(phone), 'Rút yêu cầu').click();
  await expect.poll(statuses).toEqual(['declined', 'withdrawn']);
});

test('a slip on the last session can be sent for correction, and her Issues get read', async ({
  company,
  open,
}) => {
  const { lan, sessions, doSession, today } = await threeSessions(company);
  for (const session of sessions.slice(0, 2)) await doSession(lan, session);
  await doSession(lan, sessions[2], { babyWeightG: 3200, issues: 'Muốn thêm 10 ca' });
  const phone = await open(lan, `/nurse/sessions/${sessions[2].id}`);
  await link(phone, /^Nhờ văn phòng sửa báo cáo/).click();
  await box(phone, 'Cần sửa gì, thành gì?').fill('Cân nặng là 3.300 g');
  await send(phone);
  await expect(cardOf(phone, 'Nhờ sửa báo cáo')).toContainText('Văn phòng đã nhận');

  const desk = await open(company.coordinator);
  const issue = cardOf(desk, 'Ngọc Lan ghi vấn đề: Trần Thu Hà');
  await expect(issue).toContainText('Muốn thêm 10 ca');
  await button(issue, 'Đã đọc').click();
  await expect(issue).toBeHidden();
  expect(await today('reported_issue')).toEqual([]);
  await link(cardOf(desk, /nhờ sửa báo cáo/), 'Mở báo cáo').click();
  await expect(shown(desk.locator('app-session-requests'), 'Cân nặng là 3.300 g')).toBeVisible();
});
