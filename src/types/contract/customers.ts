import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { AnyPhone, ById, Id, text } from '../core/fields';
import { pageFields, pageOf } from '../core/paging';
import { Customer, CustomerStatus, NewCustomer } from '../customers/customer';
import { HistoryEntry } from '../customers/history-entry';
import { operation } from './operation';

export const createCustomer = operation({
  summary: 'Create a customer',
  method: 'POST',
  path: '/customers',
  roles: ['coordinator'],
  body: NewCustomer,
  status: 201,
  response: Customer,
});

export const listCustomers = operation({
  summary: 'Search the customers whom the caller may see, newest first',
  method: 'GET',
  path: '/customers',
  roles: ['nurse', 'coordinator'],
  query: z.object({
    q: z.optional(text(limits.nameLength)),
    status: z.optional(CustomerStatus),
    phone: z.optional(AnyPhone),
    nurseId: z.optional(Id),
    ...pageFields,
  }),
  response: pageOf(Customer),
});

export const getCustomer = operation({
  summary: 'One customer',
  method: 'GET',
  path: '/customers/:id',
  roles: ['nurse', 'coordinator'],
  params: ById,
  response: Customer,
});

export const listCustomerHistory = operation({
  summary: 'Who changed a customer or one of her sessions, and when, newest first',
  method: 'GET',
  path: '/customers/:id/history',
  roles: ['coordinator'],
  params: ById,
  query: z.object({ sessionId: z.optional(Id), ...pageFields }),
  response: pageOf(HistoryEntry),
});
