import { expect, test } from 'vitest';
import { awaitingBirth, firstDayAfterBirth, shiftedTo } from '#lib/outreach/birth';
import { changeText } from '#lib/outreach/change-text';
import { finishedCourses } from '#lib/outreach/summary';
import { timeAt } from '#lib/time/vietnam-time';
import { packageOn, session } from '../booking/samples';

const care = { service: 'postpartum_care', packageId: 'care' };
const rhythms = {
  packages: [
    packageOn([1, 2, 3, 4, 5, 6], { count: 3 }),
    packageOn([1, 3, 5], { ...care, id: 'care', time: '09:45', count: 2 }),
  ],
  closures: [],
};
const booked = [
  session('01-18 09:00'),
  session('01-18 09:45', care),
  session('01-19 09:00'),
  session('01-20 09:00'),
  session('01-20 09:45', care),
];

test.each([
  ['three days early', '01-12', '01-12 12:00', '2027-01-15'],
  ['so that it would fall on a Sunday', '01-21', '01-21 12:00', '2027-01-25'],
  ['and reported late, before the usual hour', '01-02', '01-12 08:00', '2027-01-12'],
  ['and reported late, after the usual hour', '01-02', '01-12 10:00', '2027-01-13'],
])('the first session follows a baby who is born %s', (_, born, told, day) => {
  const now = timeAt(...`2027-${told}`.split(' '));
  const days = { dueDate: '2027-01-15', birthDate: `2027-${born}`, now };

  expect(firstDayAfterBirth(booked[0], days, rhythms)).toBe(day);
});

test('after a birth each package moves on its own weekdays', () => {
  const moved = ['01-14 09:00', '01-15 09:45', '01-15 09:00', '01-16 09:00', '01-18 09:45'];

  expect(shiftedTo('2027-01-14', booked, rhythms).map(({ startAt }) => startAt)).toEqual(
    moved.map((time) => session(time).startAt),
  );
});

test('a package that began before the birth stays where it is', () => {
  const begun = [session('01-04 09:45', { ...care, status: 'completed' }), ...booked];

  expect(awaitingBirth(begun).map(({ packageId }) => packageId)).toEqual([
    'first',
    'first',
    'first',
  ]);
});

test('the text for a family says what it heard, and what is so now', () => {
  const sessions = [
    session('01-18 15:00'),
    session('01-19 09:00', { status: 'cancelled' }),
    session('01-20 09:00', { nurseId: 'yen', nurseName: 'Hải Yến' }),
    session('01-21 09:00'),
    session('01-22 09:00'),
  ];
  const heard = [booked[0], booked[2], booked[3], { startAt: null }];
  const believed = heard.map(({ startAt }, index) => ({
    sessionId: sessions[index].id,
    startAt,
    nurseId: 'lan',
  }));

  expect(changeText(believed, sessions, 'vi').split('\n')).toEqual([
    'Lịch của gia đình có thay đổi:',
    '• Tắm bé: T2 18/01 · 09:00 dời sang T2 18/01 · 15:00',
    '• Tắm bé: T3 19/01 · 09:00 đã hủy',
    '• Tắm bé: T4 20/01 · 09:00, điều dưỡng Hải Yến sẽ đến',
    '• Tắm bé: thêm buổi bù T5 21/01 · 09:00',
  ]);
});

test('packages that ran side by side share a summary, and an unfinished one has none', () => {
  const done = (sessions) => sessions.map((one) => ({ ...one, status: 'completed' }));
  const later = ['02-01 09:00', '02-02 09:00'].map((time) => session(time, { packageId: 'later' }));
  const lengths = (sessions) => finishedCourses(sessions).map((course) => course.length);

  expect(lengths(done([...booked, ...later]))).toEqual([5, 2]);
  expect(lengths([...done([...booked, later[0]]), later[1]])).toEqual([5]);
});
