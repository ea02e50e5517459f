import type { Routes } from '@angular/router';
import { EnquiriesPage } from './enquiries-page';
import { EnquiryPage } from './enquiry-page';

export default [
  { path: '', component: EnquiriesPage },
  { path: ':id', component: EnquiryPage },
] satisfies Routes;
