import * as z from 'zod/mini';
import { ById } from '../core/fields';
import { pageFields, pageOf } from '../core/paging';
import { Package } from '../packages/package';
import { operation } from './operation';

export const listPackages = operation({
  summary: 'A customer’s packages, in the order in which they were booked',
  method: 'GET',
  path: '/customers/:id/packages',
  roles: ['coordinator'],
  params: ById,
  query: z.object(pageFields),
  response: pageOf(Package),
});
