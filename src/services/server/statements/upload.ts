import type { StatementLine } from '#types/statements/statement';
import { distinct } from '#lib/core/collections';
import { dayOf } from '#lib/time/vietnam-time';
import type { Context, Work } from '../core/context';
import { record } from '../core/history';
import { inSlices } from '../core/pacing';
import { useCase } from '../core/use-case';
import { lockingCustomers } from '../customers/lock';
import { inTransaction } from '../database/transaction';
import { once } from '../imports/once';
import { openUpload } from '../imports/open-upload';
import { judge, readCredits } from './judge';
import { lockTransfers, recordTransfers } from './write';

const LINES_AT_ONCE = 100;

/** Leaves out what someone has dealt with, and whoever was merged away, since they were judged. */
async function recordBatch(work: Work, lines: readonly StatementLine[]): Promise<number> {
  await lockTransfers(work);
  const taken = await work.db
    .selectFrom('bankTransfers')
    .select('id')
    .where(
      'id',
      'in',
      lines.map(({ id }) => id),
    )
    .execute();
  const customerIds = distinct(lines.map(({ customer }) => customer?.id));
  const customers = await lockingCustomers(work.db, customerIds).execute();
  const paid = lines.flatMap((transfer) => {
    const customer = customers.find(({ id }) => id === transfer.customer?.id);
    return customer && !taken.some(({ id }) => id === transfer.id) ? { transfer, customer } : [];
  });
  if (paid.length > 0) await recordTransfers(work, paid);
  return paid.length;
}

/** In short transactions, with a pause for other requests after each. */
async function recordAll(context: Context, lines: readonly StatementLine[]): Promise<number> {
  let rows = 0;
  for await (const batch of inSlices(lines, LINES_AT_ONCE))
    rows += await inTransaction(context.db, (db) => recordBatch({ ...context, db }, batch));
  if (rows > 0) {
    const facts = { kind: 'statement', rows };
    await record(context, { action: 'imported', subjectId: 'company', facts });
  }
  return rows;
}

export const importStatement = useCase('importStatement', (context, input) => {
  const isCommit = input.query.commit === 'true';
  return once(context, 'importStatement', input, isCommit, async (isRepeat) => {
    const workbook = await openUpload('statement', input.file, input.query);
    const { credits, debits } = await readCredits(workbook.rows, dayOf(context.now));
    const judged = await judge(context, credits);
    const matched = judged.lines.filter(({ status }) => status === 'matched');

    const recorded = isCommit && !isRepeat ? await recordAll(context, matched) : 0;
    const { lines, questions } =
      isCommit && matched.length > 0 ? await judge(context, credits) : judged;
    const dealtWith = lines.filter(({ status }) => status !== 'matched' && status !== 'undecided');
    return {
      created: isCommit ? recorded : matched.length,
      skipped: dealtWith.length - recorded,
      debits,
      problems: [
        ...workbook.problems,
        ...workbook.rows.flatMap((row) => row.problems),
        ...questions,
      ],
      lines,
      // Every statement has debits and balances, which nobody expects to be read.
      sheets: workbook.layouts.map((layout) => ({ ...layout, ignoredColumns: [] })),
    };
  });
});
