import fc from 'fast-check';
import { expect, test } from 'vitest';
import { weightAtZScore, zScoreOf } from '#lib/care/growth';

// Sex, age in days, kilograms and z: samples of WHO's weekly tables and of its example survey,
// as pygrowup carries them (© UNICEF and contributors).
const weeklyTables = [
  ['male', 0, 2.1, -3],
  ['male', 14, 3.8, 0],
  ['male', 28, 6.4, 3],
  ['male', 49, 4.0, -2],
  ['male', 63, 7.2, 2],
  ['male', 84, 4.3, -3],
  ['female', 0, 3.2, 0],
  ['female', 14, 5.4, 3],
  ['female', 35, 3.3, -2],
  ['female', 49, 6.2, 2],
  ['female', 70, 3.6, -3],
  ['female', 84, 5.7, 0],
];
const survey = [
  ['female', 683, 10.4, -0.57],
  ['male', 671, 11.0, -0.59],
  ['male', 366, 9.5, -0.15],
  ['male', 354, 9.0, -0.55],
  ['female', 334, 10.0, 1.11],
  ['male', 280, 9.7, 0.74],
  ['male', 103, 5.9, -1.01],
  ['male', 594, 10.1, -0.96],
  ['male', 34, 3.6, -1.83],
  ['male', 189, 7.6, -0.48],
  ['male', 261, 9.2, 0.43],
  ['male', 530, 12.2, 1.09],
  ['male', 317, 10.5, 1.15],
  ['male', 269, 6.3, -3.08],
  ['male', 194, 11.9, 3.68],
  ['male', 0, 5.5, 3.77],
  ['male', 417, 14.2, 3.21],
];

test.each(weeklyTables)('a %s baby of %i days weighs %f kg at z = %f', (sex, days, kg, z) => {
  expect(Math.abs(weightAtZScore(sex, days, z) / 1000 - kg)).toBeLessThanOrEqual(0.051);
});

test.each(survey)('a %s baby of %i days and %f kg has z = %f', (sex, days, kg, z) => {
  expect(Math.abs(zScoreOf(sex, days, kg * 1000) - z)).toBeLessThanOrEqual(0.006);
});

test('there is no score before birth or after two years', () => {
  expect(zScoreOf('male', -1, 3200)).toBeNull();
  expect(zScoreOf('male', 730, 8000)).not.toBeNull();
  expect(zScoreOf('male', 731, 8000)).toBeNull();
});

test('a heavier baby always scores higher, also in the tails', () => {
  const sex = fc.constantFrom('female', 'male');
  const days = fc.integer({ min: 0, max: 730 });
  fc.assert(
    fc.property(sex, days, fc.integer({ min: 300, max: 8000 }), (sex, days, grams) => {
      expect(zScoreOf(sex, days, grams + 1)).toBeGreaterThan(zScoreOf(sex, days, grams));
    }),
  );
});
