import type { Routes } from '@angular/router';
import { HeldReportPage } from './held-report-page';

export default [{ path: ':id', component: HeldReportPage }] satisfies Routes;
