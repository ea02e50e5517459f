import { type CustomerDeed, historyMessages } from '#shared/messages/coordinator/customer-history';
import type { Language } from '#types/people/account';
import type { HistoryAction, HistoryDetails } from '#types/history/history';
import type { HistoryEntry } from '#types/history/history-entry';
import { distinct } from '../collections';
import { formatDay, formatDayTime } from '../text/format/dates';
import { shortName } from '../text/names';
import { describeChanges } from './field-changes';

const MOVES_LISTED = 3;

/** An entry as a sentence, "Thu Hương đã dời 10 ca", and the lines under it. */
export interface HistoryEvent {
  id: string;
  at: string;
  actor: string;
  deed: string;
  lines: string[];
}

type Visits = NonNullable<HistoryDetails['sessions']>;

const deedsInOrder: string[] = Object.keys(historyMessages.vi.deeds);

const routine: HistoryAction[] = ['session_started', 'session_photo_attached'];

/** Accepting an offer also assigns its visits, and assigning or closing them also ends the offer. */
const causes: Partial<Record<HistoryAction, HistoryAction[]>> = {
  sessions_assigned: ['offer_claimed'],
  main_nurse_changed: ['offer_claimed'],
  offer_withdrawn: ['sessions_assigned', 'session_completed', 'session_missed'],
};

/** Newest first. With `sessionId`, a change to many visits is told as it touched that one. */
export function describeHistory(
  entries: readonly HistoryEntry[],
  language: Language,
  sessionId?: string,
): HistoryEvent[] {
  const rank = ({ action }: HistoryEntry): number => deedsInOrder.indexOf(action);
  return entries
    .filter((entry) => sessionId !== undefined || isWorthTelling(entry, entries))
    .sort((a, b) => b.at.localeCompare(a.at) || rank(b) - rank(a))
    .map((entry) => describeEntry(entry, language, sessionId));
}

/** A family's history leaves to each visit's what is routine, and what only follows from another deed. */
function isWorthTelling(entry: HistoryEntry, entries: readonly HistoryEntry[]): boolean {
  if (routine.includes(entry.action)) return false;
  return !entries.some(
    ({ at, actorName, action }) =>
      at === entry.at && actorName === entry.actorName && causes[entry.action]?.includes(action),
  );
}

function describeEntry(entry: HistoryEntry, language: Language, sessionId?: string): HistoryEvent {
  const words = historyMessages[language];
  const { id, at, action, actorName, details } = entry;
  const visits = (details.sessions ?? [])
    .filter((visit) => sessionId === undefined || visit.id === sessionId)
    .sort((a, b) => a.startAt.localeCompare(b.startAt));
  const namesOf = (ids: (string | null | undefined)[]): string =>
    distinct(ids)
      .map((nurseId) => shortName(entry.nurseNames[nurseId] || words.removed))
      .join(', ');
  const nurses = namesOf([details.nurseId, ...visits.map((visit) => visit.nurseId)]);
  const replaced = namesOf(
    visits.map((visit) => (visit.previousNurseId === visit.nurseId ? null : visit.previousNurseId)),
  );
  const moved = action === 'sessions_moved';
  const subject = sessionId ? words.thisVisit : nameVisits(visits, moved, language);

  return {
    id,
    at,
    actor: actorName === null ? words.system : actorName || words.removed,
    deed: words.deeds[action as CustomerDeed]?.(subject, nurses) ?? words.otherDeed,
    lines: [
      ...(moved ? describeMoves(visits, language) : describeRange(visits, language)),
      ...(replaced && !moved ? [words.instead(replaced)] : []),
      ...describeChanges(details.changes ?? {}, language),
      ...(details.reason ? [words.reason(details.reason)] : []),
    ],
  };
}

function nameVisits(visits: Visits, counted: boolean, language: Language): string {
  const words = historyMessages[language];
  const [only] = visits;
  if (!only || visits.length > 1 || counted) return words.visits(visits.length);
  return words.oneVisit(formatDayTime(only.startAt, language));
}

function describeRange(visits: Visits, language: Language): string[] {
  const [first, last] = [visits[0], visits.at(-1)];
  if (!first || !last || first === last) return [];
  const days = [first, last].map((visit) => formatDay(visit.startAt, language));
  return [distinct(days).join(' – ')];
}

function describeMoves(visits: Visits, language: Language): string[] {
  const words = historyMessages[language];
  const lines = visits.slice(0, MOVES_LISTED).map(({ startAt, previousStartAt = startAt }) => {
    const [from, to] = [previousStartAt, startAt].map((time) => formatDayTime(time, language));
    return from === to ? `${to}: ${words.resized}` : `${from} → ${to}`;
  });
  const rest = visits.length - MOVES_LISTED;
  return rest > 0 ? [...lines, words.more(rest)] : lines;
}
