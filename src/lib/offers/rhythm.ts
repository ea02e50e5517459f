import { everyWeekday } from '#types/core/fields';
import type { NewSession } from '#types/sessions/session';
import { distinct } from '../core/collections';
import { startDayOf } from '../sessions/days';
import { clockOf, daysBetween, weekdayOf } from '../time/vietnam-time';

const FEWEST_DAYS_FOR_A_PATTERN = 3;

/** An offer's visits in a few words. What does not hold for all of them is left out. */
export interface Rhythm {
  firstDay: string;
  lastDay: string;
  /** The times of day, if every day has the same ones. */
  clocks: string[];
  /** The days of the week, once there are enough to speak of a pattern. */
  weekdays: readonly number[];
  durationMin: number | null;
}

/** The visits are in order. */
export function rhythmOf(sessions: readonly NewSession[]): Rhythm {
  const days = distinct(sessions.map(startDayOf));
  const [firstDay = '', lastDay = firstDay] = [days[0], days.at(-1)];
  const clocks = distinct(sessions.map(({ startAt }) => clockOf(Date.parse(startAt))));
  const [durationMin = null, otherDuration] = distinct(
    sessions.map((session) => session.durationMin),
  );
  const isDaily = daysBetween(firstDay, lastDay) + 1 === days.length;
  const weekdays = isDaily ? everyWeekday : distinct(days.map(weekdayOf));
  return {
    firstDay,
    lastDay,
    clocks: clocks.length * days.length === sessions.length ? clocks : [],
    weekdays: days.length >= FEWEST_DAYS_FOR_A_PATTERN ? weekdays : [],
    durationMin: otherDuration === undefined ? durationMin : null,
  };
}
