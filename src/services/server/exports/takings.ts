import type { Language } from '#types/accounts/account';
import type { Flow, Takings } from '#types/billing/reports';
import { accountMessages } from '#shared/messages/billing/account';
import { takingsMessages } from '#shared/messages/billing/takings';
import { termMessages } from '#shared/messages/core/terms';
import { paidBy, type Shares } from '#lib/billing/account';
import { paymentCodeOf } from '#lib/billing/payment-code';
import { takingsOf } from '#lib/billing/takings';
import { spanOfMonth } from '#lib/time/month';
import { dayOf } from '#lib/time/vietnam-time';
import { loadNames, type NameOf } from '../billing/present';
import { inSlices } from '../core/pacing';
import { useCase } from '../core/use-case';
import { fromJson } from '../database/columns';
import type { Db } from '../database/database';
import type { PaymentRow } from '../database/tables/billing';
import { csvDownload, xlsxDownload } from '../spreadsheets/download';
import { type Column, type OutputSheet, sheetOf } from '../spreadsheets/output';
import { recordExport } from './history';

const ROWS_AT_ONCE = 500;

type Taking = Omit<PaymentRow, 'shares'> & { shares: Shares; motherName: string };

async function loadTakings(db: Db, month: string): Promise<Taking[]> {
  const { start, end } = spanOfMonth(month);
  const rows = await db
    .selectFrom('payments')
    .innerJoin('customers', 'customers.id', 'customerId')
    .selectAll('payments')
    .select('motherName')
    .where('paidAt', '>=', start)
    .where('paidAt', '<', end)
    .where('kind', 'in', ['payment', 'refund'])
    .where('voidedAt', 'is', null)
    .orderBy('paidAt')
    .orderBy('payments.id')
    .execute();
  return rows.map((row) => ({ ...row, shares: fromJson(row.shares) }));
}

/** A refund is below zero, so that each column of amounts adds up to the month's. */
function paymentSheet(
  rows: Taking[],
  { byService }: Takings,
  nameOf: NameOf,
  language: Language,
): OutputSheet {
  const [words, account] = [takingsMessages[language], accountMessages[language]];
  const columns: Column<Taking>[] = [
    { title: words.day, type: 'day', value: (row) => dayOf(row.paidAt) },
    { title: words.customer, width: 26, value: (row) => row.motherName },
    { title: account.paymentCode, value: (row) => paymentCodeOf(row.customerId) },
    { title: words.kind, value: (row) => account.kinds[row.kind] },
    { title: account.method, value: (row) => row.method && account.methods[row.method] },
    { title: account.amount, type: 'number', value: paidBy },
    ...byService.map(({ service }): Column<Taking> => ({
      title: termMessages[language].shortServices[service],
      type: 'number',
      value: ({ kind, shares }) => paidBy({ kind, amount: shares[service] ?? 0 }) || null,
    })),
    { title: words.recordedBy, width: 26, value: (row) => nameOf(row.recordedBy) },
    { title: account.note, width: 40, value: (row) => row.note },
  ];
  return sheetOf(words.payments, columns, inSlices(rows, ROWS_AT_ONCE));
}

function summarySheets({ total, byMethod, byService }: Takings, language: Language): OutputSheet[] {
  const [words, account, terms] = [
    takingsMessages[language],
    accountMessages[language],
    termMessages[language],
  ];
  const sheet = (name: string, lines: (Flow & { name: string })[]): OutputSheet =>
    sheetOf<Flow & { name: string }>(
      name,
      [
        { title: name, width: 30, value: (line) => line.name },
        { title: words.received, type: 'number', value: (line) => line.received },
        { title: words.refunded, type: 'number', value: (line) => line.refunded },
        { title: words.net, type: 'number', value: (line) => line.net },
      ],
      [[...lines, { ...total, name: words.total }]],
    );
  return [
    sheet(
      words.byMethod,
      byMethod.map((line) => ({ ...line, name: account.methods[line.method] })),
    ),
    sheet(
      words.byService,
      byService.map((line) => ({ ...line, name: terms.services[line.service] })),
    ),
  ];
}

export const getTakings = useCase('getTakings', async (context, { query }) => {
  const { db, actor } = context;
  const { month, format = 'json', language = actor.language } = query;
  const rows = await loadTakings(db, month);
  const takings = takingsOf(rows);
  if (format === 'json') return takings;

  await recordExport(context, { kind: 'takings', format, month });
  const name = `${takingsMessages[language].fileName}-${month}`;
  const payments = paymentSheet(rows, takings, await loadNames(db, rows), language);
  if (format === 'csv') return csvDownload(name, payments);
  return xlsxDownload(name, [...summarySheets(takings, language), payments]);
});
