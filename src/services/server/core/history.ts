import { isDeepStrictEqual } from 'node:util';
import { chunked } from '#lib/collections';
import type { HistoryAction, HistoryDetails } from '#types/history/history';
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
  const rows = events.map(({ action, subjectId, ...details }) => ({
    id: newId(),
    at: now,
    actorId: actor?.id ?? null,
    action,
    subjectId,
    details: toJson(details),
  }));
  for (const chunk of chunked(rows, ROWS_PER_INSERT))
    await db.insertInto('history').values(chunk).execute();
}

/** The fields that `after` gives a new value, each with both values. */
export function changesBetween(before: object, after: object): Record<string, [unknown, unknown]> {
  const changes: Record<string, [unknown, unknown]> = {};
  for (const [field, value] of Object.entries(after)) {
    const old = (before as Record<string, unknown>)[field];
    if (value !== undefined && !isDeepStrictEqual(old, value)) changes[field] = [old, value];
  }
  return changes;
}
