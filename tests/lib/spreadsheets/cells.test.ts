import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Unreadable } from '#lib/spreadsheets/cells/cell';
import { looksMonthFirst, readDay } from '#lib/spreadsheets/cells/dates';
import { readCount } from '#lib/spreadsheets/cells/numbers';
import { readPhone } from '#lib/spreadsheets/cells/phones';
import { readKits, readService, readSkills } from '#lib/spreadsheets/cells/terms';
import { readClock, readDuration } from '#lib/spreadsheets/cells/times';
import { readWeekdays } from '#lib/spreadsheets/cells/weekdays';
import { guardFormula, unguardFormula } from '#lib/spreadsheets/table';
import { formatWeekdays } from '#lib/text/format/dates';
import { addDays } from '#lib/time/vietnam-time';

const refused = (code) => new Unreadable(code);

/** Each expected value, with the cells that mean it. */
function reads(read, cases) {
  const pairs = cases.flatMap(([value, ...cells]) => cells.map((cell) => [cell, value]));
  test.each(pairs)('“%s”', (cell, value) => expect(read(cell)).toEqual(value));
}

describe('a date is read day first', () => {
  reads(readDay, [
    ['2027-04-03', '3/4/2027', '03-04-2027', '3.4.27', '2027-04-03', '2027/4/3', '20270403'],
    ['2027-04-03', '3/4/2027 00:00', '2027-04-03T00:00:00', '2027-04-02T17:00:00Z', '46480'],
    ['2027-04-03', 'Ngày 3 tháng 4 năm 2027', '3-Apr-27', '3 April 2027', 'Apr 3, 2027'],
    [refused('date'), '31/2/2027', '3/4', 'tuần sau', '12', '3/4/027', '2027-13-01'],
    [refused('month_first'), '4/25/2027'],
  ]);

  test('any day, however it is padded and joined', () => {
    const days = fc.integer({ min: 0, max: 20_000 }).map((count) => addDays('2000-01-01', count));
    fc.assert(
      fc.property(days, fc.constantFrom('/', '-', '.'), fc.boolean(), (day, mark, isPadded) => {
        const parts = day.split('-').reverse();
        expect(readDay((isPadded ? parts : parts.map(Number)).join(mark))).toBe(day);
      }),
    );
  });

  test('where other dates put the month first, one that reads both ways is refused', () => {
    expect(looksMonthFirst(['1/25/2027', '1/26/2027', '2/3/2027'])).toBe(true);
    expect(looksMonthFirst(['1/25/2027', '2/3/2027'])).toBe(false);
    expect(looksMonthFirst(['1/25/2027', '1/26/2027', '25/1/2027'])).toBe(false);
    expect(readDay('2/3/2027', true)).toEqual(refused('month_first'));
    expect(readDay('3/3/2027', true)).toBe('2027-03-03');
  });
});

describe('a time', () => {
  reads(readClock, [
    ['09:00', '9h', '9H', '9', '9g', '9 giờ', '9h00', '9h sáng', '0.375'],
    [
      '09:30',
      '9h30',
      '09:30',
      '9:30:00',
      '9.30',
      '9 giờ 30 phút',
      '9h30p',
      '9 giờ rưỡi',
      '9:30 SA',
    ],
    ['15:00', '15h', '3h chiều', '3 PM', '3:00 p.m.', '3:00:00 CH', '2027-04-03 15:00'],
    ['03:00', '03:00', '3h sáng'],
    ['12:30', '12h30 trưa', '12:30 PM'],
    [refused('ambiguous_time'), '3h', '2h30', '4'],
    [refused('time'), '25h', '9h75', '9.5', '9h-10h', 'sáng', '15h sáng', '12h tối'],
  ]);
});

describe('a length', () => {
  reads(readDuration, [
    [60, '60', '60.0', '60 phút', '60p', '60’', '1h', '1 tiếng', '01:00', '60 min'],
    [90, '1h30', '1,5 giờ', '1.5 hours', '1 tiếng rưỡi', '1 giờ 30 phút'],
    [refused('duration'), '1.5', 'cả ngày', '45-60'],
  ]);
});

describe('a number of visits', () => {
  reads(readCount, [
    [10, '10', '10 buổi', '10.0', '10 Sessions', '1.0E+01'],
    [refused('not_a_number'), '4/10', '2.5', 'mười', '-3', '1.000'],
  ]);
});

describe('a phone', () => {
  reads(readPhone, [
    ['0912345678', '912345678', '0912 345 678', '091.234.5678', '+84 91 234 5678', '84912345678'],
    ['0912345678', "'0912345678", '912345678.0', '912,345,678', '9.12345678E+08'],
    ['0843456789', '843456789'],
    ['0912345600', '0912.3456.00'],
    ['02838221234', '2838221234', '(028) 3822 1234'],
    [refused('phone_rounded'), '9.12E+08', '8,49123E+10'],
  ]);
});

describe('weekdays', () => {
  reads(readWeekdays, [
    [
      [1, 2, 3, 4, 5, 6],
      'T2-T7',
      't2 – t7',
      'Thứ 2 đến thứ 7',
      'từ thứ hai đến thứ bảy',
      'Mon-Sat',
      '2-7',
    ],
    [
      [1, 3, 5],
      'T2, T4, T6',
      '2-4-6',
      'T2-T4-T6',
      '246',
      'T2T4T6',
      'thứ 2,4,6',
      'Mon, Wed and Fri',
    ],
    [[0, 6], 'T7, CN', 'Thứ Bảy và Chủ nhật', 'T7-CN'],
    [[0, 1, 2, 3, 4, 5, 6], 'hằng ngày', 'Hang ngay', 'T2-CN', 'Every day'],
    [[2, 4], 'Tue, Thu', 'thu 3, thu 5'],
    [[3], 'thứ tư'],
    [refused('weekdays'), 'cách ngày', 'T1', 'T2-', 'T2-T7 trừ T4'],
  ]);

  test('whatever the app writes is read back', () => {
    const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
    fc.assert(
      fc.property(weekdays, fc.constantFrom('vi', 'en'), (days, language) => {
        expect(readWeekdays(formatWeekdays(days, language))).toEqual(days);
      }),
    );
  });
});

describe('a service', () => {
  reads(readService, [
    [
      'newborn_bath',
      'tắm bé',
      'TAM BE',
      'Tắm bé tại nhà'.normalize('NFD'),
      'newborn_bath',
      'Baby bath',
    ],
    ['postpartum_care', 'Chăm sóc mẹ sau sinh', 'cham me', 'Postpartum care'],
    ['baby_hydro_swim', 'Bơi thuỷ liệu'],
    [refused('service'), 'massage', 'tắm bé + chăm mẹ'],
  ]);

  test('skills and kits are lists', () => {
    expect(readSkills('Tắm bé và thông tia sữa;')).toEqual(['newborn_bath', 'duct_clearing']);
    expect(readKits('Bộ dụng cụ tắm bé, sau sinh')).toEqual(['bathing', 'postpartum']);
    expect(readKits('Đầy đủ')).toEqual(['bathing', 'postpartum', 'duct_clearing']);
    expect(readKits('tắm bé, cân')).toEqual(refused('kit'));
  });
});

test('no cell makes a reader throw', () => {
  const cells = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[\d/:.,hTEZ+ -]{0,22}$/),
  );
  const readers = [
    readDay,
    readClock,
    readDuration,
    readCount,
    readPhone,
    readWeekdays,
    readSkills,
  ];
  fc.assert(fc.property(cells, (cell) => readers.every((read) => read(cell) !== undefined)));
});

test('text guarded against Excel never starts a formula, and is read back as it was', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^['=+@"a1-]{0,6}$/), (text) => {
      expect(guardFormula(text)).not.toMatch(/^[=+@-]/);
      expect(unguardFormula(guardFormula(text))).toBe(text);
    }),
  );
});
