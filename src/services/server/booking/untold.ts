import type { Move } from '#lib/booking/moves';
import { believedAfter } from '#lib/outreach/believed';
import type { Work } from '../core/context';
import { fromJson, toJson } from '../database/columns';
import type { CustomerRow } from '../database/tables/customers';

/** Keeps what a family has not been told in step with its sessions. */
export async function noteUntold(
  { db, now }: Work,
  customer: CustomerRow,
  moves: readonly Move[],
): Promise<void> {
  const before = customer.untold ? fromJson(customer.untold) : [];
  const believed = believedAfter(before, moves, now);
  const movedIds = new Set(moves.map(({ after }) => after.id));
  if (![...before, ...believed].some(({ sessionId }) => movedIds.has(sessionId))) return;

  // Always later than the last, since a tick names the change that it answers by this time.
  const untoldAt = Math.max(now, (customer.untoldAt ?? 0) + 1);
  const untold =
    believed.length > 0 ? { untold: toJson(believed), untoldAt } : { untold: null, untoldAt: null };
  await db.updateTable('customers').set(untold).where('id', '=', customer.id).execute();
  Object.assign(customer, untold);
}
