import { expect, test } from 'vitest';
import { DAY } from '#lib/time/vietnam-time';
import { eraseClosedEnquiries } from '#services/server/privacy/erase-enquiries';
import { DISTRICT_3 } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

const caller = { motherName: 'Đặng Thị Huệ', phone: '+84 91 234 5678' };
const customer = { ...caller, address: '7 Kỳ Đồng', district: DISTRICT_3, service: 'newborn_bath' };

async function companyWithEnquiry(fields) {
  const world = await company();
  const { call } = world.coordinator;
  return {
    ...world,
    enquiry: await call('addEnquiry', { body: { ...caller, ...fields } }),
    listed: async (query) => (await call('listEnquiries', { query })).items,
    onToday: async () => (await call('listAttention')).items.map(({ kind }) => kind),
  };
}

test('a name and a phone are enough, and the enquiry is on Today at once', async () => {
  const { enquiry, listed, onToday } = await companyWithEnquiry();

  expect(enquiry).toMatchObject({ phone: '0912345678', dueDate: null, callBackOn: null });
  expect(await onToday()).toEqual(['call_back']);
  expect(await listed({ q: 'hue dang' })).toEqual([enquiry]);
  expect(await listed({ q: '345678' })).toEqual([enquiry]);
  expect(await listed({ q: 'lan' })).toEqual([]);
});

test('an enquiry comes up on its call-back day in Vietnam, and stays until it is put off', async () => {
  const { coordinator, clock, enquiry, onToday } = await companyWithEnquiry({
    callBackOn: '2027-01-07',
  });

  clock.set(at('2027-01-06 23:59'));
  expect(await onToday()).toEqual([]);
  clock.set(at('2027-01-07 00:00'));
  expect(await onToday()).toEqual(['call_back']);
  clock.set(at('2027-01-09 08:00'));
  expect(await onToday()).toEqual(['call_back']);

  await coordinator.call('updateEnquiry', { params: enquiry, body: { callBackOn: '2027-01-10' } });
  expect(await onToday()).toEqual([]);
});

test('an enquiry becomes one customer, and its note stays with the office', async () => {
  const { coordinator, enquiry, listed, onToday } = await companyWithEnquiry({
    note: 'Hỏi giá nhiều nơi',
    source: 'zalo',
  });
  const request = { params: enquiry, body: customer };

  const made = await coordinator.call('convertEnquiry', request);

  expect(made).toMatchObject({ motherName: caller.motherName, notes: '' });
  expect([await listed({ status: 'any' }), await onToday()]).toEqual([[], []]);
  const { items: log } = await coordinator.call('listCustomerLog', { params: made });
  expect(log).toMatchObject([{ text: 'Hỏi giá nhiều nơi' }]);
  expect((await coordinator.attempt('convertEnquiry', request)).status).toBe(404);
  expect((await coordinator.call('listCustomers')).items).toHaveLength(1);
});

test('an enquiry stays if its customer is refused', async () => {
  const { coordinator, enquiry, listed } = await companyWithEnquiry();
  const body = { ...customer, district: '001' };

  expect((await coordinator.attempt('convertEnquiry', { params: enquiry, body })).status).toBe(422);
  expect(await listed()).toEqual([enquiry]);
});

test('a closed enquiry leaves Today, and is erased 90 days later unless it is reopened', async () => {
  const { coordinator, clock, services, db, enquiry, listed, onToday } = await companyWithEnquiry();
  const reopened = await coordinator.call('addEnquiry', { body: caller });
  for (const params of [enquiry, reopened])
    await coordinator.call('closeEnquiry', { params, body: { reason: 'Giá cao' } });
  expect([await listed(), await onToday()]).toEqual([[], []]);
  expect(await listed({ status: 'closed' })).toMatchObject([{ closeReason: 'Giá cao' }, {}]);
  await coordinator.call('reopenEnquiry', { params: reopened });
  const keptAfter = async (ms) => {
    clock.advance(ms);
    await eraseClosedEnquiries.run(services);
    return db.selectFrom('enquiries').select('id').execute();
  };

  expect(await keptAfter(90 * DAY - 1)).toHaveLength(2);
  expect(await keptAfter(1)).toEqual([{ id: reopened.id }]);
});

test('erasing a customer also erases the closed enquiries of her number', async () => {
  const { coordinator, addCustomer, enquiry, listed } = await companyWithEnquiry();
  await coordinator.call('closeEnquiry', { params: enquiry, body: { reason: 'Giá cao' } });

  await coordinator.call('eraseFamily', { params: await addCustomer(caller) });
  expect(await listed({ status: 'any' })).toEqual([]);
});
