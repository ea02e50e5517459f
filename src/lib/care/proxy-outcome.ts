import type { ProxyOutcome } from '#types/booking/change';
import type { SessionStatus } from '#types/sessions/session';
import { isUnfinished, startOpensAt } from '../sessions/status';

/** Why the office cannot record this result now: nobody has done a visit that could not yet start. */
export function proxyRefusal(
  session: { status: SessionStatus; startAt: number },
  status: ProxyOutcome['status'],
  now: number,
): 'wrong_status' | 'too_early' | null {
  if (!isUnfinished(session)) return 'wrong_status';
  return status === 'completed' && now < startOpensAt(session.startAt) ? 'too_early' : null;
}

/** The planned times stand in for the taps that the nurse did not make, but never lie ahead. */
export function proxyTimes(
  session: { startAt: number; endAt: number; startedAt: number | null },
  now: number,
): { startedAt: number; endedAt: number } {
  const startedAt = session.startedAt ?? Math.min(session.startAt, now);
  return { startedAt, endedAt: Math.min(startedAt + session.endAt - session.startAt, now) };
}
