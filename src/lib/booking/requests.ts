import type { SessionEdit } from '#types/booking/change';
import type { DayRange } from '#types/leave/leave';
import type { Session } from '#types/sessions/session';
import { type Shift, shiftSessions } from '../packages/shift';
import { clockOf, dayOf, daysBetween, timeAt } from '../time/vietnam-time';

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

export function cancelling(sessions: readonly Session[]): SessionEdit[] {
  return sessions.map((session) => ({
    kind: 'cancel',
    sessionId: session.id,
    seen: seenOf(session),
  }));
}

/** Moves the anchor to the target and the other visits by as much, so a bath still precedes mother care. */
export function updating(
  sessions: readonly Session[],
  anchor: Session,
  target: Target,
  closures: readonly DayRange[],
): SessionEdit[] {
  const start = Date.parse(anchor.startAt);
  const shift = {
    days: daysBetween(dayOf(start), target.day),
    time: timeAt(target.day, target.clock) - timeAt(target.day, clockOf(start)),
    weekdays: target.weekdays,
    keepWeekdays: target.keepWeekdays,
  };
  const moved = shift.days !== 0 || shift.time !== 0;
  const starts = moved ? shiftSessions(sessions, shift, closures) : [];
  const resized = target.durationMin !== anchor.durationMin;
  return sessions.map((session, index) => ({
    kind: 'update',
    sessionId: session.id,
    seen: seenOf(session),
    startAt: starts[index],
    durationMin: resized && session.service === anchor.service ? target.durationMin : undefined,
    nurseId: target.nurseId,
  }));
}
