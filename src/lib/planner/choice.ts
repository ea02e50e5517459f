import type { Obstacle, Suggestion } from '#types/planner/plan';

/** The others only warn: a coordinator may know better. */
export function refusesBooking(obstacle: Obstacle): boolean {
  return obstacle === 'inactive' || obstacle === 'overlap';
}

export function fits({ obstacles }: Pick<Suggestion, 'obstacles'>): boolean {
  return obstacles.length === 0;
}

export function mayBeChosen({ obstacles }: Suggestion, allowClash = false): boolean {
  return obstacles.every(({ code }) => !refusesBooking(code) || (allowClash && code === 'overlap'));
}
