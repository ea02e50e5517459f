import type { DayRange } from '#types/leave/leave';
import type { Pattern } from '#types/packages/package';
import { closureDuring } from '../leave/days';
import { addDays, daysBetween, MINUTE, timeAt, weekdayOf } from '../time/vietnam-time';

/** Whether a package can have a session on a day. */
export type IsUsual = (day: string) => boolean;

export function usualDays(pattern: Pattern, closures: readonly DayRange[]): IsUsual {
  return (day) => {
    if (!pattern.weekdays.includes(weekdayOf(day))) return false;
    const start = timeAt(day, pattern.time);
    return !closureDuring({ start, end: start + pattern.durationMin * MINUTE }, closures);
  };
}

export function firstUsualDay(from: string, isUsual: IsUsual): string {
  return stepOver(addDays(from, -1), 1, isUsual);
}

export function turnWeekdays(weekdays: readonly number[], days: number): number[] {
  return weekdays.map((weekday) => (((weekday + days) % 7) + 7) % 7);
}

/**
 * New days for a package's sessions, outwards from the one whose new day is given. They keep their
 * spacing, counted in usual days: a closure is stepped over, and the gap that one left closes.
 */
export function shiftDays(
  days: readonly string[],
  pivot: { from: string; to: string },
  { wasUsual, isUsual }: { wasUsual: IsUsual; isUsual: IsUsual },
): Map<string, string> {
  const newDays = new Map([[pivot.from, pivot.to]]);
  const inOrder = [...new Set(days)].sort();
  const later = inOrder.filter((day) => day > pivot.from);
  const earlier = inOrder.filter((day) => day < pivot.from).reverse();
  for (const side of [later, earlier]) {
    let last = pivot;
    for (const from of side) {
      last = { from, to: stepOver(last.to, stepsBetween(last.from, from, wasUsual), isUsual) };
      newDays.set(from, last.to);
    }
  }
  return newDays;
}

/** One more than the usual days that lie between; negative going back. */
function stepsBetween(from: string, to: string, isUsual: IsUsual): number {
  const distance = daysBetween(from, to);
  const sign = Math.sign(distance);
  const between = Array.from({ length: Math.abs(distance) - 1 }, (_, index) =>
    addDays(from, sign * (index + 1)),
  );
  return sign * (between.filter(isUsual).length + 1);
}

function stepOver(day: string, steps: number, isUsual: IsUsual): string {
  for (let left = Math.abs(steps); left > 0;) {
    day = addDays(day, Math.sign(steps));
    if (isUsual(day)) left--;
  }
  return day;
}
