import type { Routes } from '@angular/router';
import { ProposalPage } from './proposal/proposal-page';

export default [
  { path: '', pathMatch: 'full', redirectTo: 'fill' },
  { path: 'fill', component: ProposalPage, data: { kind: 'fill' } },
  { path: 'cover', component: ProposalPage, data: { kind: 'cover' } },
] satisfies Routes;
