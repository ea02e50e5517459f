import type { SessionCheck, SessionEdit } from '#types/booking/change';
import type { DayRange } from '#types/leave/leave';
import type { Session } from '#types/sessions/session';
import { startOnDay } from '../calendar/timeline';
import { isClosed } from '../packages/expand';
import { weekdaysOf } from '../packages/shift';
import { addDays, clockOf, dayOf, toIso, weekdayOf } from '../time/vietnam-time';
import { updating } from './requests';
import { sessionsInScope } from './scope';

/**
 * Moves a visit that falls in a closure to the family's first usual day after it. Her later visits
 * follow, so the package keeps its rhythm and its length.
 */
export function movePastClosure(
  sessions: readonly Session[],
  first: Session,
  closures: readonly DayRange[],
): { startAt: string; sessions: SessionEdit[] } {
  const start = Date.parse(first.startAt);
  const booked = sessions.filter(({ packageId }) => packageId === first.packageId);
  const weekdays = weekdaysOf(booked, closures);
  let day = dayOf(start);
  while (isClosed(day, closures) || !weekdays.includes(weekdayOf(day))) day = addDays(day, 1);

  const target = { day, clock: clockOf(start), durationMin: first.durationMin, keepWeekdays: true };
  const remaining = sessionsInScope(sessions, first, 'remaining');
  return {
    startAt: toIso(startOnDay(start, day)),
    sessions: updating(remaining, first, target, closures),
  };
}

/** Nothing about the new time needs a coordinator's eye. */
export function isPlainMove({
  clash,
  tightRide,
  dayOff,
  closure,
  familyBusy,
}: SessionCheck): boolean {
  return !(clash ?? tightRide ?? dayOff ?? closure) && !familyBusy;
}
