import { expect, test } from 'vitest';
import { csvOf, xlsxOf } from '#tests/support/sheets';
import { bankShapes, statementRows } from '#tests/support/statements';
import { office } from './office';

const HEADER = ['Ngày', 'Ghi có', 'Nội dung'];

test.each(Object.keys(bankShapes))(
  'a statement shaped like %s’s is read as it is',
  async (bank) => {
    const { ha, send, accountOf } = await office();
    const rows = statementRows(
      [
        { day: '2027-01-02', amount: 1_500_000, message: `Ha chuyen ${ha.code} cam on` },
        { amount: -300_000, message: `hoan tien ${ha.code}` },
      ],
      bank,
    );

    expect(await send(csvOf(rows))).toMatchObject({ created: 1, debits: 1, problems: [] });
    expect((await accountOf(ha)).paid).toBe(0);
    const workbook = await xlsxOf({ 'Sao kê': rows });
    expect(await send(workbook, { commit: true })).toMatchObject({
      created: 1,
      skipped: 0,
      problems: [],
    });
    expect(await send(csvOf(rows), { commit: true })).toMatchObject({ created: 0, skipped: 1 });
    const { balance, payments } = await accountOf(ha);
    expect(balance).toBe(500_000);
    expect(payments[0]).toMatchObject({
      method: 'transfer',
      paidAt: expect.stringMatching(/^2027-01-02/),
    });
  },
);

test('a web page under a workbook’s name is read', async () => {
  const { ha, send } = await office();
  const rows = statementRows([{ message: `me&nbsp;be<br>${ha.code}` }], 'Vietcombank').map(
    (cells) => `<tr>${cells.map((cell) => `<td class=x>${cell}</td>`).join('')}</tr>`,
  );
  const page = `\uFEFF<html><head><meta charset="utf-8"></head><body><table>${rows.join('\n')}</table>`;

  expect(await send(Buffer.from(page))).toMatchObject({ created: 1, problems: [] });
});

test('one column of amounts is read by its signs, or by a column that says which way', async () => {
  const { ha, send } = await office();
  const signed = ['+500.000 VND', '-500,000', '(500,000)', '500,000-'].map((cell) => [
    '4/1/2027',
    cell,
    ha.code,
  ]);
  const marked = ['C', 'D', 'Nợ', '-'].map((way) => ['4/1/2027', 500_000, ha.code, way]);

  for (const rows of [
    [['Ngày', 'Số tiền', 'Nội dung'], ...signed],
    [['Ngày', 'Số tiền', 'Nội dung', 'Nợ/Có'], ...marked],
  ])
    expect(await send(csvOf(rows))).toMatchObject({ created: 1, debits: 3, problems: [] });
});

test('no message makes a transfer a total, a signature or a fault', async () => {
  const { send } = await office();
  const messages = ['Tong cong', 'so du con lai', 'du chua?em', '#N/A', '', 'ghi chu ngay 4/1'];
  const { lines } = await send(
    csvOf([HEADER, ...messages.map((text) => ['4/1/2027', 500_000, text])]),
  );

  expect(lines.map(({ message }) => message)).toEqual(messages);
});

test('a credit that cannot be read is named, and costs no other', async () => {
  const { ha, send } = await office();
  const cells = [
    ['', 1],
    ['31/2/2027', 1],
    ['6/1/2027', 1],
    ['4/1/2027', '1.5'],
    ['4/1/2027', 3e9],
    ['4/1/2027', 1],
  ];
  const result = await send(csvOf([HEADER, ...cells.map((row) => [...row, ha.code])]), {
    commit: true,
  });

  expect(result.created).toBe(1);
  expect(result.problems.map(({ row, column, code }) => [row, column, code])).toEqual([
    [2, 'Ngày', 'required'],
    [3, 'Ngày', 'date'],
    [4, 'Ngày', 'in_future'],
    [5, 'Ghi có', 'amount'],
    [6, 'Ghi có', 'out_of_range'],
  ]);
});

test('columns with unknown headers are mapped by hand', async () => {
  const { ha, send } = await office();
  const file = csvOf([
    ['Khi nào', 'Vào', 'Lời nhắn'],
    ['4/1/2027', 500_000, ha.code],
  ]);
  const mapping = JSON.stringify({
    0: { headerRow: 1, columns: { paidOn: 0, credit: 1, message: 2 } },
  });

  expect((await send(file)).problems.map(({ code }) => code)).toEqual(
    Array(3).fill('missing_column'),
  );
  expect(await send(file, { mapping })).toMatchObject({ created: 1, problems: [] });
});
