import * as z from 'zod/mini';
import { pageFields, pageOf } from '../core/paging';
import { FileFormat, FileLanguage, PastExport, recordKinds } from '../exports/export';
import { Month } from '../work/work-summary';
import { operation } from './operation';

export const exportRecords = operation({
  summary: 'All customers, nurses or sessions as a file; `month` narrows the sessions',
  method: 'GET',
  path: '/exports/:kind',
  roles: ['coordinator'],
  params: z.object({ kind: z.enum(recordKinds) }),
  query: z.object({
    format: z.optional(FileFormat),
    month: z.optional(Month),
    language: FileLanguage,
  }),
  download: true,
});

export const listExports = operation({
  summary: 'Who downloaded which file, latest first',
  method: 'GET',
  path: '/exports',
  roles: ['coordinator'],
  query: z.object(pageFields),
  response: pageOf(PastExport),
});
