import {
  type ApplicationConfig,
  inject,
  provideAppInitializer,
  provideBrowserGlobalErrorListeners,
  provideEnvironmentInitializer,
} from '@angular/core';
import { provideRouter, withComponentInputBinding } from '@angular/router';
import { Account } from '#services/device/accounts/account';
import { LanguageChoice } from '#services/device/accounts/language-choice';
import { Sync } from '#services/device/agenda/sync';
import { CompanyStore } from '#services/device/company/company-store';
import { Clock } from '#services/device/core/clock';
import { routes } from './app.routes';
import { provideIonic } from './start/ionic';
import { providePhoneApp } from './start/phone-app';
import { provideWebApp } from './start/web-app';

/** Reads only the device, so the app opens without waiting for the network. */
function restoreDevice(): Promise<unknown> {
  const stores = [inject(Clock), inject(LanguageChoice), inject(Account), inject(CompanyStore)];
  return Promise.all(stores.map((store) => store.restore()));
}

export const appConfig: ApplicationConfig = {
  providers: [
    provideBrowserGlobalErrorListeners(),
    provideIonic(),
    provideRouter(routes, withComponentInputBinding()),
    provideAppInitializer(restoreDevice),
    // A nurse's agenda is read while the router works, so that her first frame already shows it.
    provideEnvironmentInitializer(() => inject(Sync)),
    provideWebApp(),
    providePhoneApp(),
  ],
};
