import { Injectable } from '@angular/core';
import { Capacitor } from '@capacitor/core';

type Plugin = typeof import('@capacitor/haptics');

/** What the hand feels, for a nurse who cannot look at her phone. Browsers stay still. */
@Injectable({ providedIn: 'root' })
export class Haptics {
  /** Something has begun. */
  tap(): void {
    this.play(({ Haptics, ImpactStyle }) => Haptics.impact({ style: ImpactStyle.Medium }));
  }

  success(): void {
    this.play(({ Haptics, NotificationType }) =>
      Haptics.notification({ type: NotificationType.Success }),
    );
  }

  warning(): void {
    this.play(({ Haptics, NotificationType }) =>
      Haptics.notification({ type: NotificationType.Warning }),
    );
  }

  /** A phone that cannot vibrate must not fail the action. */
  private play(effect: (plugin: Plugin) => Promise<void>): void {
    if (Capacitor.isNativePlatform()) import('@capacitor/haptics').then(effect).catch(console.warn);
  }
}
