import { computed, effect, inject, Injectable, signal } from '@angular/core';
import type { Language } from '#types/accounts/account';
import { setLanguage } from '#types/contract/accounts';
import { Api } from '../api/api';
import { Connectivity } from '../core/connectivity';
import { quietly } from '../core/polling';
import { DeviceStorage } from '../platform/device-storage';
import { Account } from './account';

const KEY = 'language';

/** The interface's language: this device's choice, else the account's, else Vietnamese. */
@Injectable({ providedIn: 'root' })
export class LanguageChoice {
  private readonly storage = inject(DeviceStorage);
  private readonly account = inject(Account);
  private readonly api = inject(Api);
  private readonly online = inject(Connectivity).online;
  private readonly chosen = signal<Language | null>(null);

  readonly current = computed(() => this.chosen() ?? this.account.me()?.language ?? 'vi');

  constructor() {
    effect(() => (document.documentElement.lang = this.current()));
    effect(() => {
      const known = this.account.me()?.language;
      if (known && known !== this.current() && this.online()) void quietly(this.tellServer());
    });
    this.storage.onChangeElsewhere(KEY, () => void this.restore());
  }

  async restore(): Promise<void> {
    this.chosen.set(await this.storage.get<Language>(KEY));
  }

  async choose(language: Language): Promise<void> {
    this.chosen.set(language);
    await this.storage.set(KEY, language);
  }

  /** The server writes this device's pushes and downloads in it. */
  private async tellServer(): Promise<void> {
    await this.api.call(setLanguage, { body: { language: this.current() } });
    await this.account.refresh();
  }
}
