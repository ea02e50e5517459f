import { sql, type SqlBool } from 'kysely';
import { judgeProgress, MOST_ROWS, STAFFING_HORIZON } from '#lib/attention/rules';
import { groupBy } from '#lib/collections';
import { unfinishedStatuses } from '#lib/sessions/status';
import { toIso } from '#lib/time/vietnam-time';
import type { AttentionItem } from '#types/attention';
import { selectVisits, stillToDo, toVisit, type VisitRow } from '../calendar/visits';
import type { Work } from '../core/context';
import { affectedByLeave } from '../leave/affected';

type AboutVisit = Omit<Extract<AttentionItem, { kind: 'late_start' | 'unfinished' }>, 'kind'>;

function about(row: VisitRow, id: string, now: number): AboutVisit {
  return { id, at: toIso(row.startAt), sessionId: row.id, visit: toVisit(row, now) };
}

/** A nurse on leave is not late: her visits are on her own item until they are over. */
export async function overdueVisits(work: Work): Promise<AttentionItem[]> {
  const { db, now } = work;
  const items: AttentionItem[] = [];
  for (const status of unfinishedStatuses) {
    const rows = await selectVisits(db)
      .select('startedAt')
      .where('sessions.status', '=', status)
      .where('startAt', '<', now)
      .$if(status === 'in_progress', (query) => query.where('endAt', '<', now))
      .where(sql<SqlBool>`not exists (select 1 from leave where ${affectedByLeave(work)})`)
      .orderBy('startAt', 'desc')
      .limit(MOST_ROWS)
      .execute();
    for (const row of rows) {
      const kind = judgeProgress(row, now);
      if (kind) items.push({ kind, ...about(row, `${kind}:${row.id}`, now) });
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
