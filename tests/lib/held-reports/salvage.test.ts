import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RefusedReport, SalvagedReport } from '#types/held-reports/held-report';
import { outcomeFor, timesFor } from '#lib/held-reports/acceptance';
import { salvage } from '#lib/held-reports/salvage';
import { HOUR, MINUTE, timeAt, toIso } from '#lib/time/vietnam-time';

const start = timeAt('2027-01-05', '09:00');
const planned = { start, end: start + HOUR };
const anyTime = fc.integer({ min: -48 * 60, max: 48 * 60 }).map((n) => start + n * MINUTE);

test('whatever is sent, a report can be read from it', () => {
  const value = fc.oneof(fc.jsonValue({ maxDepth: 3 }), anyTime.map(toIso));
  const body = fc.dictionary(fc.constantFrom(...Object.keys(RefusedReport.shape)), value);
  fc.assert(
    fc.property(body, (sent) => {
      const report = salvage(RefusedReport.parse(sent));
      expect(SalvagedReport.parse(report)).toEqual(report);
    }),
  );
});

test('a twin’s impossible weight is kept in words, beside her sister’s good one', () => {
  const report = salvage({ babyWeightG: 3200, otherBabies: [{ babyWeightG: 32 }], issues: 'Ho' });
  expect(outcomeFor(report)).toMatchObject({
    babyWeightG: 3200,
    otherBabies: [{ babyWeightG: null }],
    issues: 'Ho\n32 g',
    tempOutOfRange: false,
  });
});

test('an accepted visit starts before it ends, and ends before its report arrived', () => {
  fc.assert(
    fc.property(anyTime, anyTime, anyTime, (startedAt, occurredAt, heldAt) => {
      const report = salvage({ startedAt: toIso(startedAt), occurredAt: toIso(occurredAt) });
      const times = timesFor(report, planned, heldAt);
      expect(times.startedAt).toBeLessThanOrEqual(times.endedAt);
      expect(times.endedAt).toBeLessThanOrEqual(heldAt);
    }),
  );
});

test('a phone whose clock said 2020 is given the planned times', () => {
  const report = salvage({ startedAt: '2020-01-01T00:00:00Z', occurredAt: '2020-01-01T00:50:00Z' });
  expect(timesFor(report, planned, start + 5 * HOUR)).toMatchObject({
    startedAt: planned.start,
    endedAt: planned.end,
  });
});

test('a held 33.5 °C names its baby, and readings for an unknown baby alert but go to nobody', () => {
  expect(salvage({ otherBabies: [{ babyTempC: 33.5 }] }).otherBabies).toMatchObject([
    { outOfRangeTempC: 33.5 },
  ]);

  const stranger = {
    babyId: '01a2e573-d1a8-82d4-a811-d99457238f31',
    babyTempC: 39,
    babySigns: ['baby_bleeding'],
  };
  expect(salvage(stranger)).toMatchObject({
    babyTempC: null,
    babySigns: [],
    dangerSigns: ['baby_bleeding'],
    tempOutOfRange: true,
    invalidValues: [{ field: 'babyTempC', value: '39' }],
  });
});
