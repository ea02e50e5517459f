import { addObservation, completeSession, missSession, startSession } from '#types/contract/care';
import { askOffice, withdrawRequest } from '#types/contract/requests';
import type { RefusedReport } from '#types/held-reports/held-report';
import type { OutboxEntry } from '#types/outbox/entry';
import type { ApiClient } from '../api/api-client';

/** How an entry reaches the server. */
export interface Route {
  send(api: ApiClient, options: { idempotencyKey: string; token: string }): Promise<unknown>;
  /** What is held for the coordinators if it is refused. Without this, a refusal ends it. */
  held?: RefusedReport;
}

export function routeOf(entry: OutboxEntry): Route {
  const params = { id: entry.visit.id };
  const tap = { occurredAt: entry.occurredAt, startAt: entry.visit.startAt };
  switch (entry.kind) {
    case 'start':
      return { send: (api, options) => api.call(startSession, { params, body: tap }, options) };
    case 'observe': {
      const body = { ...entry.outcome, ...tap };
      return {
        send: (api, options) => api.call(addObservation, { params, body }, options),
        held: { ...body, observation: true },
      };
    }
    case 'complete': {
      const body = { ...entry.outcome, ...tap };
      return {
        send: (api, options) => api.call(completeSession, { params, body }, options),
        held: body,
      };
    }
    case 'miss': {
      const body = { missedReason: entry.missedReason, ...tap };
      return {
        send: (api, options) => api.call(missSession, { params, body }, options),
        held: body,
      };
    }
    case 'ask': {
      const body = { ...entry.request, ...tap };
      return { send: (api, options) => api.call(askOffice, { params, body }, options) };
    }
    case 'withdraw': {
      const request = { params: { id: entry.ref } };
      return { send: (api, options) => api.call(withdrawRequest, request, options) };
    }
  }
}
