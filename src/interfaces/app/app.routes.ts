import { inject } from '@angular/core';
import type { Routes } from '@angular/router';
import { homeOf } from '#lib/people/accounts/home';
import { Account } from '#services/device/account/account';
import nurseRoutes from './nurse/nurse.routes';
import { allow } from './ui/account/access';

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
    // Her schedule is in the first bundle: loaded apart, it comes as some seventy small files.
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
    loadChildren: () => import('./welcome/account/account.routes'),
  },
  { path: 'privacy', loadChildren: () => import('./welcome/privacy/privacy.routes') },
  {
    path: 'delete-account',
    loadChildren: () => import('./welcome/privacy/delete-account.routes'),
  },
  { path: '**', redirectTo: toHome },
];
