import { sql } from 'kysely';
import {
  judgeProgress,
  LATE_AFTER,
  MOST_ROWS,
  OVERRUN_AFTER,
  STAFFING_HORIZON,
} from '#lib/desk/attention/rules';
import { groupBy } from '#lib/collections';
import { unfinishedStatuses } from '#lib/sessions/status';
import { toIso } from '#lib/time/vietnam-time';
import type { AttentionItem } from '#types/desk/attention';
import type { CalendarVisit } from '#types/desk/calendar';
import { selectVisits, stillToDo, toVisit, type VisitRow } from '../calendar/visits';
import type { Work } from '../../core/context';
import type { Flag } from '../../database/columns';
import { duringLeave } from '../../people/leave/affected';

function about(
  row: VisitRow,
  id: string,
  now: number,
): Pick<AttentionItem, 'id' | 'at' | 'sessionId'> & { visit: CalendarVisit } {
  return { id, at: toIso(row.startAt), sessionId: row.id, visit: toVisit(row, now) };
}

export async function overdueVisits({ db, now }: Work): Promise<AttentionItem[]> {
  const isNurseOff = sql<Flag>`case
    when exists (select 1 from leave where ${duringLeave(db)}) then 1
    when (select active from nurses where "userId" = sessions."nurseId") = 0 then 1
    else 0 end`;
  const items: AttentionItem[] = [];
  for (const status of unfinishedStatuses) {
    const rows = await selectVisits(db)
      .select(['startedAt', 'customers.phone as customerPhone', isNurseOff.as('off')])
      .where('sessions.status', '=', status)
      .where('startAt', '<', now)
      // Visits that are on time must not crowd the overdue ones out of the rows read.
      .where((visit) =>
        status === 'in_progress'
          ? visit('endAt', '<=', now - OVERRUN_AFTER)
          : visit('startAt', '<=', now - LATE_AFTER).or('endAt', '<=', now),
      )
      .orderBy('startAt', 'desc')
      .limit(MOST_ROWS)
      .execute();
    for (const { off, customerPhone, ...row } of rows) {
      // A nurse who is off is not late: her visit is as good as unassigned.
      const nurseOff = off === 1 && status === 'scheduled';
      const kind = judgeProgress(nurseOff ? { ...row, nurseId: null } : row, now);
      if (kind)
        items.push({ kind, ...about(row, `${kind}:${row.id}`, now), customerPhone, nurseOff });
    }
  }
  return items;
}

export async function missedVisits({ db, now }: Work): Promise<AttentionItem[]> {
  const rows = await selectVisits(db)
    .select(['missedReason', 'visitsDone', 'visitsTotal'])
    .where('makeUp', '=', 'owed')
    .where('customers.status', '<>', 'cancelled')
    .where('erasedAt', 'is', null)
    .orderBy('startAt', 'desc')
    .limit(MOST_ROWS)
    .execute();
  return [...groupBy(rows, (row) => row.customerId).values()].flatMap((owed) =>
    owed.map((row) => ({
      kind: 'missed',
      ...about(row, `missed:${row.id}`, now),
      missedReason: row.missedReason,
      visitsDone: row.visitsDone,
      visitsTotal: row.visitsTotal,
      makeUpsOwed: owed.length,
    })),
  );
}

/** One item for each family. */
export async function unassignedVisits({ db, now }: Work): Promise<AttentionItem[]> {
  const rows = await selectVisits(db)
    .select('openOfferId')
    .where('sessions.nurseId', 'is', null)
    .where(stillToDo(now))
    .where('startAt', '<', now + STAFFING_HORIZON)
    .orderBy('startAt')
    .limit(MOST_ROWS)
    .execute();
  return [...groupBy(rows, (row) => row.customerId).values()].flatMap((visits) =>
    visits.slice(0, 1).map((first) => ({
      kind: 'unassigned',
      ...about(first, `unassigned:${first.customerId}`, now),
      visits: visits.length,
      offered: first.openOfferId !== null,
    })),
  );
}
