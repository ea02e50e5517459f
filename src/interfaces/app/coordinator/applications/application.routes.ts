import type { Routes } from '@angular/router';
import { ApplicationPage } from './application-page';
import { ApplicationsPage } from './applications-page';

export default [
  { path: '', component: ApplicationsPage },
  { path: ':id', component: ApplicationPage },
] satisfies Routes;
