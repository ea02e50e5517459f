import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assess } from '#lib/booking/assessment';
import { fitOf } from '#lib/booking/fit';
import { byStart } from '#lib/booking/route';
import { pointOf } from '#lib/places/point';
import { rideKm, rideMinutes } from '#lib/places/ride';
import { MINUTE, timeAt } from '#lib/time/vietnam-time';

const here = { lat: 10.78, lng: 106.68 };
/** 5 km north in a straight line. */
const there = { lat: 10.78 + 5 / 111.195, lng: 106.68 };
const MORNING = timeAt('2027-01-05', '08:00');

function slot(fromMinute, length, { customerId = 'a', point = here } = {}) {
  const start = MORNING + fromMinute * MINUTE;
  return {
    sessionId: `${fromMinute}+${length}`,
    customerId,
    point,
    start,
    end: start + length * MINUTE,
  };
}
const calendar = (slots, fields) => ({
  nurseId: 'nurse',
  availableDays: [0, 1, 2, 3, 4, 5, 6],
  availableHours: null,
  active: true,
  districts: ['770'],
  skills: [],
  leave: [],
  blockedAt: [],
  slots: slots.toSorted(byStart),
  ...fields,
});
const assessFit = (slots, nurse) =>
  fitOf(
    'nurse',
    assess(nurse, [{ customerId: 'a', need: { district: '770', skills: [] }, slots }]),
  );
const HOURS = 60;
/** 19:00 to 07:00, from that many days after Tuesday. */
const night = (day) => slot((11 + 24 * day) * HOURS, 12 * HOURS);

test('a ride is the straight line × 1.35 at 20 km/h, plus 5 minutes', () => {
  expect(rideKm(here, there)).toBeCloseTo(6.75);
  expect(rideMinutes(here, there)).toBeCloseTo(25.25);
});

test('a place is its coordinates, else its ward’s centre, else its district’s', () => {
  const unknown = { lat: null, lng: null, ward: null, district: '770' };
  expect(pointOf({ ...unknown, ...here, ward: '00004' })).toEqual(here);
  expect(pointOf({ ...unknown, ward: '00004' })).toMatchObject({ lat: 21.0386, lng: 105.838 });
  expect(pointOf(unknown)).toEqual({ lat: 10.7782, lng: 106.6808 });
});

test('a ride is tight, before or after, when the gap is shorter than it; within one home there is none', () => {
  const hers = calendar([slot(100, 60)]);
  const tightRides = (minute, customerId = 'b') =>
    assessFit([slot(minute, 60, { customerId, point: there })], hers).tightRides;
  expect(tightRides(185)).toMatchObject([{ gapMin: 25, rideMin: 26 }]);
  expect(tightRides(15)).toMatchObject([{ gapMin: 25 }]);
  expect([tightRides(186), tightRides(160, 'a')]).toEqual([[], []]);
});

test('leave and a weekday that she does not work are days off', () => {
  const reasons = (fields) =>
    assessFit([slot(0, 60)], calendar([], fields)).daysOff.map(({ reason }) => reason);
  expect(reasons({ availableDays: [1, 3] })).toEqual(['not_available']);
  expect(reasons({ leave: [{ firstDay: '2027-01-03', lastDay: '2027-01-05' }] })).toEqual([
    'leave',
  ]);
  expect(reasons({ leave: [{ firstDay: '2027-01-06', lastDay: '2027-01-06' }] })).toEqual([]);
});

test('a night shift is judged by both of its days, and one that ends at midnight by one', () => {
  const wednesdayOff = [
    { availableDays: [2] },
    { leave: [{ firstDay: '2027-01-06', lastDay: '2027-01-06' }] },
  ];
  for (const fields of wednesdayOff) {
    expect(assessFit([night(0)], calendar([], fields)).daysOff).toMatchObject([
      { day: '2027-01-06' },
    ]);
    expect(assessFit([slot(14 * HOURS, 2 * HOURS)], calendar([], fields)).daysOff).toEqual([]);
  }
});

test.each([
  ['08:00', '09:00', slot(0, 60), true],
  ['08:01', '17:00', slot(0, 60), false],
  ['07:00', '08:59', slot(0, 60), false],
  ['18:00', '07:00', night(0), true],
  ['18:00', '06:00', night(0), false],
  ['18:00', '09:00', slot(0, 60), true],
  ['07:00', '22:00', night(0), false],
])('hours from %s until %s', (from, until, wanted, fits) => {
  const hers = calendar([], { availableHours: { from, until } });
  expect(assessFit([wanted], hers).outsideHours).toHaveLength(fits ? 0 : 1);
});

test('twelve hours’ rest follow a shift of eight, whichever of the two is booked last', () => {
  const reasons = (wanted, held) =>
    assessFit([wanted], calendar([held])).unrested.map(({ reason }) => reason);
  const [shift, shorter] = [slot(0, 8 * HOURS), slot(0, 8 * HOURS - 1)];
  const [early, rested] = [slot(20 * HOURS - 1, 45), slot(20 * HOURS, 45)];

  expect([reasons(early, shift), reasons(shift, early)]).toEqual([
    ['short_break'],
    ['short_break'],
  ]);
  expect([reasons(rested, shift), reasons(early, shorter)]).toEqual([[], []]);
  expect(reasons(slot(-60, 45), shift)).toEqual([]);
});

test('the seventh long shift in a row warns, also where it joins two runs', () => {
  const warned = (wanted, held) =>
    assessFit(wanted.map(night), calendar(held.map(night))).unrested.map(
      ({ sessionId }) => sessionId,
    );

  expect(warned([0, 1, 2, 3, 4, 5, 6], [])).toEqual([night(6).sessionId]);
  expect(warned([3], [0, 1, 2, 4, 5, 6])).toEqual([night(3).sessionId]);
  expect(warned([0, 1, 2, 3, 4, 5, 7], [])).toEqual([]);
});

test('there is a clash exactly when a wanted minute would be taken twice', () => {
  const slots = fc.array(
    fc
      .tuple(fc.nat(60), fc.integer({ min: 1, max: 12 }))
      .map(([from, length]) => slot(from, length)),
    { maxLength: 4 },
  );
  const minutesOf = (list) =>
    list.flatMap(({ start, end }) =>
      Array.from({ length: (end - start) / MINUTE }, (_, minute) => start + minute * MINUTE),
    );
  fc.assert(
    fc.property(slots, slots, (wanted, held) => {
      const minutes = minutesOf(wanted);
      const twice =
        new Set(minutes).size < minutes.length ||
        minutesOf(held).some((minute) => minutes.includes(minute));
      expect(assessFit(wanted, calendar(held)).clashes.length > 0).toBe(twice);
    }),
    { numRuns: 500 },
  );
});
