import {
  APP_BOOTSTRAP_LISTENER,
  inject,
  Injector,
  type Provider,
  runInInjectionContext,
} from '@angular/core';

/** The device's own parts, such as notifications. They start once the account is restored. */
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
  const { startTheRest } = await import('./after-first-screen');
  runInInjectionContext(injector, startTheRest);
}
