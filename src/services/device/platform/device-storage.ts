import { Injectable } from '@angular/core';
import { Preferences } from '@capacitor/preferences';

/**
 * Small JSON values that outlive a restart. A key that starts with `cache.` holds server data,
 * and is removed when the account's access ends.
 */
@Injectable({ providedIn: 'root' })
export class DeviceStorage {
  async get<Value>(key: string): Promise<Value | null> {
    const { value } = await Preferences.get({ key });
    return value === null ? null : (JSON.parse(value) as Value);
  }

  async set(key: string, value: unknown): Promise<void> {
    await Preferences.set({ key, value: JSON.stringify(value) });
  }

  async remove(key: string): Promise<void> {
    await Preferences.remove({ key });
  }

  async keys(prefix: string): Promise<string[]> {
    const { keys } = await Preferences.keys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  /** Calls back when another tab of the browser writes a key that starts with `prefix`. */
  onChangeElsewhere(prefix: string, listener: () => void): void {
    addEventListener('storage', ({ key }) => {
      if (key === null || key.startsWith(`CapacitorStorage.${prefix}`)) listener();
    });
  }
}
