import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { daysShown, readAddress } from '#lib/calendar/address';
import {
  firstHourShown,
  layOut,
  startAfterDrag,
  startOnDay,
  wouldClash,
} from '#lib/calendar/timeline';
import { rowsToDraw, rowsToFetch } from '#lib/calendar/window';
import { clockOf, MINUTE, timeAt, toIso } from '#lib/time/vietnam-time';

const DAY = '2027-01-31';
const session = (clock, durationMin) => ({ startAt: toIso(timeAt(DAY, clock)), durationMin });

describe('laying out a day', () => {
  test('a night shift runs off the end of one day and onto the start of the next', () => {
    const shift = [session('19:00', 720)];
    expect(layOut(shift, DAY)).toMatchObject([
      { from: 19, hours: 5, openStart: false, openEnd: true },
    ]);
    expect(layOut(shift, '2027-02-01')).toMatchObject([
      { from: 0, hours: 7, openStart: true, openEnd: false },
    ]);
    expect(layOut([session('23:00', 60)], '2027-02-01')).toEqual([]);
  });

  test('only visits that share a time share the lane’s height', () => {
    const blocks = layOut([session('09:00', 60), session('09:30', 60), session('10:30', 60)], DAY);
    expect(blocks.map(({ track, tracks }) => [track, tracks])).toEqual([
      [0, 2],
      [1, 2],
      [0, 1],
    ]);
  });

  test('no block ever covers another', () => {
    const quarters = fc.array(
      fc.tuple(fc.integer({ min: -40, max: 110 }), fc.integer({ min: 1, max: 60 })),
    );
    fc.assert(
      fc.property(quarters, (spans) => {
        const sessions = spans
          .sort(([a], [b]) => a - b)
          .map(([start, length]) => ({
            startAt: toIso(timeAt(DAY) + start * 15 * MINUTE),
            durationMin: length * 15,
          }));
        const blocks = layOut(sessions, DAY);
        for (const [index, a] of blocks.entries()) {
          expect(a.track).toBeLessThan(a.tracks);
          for (const b of blocks.slice(index + 1).filter(({ from }) => from < a.from + a.hours)) {
            expect(b.track).not.toBe(a.track);
            expect(b.tracks).toBe(a.tracks);
          }
        }
      }),
    );
  });

  test('it opens with the present in sight, at any hour', () => {
    for (let hour = 0; hour < 24; hour++) {
      const first = firstHourShown(DAY, timeAt(DAY) + hour * 60 * MINUTE, 9);
      expect(hour).toBeGreaterThanOrEqual(first);
      expect(hour).toBeLessThan(first + 9);
    }
  });
});

describe('dragging', () => {
  const start = timeAt(DAY, '09:10');

  test('a visit lands on a quarter of an hour, and a wavering hand keeps its time', () => {
    expect(clockOf(startAfterDrag(start, 1.9))).toBe('11:00');
    expect(clockOf(startAfterDrag(start, -0.4))).toBe('08:45');
    expect(clockOf(startAfterDrag(start, 0.2))).toBe('09:10');
  });

  test('its landing place clashes with other visits, but not with itself or a missed one', () => {
    const lane = [
      { id: 'dragged', state: 'scheduled', ...session('09:00', 60) },
      { id: 'next', state: 'scheduled', ...session('10:30', 60) },
      { id: 'missed', state: 'missed', ...session('08:00', 60) },
    ];
    const clashesAt = (clock) => wouldClash(lane[0], timeAt(DAY, clock), lane);
    expect(['08:00', '09:30', '09:45'].map(clashesAt)).toEqual([false, false, true]);
  });

  test('on another day it keeps its time', () => {
    expect(startOnDay(start, '2027-02-03')).toBe(timeAt('2027-02-03', '09:10'));
  });
});

test('wherever the calendar is scrolled, the rows drawn cover the screen and have been fetched', () => {
  const scrolled = fc.tuple(
    fc.integer({ min: 0, max: 5_000 }),
    fc.integer({ min: 1, max: 40 }),
    fc.nat(),
  );
  fc.assert(
    fc.property(scrolled, ([total, limit, position]) => {
      const inSight = { offset: position % (Math.max(0, total - limit) + 1), limit };
      const drawn = rowsToDraw(inSight, total);
      const fetched = rowsToFetch(inSight);
      const visible = Array.from(
        { length: Math.min(limit + 1, total - inSight.offset) },
        (_, index) => inSight.offset + index,
      );
      expect(drawn).toEqual(expect.arrayContaining(visible));
      expect(
        drawn.every((row) => row >= fetched.offset && row < fetched.offset + fetched.limit),
      ).toBe(true);
      expect(fetched.limit).toBeLessThan(limit + 40);
    }),
  );
});

test('a mangled address keeps its sound parts, and a week starts on Monday', () => {
  expect(
    readAddress({ day: '2027-02-30', view: 'week', nurseId: 'x', district: '770', other: '1' }),
  ).toEqual({ view: 'week', district: '770' });
  expect(daysShown('2027-01-10', 'week')).toEqual({
    firstDay: '2027-01-04',
    lastDay: '2027-01-10',
  });
});
