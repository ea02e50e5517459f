import { lightFormat } from 'date-fns/lightFormat';
import { startOfWeek } from 'date-fns/startOfWeek';
import { addDays } from './vietnam-time';

/** Weeks start on Monday in both languages. */
export const weekdaysFromMonday = [1, 2, 3, 4, 5, 6, 0] as const;

/** A day has no zone, so its noon on this device stands in for it. */
export function mondayOf(day: string): string {
  return lightFormat(startOfWeek(`${day}T12:00`, { weekStartsOn: 1 }), 'yyyy-MM-dd');
}

/** The seven days of the week that holds `day`. */
export function weekOf(day: string): string[] {
  const monday = mondayOf(day);
  return weekdaysFromMonday.map((_, index) => addDays(monday, index));
}
