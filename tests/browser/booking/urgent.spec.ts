import { newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { box, button, checkbox, link, radio, toast } from '../support/controls';
import { expect, expectAccessible, tapsOn, test } from '../support/fixtures';

const skills = ['duct_clearing', 'newborn_bath'];

async function takeCall(page) {
  await link(page, 'Ca gấp').click();
  await box(page, 'Số điện thoại').fill('0912345678');
  await box(page, 'Họ tên mẹ').fill('Lê Mai');
  await box(page, 'Địa chỉ').fill('7 Kỳ Đồng');
  await button(page, /Quận\/huyện/).click();
  await button(page, 'Quận 3').click();
  await checkbox(page, /Gia đình đồng ý/).click();
}

test('a new family’s urgent call goes to the nurse who can come first, within seven taps', async ({
  company,
  open,
}) => {
  const busy = await company.addNurse({ skills });
  const free = await company.addNurse({ skills, fullName: 'Phạm Hải Yến' });
  await company.addCustomer({ nurse: busy, sessions: [newSession('07:00')] });
  const page = await open(company.coordinator, '/', { screen: 'phone' });

  await takeCall(page);
  await expect(radio(page, /08:05 · Nguyễn Thị Ngọc Lan/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /Giao cho Hải Yến, 07:[12]/).click();

  await expect(toast(page)).toContainText('Hải Yến sẽ đến lúc');
  expect(await tapsOn(page)).toBeLessThanOrEqual(7);
  const query = { from: at('00:00'), to: at('23:59') };
  expect((await free.call('listSessions', { query })).items).toMatchObject([
    { service: 'duct_clearing', durationMin: 60, total: 1 },
  ]);
});

test('a call whose reply was lost is booked once', async ({ company, open, setTime }) => {
  await company.addNurse({ skills });
  const page = await open(company.coordinator);
  await page.route('**/urgent-calls', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await takeCall(page);
  await button(page, /Giao cho/).click();
  await expect(button(page, 'Thử lại')).toBeVisible();
  await setTime(at('07:02'));
  await expect(radio(page, /08:2\d/)).toBeVisible();
  await button(page, 'Thử lại').click();

  await expect(toast(page)).toContainText('sẽ đến lúc');
  expect((await company.coordinator.call('listCustomers')).items).toHaveLength(1);
});

test('a known family’s call, published as urgent, tops a nurse’s offers', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse({ skills });
  const known = await company.addCustomer({ motherName: 'Lê Mai' });
  await company.addCustomer({ sessions: [newSession('2027-01-06 09:00')], publish: true });
  const phone = await open(nurse, '/nurse/offers');
  const offers = phone.getByRole('article');
  await expect(offers).toHaveCount(1);
  const page = await open(company.coordinator, '/coordinator/urgent');

  await box(page, 'Số điện thoại').fill(known.phone);
  await button(page, 'Đặt cho Lê Mai').click();
  await radio(page, /Đăng ca gấp/).click();
  await box(page, 'Giờ bắt đầu').fill('8h30');
  await button(page, 'Đăng ca gấp lúc 08:30').click();
  await expect(toast(page)).toContainText('Đã đăng ca gấp');

  await phone.context().clock.fastForward(60_000);
  await expect(offers).toHaveCount(2);
  await expect(offers.first()).toContainText('Ca gấp');
});
