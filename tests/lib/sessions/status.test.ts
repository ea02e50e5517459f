import fc from 'fast-check';
import { expect, test } from 'vitest';
import { customerStatusOf } from '#lib/customers/status';
import { makeUpOf } from '#lib/sessions/make-up';
import { numberSessions } from '#lib/sessions/numbering';
import { decideAction } from '#lib/sessions/status';
import { MINUTE } from '#lib/time/vietnam-time';

test('whatever is tapped and when, a session takes one of the allowed paths', () => {
  const taps = fc.array(
    fc.tuple(
      fc.constantFrom('start', 'complete', 'miss', 'cancel'),
      fc.integer({ min: -60, max: 60 }),
    ),
  );
  const paths = [
    '',
    'in_progress',
    'in_progress completed',
    'in_progress missed',
    'missed',
    'cancelled',
  ];
  fc.assert(
    fc.property(taps, (sequence) => {
      const path = [];
      for (const [action, minute] of sequence) {
        const { status } = decideAction(
          { status: path.at(-1) ?? 'scheduled', startAt: 0 },
          action,
          minute * MINUTE,
        );
        if (status === 'in_progress') expect(minute).toBeGreaterThanOrEqual(-30);
        if (status) path.push(status);
      }
      expect(paths).toContain(path.join(' '));
    }),
  );
});

test.each([
  ['open', []],
  [
    'open',
    [
      ['scheduled', null],
      ['cancelled', 'lan'],
    ],
  ],
  [
    'active',
    [
      ['scheduled', null],
      ['completed', 'lan'],
    ],
  ],
  ['active', [['in_progress', 'lan']]],
  [
    'finished',
    [
      ['completed', 'lan'],
      ['missed', 'lan'],
      ['cancelled', null],
    ],
  ],
])('a customer is %s with sessions %j', (expected, sessions) => {
  expect(customerStatusOf(sessions.map(([status, nurseId]) => ({ status, nurseId })))).toBe(
    expected,
  );
});

test('a make-up takes the missed visit’s number and settles what is owed', () => {
  const session = (id, status, makeUpFor = null) => ({
    id,
    status,
    makeUpFor,
    makeUp: null,
    service: 'newborn_bath',
    startAt: Number(id),
  });
  const sessions = [
    session('1', 'completed'),
    session('2', 'missed'),
    session('3', 'missed'),
    session('4', 'scheduled', '2'),
    session('5', 'cancelled', '3'),
  ];

  expect(
    [...numberSessions(sessions).values()].map(({ number, total }) => `${number}/${total}`),
  ).toEqual(['1/3', '2/3', '3/3', '2/3', '0/3']);
  expect(sessions.map((each) => makeUpOf(each, sessions))).toEqual([
    null,
    'booked',
    'owed',
    null,
    null,
  ]);
});
