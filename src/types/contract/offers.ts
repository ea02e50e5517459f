import * as z from 'zod/mini';
import { ById, Id } from '../core/fields';
import { pageFields, pageOf } from '../core/paging';
import { Offer } from '../offers/offer';
import { operation } from './operation';

export const publishOffer = operation({
  summary: 'Offer a customer’s unassigned sessions to the nurses who match',
  method: 'POST',
  path: '/customers/:id/offer',
  roles: ['coordinator'],
  params: ById,
  status: 201,
  response: Offer,
});

export const withdrawOffer = operation({
  summary: 'Withdraw an open offer',
  method: 'POST',
  path: '/offers/:id/withdraw',
  roles: ['coordinator'],
  params: ById,
  response: Offer,
});

export const listOffers = operation({
  summary: 'Open offers, newest first: those that match a nurse, or all for a coordinator',
  method: 'GET',
  path: '/offers',
  roles: ['nurse', 'coordinator'],
  query: z.object({ customerId: z.optional(Id), ...pageFields }),
  response: pageOf(Offer),
});
