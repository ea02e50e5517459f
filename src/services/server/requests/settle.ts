import type { RequestKind, RequestStatus } from '#types/requests/request';
import { groupBy } from '#lib/core/collections';
import { stillStands } from '#lib/requests/rules';
import type { Work } from '../core/context';
import { notify } from '../core/notices';
import type { RequestRow } from '../database/tables/requests';
import type { Schedule } from '../sessions/schedule';
import { toAsked } from './read';

// A request is opened and closed only under its customer's lock.

export function loadOpenRequests({ db }: Work, customerIds: string[]): Promise<RequestRow[]> {
  return db
    .selectFrom('requests')
    .selectAll()
    .where('customerId', 'in', customerIds)
    .where('closedAt', 'is', null)
    .execute();
}

/** A nurse is told of what the office did, and not of what she did herself. */
export async function closeRequests(
  work: Work,
  requests: readonly RequestRow[],
  status: Exclude<RequestStatus, 'open'>,
  answer: string | null = null,
): Promise<void> {
  if (requests.length === 0) return;
  const ids = requests.map(({ id }) => id);
  await work.db
    .updateTable('requests')
    .set({ status, answer, closedAt: work.now })
    .where('id', 'in', ids)
    .execute();
  if (status === 'withdrawn' || status === 'lapsed') return;
  const told = requests.filter(({ nurseId }) => nurseId !== work.actor?.id);
  await notify(
    work,
    ...told.map(({ nurseId, startAt }) => ({
      kind: 'request_closed' as const,
      nurseId,
      startAt,
      status,
    })),
  );
}

/** Closes the requests that a write to a locked schedule has left with nothing to ask. */
export async function settleRequests(
  work: Work,
  schedule: Schedule,
  status: 'done' | 'lapsed',
): Promise<void> {
  const open = await loadOpenRequests(work, [...schedule.customers.keys()]);
  if (open.length === 0) return;
  const sessions = groupBy(schedule.sessions, (session) => session.customerId);
  const over = open.filter((row) => !stillStands(toAsked(row), sessions.get(row.customerId) ?? []));
  await closeRequests(work, over, status);
}

/** The office has done what this kind of request asks: for a customer, or for one session. */
export async function fulfilRequests(
  work: Work,
  kind: RequestKind,
  { customerId, sessionId }: { customerId: string; sessionId?: string },
): Promise<void> {
  const open = await loadOpenRequests(work, [customerId]);
  const met = open.filter(
    (row) => row.kind === kind && row.sessionId === (sessionId ?? row.sessionId),
  );
  await closeRequests(work, met, 'done');
}
