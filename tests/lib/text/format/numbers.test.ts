import { expect, test } from 'vitest';
import { formatNumber, formatPhone } from '#lib/text/format/numbers';

test('numbers use each language’s separators', () => {
  expect([formatNumber(3240, 'vi'), formatNumber(38.5, 'vi'), formatNumber(37, 'vi', 1)]).toEqual([
    '3.240',
    '38,5',
    '37,0',
  ]);
  expect([formatNumber(3240, 'en'), formatNumber(38.5, 'en')]).toEqual(['3,240', '38.5']);
});

test.each([
  ['0912345678', '0912 345 678'],
  ['02838221234', '028 3822 1234'],
  ['19001234', '1900 1234'],
  ['', ''],
])('the number "%s" is grouped as "%s"', (phone, text) => {
  expect(formatPhone(phone)).toBe(text);
});
