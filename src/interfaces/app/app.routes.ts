import { inject } from '@angular/core';
import type { Routes } from '@angular/router';
import { homeOf } from '#lib/accounts/home';
import { Account } from '#services/device/accounts/account';
import nurseRoutes from './nurse/nurse.routes';
import { allow } from './ui/accounts/access';

const toHome = (): string => homeOf(inject(Account).me());

export const routes: Routes = [
  { path: '', pathMatch: 'full', redirectTo: toHome },
  {
    path: 'welcome',
    canMatch: [allow((me) => me === null)],
    loadChildren: () => import('./welcome/welcome.routes'),
  },
  {
    path: 'applicant',
    // A nurse who was rejected after her contract may apply again.
    canMatch: [allow((me) => me?.role === 'applicant' || (me?.role === 'nurse' && !me.active))],
    loadChildren: () => import('./applicant/applicant.routes'),
  },
  {
    path: 'nurse',
    canMatch: [allow((me) => me?.role === 'nurse')],
    // The nurse's schedule is in the first bundle: loaded apart, it comes as some seventy small files.
    children: nurseRoutes,
  },
  {
    path: 'coordinator',
    canMatch: [allow((me) => me?.role === 'coordinator')],
    loadChildren: () => import('./coordinator/coordinator.routes'),
  },
  {
    path: 'account',
    canMatch: [allow((me) => me !== null)],
    loadComponent: async () => (await import('./ui/accounts/account-page')).AccountPage,
  },
  {
    path: 'privacy',
    loadComponent: async () => (await import('./welcome/privacy/privacy-page')).PrivacyPage,
  },
  {
    path: 'delete-account',
    loadComponent: async () =>
      (await import('./welcome/privacy/delete-account-page')).DeleteAccountPage,
  },
  { path: '**', redirectTo: toHome },
];
