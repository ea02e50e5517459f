import type { ServiceType } from '#types/sessions/service';
import type { SessionStatus } from '#types/sessions/session';

interface Countable {
  id: string;
  service: ServiceType;
  status: SessionStatus;
  startAt: number;
  makeUpFor: string | null;
}

export interface SessionNumber {
  number: number;
  total: number;
}

/** A visit that the family bought: neither cancelled nor a make-up for a missed one. */
export function isBought(session: Pick<Countable, 'status' | 'makeUpFor'>): boolean {
  return session.status !== 'cancelled' && session.makeUpFor === null;
}

/**
 * "Visit 4 of 10" for each of a customer's sessions, counted within its service. A make-up takes
 * the number of the visit that it replaces, and a cancelled session has 0.
 */
export function numberSessions<Session extends Countable>(
  sessions: readonly Session[],
): Map<Session, SessionNumber> {
  const byId = new Map(sessions.map((session) => [session.id, session]));
  const numbers = new Map<Session, number>();
  const totals = new Map<ServiceType, number>();
  const bought = sessions
    .filter(isBought)
    .sort((a, b) => a.startAt - b.startAt || (a.id < b.id ? -1 : 1));
  for (const session of bought) {
    const number = (totals.get(session.service) ?? 0) + 1;
    totals.set(session.service, number);
    numbers.set(session, number);
  }

  function numberOf(session: Session | undefined): number {
    if (!session || session.status === 'cancelled') return 0;
    return numbers.get(session) ?? numberOf(byId.get(session.makeUpFor ?? ''));
  }
  return new Map(
    sessions.map((session) => [
      session,
      { number: numberOf(session), total: totals.get(session.service) ?? 0 },
    ]),
  );
}
