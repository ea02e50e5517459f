import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { ProxyReport, ScheduleChange, VisitCheck } from '../../sessions/change';
import { Customer } from '../../customer';
import { ById, optionalText } from '../../fields';
import { Session } from '../../sessions/session';
import { operation } from '../operation';

export const previewChange = operation({
  summary: 'Check changes to a customer’s visits, one answer for each; nothing is saved',
  method: 'POST',
  path: '/customers/:id/changes/preview',
  roles: ['coordinator'],
  params: ById,
  body: ScheduleChange,
  response: z.object({ checks: z.array(VisitCheck) }),
});

export const applyChange = operation({
  summary: 'Add, move, reassign and cancel a customer’s visits, all or none',
  method: 'POST',
  path: '/customers/:id/changes',
  roles: ['coordinator'],
  params: ById,
  body: ScheduleChange,
  response: Customer,
});

export const recordSession = operation({
  summary: 'Record an unfinished session as completed or missed on its nurse’s behalf',
  method: 'POST',
  path: '/sessions/:id/record',
  roles: ['coordinator'],
  params: ById,
  body: ProxyReport,
  response: Session,
});

export const waiveMakeUp = operation({
  summary: 'Decide that a missed session needs no make-up',
  method: 'POST',
  path: '/sessions/:id/waive-make-up',
  roles: ['coordinator'],
  params: ById,
  body: z.object({ reason: z.optional(optionalText(limits.lineLength)) }),
  response: Session,
});
