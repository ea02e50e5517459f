import { computed, inject, Injectable } from '@angular/core';
import { applyCommands, type Visit } from '#lib/agenda/visits';
import { groupBy } from '#lib/collections';
import { HOUR } from '#lib/time/vietnam-time';
import type { Customer } from '#types/customer';
import { Clock } from '../clock';
import { Sync } from './sync';

/** `failed`: never fetched, and the server cannot be reached. `locked`: offline for too long. */
export type AgendaState = 'loading' | 'ready' | 'failed' | 'locked';

/** What a nurse's screens read: the last agenda with her commands on top. It never waits. */
@Injectable({ providedIn: 'root' })
export class AgendaStore {
  private readonly sync = inject(Sync);
  private readonly clock = inject(Clock);
  private readonly hour = computed(() => Math.floor(this.clock.now() / HOUR) * HOUR);
  private readonly commands = computed(() => this.sync.state()?.commands ?? []);
  private readonly snapshot = computed(() => this.sync.state()?.agenda ?? null);
  private readonly agenda = computed(() => (this.sync.state()?.locked ? null : this.snapshot()));
  private readonly view = computed(() => {
    const agenda = this.agenda();
    return agenda
      ? applyCommands(agenda, this.commands(), this.hour())
      : { visits: [], customers: [] };
  });
  private readonly visitsById = computed(() => byId(this.view().visits));
  private readonly customersById = computed(() => byId(this.view().customers));
  private readonly visitsByCustomer = computed(() =>
    groupBy(this.view().visits, (visit) => visit.customerId),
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
  /** Her own, earliest first. */
  readonly visits = computed(() => {
    const nurseId = this.profile()?.userId;
    return this.view().visits.filter((visit) => visit.nurseId === nurseId);
  });
  readonly customers = computed(() => this.view().customers);
  readonly alerts = computed(() => this.agenda()?.alerts ?? []);
  readonly leave = computed(() => this.snapshot()?.leave ?? []);
  readonly taken = computed(() => this.agenda()?.taken ?? []);

  visit(id: string): Visit | undefined {
    return this.visitsById().get(id);
  }

  customer(id: string): Customer | undefined {
    return this.customersById().get(id);
  }

  /** The family's visits, whoever their nurse, earliest first. */
  visitsOf(customerId: string): Visit[] {
    return this.visitsByCustomer().get(customerId) ?? [];
  }

  /** Sends what waits, then fetches. It never rejects. */
  refresh(): Promise<void> {
    return this.sync.run();
  }
}

function byId<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}
