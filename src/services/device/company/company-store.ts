import { computed, inject, Injectable, signal } from '@angular/core';
import type { Company } from '#types/company/company';
import { getCompany } from '#types/contract/company';
import { HOUR } from '#lib/time/vietnam-time';
import { Api } from '../api/api';
import { poll, quietly } from '../core/polling';
import { DeviceStorage } from '../platform/device-storage';

const KEY = 'company';

/** The company's name, phone and provinces, kept on the device so the office can always be called. */
@Injectable({ providedIn: 'root' })
export class CompanyStore {
  private readonly api = inject(Api);
  private readonly storage = inject(DeviceStorage);
  private readonly state = signal<Company | null>(null);

  /** Null until the server has been reached once. */
  readonly company = this.state.asReadonly();
  readonly officePhone = computed(() => this.state()?.officePhone ?? '');

  constructor() {
    poll(() => this.refresh(), { everyMs: HOUR });
  }

  async restore(): Promise<void> {
    this.state.set(await this.storage.get<Company>(KEY));
    void quietly(this.refresh());
  }

  async refresh(): Promise<Company> {
    const company = await this.api.call(getCompany);
    await this.set(company);
    return company;
  }

  async set(company: Company): Promise<void> {
    this.state.set(company);
    await this.storage.set(KEY, company);
  }
}
