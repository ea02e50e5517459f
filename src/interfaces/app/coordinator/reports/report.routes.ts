import type { Routes } from '@angular/router';
import { NurseReportPage } from './nurse-report-page';
import { ReportPage } from './report-page';

export default [
  { path: '', component: ReportPage },
  { path: 'unassigned', component: NurseReportPage },
  { path: ':nurseId', component: NurseReportPage },
] satisfies Routes;
