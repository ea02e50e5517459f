import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { PositiveMoney } from '../billing/money';
import { ById, Day } from '../core/fields';
import { PayerSuggestion, StatementResult, TransferDecision } from '../statements/statement';
import { operation } from './operation';

export const importStatement = operation({
  summary: 'Preview a bank statement or, with `commit`, record its transfers that have a code',
  method: 'POST',
  path: '/imports/statement',
  roles: ['coordinator'],
  query: z.object({
    commit: z.optional(z.enum(['true', 'false'])),
    /** A `Mapping`, as JSON. */
    mapping: z.optional(z.string()),
  }),
  uploadBytes: limits.spreadsheetBytes,
  response: StatementResult,
});

export const decideTransfer = operation({
  summary: 'Say whose a statement’s transfer is; 409 `duplicate` if it is recorded already',
  method: 'POST',
  path: '/imports/statement/decisions',
  roles: ['coordinator'],
  body: TransferDecision,
});

export const checkPayer = operation({
  summary: 'What a customer owes, and whether a transfer of hers was entered by hand already',
  method: 'GET',
  path: '/imports/statement/payers/:id',
  roles: ['coordinator'],
  params: ById,
  query: z.object({ paidOn: Day, amount: z.pipe(z.coerce.number(), PositiveMoney) }),
  response: PayerSuggestion,
});

export const getSampleStatement = operation({
  summary: 'A bank statement of the sample company; 404 on a real one',
  method: 'GET',
  path: '/imports/statement/sample',
  roles: ['coordinator'],
  download: true,
});
