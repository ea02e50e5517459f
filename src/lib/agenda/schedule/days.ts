import { dayOf, spanOf } from '../../time/vietnam-time';

interface Timed {
  startAt: string;
  durationMin: number;
}

/** Ending at midnight is not yet the next day. */
export function isOvernight(visit: Timed): boolean {
  const { start, end } = spanOf(visit);
  return dayOf(start) !== dayOf(end - 1);
}

export function startDayOf(visit: Pick<Timed, 'startAt'>): string {
  return dayOf(Date.parse(visit.startAt));
}
