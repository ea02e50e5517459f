import type { Agenda } from '#types/agenda/agenda';
import type { Action, OutboxEntry } from '#types/outbox/entry';
import { applyEntries } from '../agenda/view';
import { changesBetween } from '../core/changes';
import { MINUTE } from '../time/vietnam-time';
import { isStep, statusGivenBy } from './kinds';

/**
 * Whether an entry only repeats what its visit already shows. One that says anything else, such
 * as another tab's readings, is kept: the server decides between them.
 */
export function isSecondTap(
  action: Action,
  entry: OutboxEntry,
  agenda: Agenda,
  earlier: readonly OutboxEntry[],
): boolean {
  const time = Date.parse(entry.occurredAt);
  const last = earlier.findLast(
    (other) => other.visit.id === entry.visit.id && isStep(other) === isStep(entry),
  );
  if (!last || Object.keys(changesBetween(last, action)).length > 0) return false;
  if ((last.photo === null) !== (entry.photo === null)) return false;
  // The same observation an hour later is a new one.
  if (!isStep(entry)) return time - Date.parse(last.occurredAt) < MINUTE;
  const { sessions } = applyEntries(agenda, earlier, time);
  return sessions.find(({ id }) => id === entry.visit.id)?.status === statusGivenBy(entry);
}
