import { expect, test } from 'vitest';
import { districts, HO_CHI_MINH_CITY } from '#shared/places/districts';
import { searchDistricts } from '#lib/places/district-search';

const search = (query) => searchDistricts(query, [HO_CHI_MINH_CITY]);

test.each([
  ['Quận 3', '770'],
  ['q3', '770'],
  ['Q.3', '770'],
  ['district 3', '770'],
  ['3', '770'],
  ['quan 1', '760'],
  ['quận Bình Thạnh', '765'],
  ['BINH THANH', '765'],
  ['Gò Vấp'.normalize('NFD'), '764'],
  ['Quận 2', '769'],
  ['q9', '769'],
  ['TP. Thủ Đức', '769'],
])('"%s" finds district %s first', (query, code) => {
  expect(search(query)[0].district.code).toBe(code);
});

test('a new ward’s name finds its former district, and reports the ward', () => {
  expect(search('phường ban co')).toMatchObject([
    { district: { code: '770' }, ward: { name: 'Bàn Cờ' } },
  ]);
});

test('the old city’s districts are listed before those that joined it', () => {
  const names = search('').map(({ district }) => district.name);
  expect(names[0]).toBe('Quận 1');
  expect(names.indexOf('Thủ Đức')).toBeLessThan(names.indexOf('Bà Rịa'));
});

test('only the provinces served are offered', () => {
  expect(search('Hoàn Kiếm')).toEqual([]);
  expect(searchDistricts('Hoàn Kiếm', [HO_CHI_MINH_CITY, '01'])[0].district.code).toBe('002');
});

test('every district in the country is found by its own name', () => {
  const lost = [...districts.values()].filter(
    ({ code, name, province }) =>
      !searchDistricts(name, [province]).some(
        (match) => match.district.code === code && !match.ward,
      ),
  );
  expect(lost).toEqual([]);
});

test.each([
  ['Thảo Điền', '769', 'Thảo Điền'],
  ['phuong ben nghe', '760', 'Bến Nghé'],
])('the former ward %s leads to its district, and is not stored', (query, code, alias) => {
  expect(search(query)).toEqual([{ district: districts.get(code), alias }]);
});
