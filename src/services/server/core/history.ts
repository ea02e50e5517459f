import type { HistoryAction, HistoryDetails } from '#types/core/history';
import { chunked } from '#lib/core/collections';
import { ROWS_PER_INSERT, toJson } from '../database/columns';
import type { Work } from './context';
import { newId } from './ids';

export interface HistoryEvent extends HistoryDetails {
  action: HistoryAction;
  /** A customer's id (also for her sessions), a user's, or `company`. */
  subjectId: string;
}

/** Notes who did what, in the transaction that does it. */
export async function record({ db, now, actor }: Work, ...events: HistoryEvent[]): Promise<void> {
  const actorId = actor?.id ?? null;
  const rows = events.map(({ action, subjectId, ...details }) => ({
    id: newId(),
    at: now,
    actorId,
    action,
    subjectId,
    details: toJson(details),
  }));
  for (const chunk of chunked(rows, ROWS_PER_INSERT))
    await db.insertInto('history').values(chunk).execute();
}
