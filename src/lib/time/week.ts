import { tz } from '@date-fns/tz';
import { startOfWeek } from 'date-fns/startOfWeek';
import { addDays, dayOf, timeAt } from './vietnam-time';

export const inVietnam = tz('Asia/Ho_Chi_Minh');

/** Weeks start on Monday in both languages. */
export const weekdaysFromMonday = [1, 2, 3, 4, 5, 6, 0] as const;

export function mondayOf(day: string): string {
  return dayOf(startOfWeek(timeAt(day), { weekStartsOn: 1, in: inVietnam }).getTime());
}

/** The seven days of the week that holds `day`. */
export function weekOf(day: string): string[] {
  const monday = mondayOf(day);
  return weekdaysFromMonday.map((_, index) => addDays(monday, index));
}
