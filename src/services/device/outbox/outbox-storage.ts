import { inject, InjectionToken } from '@angular/core';
import { DeviceStorage } from '../platform/device-storage';
import { EntryFiles } from '../platform/entry-files';
import { ConfirmedStore } from './confirmed-store';
import type { KeyValueStore } from './phone';

/** The device's storage, with a save that fails if it is not kept. Whatever touches entries uses it. */
export const OUTBOX_STORAGE = new InjectionToken<KeyValueStore>('OUTBOX_STORAGE', {
  factory() {
    const storage = inject(DeviceStorage);
    return EntryFiles.areNeeded ? new ConfirmedStore(storage, new EntryFiles()) : storage;
  },
});
