import type { Page } from '@playwright/test';
import { applicationDeskMessages } from '#shared/messages/applications/review';
import { todayMessages } from '#shared/messages/attention/today';
import { previewMessages as changeReviewMessages } from '#shared/messages/booking/preview';
import { customerPageMessages } from '#shared/messages/customers/page';
import { importMessages } from '#shared/messages/imports/imports';
import { leaveMessages } from '#shared/messages/leave/leave';
import { proposalMessages } from '#shared/messages/planner/proposal';
import { workMessages } from '#shared/messages/work/work';
import { needingAttention } from '#tests/support/sample-company';
import { shoot, type Studio, tap } from './studio';

/** A list as an office types it, with one phone number cut short. */
const SHEET = `Tên mẹ,SĐT,Địa chỉ,Quận,Dịch vụ,Số buổi,Ngày bắt đầu,Giờ
Lê Minh Anh,0900 060 001,5 Lê Lợi,Q1,Tắm bé,10,08/01/2027,8h30
Võ Kim Chi,900060002,7 Nguyễn Du,Quận 3,tắm bé,15,09/01/2027,14:00
Đỗ Mỹ Linh,0900 06,9 Quang Trung,Gò Vấp,Chăm mẹ,5,09/01/2027,9h
Trần Thu Hà,0900060004,12 Đường Số 1,Q.7,Chăm mẹ,20,11/01/2027,15h`;

export async function coordinatorScreens(studio: Studio): Promise<Record<string, Buffer>> {
  const page = await studio.open('coordinator', '/coordinator/today');
  await page.locator('app-session-block').first().waitFor();
  const today = await shoot(page, todayMessages[studio.language].actions.acknowledge);

  // The fever's banner would stay on top of every other picture.
  const { coordinator } = studio.people;
  const { alert, customer } = await needingAttention(coordinator, 'urgent_alert');
  await coordinator.call('acknowledgeAlert', { params: alert, body: { note: 'Đã gọi gia đình.' } });
  await page.goto(`/coordinator/customers/${customer.id}`);
  await page.locator('canvas').first().waitFor();
  const booked = await shoot(page, customerPageMessages[studio.language].sendSchedule);

  return {
    today,
    family: booked,
    ...(await scheduling(page, studio)),
    ...(await office(page, studio)),
  };
}

async function scheduling(
  page: Page,
  { language, people }: Studio,
): Promise<Record<string, Buffer>> {
  await page.goto('/coordinator/today');
  await tap(page, leaveMessages[language].findCover);
  const cover = await shoot(page, proposalMessages[language].onlyProposal);

  const { items } = await people.coordinator.call('listCustomers', { query: { status: 'open' } });
  const unbooked = items.find(({ visitsTotal }) => visitsTotal === 0);
  await page.goto(`/coordinator/customers/${unbooked.id}`);
  await tap(page, customerPageMessages[language].book);
  return { cover, booking: await shoot(page, changeReviewMessages[language].clear) };
}

async function office(page: Page, { language, people }: Studio): Promise<Record<string, Buffer>> {
  const { applicationId } = await needingAttention(people.coordinator, 'new_application');
  await page.goto(`/coordinator/applications/${applicationId}`);
  await page.locator('app-photo img').waitFor();
  const application = await shoot(page, applicationDeskMessages[language].progress);

  await page.goto('/coordinator/imports');
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'khach-hang.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET) });
  const sheet = await shoot(page, importMessages[language].sample);

  await page.goto('/coordinator/reports?month=2026-12');
  return { application, import: sheet, month: await shoot(page, workMessages[language].byService) };
}
