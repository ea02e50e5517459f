import { expect, test } from 'vitest';
import { DISTRICT_1, newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

const on = (day, filter = {}) => ({ query: { firstDay: day, lastDay: day, ...filter } });
const today = (filter) => on('2027-01-05', filter);

/** At 10:15 Lan has one visit done and one late, Yến one to come and one cancelled, and An none. */
async function busyDay() {
  const scene = await company();
  const { coordinator, addNurse, addCustomer, doSession, clock } = scene;
  const lan = await addNurse({ fullName: 'Nguyễn Ngọc Lan' });
  const yen = await addNurse({ fullName: 'Bùi Hải Yến' });
  await addNurse({ fullName: 'Võ Thúy An' });
  const ha = await addCustomer({
    motherName: 'Hà',
    sessions: [newSession('08:00'), newSession('10:00')],
    nurse: lan,
  });
  const chi = await addCustomer({
    motherName: 'Chi',
    district: DISTRICT_1,
    sessions: [newSession('14:00', { service: 'postpartum_care' }), newSession('16:00')],
    nurse: yen,
  });
  await addCustomer({ motherName: 'Mai', sessions: [newSession('09:45')] });
  await coordinator.call('cancelSession', { params: { id: chi.sessions[1].id } });
  await doSession(lan, ha.sessions[0]);
  clock.set(at('10:15'));

  const lanes = async (filter) =>
    (await coordinator.call('listCalendarLanes', today(filter))).items.map((lane) => [
      lane.nurse.fullName.split(' ').at(-1),
      ...lane.visits.map(({ state }) => state),
    ]);
  return { ...scene, lan, yen, lanes };
}

test('every nurse has a lane, by given name, and the day is counted by state', async () => {
  const { coordinator, lanes } = await busyDay();

  expect(await lanes()).toEqual([['An'], ['Lan', 'completed', 'late'], ['Yến', 'scheduled']]);
  expect(await coordinator.call('getCalendarSummary', today())).toEqual({
    counts: { completed: 1, in_progress: 0, scheduled: 2, late: 1, missed: 0, cancelled: 1 },
    unassigned: 1,
    closures: [],
  });
  const secondPage = await coordinator.call('listCalendarLanes', today({ offset: 1, limit: 1 }));
  expect(secondPage).toMatchObject({
    total: 3,
    items: [{ nurse: { fullName: 'Nguyễn Ngọc Lan' } }],
  });
});

test('chosen nurses come first, and the rest keep their order from page to page', async () => {
  const { lanes, lan, yen } = await busyDay();
  const names = async (query) => (await lanes(query)).map(([name]) => name);

  expect(await names({ first: yen.id })).toEqual(['Yến', 'An', 'Lan']);
  expect(await names({ first: `${yen.id},nobody,${lan.id}`, offset: 1 })).toEqual(['Lan', 'An']);
});

test('a filter keeps the matching visits and the nurses who have them', async () => {
  const { coordinator, lanes, lan } = await busyDay();
  const customers = async (filter) =>
    (await coordinator.call('listCalendarVisits', today(filter))).items.map(
      (item) => item.customerName,
    );

  expect(await lanes({ nurseId: lan.id })).toEqual([['Lan', 'completed', 'late']]);
  expect(await lanes({ district: DISTRICT_1 })).toEqual([['Yến', 'scheduled']]);
  expect(await lanes({ service: 'postpartum_care' })).toEqual([['Yến', 'scheduled']]);
  expect(await lanes({ state: 'late' })).toEqual([['Lan', 'late']]);
  expect(await lanes({ state: 'cancelled' })).toEqual([['Yến', 'cancelled']]);
  expect(await lanes({ nurseId: 'none' })).toEqual([]);
  expect(await customers()).toEqual(['Hà', 'Mai', 'Hà', 'Chi']);
  expect(await customers({ from: at('10:45') })).toEqual(['Hà', 'Chi']);
  expect(await customers({ nurseId: 'none' })).toEqual(['Mai']);
  expect(await customers({ state: 'scheduled', service: 'newborn_bath' })).toEqual(['Mai']);
});

test('a deactivated nurse keeps her lane only on days when she has visits', async () => {
  const { coordinator, yen, lanes } = await busyDay();
  await coordinator.call('deactivateNurse', { params: { id: yen.id } });

  expect(await lanes()).toContainEqual(['Yến', 'scheduled']);
  expect((await coordinator.call('listCalendarLanes', on('2027-01-06'))).total).toBe(2);
});

test('a night shift shows on both days and counts on the first', async () => {
  const { coordinator, addNurse, addCustomer } = await company();
  const shift = newSession('2027-01-31 19:00', { durationMin: 720, service: 'elderly_care' });
  await addCustomer({ sessions: [shift], nurse: await addNurse() });

  for (const [day, shown, counted] of [
    ['2027-01-31', 1, 1],
    ['2027-02-01', 1, 0],
    ['2027-02-02', 0, 0],
  ]) {
    const [lane] = (await coordinator.call('listCalendarLanes', on(day))).items;
    expect(lane.visits).toHaveLength(shown);
    expect((await coordinator.call('getCalendarSummary', on(day))).counts.scheduled).toBe(counted);
  }
});

test('lanes for more than a week are refused', async () => {
  const { coordinator } = await company();
  const { body } = await coordinator.attempt('listCalendarLanes', today({ lastDay: '2027-01-12' }));
  expect(body.errors).toEqual([{ field: 'lastDay', code: 'range_too_long' }]);
});
