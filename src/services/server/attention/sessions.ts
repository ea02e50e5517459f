import { sql } from 'kysely';
import type { AttentionItem } from '#types/attention/attention';
import type { BriefSession } from '#types/calendar/calendar';
import {
  judgeProgress,
  LATE_AFTER,
  MOST_ROWS,
  OVERRUN_AFTER,
  STAFFING_HORIZON,
} from '#lib/attention/rules';
import { groupBy } from '#lib/core/collections';
import { unfinishedStatuses } from '#lib/sessions/status';
import { toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import type { Flag } from '../database/columns';
import { duringLeave } from '../leave/affected';
import { type BriefSessionRow, selectBriefSessions, toBriefSession } from '../sessions/brief';
import { stillToDo } from '../sessions/conditions';
import { withoutThoseExpected } from './requests';

function about(
  row: BriefSessionRow,
  id: string,
  now: number,
): Pick<AttentionItem, 'id' | 'at' | 'sessionId'> & { visit: BriefSession } {
  return { id, at: toIso(row.startAt), sessionId: row.id, visit: toBriefSession(row, now) };
}

export async function overdueSessions(work: Work): Promise<AttentionItem[]> {
  const { db, now } = work;
  const isNurseOff = sql<Flag>`case
    when exists (select 1 from leave where ${duringLeave(db)}) then 1
    when (
      select "deactivatedAt" from nurses where "userId" = sessions."nurseId" and active = 0
    ) < sessions."endAt" then 1
    else 0 end`;
  const items: AttentionItem[] = [];
  for (const status of unfinishedStatuses) {
    const rows = await selectBriefSessions(db)
      .select(['startedAt', 'customers.phone as customerPhone', isNurseOff.as('off')])
      .select((session) =>
        session
          .selectFrom('heldReports')
          .select('heldReports.id')
          .whereRef('heldReports.sessionId', '=', 'sessions.id')
          .whereRef('heldReports.nurseId', '=', 'sessions.nurseId')
          .where('heldReports.decidedAt', 'is', null)
          .where('kind', '=', 'outcome')
          .limit(1)
          .as('heldReportId'),
      )
      .where('sessions.status', '=', status)
      .where('startAt', '<', now)
      // Visits that are on time must not crowd the overdue ones out of the rows read.
      .where((session) =>
        status === 'in_progress'
          ? session('endAt', '<=', now - OVERRUN_AFTER)
          : session('startAt', '<=', now - LATE_AFTER).or('endAt', '<=', now),
      )
      .orderBy('startAt', 'desc')
      .limit(MOST_ROWS)
      .execute();
    for (const { off, customerPhone, heldReportId, ...row } of rows) {
      // A nurse who is off is not late: her visit is as good as unassigned.
      const nurseOff = off === 1 && status === 'scheduled';
      const kind = judgeProgress(nurseOff ? { ...row, nurseId: null } : row, now);
      if (kind)
        items.push({
          kind,
          ...about(row, `${kind}:${row.id}`, now),
          customerPhone,
          nurseOff,
          heldReportId,
        });
    }
  }
  return withoutThoseExpected(work, items);
}

export async function missedSessions({ db, now }: Work): Promise<AttentionItem[]> {
  const rows = await selectBriefSessions(db)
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
export async function unassignedSessions({ db, now }: Work): Promise<AttentionItem[]> {
  const rows = await selectBriefSessions(db)
    .select('openOfferId')
    .where('sessions.nurseId', 'is', null)
    .where(stillToDo(now))
    .where('startAt', '<', now + STAFFING_HORIZON)
    .orderBy('startAt')
    .limit(MOST_ROWS)
    .execute();
  return [...groupBy(rows, (row) => row.customerId).values()].flatMap((sessions) =>
    sessions.slice(0, 1).map((first) => ({
      kind: 'unassigned',
      ...about(first, `unassigned:${first.customerId}`, now),
      visits: sessions.length,
      offered: first.openOfferId !== null,
    })),
  );
}
