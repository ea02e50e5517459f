import type { Routes } from '@angular/router';
import { LeavePage } from './leave-page';

export default [{ path: '', component: LeavePage }] satisfies Routes;
