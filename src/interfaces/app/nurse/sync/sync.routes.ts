import type { Routes } from '@angular/router';
import { SyncPage } from './sync-page';

export default [{ path: '', component: SyncPage }] satisfies Routes;
