import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import {
  Application,
  ApplicationChanges,
  ApplicationCounts,
  ApplicationFile,
  ApplicationStatus,
  NewApplication,
  Transition,
} from '../applications/application';
import { ById, text } from '../core/fields';
import { pageFields, pageOf } from '../core/paging';
import { operation } from './operation';

export const submitApplication = operation({
  summary: 'Apply, or apply again after a rejection',
  method: 'POST',
  path: '/applications',
  roles: ['applicant'],
  openToInactive: true,
  body: NewApplication,
  status: 201,
  response: Application,
});

export const getMyApplication = operation({
  summary: 'Her live application, or else the one last rejected',
  method: 'GET',
  path: '/applications/mine',
  roles: ['applicant', 'nurse'],
  openToInactive: true,
  response: Application,
});

export const updateMyApplication = operation({
  summary: 'Change her application while it is still submitted',
  method: 'PATCH',
  path: '/applications/mine',
  roles: ['applicant', 'nurse'],
  openToInactive: true,
  body: ApplicationChanges,
  response: Application,
});

export const listApplications = operation({
  summary: 'Applications: a waiting status in the order to attend to it, otherwise newest first',
  method: 'GET',
  path: '/applications',
  roles: ['coordinator'],
  query: z.object({
    status: z.optional(ApplicationStatus),
    q: z.optional(text(limits.nameLength)),
    ...pageFields,
  }),
  response: pageOf(Application),
});

export const countApplications = operation({
  summary: 'How many applications have each status',
  method: 'GET',
  path: '/applications/counts',
  roles: ['coordinator'],
  response: ApplicationCounts,
});

export const getApplication = operation({
  summary: 'One application, with the same person’s others',
  method: 'GET',
  path: '/applications/:id',
  roles: ['coordinator'],
  params: ById,
  response: ApplicationFile,
});

export const moveApplication = operation({
  summary: 'Take an application to its next step, move its interview, or reject it',
  method: 'POST',
  path: '/applications/:id/transitions',
  roles: ['coordinator'],
  params: ById,
  body: Transition,
  response: Application,
});
