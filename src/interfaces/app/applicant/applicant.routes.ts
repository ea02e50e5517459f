import type { Routes } from '@angular/router';
import { FormPage } from './form/form-page';
import { StatusPage } from './status/status-page';

export default [
  { path: '', pathMatch: 'full', redirectTo: 'status' },
  { path: 'status', component: StatusPage },
  { path: 'form', component: FormPage },
] satisfies Routes;
