import { DISTRICT_1, newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { button, radio, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

const laneOf = (page, name) => page.getByRole('group', { name });
const blockIn = (lane, span) => lane.getByRole('button', { name: new RegExp(`^${span}`) });

async function twoNurses({ addNurse, addCustomer, coordinator }) {
  const lan = await addNurse({ fullName: 'Nguyễn Ngọc Lan' });
  const yen = await addNurse({ fullName: 'Bùi Hải Yến' });
  const { sessions } = await addCustomer({ sessions: [newSession('09:00')], nurse: lan });
  await addCustomer({
    motherName: 'Võ Kim Chi',
    district: DISTRICT_1,
    sessions: [newSession('14:00', { service: 'postpartum_care' })],
    nurse: yen,
  });
  const saved = () => coordinator.call('getSession', { params: { id: sessions[0].id } });
  return { lan, yen, saved };
}

/** Drags a one-hour block onto a lane, some hours later than it was. */
async function drag(page, block, lane, hours) {
  const from = await block.boundingBox();
  const to = await lane.boundingBox();
  await page.mouse.move(from.x + 20, from.y + 20);
  await page.mouse.down();
  await page.mouse.move(from.x + 20 + hours * (from.width + 1), to.y + to.height / 2, { steps: 5 });
  await page.mouse.up();
}

async function swipeRight(page, { x, y }, distance) {
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x, y });
  for (let moved = 30; moved <= distance; moved += 30)
    await touch('touchMove', { x: x + moved, y });
  // A finger that is lifted would leave the lanes gliding.
  await touch('touchCancel');
}

test('a visit dragged to another nurse and hour is saved only after its preview', async ({
  company,
  open,
}) => {
  const { lan, yen, saved } = await twoNurses(company);
  const page = await open(company.coordinator, '/coordinator/calendar');

  await drag(page, blockIn(laneOf(page, lan.fullName), '09:00'), laneOf(page, yen.fullName), 2.5);
  await expect(topDialog(page)).toContainText('Không vướng gì');
  expect(await saved()).toMatchObject({ nurseId: lan.id, startAt: at('09:00') });
  await button(page, 'Dời 1 ca').click();

  await expect(blockIn(laneOf(page, yen.fullName), '11:30–12:30')).toBeVisible();
  expect(await saved()).toMatchObject({ nurseId: yen.id, startAt: at('11:30') });

  await drag(page, blockIn(laneOf(page, yen.fullName), '11:30'), laneOf(page, yen.fullName), 2);
  await expect(topDialog(page)).toContainText('Trùng giờ với ca 14:00–15:00 của Võ Kim Chi');
});

test('on a tablet, a swipe from a visit scrolls the lanes, and taps move it', async ({
  company,
  open,
}) => {
  const { lan, saved } = await twoNurses(company);
  const page = await open(company.coordinator, '/coordinator/calendar', { screen: 'tablet' });
  const block = blockIn(laneOf(page, lan.fullName), '09:00');
  await expect(block).toBeInViewport();
  const { x, y } = await block.boundingBox();

  await swipeRight(page, { x: x + 20, y: y + 20 }, 150);
  await expect.poll(async () => (await block.boundingBox()).x).toBeGreaterThan(x + 100);
  await expect(topDialog(page)).toHaveCount(0);

  await block.tap();
  await button(page, 'Dời lịch').tap();
  await radio(page, 'Hôm nay 10:30').tap();
  await button(page, 'Dời 1 ca').tap();
  await expect(blockIn(laneOf(page, lan.fullName), '10:30')).toBeVisible();
  expect((await saved()).startAt).toBe(at('10:30'));
});

test('in the week, a visit dragged to another day keeps its time', async ({ company, open }) => {
  const { lan, saved } = await twoNurses(company);
  const page = await open(company.coordinator, '/coordinator/calendar?view=week');
  const lane = laneOf(page, lan.fullName);
  await expectAccessible(page);

  await blockIn(lane, '09:00').dragTo(lane.locator('app-week-cell').nth(4));
  await button(page, 'Dời 1 ca').click();

  await expect(blockIn(lane.locator('app-week-cell').nth(4), '09:00')).toBeVisible();
  expect(await saved()).toMatchObject({ nurseId: lan.id, startAt: at('2027-01-08 09:00') });
});

test('the keyboard alone moves a visit', async ({ company, open }) => {
  const { lan, saved } = await twoNurses(company);
  const page = await open(company.coordinator, '/coordinator/calendar');
  const lane = laneOf(page, lan.fullName);

  await lane.getByRole('button', { name: 'Ngọc Lan' }).press('Tab');
  await expect(blockIn(lane, '09:00')).toBeFocused();
  await page.keyboard.press('Enter');
  await button(page, 'Dời lịch').press('Enter');
  await page.getByLabel('Giờ bắt đầu').fill('10:15');
  await expect(topDialog(page)).toContainText('Không vướng gì');
  await button(page, 'Dời 1 ca').press('Enter');

  await expect(blockIn(lane, '10:15')).toBeFocused();
  expect((await saved()).startAt).toBe(at('10:15'));
});

test('filters narrow the lanes, and outlast a reload', async ({ company, open }) => {
  const { lan, yen } = await twoNurses(company);
  const page = await open(company.coordinator, '/coordinator/calendar');
  const press = (name) => button(page, name).click();
  const choose = (name) => topDialog(page).getByRole('button', { name }).first().click();

  await press('Khu vực');
  await choose(/^Quận 1\b/);
  await press('Dịch vụ');
  await choose('Chăm sóc mẹ sau sinh');
  await expect(page).toHaveURL(/district=760&service=postpartum_care/);
  await page.reload();
  await expect(laneOf(page, yen.fullName)).toBeVisible();
  await expect(laneOf(page, lan.fullName)).toBeHidden();

  await press('Trạng thái');
  await choose('Hoàn thành');
  await expect(page.getByText('Không có ca nào khớp với bộ lọc.')).toBeVisible();
  for (const name of ['Hoàn thành', 'Quận 1', 'Chăm mẹ', 'Điều dưỡng']) await press(name);
  await choose(lan.fullName);
  await expect(page.getByRole('button', { name: 'Ngọc Lan', pressed: true })).toBeVisible();
  await expect(laneOf(page, lan.fullName)).toBeVisible();
  await expect(laneOf(page, yen.fullName)).toBeHidden();
});

test('a long roster draws only the lanes in sight, and scrolls to its last nurse', async ({
  company,
  open,
}) => {
  for (let index = 100; index < 180; index++)
    await company.addNurse({ fullName: `Lê An ${index}` });
  const page = await open(company.coordinator, '/coordinator/calendar');
  await expect(laneOf(page, 'Lê An 100')).toBeVisible();

  await laneOf(page, 'Lê An 105').getByRole('button').hover();
  await page.mouse.wheel(0, 10_000);
  await expect(laneOf(page, 'Lê An 179')).toBeInViewport();
  await expect(laneOf(page, 'Chưa có người')).toBeInViewport();
  expect(await laneOf(page, 'Lê An').count()).toBeLessThan(35);
});

test('a phone lists the day, and a night shift on both of its days', async ({ company, open }) => {
  const shift = newSession('19:00', { durationMin: 720, service: 'elderly_care' });
  await company.addCustomer({
    motherName: 'Ông Tín',
    sessions: [shift],
    nurse: await company.addNurse(),
  });
  const page = await open(company.coordinator, '/coordinator/calendar', {
    screen: 'small',
    language: 'en',
  });
  const row = page.getByRole('button', { name: /19:00.*07:00.*Ông Tín/ });
  await expect(row).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Next day').click();
  await expect(page.getByRole('heading', { level: 2, name: 'Tuesday 5 Jan' })).toBeVisible();
  await expect(row).toBeVisible();
  await button(page, 'Next day').click();
  await expect(page.getByText('No sessions', { exact: true })).toBeVisible();
});
