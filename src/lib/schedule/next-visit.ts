import type { Session } from '#types/session';
import { isUnfinished, startOpensAt } from '../sessions/status';
import { HOUR, spanOf } from '../time/vietnam-time';

/** How long after its planned end a visit may still be the one at hand. */
const OVERRUN = 2 * HOUR;

type Timed = Pick<Session, 'status' | 'startAt' | 'durationMin'>;

/**
 * What she is doing or will do next, among visits in order: the one in progress, else one that is
 * due, else one that she is late for, else the next. A forgotten visit never hides a later one.
 */
export function nextVisit<Visit extends Timed>(
  visits: readonly Visit[],
  now: number,
): Visit | undefined {
  const atHand = visits.filter((visit) => isUnfinished(visit) && now < spanOf(visit).end + OVERRUN);
  const isDue = (visit: Visit): boolean => {
    const { start, end } = spanOf(visit);
    return startOpensAt(start) <= now && now < end;
  };
  return (
    atHand.findLast((visit) => visit.status === 'in_progress') ?? atHand.find(isDue) ?? atHand[0]
  );
}

/** Visits whose time is over and that have no report. She is paid only for reported ones. */
export function unreportedVisits<Visit extends Timed>(
  visits: readonly Visit[],
  now: number,
): Visit[] {
  return visits.filter((visit) => isUnfinished(visit) && spanOf(visit).end <= now);
}
