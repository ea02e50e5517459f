import { Injectable } from '@angular/core';
import { Capacitor, registerPlugin } from '@capacitor/core';

export type SettingsPage = 'permissions' | 'notifications';

/** The app's own plugin: AppSettingsPlugin.java in `android/`. */
const AndroidSettings = registerPlugin<{
  open(options: { page: SettingsPage }): Promise<void>;
}>('AppSettings');

/** The phone's settings for this app, where a refused permission can be given after all. */
@Injectable({ providedIn: 'root' })
export class AppSettings {
  /** No page may open a browser's site settings. */
  readonly canOpen = Capacitor.isNativePlatform();

  async open(page: SettingsPage): Promise<void> {
    if (Capacitor.getPlatform() === 'android') await AndroidSettings.open({ page });
    // Capacitor hands an address that is not the app's to the system.
    else location.assign('app-settings:');
  }
}
