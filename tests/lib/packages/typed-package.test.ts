import { describe, expect, test } from 'vitest';
import { updating } from '#lib/booking/requests';
import { changesAnything, rowsOf } from '#lib/booking/rows';
import { validate } from '#lib/core/validation';
import { adding, packageAfter, TypedPackage, usualPackage } from '#lib/packages/typed-package';
import { packageOn, session } from '../booking/samples';

const TET = [{ firstDay: '2027-02-05', lastDay: '2027-02-10' }];
const typed = (fields) => ({ ...usualPackage('newborn_bath', '2027-01-05'), ...fields });
const plan = (fields) => validate(TypedPackage, typed(fields)).value;

describe('a package as it is typed', () => {
  test.each([
    [{ count: '0' }, 'count', 'out_of_range'],
    [{ count: '401' }, 'count', 'out_of_range'],
    [{ count: 'mười' }, 'count', 'not_a_number'],
    [{ durationMin: '' }, 'durationMin', 'required'],
    [{ durationMin: '1441' }, 'durationMin', 'out_of_range'],
    [{ day: '0027-01-06' }, 'day', 'out_of_range'],
    [{ clock: '' }, 'clock', 'required'],
    [{ weekdays: [] }, 'weekdays', 'required'],
  ])('%o is refused beside its field', (fields, field, code) => {
    expect(validate(TypedPackage, typed(fields)).errors).toEqual([{ field, code }]);
  });

  test('a single visit stays on the day chosen, even in a closure or off its weekdays', () => {
    const [one] = adding(plan({ count: ' 1 ', day: '2027-02-07', weekdays: [1] }), TET, {});

    expect(one.startAt).toBe(session('02-07 09:00').startAt);
  });

  test('a patient’s care is booked through a closure that baths step over', () => {
    const startsOf = (service) =>
      adding(plan({ service, count: '2', day: '2027-02-04', weekdays: [4, 5] }), TET, {}).map(
        ({ startAt }) => startAt,
      );

    expect(startsOf('newborn_bath')[1]).toBe(session('02-11 09:00').startAt);
    expect(startsOf('hospital_patient')[1]).toBe(session('02-05 09:00').startAt);
  });

  test('an extension follows the last visit, on the same weekdays and past closures', () => {
    const sessions = ['01-27', '01-29', '02-01', '02-03'].map((day) => session(`${day} 15:30`));
    const options = { today: '2027-01-05', closures: TET, single: false };

    expect(packageAfter(packageOn([1, 3, 5], { time: '15:30' }), sessions, options)).toMatchObject({
      day: '2027-02-12',
      clock: '15:30',
      weekdays: [1, 3, 5],
    });
  });

  test('a make-up for a package that ended long ago is proposed for tomorrow', () => {
    const missed = session('01-04 09:00', { status: 'missed' });
    const options = { today: '2027-01-20', closures: [], single: true };

    expect(packageAfter(packageOn([0, 1, 2, 3, 4, 5, 6]), [missed], options)).toMatchObject({
      day: '2027-01-21',
      count: '1',
    });
  });
});

describe('a preview', () => {
  test('mother care still follows the bath after a move, and keeps its own length', () => {
    const bath = session('01-06 09:00');
    const care = session('01-06 09:45', { packageId: 'care', durationMin: 90 });
    const target = { day: '2027-01-07', clock: '23:30', durationMin: 30, keepWeekdays: true };
    const packages = [packageOn([3, 4]), packageOn([3, 4], { id: 'care', time: '09:45' })];
    const changes = updating([bath, care], bath, target, { packages, closures: [] }).visits;

    expect(rowsOf({ changes, sessions: [bath, care], nurse: null }, new Map())).toMatchObject([
      { startAt: session('01-07 23:30').startAt, durationMin: 30, nurseId: 'lan' },
      { startAt: session('01-08 00:15').startAt, durationMin: 90, nurseId: 'lan' },
    ]);
  });

  test('a visit that was left out stays out when the time changes', () => {
    const propose = (clock) => ({
      changes: adding(plan({ count: '3', clock }), [], {}),
      sessions: [],
      nurse: null,
    });
    const edits = new Map([[rowsOf(propose('09:00'), new Map())[1].key, { skipped: true }]]);

    expect(rowsOf(propose('15:00'), edits).map((row) => row.skipped)).toEqual([false, true, false]);
  });

  test('nurses who alternate take the visits in turn', () => {
    const [nurse, ...alternates] = ['lan', 'yen'].map((nurseId) => ({
      nurseId,
      nurseName: nurseId,
    }));
    const changes = adding(plan({ count: '4' }), [], { nurseId: 'lan' });

    expect(
      rowsOf({ changes, sessions: [], nurse, alternates }, new Map()).map(
        (row) => row.change.nurseId,
      ),
    ).toEqual(['lan', 'yen', 'lan', 'yen']);
  });

  test('edits to single visits outlive a longer package and a choice of nurse', () => {
    const propose = (count, nurse) => ({
      changes: adding(plan({ count }), [], { nurseId: nurse?.nurseId ?? null }),
      sessions: [],
      nurse,
    });
    const [first, second] = rowsOf(propose('2', null), new Map());
    const { startAt } = session('01-06 14:00');
    const edits = new Map([
      [first.key, { startAt, insteadOf: first.proposedAt }],
      [second.key, { skipped: true }],
    ]);

    const rows = rowsOf(propose('3', { nurseId: 'yen', nurseName: 'Hải Yến' }), edits);
    expect(rows.filter(changesAnything).map((row) => row.change)).toMatchObject([
      { startAt, nurseId: 'yen' },
      { startAt: session('01-08 09:00').startAt, nurseId: 'yen' },
    ]);
  });
});
