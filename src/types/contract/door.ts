import * as z from 'zod/mini';
import { ById, Time } from '../core/fields';
import { Customer } from '../customers/customer';
import { Door, Fix } from '../door/door';
import { LocatedTap } from '../doubts/doubt';
import { Session } from '../sessions/session';
import { operation } from './operation';

export const locateTap = operation({
  summary: 'Say where a tap was made. Only its distance from the door and its accuracy are kept',
  method: 'PUT',
  path: '/sessions/:id/location',
  roles: ['nurse'],
  params: ById,
  body: z.object({ tap: LocatedTap, ...Fix.shape }),
  response: Session,
});

export const saveDoor = operation({
  summary: 'Save the door’s pin or landmark. Moving a pin waits for the office',
  method: 'PUT',
  path: '/sessions/:id/door',
  roles: ['nurse'],
  params: ById,
  body: Door,
  response: Session,
});

export const decidePin = operation({
  summary: 'Move a customer’s pin to where a nurse proposed, or keep it',
  method: 'POST',
  path: '/customers/:id/proposed-pin',
  roles: ['coordinator'],
  params: ById,
  body: z.object({
    accept: z.boolean(),
    /** When the proposal that the sender saw was made. If there is a later one, the answer is `stale`. */
    proposedAt: z.optional(Time),
  }),
  response: Customer,
});
