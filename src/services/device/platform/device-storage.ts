import { Injectable } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { Preferences, type PreferencesPlugin } from '@capacitor/preferences';
import { PreferencesWeb } from '@capacitor/preferences/dist/esm/web.js';

/** The plugin would fetch its web part at the first read, and the whole start would wait for it. */
const preferences: PreferencesPlugin = Capacitor.isNativePlatform()
  ? Preferences
  : new PreferencesWeb();

/**
 * Small JSON values that outlive a restart. A key that starts with `cache.` holds server data,
 * and is removed when the account's access ends.
 */
@Injectable({ providedIn: 'root' })
export class DeviceStorage {
  async get<Value>(key: string): Promise<Value | null> {
    const { value } = await preferences.get({ key });
    return value === null ? null : (JSON.parse(value) as Value);
  }

  async set(key: string, value: unknown): Promise<void> {
    await preferences.set({ key, value: JSON.stringify(value) });
  }

  async remove(key: string): Promise<void> {
    await preferences.remove({ key });
  }

  async keys(prefix: string): Promise<string[]> {
    const { keys } = await preferences.keys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  /** Calls back when another tab of the browser writes a key that starts with `prefix`. */
  onChangeElsewhere(prefix: string, listener: () => void): void {
    addEventListener('storage', ({ key }) => {
      if (key === null || key.startsWith(`CapacitorStorage.${prefix}`)) listener();
    });
  }
}
