import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMonths, daysOfMonth, spanOfMonth } from '#lib/time/month';
import { DAY, HOUR, MINUTE } from '#lib/time/vietnam-time';
import { axisTop } from '#lib/work/chart';
import { isLateSynced, minutesLate } from '#lib/work/totals';
import { uncountedSessions } from '#lib/work/uncounted';

test('months follow one another without a gap, from midnight in Vietnam', () => {
  expect(spanOfMonth('2027-01').start).toBe(Date.parse('2026-12-31T17:00:00Z'));
  fc.assert(
    fc.property(fc.integer({ min: -100, max: 100 }), (offset) => {
      const month = addMonths('2027-01', offset);
      const { start, end } = spanOfMonth(month);
      expect(spanOfMonth(addMonths(month, 1)).start).toBe(end);
      expect(daysOfMonth(month)).toHaveLength((end - start) / DAY);
    }),
  );
});

test('15 minutes late is on time, and a report 12 hours old is not yet late', () => {
  expect(minutesLate({ startAt: 0, startedAt: 15 * MINUTE })).toBeNull();
  expect(minutesLate({ startAt: 0, startedAt: 15 * MINUTE + 1 })).toBe(16);
  expect(isLateSynced({ endedAt: 0, reportedAt: 12 * HOUR })).toBe(false);
  expect(isLateSynced({ endedAt: 0, reportedAt: 12 * HOUR + 1 })).toBe(true);
});

test('only completed visits of the month that the office has not counted are shown apart', () => {
  const line = (id, state, { kind = 'complete', startAt = '2027-01-05T02:00:00Z' } = {}) => ({
    state,
    entry: { kind, visit: { id, startAt } },
  });
  const lines = [
    line('waiting', 'waiting'),
    line('held', 'held'),
    line('reply lost', 'waiting'),
    line('missed', 'waiting', { kind: 'miss' }),
    line('February', 'waiting', { startAt: '2027-01-31T17:30:00Z' }),
    line('only its photo waits', 'photo_waiting'),
  ];
  expect(
    uncountedSessions(lines, '2027-01', [{ id: 'reply lost', status: 'completed' }]),
  ).toMatchObject({
    unsynced: [{ id: 'waiting' }],
    inReview: [{ id: 'held' }],
  });
});

test('a chart’s axis holds its tallest bar', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 5_000 }), (size) => {
      expect(axisTop(size)).toBeGreaterThanOrEqual(size);
      expect(axisTop(size)).toBeLessThanOrEqual(2 * size);
    }),
  );
});
