import type { Holiday, Occasion } from '#types/holidays/holiday';
import { cultureDay, fixedHolidays, lunarHolidays } from '#shared/holidays/dates';
import { addDays, weekdayOf } from '../time/vietnam-time';

/** Tết's eve and its first four days. The government sets the five anew each year. */
const TET_DAYS = [-1, 0, 1, 2, 3];
/** On a Sunday, Monday or Thursday, the day after National Day is the one that joins a weekend. */
const DAY_AFTER_ON = [0, 1, 4];

/** What a company has said about its public holidays. */
export interface HolidayChoices {
  /** Before this day only the fixed dates are proposed, as they were when its reports were made. */
  proposedFrom: string | null;
  days: readonly Pick<Holiday, 'day' | 'name' | 'counts'>[];
}

export type IsHoliday = (day: string) => boolean;

export function proposedHolidays(year: number): Map<string, Occasion> {
  const on = (date: string): string => `${year}-${date}`;
  const days = new Map<string, Occasion>();
  const lunar = lunarHolidays[year];
  if (lunar) {
    for (const offset of TET_DAYS) days.set(addDays(on(lunar.tet), offset), 'tet');
    days.set(on(lunar.hungKings), 'hung_kings');
  }
  days.set(on(DAY_AFTER_ON.includes(weekdayOf(on('09-02'))) ? '09-03' : '09-01'), 'national');
  if (year >= cultureDay.firstYear) days.set(on(cultureDay.date), 'culture');
  for (const [date, occasion] of Object.entries(fixedHolidays)) days.set(on(date), occasion);
  return days;
}

/** The proposed days, kept or not, and the company's own, earliest first. */
export function holidaysOfYear(year: number, choices: HolidayChoices): Holiday[] {
  const days = new Map<string, Holiday>();
  for (const [day, occasion] of proposedHolidays(year)) {
    const counts = day >= (choices.proposedFrom ?? '') || day.slice(5) in fixedHolidays;
    days.set(day, { day, occasion, name: null, counts });
  }
  for (const choice of choices.days.filter(({ day }) => day.startsWith(`${year}-`))) {
    const occasion = days.get(choice.day)?.occasion ?? null;
    if (occasion || choice.counts) days.set(choice.day, { ...choice, occasion });
  }
  return [...days.values()].sort((a, b) => a.day.localeCompare(b.day));
}

export function countedDays(year: number, choices: HolidayChoices): string[] {
  return holidaysOfYear(year, choices).flatMap(({ day, counts }) => (counts ? day : []));
}

export function holidayTest(choices: HolidayChoices): IsHoliday {
  const years = new Map<string, Set<string>>();
  return (day) => {
    const year = day.slice(0, 4);
    const days = years.get(year) ?? new Set(countedDays(Number(year), choices));
    years.set(year, days);
    return days.has(day);
  };
}
