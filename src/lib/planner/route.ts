import { byStart, positionAt, reachOf, type Stop } from '../booking/route';
import { type Point, rideKm } from '../places/ride';
import { DAY, midnightBefore, type Span } from '../time/vietnam-time';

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

/** The stretches of time that bear on these visits, so that the gaps need not be loaded. */
export function busyStretches(slots: readonly Stop[], longestGap: number): Span[] {
  const spans = slots.map((slot) => {
    const [midnight, { start, end }] = [midnightBefore(slot.start), reachOf(slot)];
    return { start: Math.min(midnight, start), end: Math.max(midnight + DAY, end) };
  });
  const stretches: Span[] = [];
  for (const span of spans.sort(byStart)) {
    const last = stretches.at(-1);
    if (last && span.start - last.end <= longestGap) last.end = Math.max(last.end, span.end);
    else stretches.push(span);
  }
  return stretches;
}
