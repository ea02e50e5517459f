import type { EntryOf, OutboxEntry } from '#types/outbox/entry';
import type { NurseRequest, RequestStatus } from '#types/requests/request';
import { isUnsent } from '../outbox/entries';
import { detailsOf } from './rules';

/** Besides a request's statuses: on this phone only, and turned away by the server. */
export type RequestState = RequestStatus | 'unsent' | 'refused';

/** A request as its nurse sees it. */
export interface OwnRequest extends Omit<NurseRequest, 'id' | 'requestKey' | 'status'> {
  /** What a withdrawal names. It is the same before and after the request is sent. */
  ref: string;
  state: RequestState;
  /** She has withdrawn it, and the office does not know yet. */
  withdrawing: boolean;
}

export function isPending({ state }: OwnRequest): boolean {
  return state === 'open' || state === 'unsent';
}

function fromEntry(entry: EntryOf<'ask'>): OwnRequest {
  const { id: sessionId, startAt, service } = entry.visit;
  return {
    ...detailsOf(entry.request),
    ref: entry.key,
    sessionId,
    startAt,
    service,
    askedAt: entry.occurredAt,
    state: isUnsent(entry) ? 'unsent' : entry.stage === 'refused' ? 'refused' : 'open',
    withdrawing: false,
    answer: null,
    closedAt: null,
  };
}

/** The agenda's requests with what the nurse has asked and withdrawn since, oldest first. */
export function ownRequests(
  arrived: readonly NurseRequest[],
  entries: readonly OutboxEntry[],
): OwnRequest[] {
  const requests = new Map<string, OwnRequest>();
  for (const { id, requestKey, status, ...request } of arrived) {
    const ref = requestKey ?? id;
    requests.set(ref, { ...request, ref, state: status, withdrawing: false });
  }
  for (const entry of entries) {
    if (entry.kind === 'ask' && !requests.has(entry.key)) requests.set(entry.key, fromEntry(entry));
    if (entry.kind !== 'withdraw' || entry.stage === 'refused') continue;
    const request = requests.get(entry.ref);
    if (request && isPending(request))
      requests.set(entry.ref, { ...request, state: 'withdrawn', withdrawing: isUnsent(entry) });
  }
  return [...requests.values()].sort((a, b) => Date.parse(a.askedAt) - Date.parse(b.askedAt));
}

/** What belongs on her schedule: all that waits, and what the office has said since `seenAt`. */
export function requestNews(requests: readonly OwnRequest[], seenAt: number): OwnRequest[] {
  const isAnswered = ({ state }: OwnRequest): boolean =>
    ['done', 'answered', 'declined'].includes(state);
  return requests.filter(
    (request) =>
      isPending(request) || (isAnswered(request) && Date.parse(request.closedAt ?? '') > seenAt),
  );
}
