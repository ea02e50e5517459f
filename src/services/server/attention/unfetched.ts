import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { AttentionItem } from '#types/attention/attention';
import type { NurseContact } from '#types/calendar/calendar';
import { FETCH_HORIZON, MOST_ROWS } from '#lib/attention/rules';
import { groupBy } from '#lib/core/collections';
import { toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';

type Unfetched = NurseContact & { fetchedAt: number | null; sessionId: string; time: number };

const nurseColumns = ['userId as id', 'fullName', 'phone', 'nurses.fetchedAt'] as const;

/** Sessions of the coming day that are new to a nurse whose phone has not heard. */
function unfetchedGains({ db, now }: Work): Promise<Unfetched[]> {
  return db
    .selectFrom('sessions')
    .innerJoin('nurses', 'nurses.userId', 'sessions.nurseId')
    .select([...nurseColumns, 'sessions.id as sessionId', 'startAt as time'])
    .where('startAt', '>=', now)
    .where('startAt', '<', now + FETCH_HORIZON)
    .where('changedAt', 'is not', null)
    .where(sql<SqlBool>`"changedAt" > coalesce("fetchedAt", 0)`)
    .where('changeKind', '=', 'assigned')
    .where(sql<SqlBool>`sessions.status || '' = 'scheduled'`)
    .where('active', '=', 1)
    .orderBy('startAt')
    .limit(MOST_ROWS)
    .execute();
}

/** Sessions that a phone holds wrongly. Both the time that it shows matters, and the true one. */
function unfetchedEdits({ db, now }: Work): Promise<Unfetched[]> {
  const until = now + FETCH_HORIZON;
  const isSoon = (column: string): RawBuilder<SqlBool> =>
    sql`(${sql.ref(column)} >= ${now} and ${sql.ref(column)} < ${until})`;
  const time = sql<number | null>`case
    when ${isSoon('formerStartAt')} then "formerStartAt"
    when sessions."nurseId" = "userId" and status = 'scheduled' and ${isSoon('startAt')} then "startAt"
  end`;
  return db
    .selectFrom('sessionChanges as changes')
    .innerJoin('sessions', 'sessions.id', 'changes.sessionId')
    .innerJoin('nurses', 'nurses.userId', 'changes.nurseId')
    .select([...nurseColumns, 'sessionId', time.$notNull().as('time')])
    .where('changes.fetchedAt', 'is', null)
    .where(time, 'is not', null)
    .where('active', '=', 1)
    .orderBy('time')
    .limit(MOST_ROWS)
    .execute();
}

export async function unfetchedChanges(work: Work): Promise<AttentionItem[]> {
  const rows = [...(await unfetchedGains(work)), ...(await unfetchedEdits(work))];
  rows.sort((a, b) => a.time - b.time);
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
