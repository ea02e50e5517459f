import { expect, test } from 'vitest';
import { besideOtherRows, toDraft, totalsOf, withRefusal } from '#lib/planner/draft';
import { timeAt, toIso } from '#lib/time/vietnam-time';
import { district3, MONDAY } from './samples';

const at = (clock) => toIso(timeAt(MONDAY, clock));
const row = (customerId, clock, fields) => ({
  customerId,
  point: district3,
  visits: [{ sessionId: `${customerId} visit`, startAt: at(clock), durationMin: 60 }],
  ...fields,
});
const rows = toDraft({
  assignments: [
    row('Hoa', '09:00', { nurseId: 'Lan', addedKm: 2 }),
    row('Thu', '08:30', { nurseId: 'Mai', addedKm: 3.5 }),
  ],
  unplaced: [row('Kim', '09:30', { reason: 'nurses_given_to_others' })],
});

test('a nurse’s other rows in the proposal count against giving her this one', () => {
  const obstaclesFor = (index, nurseId, draft = rows) =>
    besideOtherRows(draft[index], draft)({ nurseId, obstacles: [] }).obstacles;
  expect(obstaclesFor(0, 'Lan')).toEqual([{ code: 'overlap', at: at('09:30') }]);
  expect(obstaclesFor(0, 'Mai')).toEqual([{ code: 'ride', at: at('09:30') }]);
  expect(obstaclesFor(1, 'Lan')).toEqual([]);
  expect(obstaclesFor(0, 'Lan', rows.with(1, { ...rows[1], included: false }))).toEqual([]);
});

test('rows that a refusal names leave the totals, and the rest stay', () => {
  expect(totalsOf(rows)).toMatchObject({ sessions: 3, covered: 2, nurses: 2, km: 5.5 });
  for (const problem of [{ staleIds: ['Hoa'] }, { clashes: [{ sessionId: 'Hoa visit' }] }]) {
    const after = withRefusal(rows, problem);
    expect(after.map(({ stale }) => stale)).toEqual([false, true, false]);
    expect(totalsOf(after)).toMatchObject({ sessions: 3, covered: 1, nurses: 1, km: 3.5 });
  }
});
