import { dayOf, clockOf, DAY, MINUTE, weekdayOf } from '#lib/time/vietnam-time';

// A migration's result must never change, so this guess is its own and not that of `lib/packages`.

export interface Booked {
  startAt: number;
  endAt: number;
  previousStartAt: number | null;
  makeUpFor: string | null;
}

export interface Closed {
  firstDay: string;
  lastDay: string;
}

const WEEK = [0, 1, 2, 3, 4, 5, 6];

function commonest<Value>(values: readonly Value[]): Value {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].reduce((best, next) => (next[1] > best[1] ? next : best))[0];
}

/** Where only a few sessions were moved, they were exceptions: the pattern is where they were. */
function usualStarts(sessions: readonly Booked[]): number[] {
  const moved = sessions.filter((row) => (row.previousStartAt ?? row.startAt) !== row.startAt);
  const wereExceptions = 2 * moved.length < sessions.length;
  return sessions.map((row) => (wereExceptions && row.previousStartAt) || row.startAt);
}

function weekdaysBehind(starts: readonly number[], closures: readonly Closed[]): number[] {
  const used = new Set(starts.map((start) => weekdayOf(dayOf(start))));
  const [first, last] = [Math.min(...starts), Math.max(...starts)];
  const skipped = new Set<number>();
  for (let time = first; time < last && used.size + skipped.size < WEEK.length; time += DAY) {
    const day = dayOf(time);
    const isClosed = closures.some(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);
    if (!isClosed && !used.has(weekdayOf(day))) skipped.add(weekdayOf(day));
  }
  const skipsWorkday = [...skipped].some((weekday) => weekday >= 1 && weekday <= 5);
  if (skipsWorkday || (used.size === 6 && !used.has(0))) return WEEK.filter((day) => used.has(day));
  return WEEK.filter((weekday) => !skipped.has(weekday));
}

/** Cancelled sessions count, since they were bought; make-ups go wherever there was room. */
export function patternBehind(
  sessions: readonly Booked[],
  closures: readonly Closed[],
): { weekdays: string; time: string; durationMin: number; count: number } {
  const bought = sessions.filter((row) => row.makeUpFor === null);
  const telling = bought.length > 0 ? bought : sessions;
  const starts = usualStarts(telling);
  return {
    weekdays: JSON.stringify(weekdaysBehind(starts, closures)),
    time: commonest(starts.map(clockOf)),
    durationMin: commonest(telling.map((row) => (row.endAt - row.startAt) / MINUTE)),
    count: bought.length,
  };
}
