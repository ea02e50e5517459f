import { groupBy } from '#lib/collections';
import { expandPackage } from '#lib/sessions/package';
import { isBusy } from '#lib/sessions/status';
import type { CustomerEntry } from '#lib/desk/spreadsheets/customer-row';
import { Diary } from '#lib/desk/spreadsheets/diary';
import { type Span, spanOf, toIso } from '#lib/time/vietnam-time';
import type { DayRange } from '#types/people/leave';
import { LONGEST_SESSION } from '#services/server/sessions/booking/calendars';
import type { Work } from '#services/server/core/context';
import { inSlices } from '../pacing';

const ROWS_AT_ONCE = 50;

interface Visit extends Span {
  customerName: string;
  /** If it comes from the file. */
  row?: number;
}

async function loadDiary({ db, now }: Work, nurseId: string): Promise<Diary<Visit>> {
  const sessions = await db
    .selectFrom('sessions')
    .innerJoin('customers', 'customers.id', 'sessions.customerId')
    .select(['startAt as start', 'endAt as end', 'motherName as customerName', 'sessions.status'])
    .where('sessions.nurseId', '=', nurseId)
    .where('startAt', '>', now - LONGEST_SESSION)
    .execute();
  const diary = new Diary<Visit>();
  for (const session of sessions.filter(isBusy)) diary.add(session);
  return diary;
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
  diary: Diary<Visit>,
  { row, customer, visits }: CustomerEntry,
  closures: readonly DayRange[],
): void {
  const wanted = visits ? expandPackage(visits, closures).map(spanOf) : [];
  const other = diary.findClash(wanted);
  if (other) {
    const hints = { names: [other.customerName], at: toIso(other.start), otherRow: other.row };
    return row.refuse('nurse', 'overlap', hints);
  }
  for (const { start, end } of wanted)
    diary.add({ start, end, customerName: customer.motherName, row: row.number });
}
