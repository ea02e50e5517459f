import type { Routes } from '@angular/router';
import { ClosurePage } from './closure-page';
import { ClosuresPage } from './closures-page';

export default [
  { path: '', component: ClosuresPage },
  { path: ':id', component: ClosurePage },
] satisfies Routes;
