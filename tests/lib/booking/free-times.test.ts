import { expect, test } from 'vitest';
import { daysAround, freeClocks, nearestClock } from '#lib/booking/free-times';
import { timeAt } from '#lib/time/vietnam-time';
import { session } from './samples';

const DAY = '2027-01-06';
const wanted = { customerId: 'ha', district: '770', durationMin: 60, clock: '09:00' };
const other = (clock, fields) =>
  session(`01-06 ${clock}`, {
    customerId: 'chi',
    district: '770',
    durationMin: 60,
    state: 'scheduled',
    ...fields,
  });
const morning = (others, change = {}, now = 0) =>
  freeClocks(DAY, { ...wanted, ...change }, others, now).filter(
    (clock) => clock >= '08:00' && clock <= '11:30',
  );

test('a free time leaves room to ride, but none within one family', () => {
  expect(morning([other('09:30')])).toEqual(['08:00', '11:00', '11:30']);
  expect(morning([other('09:30', { district: '783' })])).toEqual([]);
  expect(morning([other('09:30', { customerId: 'ha' })])).toEqual([
    '08:00',
    '08:30',
    '10:30',
    '11:00',
    '11:30',
  ]);
});

test('a missed visit frees its time, a past time is left out, and the usual time is offered', () => {
  const others = [other('10:30', { state: 'missed' })];
  expect(morning(others, { clock: '10:45' }, timeAt(DAY, '10:30'))).toEqual([
    '10:45',
    '11:00',
    '11:30',
  ]);
});

test('the days offered surround the visit, and begin no earlier than today', () => {
  expect(daysAround('2027-02-01', DAY)).toEqual(['2027-01-31', '2027-02-01', '2027-02-02']);
  expect(daysAround('2027-01-02', DAY)).toEqual([DAY, '2027-01-07', '2027-01-08']);
});

test('a row opens at the usual time or the next free one, or else at its last', () => {
  const clocks = ['08:00', '11:00'];
  expect(['08:00', '09:00', '19:00'].map((usual) => nearestClock(clocks, usual))).toEqual([
    '08:00',
    '11:00',
    '11:00',
  ]);
});

test('a free time keeps to her hours, and to her rest after a night', () => {
  expect(morning([], { hours: { from: '10:00', until: '12:00' } })).toEqual([
    '10:00',
    '10:30',
    '11:00',
  ]);
  const night = { ...other('19:00'), startAt: session('01-05 19:00').startAt, durationMin: 720 };
  expect(freeClocks(DAY, wanted, [night], 0)).toEqual(['19:00', '19:30', '20:00']);
});
