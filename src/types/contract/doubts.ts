import * as z from 'zod/mini';
import { ById } from '../core/fields';
import { pageFields, pageOf } from '../core/paging';
import { Session } from '../sessions/session';
import { operation } from './operation';

export const listDoubtful = operation({
  summary: 'The completed sessions that carry a doubt, earliest first',
  method: 'GET',
  path: '/doubts',
  roles: ['coordinator'],
  query: z.object(pageFields),
  response: pageOf(Session),
});

export const confirmSession = operation({
  summary: 'Confirm that a completed session took place, which empties its doubts',
  method: 'POST',
  path: '/sessions/:id/confirm',
  roles: ['coordinator'],
  params: ById,
  response: Session,
});
