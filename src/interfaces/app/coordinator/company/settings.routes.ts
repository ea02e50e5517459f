import type { Routes } from '@angular/router';
import { CompanyPage } from './company-page';
import { SettingsPage } from './settings-page';

export default [
  { path: '', pathMatch: 'full', component: SettingsPage },
  { path: 'company', component: CompanyPage },
] satisfies Routes;
