import type { Routes } from '@angular/router';
import { ProfileFormPage } from './profile-form-page';
import { ProfilePage } from './profile-page';

export default [
  { path: '', component: ProfilePage },
  { path: 'edit', component: ProfileFormPage },
] satisfies Routes;
