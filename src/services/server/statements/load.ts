import type { DayRange } from '#types/leave/leave';
import { paymentCodesIn } from '#lib/billing/payment-code';
import { chunked, distinct } from '#lib/core/collections';
import { remembering } from '#lib/core/remembering';
import type { Identity } from '#lib/statements/identity';
import { HAND_ENTRY_DAYS, type HandEntry } from '#lib/statements/matching';
import { Payers } from '#lib/statements/payers';
import { addDays, spanOfDays, timeAt } from '#lib/time/vietnam-time';
import { loadPaymentCodes } from '../billing/payment-codes';
import type { Work } from '../core/context';
import { ROWS_PER_INSERT } from '../database/columns';

export interface KnownTransfer extends Identity {
  /** Of its payment. Null if it was set aside. */
  customerId: string | null;
  voidedAt: number | null;
}

export function loadKnownTransfers({ db }: Work, days: DayRange): Promise<KnownTransfer[]> {
  return db
    .selectFrom('bankTransfers')
    .leftJoin('payments', 'payments.id', 'paymentId')
    .select(['bankTransfers.id', 'fingerprint', 'reference', 'minute', 'customerId', 'voidedAt'])
    .where('paidOn', '>=', days.firstDay)
    .where('paidOn', '<=', days.lastDay)
    .orderBy('bankTransfers.id')
    .execute();
}

/** An opening entry counts as one: a deposit paid just before an import is on the statement too. */
export function loadHandEntries({ db }: Work, days: DayRange): Promise<HandEntry[]> {
  const { start, end } = spanOfDays(
    addDays(days.firstDay, -HAND_ENTRY_DAYS.before),
    addDays(days.lastDay, HAND_ENTRY_DAYS.after),
  );
  return db
    .selectFrom('payments')
    .leftJoin('bankTransfers', 'paymentId', 'payments.id')
    .select(['payments.id', 'customerId', 'amount', 'paidAt'])
    .where('paidAt', '>=', start)
    .where('paidAt', '<', end)
    .where((eb) =>
      eb.or([eb.and({ kind: 'payment', method: 'transfer' }), eb('kind', '=', 'opening')]),
    )
    .where('voidedAt', 'is', null)
    .where('bankTransfers.id', 'is', null)
    .orderBy('payments.id')
    .execute();
}

/**
 * The customers who owe, are in care or have yet to be booked, with those whom `ids` or a message's
 * code names. Families of long ago would only be suggested as namesakes.
 */
export async function loadPayers(
  work: Work,
  { firstDay }: DayRange,
  messages: readonly string[],
  ids: readonly (string | null)[],
): Promise<Payers> {
  const codes = await loadPaymentCodes(work);
  const holdersIn = remembering((message) =>
    paymentCodesIn(message).flatMap(
      (code) => codes.get(code)?.map(({ customerId }) => customerId) ?? [],
    ),
  );
  const customers = work.db
    .selectFrom('customers')
    .select(['id', 'motherName as name', 'phone', 'contactName', 'contactPhone', 'balance']);
  const rows = await customers
    .where('erasedAt', 'is', null)
    .where((eb) =>
      eb.or([
        eb('balance', '>', 0),
        eb('visitsUntil', '>=', timeAt(addDays(firstDay, -HAND_ENTRY_DAYS.after))),
        eb('visitsTotal', '=', 0),
      ]),
    )
    .execute();

  const loaded = new Set(rows.map(({ id }) => id));
  const named = distinct([...ids, ...messages.flatMap(holdersIn)]);
  for (const others of chunked(
    named.filter((id) => !loaded.has(id)),
    ROWS_PER_INSERT,
  ))
    rows.push(...(await customers.where('id', 'in', others).execute()));
  return new Payers(
    rows.map((row) => ({ ...row, balance: row.balance ?? 0 })),
    holdersIn,
  );
}
