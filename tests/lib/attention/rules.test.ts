import { expect, test } from 'vitest';
import { describeItem } from '#lib/attention/describe';
import { judgeProgress, rankItems } from '#lib/attention/rules';
import { timeAt, toIso } from '#lib/time/vietnam-time';

const at = (clock, day = '2027-01-05') => timeAt(day, clock);
const nine = {
  status: 'scheduled',
  nurseId: 'lan',
  startAt: at('09:00'),
  endAt: at('10:00'),
  startedAt: null,
};
const startedLate = { ...nine, status: 'in_progress', startedAt: at('09:40') };

test.each([
  ['14 minutes after its time is fine', nine, '09:14', null],
  ['15 minutes after its time is late', nine, '09:15', 'late_start'],
  ['not started six hours after its end is unfinished', nine, '16:00', 'unfinished'],
  ['with no nurse is never late', { ...nine, nurseId: null }, '09:59', null],
  [
    'with no nurse is unfinished once it is over',
    { ...nine, nurseId: null },
    '10:00',
    'unfinished',
  ],
  ['that started late has its full length and half an hour', startedLate, '11:09', null],
  ['that runs on after that is unfinished', startedLate, '11:10', 'unfinished'],
  ['that is completed is never listed', { ...nine, status: 'completed' }, '23:00', null],
])('a visit %s', (_, session, clock, expected) => {
  expect(judgeProgress(session, at(clock))).toBe(expected);
});

test('a sick baby comes first, and next month’s leave waits behind all of today’s trouble', () => {
  const item = (kind, time) => ({ id: `${kind} ${time}`, kind, at: toIso(time) });
  const inOrder = [
    item('urgent_alert', at('10:09')),
    item('nurse_on_leave', at('14:00')),
    item('late_start', at('08:00')),
    item('late_start', at('09:45')),
    item('new_application', at('08:00', '2026-12-01')),
    item('nurse_on_leave', at('08:00', '2027-02-01')),
  ];
  expect(rankItems(inOrder.toReversed(), at('10:12')).map((ranked) => ranked.item)).toEqual(
    inOrder,
  );
});

test('a card says who, when and how late, in either language', () => {
  const session = { customerName: 'Trần Thu Hà', nurse: { fullName: 'Bùi Thị Hải Yến' } };
  const late = { kind: 'late_start', at: toIso(at('09:45')), visit: session };
  const missed = {
    kind: 'missed',
    at: toIso(at('09:45', '2027-01-04')),
    visit: session,
    visitsDone: 9,
    visitsTotal: 10,
    makeUpsOwed: 1,
  };

  expect(describeItem(late, at('10:12'), 'vi')).toEqual({
    title: 'Ca 09:45 chưa bắt đầu',
    detail: 'Hải Yến · trễ 27 phút · Trần Thu Hà',
  });
  expect(describeItem(missed, at('10:12'), 'en')).toEqual({
    title: 'Missed at 09:45 yesterday: Trần Thu Hà',
    detail: '9 of 10 delivered · 1 make-up owed',
  });
});

test('a kind that only a newer server knows asks for an update', () => {
  const item = { kind: 'kit_overdue', at: toIso(at('09:00')) };
  expect(describeItem(item, at('10:00'), 'en').title).toMatch(/Update the app/);
});
