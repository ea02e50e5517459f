import type { Routes } from '@angular/router';
import { CodePage } from './accounts/code-page';
import { RegisterPage } from './accounts/register-page';
import { SignInPage } from './accounts/sign-in-page';
import { SetUpPage } from './company/set-up-page';
import { WelcomePage } from './home/welcome-page';

export default [
  { path: '', pathMatch: 'full', component: WelcomePage },
  { path: 'sign-in', component: SignInPage },
  { path: 'register', component: RegisterPage },
  { path: 'code', component: CodePage },
  { path: 'set-up', component: SetUpPage },
] satisfies Routes;
