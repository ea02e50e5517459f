import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { vi } from 'date-fns/locale/vi';
import type { Language } from '#types/accounts/account';
import { calendarMessages } from '#shared/messages/time/calendar';
import { dayOf, daysBetween, spanOf, timeAt } from '../../time/vietnam-time';
import { weekdaysFromMonday } from '../../time/week';
import { inVietnam } from '../../time/zoned';

const locales = { vi, en: enUS };

/** Epoch milliseconds, an ISO moment, or a plain day. */
export type When = number | string;

/**
 * `short` T5 07/01, `long` Thứ Năm 07/01, `full` Thứ Năm 07/01/2027, `date` 07/01/2027,
 * `dayMonth` 07/01, `month` Tháng 1/2027.
 */
export type DayStyle = keyof typeof calendarMessages.vi.patterns;

function timeOf(when: When): number {
  if (typeof when === 'number') return when;
  return when.includes('T') ? Date.parse(when) : timeAt(when);
}

const texts = new Map<string, string>();
const TEXTS_KEPT = 2_000;

/** Remembered, because looking up the zone is slow and a calendar shows the same times many times. */
function formatInVietnam(when: When, pattern: string, language: Language): string {
  const key = `${when} ${pattern} ${language}`;
  const known = texts.get(key);
  if (known) return known;
  if (texts.size >= TEXTS_KEPT) texts.clear();
  const text = format(inVietnam(timeOf(when)), pattern, { locale: locales[language] });
  texts.set(key, text);
  return text;
}

/** "09:30" */
export function formatClock(when: When): string {
  return formatInVietnam(when, 'HH:mm', 'vi');
}

/** "09:30–10:15" */
export function formatSpan(session: { startAt: string; durationMin: number }): string {
  const { start, end } = spanOf(session);
  return `${formatClock(start)}–${formatClock(end)}`;
}

/** Given `today`, a day of another year shows its year in any style. */
export function formatDay(
  when: When,
  language: Language,
  style: DayStyle = 'short',
  today?: string,
): string {
  const { patterns, yearPattern } = calendarMessages[language];
  const needsYear =
    today &&
    !patterns[style].includes('y') &&
    !today.startsWith(formatInVietnam(when, 'yyyy', language));
  return formatInVietnam(when, patterns[style] + (needsYear ? yearPattern : ''), language);
}

/** "T5 07/01 · 09:30" */
export function formatDayTime(
  when: When,
  language: Language,
  style?: DayStyle,
  today?: string,
): string {
  return `${formatDay(when, language, style, today)} · ${formatClock(when)}`;
}

/** "Hôm nay", "Ngày mai" or "Hôm qua", and any other day in the given style. */
export function formatNearDay(
  when: When,
  today: string,
  language: Language,
  style?: DayStyle,
): string {
  const words = calendarMessages[language];
  const near = [words.yesterday, words.today, words.tomorrow];
  return (
    near[daysBetween(today, dayOf(timeOf(when))) + 1] ?? formatDay(when, language, style, today)
  );
}

/** "45 phút", "1 giờ 30 phút" */
export function formatDuration(totalMinutes: number, language: Language): string {
  const words = calendarMessages[language];
  const rounded = Math.round(totalMinutes);
  const hours = Math.floor(rounded / 60);
  const minutes = rounded % 60;
  if (hours === 0) return words.minutes(minutes);
  return minutes === 0 ? words.hours(hours) : `${words.hours(hours)} ${words.minutes(minutes)}`;
}

/** "hằng ngày", "T2–T7", "T2, T4, T6" */
export function formatWeekdays(weekdays: readonly number[], language: Language): string {
  const words = calendarMessages[language];
  const runs: string[][] = [[]];
  for (const weekday of weekdaysFromMonday) {
    if (weekdays.includes(weekday)) runs.at(-1)?.push(words.shortWeekdays[weekday] ?? '');
    else runs.push([]);
  }
  if (runs.length === 1) return words.everyDay;
  return runs.flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run)).join(', ');
}
