import type { Routes } from '@angular/router';
import { SchedulePage } from './schedule-page';

export default [{ path: '', component: SchedulePage }] satisfies Routes;
