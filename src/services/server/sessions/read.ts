import { type SelectQueryBuilder, sql } from 'kysely';
import type { Session } from '#types/sessions/session';
import { limits } from '#shared/limits';
import { DAY, type Span } from '#lib/time/vietnam-time';
import type { Context } from '../core/context';
import { mapPage, type Order, paginate } from '../core/paging';
import { found, invalid } from '../core/refusal';
import { useCase } from '../core/use-case';
import { maySeeCustomer } from '../customers/access';
import type { Flag } from '../database/columns';
import type { Tables } from '../database/tables';
import { readProfile } from '../nurses/profiles';
import { endsAfter, stillToDo } from './conditions';
import { nurseNameOfSession, type SessionView, toSession } from './present';

type SessionQuery = SelectQueryBuilder<Tables, 'sessions' | 'customers', SessionView>;

/** Rows for `toSession` that the actor may see. A nurse sees her own, and all those of her customers. */
export function selectSessions(context: Pick<Context, 'db' | 'actor' | 'now'>): SessionQuery {
  const { db, actor } = context;
  const visible = maySeeCustomer(context);
  const sessions = db
    .selectFrom('sessions')
    .innerJoin('customers', 'customers.id', 'sessions.customerId')
    .selectAll('sessions')
    .select(['motherName', 'babyName', 'customers.phone', 'address', 'district', 'lat', 'lng'])
    .select(nurseNameOfSession)
    .select(sql<Flag>`case when ${visible} then 1 else 0 end`.as('visible'));
  if (actor.role === 'coordinator') return sessions;
  return sessions.where((session) =>
    session.or([session('sessions.nurseId', '=', actor.id), visible]),
  );
}

export function overlapping(sessions: SessionQuery, { start, end }: Partial<Span>): SessionQuery {
  if (start !== undefined) sessions = sessions.where(endsAfter(start));
  if (end !== undefined) sessions = sessions.where('startAt', '<', end);
  return sessions;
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

export async function readSession(context: Context, id: string): Promise<Session> {
  const session = selectSessions(context).where('sessions.id', '=', id);
  return toSession(found(await session.executeTakeFirst()));
}

export const getSession = useCase('getSession', (context, { params }) =>
  readSession(context, params.id),
);

const earliestFirst: Order = { by: 'startAt', type: 'number', id: 'sessions.id' };

export const listSessions = useCase('listSessions', async (context, { query }) => {
  const { actor } = context;
  const { customerId, nurseId, status } = query;
  let sessions = overlapping(selectSessions(context), rangeOf(query));
  if (customerId) sessions = sessions.where('customerId', '=', customerId);
  else if (actor.role === 'nurse') sessions = sessions.where('sessions.nurseId', '=', actor.id);
  if (nurseId) sessions = sessions.where('sessions.nurseId', '=', nurseId);
  if (status) sessions = sessions.where('sessions.status', '=', status);
  return mapPage(await paginate(sessions, earliestFirst, query), toSession);
});

export const listHandover = useCase('listHandover', async (context, { params, query }) => {
  await readProfile(context, params.id);
  const toCome = selectSessions(context)
    .where('sessions.nurseId', '=', params.id)
    .where(stillToDo(context.now));
  const page = await paginate(toCome, earliestFirst, query);
  const { total } = await toCome
    .clearSelect()
    .select((session) => session.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  return { ...mapPage(page, toSession), total };
});
