import { expect, test } from 'vitest';
import { toldTimes } from '#lib/care/proxy-outcome';
import { at } from '#tests/support/server';

const night = { startAt: at('23:50'), durationMin: 480 };

test('typed times fall on the days nearest to a night shift’s own', () => {
  expect(toldTimes(night, { startedAt: '0h10', completedAt: '7:45' })).toEqual({
    startedAt: at('2027-01-06 00:10'),
    completedAt: at('2027-01-06 07:45'),
  });
});

test('a blank is no time, and what is unreadable is kept for its error', () => {
  expect(toldTimes(night, { startedAt: ' ', completedAt: 'sáng' })).toEqual({
    startedAt: undefined,
    completedAt: 'sáng',
  });
});
