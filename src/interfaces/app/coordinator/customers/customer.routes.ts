import type { Routes } from '@angular/router';
import { CustomerListPage } from './customer-list-page';

const loadForm = (): Promise<typeof import('./form/customer-form-page').CustomerFormPage> =>
  import('./form/customer-form-page').then((module) => module.CustomerFormPage);

export default [
  { path: '', component: CustomerListPage },
  { path: 'new', loadComponent: loadForm },
  {
    path: ':id',
    loadComponent: () => import('./page/customer-page').then((module) => module.CustomerPage),
  },
  { path: ':id/edit', loadComponent: loadForm },
] satisfies Routes;
