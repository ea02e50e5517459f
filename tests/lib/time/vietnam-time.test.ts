import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  clockOf,
  dayOf,
  daysBetween,
  MINUTE,
  overlaps,
  timeAt,
  toIso,
  weekdayOf,
} from '#lib/time/vietnam-time';
import { mondayOf, weekOf } from '#lib/time/week';

const minutes = fc
  .integer({ min: Date.UTC(1980, 0) / MINUTE, max: Date.UTC(2100, 0) / MINUTE })
  .map((minute) => minute * MINUTE);
const inVietnam = new Intl.DateTimeFormat('sv', {
  timeZone: 'Asia/Ho_Chi_Minh',
  dateStyle: 'short',
  timeStyle: 'short',
});

test('days and clock times agree with the time zone database, both ways', () => {
  fc.assert(
    fc.property(minutes, (time) => {
      expect(`${dayOf(time)} ${clockOf(time)}`).toBe(inVietnam.format(time));
      expect(timeAt(dayOf(time), clockOf(time))).toBe(time);
    }),
  );
});

test('every day lies in a week of seven days from Monday', () => {
  fc.assert(
    fc.property(minutes.map(dayOf), fc.integer({ min: -400, max: 400 }), (day, days) => {
      expect(weekOf(day).map(weekdayOf)).toEqual([1, 2, 3, 4, 5, 6, 0]);
      expect(weekOf(day)).toContain(day);
      expect(daysBetween(day, addDays(day, days))).toBe(days);
    }),
  );
});

test('Sunday 23:30 and Monday 06:30 are in different weeks, though both are Sunday in UTC', () => {
  const weeks = ['2027-01-10T16:30:00Z', '2027-01-10T23:30:00Z'].map((time) =>
    mondayOf(dayOf(Date.parse(time))),
  );
  expect(weeks).toEqual(['2027-01-04', '2027-01-11']);
});

test('visits that only touch do not overlap', () => {
  expect(overlaps({ start: 9, end: 10 }, { start: 10, end: 11 })).toBe(false);
  expect(overlaps({ start: 9, end: 11 }, { start: 10, end: 11 })).toBe(true);
});

test('a moment is written as JavaScript writes it', () => {
  const moments = fc.date({ min: new Date('1900'), max: new Date('2201'), noInvalidDate: true });
  fc.assert(
    fc.property(moments, (date) => void expect(toIso(date.getTime())).toBe(date.toISOString())),
    { numRuns: 3_000 },
  );
});
