import { everyWeekday } from '#types/core/fields';
import type { DayRange } from '#types/leave/leave';
import { distinct } from '../core/collections';
import {
  addDays,
  clockOf,
  dayOf,
  daysBetween,
  timeAt,
  toIso,
  weekdayOf,
} from '../time/vietnam-time';
import { isClosed } from './expand';

type Timed = { startAt: string };
type IsWorking = (day: string) => boolean;

export interface Shift {
  /** Negative for earlier. */
  days: number;
  /** The change in the time of day, in milliseconds. */
  time: number;
  /** The weekdays of their package, where that shows more than these visits alone do. */
  weekdays?: readonly number[];
  /** Stay on the same weekdays, such as never on Sunday, instead of turning with the shift. */
  keepWeekdays: boolean;
}

function daysOf(sessions: readonly Timed[]): string[] {
  return distinct(sessions.map((session) => dayOf(Date.parse(session.startAt)))).sort();
}

/** Visits that lie in a closure were booked before it, so it explains none of their gaps. */
function steppedOver(days: readonly string[], closures: readonly DayRange[]): DayRange[] {
  return closures.filter((closure) => !days.some((day) => isClosed(day, [closure])));
}

/** The weekdays that visits keep to: all but those that they passed over and never used. */
export function weekdaysOf(sessions: readonly Timed[], closures: readonly DayRange[]): number[] {
  const days = daysOf(sessions);
  const used = new Set(days.map(weekdayOf));
  const skipped = steppedOver(days, closures);
  const passed = new Set<number>();
  const last = days.at(-1) ?? '';
  for (
    let day = days[0] ?? '';
    day < last && passed.size < everyWeekday.length;
    day = addDays(day, 1)
  ) {
    if (!isClosed(day, skipped)) passed.add(weekdayOf(day));
  }
  return everyWeekday.filter((weekday) => used.has(weekday) || !passed.has(weekday));
}

/**
 * New starts for visits that move together. They keep their spacing, counted in the days on which
 * they could take place: a closure is stepped over, and the gap that one left closes again.
 */
export function shiftSessions(
  sessions: readonly Timed[],
  shift: Shift,
  closures: readonly DayRange[],
): string[] {
  const newDays = shift.days === 0 ? undefined : shiftDays(sessions, shift, closures);
  return sessions.map(({ startAt }) => {
    const start = Date.parse(startAt);
    const day = newDays?.get(dayOf(start)) ?? dayOf(start);
    return toIso(timeAt(day, clockOf(start)) + shift.time);
  });
}

function shiftDays(
  sessions: readonly Timed[],
  shift: Shift,
  closures: readonly DayRange[],
): Map<string, string> {
  const { days, keepWeekdays, weekdays = weekdaysOf(sessions, closures) } = shift;
  const worksOn = (turn: number, closed: readonly DayRange[]): IsWorking => {
    return (day) => weekdays.includes(weekdayOf(addDays(day, -turn))) && !isClosed(day, closed);
  };
  const worked = worksOn(0, steppedOver(daysOf(sessions), closures));
  const works = worksOn(keepWeekdays ? 0 : days, closures);

  const newDays = new Map<string, string>();
  let previous: { from: string; to: string } | undefined;
  for (const from of daysOf(sessions)) {
    const to = previous
      ? stepOver(previous.to, workingDaysBetween(previous.from, from, worked) + 1, works)
      : addDays(from, days);
    newDays.set(from, to);
    previous = { from, to };
  }
  return newDays;
}

/** Neither end is counted. */
function workingDaysBetween(first: string, last: string, isWorking: IsWorking): number {
  const length = daysBetween(first, last) - 1;
  return Array.from({ length }, (_, index) => addDays(first, index + 1)).filter(isWorking).length;
}

function stepOver(day: string, steps: number, isWorking: IsWorking): string {
  while (steps > 0) {
    day = addDays(day, 1);
    if (isWorking(day)) steps--;
  }
  return day;
}
