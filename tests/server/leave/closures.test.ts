import { expect, test } from 'vitest';
import { expandPackage } from '#lib/packages/expand';
import { dayOf } from '#lib/time/vietnam-time';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

const tet = { name: 'Tết Đinh Mùi', firstDay: '2027-02-05', lastDay: '2027-02-10' };
const tenBaths = {
  service: 'newborn_bath',
  firstDay: '2027-02-01',
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  clock: '09:00',
  durationMin: 45,
  count: 10,
};
const datesOf = (sessions) =>
  sessions.map(({ startAt }) => Number(dayOf(Date.parse(startAt)).slice(8)));

test('ten daily baths from 1 February skip a closure of 5–10 February', async () => {
  const { coordinator } = await company();
  await coordinator.call('addClosure', { body: tet });
  const closures = await coordinator.call('listClosures');

  expect(datesOf(expandPackage(tenBaths, closures.items))).toEqual([
    1, 2, 3, 4, 11, 12, 13, 14, 15, 16,
  ]);
});

test('visits already booked in a closure are listed until each is moved, cancelled or kept', async () => {
  const { coordinator, addNurse, addCustomer } = await company();
  const customer = await addCustomer({
    sessions: expandPackage(tenBaths),
    nurse: await addNurse(),
  });
  const closure = await coordinator.call('addClosure', { body: tet });
  const params = { id: closure.id };
  const listed = async () =>
    (await coordinator.call('listClosureFamilies', { params })).items.flatMap(
      ({ visits: sessions }) => sessions,
    );
  const onToday = async () => (await coordinator.call('listAttention')).items;

  expect(closure.affectedVisits).toBe(6);
  expect(datesOf(await listed())).toEqual([5, 6, 7, 8, 9, 10]);
  const sessions = await coordinator.call('listSessions', { query: { customerId: customer.id } });
  expect(sessions.items).toEqual(customer.sessions);
  expect(await onToday()).toMatchObject([{ kind: 'closure', visits: 6, closure: tet }]);

  const [moved, cancelled, ...kept] = await listed();
  const { startAt } = newSession('2027-02-11 09:00');
  await coordinator.call('moveSession', { params: { id: moved.id }, body: { startAt } });
  await coordinator.call('cancelSession', { params: { id: cancelled.id } });
  expect(datesOf(await listed())).toEqual([7, 8, 9, 10]);
  const body = { sessionIds: kept.map(({ id }) => id) };
  await coordinator.call('keepClosureVisits', { params, body });
  expect(await coordinator.call('keepClosureVisits', { params, body })).toMatchObject({
    affectedVisits: 0,
  });
  expect(await onToday()).toEqual([]);

  await coordinator.call('removeClosure', { params });
  expect((await coordinator.call('listClosures')).items).toEqual([]);
});

test('a closure that overlaps another, runs backwards or is over is refused', async () => {
  const { coordinator } = await company();
  const add = async (fields) =>
    (await coordinator.attempt('addClosure', { body: { ...tet, ...fields } })).body;
  const together = await Promise.all([
    add({}),
    add({ firstDay: '2027-02-10', lastDay: '2027-02-12' }),
  ]);

  expect(together.filter((answer) => answer.code === 'duplicate')).toHaveLength(1);
  expect((await add({ lastDay: '2027-02-04' })).errors).toEqual([
    { field: 'lastDay', code: 'range_order' },
  ]);
  expect((await add({ firstDay: '2026-02-05', lastDay: '2026-02-10' })).errors).toEqual([
    { field: 'lastDay', code: 'in_past' },
  ]);
});

test('a closure can be edited and ended early, and keeps the days that have passed', async () => {
  const { coordinator, clock } = await company();
  const params = await coordinator.call('addClosure', { body: tet });
  const later = { name: 'Giỗ Tổ', firstDay: '2027-02-15', lastDay: '2027-02-15' };
  await coordinator.call('addClosure', { body: later });
  const edit = async (body) => (await coordinator.attempt('updateClosure', { params, body })).body;

  expect(await edit({ name: 'Tết', firstDay: '2027-02-04' })).toMatchObject({
    name: 'Tết',
    firstDay: '2027-02-04',
  });
  expect((await edit({ lastDay: '2027-02-15' })).code).toBe('duplicate');
  // A token that goes unused for 30 days expires.
  clock.set(at('2027-02-01 08:00'));
  await coordinator.call('getMe');
  clock.set(at('2027-02-08 08:00'));
  expect((await edit({ firstDay: '2027-02-08' })).errors).toEqual([
    { field: 'firstDay', code: 'in_past' },
  ]);
  expect((await edit({ lastDay: '2027-02-06' })).errors).toEqual([
    { field: 'lastDay', code: 'in_past' },
  ]);

  await coordinator.call('removeClosure', { params });
  expect(await coordinator.call('getClosure', { params })).toMatchObject({
    firstDay: '2027-02-04',
    lastDay: '2027-02-07',
  });
});

test('a night shift that runs into a closure waits for a decision', async () => {
  const { coordinator, addCustomer } = await company();
  await addCustomer({ sessions: [newSession('2027-02-04 19:00', { durationMin: 720 })] });

  expect((await coordinator.call('addClosure', { body: tet })).affectedVisits).toBe(1);
});
