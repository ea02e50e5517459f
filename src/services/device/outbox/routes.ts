import type { Tap } from '#types/care/outcome';
import {
  addObservation,
  completeSession,
  correctReport,
  missSession,
  startSession,
} from '#types/contract/care';
import { receiveCash } from '#types/contract/cash';
import { locateTap, saveDoor } from '#types/contract/door';
import { askOffice, withdrawRequest } from '#types/contract/requests';
import type { RefusedReport } from '#types/held-reports/held-report';
import type { EntryOf, OutboxEntry, Reported } from '#types/outbox/entry';
import { restoreMessages } from '#shared/messages/outbox/restore';
import { receiptIdOf } from '#lib/billing/own-cash';
import { namedOutcomeOf } from '#lib/care/outcome';
import type { ApiClient } from '../api/api-client';

/** How an entry reaches the server. */
export interface Route {
  send(api: ApiClient, options: { idempotencyKey: string; token: string }): Promise<unknown>;
  /** What is held for the coordinators if it is refused. Without this, a refusal ends it. */
  held?: RefusedReport;
  /** No refusal ends it: it stays on the phone, and is tried again. */
  insists?: true;
}

function tapOf({
  occurredAt,
  visit: seen,
  clockWrong,
}: OutboxEntry): Tap & Record<'occurredAt' | 'startAt', string> {
  return { occurredAt, startAt: seen.startAt, clockWrong };
}

export function routeOf(entry: OutboxEntry): Route {
  const params = { id: entry.visit.id };
  const tap = tapOf(entry);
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
    case 'locate': {
      const body = { tap: entry.tap, ...entry.fix };
      return { send: (api, options) => api.call(locateTap, { params, body }, options) };
    }
    case 'door':
      return { send: (api, options) => api.call(saveDoor, { params, body: entry.door }, options) };
    case 'cash': {
      const { key, amount, occurredAt, visit } = entry;
      const body = {
        id: receiptIdOf(key),
        amount,
        occurredAt,
        sessionId: visit.id,
        customerId: visit.customerId,
      };
      return { send: (api, options) => api.call(receiveCash, { body }, options), insists: true };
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

/** Corrects a report that still reads as it was first sent. Any other is for the office to judge. */
export function correctionRouteOf(entry: EntryOf<'complete' | 'miss'>, corrected: Reported): Route {
  const params = { id: entry.visit.id };
  const values = 'outcome' in corrected ? corrected.outcome : corrected;
  const seen =
    entry.kind === 'miss'
      ? { missedReason: entry.missedReason }
      : namedOutcomeOf(entry.outcome, entry.visit);
  const body = { ...values, seen, reason: restoreMessages.vi.reason };
  return {
    send: (api, options) => api.call(correctReport, { params, body }, options),
    held: { ...values, ...tapOf(entry), correction: true },
  };
}
