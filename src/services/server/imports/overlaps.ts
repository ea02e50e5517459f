import type { DayRange } from '#types/leave/leave';
import { groupBy } from '#lib/core/collections';
import type { CustomerEntry } from '#lib/imports/customer-row';
import { expandPackage } from '#lib/packages/expand';
import { Diary } from '#lib/sessions/overlap';
import { isBusy } from '#lib/sessions/status';
import { type Span, spanOf, toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { inSlices } from '../core/pacing';
import { LONGEST_SESSION } from '../sessions/conditions';

const ROWS_AT_ONCE = 50;

interface NamedSpan extends Span {
  customerName: string;
  /** If it comes from the file. */
  row?: number;
}

async function loadDiary({ db, now }: Work, nurseId: string): Promise<Diary<NamedSpan>> {
  const sessions = await db
    .selectFrom('sessions')
    .innerJoin('customers', 'customers.id', 'sessions.customerId')
    .select(['startAt as start', 'endAt as end', 'motherName as customerName', 'sessions.status'])
    .where('sessions.nurseId', '=', nurseId)
    .where('startAt', '>', now - LONGEST_SESSION)
    .execute();
  return new Diary<NamedSpan>(sessions.filter(isBusy));
}

/** Refuses each row whose nurse is busy, with what she has or with a good row above it. */
export async function refuseOverlaps(
  work: Work,
  entries: readonly CustomerEntry[],
  closures: readonly DayRange[],
): Promise<void> {
  for (const [nurseId, hers] of groupBy(entries, ({ nurse }) => nurse?.userId)) {
    if (nurseId === undefined) continue;
    const diary = await loadDiary(work, nurseId);
    for await (const slice of inSlices(hers, ROWS_AT_ONCE)) {
      for (const entry of slice) enter(diary, entry, closures);
    }
  }
}

function enter(
  diary: Diary<NamedSpan>,
  { row, customer, pattern }: CustomerEntry,
  closures: readonly DayRange[],
): void {
  const wanted = pattern ? expandPackage(pattern, closures).map(spanOf) : [];
  const other = wanted.map((span) => diary.clashWith(span)).find(Boolean);
  if (other) {
    const hints = { names: [other.customerName], at: toIso(other.start), otherRow: other.row };
    return row.refuse('nurse', 'overlap', hints);
  }
  for (const { start, end } of wanted)
    diary.add({ start, end, customerName: customer.motherName, row: row.number });
}
