import { readFile } from 'node:fs/promises';
import { newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { sessionsOf } from '../customers/steps';
import { box, button, card, link, radio, row, shown, topDialog } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

const on = (...days) => days.map((day) => newSession(`2027-01-${day} 09:00`));

test('twins born late shift their package, and the family stays to be told until it is ticked', async ({
  company,
  open,
}) => {
  const nurse = await company.addNurse();
  const sessions = on(10, 11, 12);
  const customer = await company.addCustomer({ nurse, sessions, babyBirthDate: '2027-01-07' });
  company.clock.set(at('2027-01-09 08:00'));
  const page = await open(company.coordinator, '/', { screen: 'phone' });

  await button(card(page, 'Trần Thu Hà đã sinh chưa?'), 'Bé đã sinh').click();
  await radio(page, 'Sinh đôi').click();
  await box(page, /Cân nặng/)
    .nth(1)
    .fill('2.450');
  await expect(topDialog(page).getByRole('listitem').first()).toContainText('T3 12/01');
  await button(page, 'Lưu và dời 3 ca').click();

  await link(page, /1\s*Cần báo/).click();
  await button(page, 'Soạn tin Zalo').click();
  await expect(topDialog(page)).toContainText('CN 10/01 · 09:00 dời sang T3 12/01 · 09:00');
  await button(topDialog(page), 'Đóng').click();
  await button(page, 'Đã báo').click();
  await expect(shown(page, 'Các gia đình đã được báo mọi thay đổi')).toBeVisible();

  expect((await sessionsOf(company, customer)).map(({ startAt }) => startAt)).toEqual(
    on(12, 13, 14).map(({ startAt }) => startAt),
  );
  expect(await company.coordinator.call('getCustomer', { params: customer })).toMatchObject({
    dueDate: null,
    babyBirthDate: '2027-01-09',
    otherBabies: [{ babyBirthDate: '2027-01-09', birthWeightG: 2450 }],
  });
});

test('one ending package is extended, and another is not renewed and gets its summary', async ({
  company,
  open,
}) => {
  const [lan, yen] = [await company.addNurse(), await company.addNurse({ fullName: 'Hải Yến' })];
  const staying = await company.addCustomer({ nurse: yen, sessions: on('08', '09', 10) });
  const leaving = await company.addCustomer({
    motherName: 'Lê Mai',
    babyBirthDate: '2027-01-01',
    birthWeightG: 3100,
    nurse: lan,
    sessions: on('06', '07', '08'),
  });
  for (const [day, session] of leaving.sessions.entries())
    await company.doSession(lan, session, { babyWeightG: 3150 + 40 * day });
  await company.doSession(yen, staying.sessions[0]);
  const page = await open(company.coordinator);

  await link(page, /2\s*Sắp hết gói/).click();
  await button(card(page, 'Tắm bé: còn 2 ca'), 'Gia hạn').click();
  await button(page, 'Giao 5 ca').click();
  await expect(card(page, 'Trần Thu Hà')).toHaveCount(0);
  await button(card(page, 'Lê Mai'), 'Không gia hạn').click();
  await button(page, 'Gia đình tự chăm được').click();
  await expect(shown(page, 'Chưa có gói nào sắp hết')).toBeVisible();

  await page.goto(`/coordinator/customers/${leaving.id}`);
  await row(page, 'Tổng kết gửi gia đình').click();
  await expect(topDialog(page)).toContainText('Nguyễn Thị Ngọc Lan: 06/01, 07/01, 08/01');
  await expect(topDialog(page)).toContainText('3.100 g (lúc sinh) → 3.230 g (08/01)');
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await button(page, 'Lưu ảnh cân nặng').click();
  const picture = await readFile(await (await download).path());
  expect([picture.toString('latin1', 1, 4), picture.readUInt32BE(16)]).toEqual(['PNG', 1080]);
});
