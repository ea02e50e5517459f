import { Refusal } from './refusal';

const RETRY_AFTER_SECONDS = 5;

export function tooBusy(): Refusal {
  return new Refusal('too_many_requests', { retryAfterSeconds: RETRY_AFTER_SECONDS });
}

interface LaneLimits {
  atOnce: number;
  waitingPerCaller?: number;
  waitingInAll?: number;
}

/** Lets a few pieces of costly work run at once. Callers take turns, so a crowd delays only itself. */
export class Lane {
  /** In the order of their turns. */
  private readonly queues = new Map<string, (() => void)[]>();
  private running = 0;
  private waiting = 0;

  constructor(private readonly limits: LaneLimits) {}

  async run<Result>(caller: string, work: () => Promise<Result>): Promise<Result> {
    if (this.running < this.limits.atOnce) this.running++;
    else await this.turnOf(caller);
    try {
      return await work();
    } finally {
      // Through the event loop, where other requests get their turn.
      setImmediate(() => this.handOver());
    }
  }

  private turnOf(caller: string): Promise<void> {
    const { waitingPerCaller = Infinity, waitingInAll = Infinity } = this.limits;
    const queue = this.queues.get(caller) ?? [];
    if (queue.length >= waitingPerCaller || this.waiting >= waitingInAll) throw tooBusy();
    this.queues.set(caller, queue);
    this.waiting++;
    return new Promise((resolve) => queue.push(resolve));
  }

  private handOver(): void {
    const [next] = this.queues;
    if (!next) return void this.running--;
    const [caller, queue] = next;
    this.queues.delete(caller);
    this.waiting--;
    queue.shift()?.();
    if (queue.length > 0) this.queues.set(caller, queue);
  }
}
