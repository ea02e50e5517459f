import type { Session } from '#types/sessions/session';
import { isUnfinished, startOpensAt } from '../sessions/status';
import { HOUR, spanOf } from '../time/vietnam-time';

/** How long after its planned end a visit may still be the one at hand. */
const OVERRUN = 2 * HOUR;

const LONGEST_PAUSE = HOUR / 2;

const SESSIONS_AT_HAND = 20;

type Timed = Pick<Session, 'status' | 'startAt' | 'durationMin'>;

/**
 * What the nurse is doing or will do next, among visits in order: the one in progress, else one that is
 * due, else one that she is late for, else the next. A forgotten visit never hides a later one.
 */
export function nextSession<Item extends Timed>(
  sessions: readonly Item[],
  now: number,
): Item | undefined {
  const candidates = sessions.filter(
    (session) => isUnfinished(session) && now < spanOf(session).end + OVERRUN,
  );
  const isDue = (session: Item): boolean => {
    const { start, end } = spanOf(session);
    return startOpensAt(start) <= now && now < end;
  };
  return (
    candidates.findLast((session) => session.status === 'in_progress') ??
    candidates.find(isDue) ??
    candidates[0]
  );
}

/** Visits whose time is over and that have no report. The nurse is paid only for reported ones. */
export function unreportedSessions<Item extends Timed>(
  sessions: readonly Item[],
  now: number,
): Item[] {
  return sessions.filter((session) => isUnfinished(session) && spanOf(session).end <= now);
}

/** Of a long course, the stretch around the first visit that is still to do, or else its end. */
export function sessionsAtHand<Item extends Timed>(sessions: readonly Item[]): Item[] {
  const next = sessions.findIndex(isUnfinished);
  const around = next < 0 ? sessions.length : next - SESSIONS_AT_HAND / 2;
  const first = Math.max(0, Math.min(around, sessions.length - SESSIONS_AT_HAND));
  return sessions.slice(first, first + SESSIONS_AT_HAND);
}

/** The nurse's session at the same family that follows this one with hardly a pause. */
export function backToBackAfter<Item extends Timed & Pick<Session, 'customerId' | 'nurseId'>>(
  ended: Item,
  sessions: readonly Item[],
): Item | undefined {
  const { end } = spanOf(ended);
  return sessions.find((session) => {
    const pause = spanOf(session).start - end;
    const isAlike = session.customerId === ended.customerId && session.nurseId === ended.nurseId;
    return isAlike && session.status === 'scheduled' && pause >= 0 && pause <= LONGEST_PAUSE;
  });
}
