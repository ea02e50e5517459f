import { expect, test } from 'vitest';
import { nextSession, sessionsAtHand, unreportedSessions } from '#lib/agenda/next-session';
import { isOvernight } from '#lib/sessions/days';
import { session, time } from './samples';

const [nine, eleven] = [session(time('09:00')), session(time('11:00'))];

test('finished and cancelled visits are passed over, also into another day', () => {
  const tomorrow = session(time('08:00', 6));
  const sessions = [{ ...nine, status: 'completed' }, { ...eleven, status: 'cancelled' }, tomorrow];
  expect(nextSession(sessions, time('09:30'))).toBe(tomorrow);
  expect(nextSession(sessions.slice(0, 2), time('09:30'))).toBeUndefined();
});

test('a visit that runs over stays on top, to be completed', () => {
  const running = { ...nine, status: 'in_progress' };
  expect(nextSession([running, session(time('10:00'))], time('10:20'))).toBe(running);
});

test('a visit that she is late for stays on top until the next one can be started', () => {
  expect(nextSession([nine, eleven], time('10:29'))).toBe(nine);
  expect(nextSession([nine, eleven], time('10:30'))).toBe(eleven);
});

test('a visit left open yesterday never hides today’s, and is listed as unreported', () => {
  const forgotten = session(time('16:00', 4), { status: 'in_progress' });
  expect(nextSession([forgotten, nine], time('07:00'))).toBe(nine);
  expect(unreportedSessions([forgotten, nine], time('07:00'))).toEqual([forgotten]);
});

test('a shift that ends at midnight is not a night shift', () => {
  expect(isOvernight(session(time('23:00')))).toBe(false);
  expect(isOvernight(session(time('23:01')))).toBe(true);
});

test('a long course shows the twenty visits around the next one, or its last twenty', () => {
  const course = (done) =>
    Array.from({ length: 100 }, (_, id) => ({ id, status: id < done ? 'completed' : 'scheduled' }));
  const ends = (done) => [0, -1].map((index) => sessionsAtHand(course(done)).at(index).id);
  expect([0, 50, 100].map(ends)).toEqual([
    [0, 19],
    [40, 59],
    [80, 99],
  ]);
});
