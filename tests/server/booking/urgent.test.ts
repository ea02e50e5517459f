import { expect, test } from 'vitest';
import { DISTRICT_3, DISTRICT_7, newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

const service = 'duct_clearing';
const place = { district: DISTRICT_3 };
const customer = {
  motherName: 'Lê Mai',
  phone: '0912345678',
  address: '7 Kỳ Đồng',
  service,
  ...place,
};

async function desk() {
  const world = await company({ now: at('10:00') });
  const { call } = world.coordinator;
  return {
    ...world,
    addNurse: (fields) => world.addNurse({ skills: [service, 'newborn_bath'], ...fields }),
    arrivals: async () =>
      (await call('listArrivals', { body: { place, service, durationMin: 60 } })).items,
    book: (startAt, nurseId, caller = { customer }) =>
      world.coordinator.attempt('bookUrgentCall', {
        body: { ...caller, session: { service, startAt, durationMin: 60 }, nurseId },
      }),
  };
}

test('nurses are listed by when they can be there and stay, those from other districts last', async () => {
  const { coordinator, addNurse, addCustomer, arrivals } = await desk();
  const [free, busy, squeezed] = [await addNurse(), await addNurse(), await addNurse()];
  const afternoons = await addNurse({ availableHours: { from: '13:00', until: '18:00' } });
  const outsider = await addNurse({ districts: [DISTRICT_7] });
  await addCustomer({ nurse: busy, sessions: [newSession('09:45')] });
  await addCustomer({ nurse: squeezed, sessions: [newSession('11:00')] });
  await addNurse({ skills: ['newborn_bath'] });
  const leave = { kind: 'sick', firstDay: '2027-01-05', lastDay: '2027-01-05' };
  await coordinator.call('addLeave', { body: { ...leave, nurseId: (await addNurse()).id } });

  expect(await arrivals()).toMatchObject([
    { nurseId: free.id, arriveAt: at('10:15'), busyUntil: null },
    { nurseId: busy.id, arriveAt: at('10:50'), busyUntil: at('10:45') },
    { nurseId: squeezed.id, arriveAt: at('12:05') },
    { nurseId: afternoons.id, arriveAt: at('13:00') },
    { nurseId: outsider.id, outsideDistricts: true },
  ]);
});

test('a call makes the customer and her session together, or neither', async () => {
  const { coordinator, addNurse, arrivals, book } = await desk();
  const nurse = await addNurse();
  const [{ arriveAt }] = await arrivals();

  expect((await book(arriveAt, nurse.id)).body).toMatchObject({
    nurseId: nurse.id,
    visitsTotal: 1,
  });
  expect((await book(arriveAt, nurse.id)).body.code).toBe('overlap');
  expect((await coordinator.call('listCustomers')).items).toHaveLength(1);
});

test('an urgent offer stands above newer ones, for as long as its session is on it', async () => {
  const { coordinator, clock, addNurse, addCustomer, book } = await desk();
  const nurse = await addNurse();
  const known = await addCustomer({ sessions: [newSession('2027-01-08 09:00')], publish: true });
  clock.advance(1_000);
  await addCustomer({ sessions: [newSession('2027-01-09 09:00')], publish: true });
  const offers = async () => (await nurse.call('listOffers')).items;

  await book(at('11:00'), null, { customerId: known.id });
  expect(await offers()).toMatchObject([{ customerId: known.id, urgent: true }, { urgent: false }]);

  const { items } = await coordinator.call('listSessions', { query: { customerId: known.id } });
  await coordinator.call('assignSession', { params: items[0], body: { nurseId: nurse.id } });
  expect(await offers()).toMatchObject([
    { urgent: false },
    { customerId: known.id, urgent: false },
  ]);
});

test('a call needs a customer, and only one', async () => {
  const { addCustomer, book } = await desk();
  const both = { customer, customerId: (await addCustomer()).id };

  expect((await book(at('11:00'), null, {})).status).toBe(422);
  expect((await book(at('11:00'), null, both)).status).toBe(422);
});

test('an urgent session is charged at its service’s price', async () => {
  const { coordinator, book } = await desk();
  const prices = [{ service, price: 350_000, per: 'session' }];
  await coordinator.call('setPrices', { body: { prices } });

  const { body: params } = await book(at('11:00'), null);
  expect((await coordinator.call('listPackages', { params })).items).toMatchObject([
    { price: 350_000 },
  ]);
});
