import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { Money } from '../billing/money';
import { Quote } from '../billing/price';
import { Block, NewBlock } from '../booking/block';
import { ScheduleChange, SessionCheck } from '../booking/change';
import { ById, Day, Id, SeenVersion, Time } from '../core/fields';
import { pageFields, pageOf } from '../core/paging';
import { Customer, CustomerChanges } from '../customers/customer';
import { Offer } from '../offers/offer';
import { Duration, NewSession, Session } from '../sessions/session';
import { operation } from './operation';

export const previewChange = operation({
  summary: 'Check changes to a customer’s visits, one answer for each; nothing is saved',
  method: 'POST',
  path: '/customers/:id/changes/preview',
  roles: ['coordinator'],
  params: ById,
  body: z.extend(ScheduleChange, {
    /** Judges the visits by this birth date, in place of the one on record. */
    babyBirthDate: z.optional(Day),
  }),
  response: z.object({ checks: z.array(SessionCheck), quote: z.nullable(Quote) }),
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

export const updateCustomer = operation({
  summary: 'Change a customer',
  method: 'PATCH',
  path: '/customers/:id',
  roles: ['coordinator'],
  params: ById,
  body: CustomerChanges,
  response: Customer,
});

export const assignCustomer = operation({
  summary: 'Make a nurse the main nurse, with all scheduled sessions',
  method: 'POST',
  path: '/customers/:id/assign',
  roles: ['coordinator'],
  params: ById,
  body: z.object({ nurseId: Id }),
  response: Customer,
});

export const setMainNurse = operation({
  summary: 'Change a customer’s main nurse, or leave her with none; no session changes',
  method: 'PUT',
  path: '/customers/:id/main-nurse',
  roles: ['coordinator'],
  params: ById,
  body: z.object({ nurseId: z.nullable(Id) }),
  response: Customer,
});

export const addBlock = operation({
  summary: 'Never send this nurse to this customer again; her sessions there wait for a handover',
  method: 'POST',
  path: '/customers/:id/blocks',
  roles: ['coordinator'],
  params: ById,
  body: NewBlock,
  status: 201,
  response: Block,
});

export const listBlocks = operation({
  summary: 'The nurses who are blocked at a customer',
  method: 'GET',
  path: '/customers/:id/blocks',
  roles: ['coordinator'],
  params: ById,
  query: z.object(pageFields),
  response: pageOf(Block),
});

export const removeBlock = operation({
  summary: 'Let a blocked nurse be booked at a customer again',
  method: 'DELETE',
  path: '/customers/:id/blocks/:nurseId',
  roles: ['coordinator'],
  params: z.extend(ById, { nurseId: Id }),
});

export const cancelCustomer = operation({
  summary: 'Cancel a customer, her scheduled sessions and her offer',
  method: 'POST',
  path: '/customers/:id/cancel',
  roles: ['coordinator'],
  params: ById,
  /** With `forgive`, the family does not pay for missed sessions whose make-ups are owed. */
  body: z.object({ forgive: z.optional(z.boolean()) }),
  response: Customer,
});

export const claimOffer = operation({
  summary: 'Accept an offer; the first claim wins',
  method: 'POST',
  path: '/offers/:id/claim',
  roles: ['nurse'],
  params: ById,
  body: z.object({ version: SeenVersion }),
  response: Offer,
});

export const addSessions = operation({
  summary: 'Book sessions for a customer, all or none; unassigned without `nurseId`',
  method: 'POST',
  path: '/customers/:id/sessions',
  roles: ['coordinator'],
  params: ById,
  body: z.object({
    sessions: z.array(NewSession).check(z.minLength(1), z.maxLength(limits.sessionsPerRequest)),
    nurseId: z.optional(z.nullable(Id)),
    /** For sessions of one service. Without it, the price list decides. */
    price: z.optional(Money),
  }),
  status: 201,
  response: pageOf(Session),
});

export const assignSession = operation({
  summary: 'Give one scheduled session to a nurse',
  method: 'POST',
  path: '/sessions/:id/assign',
  roles: ['coordinator'],
  params: ById,
  body: z.object({ nurseId: Id }),
  response: Session,
});

export const moveSession = operation({
  summary: 'Change a scheduled session’s time or length',
  method: 'PATCH',
  path: '/sessions/:id',
  roles: ['coordinator'],
  params: ById,
  body: z.partial(z.object({ startAt: Time, durationMin: Duration })),
  response: Session,
});

export const cancelSession = operation({
  summary: 'Cancel a scheduled session',
  method: 'POST',
  path: '/sessions/:id/cancel',
  roles: ['coordinator'],
  params: ById,
  response: Session,
});

export const keepSessions = operation({
  summary: 'Let this session’s nurse keep those at its customer that no longer fit; a block stays',
  method: 'POST',
  path: '/sessions/:id/keep',
  roles: ['coordinator'],
  params: ById,
});
