import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { BriefSession } from '../calendar/calendar';
import { ById, Id, setOf } from '../core/fields';
import { pageFields, pageOf } from '../core/paging';
import { ClosureWithSessions, LeaveWithSessions, NewClosure, NewLeave } from '../leave/leave';
import { operation } from './operation';

export const addLeave = operation({
  summary: 'Record days off, joined with any of the same kind that they touch; no visit changes',
  method: 'POST',
  path: '/leave',
  roles: ['nurse', 'coordinator'],
  body: NewLeave,
  status: 201,
  response: LeaveWithSessions,
});

export const listLeave = operation({
  summary: 'Leave that has not ended, earliest first; a nurse sees her own',
  method: 'GET',
  path: '/leave',
  roles: ['nurse', 'coordinator'],
  query: z.object({ nurseId: z.optional(Id), ...pageFields }),
  response: pageOf(LeaveWithSessions),
});

export const removeLeave = operation({
  summary: 'Take back what is left of a leave; days that have passed stay on record',
  method: 'DELETE',
  path: '/leave/:id',
  roles: ['nurse', 'coordinator'],
  params: ById,
});

export const addClosure = operation({
  summary: 'Close the company for some days; no visit changes',
  method: 'POST',
  path: '/closures',
  roles: ['coordinator'],
  body: NewClosure,
  status: 201,
  response: ClosureWithSessions,
});

export const listClosures = operation({
  summary: 'Closures that have not ended, earliest first',
  method: 'GET',
  path: '/closures',
  roles: ['coordinator'],
  query: z.object(pageFields),
  response: pageOf(ClosureWithSessions),
});

export const getClosure = operation({
  summary: 'One closure',
  method: 'GET',
  path: '/closures/:id',
  roles: ['coordinator'],
  params: ById,
  response: ClosureWithSessions,
});

export const updateClosure = operation({
  summary: 'Rename a closure or change its days; those that have passed stay',
  method: 'PATCH',
  path: '/closures/:id',
  roles: ['coordinator'],
  params: ById,
  body: z.partial(NewClosure),
  response: ClosureWithSessions,
});

export const removeClosure = operation({
  summary: 'Open the company again from today; a closure’s days that have passed stay on record',
  method: 'DELETE',
  path: '/closures/:id',
  roles: ['coordinator'],
  params: ById,
});

export const listClosureFamilies = operation({
  summary: 'Visits in a closure that wait for a decision, family by family, earliest first',
  method: 'GET',
  path: '/closures/:id/families',
  roles: ['coordinator'],
  params: ById,
  query: z.object(pageFields),
  response: pageOf(z.object({ customerId: Id, visits: z.array(BriefSession) })),
});

export const keepClosureVisits = operation({
  summary: 'Decide that some visits go ahead in spite of a closure',
  method: 'POST',
  path: '/closures/:id/kept-visits',
  roles: ['coordinator'],
  params: ById,
  body: z.object({
    sessionIds: setOf(Id).check(z.minLength(1), z.maxLength(limits.sessionsPerRequest)),
  }),
  response: ClosureWithSessions,
});
