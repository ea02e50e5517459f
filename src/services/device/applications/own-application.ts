import { inject, Injectable } from '@angular/core';
import type { Application } from '#types/applications/application';
import { getMyApplication } from '#types/contract/applications';
import { Account } from '../accounts/account';
import { Api } from '../api/api';
import { ApiFailure } from '../api/api-failure';
import { DeviceStorage } from '../platform/device-storage';

const KEY = 'cache.application';

interface Kept {
  application: Application | null;
}

/** The applicant's own application. A copy stays on the phone, for the way to her interview. */
@Injectable({ providedIn: 'root' })
export class OwnApplication {
  private readonly api = inject(Api);
  private readonly account = inject(Account);
  private readonly storage = inject(DeviceStorage);

  /** Undefined if the phone has no copy. */
  async saved(): Promise<Application | null | undefined> {
    return (await this.storage.get<Kept>(KEY))?.application;
  }

  /** Null if the applicant has not applied. */
  async load(): Promise<Application | null> {
    const token = this.account.token();
    const application = await this.api.call(getMyApplication).catch((error: unknown) => {
      if (error instanceof ApiFailure && error.code === 'not_found') return null;
      throw error;
    });
    if (token !== this.account.token()) return application;
    await this.storage.set(KEY, { application } satisfies Kept);
    // Her contract has made her a nurse, and the account's new role opens the nurse tabs.
    if (application?.status === 'contracted') await this.account.refresh();
    return application;
  }
}
