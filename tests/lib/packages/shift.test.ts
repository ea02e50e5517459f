import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { shiftSessions, weekdaysOf } from '#lib/packages/shift';
import { addDays, clockOf, DAY, dayOf, HOUR, timeAt, toIso } from '#lib/time/vietnam-time';

const TET = [{ firstDay: '2027-02-05', lastDay: '2027-02-10' }];
const on = (...days) => days.map((day) => ({ startAt: toIso(timeAt(`2027-${day}`, '09:00')) }));
const shifted = (sessions, shift, closures = []) =>
  shiftSessions(sessions, { time: 0, keepWeekdays: false, ...shift }, closures).map((startAt) =>
    dayOf(Date.parse(startAt)).slice(5),
  );
const someSessions = fc
  .uniqueArray(fc.nat(60), { minLength: 1, maxLength: 12 })
  .map((days) => on(...days.sort((a, b) => a - b).map((n) => addDays('2027-01-10', n).slice(5))));

describe('shifting visits by days', () => {
  test('with no closure every visit moves by exactly that many days', () => {
    fc.assert(
      fc.property(someSessions, fc.integer({ min: -30, max: 30 }), (sessions, days) => {
        expect(shiftSessions(sessions, { days, time: HOUR, keepWeekdays: false }, [])).toEqual(
          sessions.map(({ startAt }) => toIso(Date.parse(startAt) + days * DAY + HOUR)),
        );
      }),
    );
  });

  test('they keep their order, and only the chosen first day can fall in a closure', () => {
    const shift = fc.record({ days: fc.integer({ min: 1, max: 30 }), keepWeekdays: fc.boolean() });
    fc.assert(
      fc.property(someSessions, shift, (sessions, shift) => {
        const days = shifted(sessions, shift, TET);
        expect(days).toEqual([...new Set(days)].sort());
        expect(days.slice(1).filter((day) => day >= '02-05' && day <= '02-10')).toEqual([]);
      }),
    );
  });

  test('they step over Tết, and the gap that it left closes when they move away', () => {
    expect(shifted(on('02-01', '02-02', '02-03'), { days: 2 }, TET)).toEqual([
      '02-03',
      '02-04',
      '02-11',
    ]);
    expect(shifted(on('02-03', '02-04', '02-11'), { days: -12 }, TET)).toEqual([
      '01-22',
      '01-23',
      '01-24',
    ]);
  });

  test('a package that rests on Sundays can go on resting on Sundays', () => {
    const fridayToMonday = on('01-08', '01-09', '01-11');
    expect(weekdaysOf(fridayToMonday, [])).toEqual([1, 2, 3, 4, 5, 6]);
    expect(shifted(fridayToMonday, { days: 1, keepWeekdays: true })).toEqual([
      '01-09',
      '01-11',
      '01-12',
    ]);
  });

  test('a package booked before Tết was declared keeps its Sundays free when it moves past it', () => {
    const sessions = on('02-05', '02-06', '02-08', '02-09');

    expect(shifted(sessions, { days: 6, keepWeekdays: true }, TET)).toEqual([
      '02-11',
      '02-12',
      '02-13',
      '02-15',
    ]);
  });

  test('the last visits of such a package rest on Sunday too, though none lay between them', () => {
    const shift = { days: 1, keepWeekdays: true, weekdays: [1, 2, 3, 4, 5, 6] };

    expect(shifted(on('01-08', '01-09'), shift)).toEqual(['01-09', '01-11']);
  });

  test('two visits of one day stay together, and a new time alone changes no day', () => {
    const sessions = ['09:00', '09:45'].map((clock) => ({
      startAt: toIso(timeAt('2027-02-07', clock)),
    }));
    const starts = shiftSessions(sessions, { days: 0, time: -HOUR, keepWeekdays: true }, TET);

    expect(starts.map((startAt) => clockOf(Date.parse(startAt)))).toEqual(['08:00', '08:45']);
    expect(shifted(sessions, { days: 0 }, TET)).toEqual(['02-07', '02-07']);
    expect(shifted(sessions, { days: 5 }, TET)).toEqual(['02-12', '02-12']);
  });
});
