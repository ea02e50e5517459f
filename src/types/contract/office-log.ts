import * as z from 'zod/mini';
import { ById } from '../core/fields';
import { pageFields, pageOf } from '../core/paging';
import { FollowUpChanges, LogEntry, NewLogEntry } from '../office-log/log-entry';
import { operation } from './operation';

const forOffice = { roles: ['coordinator'], params: ById } as const;
const reading = {
  ...forOffice,
  method: 'GET',
  query: z.object(pageFields),
  response: pageOf(LogEntry),
} as const;
const adding = {
  ...forOffice,
  method: 'POST',
  body: NewLogEntry,
  status: 201,
  response: LogEntry,
} as const;

export const listCustomerLog = operation({
  ...reading,
  summary: 'The office’s notes on a customer, newest first',
  path: '/customers/:id/log',
});

export const addCustomerLogEntry = operation({
  ...adding,
  summary: 'Note a call or a complaint on a customer, with a day to follow it up',
  path: '/customers/:id/log',
});

export const listNurseLog = operation({
  ...reading,
  summary: 'The office’s notes on a nurse, newest first',
  path: '/nurses/:id/log',
});

export const addNurseLogEntry = operation({
  ...adding,
  summary: 'Note a call or a complaint on a nurse, with a day to follow it up',
  path: '/nurses/:id/log',
});

export const changeFollowUp = operation({
  ...forOffice,
  summary: 'Mark a note’s follow-up as done, or give it another day',
  method: 'PATCH',
  path: '/log/:id',
  body: FollowUpChanges,
  response: LogEntry,
});

export const removeLogEntry = operation({
  ...forOffice,
  summary: 'Remove a note that was made by mistake',
  method: 'DELETE',
  path: '/log/:id',
});
