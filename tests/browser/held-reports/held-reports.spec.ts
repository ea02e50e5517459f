import { randomUUID } from 'node:crypto';
import { newSession } from '#tests/support/company';
import { needingAttention } from '#tests/support/sample-company';
import { at } from '#tests/support/server';
import { button, link, radio } from '../support/controls';
import { expect, expectAccessible, test } from '../support/fixtures';

test('a report whose visit a restore lost is credited once the visit is booked again', async ({
  company,
  open,
}) => {
  const { coordinator } = company;
  const nurse = await company.addNurse();
  const customer = await company.addCustomer();
  company.clock.set(at('10:00'));
  await nurse.call('holdReport', {
    params: { id: randomUUID() },
    body: {
      customerId: customer.id,
      startAt: at('08:00'),
      startedAt: at('08:00'),
      occurredAt: at('09:00'),
      motherNotes: 'Mẹ ổn',
    },
  });
  const { heldReportId } = await needingAttention(coordinator, 'held_report');
  const page = await open(coordinator, `/coordinator/held-reports/${heldReportId}`);
  await link(page, 'Mở khách').click();
  await expect(page).toHaveURL(`/coordinator/customers/${customer.id}`);

  await coordinator.call('addSessions', {
    params: customer,
    body: { sessions: [newSession('08:00')] },
  });
  await page.goBack();
  await radio(page, /T3 05\/01 · 08:00/).click();
  await expectAccessible(page);
  await button(page, 'Duyệt').click();

  await expect(link(page, 'Mở ca đã ghi nhận')).toBeVisible();
  const { items } = await coordinator.call('listSessions', { query: { customerId: customer.id } });
  expect(items).toMatchObject([{ status: 'completed', nurseId: nurse.id, motherNotes: 'Mẹ ổn' }]);
});
