import type { Session } from '#types/sessions/session';
import { isUnfinished, startOpensAt } from '../../sessions/status';
import { HOUR, spanOf } from '../../time/vietnam-time';

/** How long after its planned end a visit may still be the one at hand. */
const OVERRUN = 2 * HOUR;

const VISITS_AT_HAND = 20;

type Timed = Pick<Session, 'status' | 'startAt' | 'durationMin'>;

/**
 * What she is doing or will do next, among visits in order: the one in progress, else one that is
 * due, else one that she is late for, else the next. A forgotten visit never hides a later one.
 */
export function nextVisit<Visit extends Timed>(
  visits: readonly Visit[],
  now: number,
): Visit | undefined {
  const candidates = visits.filter(
    (visit) => isUnfinished(visit) && now < spanOf(visit).end + OVERRUN,
  );
  const isDue = (visit: Visit): boolean => {
    const { start, end } = spanOf(visit);
    return startOpensAt(start) <= now && now < end;
  };
  return (
    candidates.findLast((visit) => visit.status === 'in_progress') ??
    candidates.find(isDue) ??
    candidates[0]
  );
}

/** Visits whose time is over and that have no report. She is paid only for reported ones. */
export function unreportedVisits<Visit extends Timed>(
  visits: readonly Visit[],
  now: number,
): Visit[] {
  return visits.filter((visit) => isUnfinished(visit) && spanOf(visit).end <= now);
}

/** Of a long course, the stretch around the first visit that is still to do, or else its end. */
export function visitsAtHand<Visit extends Timed>(visits: readonly Visit[]): Visit[] {
  const next = visits.findIndex(isUnfinished);
  const around = next < 0 ? visits.length : next - VISITS_AT_HAND / 2;
  const first = Math.max(0, Math.min(around, visits.length - VISITS_AT_HAND));
  return visits.slice(first, first + VISITS_AT_HAND);
}
