import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { movePastClosure } from '#lib/booking/past-closure';
import { expandPackage } from '#lib/packages/expand';
import { reschedule } from '#lib/packages/reschedule';
import { startOf } from '#lib/packages/typed-package';
import { addDays, DAY, HOUR, toIso } from '#lib/time/vietnam-time';
import { packageOn, session } from '../booking/samples';

const TET = [{ firstDay: '2027-02-05', lastDay: '2027-02-10' }];
const [DAILY, MON_TO_SAT, MON_WED_FRI] = [
  [0, 1, 2, 3, 4, 5, 6],
  [1, 2, 3, 4, 5, 6],
  [1, 3, 5],
];
const CARE = { packageId: 'care', service: 'postpartum_care' };
const care = packageOn(MON_WED_FRI, { id: 'care', time: '10:00' });

const on = (days, clock = '09:00', fields = {}) =>
  days.split(' ').map((day) => session(`${day} ${clock}`, fields));
const timeOf = (startAt) => Object.values(startOf({ startAt })).join(' ').slice(5);

function moved(sessions, to, packages, { anchor = sessions[0], closures = [], ...rest } = {}) {
  const [day, clock = startOf(anchor).clock] = to.split(' ');
  const target = { day: `2027-${day}`, clock, durationMin: 45, keepWeekdays: true, ...rest };
  const { starts, patterns } = reschedule(sessions, anchor, target, { packages, closures });
  const times = sessions.map(({ id, startAt }) => timeOf(starts.get(id) ?? startAt));
  return { starts, patterns, times, days: times.map((time) => time.slice(0, 5)).join(' ') };
}

describe('moving by days', () => {
  test('the visit that was opened goes on the day typed, and the package stays on its weekdays', () => {
    const sessions = on('01-13 01-15 01-18 01-20');
    const result = moved(sessions, '01-15', [packageOn(MON_WED_FRI)], { anchor: sessions[2] });

    expect(result).toMatchObject({ days: '01-11 01-13 01-15 01-18', patterns: [] });
  });

  test('a patient’s nights that are moved up to a closure go on through it', () => {
    const service = 'hospital_patient';
    const nights = on('02-01 02-02 02-03', '19:00', { service });
    const packages = [packageOn(DAILY, { service, time: '19:00' })];

    expect(moved(nights, '02-04', packages, { closures: TET }).days).toBe('02-04 02-05 02-06');
  });

  test('two packages each keep their own weekdays', () => {
    const sessions = [...on('01-15 01-16 01-18'), ...on('01-15 01-18 01-20', '10:00', CARE)];

    expect(moved(sessions, '01-16', [packageOn(MON_TO_SAT), care]).days).toBe(
      '01-16 01-18 01-19 01-18 01-20 01-22',
    );
  });

  test('with the weekdays let go and no closure, every visit moves by exactly that many days', () => {
    const someDays = fc.uniqueArray(fc.nat(60), { minLength: 2, maxLength: 12 });
    fc.assert(
      fc.property(someDays, fc.integer({ min: -9, max: 30 }), (offsets, days) => {
        const dates = offsets.sort((a, b) => a - b).map((offset) => addDays('2027-01-10', offset));
        const sessions = on(dates.map((date) => date.slice(5)).join(' '));
        const to = `${addDays(dates[0], days).slice(5)} 10:00`;

        expect([
          ...moved(sessions, to, [packageOn(DAILY)], { keepWeekdays: false }).starts.values(),
        ]).toEqual(sessions.map(({ startAt }) => toIso(Date.parse(startAt) + days * DAY + HOUR)));
      }),
    );
  });

  test('a package that turns with the shift remembers its new weekdays', () => {
    const result = moved(on('01-11 01-13 01-15'), '01-12', [packageOn(MON_WED_FRI)], {
      keepWeekdays: false,
    });

    expect(result).toMatchObject({
      days: '01-12 01-14 01-16',
      patterns: [{ weekdays: [2, 4, 6] }],
    });
  });

  test.each([
    ['step over Tết', '02-01 02-02 02-03', '02-03', DAILY, '02-03 02-04 02-11'],
    ['close the gap that Tết left', '02-03 02-04 02-11', '01-22', DAILY, '01-22 01-23 01-24'],
    ['rest on a Sunday that none lay around', '01-08 01-09', '01-09', MON_TO_SAT, '01-09 01-11'],
    [
      'leave Tết with Sundays free',
      '02-05 02-06 02-08 02-09',
      '02-11',
      MON_TO_SAT,
      '02-11 02-12 02-13 02-15',
    ],
  ])('they %s', (_, days, to, weekdays, expected) => {
    expect(moved(on(days), to, [packageOn(weekdays)], { closures: TET }).days).toBe(expected);
  });
});

describe('moving to another time', () => {
  test('after one visit was moved to 17:00, moving it and the rest to 09:00 puts them all there', () => {
    const sessions = [
      session('01-11 17:00'),
      ...on('01-12 01-13', '13:00'),
      ...on('01-13', '14:00', CARE),
    ];
    const packages = [packageOn(DAILY, { time: '13:00' }), { ...care, time: '14:00' }];

    expect(moved(sessions, '01-11 09:00', packages)).toMatchObject({
      times: ['01-11 09:00', '01-12 09:00', '01-13 09:00', '01-13 10:00'],
      patterns: [{ packageId: 'first', time: '09:00' }],
    });
  });

  test('two visits of one day stay together, and a new time alone changes no day', () => {
    const sessions = [session('02-07 09:00'), session('02-07 09:45')];
    const to = (time) => moved(sessions, time, [packageOn(DAILY)], { closures: TET }).times;

    expect(to('02-07 08:00')).toEqual(['02-07 08:00', '02-07 08:45']);
    expect(to('02-12')).toEqual(['02-12 09:00', '02-12 09:45']);
  });
});

describe('past a closure', () => {
  test('each package keeps its weekdays, and one that starts after the closure stays', () => {
    const later = packageOn(DAILY, { id: 'later' });
    const sessions = [
      ...on('02-05 02-06 02-08'),
      ...on('02-05 02-08', '10:00', CARE),
      ...on('02-20 02-21', '15:00', { packageId: 'later' }),
    ];
    const rhythms = { packages: [packageOn(MON_TO_SAT), care, later], closures: TET };

    expect(
      movePastClosure(sessions, sessions[0], rhythms).sessions.map(({ startAt }) =>
        timeOf(startAt),
      ),
    ).toEqual(['02-11 09:00', '02-12 09:00', '02-13 09:00', '02-12 10:00', '02-15 10:00']);
  });

  test('a night that would run into it is stepped over, when booked and when moved', () => {
    const nights = packageOn(DAILY, { time: '19:00', durationMin: 720 });
    const plan = { ...nights, clock: nights.time, firstDay: '2027-02-03', count: 2 };
    const sessions = on('02-02 02-03', '19:00', { durationMin: 720 });

    expect(expandPackage(plan, TET).map(({ startAt }) => timeOf(startAt))).toEqual([
      '02-03 19:00',
      '02-11 19:00',
    ]);
    expect(moved(sessions, '02-03', [nights], { closures: TET, durationMin: 720 }).days).toBe(
      '02-03 02-11',
    );
  });
});
