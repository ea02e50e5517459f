import type { Agenda } from '#types/agenda/agenda';
import type { OutboxEntry } from '#types/outbox/entry';
import { applyEntries } from '../agenda/view';

const results = { start: 'in_progress', complete: 'completed', miss: 'missed' } as const;

/**
 * Whether an entry only repeats what its visit already shows. One that says anything else, such
 * as another tab's readings, is kept: the server decides between them.
 */
export function isSecondTap(
  entry: OutboxEntry,
  agenda: Agenda,
  earlier: readonly OutboxEntry[],
): boolean {
  const last = earlier.findLast(({ visit: session }) => session.id === entry.visit.id);
  if (!last || contentOf(last) !== contentOf(entry)) return false;
  const { sessions } = applyEntries(agenda, earlier, Date.parse(entry.occurredAt));
  return sessions.find(({ id }) => id === entry.visit.id)?.status === results[entry.kind];
}

function contentOf(entry: OutboxEntry): string {
  return JSON.stringify([
    entry.kind,
    entry.kind === 'complete' && entry.outcome,
    entry.kind === 'miss' && entry.missedReason,
    entry.photo !== null,
  ]);
}
