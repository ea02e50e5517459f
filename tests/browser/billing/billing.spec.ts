import jsQR from 'jsqr';
import sharp from 'sharp';
import { vietQrPayload } from '#lib/billing/vietqr';
import { hashPassword } from '#services/server/accounts/passwords';
import { newSession } from '#tests/support/company';
import { box, button, card, radio, row, shown, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

const bank = { bankBin: '970436', bankAccount: '0011223344' };

/** A customer who owes 2,000,000 for one session that her nurse can start now. */
async function owing({ coordinator, db, addNurse, addCustomer }) {
  const password = 'mật khẩu dài';
  const passwordHash = await hashPassword(password);
  await db.updateTable('users').set({ passwordHash }).where('id', '=', coordinator.id).execute();
  await coordinator.call('setBankAccount', { body: { ...bank, password } });
  const nurse = await addNurse();
  const params = { id: (await addCustomer()).id };
  const body = { sessions: [newSession('07:15')], nurseId: nurse.id, price: 2_000_000 };
  const { items } = await coordinator.call('addSessions', { params, body });
  const account = () => coordinator.call('getCustomerAccount', { params });
  return { nurse, params, session: items[0], account, path: `/coordinator/customers/${params.id}` };
}

async function scan(page) {
  const picture = sharp(await topDialog(page).locator('app-qr-code').screenshot());
  const { data, info } = await picture.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test('a payment whose reply is lost is taken once, and the QR code on screen asks for the rest', async ({
  company,
  open,
}) => {
  const { path, account } = await owing(company);
  const page = await open(company.coordinator, path);
  await button(page, 'Thu tiền').click();
  await box(page, 'Số tiền').fill('15tr');
  await radio(page, 'Tiền mặt').click();
  await button(topDialog(page), 'Thu tiền').click();
  await expect(topDialog(page)).toContainText(/Đúng là 15\.000\.000\s₫\?/);
  await button(topDialog(page), 'Quay lại').click();

  await box(page, 'Số tiền').fill('1tr5');
  await expectAccessible(page);
  await page.route('**/payments', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(topDialog(page), 'Thu tiền').click();
  await button(topDialog(page), 'Thử lại').click();
  await expect(card(page, 'Phải trả')).toContainText(/Còn nợ\s*500\.000/);

  await button(page, 'Mã QR').click();
  const message = (await account()).paymentCode;
  await expect.poll(() => scan(page)).toBe(vietQrPayload({ ...bank, amount: 500_000, message }));
});

test('a receipt says the amount in words, and a voided payment stays in the list', async ({
  company,
  open,
}) => {
  const { path, params } = await owing(company);
  await company.coordinator.call('addPayment', {
    params,
    body: { amount: 1_505_000, method: 'cash' },
  });
  const page = await open(company.coordinator, path);
  await button(page, 'Chi tiết (2)').click();
  await row(page, 'Tiền mặt').click();
  await button(topDialog(page), 'Phiếu thu').click();
  await expect(
    page.frameLocator('iframe').getByText('Một triệu năm trăm lẻ năm nghìn đồng'),
  ).toBeVisible();
  await button(topDialog(page), 'Đóng').click();

  await row(page, 'Tiền mặt').click();
  await button(topDialog(page), 'Hủy khoản này').click();
  await box(page, 'Lý do').fill('Ghi nhầm khách');
  await button(topDialog(page), 'Hủy khoản này').click();
  await expect(row(page, 'Tiền mặt')).toContainText('Ghi nhầm khách');
  await expect(card(page, 'Phải trả')).toContainText(/Còn nợ\s*2\.000\.000/);
});

test('a nurse takes cash with no signal, and it counts after her session is cancelled', async ({
  company,
  open,
}) => {
  const { nurse, params, session, account } = await owing(company);
  await company.coordinator.call('askToCollect', {
    params,
    body: { sessionId: session.id, amount: 800_000 },
  });
  const page = await open(nurse, '/nurse/schedule');
  await expect(shown(page, /Thu 800\.000/)).toBeVisible();
  await page.route('**/api/**', (route) => route.abort());
  await button(page, 'Mã QR').click();
  const message = (await account()).paymentCode;
  await expect.poll(() => scan(page)).toBe(vietQrPayload({ ...bank, amount: 800_000, message }));
  await button(topDialog(page), 'Đóng').click();
  await button(page, 'Đã nhận tiền mặt').click();
  await button(page, 'Ghi đã nhận').click();
  await expect(shown(page, /Bạn đã nhận 800\.000/)).toBeVisible();

  await company.coordinator.call('cancelSession', { params: session });
  await page.unroute('**/api/**');
  await page.goto('/nurse/profile');
  await expect.poll(async () => (await account()).paid).toBe(800_000);
  await expect(shown(page, /Bạn đang giữ 800\.000/)).toBeVisible();
});

test('booking shows the total, and takes a discount and a deposit', async ({ company, open }) => {
  const { coordinator, addCustomer } = company;
  const params = await addCustomer();
  await coordinator.call('setPrices', {
    body: { prices: [{ service: 'newborn_bath', price: 200_000, per: 'session' }] },
  });
  const page = await open(coordinator, `/coordinator/customers/${params.id}?book=1`);
  await expect(topDialog(page)).toContainText(/Thành tiền 2\.000\.000/);
  await row(page, 'Giá, giảm giá và đặt cọc').click();
  await box(page, /^Giảm giá/).fill('10%');
  await box(page, 'Lý do').fill('Khách cũ');
  await box(page, /^Đặt cọc/).fill('500k');
  await expect(topDialog(page)).toContainText(
    /Thành tiền 1\.800\.000\s₫ · Sau đó: Còn nợ 1\.300\.000/,
  );
  await button(page, 'Đăng 10 ca').click();
  await expect(card(page, 'Phải trả')).toContainText(/1\.800\.000.*500\.000.*1\.300\.000/);
});
