import { Day } from '#types/core/fields';
import { daysBetween } from '../time/vietnam-time';

const SEPARATED_DAY = /^(\d{1,2})[-/., ]+(\d{1,2})(?:[-/., ]+(\d{2}|\d{4})?)?$/;
const PACKED_DAY = /^(\d{2})(\d{2})(\d{2}|\d{4})?$/;
const SEPARATED_TIME = /^(\d{1,2})(?:\s*[:hg., ]\s*(\d{2})?)?$/i;
const PACKED_TIME = /^(\d{1,2})(\d{2})$/;
/** A year of two digits lies at most this far ahead. Any other is in the last century. */
const YEARS_AHEAD = 10;

const twoDigits = (digits: string): string => digits.padStart(2, '0');

/**
 * Reads a day typed day first: "31/1/2027", "31.1.27", "310127", or "31/1" for the nearest such
 * day that is not after `latest`. A pasted "2027-01-31" is read too.
 */
export function parseTypedDay(text: string, today: string, latest?: string): string | undefined {
  const typed = text.trim();
  if (Day.safeParse(typed).success) return typed;
  const [, day, month, year] = SEPARATED_DAY.exec(typed) ?? PACKED_DAY.exec(typed) ?? [];
  if (!day || !month) return undefined;

  const distance = (other: string): number => Math.abs(daysBetween(today, other));
  return yearsMeant(year, Number.parseInt(today))
    .map((meant) => `${meant}-${twoDigits(month)}-${twoDigits(day)}`)
    .filter((meant) => Day.safeParse(meant).success && (year || !latest || meant <= latest))
    .sort((one, other) => distance(one) - distance(other))[0];
}

function yearsMeant(typed: string | undefined, thisYear: number): number[] {
  if (!typed) return [thisYear, thisYear + 1, thisYear - 1];
  if (typed.length === 4) return [Number(typed)];
  const year = 2000 + Number(typed);
  return [year > thisYear + YEARS_AHEAD ? year - 100 : year];
}

/** Reads a 24-hour time: "09:30", "9h30", "9.30", "930", or "9" for the full hour. */
export function parseTypedTime(text: string): string | undefined {
  const typed = text.trim();
  const [, hour, minute = '00'] = SEPARATED_TIME.exec(typed) ?? PACKED_TIME.exec(typed) ?? [];
  if (!hour || Number(hour) > 23 || Number(minute) > 59) return undefined;
  return `${twoDigits(hour)}:${minute}`;
}
