import { describe, expect, test } from 'vitest';
import { dateCell, rawXlsx, textCell, xlsOf } from '#tests/support/raw-workbooks';
import { csvOf, customerRows, xlsxOf } from '#tests/support/sheets';
import { read } from './read';

const readRow = (cells) => read(csvOf(customerRows([cells])));
const [header, first, second] = customerRows([{}, {}]);

describe('a workbook from another program', () => {
  const rowXml = (cells, changes = {}, attributes = '') =>
    `<row ${attributes}>${cells.map((cell, index) => changes[index] ?? textCell(cell)).join('')}</row>`;
  const readWith = (changes, settings) =>
    read(rawXlsx(rowXml(header) + rowXml(first, changes), settings));

  test('is read without cell addresses, beside a sheet that is a chart', async () => {
    expect((await readWith()).records).toEqual((await readRow({})).records);
  });

  test.each(['true', '1'])('counts its days from 1904 with date1904="%s"', async (value) => {
    const { records } = await readWith({ 2: dateCell(44_926) }, `date1904="${value}"`);
    expect(records[0].customer.babyBirthDate).toBe('2027-01-01');
  });

  test('keeps all of a text that is partly formatted, and puts none into an empty cell', async () => {
    const { records } = await readWith({ 1: '<c t="s"><v/></c>', 7: '<c t="s"><v>0</v></c>' });
    expect(records[0].customer).toMatchObject({ babyName: null, notes: 'Cổng xanh' });
  });

  test('has a problem for a formula that was never worked out', async () => {
    const { problems } = await readWith({ 11: '<c><f>30+15</f></c>' });
    expect(problems).toMatchObject([{ field: 'durationMin', code: 'formula_error' }]);
  });

  test('leaves out a hidden row, and says so', async () => {
    const rows = rowXml(header) + rowXml(first, {}, 'r="2" hidden="1"') + rowXml(second);
    expect(await read(rawXlsx(rows))).toMatchObject({
      numbers: [3],
      layouts: [{}, { hiddenRows: [2] }],
    });
  });

  test('may be formatted down to its last cell', async () => {
    const corner = '<row r="1048576"><c r="XFD1048576" s="1"/></row>';
    expect((await read(rawXlsx(rowXml(header) + rowXml(first) + corner))).numbers).toEqual([2]);
  });

  test('may be an .xls, which cannot say what is hidden', async () => {
    const { records } = await readRow({});
    expect(await read(xlsOf([header, first]))).toMatchObject({
      records,
      layouts: [{ mayHideRows: true }],
    });
  });
});

test.each([
  [{ 'Số buổi': '10', 'Số buổi còn lại': '3' }, { pattern: { count: 3, usedBefore: 7 } }],
  [{ 'Số buổi': '10', 'Đã làm': '4' }, { pattern: { count: 6, usedBefore: 4 } }],
  [{ 'Số buổi': '10', 'Số buổi còn lại': '' }, { pattern: { count: 10, usedBefore: 0 } }],
  [{ 'Số buổi': '10', 'Số buổi còn lại': '0' }, { packages: [] }],
  [{ Giờ: '8h-9h30' }, { pattern: { clock: '08:00', durationMin: 90 } }],
  [{ Giờ: '19:00 – 07:00' }, { pattern: { clock: '19:00', durationMin: 720 } }],
  [{ Giờ: 'từ 2h đến 3h chiều' }, { pattern: { clock: '14:00', durationMin: 60 } }],
  [{ Giờ: '11h-1h' }, { pattern: { clock: '11:00', durationMin: 120 } }],
  [{ Giờ: '8-10h', 'Thời lượng': '45' }, { pattern: { clock: '08:00', durationMin: 45 } }],
  [{ Giờ: '9.3' }, { pattern: { clock: '09:30' } }],
  [
    { 'Ngày bắt đầu': '7/1', 'Ngày sinh bé': '28/12' },
    { pattern: { firstDay: '2027-01-07' }, customer: { babyBirthDate: '2026-12-28' } },
  ],
  [
    { 'Dịch vụ': 'Tắm bé và chăm mẹ', 'Số buổi': '10 + 5', Giờ: '8h-9h30' },
    {
      packages: [
        { count: 10, durationMin: 45 },
        { count: 5, clock: '08:45' },
      ],
    },
  ],
  [
    { 'Số điện thoại': '0912 345 678 0987 654 321' },
    { customer: { phone: '0912345678', contactPhone: '0987654321', contactName: null } },
  ],
  [
    { 'Số điện thoại': '912345678 / anh Nam: +82 10-5550-0123' },
    { customer: { phone: '0912345678', contactPhone: '+821055500123', contactName: 'anh Nam' } },
  ],
  [{ 'Số điện thoại': '0912345678 (Zalo)' }, { customer: { notes: '0912345678 (Zalo)' } }],
  [{ Quận: 'Thảo Điền' }, { customer: { district: '769' } }],
  [{ Quận: 'Q1', 'Phường/xã mới': 'P. Bến Nghé' }, { customer: { district: '760' } }],
  [{ 'Ghi chú': 'Có chó không? Xem maps.google.com/?q=1' }, { customer: {} }],
])('%o is understood', async (cells, record) => {
  expect(await readRow(cells)).toMatchObject({ records: [record], problems: [] });
});

test.each([
  [{ 'Ngày sinh bé': '12/05/1994' }, 'not_a_baby'],
  [{ 'Ngày sinh bé': '12/5/94' }, 'not_a_baby'],
  [{ 'Tên mẹ': 'Lê Th? Hà' }, 'lost_letters'],
  [{ 'Địa chỉ': '12 ???ng Láng' }, 'lost_letters'],
  [{ 'Tên mẹ': 'Nguyá»…n Lan' }, 'undecodable'],
  [{ 'Tên mẹ': '\u001B[32mLan' }, 'undecodable'],
  [{ 'Địa chỉ': '04-Feb' }, 'retyped'],
  [{ Quận: '1.1' }, 'retyped'],
  [{ Giờ: '8h-6h' }, 'ambiguous_time'],
  [{ Giờ: '8h-9h', 'Thời lượng': '90' }, 'too_long_for_hours'],
  [{ 'Số buổi': '3', 'Số buổi còn lại': '10' }, 'counts_differ'],
  [{ 'Số điện thoại': '0912345678, 0987654321, 0903000111' }, 'three_phones'],
])('%o is questioned', async (cells, code) => {
  expect(await readRow(cells)).toMatchObject({ records: [], problems: [{ row: 2, code }] });
});

test('a file saved as ANSI, whose headers lost their accents too, is one problem', async () => {
  const ansi = Buffer.from(
    csvOf([header, first])
      .toString()
      .replace(/[^\0-\x7f]/g, '?'),
  );
  expect((await read(ansi)).problems).toMatchObject([{ code: 'lost_letters', wholeSheet: true }]);
});

test('a header may be abbreviated, and each column that is not read is named', async () => {
  const rows = [
    [...header.with(13, 'ĐD phụ trách'), 'Nguồn', ''],
    [...first.with(13, 'Lan'), '500', 'x'],
  ];
  expect(await read(csvOf(rows))).toMatchObject({
    records: [{ nurse: { userId: 'lan' } }],
    layouts: [{ ignoredColumns: ['Nguồn', 'P'] }],
  });
});

test('the date and signatures under a table are left out, and an unfinished row is not', async () => {
  const below = [
    ['Lê Mai'],
    [],
    ['', '', 'TP.HCM, ngày 5 tháng 1 năm 2027'],
    ['Người lập'],
    ['Võ Chi'],
  ];
  expect(await read(csvOf([header, first, ...below]))).toMatchObject({
    numbers: [2, 3],
    layouts: [{ footerRows: [5, 6, 7] }],
  });
});

test('what the spreadsheet made a date is questioned in an address, and pointed out in a note', async () => {
  const day = new Date('2027-02-04');
  expect(
    await read(await xlsxOf({ Khách: [header, first.with(4, day), second.with(7, day)] })),
  ).toMatchObject({
    problems: [{ row: 2, field: 'address', code: 'retyped' }],
    warnings: [{ row: 3, field: 'notes', code: 'retyped' }],
    records: [{ customer: { notes: '04/02/2027' } }],
  });
});

test('date cells whose day and month an American Excel has swapped are questioned', async () => {
  const rows = [header, first.with(8, new Date('2027-07-01')), second.with(8, '25/1/2027')];
  expect((await read(await xlsxOf({ Khách: rows }))).problems).toMatchObject([
    { row: 2, code: 'swapped_date' },
  ]);
});
