import type { Routes } from '@angular/router';
import { allow } from '../ui/account/access';
import scheduleRoutes from './schedule/schedule.routes';
import { NurseShell } from './shell/nurse-shell';

const active = [allow((me) => me?.active === true)];

export default [
  {
    path: '',
    component: NurseShell,
    children: [
      { path: '', pathMatch: 'full', redirectTo: 'schedule' },
      { path: 'schedule', canMatch: active, children: scheduleRoutes },
      { path: 'offers', canMatch: active, loadChildren: () => import('./offers/offer.routes') },
      {
        path: 'customers',
        canMatch: active,
        loadChildren: () => import('./customers/customer.routes'),
      },
      // Open to a nurse deactivated in mid-visit: she can still finish, and it goes for review.
      { path: 'sessions', loadChildren: () => import('./sessions/session.routes') },
      { path: 'profile', canMatch: active, loadChildren: () => import('./profile/profile.routes') },
      { path: 'leave', canMatch: active, loadChildren: () => import('./leave/leave.routes') },
      { path: 'work', canMatch: active, loadChildren: () => import('./work/work.routes') },
      { path: 'sync', loadChildren: () => import('./sync/sync.routes') },
      {
        path: 'inactive',
        canMatch: [allow((me) => me?.active === false)],
        loadComponent: () => import('./shell/inactive-page').then((file) => file.InactivePage),
      },
    ],
  },
] satisfies Routes;
