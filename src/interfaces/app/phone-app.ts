import {
  APP_BOOTSTRAP_LISTENER,
  inject,
  Injector,
  type Provider,
  runInInjectionContext,
} from '@angular/core';

/** Notifications, the status bar and the keyboard. They start once the account is restored. */
export function providePhoneApp(): Provider {
  return {
    provide: APP_BOOTSTRAP_LISTENER,
    multi: true,
    useFactory() {
      const injector = inject(Injector);
      return () => void start(injector);
    },
  };
}

/** Lazily, so that the first screen does not wait for their code. */
async function start(injector: Injector): Promise<void> {
  const [{ fitPhoneChrome }, { startNotifications }] = await Promise.all([
    import('#services/device/platform/phone-chrome'),
    import('./ui/notifications/start-notifications'),
  ]);
  fitPhoneChrome();
  runInInjectionContext(injector, startNotifications);
}
