import fc from 'fast-check';
import { expect, test } from 'vitest';
import { OutcomeInput } from '#types/care/outcome';
import { isBlank, observationErrors, outcomeOf } from '#lib/care/outcome';
import { readOutcome, typedOutcomeErrors, typeOutcome } from '#lib/care/typed-outcome';
import { readUnfinished } from '#lib/care/unfinished-form';

const blank = typeOutcome(outcomeOf({}), 'vi');

test('a confirmed temperature stands only for the value that was confirmed', () => {
  const typed = { ...blank, babyTempC: '33,5', confirmedTempC: 33.5 };
  expect(typedOutcomeErrors(typed)).toEqual([]);
  expect(typedOutcomeErrors({ ...typed, babyTempC: '32' })).toEqual([
    { field: 'babyTempC', code: 'out_of_range' },
  ]);
});

test('a report that is opened for correcting reads back as it was', () => {
  const outcome = outcomeOf({
    babyWeightG: 3200,
    otherBabies: [{ outOfRangeTempC: 33.5, babySigns: ['baby_bleeding'] }, {}],
    vitals: { tempC: 37.2, pulse: 80 },
  });
  expect(readOutcome(typeOutcome(outcome, 'vi'), 2)).toEqual(outcome);
});

test('a draft of 1.0.0 is read as far as it goes, and the rest is kept as typed', () => {
  const draft = {
    babyWeightG: '3,2',
    babyTempC: '392',
    otherBabies: [{ babyWeightG: '', babyTempC: '33,5' }],
  };
  expect(readUnfinished(draft, ['Cốm', 'Mít'], 'vi')).toMatchObject({
    otherBabies: [{ babyWeightG: null, outOfRangeTempC: 33.5 }],
    issues: expect.stringMatching(/Cốm: cân nặng 3,2 g.*\n.*Cốm: thân nhiệt 392 °C/),
    tempOutOfRange: true,
  });
});

test('whatever is typed into an unfinished form, the server will take it', () => {
  const text = fc.oneof(
    fc.constant(''),
    fc.nat(400).map(String),
    fc.constantFrom('33,5', '3.200', 'x'),
  );
  const fields = (...names) => fc.record(Object.fromEntries(names.map((name) => [name, text])));
  const vitals = fields('tempC', 'pulse', 'systolic', 'diastolic', 'spo2');
  fc.assert(
    fc.property(fields('babyWeightG', 'babyTempC'), vitals, (baby, vitals) => {
      const outcome = readUnfinished({ ...baby, vitals }, [null], 'en');
      const typedAny = Object.values({ ...baby, ...vitals }).some(Boolean);
      expect(isBlank(outcome)).toBe(!typedAny);
      expect(OutcomeInput.safeParse(outcome).success).toBe(true);
      expect(observationErrors(outcome)).toHaveLength(typedAny ? 0 : 1);
    }),
  );
});
