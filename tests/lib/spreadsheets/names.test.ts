import { describe, expect, test } from 'vitest';
import { districts } from '#shared/places/districts';
import { provinces } from '#shared/places/provinces';
import { wards } from '#shared/places/wards';
import { readArea, readDistricts, writeDistrict } from '#lib/spreadsheets/cells/places';
import { Roster } from '#lib/spreadsheets/cells/roster';

const city = ['79'];

describe('a district', () => {
  test.each([
    ...['Q3', 'Q.3', 'q 3', 'quan 3', 'Quận 03', 'District 3', '3', 'P.5, Q.3, TP.HCM'].map(
      (cell) => [cell, '770'],
    ),
    ...['Gò Vấp', 'go vap', 'Q. Gò Vấp', 'Go Vap District'].map((cell) => [cell, '764']),
    ...['Quận 2', 'Q9', 'TP. Thủ Đức', 'Thu Duc City'].map((cell) => [cell, '769']),
    ['Huyện Củ Chi', '783'],
  ])('“%s” is %s', (cell, district) => {
    expect(readArea(cell, city)).toEqual({ district });
  });

  test.each(['Bàn Cờ', 'phuong ban co', 'P. Bàn Cờ, Quận 3'])(
    'the new ward “%s” is kept',
    (cell) => {
      const { district, ward } = readArea(cell, city);
      expect([district, wards.get(ward).name]).toEqual(['770', 'Bàn Cờ']);
    },
  );

  test('a ward across two districts is not guessed', () => {
    expect(readArea('Bình Phú', city)).toEqual({
      code: 'ambiguous_district',
      hints: { names: ['Quận 6', 'Quận 8'] },
    });
    expect(readArea('Bình Phú, Q8', city).district).toBe('776');
  });

  test('accents tell two wards apart', () => {
    expect(readArea('Thạnh An', city).district).toBe('787');
    expect(readArea('thanh an', city).code).toBe('ambiguous_district');
  });

  test.each([
    ['Q13', 'district'],
    ['Phường 5', 'district'],
    ['Bàn Cờ, Q1', 'district'],
    ['Hoàn Kiếm', 'district_not_served'],
  ])('“%s” is refused', (cell, code) => {
    expect(readArea(cell, city).code).toBe(code);
  });

  test('a nurse has several', () => {
    expect(readDistricts('Q1, 3; Bình Thạnh và Q7 Q8', city)).toEqual([
      '760',
      '770',
      '765',
      '778',
      '776',
    ]);
  });

  test('each in the country is written so that it is read back', () => {
    const everywhere = [...provinces.keys()];
    for (const code of districts.keys()) {
      const written = writeDistrict(code, everywhere);
      expect([written, readArea(written, everywhere).district]).toEqual([written, code]);
      expect([written, readDistricts(written, everywhere)]).toEqual([written, [code]]);
    }
  });
});

describe('a nurse', () => {
  const nurses = [
    ['Nguyễn Thị Ngọc Lan', true],
    ['Trần Thị Lan', true],
    ['Lê Thanh Thủy', true],
    ['Võ Hải Yến', true],
    ['Võ Hải Yến', true],
    ['Đỗ Kiều Oanh', false],
  ].map(([fullName, active], index) => ({
    userId: `${index}`,
    fullName,
    active,
    phone: `090000000${index}`,
  }));
  const roster = new Roster(nurses);

  test.each([
    ['nguyen thi ngoc lan', 0],
    ['chị Ngọc Lan', 0],
    ['Thuỷ', 2],
    ['900000003', 3],
    ['Hải Yến - 0900 000 004', 4],
  ])('is found as “%s”', (cell, index) => {
    expect(roster.read(cell)).toBe(nurses[index]);
  });

  test.each([
    ['Thúy', 'unknown_nurse'],
    ['Ngọc Lan 0900000003', 'unknown_nurse'],
    ['Kiều Oanh', 'inactive_nurse'],
  ])('“%s” is refused', (cell, code) => {
    expect(roster.read(cell).code).toBe(code);
  });

  test('a name that fits two says what to write instead, and that finds her', () => {
    const { code, hints } = roster.read('Lan');
    expect(code).toBe('ambiguous_nurse');
    expect(hints.names.map((name) => roster.read(name))).toEqual([nurses[0], nurses[1]]);
    expect(roster.write(nurses[4])).toBe('Võ Hải Yến (0900 000 004)');
  });
});
