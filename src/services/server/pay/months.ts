import type { NursePay, PayMonth } from '#types/pay/month';
import { sumOf } from '#lib/billing/money';
import { type Books, closed, countsOf, statusOf } from '#lib/pay/ledger';
import { totalOf } from '#lib/pay/price';
import { spanOfMonth } from '#lib/time/month';
import { toIso } from '#lib/time/vietnam-time';
import type { Context } from '../core/context';
import { record } from '../core/history';
import { newId } from '../core/ids';
import { notify } from '../core/notices';
import { Refusal } from '../core/refusal';
import { command, useCase } from '../core/use-case';
import { toJson } from '../database/columns';
import type { Db } from '../database/database';
import { recordExport } from '../exports/history';
import { loadNurses } from '../nurses/directory';
import { loadBankAccounts } from './bank-accounts';
import { loadBooks } from './books';
import { OpenMonth, selectClosed } from './ledger';
import { transfersDownload } from './sheets';

type Figures = Pick<NursePay, 'nurseId' | 'total' | 'sessions' | 'unpriced' | 'carried'> & {
  paidAt: number | null;
};

async function figuresOf(db: Db, month: string, books: Books, ids: string[]): Promise<Figures[]> {
  if (statusOf(month, books) !== 'open')
    return selectClosed(db)
      .select(['nurseId', 'total', 'sessions', 'unpriced', 'carried', 'paidAt'])
      .where('payMonths.month', '=', month)
      .execute();
  const figures: Figures[] = [];
  for await (const slice of (await OpenMonth.load(db, month, books)).entriesOf(ids))
    for (const [nurseId, entries] of slice)
      figures.push({ nurseId, total: totalOf(entries), ...countsOf(entries), paidAt: null });
  return figures;
}

async function readPayMonth({ db }: Context, month: string): Promise<PayMonth> {
  const [books, roster] = [await loadBooks(db), await loadNurses(db)];
  const figures = await figuresOf(db, month, books, [...roster.keys()]);
  const byNurse = new Map(figures.map((row) => [row.nurseId, row]));
  const accountsOf = await loadBankAccounts(db, [...byNurse.keys()]);
  const nurses = [...roster.values()].flatMap(({ userId, fullName: nurseName, active }) => {
    const hers = byNurse.get(userId);
    if (!hers) return [];
    return { ...hers, nurseName, active, paidAt: toIso(hers.paidAt), ...accountsOf(userId) };
  });
  const closing = await db
    .selectFrom('payMonths')
    .select('closedAt')
    .where('month', '=', month)
    .executeTakeFirst();
  return {
    month,
    status: statusOf(month, books),
    nextToClose: books.nextToClose,
    closedAt: toIso(closing?.closedAt ?? null),
    total: sumOf(nurses, ({ total }) => total),
    nurses,
  };
}

export const getPayMonth = useCase('getPayMonth', (context, { query }) =>
  readPayMonth(context, query.month),
);

/**
 * The payslips are written a few at a time, with no lock held, and count for nothing until one
 * short transaction names their closing. What changes meanwhile is marked for the next month.
 */
export const closePayMonth = command('closePayMonth', {
  async prepare({ db, now }, { body: { month } }) {
    const books = await loadBooks(db);
    if (now < spanOfMonth(month).end) throw new Refusal('too_early');
    if (month !== books.nextToClose) throw new Refusal('wrong_status');

    const open = await OpenMonth.load(db, month, books);
    const [closingId, nurseIds] = [newId(), [] as string[]];
    for await (const slice of open.entriesOf([...(await loadNurses(db)).keys()])) {
      const rows = slice.map(([nurseId, lines]) => {
        const { entries, ...sums } = closed(month, lines);
        const figures = { ...sums, ...countsOf(entries) };
        return { closingId, nurseId, month, ...figures, paidAt: null, entries: toJson(entries) };
      });
      if (rows.length > 0) await db.insertInto('payslips').values(rows).execute();
      nurseIds.push(...rows.map(({ nurseId }) => nurseId));
    }
    return { closingId, nurseIds, markIds: open.marks.map(({ id }) => id) };
  },
  async run(context, { body: { month } }, { closingId, nurseIds, markIds }) {
    const { db, now } = context;
    // Two first closings, of different months, would not meet on the month's key.
    await db.selectFrom('company').select('id').forNoKeyUpdate().execute();
    if (month !== (await loadBooks(db)).nextToClose) throw new Refusal('wrong_status');
    await db.insertInto('payMonths').values({ month, closingId, closedAt: now }).execute();
    await db.deleteFrom('payMarks').where('id', 'in', markIds).execute();
    await notify(context, { kind: 'payslips', month, nurseIds });
    await record(context, { action: 'pay_month_closed', subjectId: 'company', facts: { month } });
    return month;
  },
  async answer(context, month) {
    const { db } = context;
    // Left by a closing that was cut short, or that another overtook.
    await db
      .deleteFrom('payslips')
      .where('month', '<=', month)
      .where('closingId', 'not in', db.selectFrom('payMonths').select('closingId'))
      .execute();
    return readPayMonth(context, month);
  },
});

export const markPayslipsPaid = command('markPayslipsPaid', {
  async run(context, { body: { month, nurseIds, paid = true } }) {
    const { db, now } = context;
    if (statusOf(month, await loadBooks(db)) !== 'closed') throw new Refusal('wrong_status');
    const marked = await db
      .updateTable('payslips')
      .set({ paidAt: paid ? now : null })
      .where(
        'closingId',
        'in',
        db.selectFrom('payMonths').select('closingId').where('month', '=', month),
      )
      .where('nurseId', 'in', nurseIds)
      .where('total', '>', 0)
      .where('paidAt', paid ? 'is' : 'is not', null)
      .returning('nurseId')
      .execute();
    const action = paid ? 'payslip_paid' : 'payslip_unpaid';
    await record(
      context,
      ...marked.map(({ nurseId }) => ({ action, subjectId: nurseId, facts: { month } }) as const),
    );
    return month;
  },
  answer: readPayMonth,
});

export const getTransferSheet = useCase('getTransferSheet', async (context, { query }) => {
  const { month, only, format = 'xlsx', language = context.actor.language } = query;
  if (statusOf(month, await loadBooks(context.db)) !== 'closed') throw new Refusal('wrong_status');
  const { nurses } = await readPayMonth(context, month);
  const owed = nurses.filter(({ total, paidAt }) => total > 0 && !(only && paidAt));
  await recordExport(context, { kind: 'transfers', format, month });
  return transfersDownload(month, owed, format, language);
});
