import {
  type Action,
  OUTBOX_FORMAT,
  type OutboxEntry,
  type SeenSession,
} from '#types/outbox/entry';
import type { Session } from '#types/sessions/session';
import { lifetimes } from '#shared/limits';
import { DAY, MINUTE, toIso } from '../time/vietnam-time';

/** What an entry needs of its session, which need not be in the agenda. */
export type TappedSession = Omit<SeenSession, 'name'> & Partial<Pick<Session, 'customer'>>;

export interface TapOnPhone {
  session: TappedSession;
  action: Action;
  hasPhoto: boolean;
  key: string;
  time: number;
  clockWrong?: boolean;
}

export function entryFor(
  { session, action, hasPhoto, key, time, clockWrong }: TapOnPhone,
  earlier: readonly OutboxEntry[],
): OutboxEntry {
  const { id, customerId, service, startAt, durationMin, number, total, startedAt } = session;
  const name = session.customer?.motherName ?? '';
  // A clock that is put back during a visit must not end it before it began.
  const occurredAt = Math.max(time, startedAt ? Date.parse(startedAt) : time);
  return {
    ...action,
    format: OUTBOX_FORMAT,
    key,
    order: Math.max(0, ...earlier.map((entry) => entry.order)) + 1,
    visit: { id, customerId, service, startAt, durationMin, number, total, startedAt, name },
    occurredAt: toIso(occurredAt),
    ...((clockWrong || occurredAt - time > MINUTE) && { clockWrong: true }),
    stage: 'waiting',
    refusal: null,
    photo: hasPhoto ? { stage: 'waiting', url: null, kept: true } : null,
    sentAt: null,
    epoch: null,
    dismissed: false,
  };
}

/** Two tabs may pick the same number. */
export function inOrder(entries: Iterable<OutboxEntry>): OutboxEntry[] {
  return [...entries].sort(
    (a, b) => a.order - b.order || (a.occurredAt + a.key < b.occurredAt + b.key ? -1 : 1),
  );
}

export function isUnsent({ stage }: OutboxEntry): boolean {
  return stage === 'waiting' || stage === 'stuck';
}

/** Something of it is on this phone only. */
export function hasUnsentWork(entry: OutboxEntry): boolean {
  return isUnsent(entry) || entry.photo?.stage === 'waiting';
}

/** The visits that have something on this phone only. */
export function countUnsentSessions(entries: readonly OutboxEntry[]): number {
  return new Set(entries.filter(hasUnsentWork).map((entry) => entry.visit.id)).size;
}

/** What changes when the nurse has read an entry's bad news. */
export function dismissed({ photo }: OutboxEntry): Partial<OutboxEntry> {
  if (photo?.stage === 'refused') return { photo: { ...photo, stage: 'abandoned' } };
  return { dismissed: true };
}

export function isExpired(entry: OutboxEntry, now: number): boolean {
  if (hasUnsentWork(entry) || entry.sentAt === null) return false;
  if (entry.photo?.stage === 'refused') return false;
  return now - entry.sentAt > lifetimes.sentEntryDays * DAY;
}
