import { EnvironmentInjector, inject } from '@angular/core';

const AFTER_FIRST_SCREEN_MS = 2_000;

/**
 * Loads the screens that must work with no signal, while there is one. The service worker has them
 * too, but not yet on a first visit, and never over plain HTTP. `OwnPay` then keeps her payslip's copy.
 */
export function preloadOfflineScreens(): void {
  const injector = inject(EnvironmentInjector);
  setTimeout(() => {
    // A browser remembers a failed import, and would refuse that screen until the next reload.
    if (!navigator.onLine) return;
    void Promise.allSettled([
      import('../sessions/session.routes'),
      import('../customers/customer.routes'),
      import('../offers/offers-page'),
      import('../nurses/profile.routes'),
      import('../leave/leave-page'),
      import('../work/work-page'),
      import('../requests/requests-page'),
      import('../pay/pay-page'),
      import('#services/device/pay/own-pay').then(({ OwnPay }) => injector.get(OwnPay)),
      import('./sync-page'),
      import('#interfaces/app/ui/overlays/confirm-dialog'),
    ]);
  }, AFTER_FIRST_SCREEN_MS);
}
