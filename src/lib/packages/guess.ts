import { everyWeekday } from '#types/core/fields';
import type { DayRange } from '#types/leave/leave';
import type { Pattern } from '#types/packages/package';
import { commonest } from '../core/collections';
import { addDays, clockOf, dayOf, MINUTE, weekdayOf } from '../time/vietnam-time';
import { isClosed } from './expand';

const [SUNDAY, SATURDAY] = [0, 6];

/** The weekdays that lie between the first day and the last, open and never used. */
function skippedWeekdays(days: readonly string[], closures: readonly DayRange[]): number[] {
  const unseen = new Set(everyWeekday);
  for (const day of days) unseen.delete(weekdayOf(day));
  const [first = '', last = ''] = [days[0], days.at(-1)];
  const skipped = [];
  for (let day = first; day < last && unseen.size > 0; day = addDays(day, 1)) {
    if (!isClosed(day, closures) && unseen.delete(weekdayOf(day))) skipped.push(weekdayOf(day));
  }
  return skipped;
}

/** Sessions on consecutive days are taken to go on daily, unless they fill Monday to Saturday. */
function guessWeekdays(days: readonly string[], closures: readonly DayRange[]): number[] {
  const used = everyWeekday.filter((weekday) => days.some((day) => weekdayOf(day) === weekday));
  const skipped = skippedWeekdays(days, closures);
  const skipsWorkday = skipped.some((weekday) => weekday !== SUNDAY && weekday !== SATURDAY);
  if (skipsWorkday || (used.length === 6 && !used.includes(SUNDAY))) return used;
  return everyWeekday.filter((weekday) => !skipped.includes(weekday));
}

/** For a program that books bare sessions. It is guessed once, at booking, and then kept. */
export function guessPattern(
  sessions: readonly { startAt: number; endAt: number }[],
  closures: readonly DayRange[],
): Pattern {
  const starts = sessions.map(({ startAt }) => startAt).sort((a, b) => a - b);
  return {
    weekdays: guessWeekdays(starts.map(dayOf), closures),
    time: commonest(starts.map(clockOf)),
    durationMin: commonest(sessions.map(({ startAt, endAt }) => (endAt - startAt) / MINUTE)),
  };
}
