import { expect, test } from 'vitest';
import { CU_CHI, DISTRICT_3, newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { dailyBaths } from '#tests/support/packages';
import { at } from '#tests/support/server';

const named = ({ customerId, visits, stamp }) => ({
  customerId,
  stamp,
  sessionIds: visits.map(({ sessionId }) => sessionId),
});
const accepting = (row, nurse, obstacles = []) => ({ ...named(row), nurseId: nurse.id, obstacles });

test('cover is stale once the leave is taken back, but not when it grows', async () => {
  const { coordinator, addNurse, addCustomer } = await company();
  const [lan, mai] = [await addNurse(), await addNurse()];
  await addCustomer({ nurse: lan, sessions: dailyBaths('2027-01-06', 2) });
  const days = { nurseId: lan.id, firstDay: '2027-01-06', lastDay: '2027-01-07' };
  const takeLeave = (lastDay) =>
    coordinator.call('addLeave', { body: { ...days, lastDay, kind: 'sick' } });
  const leave = await takeLeave('2027-01-06');
  const [row] = (await coordinator.call('proposeCover', { body: days })).assignments;
  const body = { assignments: [accepting(row, mai)] };

  await coordinator.call('removeLeave', { params: leave });
  expect((await coordinator.attempt('acceptPlan', { body })).body.code).toBe('stale');
  const refresh = { body: { rows: [named(row)], nurseId: lan.id } };
  expect(await coordinator.call('refreshPlanRows', refresh)).toEqual({ rows: [null] });

  await takeLeave('2027-01-07');
  expect((await coordinator.attempt('acceptPlan', { body })).status).toBe(204);
});

test('a stale row can be refreshed and given to someone else', async () => {
  const { coordinator, addNurse, addCustomer } = await company();
  const [, mai] = [await addNurse(), await addNurse()];
  const { sessions } = await addCustomer({ sessions: [newSession('2027-01-06 09:00')] });
  const [row] = (await coordinator.call('proposeFill', { body: {} })).assignments;
  const startAt = at('2027-01-06 14:00');
  await coordinator.call('moveSession', { params: sessions[0], body: { startAt } });

  const { rows } = await coordinator.call('refreshPlanRows', { body: { rows: [named(row)] } });
  expect(rows).toMatchObject([{ visits: [{ startAt }] }]);
  const accept = async (one) =>
    (await coordinator.attempt('acceptPlan', { body: { assignments: [accepting(one, mai)] } }))
      .status;
  expect([await accept(row), await accept(rows[0])]).toEqual([409, 204]);
});

test('two rows that leave one nurse no time to ride need the warning to have been seen', async () => {
  const { coordinator, addNurse, addCustomer } = await company();
  const lan = await addNurse({ districts: [DISTRICT_3, CU_CHI] });
  await addCustomer({ sessions: [newSession('2027-01-06 09:00')] });
  await addCustomer({ sessions: [newSession('2027-01-06 10:00')], district: CU_CHI });
  const { assignments, unplaced } = await coordinator.call('proposeFill', { body: {} });
  const accept = async (seen) => {
    const rows = [...assignments, ...unplaced].map((row) => accepting(row, lan, seen));
    return (await coordinator.attempt('acceptPlan', { body: { assignments: rows } })).status;
  };

  expect([await accept([]), await accept(['ride'])]).toEqual([409, 204]);
});
