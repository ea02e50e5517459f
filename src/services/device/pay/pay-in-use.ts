import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import { listPayRates } from '#types/contract/pay';
import { Account } from '../accounts/account';
import { Api } from '../api/api';
import { poll, quietly } from '../core/polling';

/** Whether an owner's company has any rate, which is when Pay joins her menu. */
@Injectable({ providedIn: 'root' })
export class PayInUse {
  private readonly api = inject(Api);
  private readonly me = inject(Account).me;
  private readonly isOwner = computed(() => this.me()?.owner === true);
  private readonly hasRates = signal(false);

  readonly value = computed(() => this.isOwner() && this.hasRates());

  constructor() {
    effect(() => {
      if (this.isOwner()) void untracked(() => quietly(this.refresh()));
    });
    poll(() => this.refresh());
  }

  async refresh(): Promise<void> {
    if (!this.isOwner()) return;
    const { items } = await this.api.call(listPayRates, { query: { limit: 1 } });
    this.hasRates.set(items.length > 0);
  }
}
