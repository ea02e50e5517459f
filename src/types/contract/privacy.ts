import * as z from 'zod/mini';
import { Credentials } from '../accounts/account';
import { ById, Id, SeenVersion, Time } from '../core/fields';
import { Customer } from '../customers/customer';
import { FileLanguage } from '../exports/export';
import { operation } from './operation';

export const deleteAccount = operation({
  summary: 'Delete one’s own account: at once, or for a nurse once her work is handed over',
  method: 'POST',
  path: '/auth/delete-account',
  roles: 'public',
  body: Credentials,
  response: z.object({ status: z.enum(['deleted', 'requested']) }),
});

export const getDeletionRequest = operation({
  summary: 'Whether a nurse has asked for her account to be deleted, and what still holds it up',
  method: 'GET',
  path: '/nurses/:id/deletion',
  roles: ['coordinator'],
  params: ById,
  response: z.object({
    requestedAt: z.nullable(Time),
    erasedAt: z.nullable(Time),
    unfinishedSessions: z.int(),
    heldReports: z.int(),
  }),
});

export const dismissDeletionRequest = operation({
  summary: 'Drop a deletion request that the nurse has taken back',
  method: 'DELETE',
  path: '/nurses/:id/deletion',
  roles: ['coordinator'],
  params: ById,
});

export const eraseNurse = operation({
  summary: 'Erase a deactivated nurse whose work is handed over; her visits stay as counts',
  method: 'POST',
  path: '/nurses/:id/erase',
  roles: ['coordinator'],
  params: ById,
});

export const exportFamily = operation({
  summary: 'Everything stored about one family, as a zip; or only the page that she can read',
  method: 'GET',
  path: '/customers/:id/export',
  roles: ['coordinator'],
  params: ById,
  query: z.object({ format: z.optional(z.enum(['zip', 'page'])), language: FileLanguage }),
  download: true,
});

export const mergeCustomers = operation({
  summary: 'Give another customer’s records to this one, and delete the other',
  method: 'POST',
  path: '/customers/:id/merge',
  roles: ['coordinator'],
  params: ById,
  body: z.object({ otherId: Id, version: SeenVersion }),
  response: Customer,
});

export const eraseFamily = operation({
  summary: 'Erase a finished or cancelled customer; her visits stay as counts',
  method: 'POST',
  path: '/customers/:id/erase',
  roles: ['coordinator'],
  params: ById,
  response: Customer,
});
