import { rideBetween, type Slot } from '../booking/fit';
import { type Point, rideKm } from '../places/ride';
import { DAY, MINUTE, overlaps, type Span, timeAt } from '../time/vietnam-time';

// A route is one nurse's visits in order of their start.

/** A visit's time and place. */
export type Stop = Omit<Slot, 'sessionId'>;

const A_MIDNIGHT = timeAt('1970-01-01');

export function byStart(a: Stop, b: Stop): number {
  return a.start - b.start;
}

function midnightBefore(time: number): number {
  return Math.floor((time - A_MIDNIGHT) / DAY) * DAY + A_MIDNIGHT;
}

/** The position of the first visit that starts at `time` or later. */
function positionAt(route: readonly Stop[], time: number): number {
  let [low, high] = [0, route.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((route[middle]?.start ?? Infinity) < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

function canRide(from: Stop | undefined, to: Stop | undefined): boolean {
  return !from || !to || to.start - from.end >= rideBetween(from, to) * MINUTE;
}

/** What keeps a visit out of a route: another at the same time, or too short a ride. */
export function obstacleIn(route: readonly Stop[], slot: Stop): 'overlap' | 'ride' | null {
  const position = positionAt(route, slot.start);
  // No visit lasts longer than a day.
  for (let index = Math.min(position, route.length - 1); index >= 0; index--) {
    const other = route[index];
    if (!other || other.start <= slot.start - DAY) break;
    if (overlaps(slot, other)) return 'overlap';
  }
  const before = position > 0 ? route[position - 1] : undefined;
  return canRide(before, slot) && canRide(slot, route[position]) ? null : 'ride';
}

export interface Detour {
  km: number;
  /** Summed over the new visits: how many the nurse already has on that visit's day. */
  load: number;
}

/**
 * What new visits add to the days of a nurse who sets out from `base` and returns to it.
 * What she already has may come as several routes, which saves merging them.
 */
export function detourOf(
  slots: readonly Stop[],
  routes: readonly (readonly Stop[])[],
  base: Point,
): Detour {
  const detour = { km: 0, load: 0 };
  let previous: Stop | undefined;
  for (const slot of slots) {
    const midnight = midnightBefore(slot.start);
    let before = previous && previous.start >= midnight ? previous : undefined;
    let after: Stop | undefined;
    for (const route of routes) {
      for (let index = positionAt(route, midnight); index < route.length; index++) {
        const other = route[index];
        if (!other || other.start >= midnight + DAY) break;
        detour.load++;
        if (other.start > slot.start) after = after && after.start <= other.start ? after : other;
        else before = before && before.start > other.start ? before : other;
      }
    }
    const [from, to] = [before?.point ?? base, after?.point ?? base];
    detour.km += rideKm(from, slot.point) + rideKm(slot.point, to) - rideKm(from, to);
    previous = slot;
  }
  return detour;
}

/** The stretches of whole days on which there are visits, so that the gaps need not be loaded. */
export function busyStretches(slots: readonly Stop[], longestGap: number): Span[] {
  const stretches: Span[] = [];
  for (const slot of slots.toSorted(byStart)) {
    const start = midnightBefore(slot.start);
    const end = Math.max(start + DAY, slot.end);
    const last = stretches.at(-1);
    if (last && start - last.end <= longestGap) last.end = Math.max(last.end, end);
    else stretches.push({ start, end });
  }
  return stretches;
}
