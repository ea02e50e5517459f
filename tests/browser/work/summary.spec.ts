import { newSession } from '#tests/support/company';
import { at } from '#tests/support/server';
import { csvRecords, xlsxRecords } from '#tests/support/sheets';
import { download, figure } from '../spreadsheets/steps';
import { button } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

/** She has done one visit of 45 minutes, and is in the middle of the next. */
async function workingNurse({ addNurse, addCustomer, doSession, clock }) {
  const nurse = await addNurse();
  const { sessions } = await addCustomer({
    nurse,
    sessions: [newSession('08:00', { durationMin: 45 }), newSession('10:00')],
  });
  await doSession(nurse, sessions[0]);
  clock.set(at('10:00'));
  await nurse.call('startSession', { params: { id: sessions[1].id } });
  return { nurse, sessions };
}

test('the office closes the month: totals, files, and a nurse’s line down to each session', async ({
  company,
  open,
}) => {
  const { nurse, sessions } = await workingNurse(company);
  const page = await open(company.coordinator, '/coordinator/reports?month=2027-02');
  await expect(page.getByText('Tháng này chưa có ca nào')).toBeVisible();
  await button(page, 'Tháng trước').click();
  await expect(figure(page, 'Giờ làm')).toHaveText('45 phút');
  await expect(page.getByText('T3 05/01: 1 hoàn thành, 1 chưa làm')).toBeAttached();
  await expectAccessible(page);

  const timesheet = await download(page, 'Tải bảng công');
  expect(timesheet.name).toBe('cong-thang-2027-01.xlsx');
  expect((await xlsxRecords(timesheet.bytes))['Từng ca']).toHaveLength(2);
  await button(page, 'Xuất dữ liệu').click();
  expect(csvRecords((await download(page, 'Khách hàng, CSV')).bytes)).toMatchObject([
    { 'Tên mẹ': 'Trần Thu Hà' },
  ]);
  await page.getByText('Các lần tải trước').click();
  await expect(page.getByText('Khách hàng (CSV)')).toContainText('Phạm Thu Hương');
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  await page.getByRole('link', { name: nurse.fullName }).click();
  await page.getByRole('link', { name: 'T3 05/01 · 08:00' }).click();
  await expect(page).toHaveURL(`/coordinator/sessions/${sessions[0].id}`);
});

test('a nurse sees a visit that has not synced apart from her totals, and then within them', async ({
  company,
  open,
}) => {
  const { nurse, sessions } = await workingNurse(company);
  const page = await open(nurse, `/nurse/sessions/${sessions[1].id}/complete`);
  await page.route('**/api/v1/sessions/*/complete', (route) => route.abort());
  await page.getByRole('textbox', { name: 'Thân nhiệt' }).fill('36,8');
  await button(page, 'Lưu và hoàn thành').click();
  await expect(page.getByRole('textbox', { name: 'Thân nhiệt' })).toHaveCount(0);

  await page.goto('/nurse/work');
  await expect(page.getByText('1 ca chờ đồng bộ')).toBeVisible();
  await expect(figure(page, 'Ca hoàn thành')).toHaveText('1');
  await expectAccessible(page);

  await page.route('**/api/v1/me/work*', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Đây là số liệu lúc')).toBeVisible();
  await expect(figure(page, 'Giờ làm')).toHaveText('45 phút');

  await page.unrouteAll();
  await page.clock.fastForward('02:00');
  await expect(figure(page, 'Ca hoàn thành')).toHaveText('2');
  await expect(page.getByText('1 ca chờ đồng bộ')).toHaveCount(0);
});
