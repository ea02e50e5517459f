import { Day } from '#types/core/fields';
import { addDays, dayOf } from '../../time/vietnam-time';
import { plain, type Reading, Unreadable } from './cell';

const monthNames = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** Excel counts days from here; a date cell that lost its format shows the count. */
const EXCEL_DAY_ZERO = '1899-12-30';
const believableCounts = { min: 36_526, max: 73_050 };

const FIRST_SHORT_YEAR_OF_1900S = 60;

const NUMERIC = /^(\d{1,2}) ?[/.-] ?(\d{1,2}) ?[/.-] ?(\d{4}|\d{2})$/;
const NO_YEAR = /^(?:ngay )?(\d{1,2}) ?(?:[/-]|thang|thg) ?(\d{1,2})$/;
const YEAR_FIRST = /^(\d{4})[/.-](\d{1,2})[/.-](\d{1,2})$|^(20\d\d)(\d\d)(\d\d)$/;
const IN_VIETNAMESE = /^(?:ngay )?(\d{1,2}) (?:thang|thg) ?(\d{1,2}),? (?:nam )?(\d{4})$/;
const DAY_THEN_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[ -]?([a-z]{3})[a-z]*[ ,.-]*(\d{4}|\d{2})$/;
const NAME_THEN_DAY = /^([a-z]{3})[a-z.]* (\d{1,2})(?:st|nd|rd|th)?,? (\d{4})$/;
const WITH_ZONE = /^\d{4}-\d\d-\d\dt[\d:.]+(?:z|[+-]\d\d:\d\d)$/;

function withoutTime(cell: string): string {
  return plain(cell)
    .replace(/^(?:t|thu ?)[2-7],? |^cn,? /, '')
    .replace(/^\d{1,2}:\d\d(?::\d\d)?,? /, '')
    .replace(/(?:t|,? )\d{1,2}:\d\d[\d:.]*(?: ?(?:am|pm|sa|ch))?$/, '');
}

/** Year, month and day, as written. */
function partsOf(text: string): (string | number | undefined)[] | undefined {
  const dayFirst = NUMERIC.exec(text) ?? IN_VIETNAMESE.exec(text);
  if (dayFirst) return dayFirst.slice(1).reverse();
  const monthOf = (name = ''): number => monthNames.indexOf(name) + 1;
  const named = DAY_THEN_NAME.exec(text);
  if (named) return [named[3], monthOf(named[2]), named[1]];
  const american = NAME_THEN_DAY.exec(text);
  if (american) return [american[3], monthOf(american[1]), american[2]];
  return YEAR_FIRST.exec(text)?.slice(1).filter(Boolean);
}

function dayWritten(text: string): string | undefined {
  if (WITH_ZONE.test(text)) {
    const moment = Date.parse(text.toUpperCase());
    return Number.isNaN(moment) ? undefined : dayOf(moment);
  }
  const count = Math.floor(Number(text));
  if (count >= believableCounts.min && count <= believableCounts.max)
    return addDays(EXCEL_DAY_ZERO, count);
  const [year, month, day] = partsOf(text)?.map((part) => String(part).padStart(2, '0')) ?? [];
  const century = Number(year) >= FIRST_SHORT_YEAR_OF_1900S ? '19' : '20';
  return year && `${year.padStart(4, century)}-${month}-${day}`;
}

function firstTwoNumbers(cell: string): [number, number] | undefined {
  const text = withoutTime(cell);
  const match = NUMERIC.exec(text) ?? NO_YEAR.exec(text);
  return match ? [Number(match[1]), Number(match[2])] : undefined;
}

function isMonthFirst([first, second]: [number, number]): boolean {
  return first <= 12 && second > 12 && second <= 31;
}

/** One date such as 1/25/2027 is a slip; two, with none that must be day first, are a habit. */
export function looksMonthFirst(cells: readonly string[]): boolean {
  const pairs = [...new Set(cells)].map(firstTwoNumbers).filter((pair) => pair !== undefined);
  return pairs.filter(isMonthFirst).length >= 2 && !pairs.some(([first]) => first > 12);
}

/** Whether a date, had its day and month changed places, would be another date. */
export function readsBothWays(day: string): boolean {
  const [, month, date] = /^\d{4}-(\d\d)-(\d\d)/.exec(day) ?? [];
  return Number(date) <= 12 && date !== month;
}

/**
 * An Excel set to the United States makes 3/4 the fourth of March, and leaves 25/4 as text because
 * it cannot read it. So every date cell in the column has a day up to 12, and every text a later one.
 */
export function looksSwapped(dateCells: readonly string[], texts: readonly string[]): boolean {
  const pairs = texts.map(firstTwoNumbers).filter((pair) => pair !== undefined);
  return (
    pairs.length > 0 &&
    pairs.every(([first]) => first > 12) &&
    dateCells.every((day) => Number(day.slice(8, 10)) <= 12)
  );
}

/** "7/1" in the year that puts it within the twelve months from `earliest`. */
function withYear(text: string, earliest: string): string | undefined {
  const [, day, month] = NO_YEAR.exec(text) ?? [];
  if (!day || !month) return undefined;
  const rest = `${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return `${Number(earliest.slice(0, 4)) + Number(rest < earliest.slice(5))}-${rest}`;
}

/**
 * Day first. Where the sheet's dates look month first, one that reads both ways is refused. A date
 * needs its year unless `earliest` says where to look for it.
 */
export function readDay(
  cell: string,
  inMonthFirstSheet = false,
  earliest?: string,
): Reading<string> {
  const pair = firstTwoNumbers(cell);
  if (pair && (isMonthFirst(pair) || (inMonthFirstSheet && pair[0] !== pair[1])))
    return new Unreadable('month_first');
  const text = withoutTime(cell);
  const day = (earliest && withYear(text, earliest)) ?? dayWritten(text);
  return day && Day.safeParse(day).success ? day : new Unreadable('date');
}
