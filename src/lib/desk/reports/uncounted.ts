import type { SeenVisit } from '#types/agenda/command';
import type { WorkSession } from '#types/desk/work-report';
import type { SyncEntry } from '../../agenda/sync-list';
import { dayOf } from '../../time/vietnam-time';
import { monthOf } from './month';

export interface Uncounted {
  /** Still on her phone. */
  unsynced: SeenVisit[];
  /** Held by the office. */
  inReview: SeenVisit[];
}

/** The visits of a month that she has completed, and that the office's totals lack so far. */
export function uncountedVisits(
  entries: readonly SyncEntry[],
  month: string,
  sessions: readonly Pick<WorkSession, 'id' | 'status'>[],
): Uncounted {
  // A report whose answer was lost is still waiting here, and counted there.
  const counted = new Set(
    sessions.filter(({ status }) => status === 'completed').map(({ id }) => id),
  );
  const visitsIn = (...states: SyncEntry['state'][]): SeenVisit[] =>
    entries
      .flatMap(({ command, state }) =>
        command?.kind === 'complete' && states.includes(state) ? command.visit : [],
      )
      .filter(
        ({ id, startAt }) => !counted.has(id) && monthOf(dayOf(Date.parse(startAt))) === month,
      );
  return { unsynced: visitsIn('waiting', 'stuck'), inReview: visitsIn('held') };
}
