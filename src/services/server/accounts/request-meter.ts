import { LRUCache } from 'lru-cache';
import { limits } from '#shared/limits';
import { CLOCK_SKEW } from '#lib/time/clock-leaps';
import { MINUTE } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { addToCounter, type Count, refuseIfOver } from '../core/counters';
import { writeInPassing } from '../database/maintenance';

/** Requests that a process counts by itself before it tells the others. */
const BATCH = 100;

type Tally = Count & { unshared: number };

/**
 * Holds each account to its requests a minute. Ordinary use never fills a batch and so writes
 * nothing; in return, each further process can let one batch more through.
 */
export class RequestMeter {
  private readonly counts = new LRUCache<string, Tally>({ max: 20_000 });

  async count(work: Work, userId: string): Promise<void> {
    const seen = this.countOf(work, userId);
    seen.count++;
    refuseIfOver(limits.requestsPerMinute, seen, work.now);
    if (++seen.unshared < BATCH) return;

    seen.unshared = 0;
    await writeInPassing(work.db, async (db) => {
      const shared = await addToCounter({ ...work, db }, `requests:${userId}`, 1, BATCH);
      seen.count = shared.count + seen.unshared;
      seen.resetAt = shared.resetAt;
    });
  }

  private countOf(work: Work, userId: string): Tally {
    let seen = this.counts.get(userId);
    if (!seen || seen.resetAt <= work.now || seen.resetAt > work.now + MINUTE + CLOCK_SKEW) {
      seen = { count: 0, unshared: 0, resetAt: work.now + MINUTE };
      this.counts.set(userId, seen);
    }
    return seen;
  }
}
