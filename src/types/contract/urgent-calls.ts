import * as z from 'zod/mini';
import { Arrival, UrgentCall } from '../booking/urgent';
import { Id } from '../core/fields';
import { pageOf } from '../core/paging';
import { Customer, NewCustomer } from '../customers/customer';
import { ServiceType } from '../sessions/service';
import { Duration } from '../sessions/session';
import { operation } from './operation';

export const listArrivals = operation({
  summary: 'The nurses who can do one session today, by how soon they can be there',
  method: 'POST',
  path: '/arrivals',
  roles: ['coordinator'],
  body: z.object({
    customerId: z.optional(Id),
    /** In place of `customerId`, for a family that is not saved yet. */
    place: z.optional(z.pick(NewCustomer, { district: true, ward: true, lat: true, lng: true })),
    service: ServiceType,
    durationMin: Duration,
  }),
  response: pageOf(Arrival),
});

export const bookUrgentCall = operation({
  summary: 'Book one session, for a new customer too, and assign it or publish it as urgent',
  method: 'POST',
  path: '/urgent-calls',
  roles: ['coordinator'],
  body: UrgentCall,
  status: 201,
  response: Customer,
});
