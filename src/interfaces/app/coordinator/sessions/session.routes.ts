import type { Routes } from '@angular/router';
import { VisitPage } from './visit-page';

export default [{ path: ':id', component: VisitPage }] satisfies Routes;
