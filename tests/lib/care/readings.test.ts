import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseTemperature, parseWeight } from '#lib/care/readings';

test.each(['38,5', '38.5', ' 38,50 ', '38,5°C', '38,5 ℃', '38,5 độ', '３８．５'])(
  '"%s" is 38.5 °C',
  (typed) => expect(parseTemperature(typed)).toEqual({ value: 38.5 }),
);

test.each(['3200', '3.200', '3,200', '3 200', '3\u00a0200', '3200g', '3.200 gam'])(
  '"%s" is 3,200 g',
  (typed) => expect(parseWeight(typed)).toEqual({ value: 3200 }),
);

test.each(['3,2', '3.25', '3', '32', '3,2 kg', '3kg2', '3200,5'])('"%s" asks for grams', (typed) =>
  expect(parseWeight(typed).error).toBe('use_grams'),
);

test.each([
  [parseTemperature, '33,9', '34', '42,0', '42,1'],
  [parseWeight, '999', '1.000', '8.000', '8001'],
])('a range includes its ends and nothing beyond', (parse, below, lowest, highest, above) => {
  expect([below, lowest, highest, above].map((typed) => parse(typed).error)).toEqual([
    'out_of_range',
    undefined,
    undefined,
    'out_of_range',
  ]);
});

test.each(['sốt', '38,5,1', '3 8', '-38', '3.8e1'])('"%s" is not a temperature', (typed) =>
  expect(parseTemperature(typed).error).toBe('not_a_number'),
);

test('whatever is typed gives a value or an error, and only a blank gives neither', () => {
  const typing = fc.oneof(fc.string(), fc.stringMatching(/^[0-9., ]{1,7}$/));
  fc.assert(
    fc.property(typing, fc.constantFrom(parseTemperature, parseWeight), (typed, parse) => {
      const { value, error } = parse(typed);
      expect(value === null && error === undefined).toBe(typed.trim() === '');
      expect(value).not.toBeNaN();
    }),
  );
});

test('every reading in range is read back as either language writes it', () => {
  const language = fc.constantFrom('vi', 'en');
  const grams = fc.integer({ min: 1000, max: 8000 });
  const tenths = fc.integer({ min: 340, max: 420 });
  fc.assert(
    fc.property(language, grams, tenths, (language, grams, tenths) => {
      expect(parseWeight(grams.toLocaleString(language)).value).toBe(grams);
      expect(parseTemperature((tenths / 10).toLocaleString(language)).value).toBe(tenths / 10);
    }),
  );
});
