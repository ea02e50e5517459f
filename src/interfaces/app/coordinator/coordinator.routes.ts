import type { Routes } from '@angular/router';
import { allow } from '#interfaces/app/ui/accounts/access';
import { CoordinatorShell } from './shell/coordinator-shell';
import { MorePage } from './shell/more-page';

export default [
  {
    path: '',
    component: CoordinatorShell,
    children: [
      { path: '', pathMatch: 'full', redirectTo: 'today' },
      {
        path: 'today',
        loadComponent: async () => (await import('./attention/today-page')).TodayPage,
      },
      {
        path: 'calendar',
        loadComponent: async () => (await import('./calendar/calendar-page')).CalendarPage,
      },
      { path: 'customers', loadChildren: () => import('./customers/customer.routes') },
      { path: 'enquiries', loadChildren: () => import('./enquiries/enquiry.routes') },
      {
        path: 'outreach',
        loadComponent: async () => (await import('./outreach/outreach-page')).OutreachPage,
      },
      {
        path: 'urgent',
        loadComponent: async () => (await import('./booking/urgent/urgent-page')).UrgentPage,
      },
      {
        path: 'sessions/:id',
        loadComponent: async () => (await import('./sessions/session-page')).SessionPage,
      },
      {
        path: 'applications',
        loadChildren: () => import('./applications/application.routes'),
      },
      { path: 'nurses', loadChildren: () => import('./nurses/nurse.routes') },
      {
        path: 'held-reports/:id',
        loadComponent: async () => (await import('./held-reports/held-report-page')).HeldReportPage,
      },
      {
        path: 'doubts',
        loadComponent: async () => (await import('./doubts/doubts-page')).DoubtsPage,
      },
      { path: 'planner', loadChildren: () => import('./planner/planner.routes') },
      {
        path: 'imports',
        loadComponent: async () => (await import('./imports/import-page')).ImportPage,
      },
      {
        path: 'statement',
        loadComponent: async () => (await import('./statements/statement-page')).StatementPage,
      },
      {
        path: 'balances',
        loadComponent: async () => (await import('./billing/balances-page')).BalancesPage,
      },
      { path: 'reports', loadChildren: () => import('./work/work.routes') },
      {
        path: 'pay',
        canMatch: [allow((me) => me?.owner === true)],
        loadChildren: () => import('./pay/pay.routes'),
      },
      {
        path: 'holidays',
        loadComponent: async () => (await import('./holidays/holidays-page')).HolidaysPage,
      },
      { path: 'closures', loadChildren: () => import('./leave/closure.routes') },
      { path: 'settings', loadChildren: () => import('./company/settings.routes') },
      // Inside the shell, so that an urgent alert shows here too.
      {
        path: 'account',
        loadComponent: () =>
          import('#interfaces/app/ui/accounts/account-page').then((page) => page.AccountPage),
      },
      { path: 'more', component: MorePage },
    ],
  },
] satisfies Routes;
