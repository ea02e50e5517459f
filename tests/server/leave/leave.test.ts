import { expect, test } from 'vitest';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

const sick = (firstDay, lastDay = firstDay, fields = {}) => ({
  body: { kind: 'sick', firstDay, lastDay, ...fields },
});
const daysOf = async (person, query) =>
  (await person.call('listLeave', { query })).items.map((leave) => [leave.firstDay, leave.lastDay]);

test('a nurse reports a sick day: her visits on it are counted and none is changed', async () => {
  const { coordinator, addNurse, addCustomer } = await company();
  const nurse = await addNurse();
  const sessions = [
    newSession('2027-01-05 23:00', { durationMin: 120 }),
    newSession('2027-01-06 01:00'),
    newSession('2027-01-06 23:55', { durationMin: 5 }),
    newSession('2027-01-07 00:00'),
  ];
  const customer = await addCustomer({ sessions, nurse });

  const leave = await nurse.call('addLeave', sick('2027-01-06', '2027-01-06', { note: ' Sốt ' }));

  expect(leave).toMatchObject({ nurseId: nurse.id, note: 'Sốt', affectedVisits: 3 });
  const after = await coordinator.call('listSessions', { query: { customerId: customer.id } });
  expect(after.items).toEqual(customer.sessions);
});

test('a nurse sees, adds and takes back only her own leave', async () => {
  const { coordinator, addNurse } = await company();
  const [nurse, colleague] = [await addNurse(), await addNurse()];
  const hers = { nurseId: nurse.id };
  const { id } = await coordinator.call('addLeave', sick('2027-01-06', '2027-01-07', hers));

  expect(await daysOf(nurse)).toEqual([['2027-01-06', '2027-01-07']]);
  expect(await daysOf(colleague, hers)).toEqual([]);
  expect((await colleague.attempt('removeLeave', { params: { id } })).status).toBe(404);
  expect((await colleague.attempt('addLeave', sick('2027-01-08', '2027-01-08', hers))).status).toBe(
    403,
  );
  await nurse.call('removeLeave', { params: { id } });
  expect(await daysOf(coordinator)).toEqual([]);
});

test('the same illness reported twice at once, then for one more day, is one leave', async () => {
  const { coordinator, addNurse } = await company();
  const nurse = await addNurse();
  await Promise.all([
    nurse.call('addLeave', sick('2027-01-05')),
    coordinator.call('addLeave', sick('2027-01-05', '2027-01-05', { nurseId: nurse.id })),
  ]);
  await nurse.call('addLeave', sick('2027-01-06'));

  expect(await daysOf(nurse)).toEqual([['2027-01-05', '2027-01-06']]);
});

test('a nurse who comes back early keeps the days that she took on record', async () => {
  const { coordinator, addNurse, clock } = await company();
  const nurse = await addNurse();
  const { id } = await nurse.call('addLeave', sick('2027-01-05', '2027-01-09'));
  clock.set(at('2027-01-07 06:00'));
  await nurse.call('removeLeave', { params: { id } });

  expect(await daysOf(nurse)).toEqual([]);
  const query = { firstDay: '2027-01-04', lastDay: '2027-01-10' };
  const [lane] = (await coordinator.call('listCalendarLanes', { query })).items;
  expect(lane.leave).toMatchObject([{ firstDay: '2027-01-05', lastDay: '2027-01-06' }]);
});

test('impossible leave is refused, naming the field', async () => {
  const { coordinator, addNurse } = await company();
  const nurse = await addNurse();
  const errorOf = async (person, request) =>
    (await person.attempt('addLeave', request)).body.errors;

  expect(await errorOf(nurse, sick('2027-01-04'))).toEqual([
    { field: 'firstDay', code: 'in_past' },
  ]);
  expect(await errorOf(nurse, sick('2027-01-07', '2027-01-06'))).toEqual([
    { field: 'lastDay', code: 'range_order' },
  ]);
  expect(await errorOf(nurse, sick('2027-01-07', '2037-01-07'))).toEqual([
    { field: 'lastDay', code: 'range_too_long' },
  ]);
  expect(await errorOf(coordinator, sick('2027-01-07'))).toEqual([
    { field: 'nurseId', code: 'required' },
  ]);
  expect(
    await errorOf(coordinator, sick('2027-01-07', '2027-01-07', { nurseId: coordinator.id })),
  ).toEqual([{ field: 'nurseId', code: 'unknown_nurse' }]);
});
