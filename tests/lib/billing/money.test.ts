import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PositiveMoney } from '#types/billing/money';
import { formatMoney, readMoney, shareOf, splitInProportion } from '#lib/billing/money';
import { optionalTypedMoney, typedMoney } from '#lib/billing/typed-money';

test.each([
  ...['1.500.000', '1,500,000', '1 500 000 đ', '1500000', '1500k', '1.500K', '1tr5', '1tr500'],
  ...['1,5 triệu', '1.5m', '1 triệu rưỡi', '1tr500k', '1.500.000,00 VNĐ', '1500 nghìn đồng'],
])('"%s" is one and a half million', (typed) => {
  expect(readMoney(typed)).toBe(1_500_000);
});

test.each([
  ['1tr05', 1_050_000],
  ['1tr50k', 1_050_000],
  ['2tr', 2_000_000],
  ['1,5k', 1_500],
  ['0', 0],
])('"%s" is %i', (typed, amount) => {
  expect(readMoney(typed)).toBe(amount);
});

test.each(['', 'k', '1.5', '15.00.000', '1.500,000', '-500', '1,5tr5', '1e6', '9'.repeat(20)])(
  '"%s" is not guessed at',
  (typed) => expect(readMoney(typed)).toBeUndefined(),
);

test('whatever is shown can be typed back', () => {
  fc.assert(
    fc.property(fc.nat(2e9), fc.constantFrom('vi', 'en'), (amount, language) => {
      expect(readMoney(formatMoney(amount, language))).toBe(amount);
    }),
  );
});

test('a share is rounded half up', () => {
  expect([shareOf(1_000_000, 2, 3), shareOf(1_000_000, 1, 3), shareOf(5, 1, 2)]).toEqual([
    666_667, 333_333, 3,
  ]);
});

test('a split adds up to the đồng, and no part is a đồng from its proportion', () => {
  const weights = fc.array(fc.integer({ min: 1, max: 1e8 }), { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(fc.nat(2e9), weights, (amount, weights) => {
      const parts = splitInProportion(amount, weights);
      const whole = weights.reduce((a, b) => a + b);
      expect(parts.reduce((a, b) => a + b)).toBe(amount);
      for (const [index, part] of parts.entries())
        expect(Math.abs(part - (amount * weights[index]) / whole)).toBeLessThanOrEqual(1);
    }),
  );
});

test('a form reads an amount, and says what is wrong with one', () => {
  const problem = (text) => typedMoney(PositiveMoney).safeParse(text).error.issues[0].message;
  expect(typedMoney(PositiveMoney).parse('1tr5')).toBe(1_500_000);
  expect(optionalTypedMoney(PositiveMoney).parse(' ')).toBeNull();
  expect(['1.5', '0', '3000tr'].map(problem)).toEqual(['amount', 'out_of_range', 'out_of_range']);
});
