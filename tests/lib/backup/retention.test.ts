import fc from 'fast-check';
import { expect, test } from 'vitest';
import { expiredBackups } from '#lib/backup/retention';
import { addDays } from '#lib/time/vietnam-time';

const madeOn = (offsets) =>
  offsets.map((offset, index) => ({ day: addDays('2027-01-05', offset), sequence: index + 1 }));

test('whatever the clock showed, the days that were backed up last are kept', () => {
  const offsets = fc.array(fc.oneof(fc.nat(20), fc.integer({ min: -9_000, max: 9_000 })));
  fc.assert(
    fc.property(offsets, fc.integer({ min: 1, max: 14 }), (offsets, keptDays) => {
      const backups = madeOn(offsets);
      const expired = expiredBackups(backups, keptDays);
      const daysOf = (list) => new Set(list.map(({ day }) => day)).size;
      expect(daysOf(backups) - daysOf(expired)).toBeGreaterThanOrEqual(
        Math.min(keptDays, daysOf(backups)),
      );
      for (const recent of backups.slice(-keptDays)) expect(expired).not.toContain(recent);
    }),
  );
});

test('a backup dated in the future ages out like any other', () => {
  const backups = madeOn([365, 0, 1, 2]);
  expect(expiredBackups(backups, 3)).toEqual([backups[0]]);
});

test('the first release’s backups, which have no sequence, go oldest first', () => {
  const backups = madeOn([1, 0, 2]).map((backup) => ({ ...backup, sequence: 0 }));
  expect(expiredBackups(backups, 2)).toEqual([backups[1]]);
});
