import type { Unrested } from '#types/booking/obstacle';
import { type Point, rideMinutes } from '../places/ride';
import { DAY, dayNumberOf, HOUR, MINUTE, overlaps, type Span } from '../time/vietnam-time';

// A route is one nurse's sessions in order of their start. These are the rules between them.

/** A session's time and place. */
export interface Stop extends Span {
  customerId: string;
  point: Point;
}

export interface Slot extends Stop {
  sessionId: string;
}

export type Route<Booked extends Stop = Stop> = readonly Booked[];

const LONG_SHIFT = 8 * HOUR;
export const REST = 12 * HOUR;
export const MOST_SHIFTS_IN_A_ROW = 6;

export type Hindrance<Booked extends Stop = Stop> =
  | { code: 'overlap'; other: Booked }
  | { code: 'ride'; gapMin: number; rideMin: number }
  | { code: 'rest'; reason: Unrested };

export function byStart(a: Span, b: Span): number {
  return a.start - b.start;
}

export function isLongShift({ start, end }: Span): boolean {
  return end - start >= LONG_SHIFT;
}

/** The time around a session in which others can bear on it. No ride is longer than a rest. */
export function reachOf(slot: Span): Span {
  const margin = isLongShift(slot) ? (MOST_SHIFTS_IN_A_ROW + 1) * DAY : REST;
  return { start: slot.start - margin, end: slot.end + margin };
}

/** The position of the first session that starts at `time` or later. */
export function positionAt(route: Route, time: number): number {
  let [low, high] = [0, route.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((route[middle]?.start ?? Infinity) < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Minutes needed between two sessions: none within one home. */
export function rideBetween(from: Stop, to: Stop): number {
  return from.customerId === to.customerId ? 0 : rideMinutes(from.point, to.point);
}

function tightRide(from: Stop | undefined, to: Stop | undefined): Hindrance<never> | null {
  if (!from || !to) return null;
  const [gapMin, rideMin] = [(to.start - from.end) / MINUTE, rideBetween(from, to)];
  if (gapMin >= rideMin) return null;
  return { code: 'ride', gapMin: Math.floor(gapMin), rideMin: Math.ceil(rideMin) };
}

function cutsRest(first: Stop, second: Stop): boolean {
  return isLongShift(first) && second.start - first.end < REST;
}

/** What stands between a session and its neighbours. Several routes count as one, unmerged. */
export function hindrancesOf<Booked extends Stop>(
  slot: Stop,
  routes: readonly Route<Booked>[],
): Hindrance<Booked>[] {
  let before: Booked | undefined;
  let after: Booked | undefined;
  let isTired = false;
  for (const route of routes) {
    // No session lasts longer than a day.
    for (let index = positionAt(route, slot.start - DAY - REST); index < route.length; index++) {
      const other = route[index];
      if (!other || other.start >= slot.end + REST) break;
      if (overlaps(slot, other)) return [{ code: 'overlap', other }];
      if (other.start < slot.start) {
        if (!before || other.end > before.end) before = other;
        isTired ||= cutsRest(other, slot);
      } else {
        if (!after || other.start < after.start) after = other;
        isTired ||= cutsRest(slot, other);
      }
    }
  }
  const found: Hindrance<Booked>[] = isTired ? [{ code: 'rest', reason: 'short_break' }] : [];
  for (const ride of [tightRide(before, slot), tightRide(slot, after)]) if (ride) found.push(ride);
  return found;
}

/** The days, as numbers, on which a route's long shifts start. */
export function shiftDaysIn(route: Route): number[] {
  return route.filter(isLongShift).map((stop) => dayNumberOf(stop.start));
}

/** Whether a long shift on this day would make a longer run of them than is safe. */
export function isShiftTooMany(day: number, otherDays: readonly number[]): boolean {
  let [first, last] = [day, day];
  while (otherDays.includes(first - 1)) first--;
  while (otherDays.includes(last + 1)) last++;
  return last - first >= MOST_SHIFTS_IN_A_ROW;
}

function shiftDaysAround(slot: Stop, route: Route): number[] {
  const { start, end } = reachOf(slot);
  return shiftDaysIn(route.slice(positionAt(route, start), positionAt(route, end)));
}

/** The wanted sessions join the route one by one, so trouble between two is the later one's. */
export function* hindrancesAlong<Booked extends Stop>(
  route: Route<Booked>,
  wanted: Route<Slot>,
): Generator<Hindrance<Booked | Slot> & { slot: Slot }> {
  const joined: Slot[] = [];
  const routes = [route, joined];
  for (const slot of wanted) {
    for (const hindrance of hindrancesOf<Booked | Slot>(slot, routes)) yield { ...hindrance, slot };
    if (isLongShift(slot)) {
      const days = routes.flatMap((stops) => shiftDaysAround(slot, stops));
      if (isShiftTooMany(dayNumberOf(slot.start), days))
        yield { code: 'rest', reason: 'seventh_shift', slot };
    }
    joined.push(slot);
  }
}
