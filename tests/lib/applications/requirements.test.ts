import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ageOn, parseYears } from '#lib/applications/requirements';

test('a year is added on the birthday, and for 29 February on 1 March', () => {
  expect([ageOn('2027-01-05', '2009-01-06'), ageOn('2027-01-06', '2009-01-06')]).toEqual([17, 18]);
  expect([ageOn('2026-02-28', '2008-02-29'), ageOn('2026-03-01', '2008-02-29')]).toEqual([17, 18]);
});

test('years of experience read the same with a comma, a point or their unit', () => {
  const typing = fc.tuple(
    fc.nat(7000),
    fc.constantFrom(',', '.'),
    fc.constantFrom('', ' ', ' năm', ' Years '),
  );
  fc.assert(
    fc.property(typing, ([hundredths, mark, unit]) => {
      const years = hundredths / 100;
      expect(parseYears(String(years).replace('.', mark) + unit)).toBe(years);
    }),
  );
});

test('what is not a number of years is never guessed at', () => {
  expect(parseYears('  ')).toBeUndefined();
  for (const typed of ['hai', '6 tháng', '1-2', '1.000', '-1', '1e1', 'năm'])
    expect(parseYears(typed)).toBeNaN();
});
