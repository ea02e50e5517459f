import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { text, within } from '../core/fields';
import { FileLanguage } from '../exports/export';
import { ImportKind, ImportResult, SampleRow } from '../imports/import';
import { operation } from './operation';

const Switch = z.optional(z.enum(['true', 'false']));

/** A `Mapping`, as JSON. */
const mapping = z.optional(z.string());

/** Rows to take as renewals, each as `sheet:row` with the sheet's position from 0: `0:5,0:12`. */
const renewals = z.optional(z.string().check(z.regex(/^(?:\d+:\d+(?:,\d+:\d+)*)?$/)));

/** Creates about this many rows: one customer's rows go together. */
const limit = z.optional(
  z.coerce.number().check(z.int(), ...within({ min: 1, max: limits.spreadsheetRows })),
);

/** With `limit`, the same request again goes on where the last one stopped. */
const ImportQuery = z.object({ commit: Switch, limit, mapping, renewals });

const ByRun = z.object({ runId: z.string().check(z.maxLength(limits.nameLength)) });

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

export const continueImport = operation({
  summary: 'Import more of a file that was just judged; 404 asks for the file again',
  method: 'POST',
  path: '/imports/runs/:runId',
  roles: ['coordinator'],
  params: ByRun,
  query: z.object({ limit }),
  response: ImportResult,
});

export const listImportRows = operation({
  summary: 'The good rows of a file that was just judged, as they will be stored',
  method: 'GET',
  path: '/imports/runs/:runId/rows',
  roles: ['coordinator'],
  params: ByRun,
  query: z.object({
    /** A row's number, or part of a name or a phone. */
    q: z.optional(text(limits.nameLength)),
    offset: z.optional(z.coerce.number().check(z.int(), z.minimum(0))),
  }),
  response: z.object({ items: z.array(SampleRow), total: z.int() }),
});

export const getBadRows = operation({
  summary: 'The rows of a file that cannot be imported, as a workbook that says why',
  method: 'POST',
  path: '/imports/:kind/bad-rows',
  roles: ['coordinator'],
  params: z.object({ kind: ImportKind }),
  query: z.object({ mapping, renewals, language: FileLanguage }),
  uploadBytes: limits.spreadsheetBytes,
  download: true,
});

export const getImportTemplate = operation({
  summary: 'An empty workbook with the right columns, and a guide to them',
  method: 'GET',
  path: '/imports/:kind/template',
  roles: ['coordinator'],
  params: z.object({ kind: ImportKind }),
  query: z.object({ language: FileLanguage }),
  download: true,
});
