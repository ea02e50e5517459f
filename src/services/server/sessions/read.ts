import { type SelectQueryBuilder, sql } from 'kysely';
import { DAY, type Span } from '#lib/time/vietnam-time';
import { limits } from '#shared/limits';
import type { Session } from '#types/sessions/session';
import { LONGEST_SESSION } from './booking/calendars';
import type { Context } from '../core/context';
import { mapPage, paginate } from '../core/paging';
import { found, invalid } from '../core/refusal';
import { useCase } from '../core/use-case';
import { maySeeCustomer } from '../customers/access';
import type { Flag } from '../database/columns';
import type { Tables } from '../database/tables';
import { type SessionView, toSession } from './present';

type SessionQuery = SelectQueryBuilder<Tables, 'sessions' | 'customers', SessionView>;

/** Rows for `toSession` that the actor may see: her own, and all those of her families. */
export function selectSessions(context: Pick<Context, 'db' | 'actor' | 'now'>): SessionQuery {
  const { db, actor } = context;
  const visible = maySeeCustomer(context);
  const sessions = db
    .selectFrom('sessions')
    .innerJoin('customers', 'customers.id', 'sessions.customerId')
    .selectAll('sessions')
    .select(['motherName', 'babyName', 'customers.phone', 'address', 'district', 'lat', 'lng'])
    .select(
      sql<string | null>`(select "fullName" from nurses where "userId" = sessions."nurseId")`.as(
        'nurseName',
      ),
    )
    .select(sql<Flag>`case when ${visible} then 1 else 0 end`.as('visible'));
  if (actor.role === 'coordinator') return sessions;
  return sessions.where((session) =>
    session.or([session('sessions.nurseId', '=', actor.id), visible]),
  );
}

export function overlapping(sessions: SessionQuery, { start, end }: Span): SessionQuery {
  return sessions
    .where('startAt', '>', start - LONGEST_SESSION)
    .where('startAt', '<', end)
    .where('endAt', '>', start);
}

/** A query's `from` and `to`, checked against the limit on a range. */
export function rangeOf({ from, to }: { from?: string; to?: string }): Span {
  if (!from || !to) throw invalid(from ? 'to' : 'from', 'required');
  const range = { start: Date.parse(from), end: Date.parse(to) };
  if (range.end < range.start) throw invalid('to', 'range_order');
  if (range.end - range.start > limits.rangeDays * DAY) throw invalid('to', 'range_too_long');
  return range;
}

export async function readSession(context: Context, id: string): Promise<Session> {
  return toSession(
    found(await selectSessions(context).where('sessions.id', '=', id).executeTakeFirst()),
  );
}

export const getSession = useCase('getSession', (context, { params }) =>
  readSession(context, params.id),
);

export const listSessions = useCase('listSessions', async (context, { query }) => {
  const { actor } = context;
  const { customerId, nurseId, status, from, to } = query;
  let sessions = selectSessions(context);
  if (!customerId || (from && to)) sessions = overlapping(sessions, rangeOf(query));
  else if (from) sessions = sessions.where('endAt', '>', Date.parse(from));
  else if (to) sessions = sessions.where('startAt', '<', Date.parse(to));

  if (customerId) sessions = sessions.where('customerId', '=', customerId);
  else if (actor.role === 'nurse') sessions = sessions.where('sessions.nurseId', '=', actor.id);
  if (nurseId) sessions = sessions.where('sessions.nurseId', '=', nurseId);
  if (status) sessions = sessions.where('sessions.status', '=', status);
  return mapPage(
    await paginate(sessions, { by: 'startAt', type: 'number', id: 'sessions.id' }, query),
    toSession,
  );
});
