import { addDays, daysBetween, type Span, timeAt } from './vietnam-time';

// A month is `2027-01`, and runs from midnight to midnight in Vietnam.

export function monthOf(day: string): string {
  return day.slice(0, 7);
}

export function addMonths(month: string, months: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + months);
  return monthOf(date.toISOString());
}

export function spanOfMonth(month: string): Span {
  return { start: timeAt(`${month}-01`), end: timeAt(`${addMonths(month, 1)}-01`) };
}

export function daysOfMonth(month: string): string[] {
  const firstDay = `${month}-01`;
  const length = daysBetween(firstDay, `${addMonths(month, 1)}-01`);
  return Array.from({ length }, (_, index) => addDays(firstDay, index));
}
