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

const twoDigits = Array.from({ length: 60 }, (_, number) => String(number).padStart(2, '0'));
const datesByDay = new Map<number, string>();
const DATES_KEPT = 1_000;

function utcDateOf(day: number): string {
  const known = datesByDay.get(day);
  if (known) return known;
  if (datesByDay.size >= DATES_KEPT) datesByDay.clear();
  const date = new Date(day * DAY).toISOString().slice(0, 10);
  datesByDay.set(day, date);
  return date;
}

/** `toISOString`, but asking it only once for each date: it was a sixth of a long answer's time. */
export function toIso(time: number): string;
export function toIso(time: number | null): string | null;
export function toIso(time: number | null): string | null {
  if (time === null) return null;
  const day = Math.floor(time / DAY);
  const part = (unit: number, count: number): number =>
    Math.floor((time - day * DAY) / unit) % count;
  const clock = `${twoDigits[part(HOUR, 24)]}:${twoDigits[part(MINUTE, 60)]}:${twoDigits[part(1_000, 60)]}`;
  return `${utcDateOf(day)}T${clock}.${String(part(1, 1_000)).padStart(3, '0')}Z`;
}

export function dayOf(time: number): string {
  return utcDateOf(Math.floor((time + OFFSET) / DAY));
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
