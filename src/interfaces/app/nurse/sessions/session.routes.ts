import type { Routes } from '@angular/router';
import { CompletePage } from './complete-page';
import { CorrectionPage } from './correction-page';
import { ProblemPage } from './problem-page';
import { SessionPage } from './session-page';

// One chunk: once a visit has opened, losing the signal cannot keep her from reporting it.
export default [
  { path: ':id', component: SessionPage },
  { path: ':id/complete', component: CompletePage },
  { path: ':id/problem', component: ProblemPage },
  { path: ':id/correct', component: CorrectionPage },
] satisfies Routes;
