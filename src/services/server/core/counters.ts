import { sql } from 'kysely';
import { CLOCK_SKEW } from '#lib/time/clock-leaps';
import { MINUTE } from '#lib/time/vietnam-time';
import type { Work } from './context';
import { Refusal } from './refusal';

export interface Count {
  count: number;
  resetAt: number;
}

/** Adds to a counter that all processes share, and that starts afresh every `minutes`. */
export function addToCounter(
  { db, now }: Work,
  key: string,
  minutes: number,
  amount = 1,
): Promise<Count> {
  const resetAt = now + minutes * MINUTE;
  // One that ends later than a new one would was started by a clock that was wrong.
  const expired = sql`counters."resetAt" not between ${now + 1} and ${resetAt + CLOCK_SKEW}`;
  return db
    .insertInto('counters')
    .values({ key, count: amount, resetAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`excluded.count + case when ${expired} then 0 else counters.count end`,
        resetAt: sql`case when ${expired} then excluded."resetAt" else counters."resetAt" end`,
      }),
    )
    .returning(['count', 'resetAt'])
    .executeTakeFirstOrThrow();
}

export function refuseIfOver(limit: number, { count, resetAt }: Count, now: number): void {
  if (count > limit)
    throw new Refusal('too_many_requests', {
      retryAfterSeconds: Math.ceil((resetAt - now) / 1000),
    });
}
