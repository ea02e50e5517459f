import {
  inject,
  provideAppInitializer,
  provideBrowserGlobalErrorListeners,
  type ApplicationConfig,
} from '@angular/core';
import { provideRouter, RouteReuseStrategy, withComponentInputBinding } from '@angular/router';
import { IonicRouteStrategy } from '@ionic/angular/ionic-route-strategy';
import { provideIonicAngular } from '@ionic/angular/provide';
import { Account } from '#services/device/account/account';
import { LanguageChoice } from '#services/device/account/language-choice';
import { Clock } from '#services/device/clock';
import { CompanyStore } from '#services/device/company-store';
import { routes } from './app.routes';
import { provideWebApp } from './web-app';

/** Reads only the device, so the app opens without waiting for the network. */
function restoreDevice(): Promise<unknown> {
  const stores = [inject(Clock), inject(LanguageChoice), inject(Account), inject(CompanyStore)];
  return Promise.all(stores.map((store) => store.restore()));
}

export const appConfig: ApplicationConfig = {
  providers: [
    provideBrowserGlobalErrorListeners(),
    provideIonicAngular({ animated: !matchMedia('(prefers-reduced-motion: reduce)').matches }),
    { provide: RouteReuseStrategy, useClass: IonicRouteStrategy },
    provideRouter(routes, withComponentInputBinding()),
    provideAppInitializer(restoreDevice),
    provideWebApp(),
  ],
};
