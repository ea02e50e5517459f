import { distinct } from '#lib/core/collections';
import { monthOf } from '#lib/time/month';
import { dayOf, HOUR } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { newId } from '../core/ids';

// Closed payslips are compared with the records only where a mark says so. A mark is written with
// its change and removed by the closing that has read it, so neither needs to wait for the other.

/** Longer than any transaction, and than two servers' clocks differ. */
const MARGIN = HOUR;

/** Pay may differ from `month` on: for one nurse or, with null, for all. */
export async function markPay({ db }: Work, nurseId: string | null, month: string): Promise<void> {
  await db.insertInto('payMarks').values({ id: newId(), nurseId, month }).execute();
}

/** For every change to how a session ended. A month that still runs cannot be closed, and needs none. */
export async function markSessionPay(
  work: Work,
  startAt: number,
  ...nurseIds: (string | null)[]
): Promise<void> {
  const month = monthOf(dayOf(startAt));
  if (month >= monthOf(dayOf(work.now + MARGIN))) return;
  for (const nurseId of distinct(nurseIds)) await markPay(work, nurseId, month);
}
