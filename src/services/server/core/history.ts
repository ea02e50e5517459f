import { isDeepStrictEqual } from 'node:util';
import type { HistoryAction, HistoryDetails } from '#types/history/history';
import { toJson } from '../database/columns';
import { prepared, type Slots } from '../database/prepared';
import type { Tables } from '../database/tables';
import type { Work } from './context';
import { newId } from './ids';

export interface HistoryEvent extends HistoryDetails {
  action: HistoryAction;
  /** A customer's id (also for her sessions), a user's, or `company`. */
  subjectId: string;
}

const insertEntry = prepared((db, entry: Slots<Tables['history']>) =>
  db.insertInto('history').values(entry),
);

/** Notes who did what, in the transaction that does it. */
export async function record({ db, now, actor }: Work, ...events: HistoryEvent[]): Promise<void> {
  const actorId = actor?.id ?? null;
  for (const { action, subjectId, ...details } of events) {
    const entry = { id: newId(), at: now, actorId, action, subjectId, details: toJson(details) };
    await insertEntry(db, entry).execute();
  }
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
