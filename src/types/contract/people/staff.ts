import * as z from 'zod/mini';
import { SignInCode } from '../../people/account';
import { ById } from '../../fields';
import { NurseProfile } from '../../people/nurse';
import { pageFields, pageOf } from '../../paging';
import { Session } from '../../sessions/session';
import { AccountAccess, NewCoordinator, SignInNumber } from '../../people/staff';
import { operation } from '../operation';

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
  body: NewCoordinator,
  status: 201,
  response: z.extend(AccountAccess, { signInCode: SignInCode }),
});

export const removeCoordinator = operation({
  summary: 'Remove a coordinator, unless she is the last; the history keeps her name',
  method: 'DELETE',
  path: '/coordinators/:id',
  roles: ['coordinator'],
  params: ById,
});

export const deactivateNurse = operation({
  summary: 'End a nurse’s access to customers at once; her sessions wait for handover',
  method: 'POST',
  path: '/nurses/:id/deactivate',
  roles: ['coordinator'],
  params: ById,
  response: NurseProfile,
});

export const reactivateNurse = operation({
  summary: 'Let a deactivated nurse work again',
  method: 'POST',
  path: '/nurses/:id/reactivate',
  roles: ['coordinator'],
  params: ById,
  response: NurseProfile,
});

export const listHandover = operation({
  summary: 'A nurse’s sessions still to come, earliest first: what she would have to hand over',
  method: 'GET',
  path: '/nurses/:id/handover',
  roles: ['coordinator'],
  params: ById,
  query: z.object(pageFields),
  response: z.object({
    items: z.array(Session),
    nextCursor: z.nullable(z.string()),
    total: z.int(),
  }),
});
