import { newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { xlsxRecords } from '#tests/support/sheets';
import { download, figure } from '../spreadsheets/steps';
import { box, button, choose, link, radio, row, shown, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

const BATH = { service: 'newborn_bath', from: '2026-12-01', perVisit: 120_000 };
const soFar = (page) => page.getByRole('group', { name: 'Tạm tính đến nay' }).visible();

test('the owner goes from her first rate to a paid month', async ({ company, open }) => {
  const { coordinator, addNurse, addCustomer, doSession, clock } = company;
  const nurse = await addNurse();
  const { sessions } = await addCustomer({
    nurse,
    sessions: [newSession('2026-12-30 09:00'), newSession('2026-12-31 09:00')],
  });
  await doSession(nurse, sessions[0]);
  clock.set(at('07:00'));
  await nurse.call('setMyBankAccount', { body: { bankBin: '970436', bankAccount: '0011223344' } });
  const page = await open(coordinator, '/coordinator/pay/rates');
  await expect(shown(page, 'Chưa có mức lương nào')).toBeVisible();
  await expect(link(page, 'Lương')).toHaveCount(0);

  await button(page, 'Thêm mức lương').click();
  await box(page, 'Từ ngày').fill('01/12/2026');
  await box(page, 'Tiền công').fill('120k');
  await box(page, /Thêm mỗi bé/).fill('60k');
  await expect(topDialog(page)).toContainText(/sinh đôi\s+180\.000/);
  await expect(topDialog(page)).toContainText(/12\/2026: 1 ca của 1 điều dưỡng,\s+\+120\.000/);
  await expectAccessible(page);
  await button(topDialog(page), 'Lưu').click();

  await link(page, 'Lương').click();
  await button(page, 'Mở tháng đó').click();
  await button(page, 'Chốt tháng 12/2026').click();
  await expect(topDialog(page)).toContainText('1 ca chưa kết thúc');
  await expectAccessible(page);
  await button(topDialog(page), 'Vẫn chốt').click();
  await expect(shown(page, '1 điều dưỡng chưa có tài khoản được xác nhận')).toBeVisible();

  await row(page, nurse.fullName).click();
  const qr = page.getByRole('img', { name: 'Mã VietQR để chuyển lương' });
  await expect(shown(page, 'Chờ chủ công ty xác nhận')).toBeVisible();
  await expect(qr).toHaveCount(0);
  await button(page, 'Xác nhận').click();
  await button(topDialog(page), 'Xác nhận').click();
  await expect(qr).toBeVisible();

  await page.goBack();
  const sheet = await download(page, 'Tải bảng chuyển lương');
  expect((await xlsxRecords(sheet.bytes))['Chuyển lương']).toMatchObject([
    { 'Số tài khoản': '0011223344', 'Số tiền': 120_000 },
  ]);
  await button(page, 'Đánh dấu đã trả hết').click();
  await button(topDialog(page), 'Đánh dấu đã trả').click();
  await expect(figure(page, 'Còn phải trả')).toHaveText(/^0\s₫/);
});

test('the office grants a wasted trip from the missed session’s card, and the owner adjusts', async ({
  company,
  open,
}) => {
  const { coordinator, addNurse, addCustomer, clock } = company;
  await coordinator.call('addPayRate', { body: { ...BATH, wastedTrip: 40_000 } });
  const nurse = await addNurse();
  const { sessions } = await addCustomer({ nurse, sessions: [newSession('09:00')] });
  clock.set(at('09:10'));
  await nurse.call('missSession', { params: sessions[0], body: { missedReason: 'Vắng nhà' } });
  const page = await open(coordinator, '/coordinator/today');
  await button(page, 'Trả phí đi lại').click();
  await button(topDialog(page), 'Trả phí đi lại').click();
  await expect(shown(page, 'Đã duyệt phí đi lại')).toBeVisible();

  await page.goto(`/coordinator/pay/nurses/${nurse.id}`);
  await button(page, 'Thêm khoản').click();
  await radio(page, 'Điều chỉnh giảm').click();
  await box(page, 'Số tiền').fill('15k');
  await box(page, 'Lý do').fill('Tính dư');
  await button(topDialog(page), 'Lưu').click();
  await expect(soFar(page)).toContainText('25.000');

  await button(row(page, 'Phí đi lại'), 'Hủy khoản').click();
  await box(topDialog(page), 'Lý do').fill('Duyệt nhầm');
  await button(topDialog(page), 'Hủy khoản').click();
  await expect(soFar(page)).toContainText('−15.000');
  await expect(row(page, 'Duyệt nhầm')).toContainText('Phạm Thu Hương');
});

test('a nurse sees an offer’s pay and her month, offline too, and queries a line', async ({
  company,
  open,
}) => {
  const { coordinator, addNurse, addCustomer, doSession } = company;
  await coordinator.call('addPayRate', { body: { ...BATH, perExtraBaby: 60_000 } });
  const nurse = await addNurse();
  const { sessions } = await addCustomer({ nurse, sessions: [newSession('08:00')] });
  await doSession(nurse, sessions[0]);
  await addCustomer({
    sessions: [newSession('2027-01-06 09:00'), newSession('2027-01-07 09:00')],
    otherBabies: [{}],
    publish: true,
  });
  const page = await open(nurse, '/nurse/offers');
  await expect(shown(page, /Bạn nhận 360\.000/)).toBeVisible();

  await page.goto('/nurse/pay');
  await button(page, 'Thêm tài khoản').click();
  await choose(topDialog(page), 'Ngân hàng', 'ACB');
  await box(page, 'Số tài khoản').fill('0123 456 789');
  await button(topDialog(page), 'Lưu').click();
  await expect(shown(page, 'ACB · 0123456789')).toBeVisible();

  await page.route('**/api/v1/me/pay*', (route) => route.abort());
  await page.reload();
  await expect(soFar(page)).toContainText('120.000');
  await expect(shown(page, 'Đây là số liệu lúc')).toBeVisible();
  await row(page, 'Trần Thu Hà').click();
  await box(page, 'Bạn thấy điều gì chưa đúng?').fill('Có hai bé');
  await button(page, 'Gửi cho văn phòng').click();
  await expect(row(page, 'Trần Thu Hà')).toContainText('Đã hỏi văn phòng');
  await expect
    .poll(async () => (await coordinator.call('listRequests', { params: sessions[0] })).items)
    .toMatchObject([{ note: 'Hỏi về lương: Có hai bé' }]);
});
