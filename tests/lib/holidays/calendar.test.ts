import { expect, test } from 'vitest';
import { countedDays } from '#lib/holidays/calendar';

const datesOf = (year, choices) =>
  countedDays(year, { proposedFrom: null, days: [], ...choices })
    .map((day) => day.slice(5))
    .join(' ');

test('a year has five days of Tết, Hùng Kings’ day and the fixed dates', () => {
  expect(datesOf(2026)).toBe(
    '01-01 02-16 02-17 02-18 02-19 02-20 04-26 04-30 05-01 09-01 09-02 11-24',
  );
  expect(datesOf(2027)).toBe(
    '01-01 02-05 02-06 02-07 02-08 02-09 04-16 04-30 05-01 09-02 09-03 11-24',
  );
});

test('a year beyond the lunar table keeps the others', () => {
  expect(datesOf(2025)).toBe('01-01 04-30 05-01 09-01 09-02');
});

test('the company’s choices overrule the proposal, which starts after an upgrade', () => {
  const days = [
    { day: '2027-02-06', name: null, counts: true },
    { day: '2027-11-24', name: null, counts: false },
    { day: '2027-12-25', name: 'Giáng sinh', counts: true },
  ];
  expect(datesOf(2027, { days, proposedFrom: '2027-03-01' })).toBe(
    '01-01 02-06 04-16 04-30 05-01 09-02 09-03 12-25',
  );
});
