import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { ById, Id, optionalText, Time } from '../core/fields';
import { pageFields, pageOf } from '../core/paging';
import { Session, SessionStatus } from '../sessions/session';
import { operation } from './operation';

export const listSessions = operation({
  summary: 'Sessions that overlap a half-open range, or all of one customer’s, earliest first',
  method: 'GET',
  path: '/sessions',
  roles: ['nurse', 'coordinator'],
  query: z.object({
    from: z.optional(Time),
    to: z.optional(Time),
    nurseId: z.optional(Id),
    customerId: z.optional(Id),
    status: z.optional(SessionStatus),
    ...pageFields,
  }),
  response: pageOf(Session),
});

export const getSession = operation({
  summary: 'One session',
  method: 'GET',
  path: '/sessions/:id',
  roles: ['nurse', 'coordinator'],
  params: ById,
  response: Session,
});

export const waiveMakeUp = operation({
  summary: 'Decide that a missed session needs no make-up',
  method: 'POST',
  path: '/sessions/:id/waive-make-up',
  roles: ['coordinator'],
  params: ById,
  body: z.object({
    reason: z.optional(optionalText(limits.lineLength)),
    /** The family does not pay for the missed session. */
    forgive: z.optional(z.boolean()),
  }),
  response: Session,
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
