import type { Routes } from '@angular/router';
import { NurseSummaryPage } from './nurse-summary-page';
import { SummaryPage } from './summary-page';

export default [
  { path: '', component: SummaryPage },
  { path: 'unassigned', component: NurseSummaryPage },
  { path: ':nurseId', component: NurseSummaryPage },
] satisfies Routes;
