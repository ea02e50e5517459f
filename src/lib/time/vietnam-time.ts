// Vietnam keeps UTC+7 all year, so days are plain arithmetic, quick enough for any loop.
// Showing a time and finding a week go through date-fns: see `zoned.ts`.
// Moments are epoch milliseconds, days are `2027-01-31` and clock times are `09:30`.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
const OFFSET = 7 * HOUR;

/** Half-open: it holds `start` and not `end`. */
export interface Span {
  start: number;
  end: number;
}

export function toIso(time: number): string;
export function toIso(time: number | null): string | null;
export function toIso(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}

/** Writing a date is slow, and a calendar or an import asks for the same few again and again. */
const dayNames = new Map<number, string>();
const MOST_DAY_NAMES = 10_000;

export function dayOf(time: number): string {
  const number = dayNumberOf(time);
  const known = dayNames.get(number);
  if (known) return known;
  if (dayNames.size >= MOST_DAY_NAMES) dayNames.clear();
  const day = toIso(time + OFFSET).slice(0, 10);
  dayNames.set(number, day);
  return day;
}

/** Days since 1970, for loops in which `dayOf` would be too slow. */
export function dayNumberOf(time: number): number {
  return Math.floor((time + OFFSET) / DAY);
}

export function midnightBefore(time: number): number {
  return dayNumberOf(time) * DAY - OFFSET;
}

/** No session is longer than a day, so it touches two at most. Ending at midnight is not the next. */
export function daysTouched({ start, end }: Span): string[] {
  const isOvernight = dayNumberOf(start) !== dayNumberOf(end - 1);
  return isOvernight ? [dayOf(start), dayOf(end - 1)] : [dayOf(start)];
}

export function clockOf(time: number): string {
  return toIso(time + OFFSET).slice(11, 16);
}

export function timeAt(day: string, clock = '00:00'): number {
  return Date.parse(`${day}T${clock}:00+07:00`);
}

export function addDays(day: string, days: number): string {
  return dayOf(timeAt(day) + days * DAY);
}

export function daysBetween(firstDay: string, secondDay: string): number {
  return (timeAt(secondDay) - timeAt(firstDay)) / DAY;
}

/** 0 is Sunday. */
export function weekdayOf(day: string): number {
  return new Date(day).getUTCDay();
}

/** From the start of the first day to the end of the last. */
export function spanOfDays(firstDay: string, lastDay = firstDay): Span {
  return { start: timeAt(firstDay), end: timeAt(lastDay) + DAY };
}

export function spanOf(session: { startAt: string; durationMin: number }): Span {
  const start = Date.parse(session.startAt);
  return { start, end: start + session.durationMin * MINUTE };
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}
