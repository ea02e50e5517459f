import {
  type Action,
  OUTBOX_FORMAT,
  type OutboxEntry,
  type SeenSession,
} from '#types/outbox/entry';
import type { Session } from '#types/sessions/session';
import { lifetimes } from '#shared/limits';
import { DAY, toIso } from '../time/vietnam-time';

/** What an entry needs of its session, which need not be in the agenda. */
export type TappedSession = Omit<SeenSession, 'name'> & Partial<Pick<Session, 'customer'>>;

export interface TapOnPhone {
  session: TappedSession;
  action: Action;
  hasPhoto: boolean;
  key: string;
  time: number;
}

export function entryFor(
  { session, action, hasPhoto, key, time }: TapOnPhone,
  earlier: readonly OutboxEntry[],
): OutboxEntry {
  const { id, customerId, service, startAt, durationMin, number, total, startedAt } = session;
  const name = session.customer?.motherName ?? '';
  return {
    ...action,
    format: OUTBOX_FORMAT,
    key,
    order: Math.max(0, ...earlier.map((entry) => entry.order)) + 1,
    visit: { id, customerId, service, startAt, durationMin, number, total, startedAt, name },
    // A clock that is put back during a visit must not end it before it began.
    occurredAt: toIso(Math.max(time, startedAt ? Date.parse(startedAt) : time)),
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

/** A restore may have undone what the server took under another epoch. */
export function needsResending(entry: OutboxEntry, epoch: string): boolean {
  return !isUnsent(entry) && entry.epoch !== epoch;
}

export function resent({ photo }: OutboxEntry): Partial<OutboxEntry> {
  return {
    stage: 'waiting',
    // Without the file, the photo can still be attached if the backup has it.
    photo:
      photo?.stage === 'attached' || photo?.stage === 'waiting'
        ? { ...photo, stage: 'waiting', url: photo.kept ? null : photo.url }
        : photo,
  };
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
