import { inject, Injectable, signal } from '@angular/core';
import { App, type RestoredListenerEvent } from '@capacitor/app';
import type { Photo } from '@capacitor/camera';
import { jpegFromBase64 } from './base64';
import { DeviceStorage } from './device-storage';

/** Under `cache.`, so that a shot never reaches the next person who signs in. */
const KEY = 'cache.cameraOpenedAt';

/** A photo whose camera outlived the app: a phone that is short of memory closes what is behind. */
@Injectable({ providedIn: 'root' })
export class InterruptedShot {
  private readonly storage = inject(DeviceStorage);

  /** Waits for the photo field of the screen at `address`, which clears it. */
  readonly recovered = signal<{ address: string; file: Blob } | null>(null);

  /** Before the camera opens. A full phone does without. */
  async expectAt(address: string): Promise<void> {
    await this.storage.set(KEY, address).catch(() => undefined);
  }

  /** Calls back with the screen that the user had left, also if she took no photo. */
  onRestart(reopen: (address: string) => unknown): void {
    // The plugin keeps the event until someone listens.
    void App.addListener('appRestoredResult', (result) => void this.recover(result, reopen));
  }

  private async recover(
    { pluginId, data }: RestoredListenerEvent,
    reopen: (address: string) => unknown,
  ): Promise<void> {
    const address = pluginId === 'Camera' && (await this.storage.get<string>(KEY));
    if (!address) return;
    const photo = (data as Partial<Photo> | undefined)?.base64String;
    if (photo) this.recovered.set({ address, file: jpegFromBase64(photo) });
    reopen(address);
  }
}
