import type { Routes } from '@angular/router';
import { DeleteAccountPage } from './delete-account-page';

export default [{ path: '', component: DeleteAccountPage }] satisfies Routes;
