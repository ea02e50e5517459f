import type { ServiceType } from '#types/sessions/service';
import type { SessionStatus } from '#types/sessions/session';
import { MINUTE } from '../time/vietnam-time';

/** The part of a session that booking decides. */
export interface Planned {
  id: string;
  customerId: string;
  nurseId: string | null;
  service: ServiceType;
  startAt: number;
  endAt: number;
  status: SessionStatus;
  packageId: string;
  makeUpFor: string | null;
}

export interface AddSession {
  kind: 'add';
  customerId: string;
  nurseId: string | null;
  service: ServiceType;
  startAt: number;
  durationMin: number;
  /** The package that it joins or starts. Without one, a customer's new sessions start one. */
  packageId?: string;
  makeUpFor?: string;
}

/** What is left out stays as it is; a null `nurseId` unassigns. */
export interface UpdateSession {
  kind: 'update';
  sessionId: string;
  nurseId?: string | null;
  startAt?: number;
  durationMin?: number;
}

export type Change =
  | AddSession
  | UpdateSession
  | { kind: 'cancel'; sessionId: string }
  | { kind: 'main_nurse'; customerId: string; nurseId: string | null };

/** One session that a booking changes. A new one has no `before`. */
export interface Move {
  before: Planned | undefined;
  after: Planned;
}

export type Moves =
  { moves: Move[]; refusal?: undefined } | { refusal: 'not_found' | 'wrong_status' };

/** What the changes would do to the sessions. Only a scheduled session can be changed. */
export function planMoves(
  sessions: readonly Planned[],
  changes: readonly Change[],
  newId: () => string,
): Moves {
  const existing = new Map(sessions.map((session) => [session.id, session]));
  const packageFor = packageChooser(sessions, newId);
  const moves = new Map<string, Move>();

  for (const change of changes) {
    if (change.kind === 'add') {
      const after = added(change, newId(), packageFor(change));
      moves.set(after.id, { before: undefined, after });
    } else if (change.kind !== 'main_nurse') {
      const before = existing.get(change.sessionId);
      if (!before) return { refusal: 'not_found' };
      const current = moves.get(before.id)?.after ?? before;
      if (current.status !== 'scheduled') return { refusal: 'wrong_status' };
      const after: Planned =
        change.kind === 'cancel' ? { ...current, status: 'cancelled' } : updated(current, change);
      moves.set(before.id, { before, after });
    }
  }
  return {
    moves: [...moves.values()].filter(
      (move) => isMoved(move) || isReassigned(move) || isCancelled(move),
    ),
  };
}

export function isMoved({ before, after }: Move): boolean {
  return before?.startAt !== after.startAt || before.endAt !== after.endAt;
}

export function isReassigned({ before, after }: Move): boolean {
  return (before?.nurseId ?? null) !== after.nurseId;
}

export function isCancelled({ after }: Move): boolean {
  return after.status === 'cancelled';
}

/** A package has one service, so sessions of another start a package of their own. */
function packageChooser(
  sessions: readonly Planned[],
  newId: () => string,
): (change: AddSession) => string {
  const services = new Map(sessions.map((session) => [session.packageId, session.service]));
  const started = new Map<string, string>();
  return ({ packageId, customerId, service }) => {
    if (packageId && !services.has(packageId)) services.set(packageId, service);
    if (packageId && services.get(packageId) === service) return packageId;
    const key = `${customerId} ${service}`;
    const id = started.get(key) ?? newId();
    started.set(key, id);
    return id;
  };
}

function added(change: AddSession, id: string, packageId: string): Planned {
  const { customerId, nurseId, service, startAt, durationMin } = change;
  return {
    id,
    customerId,
    nurseId,
    service,
    startAt,
    endAt: startAt + durationMin * MINUTE,
    status: 'scheduled',
    packageId,
    makeUpFor: change.makeUpFor ?? null,
  };
}

function updated(session: Planned, change: UpdateSession): Planned {
  const { nurseId = session.nurseId, startAt = session.startAt, durationMin } = change;
  const length = durationMin === undefined ? session.endAt - session.startAt : durationMin * MINUTE;
  return { ...session, nurseId, startAt, endAt: startAt + length };
}
