import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { ById, Id, optionalText, Time } from '../core/fields';
import { pageFields, pageOf } from '../core/paging';
import { Birth } from '../customers/birth';
import { Customer } from '../customers/customer';
import { Outreach, OutreachCounts, OutreachList } from '../outreach/outreach';
import { operation } from './operation';

export const countOutreach = operation({
  summary: 'How many customers are on each of the office’s lists, and how many enquiries are open',
  method: 'GET',
  path: '/outreach/counts',
  roles: ['coordinator'],
  response: OutreachCounts,
});

export const listOutreach = operation({
  summary:
    'Customers who are to be told of a change, whose package is ending, or who are expecting',
  method: 'GET',
  path: '/outreach',
  roles: ['coordinator'],
  query: z.object({ list: OutreachList, ...pageFields }),
  response: pageOf(Outreach),
});

export const getOutreach = operation({
  summary: 'What the office has still to say to one customer',
  method: 'GET',
  path: '/customers/:id/outreach',
  roles: ['coordinator'],
  params: ById,
  response: Outreach,
});

export const markTold = operation({
  summary: 'Note that the family has been told; `stale` if there is a change after `changedAt`',
  method: 'POST',
  path: '/customers/:id/told',
  roles: ['coordinator'],
  params: ById,
  body: z.object({ changedAt: Time }),
  response: Outreach,
});

export const declineRenewal = operation({
  summary: 'Note that the family will not renew a package that is ending',
  method: 'POST',
  path: '/customers/:id/not-renewing',
  roles: ['coordinator'],
  params: ById,
  body: z.object({ packageId: Id, reason: z.optional(optionalText(limits.lineLength)) }),
  response: Outreach,
});

export const recordBirth = operation({
  summary: 'Record an expected baby’s birth or new due date, and move the sessions with it',
  method: 'POST',
  path: '/customers/:id/birth',
  roles: ['coordinator'],
  params: ById,
  body: Birth,
  response: Customer,
});
