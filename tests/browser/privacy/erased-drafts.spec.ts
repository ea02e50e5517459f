import { DAY, MINUTE } from '#lib/time/vietnam-time';
import { sessionUnderWay } from '../agenda/steps';
import { box } from '../support/controls';
import { expect, test } from '../support/fixtures';

const storedOn = (page) => () => page.evaluate(() => JSON.stringify(localStorage));

test('unsaved forms about a family leave the nurse’s phone and a colleague’s desk when it is erased', async ({
  company,
  open,
  setTime,
}) => {
  const { coordinator } = company;
  const { nurse, customer, address } = await sessionUnderWay(company);
  const other = await company.addCustomer({ motherName: 'Lê Minh Anh' });
  const phone = await open(nurse, `${address}/complete`);
  await box(phone, 'Cân nặng').fill('3 456');
  await expect.poll(storedOn(phone)).toContain('3 456');
  const desk = await open(await company.addCoordinator(), '/');
  for (const { id, motherName } of [customer, other]) {
    await desk.goto(`/coordinator/customers/${id}/edit`);
    await expect(desk.getByLabel('Họ tên mẹ')).toHaveValue(motherName);
    await desk.getByLabel('Họ tên mẹ').fill(`Chị ${motherName}`);
    await expect.poll(storedOn(desk)).toContain(`Chị ${motherName}`);
  }

  const body = { status: 'missed', reason: 'Gia đình xin dừng' };
  await coordinator.call('recordSession', { params: customer.sessions[0], body });
  await coordinator.call('cancelCustomer', { params: customer });
  await coordinator.call('eraseFamily', { params: customer });
  await setTime(company.clock.now() + MINUTE);

  await expect.poll(storedOn(phone)).not.toContain('3 456');
  await expect.poll(storedOn(desk)).not.toContain(customer.motherName);
  expect(await storedOn(desk)()).toContain('Chị Lê Minh Anh');
});

test('a draft stays while its visit is open, however old, and goes once that has been closed', async ({
  company,
  open,
  setTime,
}) => {
  const { nurse, customer, address } = await sessionUnderWay(company);
  company.clock.advance(25 * DAY);
  const phone = await open(nurse, `${address}/complete`);
  await box(phone, 'Cân nặng').fill('3 456');
  await expect.poll(storedOn(phone)).toContain('3 456');
  await phone.reload();
  await expect(box(phone, 'Cân nặng')).toHaveValue('3 456');

  const body = { status: 'missed', reason: 'Gia đình xin dừng' };
  await company.coordinator.call('recordSession', { params: customer.sessions[0], body });
  await company.coordinator.call('cancelCustomer', { params: customer });
  await company.coordinator.call('eraseFamily', { params: customer });
  await setTime(company.clock.now() + MINUTE);

  await expect.poll(storedOn(phone)).not.toContain('3 456');
});
