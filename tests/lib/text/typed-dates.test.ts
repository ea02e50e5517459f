import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseTypedDay, parseTypedTime } from '#lib/text/typed-dates';
import { addDays } from '#lib/time/vietnam-time';

const TODAY = '2027-01-05';

test.each([
  ['06/01/2027', '2027-01-06'],
  ['6.1.27', '2027-01-06'],
  ['6,1', '2027-01-06'],
  [' 6-1- ', '2027-01-06'],
  ['0601', '2027-01-06'],
  ['060127', '2027-01-06'],
  ['2027-01-06', '2027-01-06'],
  ['28/12', '2026-12-28'],
  ['15/3/95', '1995-03-15'],
  ['29/2', '2028-02-29'],
  ['29/02/2027', undefined],
  ['01/13/2027', undefined],
  ['6/1/202', undefined],
  ['6', undefined],
  ['', undefined],
])('the day typed as "%s" is %s', (text, day) => {
  expect(parseTypedDay(text, TODAY)).toBe(day);
});

test('a day without its year is not after the latest allowed, as for a birth', () => {
  expect(parseTypedDay('20/1', TODAY, TODAY)).toBe('2026-01-20');
  expect(parseTypedDay('20/1/2027', TODAY, TODAY)).toBe('2027-01-20');
});

test('any day is read back from how it is shown, with or without slashes', () => {
  const days = fc.integer({ min: -9_000, max: 3_000 }).map((count) => addDays(TODAY, count));
  const readBack = fc.property(days, fc.constantFrom('/', ''), (day, separator) => {
    expect(parseTypedDay(day.split('-').reverse().join(separator), TODAY)).toBe(day);
  });
  fc.assert(readBack);
});

test.each([
  ['09:30', '09:30'],
  ['9h30', '09:30'],
  ['9g', '09:00'],
  ['9,30', '09:30'],
  ['930', '09:30'],
  ['1430', '14:30'],
  ['14', '14:00'],
  ['0', '00:00'],
  ['24:00', undefined],
  ['9:60', undefined],
  ['9:3', undefined],
  ['2 PM', undefined],
  ['', undefined],
])('the time typed as "%s" is %s', (text, time) => {
  expect(parseTypedTime(text)).toBe(time);
});
