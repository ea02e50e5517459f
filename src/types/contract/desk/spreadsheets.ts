import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { Language } from '../../people/account';
import { FileFormat, PastExport, recordKinds } from '../../desk/export';
import { Id, within } from '../../fields';
import { ImportKind, ImportResult } from '../../desk/import';
import { pageFields, pageOf } from '../../paging';
import { Month, NurseMonth, WorkReport } from '../../desk/work-report';
import { operation } from '../operation';

const Switch = z.optional(z.enum(['true', 'false']));

/** Of a file's headers and words; the caller's own unless given. */
const language = z.optional(Language);

/** A `Mapping`, as JSON. */
const mapping = z.optional(z.string());

const ImportQuery = z.object({
  commit: Switch,
  /** Creates at most this many rows. The same request again goes on from there. */
  limit: z.optional(
    z.coerce.number().check(z.int(), ...within({ min: 1, max: limits.spreadsheetRows })),
  ),
  mapping,
});

export const importCustomers = operation({
  summary: 'Preview or, with `commit`, import customers with their packages and nurses',
  method: 'POST',
  path: '/imports/customers',
  roles: ['coordinator'],
  query: ImportQuery,
  uploadBytes: limits.spreadsheetBytes,
  response: ImportResult,
});

export const importNurses = operation({
  summary: 'Preview or import nurses; `renewCodes` also covers those who never signed in',
  method: 'POST',
  path: '/imports/nurses',
  roles: ['coordinator'],
  query: z.extend(ImportQuery, { renewCodes: Switch }),
  uploadBytes: limits.spreadsheetBytes,
  response: ImportResult,
});

export const getBadRows = operation({
  summary: 'The rows of a file that cannot be imported, as a workbook that says why',
  method: 'POST',
  path: '/imports/:kind/bad-rows',
  roles: ['coordinator'],
  params: z.object({ kind: ImportKind }),
  query: z.object({ mapping, language }),
  uploadBytes: limits.spreadsheetBytes,
  download: true,
});

export const getImportTemplate = operation({
  summary: 'An empty workbook with the right columns, and a guide to them',
  method: 'GET',
  path: '/imports/:kind/template',
  roles: ['coordinator'],
  params: z.object({ kind: ImportKind }),
  query: z.object({ language }),
  download: true,
});

export const exportRecords = operation({
  summary: 'All customers, nurses or sessions as a file; `month` narrows the sessions',
  method: 'GET',
  path: '/exports/:kind',
  roles: ['coordinator'],
  params: z.object({ kind: z.enum(recordKinds) }),
  query: z.object({ format: z.optional(FileFormat), month: z.optional(Month), language }),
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

export const getWorkReport = operation({
  summary: 'A month’s work by nurse, service and day; as a file, down to each session',
  method: 'GET',
  path: '/reports/work',
  roles: ['coordinator'],
  query: z.object({ month: Month, format: z.optional(z.enum(['json', 'xlsx', 'csv'])), language }),
  response: WorkReport,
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
