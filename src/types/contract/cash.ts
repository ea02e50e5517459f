import * as z from 'zod/mini';
import { Reason } from '../billing/account';
import { CashEntry, CashHolder, NewHandIn, ReceivedCash } from '../billing/cash';
import { ById, Id } from '../core/fields';
import { pageOf } from '../core/paging';
import { operation } from './operation';

export const receiveCash = operation({
  summary: 'Record cash taken at a session that is or was hers; it counts once for its `id`',
  method: 'POST',
  path: '/me/cash',
  roles: ['nurse'],
  openToInactive: true,
  body: ReceivedCash,
  status: 201,
  response: z.object({ id: Id }),
});

export const listCashHolders = operation({
  summary: 'The nurses who hold families’ cash, longest first',
  method: 'GET',
  path: '/cash',
  roles: ['coordinator'],
  response: pageOf(CashHolder),
});

export const getNurseCash = operation({
  summary: 'The cash that a nurse holds, with her latest receipts and hand-ins',
  method: 'GET',
  path: '/nurses/:id/cash',
  roles: ['coordinator'],
  params: ById,
  response: z.extend(CashHolder, { entries: z.array(CashEntry) }),
});

export const addHandIn = operation({
  summary: 'Record that a nurse has handed in some of the cash that she holds',
  method: 'POST',
  path: '/nurses/:id/hand-ins',
  roles: ['coordinator'],
  params: ById,
  body: NewHandIn,
  status: 201,
  response: z.object({ id: Id }),
});

export const voidHandIn = operation({
  summary: 'Void a hand-in, which stays visible',
  method: 'POST',
  path: '/hand-ins/:id/void',
  roles: ['coordinator'],
  params: ById,
  body: Reason,
});
