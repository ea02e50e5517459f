import type { Routes } from '@angular/router';
import { CodePage } from './entry/code-page';
import { RegisterPage } from './entry/register-page';
import { SetUpPage } from './entry/set-up-page';
import { SignInPage } from './entry/sign-in-page';
import { WelcomePage } from './home/welcome-page';

export default [
  { path: '', pathMatch: 'full', component: WelcomePage },
  { path: 'sign-in', component: SignInPage },
  { path: 'register', component: RegisterPage },
  { path: 'code', component: CodePage },
  { path: 'set-up', component: SetUpPage },
] satisfies Routes;
