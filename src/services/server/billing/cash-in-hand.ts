import type { CashEntry, CashHolder } from '#types/billing/cash';
import { limits } from '#shared/limits';
import { cashHeld } from '#lib/billing/cash';
import { toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { newId } from '../core/ids';
import { found, invalid, Refusal } from '../core/refusal';
import { command, useCase } from '../core/use-case';
import type { NurseRow } from '../database/tables/nurses';
import { executeTogether } from '../database/together';
import { loadNames, voidingOf } from './present';

const holderColumns = ['userId', 'fullName', 'cashInHand', 'cashSince'] as const;

function toHolder(nurse: Pick<NurseRow, (typeof holderColumns)[number]>): CashHolder {
  const { userId, fullName, cashInHand, cashSince } = nurse;
  return { nurseId: userId, nurseName: fullName, inHand: cashInHand ?? 0, since: toIso(cashSince) };
}

/** Locks a nurse, before any customer, and gives the cash that she holds. */
export async function lockCash({ db }: Work, nurseId: string): Promise<number> {
  const nurse = db.selectFrom('nurses').select('cashInHand').where('userId', '=', nurseId);
  return found(await nurse.forNoKeyUpdate().executeTakeFirst()).cashInHand ?? 0;
}

/** Copies what a locked nurse holds onto her row, which her phone and the office both read. */
export async function recountCash({ db }: Work, nurseId: string): Promise<void> {
  const [receipts, handIns] = await executeTogether(
    db,
    db
      .selectFrom('payments')
      .select(['amount', 'paidAt'])
      .where('nurseId', '=', nurseId)
      .where('voidedAt', 'is', null),
    db
      .selectFrom('handIns')
      .select('amount')
      .where('nurseId', '=', nurseId)
      .where('voidedAt', 'is', null),
  );
  const { inHand, since } = cashHeld(receipts, handIns);
  await db
    .updateTable('nurses')
    .set({ cashInHand: inHand, cashSince: since })
    .where('userId', '=', nurseId)
    .execute();
}

export const listCashHolders = useCase('listCashHolders', async ({ db }) => {
  const nurses = await db
    .selectFrom('nurses')
    .select(holderColumns)
    .where('cashInHand', '<>', 0)
    .execute();
  nurses.sort((a, b) => (a.cashSince ?? 0) - (b.cashSince ?? 0));
  return { items: nurses.map(toHolder), nextCursor: null };
});

export const getNurseCash = useCase('getNurseCash', async ({ db }, { params: { id } }) => {
  const most = limits.pageSize.usual;
  const [[nurse], receipts, handIns] = await executeTogether(
    db,
    db.selectFrom('nurses').select(holderColumns).where('userId', '=', id),
    db
      .selectFrom('payments')
      .innerJoin('customers', 'customers.id', 'customerId')
      .selectAll('payments')
      .select('motherName')
      .where('payments.nurseId', '=', id)
      .orderBy('recordedAt', 'desc')
      .limit(most),
    db
      .selectFrom('handIns')
      .selectAll()
      .where('nurseId', '=', id)
      .orderBy('recordedAt', 'desc')
      .limit(most),
  );
  const nameOf = await loadNames(db, [...receipts, ...handIns]);
  const entries = [...receipts, ...handIns].map((row): CashEntry => ({
    id: row.id,
    amount: row.amount,
    note: row.note,
    voided: voidingOf(row, nameOf),
    ...('paidAt' in row
      ? { kind: 'received', at: toIso(row.paidAt), name: row.motherName }
      : { kind: 'handed_in', at: toIso(row.recordedAt), name: nameOf(row.recordedBy) }),
  }));
  entries.sort((a, b) => b.at.localeCompare(a.at));
  return { ...toHolder(found(nurse)), entries: entries.slice(0, most) };
});

export const addHandIn = command('addHandIn', {
  async run(context, { params: { id: nurseId }, body: { amount, note } }) {
    if (amount > (await lockCash(context, nurseId))) throw invalid('amount', 'over_credit');
    const id = newId();
    const recorded = { recordedBy: context.actor.id, recordedAt: context.now };
    await context.db
      .insertInto('handIns')
      .values({ id, nurseId, amount, note, ...recorded })
      .execute();
    await recountCash(context, nurseId);
    return id;
  },
  answer: (_context, id) => Promise.resolve({ id }),
});

export const voidHandIn = command('voidHandIn', {
  async run(context, { params: { id }, body }) {
    const { db, actor, now } = context;
    const query = db.selectFrom('handIns').selectAll().where('id', '=', id);
    const { nurseId } = found(await query.executeTakeFirst());
    await lockCash(context, nurseId);
    if (found(await query.executeTakeFirst()).voidedAt !== null) throw new Refusal('wrong_status');
    await db
      .updateTable('handIns')
      .set({ voidedAt: now, voidedBy: actor.id, voidReason: body.reason })
      .where('id', '=', id)
      .execute();
    await recountCash(context, nurseId);
    return id;
  },
});
