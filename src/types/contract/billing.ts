import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import {
  ChargeAdjustment,
  CollectionRequest,
  CustomerAccount,
  NewPayment,
  Payment,
  Reason,
} from '../billing/account';
import {
  BankAccountChange,
  BillingSettings,
  PriceChange,
  PriceList,
  Quote,
} from '../billing/price';
import { BalanceList, BalanceTotals, OpenBalance, Takings } from '../billing/reports';
import { ById, Id } from '../core/fields';
import { pageFields, pageOf } from '../core/paging';
import { FileLanguage } from '../exports/export';
import { Month } from '../work/work-summary';
import { operation } from './operation';

export const getBillingSettings = operation({
  summary: 'The prices of single services, and the company’s bank account',
  method: 'GET',
  path: '/billing',
  roles: ['coordinator'],
  response: BillingSettings,
});

export const setPrices = operation({
  summary: 'Replace the prices of single services; what is booked keeps its price',
  method: 'PUT',
  path: '/billing/prices',
  roles: ['coordinator'],
  ownersOnly: true,
  body: z.object({ prices: PriceList }),
  response: BillingSettings,
});

export const setBankAccount = operation({
  summary: 'Set the account that families pay into; every coordinator is told',
  method: 'POST',
  path: '/auth/set-bank-account',
  roles: ['coordinator'],
  ownersOnly: true,
  body: BankAccountChange,
  response: BillingSettings,
});

export const getCustomerAccount = operation({
  summary: 'What a customer has been charged and has paid',
  method: 'GET',
  path: '/customers/:id/account',
  roles: ['coordinator'],
  params: ById,
  response: CustomerAccount,
});

export const previewAccount = operation({
  summary:
    'The balance if the customer were cancelled or missed sessions forgiven; nothing is saved',
  method: 'POST',
  path: '/customers/:id/account/preview',
  roles: ['coordinator'],
  params: ById,
  body: z.object({
    cancel: z.optional(z.boolean()),
    /** Missed sessions whose make-ups are owed. */
    forgive: z.optional(z.array(Id).check(z.maxLength(limits.sessionsPerRequest))),
  }),
  response: z.object({ quote: z.nullable(Quote) }),
});

export const setPackagePrice = operation({
  summary: 'Change the price of a booked package',
  method: 'PUT',
  path: '/packages/:id/price',
  roles: ['coordinator'],
  params: ById,
  body: PriceChange,
  response: CustomerAccount,
});

export const addPayment = operation({
  summary: 'Record a payment, or a refund of no more than the customer’s credit',
  method: 'POST',
  path: '/customers/:id/payments',
  roles: ['coordinator'],
  params: ById,
  body: NewPayment,
  status: 201,
  response: Payment,
});

export const adjustCharge = operation({
  summary: 'Charge a customer more or, below zero, less; it is voided as a payment is',
  method: 'POST',
  path: '/customers/:id/adjustments',
  roles: ['coordinator'],
  params: ById,
  body: ChargeAdjustment,
  status: 201,
  response: Payment,
});

export const voidPayment = operation({
  summary: 'Void an entry of an account, which stays visible',
  method: 'POST',
  path: '/payments/:id/void',
  roles: ['coordinator'],
  params: ById,
  body: Reason,
  response: Payment,
});

export const askToCollect = operation({
  summary: 'Ask a session’s nurse to collect some of the balance, in place of any earlier request',
  method: 'PUT',
  path: '/customers/:id/collection',
  roles: ['coordinator'],
  params: ById,
  body: CollectionRequest,
  response: CustomerAccount,
});

export const withdrawCollection = operation({
  summary: 'No longer ask a nurse to collect from a customer',
  method: 'DELETE',
  path: '/customers/:id/collection',
  roles: ['coordinator'],
  params: ById,
});

export const listBalances = operation({
  summary: 'Who owes, or is owed a refund',
  method: 'GET',
  path: '/balances',
  roles: ['coordinator'],
  query: z.object({ list: z.optional(BalanceList), ...pageFields }),
  response: pageOf(OpenBalance),
});

export const getBalanceTotals = operation({
  summary: 'What is owed in all, each way',
  method: 'GET',
  path: '/balances/totals',
  roles: ['coordinator'],
  response: BalanceTotals,
});

export const getTakings = operation({
  summary: 'A month’s takings by method and by service; as a file, down to each payment',
  method: 'GET',
  path: '/reports/takings',
  roles: ['coordinator'],
  query: z.object({
    month: Month,
    format: z.optional(z.enum(['json', 'xlsx', 'csv'])),
    language: FileLanguage,
  }),
  response: Takings,
  download: true,
});
