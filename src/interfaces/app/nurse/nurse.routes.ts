import type { Routes } from '@angular/router';
import { allow } from '../ui/accounts/access';
import { SchedulePage } from './agenda/schedule-page';
import { NurseShell } from './shell/nurse-shell';

const active = [allow((me) => me?.active === true)];

export default [
  {
    path: '',
    component: NurseShell,
    children: [
      { path: '', pathMatch: 'full', redirectTo: 'schedule' },
      { path: 'schedule', canMatch: active, component: SchedulePage },
      {
        path: 'offers',
        canMatch: active,
        loadComponent: async () => (await import('./offers/offers-page')).OffersPage,
      },
      {
        path: 'customers',
        canMatch: active,
        loadChildren: () => import('./customers/customer.routes'),
      },
      // Open to a nurse deactivated in mid-visit: she can still finish, and it goes for review.
      { path: 'sessions', loadChildren: () => import('./sessions/session.routes') },
      { path: 'profile', canMatch: active, loadChildren: () => import('./nurses/profile.routes') },
      {
        path: 'leave',
        canMatch: active,
        loadComponent: async () => (await import('./leave/leave-page')).LeavePage,
      },
      {
        path: 'work',
        canMatch: active,
        loadComponent: async () => (await import('./work/work-page')).WorkPage,
      },
      {
        path: 'requests',
        canMatch: active,
        loadComponent: async () => (await import('./requests/requests-page')).RequestsPage,
      },
      {
        path: 'pay',
        canMatch: active,
        loadComponent: async () => (await import('./pay/pay-page')).OwnPayPage,
      },
      { path: 'sync', loadComponent: async () => (await import('./outbox/sync-page')).SyncPage },
      {
        path: 'inactive',
        canMatch: [allow((me) => me?.active === false)],
        loadComponent: () => import('./shell/inactive-page').then((file) => file.InactivePage),
      },
    ],
  },
] satisfies Routes;
