import type { VisitChange, VisitCheck } from '#types/sessions/change';
import type { DayRange } from '#types/people/leave';
import type { Session } from '#types/sessions/session';
import { startOnDay } from '../calendar/timeline';
import { updating } from './requests';
import { visitsInScope } from './scope';
import { weekdaysOf } from './shift';
import { isClosed } from '../../sessions/package';
import { addDays, clockOf, dayOf, toIso, weekdayOf } from '../../time/vietnam-time';

/**
 * Moves a visit that falls in a closure to the family's first usual day after it. Her later visits
 * follow, so the package keeps its rhythm and its length.
 */
export function movePastClosure(
  sessions: readonly Session[],
  first: Session,
  closures: readonly DayRange[],
): { startAt: string; visits: VisitChange[] } {
  const start = Date.parse(first.startAt);
  const booked = sessions.filter(({ packageId }) => packageId === first.packageId);
  const weekdays = weekdaysOf(booked, closures);
  let day = dayOf(start);
  while (isClosed(day, closures) || !weekdays.includes(weekdayOf(day))) day = addDays(day, 1);

  const target = { day, clock: clockOf(start), durationMin: first.durationMin, keepWeekdays: true };
  const remaining = visitsInScope(sessions, first, 'remaining');
  return {
    startAt: toIso(startOnDay(start, day)),
    visits: updating(remaining, first, target, closures),
  };
}

/** Nothing about the new time needs a coordinator's eye. */
export function isPlainMove({
  clash,
  tightRide,
  dayOff,
  closure,
  familyBusy,
}: VisitCheck): boolean {
  return !(clash ?? tightRide ?? dayOff ?? closure) && !familyBusy;
}
