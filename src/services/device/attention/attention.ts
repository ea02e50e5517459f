import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import type { AlertItem, AttentionPage } from '#types/attention/attention';
import { listAttention } from '#types/contract/attention';
import { limits } from '#shared/limits';
import { Account } from '../accounts/account';
import { Api } from '../api/api';
import type { Tagged } from '../api/api-client';
import { ApiFailure } from '../api/api-failure';
import { poll } from '../core/polling';

const POLL_MS = 5_000;
/** A request that has hung for this long is as good as failed. */
const PATIENCE_MS = 15_000;
const PAGE_SIZE = 20;

/** What needs a coordinator, kept fresh on every screen for as long as one is signed in. */
@Injectable({ providedIn: 'root' })
export class Attention {
  private readonly api = inject(Api);
  private readonly me = inject(Account).me;
  private readonly coordinatorId = computed(() =>
    this.me()?.role === 'coordinator' ? this.me()?.id : undefined,
  );
  private readonly answer = signal<Tagged<AttentionPage> | undefined>(undefined);
  private readonly busy = signal(false);
  private readonly error = signal<unknown>(undefined);
  private readonly overdue = signal(false);
  private overdueTimer?: ReturnType<typeof setTimeout>;
  private limit = PAGE_SIZE;
  private latest = 0;

  /** Undefined until the first answer. */
  readonly value = computed(() => this.answer()?.value);
  readonly loading = this.busy.asReadonly();
  readonly failure = this.error.asReadonly();
  /** The server is failing or silent, so an alert would not get here. */
  readonly cutOff = computed(() => this.error() !== undefined || this.overdue());
  readonly items = computed(() => this.value()?.items ?? []);
  readonly urgentAlerts = computed(() =>
    this.items().filter((item): item is AlertItem => item.kind === 'urgent_alert'),
  );
  readonly hasMore = computed(
    () => Boolean(this.value()?.nextCursor) && this.items().length < limits.pageSize.max,
  );

  constructor() {
    poll(() => this.reload(), { everyMs: POLL_MS });
    effect((onCleanup) => {
      this.answer.set(undefined);
      this.error.set(undefined);
      this.limit = PAGE_SIZE;
      if (!this.coordinatorId()) return;
      void untracked(() => this.reload());
      const heartbeat = this.pollWhileHidden();
      onCleanup(() => heartbeat.terminate());
    });
  }

  /** The latest request wins. It never rejects: see `failure`. */
  async reload(): Promise<void> {
    const asker = this.coordinatorId();
    if (!asker) return;
    const request = ++this.latest;
    const isCurrent = (): boolean => request === this.latest && asker === this.coordinatorId();
    this.busy.set(true);
    this.overdueTimer ??= setTimeout(() => this.overdue.set(true), PATIENCE_MS);
    try {
      const query = { limit: this.limit };
      const changed = await this.api.callIfChanged(listAttention, this.answer()?.etag, { query });
      if (!isCurrent()) return;
      if (changed) this.answer.set(changed);
      this.error.set(undefined);
    } catch (error) {
      if (!(error instanceof ApiFailure)) reportError(error);
      if (isCurrent()) this.error.set(error);
    } finally {
      if (request === this.latest) this.settle();
    }
  }

  async showMore(): Promise<void> {
    this.limit = Math.min(this.limit * 2, limits.pageSize.max);
    await this.reload();
  }

  private settle(): void {
    clearTimeout(this.overdueTimer);
    this.overdueTimer = undefined;
    this.overdue.set(false);
    this.busy.set(false);
  }

  private pollWhileHidden(): Worker {
    const heartbeat = new Worker(new URL('./heartbeat.worker', import.meta.url));
    heartbeat.onmessage = () => {
      if (document.hidden && !this.busy()) void this.reload();
    };
    heartbeat.postMessage(POLL_MS);
    return heartbeat;
  }
}
