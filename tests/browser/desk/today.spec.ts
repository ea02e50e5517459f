import { visit } from '#tests/support/company';
import { at } from '#tests/support/server';
import { button } from '../support/controls';
import { expect, expectAccessible, tapsOn, test } from '../support/fixtures';

const cardOf = (page, name) => page.getByRole('article', { name });

test('a late start appears by itself, and leaves when the nurse starts', async ({
  company,
  open,
  setTime,
}) => {
  const nurse = await company.addNurse({ fullName: 'Bùi Hải Yến' });
  const { sessions } = await company.addCustomer({ visits: [visit('09:45')], nurse });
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
  const visits = [visit('2027-01-06 08:30'), visit('2027-01-09 08:30')];
  const family = await company.addCustomer({ visits, publish: true });
  const page = await open(company.coordinator, '/', { screen: 'small' });
  const card = cardOf(page, 'Chưa ai nhận: Quận 3');
  await expect(card).toContainText('bắt đầu 08:30 ngày mai');
  await expectAccessible(page);

  await button(card, 'Gợi ý điều dưỡng').click();
  await page.getByRole('button', { name: nurse.fullName }).click();
  await button(page, 'Giao 2 ca').click();

  await expect(card).toBeHidden();
  const customer = await company.coordinator.call('getCustomer', { params: { id: family.id } });
  expect(customer.nurseId).toBe(nurse.id);
});

test('on a phone, one of today’s visits is reassigned within five taps', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  const substitute = await company.addNurse({ fullName: 'Bùi Hải Yến' });
  await company.addCustomer({ visits: [visit('09:00')], nurse });
  const page = await open(company.coordinator, '/', { screen: 'phone' });

  await page.getByRole('radio', { name: 'Ca trong ngày' }).click();
  await button(page, /Trần Thu Hà/).click();
  await button(page, 'Đổi người').click();
  await page.getByRole('button', { name: substitute.fullName }).click();
  await button(page, 'Giao 1 ca').click();

  await expect(page.getByRole('button', { name: /Trần Thu Hà.*Hải Yến · Tắm bé/ })).toBeVisible();
  expect(await tapsOn(page)).toBeLessThanOrEqual(5);
});

test('the family on the line is found from Today, without accents', async ({ company, open }) => {
  const family = await company.addCustomer({ motherName: 'Đặng Thị Huệ' });
  await company.addCustomer();
  const page = await open(company.coordinator);

  await page.getByRole('searchbox').fill('dang hue');
  await expect(page.getByRole('search').getByRole('link')).toHaveCount(1);
  await page.getByRole('link', { name: 'Đặng Thị Huệ' }).click();
  await expect(page).toHaveURL(`/coordinator/customers/${family.id}`);
});

test('a desk that lost the server says so, and recovers by itself', async ({
  company,
  open,
  setTime,
}) => {
  await company.addCustomer({ visits: [visit('09:00')] });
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
