import { computed, inject, Injectable } from '@angular/core';
import type { Session } from '#types/sessions/session';
import { withCashEntries } from '#lib/billing/own-cash';
import { Sync } from '../agenda/sync';

/** What a nurse is asked to collect and the cash that she holds, with or without a signal. */
@Injectable({ providedIn: 'root' })
export class DoorCash {
  private readonly sync = inject(Sync);

  readonly value = computed(() => {
    const state = this.sync.state();
    return withCashEntries(state?.agenda?.cash, state?.entries ?? []);
  });

  /** Resolves once the phone has it. */
  async receive(session: Session, amount: number): Promise<void> {
    await (await this.sync.replica()).save(session, { kind: 'cash', amount });
    void this.sync.run();
  }
}
