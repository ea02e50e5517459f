import * as z from 'zod/mini';
import { AttentionPage } from '../attention/attention';
import { pageFields } from '../core/paging';
import { operation } from './operation';

export const listAttention = operation({
  summary: 'What needs a coordinator now, worst first',
  method: 'GET',
  path: '/attention',
  roles: ['coordinator'],
  query: z.object(pageFields),
  response: AttentionPage,
});
