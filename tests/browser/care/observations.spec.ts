import { newSession } from '#tests/support/company';
import { jpeg } from '#tests/support/photos';
import { at } from '#tests/support/server';
import { sessionUnderWay } from '../agenda/steps';
import { chooseFile } from '../applications/steps';
import { box, button, checkbox, choose, link, radio, row, shown } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

const twins = { babyName: 'Cốm', otherBabies: [{ babyName: 'Mít' }] };

test('a twin’s convulsions go to the office in one tap, under her name, and ring only once', async ({
  company,
  open,
}) => {
  const { nurse, customer, address, stored, alerts } = await sessionUnderWay(company, twins);
  const page = await open(nurse, `${address}/complete`, { screen: 'small' });
  await box(page.getByRole('group', { name: 'Bé Mít' }), 'Cân nặng').fill('2400');
  await shown(page, 'Dấu hiệu nguy hiểm, vấn đề khác').click();
  await checkbox(
    page.getByRole('group', { name: 'Dấu hiệu nguy hiểm: Bé Mít' }),
    'Co giật',
  ).click();

  await button(page, 'Báo công ty ngay').click();

  await expect(page.getByRole('alert')).toContainText('Đã gửi cảnh báo');
  expect(await stored()).toMatchObject({ status: 'in_progress' });
  const office = await open(company.coordinator, '/coordinator/today');
  await expect(shown(office, 'Bé Mít: co giật').first()).toBeVisible();

  await button(page, 'Lưu và hoàn thành').click();
  await expect.poll(stored).toMatchObject({ status: 'completed' });
  expect(await alerts()).toHaveLength(1);
  await page.goto(`/nurse/customers/${customer.id}`);
  await expect(row(page, 'Bé Mít: 2.400 g')).toBeVisible();
});

test('a fever and a photo left in the form are sent with "Admitted to hospital"', async ({
  company,
  open,
}) => {
  const { nurse, address, stored, alerts } = await sessionUnderWay(company);
  const page = await open(nurse, address);
  await link(page, 'Hoàn thành').click();
  await box(page, 'Thân nhiệt').fill('39,2');
  await chooseFile(page, await jpeg(640, 480));
  await expect(button(page, /^Xem lớn/)).toBeVisible();
  await page.goBack();

  await link(page, 'Không làm được ca').click();
  await expect(page.getByRole('alert')).toContainText('39,2 °C');
  await expect(page.getByRole('alert')).toContainText('Ảnh đã chụp');
  await button(page, 'Đã nhập viện').click();
  await button(page, 'Báo không thực hiện được').click();

  await expect(shown(page, 'Bé Bông sốt 39,2 °C').first()).toBeVisible();
  await expect.poll(stored).toMatchObject({
    status: 'missed',
    observations: [{ babyTempC: 39.2 }],
    photoUrl: expect.any(String),
  });
  expect(await alerts()).toMatchObject([{ level: 'urgent' }]);
});

test('a night’s observations, made offline, reach the office and the morning’s nurse in order', async ({
  company,
  open,
  setTime,
}) => {
  const service = 'hospital_patient';
  const [night, morning] = [
    await company.addNurse(),
    await company.addNurse({ fullName: 'Võ Hải Yến' }),
  ];
  const shifts = ['19:00', '2027-01-06 07:00'].map((time) =>
    newSession(time, { service, durationMin: 720 }),
  );
  const { sessions } = await company.addCustomer({ nurse: night, service, sessions: shifts });
  await company.coordinator.call('assignSession', {
    params: sessions[1],
    body: { nurseId: morning.id },
  });
  await setTime(at('19:00'));
  const page = await open(night, `/nurse/sessions/${sessions[0].id}`);
  await button(page, 'Bắt đầu').click();
  await link(page, 'Ghi diễn biến').click();
  await page.context().setOffline(true);

  await box(page, 'Mạch').fill('84');
  await box(page, 'Huyết áp trên').fill('130');
  await box(page, 'Huyết áp dưới').fill('80');
  await button(page, 'Đã uống thuốc').click();
  await expectAccessible(page);
  await button(page, 'Lưu diễn biến').click();
  await expect(shown(page, 'Chưa vào hồ sơ')).toBeVisible();
  await setTime(at('22:30'));
  await link(page, 'Ghi diễn biến').click();
  await expect(box(page, 'Mạch')).toHaveValue('');
  await box(page, 'SpO₂').fill('89');
  await button(page, 'Báo công ty ngay').click();
  await expect(box(page, 'SpO₂')).toHaveCount(0);
  await expect(page.getByRole('alert')).toContainText('Điều phối viên chưa được báo');
  await page.context().setOffline(false);
  await expect(page.getByRole('alert')).toContainText('Đã gửi cảnh báo');

  for (const [person, path] of [
    [company.coordinator, `/coordinator/sessions/${sessions[0].id}`],
    [morning, `/nurse/sessions/${sessions[1].id}`],
  ]) {
    const reader = await open(person, path);
    await expect(
      reader.getByRole('list', { name: 'Diễn biến trong ca' }).getByRole('listitem'),
    ).toHaveText([/19:00.*huyết áp 130\/80/, /22:30.*SpO₂ thấp 89%/]);
    await expectAccessible(reader);
  }
});

test('a twin in hospital is not asked about, and her sister’s fall in weight must be confirmed', async ({
  company,
  open,
  setTime,
}) => {
  const { nurse, customer, alerts } = await sessionUnderWay(company, twins);
  const [first, second] = customer.sessions;
  await nurse.call('completeSession', {
    params: first,
    body: { babyWeightG: 2000, otherBabies: [{ babyWeightG: 4200 }] },
  });
  const office = await open(company.coordinator, `/coordinator/customers/${customer.id}/edit`);
  await choose(office.getByRole('group', { name: 'Bé 1' }), 'Chăm sóc', 'Đang nằm viện');
  await expect(radio(office, 'Một bé')).toHaveCount(0);
  await button(office, 'Lưu').click();
  await expect(shown(office, 'Đã lưu')).toBeVisible();

  await setTime(second.startAt);
  await nurse.call('startSession', { params: second });
  const page = await open(nurse, `/nurse/sessions/${second.id}/complete`);
  await box(page, 'Cân nặng').fill('3200');
  await expect(shown(page, /Giảm 23,8% so với 4.200 g/)).toBeVisible();
  await button(page, 'Lưu và hoàn thành').click();
  await expect(box(page, 'Cân nặng')).toHaveAccessibleDescription(/xác nhận/);
  await button(page, 'Đúng 3.200 g').click();
  await box(page, 'Thân nhiệt').fill('37,7');
  await expect(link(page, 'Gọi điều phối viên')).toBeVisible();
  await shown(page, 'Mạch, huyết áp của mẹ').click();
  await button(page, 'Lưu và hoàn thành').click();

  await expect.poll(alerts).toMatchObject([
    {
      level: 'watch',
      findings: [{ kind: 'warm' }, { kind: 'weight_fall', babyId: customer.otherBabies[0].babyId }],
    },
  ]);
});
