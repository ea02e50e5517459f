import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { ById, requiredText } from '../core/fields';
import { pageFields, pageOf } from '../core/paging';
import { NewRequest, NurseRequest, RequestAnswer } from '../requests/request';
import { operation } from './operation';

export const askOffice = operation({
  summary: 'Ask the office about a session that is or was hers; it stays as it is until they act',
  method: 'POST',
  path: '/sessions/:id/requests',
  roles: ['nurse'],
  params: ById,
  body: NewRequest,
  status: 201,
  response: NurseRequest,
});

export const listRequests = operation({
  summary: 'What nurses have asked about a session, oldest first',
  method: 'GET',
  path: '/sessions/:id/requests',
  roles: ['coordinator'],
  params: ById,
  query: z.object(pageFields),
  response: pageOf(z.extend(NurseRequest, { nurseName: z.string() })),
});

export const answerRequest = operation({
  summary: 'Close a request with a note or a refusal',
  method: 'POST',
  path: '/requests/:id/answer',
  roles: ['coordinator'],
  params: ById,
  body: RequestAnswer,
  response: NurseRequest,
});

export const withdrawRequest = operation({
  summary: 'Take back her request, by its id or its idempotency key; a closed one stays as it is',
  method: 'POST',
  path: '/requests/:id/withdraw',
  roles: ['nurse'],
  params: z.object({ id: requiredText(limits.lineLength) }),
  response: NurseRequest,
});

export const markIssueRead = operation({
  summary: 'Take what a nurse wrote under Issues off the attention list',
  method: 'POST',
  path: '/reported-issues/:id/read',
  roles: ['coordinator'],
  params: ById,
});
