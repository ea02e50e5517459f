import { lightFormat } from 'date-fns/lightFormat';
import { startOfWeek } from 'date-fns/startOfWeek';
import { addDays, timeAt } from './vietnam-time';
import { inVietnam } from './zoned';

/** Weeks start on Monday in both languages. */
export const weekdaysFromMonday = [1, 2, 3, 4, 5, 6, 0] as const;

export function mondayOf(day: string): string {
  return lightFormat(startOfWeek(inVietnam(timeAt(day)), { weekStartsOn: 1 }), 'yyyy-MM-dd');
}

/** The seven days of the week that holds `day`. */
export function weekOf(day: string): string[] {
  const monday = mondayOf(day);
  return weekdaysFromMonday.map((_, index) => addDays(monday, index));
}
