import type { Agenda } from '#types/agenda/agenda';
import type { OutboxEntry, Reported } from '#types/outbox/entry';
import type { Session } from '#types/sessions/session';
import { outcomeOf } from '../care/outcome';
import { changesBetween } from '../core/changes';
import { isUnfinished } from '../sessions/status';
import { isUnsent } from './entries';
import { endsSession, isStep, statusGivenBy } from './kinds';

// Sent entries are kept against a restore of the server. They follow what happens to them there,
// so that a phone sends again only what was last true.

function nextStep(entry: OutboxEntry, entries: readonly OutboxEntry[]): OutboxEntry | undefined {
  return entries
    .slice(entries.indexOf(entry) + 1)
    .find((later) => later.visit.id === entry.visit.id && isStep(later));
}

function isRefusedStart({ kind, stage }: OutboxEntry): boolean {
  return kind === 'start' && stage === 'refused';
}

/** Those that a reopening has undone. A refused Start goes with the report that followed it. */
export function withdrawnAmong(
  entries: readonly OutboxEntry[],
  { withdrawnKeys = [] }: Agenda,
): OutboxEntry[] {
  if (withdrawnKeys.length === 0) return [];
  const keys = new Set<string | undefined>(withdrawnKeys);
  return entries.filter(
    (entry) =>
      keys.has(entry.key) || (isRefusedStart(entry) && keys.has(nextStep(entry, entries)?.key)),
  );
}

/** Whether the agenda has caught up with a sent report. Until then, only the entry shows it done. */
export function showsByItself({ sessions, reviews }: Agenda, entry: OutboxEntry): boolean {
  const session = sessions.find(({ id }) => id === entry.visit.id);
  return !session || !isUnfinished(session) || reviews.some((held) => held.reportKey === entry.key);
}

/** A restore may have undone what the server took under another epoch. */
export function predatesRestore(entry: OutboxEntry, epoch: string): boolean {
  return !isUnsent(entry) && entry.epoch !== epoch;
}

/** What was refused and then taken back or handed to the office must not count now. */
export function isWorthResending(entry: OutboxEntry, entries: readonly OutboxEntry[]): boolean {
  if (entry.stage !== 'refused') return true;
  const next = isStep(entry) ? nextStep(entry, entries) : undefined;
  return !entry.dismissed && (!next || (next.stage === 'waiting' && !next.wasHeld));
}

export function resent({ stage, photo }: OutboxEntry): Partial<OutboxEntry> {
  return {
    stage: 'waiting',
    ...(stage === 'held' && { wasHeld: true }),
    // Without the file, the photo can still be attached if the backup has it.
    photo:
      photo?.stage === 'attached' || photo?.stage === 'waiting'
        ? { ...photo, stage: 'waiting', url: photo.kept ? null : photo.url }
        : photo,
  };
}

/** What a session's record says, if it is this nurse's and has the result that the entry gave it. */
export function recordedIn(
  session: Session | undefined,
  entry: OutboxEntry,
  nurseId: string,
): Reported | undefined {
  if (session?.nurseId !== nurseId || !session.customer) return undefined;
  if (session.status !== statusGivenBy(entry) || session.recordedByOffice) return undefined;
  const { missedReason } = session;
  return missedReason === null ? { outcome: outcomeOf(session) } : { missedReason };
}

export function saysTheSame(one: Reported, other: Reported): boolean {
  const whole = (said: Reported): object =>
    'outcome' in said ? outcomeOf(said.outcome) : { missedReason: said.missedReason };
  return Object.keys(changesBetween(whole(one), whole(other))).length === 0;
}

/** What the record now says in place of a sent report, if that is news to the entry. */
export function correctionOf(entry: OutboxEntry, agenda: Agenda): Reported | undefined {
  if (!endsSession(entry) || isUnsent(entry)) return undefined;
  const session = agenda.sessions.find(({ id }) => id === entry.visit.id);
  // An accepted report may have become a session of its own.
  const endedAt = session?.completedAt ?? session?.missedAt;
  if (entry.stage !== 'applied' && endedAt !== entry.occurredAt) return undefined;
  const recorded = recordedIn(session, entry, agenda.profile.userId);
  return recorded && !saysTheSame(entry.corrected ?? entry, recorded) ? recorded : undefined;
}
