import type { Routes } from '@angular/router';
import { AccountPage } from '#interfaces/app/ui/account/account-page';

export default [{ path: '', component: AccountPage }] satisfies Routes;
