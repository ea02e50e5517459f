import type { BriefSession } from '#types/calendar/calendar';
import type { Hours } from '#types/nurses/nurse';
import { distinct } from '../core/collections';
import { pointOf } from '../places/point';
import { type Point, rideMinutes } from '../places/ride';
import {
  addDays,
  clockOf,
  MINUTE,
  overlaps,
  type Span,
  spanOf,
  timeAt,
} from '../time/vietnam-time';
import { isWithin } from './assessment';
import { isLongShift, REST } from './route';

const FIRST_CLOCK = '06:00';
const LAST_CLOCK = '20:00';
const STEP = 30 * MINUTE;
const DAYS_OFFERED = 3;

/** A visit that needs a time. */
export interface Wanted {
  customerId: string;
  district: string;
  durationMin: number;
  /** The family's usual time, which need not lie on a half hour. */
  clock: string;
  /** The nurse's, if she has given any. */
  hours?: Hours | null;
}

/** The day before, the day and the day after, but none that has passed. */
export function daysAround(day: string, today: string): string[] {
  const first = day > today ? addDays(day, -1) : today;
  return Array.from({ length: DAYS_OFFERED }, (_, index) => addDays(first, index));
}

/** The times of a day still to come at which the visit fits among a nurse's others, with rides and rest. */
export function freeClocks(
  day: string,
  wanted: Wanted,
  others: readonly BriefSession[],
  now: number,
): string[] {
  const length = { start: 0, end: wanted.durationMin * MINUTE };
  const taken = others.filter(takesHerTime).map((other) => {
    const span = spanOf(other);
    const ride = rideBetween(wanted, other);
    const gapAfter = (first: Span): number => (isLongShift(first) ? REST : ride);
    return { start: span.start - gapAfter(length), end: span.end + gapAfter(span) };
  });
  return clocksOf(day, wanted.clock).filter((clock) => {
    const start = timeAt(day, clock);
    const span = { start, end: start + wanted.durationMin * MINUTE };
    if (wanted.hours && !isWithin(wanted.hours, span)) return false;
    return start > now && !taken.some((other) => overlaps(span, other));
  });
}

/** The first of some sorted times that is not before `clock`, or else the last. */
export function nearestClock(clocks: readonly string[], clock: string): string | undefined {
  return clocks.find((other) => other >= clock) ?? clocks.at(-1);
}

function clocksOf(day: string, usual: string): string[] {
  const first = timeAt(day, FIRST_CLOCK);
  const length = (timeAt(day, LAST_CLOCK) - first) / STEP + 1;
  const halfHours = Array.from({ length }, (_, index) => clockOf(first + index * STEP));
  return distinct([...halfHours, usual]).sort();
}

function takesHerTime({ state }: BriefSession): boolean {
  return state !== 'cancelled' && state !== 'missed';
}

/** Between districts, since the calendar knows no more. The preview then checks the addresses. */
function rideBetween(wanted: Wanted, other: BriefSession): number {
  if (wanted.customerId === other.customerId) return 0;
  return rideMinutes(centreOf(wanted), centreOf(other)) * MINUTE;
}

function centreOf({ district }: { district: string }): Point {
  return pointOf({ district, ward: null, lat: null, lng: null });
}
