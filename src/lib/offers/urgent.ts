import { DAY, dayOf, HOUR, midnightBefore, MINUTE, type Span, timeAt } from '../time/vietnam-time';

const STEP = 15 * MINUTE;
/** For a nurse to see the offer, accept it and ride. */
const OFFER_LEAD = 45 * MINUTE;

/** When an urgent session may start: today or, late in the evening, within a few hours. */
export function urgentSpan(now: number): Span {
  return { start: now, end: Math.max(midnightBefore(now) + DAY, now + 3 * HOUR) };
}

/** The soonest that an urgent offer can be for. */
export function earliestOfferStart(now: number): number {
  return Math.ceil((now + OFFER_LEAD) / STEP) * STEP;
}

/** A typed time is on the day of the earliest start, which late at night is tomorrow. */
export function urgentStart(earliest: number, clock: string | undefined): number {
  return clock ? timeAt(dayOf(earliest), clock) : earliest;
}

/** An offer that outlives its urgent session, by holding later ones, is urgent no longer. */
export function isStillUrgent(sessions: readonly { startAt: number }[], now: number): boolean {
  return sessions.some(({ startAt }) => startAt < urgentSpan(now).end);
}
