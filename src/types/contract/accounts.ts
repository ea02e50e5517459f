import * as z from 'zod/mini';
import { AccountAccess, NewCoordinator, SignInNumber } from '../accounts/access';
import {
  CodeRedemption,
  Credentials,
  Language,
  Me,
  PasswordChange,
  Registration,
  roles,
  SignedIn,
  SignInCode,
} from '../accounts/account';
import { ById } from '../core/fields';
import { pageFields, pageOf } from '../core/paging';
import { operation } from './operation';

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
  summary: 'Choose the language of this device’s pushes and downloads, and of later sign-ins',
  method: 'PUT',
  path: '/me/language',
  roles,
  openToInactive: true,
  body: z.object({ language: Language }),
});

export const findAccount = operation({
  summary: 'The account that signs in with a number, whatever its role',
  method: 'GET',
  path: '/accounts',
  roles: ['coordinator'],
  query: SignInNumber,
  response: pageOf(AccountAccess),
});

export const getAccount = operation({
  summary: 'How one person signs in',
  method: 'GET',
  path: '/accounts/:id',
  roles: ['coordinator'],
  params: ById,
  response: AccountAccess,
});

export const issueSignInCode = operation({
  summary: 'Issue a one-time code for setting a password; it voids the one before',
  method: 'POST',
  path: '/accounts/:id/code',
  roles: ['coordinator'],
  params: ById,
  status: 201,
  response: z.object({ signInCode: SignInCode }),
});

export const signOutDevices = operation({
  summary: 'Sign a person out on every device but the caller’s own',
  method: 'POST',
  path: '/accounts/:id/sign-out',
  roles: ['coordinator'],
  params: ById,
  response: AccountAccess,
});

export const changeSignInNumber = operation({
  summary: 'Give an account another sign-in number',
  method: 'PUT',
  path: '/accounts/:id/phone',
  roles: ['coordinator'],
  params: ById,
  body: SignInNumber,
  response: AccountAccess,
});

export const releaseSignInNumber = operation({
  summary: 'Free a wrongly taken number; the applicant or nurse who had it is signed out',
  method: 'DELETE',
  path: '/accounts/:id/phone',
  roles: ['coordinator'],
  params: ById,
  response: AccountAccess,
});

export const listCoordinators = operation({
  summary: 'The coordinators, longest serving first',
  method: 'GET',
  path: '/coordinators',
  roles: ['coordinator'],
  query: z.object(pageFields),
  response: pageOf(AccountAccess),
});

export const addCoordinator = operation({
  summary: 'Add a coordinator, with a one-time code for her first sign-in',
  method: 'POST',
  path: '/coordinators',
  roles: ['coordinator'],
  ownersOnly: true,
  body: NewCoordinator,
  status: 201,
  response: z.extend(AccountAccess, { signInCode: SignInCode }),
});

export const updateCoordinator = operation({
  summary: 'Make a coordinator an owner, or end that, unless she is the last owner',
  method: 'PATCH',
  path: '/coordinators/:id',
  roles: ['coordinator'],
  ownersOnly: true,
  params: ById,
  body: z.object({ owner: z.boolean() }),
  response: AccountAccess,
});

export const removeCoordinator = operation({
  summary: 'Remove a coordinator, unless she is the last owner; the history keeps her name',
  method: 'DELETE',
  path: '/coordinators/:id',
  roles: ['coordinator'],
  ownersOnly: true,
  params: ById,
});
