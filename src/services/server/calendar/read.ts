import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { type CalendarQuery, NO_NURSE, type SessionState } from '#types/calendar/calendar';
import type { DayRange } from '#types/leave/leave';
import { sessionStatuses } from '#types/sessions/session';
import { limits } from '#shared/limits';
import { putFirst } from '#lib/calendar/lane-order';
import { groupBy } from '#lib/core/collections';
import { rangeErrors } from '#lib/leave/days';
import { spanOfDays } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { mapPage, paginate } from '../core/paging';
import { refuseIfInvalid } from '../core/refusal';
import { useCase } from '../core/use-case';
import { fromJson } from '../database/columns';
import type { Db } from '../database/database';
import { loadClosures } from '../leave/closures';
import { selectLeave } from '../leave/leave';
import { selectBriefSessions, toBriefSession } from '../sessions/brief';
import { endsAfter } from '../sessions/conditions';
import { matching, matchingInAnyState } from './filters';

const LANE_DAYS = 7;

/** A night shift touches both of its days. */
function touching({ firstDay, lastDay }: DayRange): RawBuilder<SqlBool> {
  const { start, end } = spanOfDays(firstDay, lastDay);
  return sql`(${endsAfter(start)} and sessions."startAt" < ${end})`;
}

/** It counts on the day that it starts. */
function startingIn({ firstDay, lastDay }: DayRange): RawBuilder<SqlBool> {
  const { start, end } = spanOfDays(firstDay, lastDay);
  return sql`(sessions."startAt" >= ${start} and sessions."startAt" < ${end})`;
}

async function countSessions(db: Db, ...conditions: RawBuilder<SqlBool>[]): Promise<number> {
  const { count } = await db
    .selectFrom('sessions')
    .select(db.fn.countAll<number>().as('count'))
    .where((session) => session.and(conditions))
    .executeTakeFirstOrThrow();
  return count;
}

/** One pass counts the statuses. The few late visits are then taken out of the scheduled. */
async function countByState(
  { db, now }: Work,
  query: CalendarQuery,
): Promise<Record<SessionState, number>> {
  const statuses = await db
    .selectFrom('sessions')
    .select(['status', db.fn.countAll<number>().as('count')])
    .where('status', 'in', sessionStatuses)
    .where(startingIn(query))
    .where(matchingInAnyState(query))
    .groupBy('status')
    .execute();
  const late = await countSessions(
    db,
    startingIn(query),
    matching({ ...query, state: 'late' }, now),
  );
  const counts = { completed: 0, in_progress: 0, scheduled: 0, late, missed: 0, cancelled: 0 };
  for (const { status, count } of statuses) counts[status] = count;
  return { ...counts, scheduled: Math.max(0, counts.scheduled - late) };
}

export const getCalendarSummary = useCase('getCalendarSummary', async ({ db, now }, { query }) => {
  refuseIfInvalid(rangeErrors(query));
  const closures = await loadClosures(db, query.firstDay);
  return {
    counts: await countByState({ db, now }, query),
    unassigned: await countSessions(
      db,
      touching(query),
      matching({ ...query, nurseId: NO_NURSE }, now),
    ),
    closures: closures.filter((closure) => closure.firstDay <= query.lastDay),
  };
});

export const listCalendarVisits = useCase('listCalendarVisits', async ({ db, now }, { query }) => {
  refuseIfInvalid(rangeErrors(query));
  let sessions = selectBriefSessions(db).where(touching(query)).where(matching(query, now));
  if (query.from) sessions = sessions.where(endsAfter(Date.parse(query.from)));
  const page = await paginate(
    sessions,
    { by: 'startAt', type: 'number', id: 'sessions.id' },
    query,
  );
  return mapPage(page, (row) => toBriefSession(row, now));
});

/** Unfiltered, a free nurse has a lane too, so that a visit can be dropped on it. */
function hasLane({ db, now }: Work, query: CalendarQuery): RawBuilder<SqlBool> {
  if (query.nurseId) return sql`nurses."userId" = ${query.nurseId}`;
  const busy = db
    .selectFrom('sessions')
    .select('sessions.nurseId')
    .where(touching(query))
    .where(matching(query, now));
  if (query.district || query.service || query.state) return sql`nurses."userId" in ${busy}`;
  const hers = busy.where(sql<SqlBool>`sessions."nurseId" = nurses."userId"`);
  // `case` keeps PostgreSQL from gathering every nurse's visits for the sake of a few inactive ones.
  return sql`case when nurses.active = 1 then true else ${hers.limit(1)} is not null end`;
}

export const listCalendarLanes = useCase('listCalendarLanes', async (context, { query }) => {
  const { db, now } = context;
  refuseIfInvalid(rangeErrors(query, LANE_DAYS));
  const { offset = 0, limit = limits.pageSize.usual } = query;
  const roster = db.selectFrom('nurses').orderBy('sortName').orderBy('userId');
  // A filter is the costly part, so it runs once, for both the total and the page.
  const all = await roster.select('userId').where(hasLane(context, query)).execute();
  const ids = putFirst(
    all.map((nurse) => nurse.userId),
    query.first?.split(',') ?? [],
  ).slice(offset, offset + limit);
  const nurses = await db
    .selectFrom('nurses')
    .select(['userId as id', 'fullName', 'phone', 'active', 'availableDays'])
    .where('userId', 'in', ids)
    .execute();
  const sessions = await selectBriefSessions(db)
    .where('sessions.nurseId', 'in', ids)
    .where(touching(query))
    .where(matching(query, now))
    .execute();
  const leave = await selectLeave(db)
    .where('leave.nurseId', 'in', ids)
    .where('lastDay', '>=', query.firstDay)
    .where('firstDay', '<=', query.lastDay)
    .execute();
  nurses.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  sessions.sort((a, b) => a.startAt - b.startAt);
  const sessionsByNurse = groupBy(sessions, (session) => session.nurseId);
  const leaveByNurse = groupBy(leave, (days) => days.nurseId);
  const items = nurses.map(({ active, availableDays, ...nurse }) => ({
    nurse,
    active: active === 1,
    availableDays: fromJson(availableDays),
    leave: leaveByNurse.get(nurse.id) ?? [],
    visits: (sessionsByNurse.get(nurse.id) ?? []).map((session) => toBriefSession(session, now)),
  }));
  return { total: all.length, items };
});
