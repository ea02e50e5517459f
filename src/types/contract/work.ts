import * as z from 'zod/mini';
import { Id } from '../core/fields';
import { FileLanguage } from '../exports/export';
import { Month, NurseMonth, WorkSummary } from '../work/work-summary';
import { operation } from './operation';

export const getWorkReport = operation({
  summary: 'A month’s work by nurse, service and day; as a file, down to each session',
  method: 'GET',
  path: '/reports/work',
  roles: ['coordinator'],
  query: z.object({
    month: Month,
    format: z.optional(z.enum(['json', 'xlsx', 'csv'])),
    language: FileLanguage,
  }),
  response: WorkSummary,
  download: true,
});

export const getNurseMonth = operation({
  summary: 'One nurse’s month or, without `nurseId`, the sessions that nobody had',
  method: 'GET',
  path: '/reports/work/sessions',
  roles: ['coordinator'],
  query: z.object({ month: Month, nurseId: z.optional(Id) }),
  response: NurseMonth,
});

export const getMyMonth = operation({
  summary: 'The nurse’s own month, counted as the office counts it',
  method: 'GET',
  path: '/me/work',
  roles: ['nurse'],
  query: z.object({ month: Month }),
  response: NurseMonth,
});
