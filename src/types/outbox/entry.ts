import type { OutcomeInput } from '../care/outcome';
import type { ProblemCode } from '../core/problem';
import type { Door, Fix } from '../door/door';
import type { LocatedTap } from '../doubts/doubt';
import type { Asking } from '../requests/request';
import type { Session } from '../sessions/session';

/**
 * The format of a stored entry. A release that raises it must still send the earlier ones. A new
 * kind of entry needs no new format: a release leaves alone the kinds that it does not know.
 */
export const OUTBOX_FORMAT = 2;

/** Enough of a session to show a report after the session has left the agenda. */
export type SeenSession = Pick<
  Session,
  'id' | 'customerId' | 'service' | 'startAt' | 'durationMin' | 'number' | 'total' | 'startedAt'
> & { name: string };

/** A new kind goes here, and in `lib/outbox/kinds.ts` and `services/device/outbox/routes.ts`. */
export type Action =
  | { kind: 'start' }
  | { kind: 'observe'; outcome: OutcomeInput }
  | { kind: 'complete'; outcome: OutcomeInput }
  | { kind: 'miss'; missedReason: string }
  | { kind: 'locate'; tap: LocatedTap; fix: Fix }
  | { kind: 'door'; door: Door }
  | { kind: 'cash'; amount: number }
  | { kind: 'ask'; request: Asking }
  /** `ref` is the request's idempotency key or, if it came with none, its id. */
  | { kind: 'withdraw'; ref: string };

export type Reported = { outcome: OutcomeInput } | { missedReason: string };

/**
 * - `waiting`: on the phone only.
 * - `applied`: in the session's record.
 * - `held`: refused, and with the coordinators for review.
 * - `refused`: of a kind that is never held. A Start's time goes on with the report that follows.
 * - `stuck`: the server would not even hold it. It is tried again, and blocks nothing.
 */
export type Stage = 'waiting' | 'applied' | 'held' | 'refused' | 'stuck';

export interface QueuedPhoto {
  /** `abandoned`: refused, and the nurse has chosen to do without it. */
  stage: 'waiting' | 'attached' | 'refused' | 'abandoned';
  /** Known once it is uploaded. */
  url: string | null;
  /** False once the phone has given up its copy to make room. */
  kept: boolean;
}

/** Something that a nurse did about a session, as her phone keeps it. */
export type OutboxEntry = Action & {
  format: number;
  /** Its idempotency key. */
  key: string;
  /** Entries are sent in this order, which no clock can upset. */
  order: number;
  visit: SeenSession;
  occurredAt: string;
  stage: Stage;
  refusal: ProblemCode | null;
  photo: QueuedPhoto | null;
  /** When the server answered, and the epoch that the phone knew then. */
  sentAt: number | null;
  epoch: string | null;
  /** The nurse has read that it was declined, or has taken back a refused Start. */
  dismissed: boolean;
  /** The phone knew that its clock was wrong. */
  clockWrong?: true;
  /** It was held before a restore, so only the office may let it count. */
  wasHeld?: true;
  /** What the record last said instead, since someone corrected it. */
  corrected?: Reported;
};

export type EntryOf<Kind extends Action['kind']> = Extract<OutboxEntry, { kind: Kind }>;
