import type { Routes } from '@angular/router';
import { FormPage } from './applications/form-page';
import { StatusPage } from './applications/status-page';

export default [
  { path: '', pathMatch: 'full', redirectTo: 'status' },
  { path: 'status', component: StatusPage },
  { path: 'form', component: FormPage },
] satisfies Routes;
