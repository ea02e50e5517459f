import { expect, onTestFinished, test, vi } from 'vitest';
import { migrations } from '#services/server/database/migrate';
import { newSession } from '#tests/support/company';
import { company } from '#tests/support/fixture';
import { at } from '#tests/support/server';

async function holidaysIn(coordinator, month) {
  const { days } = await coordinator.call('getWorkReport', { query: { month } });
  return days.filter(({ isHoliday }) => isHoliday).map(({ day }) => Number(day.slice(8)));
}

test('Tết counts while the office is open, a closure does not, and the owner moves a day', async () => {
  const { coordinator } = await company();
  const set = (day, counts) =>
    coordinator.call('setHoliday', { params: { day }, body: { counts } });
  await coordinator.call('addClosure', {
    body: { name: 'Du lịch', firstDay: '2027-02-20', lastDay: '2027-02-21' },
  });
  expect(await holidaysIn(coordinator, '2027-02')).toEqual([5, 6, 7, 8, 9]);

  await set('2027-02-10', true);
  const { days } = await set('2027-02-05', false);
  expect(await holidaysIn(coordinator, '2027-02')).toEqual([6, 7, 8, 9, 10]);
  expect(days).toContainEqual({ day: '2027-02-05', occasion: 'tet', name: null, counts: false });
});

test('the upgrade keeps the holidays of past months, and counts the twins of past sessions', async () => {
  const { coordinator, addCustomer, addNurse, doSession, db } = await company();
  const nurse = await addNurse();
  const { sessions } = await addCustomer({
    nurse,
    sessions: [newSession('09:00')],
    otherBabies: [{}],
  });
  await doSession(nurse, sessions[0]);
  const closure = { id: 'tet', name: 'Tết', firstDay: '2026-02-15', lastDay: '2026-02-17' };
  await db.insertInto('closures').values(closure).execute();
  const added =
    'nurseBankAccounts payslips payMonths payMarks payAdjustments payRates holidayProposals holidays';
  for (const table of added.split(' ')) await db.schema.dropTable(table).execute();
  await db.schema.alterTable('sessions').dropColumn('extraBabies').execute();

  vi.setSystemTime(at('07:00'));
  onTestFinished(() => void vi.useRealTimers());
  await migrations['0011-pay'].up(db);

  expect(await holidaysIn(coordinator, '2026-02')).toEqual([15, 16, 17]);
  expect(await holidaysIn(coordinator, '2026-09')).toEqual([2]);
  expect(await holidaysIn(coordinator, '2027-02')).toEqual([5, 6, 7, 8, 9]);
  expect(await db.selectFrom('sessions').select('extraBabies').execute()).toEqual([
    { extraBabies: 1 },
  ]);
});
