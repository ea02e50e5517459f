import type { AttentionItem } from '#types/attention/attention';
import { MOST_ROWS, stateOf } from '#lib/attention/rules';
import { distinct, groupBy } from '#lib/core/collections';
import { expectedAt, stillToHandBack } from '#lib/requests/rules';
import { isUnfinished } from '#lib/sessions/status';
import { toIso } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { fromJson } from '../database/columns';
import type { RequestRow } from '../database/tables/requests';
import { toAsked, toRequest } from '../requests/read';
import { type BriefSessionRow, selectBriefSessions, toBriefSession } from '../sessions/brief';

/** The sessions that a request bears on, earliest first, from those of its customer. */
function sessionsConcerned(
  request: RequestRow,
  sessions: BriefSessionRow[],
  now: number,
): BriefSessionRow[] {
  if (request.kind === 'hand_back') return stillToHandBack(toAsked(request), sessions);
  const next =
    request.kind === 'wrong_address' &&
    sessions.find((session) => isUnfinished(session) && session.endAt > now);
  return next ? [next] : sessions.filter(({ id }) => id === request.sessionId);
}

export async function openRequests({ db, now }: Work): Promise<AttentionItem[]> {
  const rows = await db
    .selectFrom('requests')
    .innerJoin('nurses', 'nurses.userId', 'requests.nurseId')
    .innerJoin('customers', 'customers.id', 'requests.customerId')
    .selectAll('requests')
    .select(['fullName', 'nurses.phone', 'customers.phone as customerPhone'])
    .where('closedAt', 'is', null)
    .orderBy('requests.startAt')
    .limit(MOST_ROWS)
    .execute();
  if (rows.length === 0) return [];
  const farReaching = rows.filter(({ kind, rest }) => rest === 1 || kind === 'wrong_address');
  const toCome = db
    .selectFrom('sessions')
    .select('id')
    .where('customerId', 'in', distinct(farReaching.map((row) => row.customerId)))
    .where('endedAt', 'is', null);
  const askedAbout = db
    .selectFrom('sessions')
    .select('id')
    .where('id', 'in', distinct(rows.map((row) => row.sessionId)));
  const sessions = await selectBriefSessions(db)
    .where('sessions.id', 'in', askedAbout.unionAll(toCome))
    .orderBy('startAt')
    .execute();
  const sessionsByCustomer = groupBy(sessions, (session) => session.customerId);

  return rows.flatMap(({ fullName, phone, customerPhone, ...request }) => {
    const all = sessionsByCustomer.get(request.customerId) ?? [];
    const concerned = sessionsConcerned(request, all, now);
    const [first] = concerned;
    if (!first) return [];
    // Past the time that she gave, the late card takes over.
    if (request.kind === 'late' && expectedAt(request) <= now && stateOf(first, now) === 'late')
      return [];
    return {
      kind: 'request',
      id: `request:${request.id}`,
      at: toIso(first.startAt),
      sessionId: request.sessionId,
      requestId: request.id,
      request: toRequest(request),
      nurse: { id: request.nurseId, fullName, phone },
      visit: toBriefSession(first, now),
      visits: concerned.length,
      shared: all.some(
        ({ status, startAt, nurseId }) =>
          status === 'scheduled' && startAt > first.startAt && nurseId !== request.nurseId,
      ),
      customerPhone,
    };
  });
}

/** Leaves out the late cards of nurses who have said when they will come, until then. */
export async function withoutThoseExpected(
  { db, now }: Work,
  items: AttentionItem[],
): Promise<AttentionItem[]> {
  const lateIds = items.flatMap(
    ({ kind, sessionId }) => (kind === 'late_start' && sessionId) || [],
  );
  if (lateIds.length === 0) return items;
  const told = await db
    .selectFrom('requests')
    .innerJoin('sessions', 'sessions.id', 'requests.sessionId')
    .select(['sessionId', 'requests.startAt', 'minutes'])
    .where('sessionId', 'in', lateIds)
    .where('kind', '=', 'late')
    .where('requests.status', 'in', ['open', 'answered'])
    .whereRef('requests.startAt', '=', 'sessions.startAt')
    .whereRef('requests.nurseId', '=', 'sessions.nurseId')
    .orderBy('askedAt')
    .orderBy('requests.id')
    .execute();
  // Her latest word counts.
  const expected = new Map<string | null, number>(
    told.map((row) => [row.sessionId, expectedAt(row)]),
  );
  return items.filter(
    ({ kind, sessionId }) => kind !== 'late_start' || (expected.get(sessionId) ?? 0) <= now,
  );
}

export async function reportedIssues({ db, now }: Work): Promise<AttentionItem[]> {
  const issues = await db
    .selectFrom('reportedIssues')
    .selectAll()
    .orderBy('id', 'desc')
    .limit(MOST_ROWS)
    .execute();
  if (issues.length === 0) return [];
  const rows = await selectBriefSessions(db)
    .select(['outcome', 'observations'])
    .where('sessions.id', 'in', distinct(issues.map((issue) => issue.sessionId)))
    .execute();
  const sessions = new Map(rows.map((row) => [row.id, row]));

  return issues.flatMap(({ id, sessionId, observationId, receivedAt }) => {
    const session = sessions.get(sessionId);
    const written = observationId
      ? session?.observations &&
        fromJson(session.observations).find((seen) => seen.id === observationId)
      : session?.outcome && fromJson(session.outcome);
    if (!session || !written || !written.issues) return [];
    return {
      kind: 'reported_issue',
      id: `reported_issue:${id}`,
      at: toIso(receivedAt),
      sessionId,
      issueId: id,
      issues: written.issues,
      visit: toBriefSession(session, now),
    };
  });
}
