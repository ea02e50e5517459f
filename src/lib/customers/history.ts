import type { Language } from '#types/accounts/account';
import type { HistoryAction, HistoryDetails } from '#types/core/history';
import type { HistoryEntry } from '#types/customers/history-entry';
import { EnquirySource } from '#types/enquiries/enquiry';
import { termMessages } from '#shared/messages/core/terms';
import { type CustomerDeed, historyMessages } from '#shared/messages/customers/history';
import { enquiryMessages } from '#shared/messages/enquiries/enquiries';
import { outcomeOf } from '../care/outcome';
import { formatMoney } from '../billing/money';
import { distinct } from '../core/collections';
import { type NurseNames, nurseNames } from '../nurses/namesakes';
import { formatClock, formatDay, formatDayTime } from '../text/format/dates';
import { describeChanges, describeFields } from './field-changes';

const MOVES_LISTED = 3;

/** An entry as a sentence, "Thu Hương đã dời 10 ca", and the lines under it. */
export interface HistoryEvent {
  id: string;
  at: string;
  actor: string;
  deed: string;
  lines: string[];
}

type NotedSessions = NonNullable<HistoryDetails['sessions']>;

const deedsInOrder: string[] = Object.keys(historyMessages.vi.deeds);

const routine: HistoryAction[] = ['session_started', 'session_observed', 'session_photo_attached'];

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
  names = nurseNames(),
): HistoryEvent[] {
  const rank = ({ action }: HistoryEntry): number => deedsInOrder.indexOf(action);
  return entries
    .filter((entry) => sessionId !== undefined || isWorthTelling(entry, entries))
    .sort((a, b) => b.at.localeCompare(a.at) || rank(b) - rank(a))
    .map((entry) => describeEntry(entry, language, names, sessionId));
}

/** A family's history leaves to each visit's what is routine, and what only follows from another deed. */
function isWorthTelling(entry: HistoryEntry, entries: readonly HistoryEntry[]): boolean {
  if (routine.includes(entry.action)) return false;
  return !entries.some(
    ({ at, actorName, action }) =>
      at === entry.at && actorName === entry.actorName && causes[entry.action]?.includes(action),
  );
}

function describeEntry(
  entry: HistoryEntry,
  language: Language,
  names: NurseNames,
  sessionId?: string,
): HistoryEvent {
  const words = historyMessages[language];
  const { id, at, action, actorName, details } = entry;
  const sessions = (details.sessions ?? [])
    .filter((session) => sessionId === undefined || session.id === sessionId)
    .sort((a, b) => a.startAt.localeCompare(b.startAt));
  const namesOf = (ids: (string | null | undefined)[]): string =>
    distinct(ids)
      .map((nurseId) => names.short(nurseId, entry.nurseNames[nurseId] || words.removed))
      .join(', ');
  const nurses = namesOf([details.nurseId, ...sessions.map((session) => session.nurseId)]);
  const replaced = namesOf(
    sessions.map((session) =>
      session.previousNurseId === session.nurseId ? null : session.previousNurseId,
    ),
  );
  const moved = action === 'sessions_moved';
  const subject = sessionId ? words.thisSession : nameSessions(sessions, moved, language);

  return {
    id,
    at,
    actor: actorName === null ? words.system : actorName || words.removed,
    deed: words.deeds[action as CustomerDeed]?.(subject, nurses) ?? words.otherDeed,
    lines: [
      ...(moved ? describeMoves(sessions, language) : describeRange(sessions, language)),
      ...(replaced && !moved ? [words.instead(replaced)] : []),
      ...(details.undone ? describeUndone(details.undone, language) : []),
      ...describeChanges(details.changes ?? {}, language),
      ...(details.prices
        ? [
            details.prices
              .map((price) => (price === null ? words.blank : formatMoney(price, language)))
              .join(' → '),
          ]
        : []),
      ...(details.receivedAt ? [words.received(formatDayTime(details.receivedAt, language))] : []),
      ...describeSource(details, language),
      ...(details.reason ? [words.reason(details.reason)] : []),
    ],
  };
}

function describeSource({ facts }: HistoryDetails, language: Language): string[] {
  const source = EnquirySource.safeParse(facts?.['source']).data;
  const words = enquiryMessages[language];
  return source ? [`${words.source}: ${words.sources[source]}`] : [];
}

function nameSessions(sessions: NotedSessions, counted: boolean, language: Language): string {
  const words = historyMessages[language];
  const [only] = sessions;
  // The first release's erasure kept no trace of them.
  if (!only) return words.someSessions;
  if (sessions.length > 1 || counted) return words.sessions(sessions.length);
  return words.oneSession(formatDayTime(only.startAt, language));
}

function describeUndone(
  { status, startedAt, endedAt, observations }: NonNullable<HistoryDetails['undone']>,
  language: Language,
): string[] {
  const times = [startedAt, endedAt].flatMap((time) => (time ? formatClock(time) : []));
  const statusName = termMessages[language].sessionStatuses[status];
  return [
    historyMessages[language].was(statusName, times.join('–')),
    ...observations.map(({ occurredAt, ...observed }) => {
      const told = describeFields(
        { ...outcomeOf(observed), tempOutOfRange: observed.tempOutOfRange || null },
        language,
      ).filter(([, value]) => value);
      return `${formatClock(occurredAt)}: ${told.map((field) => field.join(' ')).join(', ')}`;
    }),
  ];
}

function describeRange(sessions: NotedSessions, language: Language): string[] {
  const [first, last] = [sessions[0], sessions.at(-1)];
  if (!first || !last || first === last) return [];
  const days = [first, last].map((session) => formatDay(session.startAt, language));
  return [distinct(days).join(' – ')];
}

function describeMoves(sessions: NotedSessions, language: Language): string[] {
  const words = historyMessages[language];
  const lines = sessions.slice(0, MOVES_LISTED).map(({ startAt, previousStartAt = startAt }) => {
    const [from, to] = [previousStartAt, startAt].map((time) => formatDayTime(time, language));
    return from === to ? `${to}: ${words.resized}` : `${from} → ${to}`;
  });
  const rest = sessions.length - MOVES_LISTED;
  return rest > 0 ? [...lines, words.more(rest)] : lines;
}
