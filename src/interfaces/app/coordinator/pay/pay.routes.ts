import type { Routes } from '@angular/router';
import { PayMonthPage } from './month/month-page';
import { NursePayPage } from './nurse/nurse-pay-page';
import { RatesPage } from './rates/rates-page';

export default [
  { path: '', component: PayMonthPage },
  { path: 'rates', component: RatesPage },
  { path: 'nurses/:nurseId', component: NursePayPage },
] satisfies Routes;
