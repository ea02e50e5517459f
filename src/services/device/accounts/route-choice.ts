import { computed, inject, Injectable, signal } from '@angular/core';
import { DeviceStorage } from '../platform/device-storage';
import { Account } from './account';

const KEY = 'motorbikeRiders';

/** Whether Directions opens the motorbike route for whoever is signed in on this device. */
@Injectable({ providedIn: 'root' })
export class RouteChoice {
  private readonly storage = inject(DeviceStorage);
  private readonly accountId = inject(Account).id;
  private readonly riderIds = signal<string[]>([]);

  readonly byMotorbike = computed(() => this.riderIds().includes(this.accountId() ?? ''));

  constructor() {
    void this.storage.get<string[]>(KEY).then((ids) => this.riderIds.set(ids ?? []));
  }

  async choose(byMotorbike: boolean): Promise<void> {
    const id = this.accountId();
    if (!id) return;
    const others = this.riderIds().filter((riderId) => riderId !== id);
    this.riderIds.set(byMotorbike ? [...others, id] : others);
    await this.storage.set(KEY, this.riderIds());
  }
}
