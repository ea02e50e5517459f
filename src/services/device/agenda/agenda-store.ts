import { computed, inject, Injectable } from '@angular/core';
import type { Customer } from '#types/customers/customer';
import { type AgendaSession, applyEntries } from '#lib/agenda/view';
import { groupBy } from '#lib/core/collections';
import { HOUR } from '#lib/time/vietnam-time';
import { Clock } from '../core/clock';
import { Sync } from './sync';

/** `failed`: never fetched, and the server cannot be reached. `locked`: offline for too long. */
export type AgendaState = 'loading' | 'ready' | 'failed' | 'locked';

/** What a nurse's screens read: the last agenda with her entries on top. It never waits. */
@Injectable({ providedIn: 'root' })
export class AgendaStore {
  private readonly sync = inject(Sync);
  private readonly clock = inject(Clock);
  private readonly hour = computed(() => Math.floor(this.clock.now() / HOUR) * HOUR);
  private readonly entries = computed(() => this.sync.state()?.entries ?? []);
  private readonly snapshot = computed(() => this.sync.state()?.agenda ?? null);
  private readonly agenda = computed(() => (this.sync.state()?.locked ? null : this.snapshot()));
  private readonly view = computed(() => {
    const agenda = this.agenda();
    return agenda
      ? applyEntries(agenda, this.entries(), this.hour())
      : { sessions: [], customers: [] };
  });
  private readonly sessionsById = computed(() => byId(this.view().sessions));
  private readonly customersById = computed(() => byId(this.view().customers));
  private readonly sessionsByCustomer = computed(() =>
    groupBy(this.view().sessions, (session) => session.customerId),
  );

  readonly state = computed<AgendaState>(() => {
    if (this.sync.state()?.locked) return 'locked';
    if (this.agenda()) return 'ready';
    return this.sync.failure() ? 'failed' : 'loading';
  });
  /** When the server last confirmed the agenda. */
  readonly checkedAt = computed(() => this.sync.state()?.checkedAt ?? null);
  readonly window = computed(() => this.agenda()?.window ?? null);
  readonly profile = computed(() => this.snapshot()?.profile ?? null);
  /** The signed-in nurse's own, earliest first. */
  readonly sessions = computed(() => {
    const nurseId = this.profile()?.userId;
    return this.view().sessions.filter((session) => session.nurseId === nurseId);
  });
  readonly customers = computed(() => this.view().customers);
  readonly checksLocation = computed(() => this.snapshot()?.checkLocation ?? false);
  readonly alerts = computed(() => this.agenda()?.alerts ?? []);
  readonly leave = computed(() => this.snapshot()?.leave ?? []);
  readonly taken = computed(() => this.agenda()?.taken ?? []);
  readonly former = computed(() => this.agenda()?.former ?? []);

  session(id: string): AgendaSession | undefined {
    return this.sessionsById().get(id);
  }

  customer(id: string): Customer | undefined {
    return this.customersById().get(id);
  }

  /** The family's visits, whoever their nurse, earliest first. */
  sessionsOf(customerId: string): AgendaSession[] {
    return this.sessionsByCustomer().get(customerId) ?? [];
  }

  /** Sends what waits, then fetches. It never rejects. */
  refresh(): Promise<void> {
    return this.sync.run();
  }
}

function byId<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}
