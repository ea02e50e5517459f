import { type Action, type EntryOf, OUTBOX_FORMAT, type OutboxEntry } from '#types/outbox/entry';
import type { SessionStatus } from '#types/sessions/session';

/** The status that each kind of entry gives its session, or null if it leaves that as it is. */
const statusAfter = {
  start: 'in_progress',
  observe: null,
  complete: 'completed',
  miss: 'missed',
  locate: null,
  door: null,
  cash: null,
  ask: null,
  withdraw: null,
} as const satisfies Record<Action['kind'], SessionStatus | null>;

/** An entry that moves its session to another status. */
export type StepEntry = EntryOf<'start' | 'complete' | 'miss'>;

export function statusGivenBy({ kind }: Action): SessionStatus | null {
  return statusAfter[kind];
}

export function isStep(entry: OutboxEntry): entry is StepEntry {
  return statusGivenBy(entry) !== null;
}

export function endsSession(entry: OutboxEntry): entry is EntryOf<'complete' | 'miss'> {
  return isStep(entry) && entry.kind !== 'start';
}

/** False for what a later release stored, which is left as it is until that release runs again. */
export function isReadable(
  stored: { format: number; kind?: string } | null,
): stored is OutboxEntry {
  return !!stored && stored.format <= OUTBOX_FORMAT && (stored.kind ?? '') in statusAfter;
}
