import type { Routes } from '@angular/router';
import { CoordinatorShell } from './shell/coordinator-shell';
import { MorePage } from './shell/more-page';

export default [
  {
    path: '',
    component: CoordinatorShell,
    children: [
      { path: '', pathMatch: 'full', redirectTo: 'today' },
      { path: 'today', loadChildren: () => import('./today/today.routes') },
      { path: 'calendar', loadChildren: () => import('./calendar/calendar.routes') },
      { path: 'customers', loadChildren: () => import('./customers/customer.routes') },
      { path: 'sessions', loadChildren: () => import('./sessions/session.routes') },
      {
        path: 'applications',
        loadChildren: () => import('./people/applications/application.routes'),
      },
      { path: 'nurses', loadChildren: () => import('./people/nurses/nurse.routes') },
      { path: 'held-reports', loadChildren: () => import('./held-reports/held-report.routes') },
      { path: 'planner', loadChildren: () => import('./planner/planner.routes') },
      { path: 'imports', loadChildren: () => import('./imports/import.routes') },
      { path: 'reports', loadChildren: () => import('./reports/report.routes') },
      { path: 'closures', loadChildren: () => import('./calendar/closures/closure.routes') },
      { path: 'settings', loadChildren: () => import('./settings/settings.routes') },
      // Inside the shell, so that an urgent alert shows here too.
      {
        path: 'account',
        loadComponent: () =>
          import('#interfaces/app/ui/account/account-page').then((page) => page.AccountPage),
      },
      { path: 'more', component: MorePage },
    ],
  },
] satisfies Routes;
