import { limits } from '#shared/limits';
import { detailsOf, plannedKinds, stillStands } from '#lib/requests/rules';
import { toIso } from '#lib/time/vietnam-time';
import type { Context } from '../core/context';
import { record } from '../core/history';
import { newId } from '../core/ids';
import { notify } from '../core/notices';
import { found, invalid, Refusal } from '../core/refusal';
import { command } from '../core/use-case';
import { toFlag } from '../database/columns';
import type { RequestRow } from '../database/tables/requests';
import { lockSchedule, type ScheduledSession, sessionIn } from '../sessions/schedule';
import { loadRequest, readRequest, toAsked } from './read';
import { closeRequests } from './settle';

/** What she wrote with no signal still arrives after the session has gone to a colleague. */
async function isOrWasHers({ db, actor }: Context, session: ScheduledSession): Promise<boolean> {
  if ([session.nurseId, session.previousNurseId].includes(actor.id)) return true;
  const change = await db
    .selectFrom('sessionChanges')
    .select('id')
    .where('nurseId', '=', actor.id)
    .where('sessionId', '=', session.id)
    .executeTakeFirst();
  return change !== undefined;
}

/** A second "running late" takes the place of the first. */
async function makeRoomFor(
  context: Context,
  { nurseId, sessionId, kind }: RequestRow,
): Promise<void> {
  const open = await context.db
    .selectFrom('requests')
    .selectAll()
    .where('nurseId', '=', nurseId)
    .where('closedAt', 'is', null)
    .execute();
  const replaced = open.filter(
    (row) => row.sessionId === sessionId && row.kind === kind && plannedKinds.includes(kind),
  );
  if (open.length - replaced.length >= limits.openRequests) throw invalid('requests', 'too_many');
  await closeRequests(context, replaced, 'withdrawn');
}

export const askOffice = command('askOffice', {
  async run(context, { params: { id }, body }) {
    const { db, actor, now } = context;
    const schedule = await lockSchedule(context, { sessionIds: [id], nurseIds: [actor.id] });
    const session = sessionIn(schedule, id);
    if (!(await isOrWasHers(context, session))) throw new Refusal('not_found');
    const { customerId, service } = session;
    // Her pay for an erased customer's session can still be queried.
    const isErased = found(schedule.customers.get(customerId)).erasedAt !== null;
    if (isErased && body.kind !== 'other') throw new Refusal('wrong_status');

    const { wantedAt, rest, ...details } = detailsOf(body);
    const request: RequestRow = {
      ...details,
      id: newId(),
      requestKey: context.idempotencyKey ?? null,
      sessionId: id,
      customerId,
      nurseId: actor.id,
      startAt: body.startAt ? Date.parse(body.startAt) : session.startAt,
      service,
      rest: toFlag(rest),
      wantedAt: wantedAt ? Date.parse(wantedAt) : null,
      askedAt: Math.min(body.occurredAt ? Date.parse(body.occurredAt) : now, now),
      status: 'open',
      answer: null,
      closedAt: null,
    };
    const stands = stillStands(toAsked(request), schedule.sessions);
    if (stands) await makeRoomFor(context, request);
    await db.insertInto('requests').values(request).execute();
    if (stands) await notify(context, { kind: 'request', requestId: request.id });
    else await closeRequests(context, [request], 'lapsed');
    return request.id;
  },
  answer: readRequest,
});

async function lockRequest(context: Context, id: string): Promise<RequestRow> {
  const { sessionId } = await loadRequest(context, id);
  await lockSchedule(context, { sessionIds: [sessionId] });
  return loadRequest(context, id);
}

export const answerRequest = command('answerRequest', {
  async run(context, { params: { id }, body }) {
    const request = await lockRequest(context, id);
    if (request.status !== 'open') throw new Refusal('wrong_status');
    const status = body.declined ? 'declined' : 'answered';
    await closeRequests(context, [request], status, body.answer);
    const { customerId, sessionId, startAt, nurseId } = request;
    await record(context, {
      action: `request_${status}`,
      subjectId: customerId,
      sessions: [{ id: sessionId, startAt: toIso(startAt), nurseId }],
    });
    return id;
  },
  answer: readRequest,
});

export const withdrawRequest = command('withdrawRequest', {
  async run(context, { params }) {
    const hers = await context.db
      .selectFrom('requests')
      .select('id')
      .where('nurseId', '=', context.actor.id)
      .where((request) => request('id', '=', params.id).or('requestKey', '=', params.id))
      .orderBy('id', 'desc')
      .executeTakeFirst();
    const request = await lockRequest(context, found(hers).id);
    if (request.status === 'open') await closeRequests(context, [request], 'withdrawn');
    return request.id;
  },
  answer: readRequest,
});
