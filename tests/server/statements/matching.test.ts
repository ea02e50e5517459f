import { expect, test } from 'vitest';
import { csvOf, xlsxOf } from '#tests/support/sheets';
import { statementRows } from '#tests/support/statements';
import { office } from './office';

const namesAndClues = ({ suggestions }) =>
  suggestions.map(({ customer, clues }) => [customer.name, ...clues]);

test('identical transfers both count, and overlapping files add only what is new', async () => {
  const { ha, importAll, paidBy } = await office();
  const one = { message: ha.code };

  expect(await importAll([one, one])).toMatchObject({ created: 2, skipped: 0 });
  expect(await importAll([one])).toMatchObject({ created: 0, skipped: 1 });
  expect(await importAll([one, one, one, { ...one, day: '2027-01-05' }])).toMatchObject({
    created: 2,
    skipped: 2,
  });
  expect(await importAll([{ ...one, reference: 'FT27005' }])).toMatchObject({ created: 1 });
  expect(await paidBy(ha)).toBe(2_500_000);
});

test('a transfer is known again without its reference, and on a second sheet', async () => {
  const { ha, importAll, send } = await office();
  const rows = statementRows([{ message: ha.code, reference: '000123456789012345' }]);

  expect(await send(await xlsxOf({ A: rows, B: rows }), { commit: true })).toMatchObject({
    created: 1,
  });
  for (const reference of ['', '123456789012345', '1.23457E+14'])
    expect(await importAll([{ message: ha.code, reference }])).toMatchObject({
      created: 0,
      skipped: 1,
    });
});

test('two coordinators who import one file at once record it once', async () => {
  const { ha, importAll, paidBy } = await office();
  const results = await Promise.all([1, 2].map(() => importAll([{ message: ha.code }])));

  expect(results.map(({ created }) => created).sort()).toEqual([0, 1]);
  expect(await paidBy(ha)).toBe(500_000);
});

test('without one code, customers are only suggested, surest first', async () => {
  const { ha, debtor, importAll, paidBy } = await office();
  const hanh = await debtor({ motherName: 'Trần Thu Hạnh', phone: '0987654321' }, 700_000);
  const { created, lines, problems } = await importAll([
    { message: 'TRAN THU HANH ck cho sdt 84 912 345 678' },
    { message: 'MBVCB.123.TRAN TH U HA chuyen tien', amount: 2_000_000 },
    { message: 'ba ngoai gui', amount: 700_000 },
    { message: `${ha.code} va ${hanh.code}` },
    { message: 'tra lai tien gui' },
  ]);

  expect(lines.map(namesAndClues)).toEqual([
    [
      ['Trần Thu Hà', 'phone'],
      ['Trần Thu Hạnh', 'name'],
    ],
    [['Trần Thu Hà', 'name', 'amount']],
    [['Trần Thu Hạnh', 'amount']],
    [
      ['Trần Thu Hà', 'code'],
      ['Trần Thu Hạnh', 'code'],
    ],
    [],
  ]);
  expect(problems.map(({ code }) => code)).toEqual(Array(5).fill('unmatched'));
  expect([created, await paidBy(ha)]).toEqual([0, 0]);
});

test('a decision is kept, and a second one for the same transfer is refused', async () => {
  const { ha, preview, decide, paidBy } = await office();
  const transfers = [{}, {}, { message: 'lai' }];
  const { lines } = await preview(transfers);
  const answers = await Promise.all([1, 2].map(() => decide(lines[1], { customerId: ha.id })));
  await decide(lines[2], {});

  expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
  expect(await paidBy(ha)).toBe(500_000);
  expect(await preview(transfers)).toMatchObject({
    skipped: 2,
    lines: [
      { status: 'undecided' },
      { status: 'recorded', customer: { id: ha.id } },
      { status: 'set_aside' },
    ],
  });
  expect((await decide(lines[2], { customerId: ha.id })).status).toBe(204);
});

test('a transfer entered by hand is offered as the same one, for one transfer only', async () => {
  const { ha, coordinator, enterByHand, importAll, decide, paidBy } = await office();
  const entered = await enterByHand(ha);
  await enterByHand(ha, { method: 'cash' });
  await enterByHand(ha, { paidOn: '2026-12-20' });
  const transfers = [{ message: ha.code, day: '2027-01-02' }, { message: ha.code }];
  const first = await importAll(transfers);
  const sameAs = { paymentId: entered.id };

  expect(first).toMatchObject({ created: 1, problems: [{ code: 'maybe_recorded' }] });
  expect(first.lines[1].suggestions).toMatchObject([{ sameAs }]);
  const query = { paidOn: '2027-01-04', amount: 500_000 };
  expect(await coordinator.call('checkPayer', { params: ha, query })).toMatchObject({ sameAs });
  expect((await decide(first.lines[1], sameAs)).status).toBe(204);
  const again = await importAll([...transfers, {}]);
  expect(again).toMatchObject({ created: 0, skipped: 2, problems: [{ code: 'unmatched' }] });
  expect((await decide(again.lines[2], sameAs)).status).toBe(409);
  expect(await paidBy(ha)).toBe(2_000_000);
});

test('a voided transfer does not come back by itself, and can be given to another customer', async () => {
  const { ha, coordinator, debtor, importAll, decide, accountOf, paidBy } = await office();
  const sister = await debtor({}, 500_000);
  await importAll([{ message: ha.code }]);
  const [payment] = (await accountOf(ha)).payments;
  await coordinator.call('voidPayment', { params: payment, body: { reason: 'Của em gái' } });
  const { created, lines } = await importAll([{ message: ha.code }]);
  await decide(lines[0], { customerId: sister.id });

  expect([created, lines[0].status]).toEqual([0, 'voided']);
  expect([await paidBy(ha), await paidBy(sister)]).toEqual([0, 500_000]);
});

test('the code of a record that was merged away still finds the family', async () => {
  const { ha, coordinator, debtor, importAll, paidBy } = await office();
  const other = await debtor({ motherName: 'Trần Thu Hà' }, 100_000);
  await coordinator.call('mergeCustomers', { params: ha, body: { otherId: other.id } });
  await importAll([{ message: other.code }]);

  expect(await paidBy(ha)).toBe(500_000);
});

test('an erased family’s transfers stay known, with none of her words kept', async () => {
  const { ha, coordinator, db, send } = await office();
  const file = csvOf(statementRows([{ message: `TRAN THU HA ${ha.code}` }]));
  await send(file, { commit: true });
  await coordinator.call('cancelCustomer', { params: ha });
  await coordinator.call('eraseFamily', { params: ha });

  expect(await send(file, { commit: true })).toMatchObject({ created: 0, skipped: 1 });
  for (const table of ['bankTransfers', 'payments'])
    expect(JSON.stringify(await db.selectFrom(table).selectAll().execute())).not.toMatch(
      /TRAN THU|FT27/,
    );
});

test('another family’s entry by hand is offered only for a transfer that names nobody', async () => {
  const { debtor, enterByHand, preview } = await office();
  await enterByHand(await debtor({ motherName: 'Lê Ngọc Mai' }, 500_000));
  const { lines } = await preview([{ message: 'TRAN THU HA' }, {}]);

  expect(lines.map(namesAndClues)).toEqual([[['Trần Thu Hà', 'name']], [['Lê Ngọc Mai']]]);
});
