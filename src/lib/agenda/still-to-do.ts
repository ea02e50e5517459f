import { sessionsOn } from '../calendar/timeline';
import type { AgendaSession } from './view';

/** The sessions that the office has moved from under her, as they are still to be done. */
export function atNewTimes(sessions: readonly AgendaSession[]): AgendaSession[] {
  const untouched = { startedAt: null, sync: null, conflict: null, movedTo: null };
  return sessions.flatMap((session) =>
    session.movedTo ? { ...session, ...session.movedTo, ...untouched, status: 'scheduled' } : [],
  );
}

/** A day's sessions, with any that the office has moved there from under her. */
export function plannedOn(sessions: readonly AgendaSession[], day: string): AgendaSession[] {
  const shown = sessionsOn(sessions, day);
  const moved = sessionsOn(atNewTimes(sessions), day).filter(({ id }) =>
    shown.every((other) => other.id !== id),
  );
  return [...shown, ...moved].sort((a, b) => a.startAt.localeCompare(b.startAt));
}

/** Her report was declined, and the session waits as if she had not been. */
export function mustGoAgain({ sync, status }: AgendaSession): boolean {
  return sync === 'declined' && status === 'scheduled';
}

/** Another family's session that she has left in progress. */
export function otherOpenSession(
  sessions: readonly AgendaSession[],
  { customerId }: AgendaSession,
): AgendaSession | undefined {
  return sessions.findLast(
    (other) => other.status === 'in_progress' && other.customerId !== customerId,
  );
}
