import type { SeenSession } from '#types/outbox/entry';
import type { WorkSession } from '#types/work/work-summary';
import type { SyncLine } from '../outbox/sync-list';
import { monthOf } from '../time/month';
import { dayOf } from '../time/vietnam-time';

export interface Uncounted {
  /** Still on the nurse's phone. */
  unsynced: SeenSession[];
  /** Held by the office. */
  inReview: SeenSession[];
}

/** The visits of a month that the nurse has completed, and that the office's totals lack so far. */
export function uncountedSessions(
  lines: readonly SyncLine[],
  month: string,
  sessions: readonly Pick<WorkSession, 'id' | 'status'>[],
): Uncounted {
  // A report whose answer was lost is still waiting here, and counted there.
  const counted = new Set(
    sessions.filter(({ status }) => status === 'completed').map(({ id }) => id),
  );
  const sessionsIn = (...states: SyncLine['state'][]): SeenSession[] =>
    lines
      .flatMap(({ entry, state }) =>
        entry?.kind === 'complete' && states.includes(state) ? entry.visit : [],
      )
      .filter(
        ({ id, startAt }) => !counted.has(id) && monthOf(dayOf(Date.parse(startAt))) === month,
      );
  return { unsynced: sessionsIn('waiting', 'stuck'), inReview: sessionsIn('held') };
}
