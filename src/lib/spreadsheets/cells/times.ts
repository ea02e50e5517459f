import { plain, type Reading, Unreadable } from './cell';
import { readNumber } from './numbers';

const MINUTES_A_DAY = 24 * 60;

/** "3h" is how people write three in the afternoon, as well as three at night. */
const UNCLEAR_HOUR = /^[1-5]$/;

const CLOCK =
  /^(\d{1,2})(?:([:.])(\d\d)(?::00)?h?| ?(?:gio|h|g) ?(?:(\d{1,2}) ?(?:phut|ph|p|')?|(ruoi))?)? ?([a-z.]+)?$/;
const RANGE = /^(?:tu )?(\d{1,2}(?!\d)[^-~]*?) ?(?:->|[-~→]|\bden\b|\bto\b) ?(\d[^-~]*)$/;
const PERIOD = /(?:sang|trua|chieu|toi|sa|ch|[ap]m)$/;
/** "8h-6h" is more likely a working day than 22 hours. */
const LONGEST_RANGE = 16 * 60;
const HOURS_AND_MINUTES =
  /^(?:(\d+(?:\.\d+)?) ?(?:gio|tieng|hours?|hrs?|h|g) ?(ruoi)?)? ?(?:(\d+) ?(?:phut|ph|p|minutes?|mins?|m|['’])?)?$/;

export function clockFromMinutes(minutes: number): string {
  const parts = [Math.floor(minutes / 60), minutes % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** The hour of the day, given "sáng", "pm" or the like. */
function hourIn(period: string, hour: number): number {
  if (['am', 'sa', 'sang'].includes(period)) return hour > 12 ? NaN : hour % 12;
  if (period === 'trua') return hour < 10 ? hour + 12 : hour;
  if (period === 'toi' && hour === 12) return NaN;
  if (['pm', 'ch', 'chieu', 'toi'].includes(period)) return hour < 12 ? hour + 12 : hour;
  return NaN;
}

/** A time cell that lost its format shows as a part of a day: 0.375 is 09:00. */
function minutesInFraction(text: string): number | undefined {
  if (!/^0[.,]\d+$/.test(text)) return undefined;
  const minutes = Number(text.replace(',', '.')) * MINUTES_A_DAY;
  return Math.abs(minutes - Math.round(minutes)) < 0.1 ? Math.round(minutes) : undefined;
}

/** "9h", "9h30", "09:30", "2h chiều" or "2:30 PM", as `09:30`. */
export function readClock(cell: string): Reading<string> {
  const text = plain(cell)
    .replace(/^\d{4}-\d\d-\d\d[ t]/, '')
    // A spreadsheet takes the zero from "9.30". It also does from "9.50", which could be half past.
    .replace(/^([1-9]\d?\.[1-4])$/, (time) => `${time}0`);
  const fraction = minutesInFraction(text);
  if (fraction !== undefined) return clockFromMinutes(fraction % MINUTES_A_DAY);

  const [, hours = '', mark, afterMark, afterWord, half, period] = CLOCK.exec(text) ?? [];
  if (!period && mark !== ':' && UNCLEAR_HOUR.test(hours)) return new Unreadable('ambiguous_time');
  const hour = period ? hourIn(period.replaceAll('.', ''), Number(hours)) : Number(hours);
  const minute = half ? 30 : Number(afterMark ?? afterWord ?? 0);
  return hours && hour < 24 && minute < 60
    ? clockFromMinutes(hour * 60 + minute)
    : new Unreadable('time');
}

export interface Hours {
  clock: string;
  /** Until the end, if the cell gives one. */
  minutes?: number;
}

function minutesOf(clock: string): number {
  return Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));
}

export function clockAfter(clock: string, minutes: number): string {
  return clockFromMinutes((minutesOf(clock) + minutes) % MINUTES_A_DAY);
}

/** In "2h-3h chiều" the afternoon is the start's too, and in "11h-1h chiều" it is not. */
function readStart(start: string, end: string): Reading<string> {
  const period = PERIOD.exec(end)?.[0];
  if (!period || PERIOD.test(start)) return readClock(start);
  const [shared, last] = [readClock(`${start} ${period}`), readClock(end)];
  const fits = typeof shared === 'string' && typeof last === 'string' && shared < last;
  return fits ? shared : readClock(start);
}

/** A start, or a start and an end: "8h-9h", "19:00 – 07:00" or "từ 2h đến 3h chiều". */
export function readHours(cell: string): Reading<Hours> {
  const [, start, end] = RANGE.exec(plain(cell)) ?? [];
  const clock = start && end ? readStart(start, end) : readClock(cell);
  if (clock instanceof Unreadable) return clock;
  if (!end) return { clock };

  // An end such as "1h" is the next time that the clock shows it.
  const lengths = [end, `${end} am`, `${end} pm`]
    .slice(0, typeof readClock(end) === 'string' ? 1 : undefined)
    .map(readClock)
    .filter((last) => typeof last === 'string')
    .map((last) => (minutesOf(last) - minutesOf(clock) + MINUTES_A_DAY) % MINUTES_A_DAY);
  if (lengths.length === 0) return new Unreadable('time');
  const minutes = Math.min(...lengths);
  const isClear = minutes > 0 && minutes <= LONGEST_RANGE;
  return isClear ? { clock, minutes } : new Unreadable('ambiguous_time');
}

/** Whether a header such as "Thời lượng (giờ)" makes its bare numbers hours. */
export function countsHours(header: string): boolean {
  return /\((?:so )?(?:gio|tieng|h|hrs?|hours?)\)/.test(plain(header));
}

/** "60", "45 phút", "1h30", "1,5 giờ" or "01:30", in minutes. */
export function readDuration(cell: string, minutesPerUnit = 1): Reading<number> {
  const text = plain(cell).replace(/,(?=\d{1,2}(?!\d))/, '.');
  const bare = readNumber(text);
  if (bare !== undefined) return wholeMinutes(bare * minutesPerUnit);
  const asTime = /^(\d{1,2}):([0-5]\d)(?::00)?$/.exec(text);
  if (asTime) return Number(asTime[1]) * 60 + Number(asTime[2]);

  const match = HOURS_AND_MINUTES.exec(text);
  if (!match) return new Unreadable('duration');
  const [, hours = 0, half, minutes = 0] = match;
  return wholeMinutes(Number(hours) * 60 + (half ? 30 : 0) + Number(minutes));
}

function wholeMinutes(minutes: number): Reading<number> {
  const whole = Math.round(minutes);
  return Math.abs(minutes - whole) < 0.01 ? whole : new Unreadable('duration');
}
