import { inject, Injectable } from '@angular/core';
import { getMyMonth } from '#types/contract/work';
import type { NurseMonth } from '#types/work/work-summary';
import { Account } from '../accounts/account';
import { Api } from '../api/api';
import { ApiFailure } from '../api/api-failure';
import { Clock } from '../core/clock';
import { DeviceStorage } from '../platform/device-storage';

export interface OwnMonth extends NurseMonth {
  /** When the server gave it, if this is the phone's copy. */
  savedAt?: number;
}

/** A nurse's month from the server or, without a signal, as she last saw it. */
@Injectable({ providedIn: 'root' })
export class OwnWork {
  private readonly api = inject(Api);
  private readonly account = inject(Account);
  private readonly clock = inject(Clock);
  private readonly storage = inject(DeviceStorage);

  async load(month: string): Promise<OwnMonth> {
    const key = `cache.work.${this.account.id()}`;
    try {
      const work = await this.api.call(getMyMonth, { query: { month } });
      // A full phone only does without the copy.
      await this.storage.set(key, { ...work, savedAt: this.clock.time() }).catch(() => undefined);
      return work;
    } catch (error) {
      const isUnreachable = error instanceof ApiFailure && error.kind !== 'refused';
      const saved = isUnreachable ? await this.storage.get<OwnMonth>(key) : null;
      if (saved?.month !== month) throw error;
      return saved;
    }
  }
}
