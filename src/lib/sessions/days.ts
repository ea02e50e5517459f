import { dayOf, daysTouched, spanOf } from '../time/vietnam-time';

interface Timed {
  startAt: string;
  durationMin: number;
}

/** Ending at midnight is not yet the next day. */
export function isOvernight(session: Timed): boolean {
  return daysTouched(spanOf(session)).length > 1;
}

export function startDayOf(session: Pick<Timed, 'startAt'>): string {
  return dayOf(Date.parse(session.startAt));
}
