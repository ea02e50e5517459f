import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AnyPhone } from '#types/core/fields';
import { shortName, sortNameOf } from '#lib/text/names';
import { fold, matchesSearch, searchTextOf } from '#lib/text/search';

const hue = searchTextOf('Đặng Thị Huệ', 'Bông', '0912345678');

test.each([
  'dang hue',
  'HUỆ',
  'Huệ'.normalize('NFD'),
  'hue dang',
  '5678',
  '091 234 5678',
  '+84 912 345',
  '345.678',
  'hue 5678',
  '\u00D0ặng',
  '\u0189ặng Hu\u200Bệ',
  'Ｈｕệ',
  'B\u043Eng',
  '0912\u2011345\u2011678',
  'hue +84 912 345 678',
  ' ',
])('“%s” finds Đặng Thị Huệ', (query) => expect(matchesSearch(hue, query)).toBe(true));

test.each(['hue lan', '%', 'h_e', 'h.e', '5679'])('“%s” does not', (query) =>
  expect(matchesSearch(hue, query)).toBe(false),
);

test.each(['(028) 3822 9999', '+82 10 5550 0123', '0082 10-5550-0123', '(+84) 912.345.678'])(
  'the number %s is found as it was typed',
  (typed) => expect(matchesSearch(searchTextOf('Huệ', AnyPhone.parse(typed)), typed)).toBe(true),
);

test('a name is found by itself in any case and Unicode form', () => {
  const names = fc.string({ unit: fc.constantFrom(...'aăâđĐeêệỆioôơớuưữyỹNg ') });
  fc.assert(
    fc.property(names, (name) => {
      expect(fold(name)).toMatch(/^[a-z ]*$/);
      expect(matchesSearch(searchTextOf(name), name.toUpperCase().normalize('NFD'))).toBe(true);
    }),
  );
});

test('colleagues are called and ordered by their given names', () => {
  expect(['Nguyễn Thị Ngọc Lan', 'Lê Thị Hoa', 'Võ Chi', 'Mai'].map(shortName)).toEqual([
    'Ngọc Lan',
    'Hoa',
    'Chi',
    'Mai',
  ]);
  expect(sortNameOf('Võ Thị Ánh') < sortNameOf('Bùi Kim Chi')).toBe(true);
});
