import { Injectable } from '@angular/core';
import { Network as NetworkPlugin } from '@capacitor/network';

@Injectable({ providedIn: 'root' })
export class Network {
  /** Tells whether the device has a link, now and at each change. A link may lead nowhere. */
  watch(listener: (connected: boolean) => void): void {
    void NetworkPlugin.getStatus().then(({ connected }) => connected || listener(false));
    void NetworkPlugin.addListener('networkStatusChange', ({ connected }) => listener(connected));
  }
}
