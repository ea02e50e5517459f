import type { Clash, DayOff, Fit, TightRide } from '#types/booking/fit';
import type { DayRange } from '#types/leave/leave';
import { holdsDay } from '../leave/days';
import { type Point, rideMinutes } from '../places/ride';
import { Diary } from '../sessions/overlap';
import { dayOf, MINUTE, type Span, toIso, weekdayOf } from '../time/vietnam-time';

/** A visit as a nurse's calendar sees it. */
export interface Slot extends Span {
  sessionId: string;
  customerId: string;
  point: Point;
}

export interface Calendar {
  nurseId: string;
  availableDays: readonly number[];
  leave: readonly DayRange[];
  /** What the nurse already has, without cancelled and missed visits. */
  slots: readonly Slot[];
}

/** Each wanted visit's first clash, with one that the nurse has or with an earlier wanted one. */
export function findClashes(wanted: readonly Slot[], { nurseId, slots }: Calendar): Clash[] {
  const diary = new Diary(slots);
  return wanted.flatMap((slot) => {
    const other = diary.clashWith(slot);
    diary.add(slot);
    if (!other) return [];
    return {
      nurseId,
      sessionId: slot.sessionId,
      startAt: toIso(slot.start),
      otherSessionId: other.sessionId,
      otherStartAt: toIso(other.start),
      otherEndAt: toIso(other.end),
    };
  });
}

/** Minutes needed between two visits: none within one home. */
export function rideBetween(from: Omit<Slot, 'sessionId'>, to: Omit<Slot, 'sessionId'>): number {
  return from.customerId === to.customerId ? 0 : rideMinutes(from.point, to.point);
}

function findTightRides(wanted: readonly Slot[], { nurseId, slots }: Calendar): TightRide[] {
  const isWanted = new Set(wanted);
  const inOrder = [...slots, ...wanted].sort((a, b) => a.start - b.start);
  return inOrder.flatMap((to, index) => {
    const from = inOrder[index - 1];
    const slot = [to, from].find((end) => end && isWanted.has(end));
    if (!from || !slot) return [];
    const gapMin = (to.start - from.end) / MINUTE;
    const rideMin = rideBetween(from, to);
    if (gapMin < 0 || gapMin >= rideMin) return [];
    return {
      nurseId,
      sessionId: slot.sessionId,
      startAt: toIso(slot.start),
      gapMin: Math.floor(gapMin),
      rideMin: Math.ceil(rideMin),
    };
  });
}

export function whyDayOff(
  day: string,
  calendar: Pick<Calendar, 'availableDays' | 'leave'>,
): DayOff['reason'] | null {
  if (calendar.leave.some((leave) => holdsDay(leave, day))) return 'leave';
  return calendar.availableDays.includes(weekdayOf(day)) ? null : 'not_available';
}

function findDaysOff(wanted: readonly Slot[], calendar: Calendar): DayOff[] {
  return wanted.flatMap(({ sessionId, start }) => {
    const day = dayOf(start);
    const reason = whyDayOff(day, calendar);
    return reason ? { nurseId: calendar.nurseId, sessionId, day, reason } : [];
  });
}

export function assessFit(wanted: readonly Slot[], calendar: Calendar): Fit {
  return {
    clashes: findClashes(wanted, calendar),
    tightRides: findTightRides(wanted, calendar),
    daysOff: findDaysOff(wanted, calendar),
  };
}
