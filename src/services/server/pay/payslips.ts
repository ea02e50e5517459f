import type { PayEntry, PayLine, Payslip, PayslipQuery } from '#types/pay/payslip';
import { distinct } from '#lib/core/collections';
import { statusOf } from '#lib/pay/ledger';
import { totalOf } from '#lib/pay/price';
import { toIso } from '#lib/time/vietnam-time';
import type { Context } from '../core/context';
import { inSlices } from '../core/pacing';
import { paginate } from '../core/paging';
import { found } from '../core/refusal';
import { type Download, useCase } from '../core/use-case';
import { maySeeCustomer } from '../customers/access';
import { fromJson } from '../database/columns';
import type { Db } from '../database/database';
import { loadBooks } from './books';
import { NURSES_AT_ONCE } from './earnings';
import { OpenMonth, selectClosed } from './ledger';
import { payslipDownload } from './sheets';

interface Named {
  userId: string;
  fullName: string;
}

/** Adds to lines the names, reasons and doubts, which are read as they are today. */
async function describer(
  context: Context,
  entries: readonly PayEntry[],
): Promise<(entry: PayEntry) => PayLine> {
  const { db } = context;
  const sessions = await db
    .selectFrom('sessions')
    .innerJoin('customers', 'customers.id', 'sessions.customerId')
    .select(['sessions.id', 'district', 'formerPlace', 'doubts'])
    .select((row) =>
      row
        .case()
        .when(row('erasedAt', 'is', null).and(maySeeCustomer(context)))
        .then(row.ref('motherName'))
        .end()
        .as('name'),
    )
    .where('sessions.id', 'in', distinct(entries.map(({ sessionId }) => sessionId)))
    .execute();
  const adjustments = await db
    .selectFrom('payAdjustments')
    .select(['id', 'reason'])
    .where('id', 'in', distinct(entries.map(({ adjustmentId }) => adjustmentId)))
    .execute();
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  const reasons = new Map(adjustments.map(({ id, reason }) => [id, reason]));

  return (entry) => {
    const session = sessionsById.get(entry.sessionId ?? '');
    const isPaid = entry.kind === 'session' && entry.change !== 'withdrawn';
    return {
      ...entry,
      customerName: session?.name ?? undefined,
      district: (session?.formerPlace ? fromJson(session.formerPlace) : session)?.district,
      doubtful: isPaid && session?.doubts ? true : undefined,
      reason: reasons.get(entry.adjustmentId ?? '') ?? undefined,
    };
  };
}

type Stored = [nurseId: string, entries: PayEntry[], paidAt?: number | null];

async function* closedEntriesOf(
  db: Db,
  month: string,
  nurseIds: readonly string[],
): AsyncGenerator<Stored[], void> {
  for await (const slice of inSlices(nurseIds, NURSES_AT_ONCE)) {
    const rows = await selectClosed(db)
      .select(['nurseId', 'entries', 'paidAt'])
      .where('payMonths.month', '=', month)
      .where('nurseId', 'in', slice)
      .execute();
    yield rows.map(({ nurseId, entries, paidAt }) => [nurseId, fromJson(entries), paidAt]);
  }
}

/** One for each nurse, with no lines if she has none. */
async function readPayslips(context: Context, month: string, nurses: Named[]): Promise<Payslip[]> {
  const { db } = context;
  const books = await loadBooks(db);
  const status = statusOf(month, books);
  const ids = nurses.map(({ userId }) => userId);
  const slices: AsyncIterable<Stored[]> =
    status === 'open'
      ? (await OpenMonth.load(db, month, books)).entriesOf(ids)
      : closedEntriesOf(db, month, ids);

  const filled = new Map<string, Pick<Payslip, 'total' | 'paidAt' | 'lines'>>();
  for await (const slice of slices) {
    const describe = await describer(
      context,
      slice.flatMap(([, entries]) => entries),
    );
    for (const [id, entries, paidAt = null] of slice)
      filled.set(id, {
        total: totalOf(entries),
        paidAt: toIso(paidAt),
        lines: entries.map(describe),
      });
  }
  return nurses.map(({ userId, fullName }) => ({
    nurseId: userId,
    nurseName: fullName,
    month,
    status,
    ...(filled.get(userId) ?? { total: 0, paidAt: null, lines: [] }),
  }));
}

export const listPayslips = useCase('listPayslips', async (context, { query }) => {
  const nurses = context.db.selectFrom('nurses').select(['userId', 'fullName', 'sortName']);
  const page = await paginate(nurses, { by: 'sortName', type: 'text', id: 'userId' }, query);
  const payslips = await readPayslips(context, query.month, page.items);
  return { ...page, items: payslips.filter(({ lines }) => lines.length > 0) };
});

async function payslipOf(
  context: Context,
  nurseId: string,
  { month, format, language = context.actor.language }: PayslipQuery,
): Promise<Payslip | Download> {
  const nurse = await context.db
    .selectFrom('nurses')
    .select(['userId', 'fullName'])
    .where('userId', '=', nurseId)
    .executeTakeFirst();
  const payslip = found((await readPayslips(context, month, [found(nurse)]))[0]);
  return format === 'xlsx' ? payslipDownload(payslip, language) : payslip;
}

export const getPayslip = useCase('getPayslip', (context, { params, query }) =>
  payslipOf(context, params.id, query),
);

export const getMyPayslip = useCase('getMyPayslip', (context, { query }) =>
  payslipOf(context, context.actor.id, query),
);
