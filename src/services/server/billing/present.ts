import type { Payment, Voiding } from '#types/billing/account';
import { distinct } from '#lib/core/collections';
import { toIso } from '#lib/time/vietnam-time';
import type { Db } from '../database/database';
import type { HandInRow, PaymentRow } from '../database/tables/billing';

type Recorded = Pick<HandInRow, 'recordedBy' | 'voidedBy' | 'voidedAt' | 'voidReason'>;

export type NameOf = (userId: string | null) => string | null;

/** The names of those who recorded or voided these rows. */
export async function loadNames(db: Db, rows: readonly Recorded[]): Promise<NameOf> {
  const ids = distinct(rows.flatMap((row) => [row.recordedBy, row.voidedBy]));
  const users = await db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('id', 'in', ids)
    .execute();
  const names = new Map(users.map(({ id, name }) => [id, name]));
  return (userId) => names.get(userId ?? '') ?? null;
}

export function voidingOf(
  { voidedAt, voidedBy, voidReason }: Recorded,
  nameOf: NameOf,
): Voiding | null {
  if (voidedAt === null) return null;
  return { at: toIso(voidedAt), byName: nameOf(voidedBy), reason: voidReason };
}

export function toPayment(row: Omit<PaymentRow, 'shares'>, nameOf: NameOf): Payment {
  const { id, customerId, kind, method, amount, note, nurseId } = row;
  return {
    id,
    customerId,
    kind,
    method,
    amount,
    note,
    nurseId,
    paidAt: toIso(row.paidAt),
    recordedByName: nameOf(row.recordedBy),
    recordedAt: toIso(row.recordedAt),
    voided: voidingOf(row, nameOf),
  };
}
