import { expect, test } from 'vitest';
import { describeAge, describeBaby, describeFindings } from '#lib/care/describe';
import { doorSummary } from '#lib/care/door-summary';
import { growthChart } from '#lib/care/growth-chart';
import { measurementsOf } from '#lib/care/measurements';
import { babyOf } from '#lib/customers/babies';
import { session, time } from '../agenda/samples';

const done = (start, outcome) => session(start, { status: 'completed', ...outcome });
const chartOf = (fields, sessions) =>
  growthChart(babyOf(fields), measurementsOf(babyOf(fields), 0, sessions));

test('at the door, the last weight, temperature and notes may each be from another visit', () => {
  const sessions = [
    done(time('09:00', 2), { babyWeightG: 3100, motherNotes: 'Rốn hơi ướt' }),
    done(time('09:00', 3), { babyWeightG: 3190, babyTempC: 37 }),
    done(time('09:00', 4), { babyTempC: 36.9 }),
  ];
  expect(doorSummary(session(time('09:00')), [babyOf({})], sessions)).toEqual({
    lastReadings: [{ babyWeightG: 3190, babyTempC: 36.9 }],
    lastNoted: sessions[0],
  });
});

test('the curve starts at the birth weight, over WHO’s five percentiles', () => {
  const baby = { babyBirthDate: '2027-01-02', babySex: 'male', birthWeightG: 3300 };
  const chart = chartOf(baby, [done(time('00:30'), { babyWeightG: 3150 })]);
  expect(chart.weights.slice(0, 5)).toEqual([3300, null, null, 3150, null]);
  expect(chart.percentiles.map(([atBirth]) => Math.round(atBirth / 100) / 10)).toEqual([
    2.5, 2.9, 3.3, 3.9, 4.3,
  ]);
});

test.each([
  ['no sex', { babyBirthDate: '2027-01-02' }],
  ['no birth date', { babySex: 'male', birthWeightG: 3300 }],
  ['a birth date after the visit', { babySex: 'male', babyBirthDate: '2027-02-01' }],
])('with %s the chart shows the weights alone', (_, baby) => {
  const chart = chartOf(baby, [done(time('09:00'), { babyWeightG: 3150 })]);
  expect(chart.percentiles).toEqual([]);
  expect(chart.weights.filter(Boolean)).toEqual([3150]);
});

test('a normal reading later in the day does not hide a fever on the chart', () => {
  const sessions = [
    done(time('09:00'), { babyTempC: 38.4 }),
    done(time('16:00'), { babyTempC: 37 }),
  ];
  expect(chartOf({}, sessions).temperatures[0]).toBe(38.4);
});

test('a baby is called by name, or by her place among twins', () => {
  expect(describeBaby(['bé Bông'], 0, 'vi')).toBe('Bé Bông');
  expect(describeBaby([null], 0, 'vi')).toBe('Bé');
  expect(describeBaby([null, null], 1, 'en')).toBe('Second baby');
});

test('age is in days for two months, and absent before the birth', () => {
  const ages = ['2027-01-06', '2027-01-05', '2027-01-04', '2026-11-06', '2026-11-05'];
  expect(ages.map((born) => describeAge(born, '2027-01-05', 'en'))).toEqual([
    '',
    'born today',
    '1 day old',
    '60 days old',
    '2 months old',
  ]);
});

test('an adult’s danger sign names the mother or the patient, and an unknown finding is still shown', () => {
  const fever = [{ level: 'urgent', kind: 'danger_sign', sign: 'mother_fever' }];
  expect(describeFindings(fever, [null], 'en')).toBe('Mother: fever');
  expect(describeFindings(fever, [], 'en')).toBe('Patient: fever');
  expect(describeFindings([{ level: 'urgent', kind: 'newer' }], [], 'en')).toMatch(/worrying/);
});
