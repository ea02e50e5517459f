import { newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { button, link, row, tab } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

const cardOf = (page, name) => page.getByRole('article', { name });

test('a late start appears by itself, and leaves when the nurse starts', async ({
  company,
  open,
  setTime,
}) => {
  const nurse = await company.addNurse({ fullName: 'Bùi Hải Yến' });
  const { sessions } = await company.addCustomer({ sessions: [newSession('09:45')], nurse });
  company.clock.advance(1_000);
  await nurse.call('getAgenda');
  const page = await open(company.coordinator);
  await expect(page.getByText('Không có việc gì cần xử lý')).toBeVisible();
  await expect(button(page, '1 sắp tới')).toBeVisible();

  await setTime(at('10:12'));
  const card = cardOf(page, 'Ca 09:45 chưa bắt đầu');
  await expect(card).toContainText('Hải Yến · trễ 27 phút');
  await expect(card.getByRole('link', { name: 'Gọi điều dưỡng' })).toHaveAttribute(
    'href',
    `tel:${nurse.phone}`,
  );
  await expect(page.getByRole('button', { name: /^09:45–10:45 .* Trễ$/ })).toBeInViewport();
  await expectAccessible(page);

  await nurse.call('startSession', { params: { id: sessions[0].id } });
  await setTime(at('10:13'));
  await expect(card).toBeHidden();
  await expect(button(page, '1 đang làm')).toBeVisible();
});

test('on a phone, a family with no nurse is given one from her card', async ({ company, open }) => {
  const nurse = await company.addNurse();
  const sessions = [newSession('2027-01-06 08:30'), newSession('2027-01-09 08:30')];
  const booked = await company.addCustomer({ sessions, publish: true });
  const page = await open(company.coordinator, '/', { screen: 'small' });
  const card = cardOf(page, 'Chưa ai nhận: Quận 3');
  await expect(card).toContainText('bắt đầu 08:30 ngày mai');
  await expectAccessible(page);

  await button(card, 'Gợi ý điều dưỡng').click();
  await page.getByRole('button', { name: nurse.fullName }).click();
  await button(page, 'Giao 2 ca').click();

  await expect(card).toBeHidden();
  const customer = await company.coordinator.call('getCustomer', { params: { id: booked.id } });
  expect(customer.nurseId).toBe(nurse.id);
});

test('a phone’s list opens at the present, with the earlier visits a tap away', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  const customer = await company.addCustomer({
    sessions: [newSession('07:00'), newSession('14:00')],
    nurse,
  });
  await company.doSession(nurse, customer.sessions[0]);
  company.clock.set(at('12:00'));
  const page = await open(company.coordinator, '/', { screen: 'phone' });

  await tab(page, /Ca trong ngày/).click();
  await expect(row(page, 'Trần Thu Hà')).toHaveText([/14:00/]);
  await button(page, 'Xem các ca trước đó').click();
  await expect(row(page, 'Trần Thu Hà')).toHaveText([/07:00/, /14:00/]);
});

test('a new company is led to bring in its nurses, and then its customers', async ({
  company,
  open,
}) => {
  const page = await open(company.coordinator);
  await link(page, 'Nhập từ Excel').first().click();
  await expect(tab(page, 'Điều dưỡng')).toHaveAttribute('aria-selected', 'true');

  await company.addNurse();
  await page.goBack();
  await expect(page.getByRole('heading', { level: 3 })).toHaveText(['Đưa khách đang chăm sóc vào']);
  await expectAccessible(page);
});

test('the family on the line is found from Today, without accents', async ({ company, open }) => {
  const customer = await company.addCustomer({ motherName: 'Đặng Thị Huệ' });
  await company.addCustomer();
  const page = await open(company.coordinator);

  await page.getByRole('searchbox').fill('dang hue');
  await expect(page.getByRole('search').getByRole('link')).toHaveCount(1);
  await page.getByRole('link', { name: 'Đặng Thị Huệ' }).click();
  await expect(page).toHaveURL(`/coordinator/customers/${customer.id}`);
});

test('a desk that lost the server says so, and recovers by itself', async ({
  company,
  open,
  setTime,
}) => {
  await company.addCustomer({ sessions: [newSession('09:00')] });
  const desk = /\/api\/v1\/(attention|calendar)/;
  const page = await open(company.coordinator, '/', {
    before: (context) => context.route(desk, (route) => route.fulfill({ status: 502 })),
  });
  await expect(page.getByText('Chưa tải được')).toHaveCount(2);

  await page.context().unroute(desk);
  await setTime(at('07:01'));
  await expect(cardOf(page, 'Chưa ai nhận')).toBeVisible();
  await expect(page.getByRole('button', { name: /^09:00–10:00/ })).toBeVisible();
});

test('every screen of the desk says when alerts cannot arrive, on a failing or a silent server', async ({
  company,
  open,
  setTime,
}) => {
  const page = await open(company.coordinator, '/coordinator/customers');
  const sign = page.getByText('Không nhận được cảnh báo mới');
  const attention = /\/api\/v1\/attention/;
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(sign).toBeHidden();

  await page.context().route(attention, (route) => route.fulfill({ status: 502 }));
  await setTime(at('07:01'));
  await expect(sign).toBeVisible();
  await expectAccessible(page);
  await page.context().unroute(attention);
  await setTime(at('07:02'));
  await expect(sign).toBeHidden();

  await page.context().route(attention, () => {});
  await Promise.all([page.waitForRequest(attention), setTime(at('07:03'))]);
  await setTime(company.clock.now() + 20_000);
  await expect(sign).toBeVisible();
});
