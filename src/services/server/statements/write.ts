import type { Transfer } from '#types/statements/statement';
import { limits } from '#shared/limits';
import { marksOf } from '#lib/statements/identity';
import { timeAt } from '#lib/time/vietnam-time';
import { addEntries } from '../billing/entries';
import type { Work } from '../core/context';
import { digest } from '../core/secrets';
import type { CustomerRow } from '../database/tables/customers';

/** Those who write transfers take turns at the company's row, so that two cannot both find one new. */
export async function lockTransfers({ db }: Work): Promise<void> {
  await db.selectFrom('company').select('id').forNoKeyUpdate().execute();
}

/** Notes which payment each transfer is, or that it is none. */
export async function noteTransfers(
  { db }: Work,
  settled: readonly { transfer: Transfer; paymentId: string | undefined }[],
): Promise<void> {
  const rows = settled.map(({ transfer, paymentId = null }) => {
    return { id: transfer.id, paidOn: transfer.paidOn, paymentId, ...marksOf(transfer, digest) };
  });
  await db
    .insertInto('bankTransfers')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({ paymentId: eb.ref('excluded.paymentId') })),
    )
    .execute();
}

/** Records each transfer as a payment of its customer, who is locked, on the day that it came. */
export async function recordTransfers(
  work: Work,
  paid: readonly { transfer: Transfer; customer: CustomerRow }[],
): Promise<void> {
  const paymentIds = await addEntries(
    work,
    paid.map(({ customer, transfer: { amount, paidOn, clock, message } }) => ({
      customer,
      kind: 'payment',
      method: 'transfer',
      amount,
      paidAt: Math.min(work.now, timeAt(paidOn, clock ?? '12:00')),
      note: message.slice(0, limits.lineLength).toWellFormed() || null,
    })),
  );
  await noteTransfers(
    work,
    paid.map(({ transfer }, index) => ({ transfer, paymentId: paymentIds[index] })),
  );
}
