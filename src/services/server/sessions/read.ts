import { type SelectQueryBuilder, sql } from 'kysely';
import { DAY, type Span } from '#lib/time/vietnam-time';
import { limits } from '#shared/limits';
import type { Session, SessionStatus } from '#types/sessions/session';
import { LONGEST_SESSION } from './booking/calendars';
import type { Context } from '../core/context';
import { mapPage, type Order, type Position, positionOf, selectPage, toPage } from '../core/paging';
import { found, invalid } from '../core/refusal';
import { useCase } from '../core/use-case';
import { isVisibleTo, type Viewer, viewerOf } from '../customers/access';
import type { Flag } from '../database/columns';
import type { Db } from '../database/database';
import { prepared, type Slots } from '../database/prepared';
import type { Tables } from '../database/tables';
import { nurseNameOfSession, type SessionView, toSession } from './present';

type SessionQuery = SelectQueryBuilder<Tables, 'sessions' | 'customers', SessionView>;

function selectFor(db: Db, viewer: Slots<Viewer>): SessionQuery {
  const visible = isVisibleTo(viewer);
  const sessions = db
    .selectFrom('sessions')
    .innerJoin('customers', 'customers.id', 'sessions.customerId')
    .selectAll('sessions')
    .select(['motherName', 'babyName', 'customers.phone', 'address', 'district', 'lat', 'lng'])
    .select(nurseNameOfSession)
    .select(sql<Flag>`case when ${visible} then 1 else 0 end`.as('visible'));
  if (viewer.isCoordinator) return sessions;
  return sessions.where((session) =>
    session.or([session('sessions.nurseId', '=', viewer.viewerId), visible]),
  );
}

/** Rows for `toSession` that the actor may see: her own, and all those of her families. */
export function selectSessions(context: Pick<Context, 'db' | 'actor' | 'now'>): SessionQuery {
  return selectFor(context.db, viewerOf(context));
}

interface Bounds {
  /** For the index, which is by the start. */
  startsAfter?: number;
  endsAfter?: number;
  startsBefore?: number;
}

function boundsOf({ start, end }: Partial<Span>): Bounds {
  const startsAfter = start === undefined ? undefined : start - LONGEST_SESSION;
  return { startsAfter, endsAfter: start, startsBefore: end };
}

function within(sessions: SessionQuery, bounds: Slots<Bounds>): SessionQuery {
  const { startsAfter, endsAfter, startsBefore } = bounds;
  if (startsAfter !== undefined) sessions = sessions.where('startAt', '>', startsAfter);
  if (endsAfter !== undefined) sessions = sessions.where('endAt', '>', endsAfter);
  if (startsBefore !== undefined) sessions = sessions.where('startAt', '<', startsBefore);
  return sessions;
}

export function overlapping(sessions: SessionQuery, span: Span): SessionQuery {
  return within(sessions, boundsOf(span));
}

/** A query's `from` and `to`. Only one customer's sessions are few enough to go without either. */
function rangeOf(query: { from?: string; to?: string; customerId?: string }): Partial<Span> {
  const [start, end] = [query.from, query.to].map((time) => (time ? Date.parse(time) : undefined));
  if (start === undefined || end === undefined) {
    if (!query.customerId) throw invalid(query.from ? 'to' : 'from', 'required');
  } else if (end < start) throw invalid('to', 'range_order');
  else if (end - start > limits.rangeDays * DAY) throw invalid('to', 'range_too_long');
  return { start, end };
}

const sessionById = prepared((db, { id, ...viewer }: Slots<Viewer & { id: string }>) =>
  selectFor(db, viewer).where('sessions.id', '=', id),
);

export async function readSession(context: Context, id: string): Promise<Session> {
  const [row] = await sessionById(context.db, { id, ...viewerOf(context) }).execute();
  return toSession(found(row));
}

export const getSession = useCase('getSession', (context, { params }) =>
  readSession(context, params.id),
);

interface Filter extends Viewer, Bounds, Position {
  customerId?: string;
  nurseId?: string;
  status?: SessionStatus;
}

const earliestFirst: Order = { by: 'startAt', type: 'number', id: 'sessions.id' };

const pageOfSessions = prepared((db, filter: Slots<Filter>, limit: number) => {
  const { customerId, nurseId, status } = filter;
  let sessions = within(selectFor(db, filter), filter);
  if (customerId) sessions = sessions.where('customerId', '=', customerId);
  else if (!filter.isCoordinator)
    sessions = sessions.where('sessions.nurseId', '=', filter.viewerId);
  if (nurseId) sessions = sessions.where('sessions.nurseId', '=', nurseId);
  if (status) sessions = sessions.where('sessions.status', '=', status);
  return selectPage(sessions, earliestFirst, filter, limit);
});

export const listSessions = useCase('listSessions', async (context, { query }) => {
  const { customerId, nurseId, status, cursor, limit = limits.pageSize.usual } = query;
  const filter: Filter = {
    customerId,
    nurseId,
    status,
    ...boundsOf(rangeOf(query)),
    ...viewerOf(context),
    ...positionOf(cursor, earliestFirst),
  };
  const rows = await pageOfSessions(context.db, filter, limit).execute();
  return mapPage(toPage(rows, earliestFirst, limit), toSession);
});
