import type { MakeUp, Session } from '#types/sessions/session';

type Visit = Pick<Session, 'id' | 'status' | 'makeUp' | 'makeUpFor'>;

/** A missed visit is owed until a make-up is booked or a coordinator waives it. */
export function makeUpOf(session: Visit, customersSessions: readonly Visit[]): MakeUp | null {
  if (session.status !== 'missed') return null;
  const isBooked = customersSessions.some(
    (other) => other.makeUpFor === session.id && other.status !== 'cancelled',
  );
  if (isBooked) return 'booked';
  return session.makeUp === 'waived' ? 'waived' : 'owed';
}
