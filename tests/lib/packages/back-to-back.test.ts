import fc from 'fast-check';
import { expect, test } from 'vitest';
import { backToBackAfter } from '#lib/agenda/next-session';
import { groupBy } from '#lib/core/collections';
import { adding, patternsOf } from '#lib/packages/typed-package';
import { startDayOf } from '#lib/sessions/days';
import { spanOf, timeAt, weekdayOf } from '#lib/time/vietnam-time';
import { session } from '../booking/samples';

const part = (service) =>
  fc.record({
    service: fc.constant(service),
    count: fc.integer({ min: 2, max: 12 }),
    durationMin: fc.integer({ min: 5, max: 180 }),
  });
const closure = { firstDay: '2027-01-14', lastDay: '2027-01-16' };

test('each service gets its count, on the chosen weekdays, with no gap between a day’s sessions', () => {
  const parts = fc.tuple(part('newborn_bath'), part('postpartum_care'), part('duct_clearing'));
  const weekdays = fc.uniqueArray(fc.integer({ min: 0, max: 6 }), { minLength: 1 });
  fc.assert(
    fc.property(parts, weekdays, ([first, ...rest], weekdays) => {
      const plan = { ...first, parts: rest, weekdays, day: '2027-01-11', clock: '09:00' };
      const sessions = adding(plan, [closure], { nurseId: null });

      for (const { service, count } of [first, ...rest])
        expect(sessions.filter((one) => one.service === service)).toHaveLength(count);
      for (const [day, ofDay] of groupBy(sessions, startDayOf)) {
        expect(weekdays).toContain(weekdayOf(day));
        expect(day < closure.firstDay || day > closure.lastDay).toBe(true);
        const spans = ofDay.map(spanOf);
        const ends = spans.slice(0, -1).map(({ end }) => end);
        expect(spans.map(({ start }) => start)).toEqual([timeAt(day, '09:00'), ...ends]);
      }
    }),
  );
});

test('each service remembers its own time', () => {
  const care = { service: 'postpartum_care', count: 5, durationMin: 90 };
  const bath = { service: 'newborn_bath', count: 10, durationMin: 45 };
  const plan = { ...bath, parts: [care], weekdays: [1, 3], day: '2027-01-11', clock: '09:00' };

  expect(patternsOf(plan, undefined)).toMatchObject([
    { service: 'newborn_bath', time: '09:00', weekdays: [1, 3] },
    { service: 'postpartum_care', time: '09:45', durationMin: 90, weekdays: [1, 3] },
  ]);
});

test.each([
  ['at once', session('01-06 09:45'), true],
  ['after half an hour', session('01-06 10:15'), true],
  ['later in the day', session('01-06 10:20'), false],
  ['at another family', session('01-06 09:45', { customerId: 'other' }), false],
  ['with another nurse', session('01-06 09:45', { nurseId: 'yen' }), false],
  ['but is cancelled', session('01-06 09:45', { status: 'cancelled' }), false],
])('a session that follows %s', (_, next, leadsOn) => {
  const ended = session('01-06 09:00', { status: 'completed' });

  expect(backToBackAfter(ended, [ended, next]) === next).toBe(leadsOn);
});
