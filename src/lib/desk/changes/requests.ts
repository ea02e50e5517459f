import type { DayRange } from '#types/people/leave';
import type { VisitChange } from '#types/sessions/change';
import type { Session } from '#types/sessions/session';
import { clockOf, dayOf, daysBetween, timeAt } from '../../time/vietnam-time';
import { type Shift, shiftVisits } from './shift';

/** Where one visit should go. Those that are changed with it follow. */
export interface Target extends Pick<Shift, 'weekdays' | 'keepWeekdays'> {
  day: string;
  clock: string;
  durationMin: number;
  /** Left out, each visit keeps its own nurse. */
  nurseId?: string | null;
}

export function seenOf({ startAt, nurseId }: Session): Pick<Session, 'startAt' | 'nurseId'> {
  return { startAt, nurseId };
}

export function cancelling(visits: readonly Session[]): VisitChange[] {
  return visits.map((visit) => ({ kind: 'cancel', sessionId: visit.id, seen: seenOf(visit) }));
}

/** Moves the anchor to the target and the other visits by as much, so a bath still precedes mother care. */
export function updating(
  visits: readonly Session[],
  anchor: Session,
  target: Target,
  closures: readonly DayRange[],
): VisitChange[] {
  const start = Date.parse(anchor.startAt);
  const shift = {
    days: daysBetween(dayOf(start), target.day),
    time: timeAt(target.day, target.clock) - timeAt(target.day, clockOf(start)),
    weekdays: target.weekdays,
    keepWeekdays: target.keepWeekdays,
  };
  const moved = shift.days !== 0 || shift.time !== 0;
  const starts = moved ? shiftVisits(visits, shift, closures) : [];
  const resized = target.durationMin !== anchor.durationMin;
  return visits.map((visit, index) => ({
    kind: 'update',
    sessionId: visit.id,
    seen: seenOf(visit),
    startAt: starts[index],
    durationMin: resized && visit.service === anchor.service ? target.durationMin : undefined,
    nurseId: target.nurseId,
  }));
}
