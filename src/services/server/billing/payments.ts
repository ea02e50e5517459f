import type { Payment } from '#types/billing/account';
import { dayOf, timeAt } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { found, invalid, Refusal } from '../core/refusal';
import { command } from '../core/use-case';
import { lockingCustomers } from '../customers/lock';
import { StartAgain } from '../database/transaction';
import { lockCash, recountCash } from './cash-in-hand';
import { addEntry, keptWords, lockAccount } from './entries';
import { loadNames, toPayment } from './present';
import { rebalance } from './records';

async function readPayment({ db }: Work, id: string): Promise<Payment> {
  const row = found(
    await db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  return toPayment(row, await loadNames(db, [row]));
}

export const addPayment = command('addPayment', {
  async run(context, { params, body }) {
    const today = dayOf(context.now);
    const { amount, method, kind = 'payment', paidOn = today, note } = body;
    if (paidOn > today) throw invalid('paidOn', 'in_future');
    const customer = await lockAccount(context, params.id);
    if (kind === 'refund' && amount > -(customer.balance ?? 0))
      throw invalid('amount', 'over_credit');
    const paidAt = paidOn === today ? context.now : timeAt(paidOn, '12:00');
    return addEntry(context, { customer, kind, method, amount, paidAt, note });
  },
  answer: readPayment,
});

export const adjustCharge = command('adjustCharge', {
  async run(context, { params, body: { amount, reason } }) {
    const customer = await lockAccount(context, params.id);
    return addEntry(context, { customer, kind: 'adjustment', method: null, amount, note: reason });
  },
  answer: readPayment,
});

export const voidPayment = command('voidPayment', {
  async run(context, { params: { id }, body: { reason } }) {
    const { db, actor, now } = context;
    const { customerId, nurseId } = await readPayment(context, id);
    if (nurseId) await lockCash(context, nurseId);
    const customer = await lockingCustomers(db, [customerId]).executeTakeFirst();
    // The customer has just been merged into another.
    if (!customer) throw new StartAgain();
    const voided = await db
      .updateTable('payments')
      .set({ voidedAt: now, voidedBy: actor.id, voidReason: keptWords(customer, reason) })
      .where('id', '=', id)
      .where('voidedAt', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (!voided) throw new Refusal('wrong_status');
    await rebalance(context, [customer]);
    if (nurseId) await recountCash(context, nurseId);
    return id;
  },
  answer: readPayment,
});
