import { expect, test } from 'vitest';
import { rhythmOf } from '#lib/offers/rhythm';
import { session, time } from '../agenda/samples';

const on = (dates, clock) => dates.map((date) => session(time(clock, date)));

test('days in a row are daily, and days with gaps name their weekdays', () => {
  expect(rhythmOf(on([5, 6, 7], '09:00')).weekdays).toHaveLength(7);
  expect(rhythmOf(on([4, 6, 8, 11], '09:00')).weekdays).toEqual([1, 3, 5]);
  expect(rhythmOf(on([5, 6], '09:00')).weekdays).toEqual([]);
});

test('times of day are named only if every day has the same ones', () => {
  const twiceDaily = [5, 6].flatMap((date) => [...on([date], '09:00'), ...on([date], '09:45')]);
  expect(rhythmOf(twiceDaily).clocks).toEqual(['09:00', '09:45']);
  expect(rhythmOf([...on([5, 6], '09:00'), ...on([7], '15:00')]).clocks).toEqual([]);
});
