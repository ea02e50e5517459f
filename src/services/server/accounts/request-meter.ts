import { LRUCache } from 'lru-cache';
import { limits } from '#shared/limits';
import { MINUTE } from '#lib/time/vietnam-time';
import type { Work } from '../core/context';
import { addToCounter, type Count, refuseIfOver } from '../core/counters';

/** Requests that a process counts by itself before it tells the others. */
const BATCH = 100;

/**
 * Holds each account to its requests a minute. Ordinary use never fills a batch and so writes
 * nothing; in return, each further process can let one batch more through.
 */
export class RequestMeter {
  private readonly counts = new LRUCache<string, Count & { unshared: number }>({ max: 20_000 });

  async count(work: Work, userId: string): Promise<void> {
    let seen = this.counts.get(userId);
    if (!seen || seen.resetAt <= work.now) {
      seen = { count: 0, unshared: 0, resetAt: work.now + MINUTE };
      this.counts.set(userId, seen);
    }
    seen.count++;
    refuseIfOver(limits.requestsPerMinute, seen, work.now);
    if (++seen.unshared < BATCH) return;

    seen.unshared = 0;
    const shared = await addToCounter(work, `requests:${userId}`, 1, BATCH);
    seen.count = shared.count + seen.unshared;
    seen.resetAt = shared.resetAt;
  }
}
