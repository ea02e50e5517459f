import { InjectionToken } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import type { Notifier } from './notifier';
import { AndroidNotifier, PhoneNotifier } from './phone-notifier';
import { WebNotifier } from './web-notifier';

export const DEVICE_NOTIFIER = new InjectionToken<Notifier>('Notifier', {
  factory() {
    if (!Capacitor.isNativePlatform()) return new WebNotifier();
    return Capacitor.getPlatform() === 'android' ? new AndroidNotifier() : new PhoneNotifier();
  },
});
