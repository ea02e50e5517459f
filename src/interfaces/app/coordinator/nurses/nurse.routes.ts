import type { Routes } from '@angular/router';
import { NurseFormPage } from './nurse-form-page';
import { NursePage } from './nurse-page';
import { RosterPage } from './roster-page';

export default [
  { path: '', pathMatch: 'full', component: RosterPage },
  { path: 'new', component: NurseFormPage },
  { path: ':id', component: NursePage },
  { path: ':id/edit', component: NurseFormPage },
] satisfies Routes;
