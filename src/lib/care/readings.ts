import type { Vitals } from '#types/care/outcome';
import type { FieldCode } from '#types/core/problem';
import { limits } from '#shared/limits';

/** A typed reading is a value, nothing (null), or an error. It is never clamped or guessed. */
export type Parsed =
  { value: number | null; error?: undefined } | { value: null; error: FieldCode };

interface Range {
  min: number;
  max: number;
}

/** Below this, a number can only have been meant as kilograms. */
const LIGHTEST_IN_GRAMS = 100;

/** "38,5", "38.5" and "38,5 °C" are 38.5. */
export function parseTemperature(typed: string, range: Range = limits.babyTempC): Parsed {
  const text = tidied(typed);
  if (!text) return { value: null };
  const number = /^(\d+(?:[.,]\d{0,2})?) ?(?:°|độ)? ?c?$/.exec(text)?.[1];
  if (number === undefined) return refused('not_a_number');
  return inRange(Number(number.replace(',', '.')), range);
}

/** "3200", "3.200", "3,200" and "3 200 g" are 3,200 grams; "3,2" asks for grams. */
export function parseWeight(typed: string, range: Range = limits.babyWeightG): Parsed {
  const text = tidied(typed);
  if (!text) return { value: null };
  const whole = /^(\d+|\d{1,2}[., ]\d{3}) ?(?:g|gr|gam|grams?)?$/.exec(text)?.[1];
  if (whole === undefined)
    return refused(/^\d+(?:[.,]\d*)? ?(?:kg\d*)?$/.test(text) ? 'use_grams' : 'not_a_number');
  const grams = Number(whole.replace(/\D/, ''));
  return grams < LIGHTEST_IN_GRAMS ? refused('use_grams') : inRange(grams, range);
}

/** A temperature, or a whole number such as "80" or "97%". */
export function parseVital(name: keyof Vitals, typed: string): Parsed {
  if (name === 'tempC') return parseTemperature(typed, limits.vitals.tempC);
  const text = tidied(typed);
  if (!text) return { value: null };
  const whole = /^(\d+) ?%?$/.exec(text)?.[1];
  return whole ? inRange(Number(whole), limits.vitals[name]) : refused('not_a_number');
}

/** NFKC turns full-width digits, "℃" and no-break spaces into their plain forms. */
function tidied(typed: string): string {
  return typed.normalize('NFKC').trim().toLowerCase();
}

function inRange(value: number, { min, max }: Range): Parsed {
  return value >= min && value <= max ? { value } : refused('out_of_range');
}

function refused(error: FieldCode): Parsed {
  return { value: null, error };
}
