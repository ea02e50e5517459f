import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { readTables } from '#services/server/spreadsheets/read-tables';
import { csvOf, customerRows, nurseRows, xlsxOf } from '#tests/support/sheets';
import { read } from './read';

function edited(workbook, path, change) {
  const parts = unzipSync(workbook);
  return Buffer.from(
    zipSync({ ...parts, [path]: strToU8(change(Buffer.from(parts[path]).toString())) }),
  );
}

const withSheet = async (change) =>
  edited(await xlsxOf({ Khách: rows }), 'xl/worksheets/sheet1.xml', change);

const rows = customerRows([{ 'Ghi chú': 'Cổng "xanh";\ngọi trước' }, { 'Tên mẹ': 'Tống Thị Mai' }]);
const [header, first, second] = rows;
const clean = await read(csvOf(rows));
const english = [
  'Mother name',
  'Baby name',
  'Baby birth date',
  'Phone',
  'Address',
  'District',
  'Service',
  'Notes',
  'Start date',
  'Time',
  'Sessions',
  'Duration',
  'Weekdays',
  'Nurse',
];

test('a clean file gives what the forms would send', () => {
  expect(clean.problems).toEqual([]);
  expect(clean.records[0]).toMatchObject({
    customer: {
      motherName: 'Trần Thu Hà',
      babyBirthDate: '2026-12-28',
      district: '770',
      notes: 'Cổng "xanh";\ngọi trước',
    },
    pattern: {
      firstDay: '2027-01-07',
      clock: '09:30',
      count: 3,
      durationMin: 60,
      weekdays: [0, 1, 2, 3, 4, 5, 6],
    },
  });
});

describe('a file as people keep it gives the same as a clean one', () => {
  const typed = (row) =>
    row
      .with(2, new Date('2026-12-28'))
      .with(3, Number(row[3]))
      .with(8, new Date('2027-01-07'))
      .with(9, { value: 9.5 / 24, format: 'h:mm' })
      .with(10, 3);
  const files = {
    semicolons: () => csvOf(rows, { delimiter: ';' }),
    'pasted cells': () => csvOf(rows, { delimiter: '\t' }),
    'a byte-order mark': () => csvOf(rows, { bom: true }),
    'UTF-16': () =>
      Buffer.from(
        `\uFEFF${csvOf(rows, { delimiter: '\t', record_delimiter: 'windows' })}`,
        'utf16le',
      ),
    'Windows line ends': () => Buffer.from(csvOf(rows).toString().replaceAll('\n', '\r\n')),
    'old Mac line ends': () => Buffer.from(csvOf(rows).toString().replaceAll('\n', '\r')),
    'decomposed accents': () => Buffer.from(csvOf(rows).toString().normalize('NFD')),
    'names wrapped or copied from a web page': () =>
      csvOf([header, first.with(0, 'Trần\u00A0Thu \nHà'), second]),
    'cells merged down a column': () =>
      xlsxOf({
        Khách: [
          header,
          first.with(5, { value: 'Q3', rowSpan: 2 }).with(9, { value: '9h30', rowSpan: 2 }),
          second.with(5, null).with(9, null),
        ],
      }),
    'a hidden sheet of old rows': async () =>
      edited(
        await xlsxOf({ Cũ: customerRows([{ 'Tên mẹ': 'Cũ' }]), Khách: rows }),
        'xl/workbook.xml',
        (xml) => xml.replace('name="Cũ"', 'name="Cũ" state="hidden"'),
      ),
    'English headers': () => csvOf([english, first, second]),
    'headers in capitals, with notes': () =>
      csvOf([header.map((title) => ` ${title.toUpperCase()} (*)`).with(3, 'SDT'), first, second]),
    'columns in another order': () => csvOf(rows.map((row) => row.toReversed())),
    'extra and empty columns': () =>
      csvOf(rows.map((row, index) => ['', index || 'STT', ...row, index ? '500.000' : 'Giá', ''])),
    'a title, empty rows and a total': () =>
      csvOf([
        ['DANH SÁCH KHÁCH; THÁNG 1, 2027'],
        [],
        header,
        first,
        ['', ''],
        second,
        ['Tổng cộng: 2 khách', ...Array(9).fill(''), 6],
      ]),
    'a header repeated on a second page': () => csvOf([header, first, header, second]),
    'date, time and number cells': () => xlsxOf({ Khách: [header, typed(first), typed(second)] }),
    'several sheets': () =>
      xlsxOf({
        'Ghi chú': [['Nội bộ']],
        'Điều dưỡng': nurseRows([{}]),
        T1: [header, first],
        T2: [english, second],
      }),
  };
  test.each(Object.keys(files))('%s', async (name) => {
    expect(await read(await files[name]())).toMatchObject({ records: clean.records, problems: [] });
  });
});

test('rows are numbered as the sheet shows them', async () => {
  const sheet = [['Danh sách'], [], header, first, [], second];
  expect((await read(csvOf(sheet))).numbers).toEqual([4, 6]);
  expect((await read(await xlsxOf({ Khách: sheet }))).numbers).toEqual([4, 6]);
});

test('a length is in hours where the header says so, and a bare 12 for a night shift is not guessed', async () => {
  const shift = customerRows([{ 'Dịch vụ': 'Người cao tuổi', 'Thời lượng': '12' }]);
  const inHours = await read(csvOf([header.with(11, 'Thời lượng (giờ)'), shift[1]]));
  expect(inHours.records[0].pattern.durationMin).toBe(720);
  expect((await read(csvOf(shift))).problems).toMatchObject([{ row: 2, code: 'duration' }]);
});

test('columns are mapped by hand, with or without a header', async () => {
  const { columns } = clean.layouts[0];
  const unknown = csvOf([header.map((_, index) => `Cột ${index}`), first, second]);
  expect((await read(unknown)).layouts[0].headers[3]).toEqual({
    index: 3,
    title: 'Cột 3',
    example: '0912345678',
  });
  expect((await read(unknown, { 0: { headerRow: 1, columns } })).records).toEqual(clean.records);

  const bare = csvOf([first, second], { delimiter: '\t' });
  expect((await read(bare)).layouts[0].headerRow).toBe(0);
  expect((await read(bare, { 0: { headerRow: 0, columns } })).records).toEqual(clean.records);
});

describe('what cannot be read gets a row, a column and a cause', () => {
  const plainRows = customerRows([{}, {}, {}]).map((row) =>
    row.with(4, row[4].replace(',', '')).join(),
  );
  const withNote = (row, note) => row.replace('Tắm bé,', `Tắm bé,${note}`);
  const cases = {
    'an old Windows encoding': [
      Buffer.from(csvOf(rows).toString(), 'latin1'),
      { row: 1, column: 'A', code: 'undecodable' },
    ],
    'one garbled cell': [
      csvOf([header, first.with(1, 'B\uFFFDng')]),
      { row: 2, column: 'Tên bé', code: 'undecodable' },
    ],
    'a quote that never closes': [
      Buffer.from(plainRows.with(2, withNote(plainRows[2], '"gọi')).join('\n')),
      { row: 3, column: 'H', code: 'open_quote' },
    ],
    'a quote that swallows a row': [
      Buffer.from(
        plainRows
          .with(1, withNote(plainRows[1], '"gọi'))
          .with(3, withNote(plainRows[3], 'cổng "xanh'))
          .join('\n'),
      ),
      { row: 2, column: 'H', code: 'open_quote' },
    ],
    'more cells than headers': [
      csvOf([header, [...first, 'thừa']]),
      { row: 2, column: 'O', code: 'extra_cells' },
    ],
    'a missing column': [
      csvOf(rows.map((row) => row.toSpliced(5, 1))),
      { row: 1, column: 'Quận', code: 'missing_column' },
    ],
    'two phone columns': [
      csvOf([header.with(7, 'Phone'), first]),
      { row: 1, code: 'column_twice', names: ['D', 'H'] },
    ],
    'a header alone': [csvOf([header]), { code: 'no_rows' }],
    'an empty file': [Buffer.alloc(0), { code: 'no_rows' }],
    'half a package': [
      csvOf(customerRows([{ Giờ: '' }])),
      { row: 2, column: 'Giờ', code: 'incomplete_package' },
    ],
    'Mrs Tống without a phone': [
      csvOf(customerRows([{ 'Tên mẹ': 'Tống', 'Số điện thoại': '' }])),
      { row: 2, column: 'Số điện thoại', code: 'required' },
    ],
  };
  test.each(Object.keys(cases))('%s', async (name) => {
    const [bytes, problem] = cases[name];
    expect(await read(bytes)).toMatchObject({ records: [], problems: [problem] });
  });
});

test('a formula’s error is a problem, never a blank that takes the default', async () => {
  const lookup = '<c r="N2" t="e"><f>VLOOKUP(A2,X:Y,2,0)</f><v>#N/A</v></c></row><row r="3"';
  const bytes = await withSheet((xml) => xml.replace('</row><row r="3"', lookup));
  expect((await read(bytes)).problems).toMatchObject([
    { row: 2, column: 'Điều dưỡng', code: 'formula_error' },
  ]);
});

describe('a file is refused whole', () => {
  const withRow = (row) => withSheet((xml) => xml.replace('</sheetData>', `${row}</sheetData>`));
  const tooLarge = { code: 'too_large' };
  const fileError = (code) => ({ details: { errors: [{ field: 'file', code }] } });

  /** Rewrites the size that the archive's directory states for its sheet. */
  function stating(bytes, size) {
    const nameAt = bytes.lastIndexOf('xl/worksheets/sheet1.xml');
    bytes.writeUInt32LE(size, nameAt - 22);
    return bytes;
  }
  const padded = () =>
    withRow(`<!--${Array.from({ length: 60_000 }, (_, index) => index * 7919).join()}-->`);

  const cases = {
    'a workbook with a password': [
      () => Buffer.from('d0cf11e0a1b11ae1', 'hex'),
      fileError('spreadsheet_format'),
    ],
    'a workbook cut short': [
      async () => (await xlsxOf({ Khách: rows })).subarray(0, 900),
      fileError('spreadsheet_damaged'),
    ],
    'another kind of archive': [
      () => Buffer.from(zipSync({ 'a.txt': strToU8('a') })),
      fileError('spreadsheet_damaged'),
    ],
    'a zip bomb': [async () => stating(await padded(), 101 * 1024 * 1024), tooLarge],
    'a bomb that understates its size': [
      async () => stating(await padded(), 900),
      fileError('spreadsheet_damaged'),
    ],
    'one cell in the far corner': [
      () => withRow('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
      tooLarge,
    ],
    'a row past the end of Excel': [
      () => withRow('<row r="999999999"><c><v>1</v></c></row>'),
      tooLarge,
    ],
    'too many rows': [() => Buffer.from('a,b\n'.repeat(30_000)), fileError('too_many')],
  };
  test.each(Object.keys(cases))('%s', async (name) => {
    const [make, refusal] = cases[name];
    await expect(readTables(await make(), 'customers')).rejects.toMatchObject(refusal);
  });
});
