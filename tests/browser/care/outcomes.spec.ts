import { formMessages } from '#shared/messages/core/forms';
import { newSession } from '#tests/support/company';
import { jpeg } from '#tests/support/photos';
import { at } from '#tests/support/server';
import { sessionUnderWay } from '../agenda/steps';
import { chooseFile } from '../applications/steps';
import { waitUntilInstalled } from '../outbox/steps';
import { box, button, link, shown } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

test('Temperature warning', async ({ company, open }) => {
  const { nurse, address, stored } = await sessionUnderWay(company);
  const page = await open(nurse, address, { language: 'en', screen: 'small' });
  const warning = page.getByRole('alert');
  await link(page, 'Report problem').scrollIntoViewIfNeeded();
  await link(page, 'Complete').click();

  await box(page, 'Temperature').fill('38.5');
  await expect(warning).toContainText('Baby Bông has a fever of 38.5 °C');
  await expectAccessible(page);
  await button(page, 'Save and complete').click();

  await expect(box(page, 'Temperature')).toHaveCount(0);
  await expect(shown(page, 'The alert was sent')).toBeVisible();
  await expect(shown(page, 'Completed')).toBeVisible();
  await expect(warning).toContainText('Contact the coordinator now.');
  await expect(warning).toBeInViewport({ ratio: 1 });
  await expect(link(warning, 'Call the coordinator')).toHaveAttribute('href', 'tel:02838000000');
  await expect(link(warning, /Ambulance/)).toHaveAttribute('href', 'tel:115');
  expect(await stored()).toMatchObject({ status: 'completed', babyTempC: 38.5 });
  await expectAccessible(page);
});

test('"38,5" and "3.200" typed offline say that the office has not been told, and alert on sync', async ({
  company,
  open,
}) => {
  const { nurse, address, stored, alerts } = await sessionUnderWay(company);
  const page = await open(nurse, address);
  await link(page, 'Hoàn thành').click();
  await page.context().setOffline(true);

  await box(page, 'Cân nặng').fill('3.200');
  await box(page, 'Thân nhiệt').fill('38,5');
  await expect(page.getByRole('alert')).toContainText('điều phối viên chưa được báo');
  await button(page, 'Lưu và hoàn thành').click();
  await expect(box(page, 'Cân nặng')).toHaveCount(0);
  await expect(shown(page, 'Chờ đồng bộ')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Điều phối viên chưa được báo');
  expect(await alerts()).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByRole('alert')).toContainText('Đã gửi cảnh báo');
  expect(await stored()).toMatchObject({ babyWeightG: 3200, babyTempC: 38.5 });
  expect(await alerts()).toMatchObject([{ level: 'urgent' }]);
});

test('twins have their own readings, warning and curves, and no birth weight is invented', async ({
  company,
  open,
}) => {
  const born = { babyBirthDate: '2026-12-27', babySex: 'female' };
  const { nurse, address, stored } = await sessionUnderWay(company, {
    ...born,
    birthWeightG: 2500,
    otherBabies: [{ babyName: 'Na', babyBirthDate: born.babyBirthDate }],
  });
  const page = await open(nurse, `${address}/complete`);
  for (const [name, weight, temperature] of [
    ['Bé Bông', '2600', '36,8'],
    ['Bé Na', '2100', '38,2'],
  ]) {
    await box(page.getByRole('group', { name }), 'Cân nặng').fill(weight);
    await box(page.getByRole('group', { name }), 'Thân nhiệt').fill(temperature);
  }
  await expect(page.getByRole('alert')).toContainText('Bé Na sốt 38,2 °C');
  await expect(page.getByRole('alert')).not.toContainText('Bông');
  await button(page, 'Lưu và hoàn thành').click();
  await link(page, 'Hồ sơ khách hàng').click();

  const [first, second] = ['Bông', 'Na'].map((name) =>
    page.getByRole('region', { name: `Bé ${name}: cân nặng` }),
  );
  await expect(first).toContainText('+4,0% so với lúc sinh');
  await expect(first).toContainText('trẻ sinh đủ tháng');
  await expect(second.getByRole('img', { name: 'Biểu đồ cân nặng' })).toBeVisible();
  await expect(second).toContainText('Cần giới tính và ngày sinh');
  await button(second, 'Bảng số đo').click();
  await expect(second.getByRole('row')).toHaveText([/Ngày/, /05\/01\s*2\.100\s*38,2/]);
  await expectAccessible(page);
  await expect.poll(stored).toMatchObject({
    babyTempC: 36.8,
    otherBabies: [{ babyWeightG: 2100, babyTempC: 38.2 }],
  });
});

test('a night with an elderly patient shows on both days and has no baby fields', async ({
  company,
  open,
  setTime,
}) => {
  const service = 'elderly_care';
  const nurse = await company.addNurse({ skills: [service, 'newborn_bath'] });
  const night = newSession('2027-01-31 19:00', { service, durationMin: 720 });
  await company.addCustomer({ nurse, service, sessions: [night], motherName: 'Lê Văn Tín' });
  const { offer } = await company.addCustomer({
    sessions: [newSession('2027-02-01 06:30')],
    publish: true,
  });
  expect((await nurse.attempt('claimOffer', { params: offer })).body.code).toBe('overlap');

  await setTime(at('2027-01-31 19:00'));
  const page = await open(nurse, '/nurse/schedule?day=2027-02-01');
  await expect(link(page, /Lê Văn Tín/)).toHaveAccessibleName(/Ca đêm, từ CN 31\/01/);
  await button(page, 'Về hôm nay').click();
  await button(page, 'Bắt đầu').click();
  await expect(link(page, 'Hoàn thành')).toBeVisible();
  await setTime(at('2027-02-01 07:00'));
  await link(page, 'Hoàn thành').click();

  await shown(page, 'Dấu hiệu nguy hiểm, vấn đề khác').click();
  await expect(page.getByRole('group', { name: 'Người bệnh' })).toBeVisible();
  await expect(shown(page, /Cân nặng|Thân nhiệt|\bbé|mẹ/i)).toHaveCount(0);
  await button(page, 'Lưu và hoàn thành').click();
  await expect(page.getByRole('alert')).toHaveText('Hãy nhập ghi chú chăm sóc.');
  await box(page, 'Ghi chú chăm sóc').fill('Ông ngủ được');
  await button(page, 'Lưu và hoàn thành').click();
  await expect(link(page, /Lê Văn Tín/)).toHaveAccessibleName(/Đã hoàn thành/);
});

test('kilograms get a hint, a temperature out of range is confirmed, and a restart loses nothing', async ({
  company,
  open,
}) => {
  const { nurse, address, stored, alerts } = await sessionUnderWay(company);
  const page = await open(nurse, `${address}/complete`, { screen: 'small' });

  await box(page, 'Cân nặng').fill('3,2');
  await box(page, 'Thân nhiệt').fill('33,5');
  await button(page, 'Lưu và hoàn thành').click();
  await expect(box(page, 'Cân nặng')).toHaveAccessibleDescription(/theo gam/);
  await expect(box(page, 'Thân nhiệt')).toHaveAccessibleDescription(/34,0 đến 42,0/);
  await box(page, 'Cân nặng').fill('3 200');
  await button(page, 'Đo đúng 33,5 °C').click();
  await shown(page, 'Dấu hiệu nguy hiểm, vấn đề khác').click();
  await page.getByRole('checkbox', { name: 'Bú kém' }).click();
  await expect(page.getByRole('alert')).toContainText('Bé Bông: bú kém');

  await page.reload();
  await expect(box(page, 'Cân nặng')).toHaveValue('3 200');
  await button(page, 'Lưu và hoàn thành').click();
  await expect(shown(page, 'Đã gửi cảnh báo')).toBeVisible();
  expect(await stored()).toMatchObject({
    babyWeightG: 3200,
    babyTempC: null,
    outOfRangeTempC: 33.5,
  });
  expect((await alerts())[0].findings).toMatchObject([
    { kind: 'cold', baby: 0, value: 33.5 },
    { sign: 'baby_not_feeding' },
  ]);
});

test('the photo stays with the draft through Back and a restart, and goes when that is discarded', async ({
  company,
  open,
}) => {
  const { nurse, address, stored } = await sessionUnderWay(company);
  const page = await open(nurse, address);
  const photo = page.getByRole('button', { name: /^Xem lớn/ });
  async function pickAndComeBack() {
    await chooseFile(page, await jpeg(640, 480));
    await expect(photo).toBeVisible();
    await page.goBack();
    await link(page, 'Hoàn thành').click();
    await expect(photo).toBeVisible();
  }

  await link(page, 'Hoàn thành').click();
  await pickAndComeBack();
  await button(page, formMessages.vi.discardDraft).click();
  await expect(photo).toHaveCount(0);

  await pickAndComeBack();
  await page.reload();
  await expect(photo).toBeVisible();
  await box(page, 'Cân nặng').fill('3200');
  await button(page, 'Lưu và hoàn thành').click();
  await expect.poll(stored).toMatchObject({ babyWeightG: 3200, photoUrl: expect.any(String) });
});

test('at the door a substitute sees the number, age, last readings, notes, open alert and chart, offline', async ({
  company,
  open,
  setTime,
}) => {
  const { nurse, customer } = await sessionUnderWay(company, { babyBirthDate: '2026-12-27' });
  const [first, second] = customer.sessions;
  const body = { babyWeightG: 3190, babyTempC: 37.8, motherNotes: 'Rốn hơi ướt' };
  await nurse.call('completeSession', { params: first, body });
  const substitute = await company.addNurse({ fullName: 'Võ Hải Yến' });
  const handOver = { params: second, body: { nurseId: substitute.id } };
  await company.coordinator.call('assignSession', handOver);
  await setTime(second.startAt);
  const page = await open(substitute, '/', { serviceWorkers: 'allow' });
  await expect(button(page, 'Bắt đầu')).toBeVisible();
  await waitUntilInstalled(page);

  await page.context().setOffline(true);
  await link(page, /07:00–08:00/).click();

  await expect(page.getByRole('heading', { name: 'Trước khi vào nhà' })).toBeVisible();
  for (const fact of ['Ca 2/2', '10 ngày tuổi', '3.190 g · 37,8 °C', 'Rốn hơi ướt', 'hơi ấm'])
    await expect(shown(page, fact).last()).toBeVisible();
  await link(page, 'Hồ sơ khách hàng').click();
  await expect(page.getByRole('img', { name: 'Biểu đồ cân nặng' }).locator('canvas')).toBeVisible();
  await page.goto(`/nurse/sessions/${second.id}`);
  await button(page, 'Bắt đầu').click();
  await link(page, 'Hoàn thành').click();
  await expect(box(page, 'Cân nặng')).toHaveValue('');
  await expect(box(page, 'Cân nặng')).toHaveAccessibleDescription('Lần trước 3.190');
});

test('she corrects a slip with a reason, and keeps what a coordinator corrected meanwhile', async ({
  company,
  open,
}) => {
  const { nurse, customer, address, stored } = await sessionUnderWay(company);
  const params = customer.sessions[0];
  await nurse.call('completeSession', { params, body: { babyWeightG: 3420, babyTempC: 36.8 } });
  const page = await open(nurse, address);

  await link(page, /Sửa báo cáo/).click();
  await expect(box(page, 'Cân nặng')).toHaveValue('3.420');
  await box(page, 'Cân nặng').fill('3240');
  const body = { babyTempC: 37, reason: 'Gia đình báo lại' };
  await company.coordinator.call('correctReport', { params, body });
  await button(page, 'Gõ nhầm').click();
  await button(page, 'Lưu bản sửa').click();

  await expect(shown(page, '3.240 g · 37 °C')).toBeVisible();
  expect(await stored()).toMatchObject({ babyWeightG: 3240, babyTempC: 37 });
});
