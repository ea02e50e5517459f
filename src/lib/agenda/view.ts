import type { Agenda } from '#types/agenda/agenda';
import type { Customer } from '#types/customers/customer';
import type { OwnHeldReport } from '#types/held-reports/held-report';
import type { OutboxEntry } from '#types/outbox/entry';
import type { Session } from '#types/sessions/session';
import { blankOutcome, namedOutcomeOf } from '../care/outcome';
import { groupBy } from '../core/collections';
import { customerStatusOf } from '../customers/status';
import { isUnsent } from '../outbox/entries';
import { isStep, type StepEntry } from '../outbox/kinds';
import { withdrawnAmong } from '../outbox/last-true';
import { isUnfinished } from '../sessions/status';
import { HOUR, spanOf } from '../time/vietnam-time';
import { withDoor } from './door';
import { observationsWith } from './observations';

/** How long after its end the nurse may still report a visit whose Start was refused. */
const GRACE = 12 * HOUR;

const unreported = {
  ...blankOutcome,
  completedAt: null,
  missedAt: null,
  reportedAt: null,
  recordedByOffice: false,
  doubts: [],
  distances: null,
  photoUrl: null,
  missedReason: null,
};

/** A session as the nurse sees it, with what she has done on this phone. */
export interface AgendaSession extends Session {
  sync: 'pending' | 'held' | 'declined' | null;
  declineReason: string | null;
  photoPending: boolean;
  /** What the office did to a visit that the nurse has started or reported meanwhile. */
  conflict: 'cancelled' | 'moved' | 'taken' | 'given_back' | 'inactive' | null;
  /** Where the office has moved it meanwhile. It is still hers to do then. */
  movedTo: Pick<Session, 'startAt' | 'durationMin'> | null;
}

export interface AgendaView {
  sessions: AgendaSession[];
  customers: Customer[];
}

interface Circumstances {
  nurseId: string;
  active: boolean;
  now: number;
  /** This session's, oldest first. */
  entries: readonly OutboxEntry[];
  heldReports: readonly OwnHeldReport[];
}

/** The last snapshot with the nurse's entries on top. Applying an entry that it holds changes nothing. */
export function applyEntries(
  agenda: Agenda,
  entries: readonly OutboxEntry[],
  now: number,
): AgendaView {
  const snapshot = new Map(agenda.sessions.map((session) => [session.id, session]));
  const withdrawn = withdrawnAmong(entries, agenda);
  const standing = entries.filter((entry) => !withdrawn.includes(entry));
  const entriesBySession = groupBy(standing, (entry) => entry.visit.id);
  const heldReportsBySession = groupBy(agenda.reviews, (heldReport) => heldReport.sessionId);
  const sessions = [...new Set([...snapshot.keys(), ...entriesBySession.keys()])].flatMap(
    (id) =>
      sessionOf(snapshot.get(id), {
        nurseId: agenda.profile.userId,
        active: agenda.profile.active,
        now,
        entries: entriesBySession.get(id) ?? [],
        heldReports: heldReportsBySession.get(id) ?? [],
      }) ?? [],
  );
  sessions.sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));

  const sessionsByCustomer = groupBy(sessions, (session) => session.customerId);
  const customers = agenda.customers.map((customer) =>
    withProgress(withDoor(customer, entries), sessionsByCustomer.get(customer.id) ?? [], snapshot),
  );
  return { sessions, customers };
}

function sessionOf(
  session: Session | undefined,
  circumstances: Circumstances,
): AgendaSession | undefined {
  const { nurseId, entries, heldReports } = circumstances;
  const shown = afterSteps(session, circumstances);
  if (!shown) return undefined;
  const isWaiting = entries.some((entry) => entry.kind === 'observe' && isUnsent(entry));
  return {
    ...shown,
    observations: observationsWith(shown, nurseId, entries, heldReports),
    sync: isWaiting ? 'pending' : shown.sync,
  };
}

/** The session after the nurse's last Start, Complete or Report problem. */
function afterSteps(
  session: Session | undefined,
  circumstances: Circumstances,
): AgendaSession | undefined {
  const { nurseId, entries, heldReports } = circumstances;
  const entry = entries.findLast(isStep);
  const reportedAt = (session?.nurseId === nurseId && session.reportedAt) || '';
  // An outcome recorded after a held report hides that held report.
  const heldReport = heldReports.findLast(
    ({ kind, heldAt }) => kind !== 'observation' && heldAt >= reportedAt,
  );
  const marks = {
    sync: heldReport && heldReport.status !== 'accepted' ? heldReport.status : null,
    declineReason: heldReport?.declineReason ?? null,
    photoPending: entries.some(({ photo }) => photo?.stage === 'waiting'),
    conflict: null,
    movedTo: null,
  };
  if (!entry || !stillShows(entry, session, circumstances))
    return session && { ...session, ...marks };

  const conflict = conflictOf(session, entry, nurseId);
  return {
    ...performed(session ?? standIn(entry), entry),
    ...marks,
    nurseId,
    sync: isUnsent(entry) ? 'pending' : entry.stage === 'held' ? 'held' : null,
    conflict: circumstances.active ? (conflict ?? undoneConflictOf(entries)) : 'inactive',
    movedTo:
      session && conflict === 'moved'
        ? { startAt: session.startAt, durationMin: session.durationMin }
        : null,
  };
}

/** Whether the nurse's last entry says more than the snapshot does. */
function stillShows(
  entry: OutboxEntry,
  session: Session | undefined,
  { nurseId, now, heldReports }: Circumstances,
): boolean {
  const conflict = conflictOf(session, entry, nurseId);
  const closed = session?.nurseId === nurseId && ['completed', 'missed'].includes(session.status);
  const over = now > Math.max(spanOf(entry.visit).end, Date.parse(entry.occurredAt)) + GRACE;
  // The nurse may be at the cot: she must be able to finish the visit, whatever the office has done.
  if (entry.kind === 'start') return !closed && !entry.dismissed && !(over && conflict);
  if (isUnsent(entry)) return true;
  if (entry.stage === 'applied') return !closed && !conflict;

  const heldReport = heldReports.find(({ reportKey }) => reportKey === entry.key);
  if (heldReport && heldReport.status !== 'held') return false;
  // A visit that was moved is still the nurse's to do at its new time.
  return !closed && conflict !== 'moved';
}

function conflictOf(
  session: Session | undefined,
  { visit: seen }: OutboxEntry,
  nurseId: string,
): AgendaSession['conflict'] {
  if (session?.nurseId !== nurseId) return 'taken';
  if (session.status === 'cancelled') return 'cancelled';
  return isUnfinished(session) && session.startAt !== seen.startAt ? 'moved' : null;
}

/** What had her last Start refused, though the office has since put the session back as it was. */
function undoneConflictOf(entries: readonly OutboxEntry[]): AgendaSession['conflict'] {
  const start = entries.findLast(({ kind }) => kind === 'start');
  if (start?.stage !== 'refused' || start.dismissed) return null;
  if (start.refusal === 'inactive') return 'inactive';
  return start.refusal === 'not_found' ? 'given_back' : null;
}

function performed(session: Session, entry: StepEntry): Session {
  const { visit: seen, occurredAt } = entry;
  const asSeen = {
    ...session,
    // A colleague may have reported on it meanwhile.
    ...unreported,
    startAt: seen.startAt,
    durationMin: seen.durationMin,
    number: seen.number,
    startedAt: seen.startedAt,
    customer: session.customer ?? standIn(entry).customer,
  };
  switch (entry.kind) {
    case 'start':
      return { ...asSeen, status: 'in_progress', startedAt: occurredAt };
    case 'complete':
      return {
        ...asSeen,
        ...namedOutcomeOf(entry.outcome, session),
        status: 'completed',
        completedAt: occurredAt,
      };
    case 'miss':
      return {
        ...asSeen,
        status: 'missed',
        missedAt: occurredAt,
        missedReason: entry.missedReason,
      };
  }
}

/** For a session that has left her agenda: the phone has kept only the family's name. */
function standIn({ visit: { name, ...seen } }: OutboxEntry): Session {
  const whereabouts = { phone: '', address: '', district: '', lat: null, lng: null };
  return {
    ...seen,
    ...unreported,
    customer: { motherName: name, babyName: null, ...whereabouts },
    nurseId: null,
    nurseName: null,
    status: 'scheduled',
    packageId: seen.id,
    makeUpFor: null,
    makeUp: null,
    change: null,
    reopenedAt: null,
    observations: [],
  };
}

/** Counts the reports that the server has taken, or is expected to. */
function withProgress(
  customer: Customer,
  sessions: readonly AgendaSession[],
  snapshot: ReadonlyMap<string, Session>,
): Customer {
  const counted = sessions.flatMap((session) =>
    session.conflict || session.sync === 'held' ? (snapshot.get(session.id) ?? []) : session,
  );
  const changed = counted.filter(({ id, status }) => status !== snapshot.get(id)?.status);
  if (changed.length === 0) return customer;

  const visitsDone =
    customer.visitsDone + changed.filter(({ status }) => status === 'completed').length;
  const allKnown = counted.length >= customer.visitsTotal;
  const status =
    customer.status === 'active' && allKnown ? customerStatusOf(counted) : customer.status;
  return { ...customer, visitsDone, status };
}
