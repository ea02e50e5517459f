import { sql, type SqlBool } from 'kysely';
import type { AttentionItem } from '#types/attention/attention';
import type { NurseContact } from '#types/calendar/calendar';
import { FETCH_HORIZON, MOST_ROWS } from '#lib/attention/rules';
import { groupBy } from '#lib/core/collections';
import { toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';

type Unfetched = NurseContact & { fetchedAt: number | null; sessionId: string; time: number };

/**
 * Changed visits with a time in the coming day, for each nurse whose phone has not heard. Both a
 * visit's new time and its old one matter, and both its new nurse and the one who lost it.
 */
function findUnfetched(
  { db, now }: Work,
  column: 'startAt' | 'previousStartAt',
): Promise<Unfetched[]> {
  const time = sql.ref<number>(`sessions.${column}`);
  return db
    .selectFrom('sessions')
    .crossJoin('nurses')
    .select(['userId as id', 'fullName', 'phone', 'fetchedAt', 'sessions.id as sessionId'])
    .select(time.as('time'))
    .where(time, '>=', now)
    .where(time, '<', now + FETCH_HORIZON)
    .where('changedAt', 'is not', null)
    .where(sql<SqlBool>`"userId" in (sessions."nurseId", "previousNurseId")`)
    .where(sql<SqlBool>`"changedAt" > coalesce("fetchedAt", 0)`)
    .where(sql<SqlBool>`sessions.status || '' in ('scheduled', 'cancelled')`)
    .where('active', '=', 1)
    .orderBy(time)
    .limit(MOST_ROWS)
    .execute();
}

export async function unfetchedChanges(work: Work): Promise<AttentionItem[]> {
  const rows = [
    ...(await findUnfetched(work, 'startAt')),
    ...(await findUnfetched(work, 'previousStartAt')),
  ].sort((a, b) => a.time - b.time);
  return [...groupBy(rows, (row) => row.id).values()].flatMap((hers) =>
    hers.slice(0, 1).map(({ sessionId, time, fetchedAt, ...nurse }) => ({
      kind: 'unfetched_change',
      id: `unfetched_change:${nurse.id}`,
      at: toIso(time),
      sessionId,
      nurse,
      visits: new Set(hers.map((row) => row.sessionId)).size,
      fetchedAt: toIso(fetchedAt),
    })),
  );
}
