import type { Routes } from '@angular/router';
import { CompletePage } from '../care/complete-page';
import { CorrectionPage } from '../care/correction-page';
import { ObservationPage } from '../care/observation-page';
import { ProblemPage } from '../care/problem-page';
import { AskPage } from '../requests/ask-page';
import { SessionPage } from './session-page';

// One chunk: once a visit has opened, losing the signal cannot keep the nurse's from reporting it.
export default [
  { path: ':id', component: SessionPage },
  { path: ':id/complete', component: CompletePage },
  { path: ':id/observe', component: ObservationPage },
  { path: ':id/problem', component: ProblemPage },
  { path: ':id/ask', component: AskPage },
  { path: ':id/correct', component: CorrectionPage },
] satisfies Routes;
