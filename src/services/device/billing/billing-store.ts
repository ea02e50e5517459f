import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import type { BillingSettings } from '#types/billing/price';
import { getBillingSettings } from '#types/contract/billing';
import { MINUTE } from '#lib/time/vietnam-time';
import { Account } from '../accounts/account';
import { Api } from '../api/api';
import { poll, quietly } from '../core/polling';

/** The price list and the bank account, for the desk. Screens ask it whether to mention money. */
@Injectable({ providedIn: 'root' })
export class BillingStore {
  private readonly api = inject(Api);
  private readonly account = inject(Account);
  private readonly state = signal<BillingSettings | null>(null);
  private readonly atTheDesk = computed(() => this.account.me()?.role === 'coordinator');

  readonly settings = this.state.asReadonly();
  readonly inUse = computed(() => this.state()?.inUse ?? false);

  constructor() {
    effect(() => {
      if (this.atTheDesk()) void quietly(untracked(() => this.refresh()));
      else this.state.set(null);
    });
    poll(async () => this.atTheDesk() && this.refresh(), { everyMs: 5 * MINUTE });
  }

  async refresh(): Promise<BillingSettings> {
    const settings = await this.api.call(getBillingSettings);
    this.state.set(settings);
    return settings;
  }
}
