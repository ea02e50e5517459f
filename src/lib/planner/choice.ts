import { type Obstacle, obstacles as gravestFirst } from '#types/booking/obstacle';
import type { Suggestion } from '#types/planner/plan';
import { refusesBooking } from '../booking/assessment';
import { toIso } from '../time/vietnam-time';

/** Each kind of obstacle once, the gravest first, with the first visit that it stops. */
export function obstaclesAmong(
  findings: Iterable<{ code: Obstacle; slot?: { start: number } }>,
): Suggestion['obstacles'] {
  const found = new Map<Obstacle, number | null>();
  for (const { code, slot } of findings) if (!found.has(code)) found.set(code, slot?.start ?? null);
  return gravestFirst
    .filter((code) => found.has(code))
    .map((code) => ({ code, at: toIso(found.get(code) ?? null) }));
}

export function fits({ obstacles }: Pick<Suggestion, 'obstacles'>): boolean {
  return obstacles.length === 0;
}

export function mayBeChosen({ obstacles }: Suggestion, allowClash = false): boolean {
  return obstacles.every(({ code }) => !refusesBooking(code) || (allowClash && code === 'overlap'));
}
