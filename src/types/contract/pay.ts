import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { ById, Id, requiredText, setOf } from '../core/fields';
import { pageFields, pageOf } from '../core/paging';
import { FileFormat, FileLanguage } from '../exports/export';
import { Adjustment, NewAdjustment, WastedTrip } from '../pay/adjustment';
import { BankAccounts, NewBankAccount } from '../pay/bank-account';
import { MonthMargin, PayMonth, Unsettled } from '../pay/month';
import { Payslip, PayslipQuery } from '../pay/payslip';
import { NewPayRate, PayRate, RateEffect } from '../pay/rate';
import { Month } from '../work/work-summary';
import { operation } from './operation';

const owners = { roles: ['coordinator'], ownersOnly: true } as const;
const ByMonth = z.object({ month: Month });

export const listPayRates = operation({
  summary: 'Every rate, the company’s and the nurses’ own, latest first',
  method: 'GET',
  path: '/pay-rates',
  ...owners,
  query: z.object(pageFields),
  response: pageOf(z.extend(PayRate, { nurseName: z.nullable(z.string()) })),
});

export const addPayRate = operation({
  summary: 'Set a rate from a day on; it replaces one for the same service, nurse and day',
  method: 'POST',
  path: '/pay-rates',
  ...owners,
  body: NewPayRate,
  status: 201,
  response: PayRate,
});

export const previewPayRate = operation({
  summary: 'What a rate would change in the sessions that are done; it saves nothing',
  method: 'POST',
  path: '/pay-rates/preview',
  ...owners,
  body: NewPayRate,
  response: RateEffect,
});

export const removePayRate = operation({
  summary: 'Remove a rate, so that the one before it goes on',
  method: 'DELETE',
  path: '/pay-rates/:id',
  ...owners,
  params: ById,
});

export const listPayAdjustments = operation({
  summary: 'A nurse’s adjustments of a month, the voided ones too',
  method: 'GET',
  path: '/pay-adjustments',
  ...owners,
  query: z.object({ nurseId: Id, month: Month, ...pageFields }),
  response: pageOf(Adjustment),
});

export const addPayAdjustment = operation({
  summary: 'Give a bonus, note an advance, or correct a nurse’s pay',
  method: 'POST',
  path: '/pay-adjustments',
  ...owners,
  body: NewAdjustment,
  status: 201,
  response: Adjustment,
});

export const voidPayAdjustment = operation({
  summary: 'Void an adjustment; if its month is closed, the next open one takes it back',
  method: 'POST',
  path: '/pay-adjustments/:id/void',
  ...owners,
  params: ById,
  body: z.object({ reason: requiredText(limits.lineLength) }),
  response: Adjustment,
});

export const getWastedTrip = operation({
  summary: 'Whether a missed session’s nurse can be paid for the trip',
  method: 'GET',
  path: '/sessions/:id/wasted-trip',
  roles: ['coordinator'],
  params: ById,
  response: WastedTrip,
});

export const grantWastedTrip = operation({
  summary: 'Pay a missed session’s nurse the wasted-trip amount of her rate, once',
  method: 'POST',
  path: '/sessions/:id/wasted-trip',
  roles: ['coordinator'],
  params: ById,
  response: WastedTrip,
});

export const listPayslips = operation({
  summary: 'A month’s payslips, by given name; a page may be short, so follow `nextCursor`',
  method: 'GET',
  path: '/payslips',
  ...owners,
  query: z.object({ month: Month, ...pageFields }),
  response: pageOf(Payslip),
});

export const getPayslip = operation({
  summary: 'One nurse’s payslip, on screen or as a file',
  method: 'GET',
  path: '/nurses/:id/payslip',
  ...owners,
  params: ById,
  query: PayslipQuery,
  response: Payslip,
  download: true,
});

export const getPayMonth = operation({
  summary: 'Every nurse’s total for a month, with her bank account and whether she is paid',
  method: 'GET',
  path: '/payslips/totals',
  ...owners,
  query: ByMonth,
  response: PayMonth,
});

export const getUnsettled = operation({
  summary: 'What could still change a month’s pay',
  method: 'GET',
  path: '/payslips/unsettled',
  ...owners,
  query: ByMonth,
  response: Unsettled,
});

export const closePayMonth = operation({
  summary: 'Freeze the payslips of the earliest open month, once it has ended',
  method: 'POST',
  path: '/payslips/close',
  ...owners,
  body: ByMonth,
  response: PayMonth,
});

export const markPayslipsPaid = operation({
  summary: 'Mark closed payslips as paid or, with `paid: false`, as not paid after all',
  method: 'POST',
  path: '/payslips/paid',
  ...owners,
  body: z.object({ month: Month, nurseIds: setOf(Id), paid: z.optional(z.boolean()) }),
  response: PayMonth,
});

export const getTransferSheet = operation({
  summary: 'A closed month’s transfers for the bank: all of them, or only the unpaid',
  method: 'GET',
  path: '/payslips/transfers',
  ...owners,
  query: z.object({
    month: Month,
    only: z.optional(z.literal('unpaid')),
    format: z.optional(FileFormat),
    language: FileLanguage,
  }),
  download: true,
});

export const getMargin = operation({
  summary: 'What a month’s completed sessions earned and cost in pay, by service',
  method: 'GET',
  path: '/reports/margin',
  ...owners,
  query: ByMonth,
  response: MonthMargin,
});

export const getNurseBankAccount = operation({
  summary: 'A nurse’s bank account, and any change that waits',
  method: 'GET',
  path: '/nurses/:id/bank-account',
  ...owners,
  params: ById,
  response: BankAccounts,
});

export const setNurseBankAccount = operation({
  summary: 'Enter a nurse’s bank account, which counts at once',
  method: 'PUT',
  path: '/nurses/:id/bank-account',
  ...owners,
  params: ById,
  body: NewBankAccount,
  response: BankAccounts,
});

export const decideBankAccount = operation({
  summary: 'Confirm or refuse the change that waits; `stale` if it is no longer this one',
  method: 'POST',
  path: '/nurses/:id/bank-account/decision',
  ...owners,
  params: ById,
  body: z.object({ accountId: Id, confirmed: z.boolean() }),
  response: BankAccounts,
});
