import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assessFit, findClashes } from '#lib/booking/fit';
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
  leave: [],
  slots,
  ...fields,
});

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
      expect(findClashes(wanted, calendar(held)).length > 0).toBe(twice);
    }),
    { numRuns: 500 },
  );
});
