import { inject } from '@angular/core';
import { Leftovers } from '#services/device/outbox/leftovers';
import { InterruptedShot } from '#services/device/platform/interrupted-shot';
import { fitPhoneChrome } from '#services/device/platform/phone-chrome';
import { showToasts } from '../ui/overlays/show-toasts';
import { Navigation } from '../ui/page/navigation';
import { startNotifications } from '../ui/push/start-notifications';

/** All that runs for as long as the app does, but that its first screen need not wait for. */
export function startTheRest(): void {
  const navigation = inject(Navigation);
  showToasts();
  fitPhoneChrome();
  startNotifications();
  inject(InterruptedShot).onRestart((address) => navigation.forward(address));
  void inject(Leftovers).dropExpired();
}
