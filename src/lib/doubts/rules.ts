import { type Distance, type Doubt, doubts } from '#types/doubts/doubt';
import { MINUTE, type Span } from '../time/vietnam-time';

const LEAST_SHARE = 1 / 3;
const FAR_M = 200;
/** A phone sets its clock by the server's, so only a wrong one is further ahead than this. */
const CLOCK_LEAD = 5 * MINUTE;

/** What is unlikely in the times of a session that was booked for `booked` and took `done`. */
export function doubtsOfTimes(booked: Span, done: Span): Doubt[] {
  const found: Doubt[] = [];
  if (done.end - done.start < (booked.end - booked.start) * LEAST_SHARE) found.push('too_short');
  if (done.end < booked.start) found.push('before_start');
  return found;
}

interface Begun {
  startAt: number;
  endAt: number;
  startedAt: number;
  endedAt: number | null;
}

/** One that is still open counts for its booked length, so that a forgotten one taints no others. */
export function runOf({ startAt, endAt, startedAt, endedAt }: Begun): Span {
  return { start: startedAt, end: endedAt ?? startedAt + endAt - startAt };
}

/** A rough fix is given the benefit of the doubt. */
export function isFar({ distanceM, accuracyM }: Distance): boolean {
  return distanceM - accuracyM > FAR_M;
}

/** Whether a tap that arrives at `now` was stamped by a wrong clock. */
export function hasWrongClock(
  { occurredAt, clockWrong }: { occurredAt?: string | null; clockWrong?: boolean },
  now: number,
): boolean {
  return clockWrong === true || (!!occurredAt && Date.parse(occurredAt) > now + CLOCK_LEAD);
}

/** Each once, and always in the same order. */
export function joinDoubts(...lists: (readonly Doubt[])[]): Doubt[] {
  return doubts.filter((doubt) => lists.some((list) => list.includes(doubt)));
}
