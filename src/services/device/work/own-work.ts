import { inject, Injectable } from '@angular/core';
import { getMyMonth } from '#types/contract/work';
import type { NurseMonth } from '#types/work/work-summary';
import { Account } from '../accounts/account';
import { Api } from '../api/api';
import { Clock } from '../core/clock';
import { DeviceStorage } from '../platform/device-storage';

export interface OwnMonth extends NurseMonth {
  /** When the server gave it, if this is the phone's copy. */
  savedAt?: number;
}

/** A nurse's month from the server, and the copy of the one that she saw last. */
@Injectable({ providedIn: 'root' })
export class OwnWork {
  private readonly api = inject(Api);
  private readonly account = inject(Account);
  private readonly clock = inject(Clock);
  private readonly storage = inject(DeviceStorage);

  async saved(month: string): Promise<OwnMonth | undefined> {
    const saved = await this.storage.get<OwnMonth>(this.key());
    return saved?.month === month ? saved : undefined;
  }

  async load(month: string): Promise<OwnMonth> {
    const key = this.key();
    const work = await this.api.call(getMyMonth, { query: { month } });
    // A full phone only does without the copy.
    await this.storage.set(key, { ...work, savedAt: this.clock.time() }).catch(() => undefined);
    return work;
  }

  private key(): string {
    return `cache.work.${this.account.id()}`;
  }
}
