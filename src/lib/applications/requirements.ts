import { Day } from '#types/core/fields';
import type { FieldError } from '#types/core/problem';

const ADULT_AGE = 18;

/** In whole years. Someone born on 29 February has her birthday on 1 March in other years. */
export function ageOn(today: string, dob: string): number {
  const years = Number(today.slice(0, 4)) - Number(dob.slice(0, 4));
  return today.slice(5) < dob.slice(5) ? years - 1 : years;
}

/** A date that is missing or malformed is the schema's to report. */
export function ageErrors(today: string, dob: string | undefined): FieldError[] {
  const { data } = Day.safeParse(dob);
  return data && ageOn(today, data) < ADULT_AGE ? [{ field: 'dob', code: 'under_age' }] : [];
}

/** "2", "0,5" and "1.5 năm". Blank is undefined, and anything else NaN. */
export function parseYears(typed: string): number | undefined {
  const digits = typed
    .normalize()
    .replace(/(?:năm|nam|years?)\s*$/i, '')
    .trim();
  if (!typed.trim()) return undefined;
  return /^(?:\d+[.,]?|\d*[.,]\d{1,2})$/.test(digits) ? Number(digits.replace(',', '.')) : NaN;
}

/** Where a date picker should open, and stop. */
export function latestBirthDay(today: string): string {
  return `${Number(today.slice(0, 4)) - ADULT_AGE}${today.slice(4).replace('-02-29', '-02-28')}`;
}
