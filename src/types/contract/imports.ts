import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { within } from '../core/fields';
import { FileLanguage } from '../exports/export';
import { ImportKind, ImportResult } from '../imports/import';
import { operation } from './operation';

const Switch = z.optional(z.enum(['true', 'false']));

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
  query: z.object({ mapping, language: FileLanguage }),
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
