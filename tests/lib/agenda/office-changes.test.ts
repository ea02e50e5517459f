import { expect, test } from 'vitest';
import { officeChanges } from '#lib/agenda/office-changes';
import { toIso } from '#lib/time/vietnam-time';
import { session, time } from './samples';

const change = { kind: 'assigned', at: toIso(time('06:00')), previousStartAt: null };
const sessions = [5, 6, 7].map((date) => session(time('09:00', date), { change }));

test('a package that was given at once is one piece of news, without visits that are over', () => {
  expect(officeChanges(sessions, [], { seenAt: null, now: time('12:00') })).toMatchObject([
    { kind: 'assigned', count: 2, startAt: sessions[1].startAt },
  ]);
});

test('what she has seen is no longer news, and a later change is', () => {
  const taken = [session(time('14:00'), { takenAt: toIso(time('06:30')) })];
  const moment = { seenAt: time('06:00'), now: time('07:00') };
  expect(officeChanges(sessions, taken, moment)).toMatchObject([{ kind: 'taken', name: null }]);
});
