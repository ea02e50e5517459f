import type { Agenda } from '#types/agenda/agenda';
import type { Command } from '#types/agenda/command';
import type { Customer } from '#types/customer';
import type { Review } from '#types/sessions/held-report';
import type { Session } from '#types/sessions/session';
import { groupBy } from '../collections';
import { customerStatusOf } from '../customers/status';
import { outcomeOf } from '../sessions/outcome';
import { isUnfinished } from '../sessions/status';
import { HOUR, spanOf } from '../time/vietnam-time';
import { isUnsent } from './commands';

/** How long after its end she may still report a visit whose Start was refused. */
const GRACE = 12 * HOUR;

const unreported = {
  ...outcomeOf({}),
  completedAt: null,
  missedAt: null,
  reportedAt: null,
  photoUrl: null,
  missedReason: null,
};

/** A session as the nurse sees it, with what she has done on this phone. */
export interface Visit extends Session {
  sync: 'pending' | 'held' | 'declined' | null;
  declineReason: string | null;
  photoPending: boolean;
  /** What the office did to a visit that she has started or reported meanwhile. */
  conflict: 'cancelled' | 'moved' | 'taken' | null;
}

export interface AgendaView {
  visits: Visit[];
  customers: Customer[];
}

interface Circumstances {
  nurseId: string;
  now: number;
  /** This session's, oldest first. */
  commands: readonly Command[];
  reviews: readonly Review[];
}

/** The last snapshot with her commands on top. Applying a command that it holds changes nothing. */
export function applyCommands(
  agenda: Agenda,
  commands: readonly Command[],
  now: number,
): AgendaView {
  const sessions = new Map(agenda.sessions.map((session) => [session.id, session]));
  const commandsBySession = groupBy(commands, (command) => command.visit.id);
  const reviewsBySession = groupBy(agenda.reviews, (review) => review.sessionId);
  const visits = [...new Set([...sessions.keys(), ...commandsBySession.keys()])].flatMap(
    (id) =>
      visitOf(sessions.get(id), {
        nurseId: agenda.profile.userId,
        now,
        commands: commandsBySession.get(id) ?? [],
        reviews: reviewsBySession.get(id) ?? [],
      }) ?? [],
  );
  visits.sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));

  const visitsByCustomer = groupBy(visits, (visit) => visit.customerId);
  const customers = agenda.customers.map((customer) =>
    withProgress(customer, visitsByCustomer.get(customer.id) ?? [], sessions),
  );
  return { visits, customers };
}

function visitOf(session: Session | undefined, circumstances: Circumstances): Visit | undefined {
  const { nurseId, commands, reviews } = circumstances;
  const command = commands.at(-1);
  const reportedAt = (session?.nurseId === nurseId && session.reportedAt) || '';
  // A report that she made afterwards leaves the reviewed one behind.
  const review = reviews.findLast(({ heldAt }) => heldAt >= reportedAt);
  const marks = {
    sync: review && review.status !== 'accepted' ? review.status : null,
    declineReason: review?.declineReason ?? null,
    photoPending: commands.some(({ photo }) => photo?.stage === 'waiting'),
    conflict: null,
  };
  if (!command || !stillShows(command, session, circumstances))
    return session && { ...session, ...marks };

  return {
    ...performed(session ?? standIn(command), command),
    ...marks,
    nurseId,
    sync: isUnsent(command) ? 'pending' : command.stage === 'held' ? 'held' : null,
    conflict: conflictOf(session, command, nurseId),
  };
}

/** Whether her last command says more than the snapshot does. */
function stillShows(
  command: Command,
  session: Session | undefined,
  { nurseId, now, reviews }: Circumstances,
): boolean {
  const conflict = conflictOf(session, command, nurseId);
  const closed = session?.nurseId === nurseId && ['completed', 'missed'].includes(session.status);
  const over = now > Math.max(spanOf(command.visit).end, Date.parse(command.occurredAt)) + GRACE;
  // She may be at the cot: she must be able to finish the visit, whatever the office has done.
  if (command.kind === 'start') return !closed && !command.dismissed && !(over && conflict);
  if (isUnsent(command)) return true;
  if (command.stage === 'applied') return !closed && !conflict;

  const review = reviews.find(({ reportKey }) => reportKey === command.key);
  if (review && review.status !== 'held') return false;
  // A visit that was moved is still hers to do at its new time.
  return !closed && conflict !== 'moved';
}

function conflictOf(
  session: Session | undefined,
  { visit }: Command,
  nurseId: string,
): Visit['conflict'] {
  if (session?.nurseId !== nurseId) return 'taken';
  if (session.status === 'cancelled') return 'cancelled';
  return isUnfinished(session) && session.startAt !== visit.startAt ? 'moved' : null;
}

function performed(session: Session, command: Command): Session {
  const { visit, occurredAt } = command;
  const asSeen = {
    ...session,
    // A colleague may have reported on it meanwhile.
    ...unreported,
    startAt: visit.startAt,
    durationMin: visit.durationMin,
    number: visit.number,
    startedAt: visit.startedAt,
    customer: session.customer ?? standIn(command).customer,
  };
  switch (command.kind) {
    case 'start':
      return { ...asSeen, status: 'in_progress', startedAt: occurredAt };
    case 'complete':
      return {
        ...asSeen,
        ...outcomeOf(command.outcome),
        status: 'completed',
        completedAt: occurredAt,
      };
    case 'miss':
      return {
        ...asSeen,
        status: 'missed',
        missedAt: occurredAt,
        missedReason: command.missedReason,
      };
  }
}

/** For a session that has left her agenda: the phone has kept only the family's name. */
function standIn({ visit: { name, ...visit } }: Command): Session {
  const whereabouts = { phone: '', address: '', district: '', lat: null, lng: null };
  return {
    ...visit,
    ...unreported,
    customer: { motherName: name, babyName: null, ...whereabouts },
    nurseId: null,
    nurseName: null,
    status: 'scheduled',
    packageId: visit.id,
    makeUpFor: null,
    makeUp: null,
    change: null,
  };
}

/** Counts the reports that the server has taken, or is expected to. */
function withProgress(
  customer: Customer,
  visits: readonly Visit[],
  snapshot: ReadonlyMap<string, Session>,
): Customer {
  const counted = visits.flatMap((visit) =>
    visit.conflict || visit.sync === 'held' ? (snapshot.get(visit.id) ?? []) : visit,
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
