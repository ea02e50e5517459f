import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { AnyPhone, ById, text } from '../core/fields';
import { pageFields, pageOf } from '../core/paging';
import { Customer, NewCustomer } from '../customers/customer';
import { Enquiry, EnquiryChanges, EnquiryClosing, NewEnquiry } from '../enquiries/enquiry';
import { operation } from './operation';

export const addEnquiry = operation({
  summary: 'Note that someone has asked about the company’s care',
  method: 'POST',
  path: '/enquiries',
  roles: ['coordinator'],
  body: NewEnquiry,
  status: 201,
  response: Enquiry,
});

export const listEnquiries = operation({
  summary: 'Search the enquiries, newest first; the open ones, unless `status` says otherwise',
  method: 'GET',
  path: '/enquiries',
  roles: ['coordinator'],
  query: z.object({
    q: z.optional(text(limits.nameLength)),
    status: z.optional(z.enum(['open', 'closed', 'any'])),
    phone: z.optional(AnyPhone),
    ...pageFields,
  }),
  response: pageOf(Enquiry),
});

export const getEnquiry = operation({
  summary: 'One enquiry',
  method: 'GET',
  path: '/enquiries/:id',
  roles: ['coordinator'],
  params: ById,
  response: Enquiry,
});

export const updateEnquiry = operation({
  summary: 'Change an open enquiry, such as its call-back day',
  method: 'PATCH',
  path: '/enquiries/:id',
  roles: ['coordinator'],
  params: ById,
  body: EnquiryChanges,
  response: Enquiry,
});

export const closeEnquiry = operation({
  summary: 'Close an enquiry that came to nothing; it is erased 90 days later',
  method: 'POST',
  path: '/enquiries/:id/close',
  roles: ['coordinator'],
  params: ById,
  body: EnquiryClosing,
  response: Enquiry,
});

export const reopenEnquiry = operation({
  summary: 'Open a closed enquiry again',
  method: 'POST',
  path: '/enquiries/:id/reopen',
  roles: ['coordinator'],
  params: ById,
  response: Enquiry,
});

export const convertEnquiry = operation({
  summary: 'Create a customer in an enquiry’s place',
  method: 'POST',
  path: '/enquiries/:id/customer',
  roles: ['coordinator'],
  params: ById,
  body: NewCustomer,
  status: 201,
  response: Customer,
});

export const eraseEnquiry = operation({
  summary: 'Erase an enquiry at once',
  method: 'DELETE',
  path: '/enquiries/:id',
  roles: ['coordinator'],
  params: ById,
});
