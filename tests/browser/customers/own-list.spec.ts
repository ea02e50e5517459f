import { newSession } from '#tests/support/company';
import { button, link, shown, tab } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

test('Customer finished', async ({ company, open, setTime }) => {
  const nurse = await company.addNurse();
  const sessions = [newSession('08:00'), newSession('2027-01-06 08:00')];
  const customer = await company.addCustomer({ nurse, sessions });
  await company.doSession(nurse, customer.sessions[0]);
  await setTime(customer.sessions[1].startAt);
  const page = await open(nurse);

  await button(page, 'Bắt đầu').click();
  await link(page, 'Hoàn thành').click();
  await button(page, 'Mẹ ổn').click();
  await button(page, 'Lưu và hoàn thành').click();
  await tab(page, 'Khách hàng').click();
  await expect(shown(page, 'Chưa có khách nào ở đây')).toBeVisible();
  await tab(page, 'Đã kết thúc').click();
  await link(page, /Trần Thu Hà/).click();
  await expect(shown(page, 'Hồ sơ chỉ để xem')).toBeVisible();

  await link(page, /T4 06\/01 · 08:00.*Đã hoàn thành/).click();
  await expect(page.getByRole('heading', { name: 'Báo cáo' })).toBeVisible();
  await expect(link(page, /Sửa báo cáo/)).toHaveCount(0);
  await expect
    .poll(() => nurse.call('getCustomer', { params: customer }))
    .toMatchObject({ status: 'finished' });
});

test('Đặng Thị Huệ is found however her name is typed, and by her last digits, online and offline', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  const hue = { motherName: 'Đặng Thị Huệ', phone: '0912344821' };
  await company.addCustomer({ nurse, sessions: [newSession('09:00')], ...hue });
  await company.addCustomer({ nurse, sessions: [newSession('11:00')] });
  const page = await open(nurse, '/nurse/customers');
  const rows = link(page, /Huệ|Thu Hà/);
  await expect(rows).toHaveCount(2);
  await expectAccessible(page);

  for (const offline of [false, true]) {
    await page.context().setOffline(offline);
    for (const typed of ['dang hue', 'HUỆ', 'Huệ'.normalize('NFD'), '4821']) {
      await page.getByRole('searchbox').fill('nobody');
      await expect(rows).toHaveCount(0);
      await page.getByRole('searchbox').fill(typed);
      await expect(rows).toHaveAccessibleName(/Đặng Thị Huệ/);
    }
  }
});

test('a family that finished months ago is still found, with its visits', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  const today = company.clock.now();
  const { sessions } = await company.addCustomer({
    nurse,
    sessions: [newSession('2026-09-01 09:00')],
  });
  await company.doSession(nurse, sessions[0], { babyWeightG: 3240 });
  company.clock.set(today);
  const page = await open(await company.as(nurse.id), '/nurse/customers');

  await page.getByRole('searchbox').fill('thu ha');
  await link(page, /Trần Thu Hà/).click();

  await expect(link(page, /T3 01\/09.* · 09:00.*3\.240 g/)).toBeVisible();
});

test('a long list of customers is drawn a part at a time, and search looks through it all', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  for (let day = 10; day < 30; day++) {
    const sessions = [newSession(`2027-01-${day} 09:00`)];
    await company.addCustomer({ nurse, sessions, motherName: `Lê Mai${day}` });
  }
  const page = await open(nurse, '/nurse/customers', { screen: 'small' });
  const rows = link(page, /Lê Mai/);
  await expect(rows).toHaveCount(12);

  await page.getByRole('searchbox').fill('mai29');
  await expect(rows).toHaveCount(1);
  await page.getByRole('searchbox').fill('');
  await rows.nth(11).scrollIntoViewIfNeeded();
  await expect(rows).toHaveCount(20);
});
