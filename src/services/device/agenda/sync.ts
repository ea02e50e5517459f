import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import { Subscription, timer } from 'rxjs';
import { hasUnsentWork } from '#lib/outbox/entries';
import { retryDelay } from '#lib/outbox/retry';
import { Account } from '../accounts/account';
import { Api } from '../api/api';
import { ApiFailure } from '../api/api-failure';
import { Clock } from '../core/clock';
import { poll, quietly, USUAL_POLL_MS } from '../core/polling';
import { OUTBOX_PREFIX } from '../outbox/entry-log';
import { OUTBOX_STORAGE } from '../outbox/outbox-storage';
import type { Phone } from '../outbox/phone';
import { DeviceStorage } from '../platform/device-storage';
import { QueuedFiles } from '../platform/queued-files';
import { Replica, type ReplicaState } from './replica';
import { SNAPSHOT_PREFIX } from './snapshot-cache';

const PAUSE_MS = 1_000;

/** Keeps a replica for the nurse who is signed in, and decides when it talks to the server. */
@Injectable({ providedIn: 'root' })
export class Sync {
  private readonly account = inject(Account);
  private readonly clock = inject(Clock);
  private readonly storage = inject(DeviceStorage);
  private readonly phone: Phone = {
    api: inject(Api),
    storage: inject(OUTBOX_STORAGE),
    files: inject(QueuedFiles),
    now: () => this.clock.time(),
    clockWrong: () => this.clock.isWrongNow(),
    // Plain HTTP has no Web Locks. Two tabs may then both send an entry, which its key absorbs.
    exclusively: async (name, task) =>
      'locks' in navigator ? await navigator.locks.request(name, task) : task(),
  };
  private readonly latest = signal<ReplicaState | null>(null);
  private readonly runs = signal(0);
  private readonly lastFailure = signal<ApiFailure | null>(null);
  private current: Promise<Replica> | null = null;
  /** Where reads get through and uploads do not, each read would count as a reconnection. */
  private pause: Promise<unknown> = Promise.resolve();
  private failuresInARow = 0;
  private retry = Subscription.EMPTY;

  /** Null until the store has been read. */
  readonly state = this.latest.asReadonly();
  readonly busy = computed(() => this.runs() > 0);
  /** What stopped the last attempt. */
  readonly failure = this.lastFailure.asReadonly();

  constructor() {
    const nurse = computed(
      () => {
        const [me, token] = [this.account.me(), this.account.token()];
        return me?.role === 'nurse' && token ? { id: me.id, token, active: me.active } : null;
      },
      { equal: (a, b) => a?.token === b?.token && a?.active === b?.active },
    );
    effect(() => {
      const author = nurse();
      untracked(() => this.open(author));
    });
    // The agenda is often the first to hear of a deactivation.
    const active = computed(() => this.latest()?.agenda?.profile.active);
    effect(() => {
      if (active() === false) void quietly(this.account.refresh());
    });
    // At once, not at the effect's next run: the cache is being cleared.
    this.account.onAccessEnded(() => this.close());
    poll(() => this.pause.then(() => this.run()), { everyMs: USUAL_POLL_MS });
    for (const prefix of [OUTBOX_PREFIX, SNAPSHOT_PREFIX])
      this.storage.onChangeElsewhere(prefix, () => void this.current?.then((one) => one.load()));
  }

  private close = (): void => undefined;

  replica(): Promise<Replica> {
    return this.current ?? Promise.reject(new Error('No nurse is signed in.'));
  }

  /** Sends what waits and fetches the agenda; photos follow by themselves. It never rejects. */
  async run(): Promise<void> {
    const replica = await this.current;
    if (!replica) return;
    const synced = await this.attempt(replica.sync);
    if (synced || untracked(this.failure)?.code === 'internal')
      void this.sendPhotos(replica, synced);
  }

  private async sendPhotos(replica: Replica, synced: boolean): Promise<void> {
    const due = replica.state.entries.some(({ photo }) => photo?.stage === 'waiting');
    const sent = !due || (await this.attempt(() => replica.sendPhotos().then(replica.sync)));
    if (!synced || !sent) return;
    this.failuresInARow = 0;
    this.lastFailure.set(null);
  }

  private async attempt(exchange: () => Promise<void>): Promise<boolean> {
    this.runs.update((runs) => runs + 1);
    try {
      await exchange();
      return true;
    } catch (error) {
      if (!(error instanceof ApiFailure)) reportError(error);
      this.backOff(error instanceof ApiFailure ? error : new ApiFailure('try_later'));
      return false;
    } finally {
      this.runs.update((runs) => runs - 1);
    }
  }

  /** Unlike polling, this goes on in a hidden tab. */
  private backOff(failure: ApiFailure): void {
    this.lastFailure.set(failure);
    this.pause = new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    this.retry.unsubscribe();
    if (!untracked(this.latest)?.entries.some(hasUnsentWork)) return;
    const retryAfterSeconds = failure.problem?.retryAfterSeconds;
    const delay = retryDelay(this.failuresInARow++, Math.random(), retryAfterSeconds);
    this.retry = timer(delay).subscribe(() => void this.run());
  }

  private open(author: { id: string; token: string } | null): void {
    this.close();
    if (!author) return;
    const replica = new Replica(this.phone, author, (state) => this.latest.set(state));
    this.current = replica.load().then(() => replica);
    this.close = () => {
      replica.close();
      this.retry.unsubscribe();
      this.current = null;
      this.latest.set(null);
      this.lastFailure.set(null);
    };
    // Otherwise a browser that is short of space may clear the outbox.
    if ('storage' in navigator) void navigator.storage.persist();
    void this.run();
  }
}
