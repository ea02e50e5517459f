import * as z from 'zod/mini';
import {
  CodeRedemption,
  Credentials,
  Language,
  Me,
  PasswordChange,
  Registration,
  roles,
  SignedIn,
} from '../../people/account';
import { operation } from '../operation';

export const register = operation({
  summary: 'Create an applicant’s account',
  method: 'POST',
  path: '/auth/register',
  roles: 'public',
  body: z.extend(Registration, { language: z.optional(Language) }),
  status: 201,
  response: SignedIn,
});

export const signIn = operation({
  summary: 'Sign in with a phone number and password',
  method: 'POST',
  path: '/auth/sign-in',
  roles: 'public',
  body: Credentials,
  response: SignedIn,
});

export const redeemCode = operation({
  summary: 'Set a password with a one-time code, ending the account’s other tokens',
  method: 'POST',
  path: '/auth/redeem-code',
  roles: 'public',
  body: CodeRedemption,
  response: SignedIn,
});

export const signOut = operation({
  summary: 'End this token and its push binding',
  method: 'POST',
  path: '/auth/sign-out',
  roles,
  openToInactive: true,
});

export const changePassword = operation({
  summary: 'Change the password, ending the account’s other tokens',
  method: 'POST',
  path: '/auth/change-password',
  roles,
  openToInactive: true,
  body: PasswordChange,
});

export const getMe = operation({
  summary: 'Who is signed in',
  method: 'GET',
  path: '/me',
  roles,
  openToInactive: true,
  response: Me,
});

export const setLanguage = operation({
  summary: 'Choose the language of pushes and downloads',
  method: 'PUT',
  path: '/me/language',
  roles,
  openToInactive: true,
  body: z.object({ language: Language }),
});
