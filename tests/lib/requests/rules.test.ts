import fc from 'fast-check';
import { expect, test } from 'vitest';
import { limits } from '#shared/limits';
import { kitsLacking } from '#lib/nurses/skills';
import { askingOf, delaysAt, kindsFor, typedRequestErrors } from '#lib/requests/typed-request';
import { HOUR, MINUTE } from '#lib/time/vietnam-time';

const startAt = '2027-01-05T02:00:00.000Z';
const start = Date.parse(startAt);

test('every delay on offer is still ahead of her, and one that the server takes', () => {
  fc.assert(
    fc.property(fc.integer({ min: -24 * HOUR, max: 24 * HOUR }), (offset) =>
      delaysAt(startAt, start + offset).every(
        (minutes) => minutes * MINUTE > offset && minutes <= limits.lateMinutes.max,
      ),
    ),
  );
  expect(delaysAt(startAt, start - HOUR)).toEqual([10, 15, 20, 30, 45, 60]);
  expect(delaysAt(startAt, start + 27 * MINUTE)[0]).toBe(35);
});

test('she is offered what can still be asked about the session', () => {
  const session = { status: 'scheduled', startAt, customer: {} };
  expect(kindsFor(session, start - HOUR)[0]).toBe('late');
  expect(kindsFor(session, start - 20 * HOUR)).toEqual([
    'hand_back',
    'other_time',
    'wrong_address',
    'other',
  ]);
  expect(kindsFor({ ...session, status: 'completed', customer: null }, start)).toEqual([
    'correction',
    'other',
  ]);
});

test('another time needs a time that is not the session’s own, or words', () => {
  const typed = {
    kind: 'other_time',
    note: '',
    minutes: null,
    rest: false,
    day: '2027-01-05',
    clock: '09:00',
  };
  expect(typedRequestErrors(typed, startAt)).toEqual([{ field: 'clock', code: 'required' }]);
  expect(typedRequestErrors({ ...typed, note: 'Buổi chiều' }, startAt)).toEqual([]);
  expect(askingOf({ ...typed, clock: '15:00' }, startAt).wantedAt).toBe('2027-01-05T08:00:00.000Z');
});

test('only three services have a kit to lack', () => {
  expect(kitsLacking(['newborn_bath', 'duct_clearing', 'cancer_care'], ['bathing'])).toEqual([
    'duct_clearing',
  ]);
});
