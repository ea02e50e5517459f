import { everyWeekday } from '#types/core/fields';
import { everyDayWords, weekdayWords } from '#shared/imports/words';
import { keyOf, keysOf, plain, type Reading, Unreadable } from './cell';

const everyDayKeys = new Set(keysOf(everyDayWords));

const weekdayByKey = new Map<string, number>([
  ...weekdayWords.flatMap((words, weekday) =>
    keysOf(words).map((key): [string, number] => [key, weekday]),
  ),
  ...everyWeekday.slice(1).map((weekday): [string, number] => [String(weekday + 1), weekday]),
]);

/** Single days, and runs of them joined by dashes: `['2-7', 'cn']`. */
function groupsOf(cell: string): string[] {
  return (
    plain(cell)
      .replace(/chu nhat/g, 'cn')
      // Without its accent "thứ" is also Thursday, but Thursday is never followed by a number.
      .replace(/\b(?:thu|th|t)\.? ?(?=\d|(?:hai|ba|tu|nam|sau|bay)\b)/g, '')
      .replace(/^(?:tu|from) (?=\S+ ?(?:den|to|-))/, '')
      .replace(/ ?(?:->|→|~|-|\b(?:den|toi|to)\b) ?/g, '-')
      .replace(/\b(?:va|and)\b|(?<=\d)t?(?=\d)/g, ' ')
      .split(/[ ,;./+&|]+/)
      .filter(Boolean)
  );
}

/** "T2-T7" is a range, and "T2-T4-T6" a list. */
function daysOf(group: string): (number | undefined)[] {
  const days = group.split('-').map((key) => weekdayByKey.get(key));
  const [first, last] = days;
  if (days.length !== 2 || first === undefined || last === undefined) return days;
  return everyWeekday.slice(0, ((last - first + 7) % 7) + 1).map((step) => (first + step) % 7);
}

/** "T2-T7", "2, 4, 6", "Thứ Bảy và CN", "Mon–Fri" or "hằng ngày". 0 is Sunday. */
export function readWeekdays(cell: string): Reading<number[]> {
  if (everyDayKeys.has(keyOf(cell))) return [...everyWeekday];
  const days = groupsOf(cell).flatMap(daysOf);
  if (days.length === 0 || days.includes(undefined)) return new Unreadable('weekdays');
  return everyWeekday.filter((weekday) => days.includes(weekday));
}

/** Under the API's own name for the column, "0,2,3" counts as the API does, from Sunday. */
export function readApiWeekdays(cell: string): Reading<number[]> {
  if (!/^\[?[\d ,;]+\]?$/.test(cell)) return readWeekdays(cell);
  const days = cell.match(/\d+/g)?.map(Number) ?? [];
  if (days.length === 0 || days.some((day) => day > 6)) return new Unreadable('weekdays');
  return everyWeekday.filter((weekday) => days.includes(weekday));
}
