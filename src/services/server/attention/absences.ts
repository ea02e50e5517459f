import { type AliasedRawBuilder, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { AttentionItem } from '#types/attention/attention';
import { MOST_ROWS } from '#lib/attention/rules';
import { addDays, dayOf, toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { affectedByClosure, firstAffectedByLeave } from '../leave/affected';
import { loadClosures } from '../leave/closures';
import { selectLeave } from '../leave/leave';
import { stillToDo } from '../sessions/conditions';

interface Affected {
  sessions: number;
  startAt: number | null;
  sessionId: string | null;
}

/** Columns that give how many sessions meet a condition, and the first of them. */
function affected(
  condition: RawBuilder<SqlBool>,
): [
  AliasedRawBuilder<number, 'sessions'>,
  AliasedRawBuilder<number | null, 'startAt'>,
  AliasedRawBuilder<string | null, 'sessionId'>,
] {
  const sessions = sql`from sessions where ${condition} order by sessions."startAt"`;
  return [
    sql<number>`(select count(*) from (select 1 ${sessions} limit ${sql.lit(MOST_ROWS)}) found)`.as(
      'sessions',
    ),
    sql<number | null>`(select sessions."startAt" ${sessions} limit 1)`.as('startAt'),
    sql<string | null>`(select sessions.id ${sessions} limit 1)`.as('sessionId'),
  ];
}

/** An item's common part, or nothing where no visit is affected. */
function whenAffected({
  sessions,
  startAt,
  sessionId,
}: Affected): { visits: number; at: string; sessionId: string | null }[] {
  return startAt === null ? [] : [{ visits: sessions, at: toIso(startAt), sessionId }];
}

/** A night shift that began on the last day off may still be running. */
function yesterday(now: number): string {
  return addDays(dayOf(now), -1);
}

export async function nursesOnLeave(work: Work): Promise<AttentionItem[]> {
  const rows = await selectLeave(work.db)
    .innerJoin('nurses', 'nurses.userId', 'leave.nurseId')
    .select(['fullName', 'phone'])
    .select(affected(firstAffectedByLeave(work)))
    .where('lastDay', '>=', yesterday(work.now))
    .where('active', '=', 1)
    .orderBy('lastDay')
    .limit(MOST_ROWS)
    .execute();
  return rows.flatMap(({ fullName, phone, sessions, startAt, sessionId, ...leave }) =>
    whenAffected({ sessions, startAt, sessionId }).map((common) => ({
      ...common,
      kind: 'nurse_on_leave',
      id: `nurse_on_leave:${leave.id}`,
      nurse: { id: leave.nurseId, fullName, phone },
      leave,
    })),
  );
}

export async function inactiveNurses({ db, now }: Work): Promise<AttentionItem[]> {
  const rows = await db
    .selectFrom('nurses')
    .select(['userId as id', 'fullName', 'phone'])
    .select(affected(sql`(sessions."nurseId" = nurses."userId" and ${stillToDo(now)})`))
    .where('active', '=', 0)
    .execute();
  return rows.flatMap(({ id, fullName, phone, ...row }) =>
    whenAffected(row).map((common) => ({
      ...common,
      kind: 'nurse_inactive',
      id: `nurse_inactive:${id}`,
      nurse: { id, fullName, phone },
    })),
  );
}

export async function closuresWithSessions(work: Work): Promise<AttentionItem[]> {
  const items: AttentionItem[] = [];
  for (const closure of await loadClosures(work.db, yesterday(work.now))) {
    const row = await work.db
      .selectNoFrom(affected(affectedByClosure(work, closure)))
      .executeTakeFirstOrThrow();
    for (const common of whenAffected(row))
      items.push({ ...common, kind: 'closure', id: `closure:${closure.id}`, closure });
  }
  return items;
}
