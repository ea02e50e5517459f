import type { FieldError } from '#types/core/problem';
import type { DayRange, Leave } from '#types/leave/leave';
import { limits } from '#shared/limits';
import { addDays, daysBetween, daysTouched, type Span } from '../time/vietnam-time';

/** Long enough for maternity leave, short enough to catch a mistyped year. */
const LONGEST_LEAVE_DAYS = 366;

export function dayCount({ firstDay, lastDay }: DayRange): number {
  return daysBetween(firstDay, lastDay) + 1;
}

export function daysOf(range: DayRange): string[] {
  return Array.from({ length: dayCount(range) }, (_, index) => addDays(range.firstDay, index));
}

export function holdsDay({ firstDay, lastDay }: DayRange, day: string): boolean {
  return firstDay <= day && day <= lastDay;
}

/** A night shift runs into a closure that begins on its second day. */
export function closureDuring<Closure extends DayRange>(
  span: Span,
  closures: readonly Closure[],
): Closure | undefined {
  if (closures.length === 0) return undefined;
  const days = daysTouched(span);
  return closures.find((closure) => days.some((day) => holdsDay(closure, day)));
}

export function rangeErrors(range: DayRange, maxDays: number = limits.rangeDays): FieldError[] {
  if (range.lastDay < range.firstDay) return [{ field: 'lastDay', code: 'range_order' }];
  return dayCount(range) > maxDays ? [{ field: 'lastDay', code: 'range_too_long' }] : [];
}

/** Only a coordinator may record days that have passed. */
export function leaveErrors(leave: DayRange, today: string, byNurse: boolean): FieldError[] {
  if (byNurse && leave.firstDay < today) return [{ field: 'firstDay', code: 'in_past' }];
  return rangeErrors(leave, LONGEST_LEAVE_DAYS);
}

export function closureErrors(closure: DayRange, today: string): FieldError[] {
  return closure.lastDay < today ? [{ field: 'lastDay', code: 'in_past' }] : rangeErrors(closure);
}

/** The days of a closure that have passed stay as they were. Ending it today makes yesterday its last. */
export function closureEditErrors(before: DayRange, after: DayRange, today: string): FieldError[] {
  if (before.firstDay >= today) return closureErrors(after, today);
  if (after.firstDay !== before.firstDay) return [{ field: 'firstDay', code: 'in_past' }];
  return closureErrors(after, addDays(today, -1));
}

/**
 * A nurse who is sick one more day, or whose leave both she and the office record, has one leave
 * and not two: it takes in those of its kind that it overlaps or adjoins.
 */
export function joinLeave(
  added: Leave,
  others: readonly Leave[],
): { joined: Leave; replaced: Leave[] } {
  const replaced = others.filter(
    (other) =>
      other.kind === added.kind &&
      other.firstDay <= addDays(added.lastDay, 1) &&
      added.firstDay <= addDays(other.lastDay, 1),
  );
  const joined = replaced.reduce(
    (leave, other) => ({
      ...leave,
      firstDay: other.firstDay < leave.firstDay ? other.firstDay : leave.firstDay,
      lastDay: other.lastDay > leave.lastDay ? other.lastDay : leave.lastDay,
    }),
    added,
  );
  const notes = new Set([...replaced, added].flatMap(({ note }) => note?.split('\n') ?? []));
  return { joined: { ...joined, note: [...notes].join('\n') || null }, replaced };
}

/** The days of a leave or a closure that have passed, if any. */
export function daysTaken({ firstDay, lastDay }: DayRange, today: string): DayRange | null {
  if (firstDay >= today) return null;
  return { firstDay, lastDay: lastDay < today ? lastDay : addDays(today, -1) };
}
