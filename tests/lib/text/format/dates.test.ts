import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatDay,
  formatDayTime,
  formatDuration,
  formatNearDay,
  formatSpan,
  formatWeekdays,
} from '#lib/text/format/dates';
import { clockOf, dayOf } from '#lib/time/vietnam-time';

test.each([
  ['short', 'T6 08/01', 'Fri 8 Jan'],
  ['long', 'Thứ Sáu 08/01', 'Friday 8 Jan'],
  ['date', '08/01/2027', '8 Jan 2027'],
  ['month', 'Tháng 1/2027', 'January 2027'],
])('a day in the %s style', (style, vi, en) => {
  expect(formatDay('2027-01-08', 'vi', style)).toBe(vi);
  expect(formatDay('2027-01-08', 'en', style)).toBe(en);
});

test('every moment since 1976 shows on the day and at the time that the rules count it', () => {
  fc.assert(
    fc.property(fc.integer({ min: Date.parse('1976-01-01'), max: 4e12 }), (time) => {
      const date = dayOf(time).split('-').reverse().join('/');
      expect(formatDayTime(time, 'vi', 'date')).toBe(`${date} · ${clockOf(time)}`);
    }),
  );
  expect(formatDayTime('2027-01-10T17:30:00.000Z', 'vi')).toBe('T2 11/01 · 00:30');
});

test('a night shift reads from evening to morning', () => {
  expect(formatSpan({ startAt: '2027-01-31T12:00:00.000Z', durationMin: 720 })).toBe('19:00–07:00');
});

test('the days around today have names', () => {
  const days = ['03', '04', '05', '06', '07'].map((day) =>
    formatNearDay(`2027-01-${day}`, '2027-01-05', 'vi'),
  );
  expect(days).toEqual(['CN 03/01', 'Hôm qua', 'Hôm nay', 'Ngày mai', 'T5 07/01']);
});

test.each([
  [45, '45 phút'],
  [59.7, '1 giờ'],
  [90, '1 giờ 30 phút'],
])('%d minutes read as %s', (minutes, text) => {
  expect(formatDuration(minutes, 'vi')).toBe(text);
});

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'hằng ngày'],
  [[6, 5, 4, 3, 2, 1], 'T2–T7'],
  [[1, 3, 5], 'T2, T4, T6'],
  [[0, 6], 'T7, CN'],
  [[0, 1, 2, 3, 5], 'T2–T4, T6, CN'],
  [[], ''],
])('the weekdays %j read as "%s"', (weekdays, text) => {
  expect(formatWeekdays(weekdays, 'vi')).toBe(text);
});

test('a day of another year shows its year, once', () => {
  const today = '2027-01-05';
  expect(formatDay('2026-12-31', 'vi', 'short', today)).toBe('T5 31/12/2026');
  expect(formatDay('2026-12-31', 'en', 'full', today)).toBe('Thursday 31 Dec 2026');
  expect(formatDay('2026-12-31T17:00:00Z', 'vi', 'short', today)).toBe('T6 01/01');
  expect(formatNearDay('2028-01-05', today, 'en')).toBe('Wed 5 Jan 2028');
});
