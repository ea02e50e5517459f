import type { Transfer } from '#types/statements/statement';
import { suggestionOf } from '#lib/statements/matching';
import { dayOf, timeAt } from '#lib/time/vietnam-time';
import { lockAccount } from '../billing/entries';
import type { Work } from '../core/context';
import { found, invalid, Refusal } from '../core/refusal';
import { command, useCase } from '../core/use-case';
import { loadHandEntries } from './load';
import { lockTransfers, noteTransfers, recordTransfers } from './write';

async function refuseIfRecorded({ db }: Work, { id }: Transfer): Promise<void> {
  const standing = await db
    .selectFrom('bankTransfers')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .select('paymentId')
    .where('bankTransfers.id', '=', id)
    .where('voidedAt', 'is', null)
    .executeTakeFirst();
  if (standing) throw new Refusal('duplicate');
}

async function refuseUnlessSame(work: Work, transfer: Transfer, paymentId: string): Promise<void> {
  const { paidOn, amount } = transfer;
  const entries = await loadHandEntries(work, { firstDay: paidOn, lastDay: paidOn });
  if (!entries.some((entry) => entry.id === paymentId && entry.amount === amount))
    throw new Refusal('stale');
}

export const decideTransfer = command('decideTransfer', {
  async run(context, { body: { transfer, customerId, paymentId } }) {
    if (customerId && paymentId) throw invalid('paymentId', 'invalid');
    if (transfer.paidOn > dayOf(context.now)) throw invalid('transfer.paidOn', 'in_future');
    await lockTransfers(context);
    await refuseIfRecorded(context, transfer);
    if (customerId) {
      const customer = await lockAccount(context, customerId);
      await recordTransfers(context, [{ transfer, customer }]);
    } else {
      if (paymentId) await refuseUnlessSame(context, transfer, paymentId);
      await noteTransfers(context, [{ transfer, paymentId }]);
    }
    return transfer.id;
  },
});

export const checkPayer = useCase('checkPayer', async (context, { params: { id }, query }) => {
  const { paidOn, amount } = query;
  const { balance, ...customer } = found(
    await context.db
      .selectFrom('customers')
      .select(['id', 'motherName as name', 'phone', 'balance'])
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  const noon = timeAt(paidOn, '12:00');
  const [nearest] = (await loadHandEntries(context, { firstDay: paidOn, lastDay: paidOn }))
    .filter((entry) => entry.customerId === id && entry.amount === amount)
    .sort((a, b) => Math.abs(a.paidAt - noon) - Math.abs(b.paidAt - noon));
  const clues = new Set(balance === amount ? (['amount'] as const) : []);
  return suggestionOf({ ...customer, balance: balance ?? 0 }, clues, nearest);
});
