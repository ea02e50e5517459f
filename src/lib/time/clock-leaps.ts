import { DAY, HOUR, MINUTE } from './vietnam-time';

/** The clock is read every minute. A longer gap is a leap or a stop, and the two look alike. */
const LEAP = 15 * MINUTE;
/** A clock that runs steadily for this long after a leap is taken to be right. */
export const SETTLING_TIME = HOUR;
/** No working company's server stands still for longer. */
const LONGEST_STOP = 90 * DAY;
/** How far the clocks of two servers may differ. */
export const CLOCK_SKEW = MINUTE;

export interface ClockWatch {
  seenAt: number;
  trustedAt: number;
  /** Null while the clock is trusted. */
  leaptAt: number | null;
}

/** What is known of the clock once it has shown `now`. */
export function observeClock(watch: ClockWatch, now: number): ClockWatch {
  const leaptAt = Math.abs(now - watch.seenAt) > LEAP ? now : watch.leaptAt;
  return leaptAt === null || now - leaptAt >= SETTLING_TIME
    ? { seenAt: now, trustedAt: now, leaptAt: null }
    : { seenAt: now, trustedAt: watch.trustedAt, leaptAt };
}

/** `now`, unless no stop of the server could explain it. */
export function plausibleTime({ seenAt: now, trustedAt }: ClockWatch): number {
  return now - trustedAt > LONGEST_STOP ? trustedAt : now;
}
