import type { PaymentKind, PaymentMethod } from '#types/billing/account';
import { type SharedEntry, sharesOf } from '#lib/billing/account';
import { chunked, distinct, groupBy } from '#lib/core/collections';
import type { Work } from '../core/context';
import { newId } from '../core/ids';
import { found } from '../core/refusal';
import { lockingCustomers } from '../customers/lock';
import { ROWS_PER_INSERT, toJson } from '../database/columns';
import type { PaymentRow } from '../database/tables/billing';
import type { CustomerRow } from '../database/tables/customers';
import { loadAccounts, rebalance } from './records';

export interface NewEntry extends Partial<
  Pick<PaymentRow, 'id' | 'paidAt' | 'note' | 'nurseId' | 'sessionId'>
> {
  /** Locked. Entries of one customer share one row. */
  customer: CustomerRow;
  kind: PaymentKind;
  method: PaymentMethod | null;
  amount: number;
}

/** The customer's lock makes those who write to her account take turns. */
export async function lockAccount({ db }: Work, customerId: string): Promise<CustomerRow> {
  return found(await lockingCustomers(db, [customerId]).executeTakeFirst());
}

/** The one way to write to accounts. It gives the entries' ids, in order. */
export async function addEntries(work: Work, entries: readonly NewEntry[]): Promise<string[]> {
  const { db, now, actor } = work;
  const named = entries.map((entry) => ({ ...entry, id: entry.id ?? newId() }));
  for (const batch of chunked(named, ROWS_PER_INSERT)) {
    const recordsOf = await loadAccounts(db, distinct(batch.map(({ customer }) => customer.id)));
    const rows = [...groupBy(batch, ({ customer }) => customer)].flatMap(([customer, own]) => {
      const records = recordsOf(customer.id);
      const payments: SharedEntry[] = [...records.payments];
      return own.map(({ id, kind, method, amount, paidAt = now, note, nurseId, sessionId }) => {
        const shares = sharesOf({ kind, amount }, { ...records, payments }, customer.service);
        payments.push({ kind, amount, shares, voidedAt: null });
        // However the family has paid, the nurse has that much less to collect.
        if (kind === 'payment' && customer.collectAmount) customer.collectAmount -= amount;
        return {
          id,
          customerId: customer.id,
          kind,
          method,
          amount,
          paidAt,
          nurseId,
          sessionId,
          note: keptWords(customer, note),
          shares: toJson(shares),
          recordedBy: actor?.id,
          recordedAt: now,
        };
      });
    });
    await db.insertInto('payments').values(rows).execute();
  }
  await rebalance(work, distinct(entries.map(({ customer }) => customer)));
  return named.map(({ id }) => id);
}

export async function addEntry(work: Work, entry: NewEntry): Promise<string> {
  return found((await addEntries(work, [entry]))[0]);
}

/** Words about an erased family would outlive its erasure. */
export function keptWords(customer: CustomerRow, words: string | null | undefined): string | null {
  return customer.erasedAt === null ? (words ?? null) : null;
}
