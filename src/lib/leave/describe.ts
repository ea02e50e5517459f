import type { Language } from '#types/accounts/account';
import type { DayRange } from '#types/leave/leave';
import { type DayStyle, formatDay } from '../text/format/dates';

/** "T5 07/01", or "T5 07/01 – T7 09/01". */
export function describeDays(
  { firstDay, lastDay }: DayRange,
  language: Language,
  style?: DayStyle,
  today?: string,
): string {
  return [...new Set([firstDay, lastDay])]
    .map((day) => formatDay(day, language, style, today))
    .join(' – ');
}
