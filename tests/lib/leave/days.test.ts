import fc from 'fast-check';
import { expect, test } from 'vitest';
import { movePastClosure } from '#lib/booking/past-closure';
import { daysOf, joinLeave } from '#lib/leave/days';
import { expandPackage } from '#lib/packages/expand';
import { addDays, dayOf } from '#lib/time/vietnam-time';

test('however leave is reported, each kind keeps exactly its days, each of them once', () => {
  const reports = fc.array(fc.tuple(fc.constantFrom('sick', 'personal'), fc.nat(30), fc.nat(5)));
  fc.assert(
    fc.property(reports, (tuples) => {
      const reported = tuples.map(([kind, start, length], id) => ({
        id,
        kind,
        note: null,
        firstDay: addDays('2027-01-20', start),
        lastDay: addDays('2027-01-20', start + length),
      }));
      const kept = reported.reduce((all, leave) => {
        const { joined, replaced } = joinLeave(leave, all);
        return [...all.filter((other) => !replaced.includes(other)), joined];
      }, []);
      const days = (list) =>
        list.flatMap((leave) => daysOf(leave).map((day) => `${leave.kind} ${day}`));
      expect(days(kept).sort()).toEqual([...new Set(days(reported))].sort());
    }),
  );
});

test('joined leave keeps each note once', () => {
  const day = { kind: 'sick', firstDay: '2027-01-05', lastDay: '2027-01-05' };
  const { joined } = joinLeave({ ...day, note: 'Sốt' }, [{ ...day, note: 'Sốt\nĐã đi khám' }]);
  expect(joined.note).toBe('Sốt\nĐã đi khám');
});

test.each([
  ['daily', [0, 1, 2, 3, 4, 5, 6]],
  ['Monday to Saturday', [1, 2, 3, 4, 5, 6]],
  ['Monday, Wednesday and Friday', [1, 3, 5]],
  ['Saturday', [6]],
])('a %s package moved past Tết is as if it had been booked around it', (_, weekdays) => {
  const plan = {
    service: 'newborn_bath',
    firstDay: '2027-01-28',
    weekdays,
    clock: '09:00',
    durationMin: 45,
    count: 14,
  };
  for (const lastDay of ['2027-02-10', '2027-02-13']) {
    const tet = [{ firstDay: '2027-02-05', lastDay }];
    const sessions = expandPackage(plan).map((session, id) => ({
      ...session,
      id,
      status: 'scheduled',
      packageId: 'p',
    }));
    const first = sessions.find(({ startAt }) => dayOf(Date.parse(startAt)) >= '2027-02-05');
    const { sessions: wanted } = movePastClosure(sessions, first, {
      packages: [{ ...plan, id: 'p', time: plan.clock }],
      closures: tet,
    });

    expect(wanted.map(({ startAt }) => startAt)).toEqual(
      expandPackage(plan, tet)
        .slice(first.id)
        .map(({ startAt }) => startAt),
    );
  }
});
