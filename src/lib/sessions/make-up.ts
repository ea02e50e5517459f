import type { MakeUp, Session } from '#types/sessions/session';

type MakeUpLink = Pick<Session, 'id' | 'status' | 'makeUp' | 'makeUpFor'>;

/** A missed visit is owed until a make-up is booked or a coordinator waives it. */
export function makeUpOf(
  session: MakeUpLink,
  customersSessions: readonly MakeUpLink[],
): MakeUp | null {
  if (session.status !== 'missed') return null;
  const isBooked = customersSessions.some(
    (other) => other.makeUpFor === session.id && other.status !== 'cancelled',
  );
  if (isBooked) return 'booked';
  return session.makeUp === 'waived' ? 'waived' : 'owed';
}

/** Where a missed visit's make-ups have got to: the one that stands, or the last to be missed. */
export function lastInLine<Link extends MakeUpLink>(missed: Link, sessions: readonly Link[]): Link {
  const next = sessions.find(
    (other) => other.makeUpFor === missed.id && other.status !== 'cancelled',
  );
  return next ? lastInLine(next, sessions) : missed;
}
