import type { Routes } from '@angular/router';
import { NamedPackagesPage } from '../packages/named-packages-page';
import { CompanyPage } from './company-page';
import { SettingsPage } from './settings-page';

export default [
  { path: '', pathMatch: 'full', component: SettingsPage },
  { path: 'company', component: CompanyPage },
  {
    path: 'prices',
    loadComponent: async () => (await import('../billing/prices-page')).PricesPage,
  },
  { path: 'packages', component: NamedPackagesPage },
] satisfies Routes;
