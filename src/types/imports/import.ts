import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { Day, Time, Weekday, within } from '../core/fields';
import { fieldCodes } from '../core/problem';
import { ServiceType } from '../sessions/service';
import { Duration } from '../sessions/session';

export const importKinds = ['nurses', 'customers'] as const;
export const ImportKind = z.enum(importKinds);
export type ImportKind = z.infer<typeof ImportKind>;

/** The columns of each template, in order. */
export const templateFields = {
  customers: [
    'motherName',
    'babyName',
    'babyBirthDate',
    'phone',
    'address',
    'district',
    'service',
    'notes',
    'firstDay',
    'clock',
    'count',
    'durationMin',
    'weekdays',
    'nurse',
  ],
  nurses: ['fullName', 'phone', 'districts', 'skills', 'availableDays', 'contractDate', 'kits'],
} as const;

/** Every column that is read: the template's, and those that only an export has. */
export const importFields = {
  customers: [
    ...templateFields.customers,
    'ward',
    'coordinates',
    'babySex',
    'birthWeightG',
    'otherBabies',
    'offerNote',
  ],
  nurses: templateFields.nurses,
} as const;

export const ImportField = z.enum([...importFields.customers, ...importFields.nurses]);
export type ImportField = z.infer<typeof ImportField>;

export const requiredFields: Record<ImportKind, readonly ImportField[]> = {
  customers: ['motherName', 'phone', 'address', 'district', 'service'],
  nurses: ['fullName', 'phone', 'districts', 'skills', 'contractDate', 'kits'],
};

/** What only a spreadsheet can get wrong. The rest are the forms' own codes. */
const sheetCodes = [
  'no_rows',
  'undecodable',
  'open_quote',
  'missing_column',
  'column_twice',
  'extra_cells',
  'formula_error',
  'phone_rounded',
  'retyped',
  'date',
  'month_first',
  'time',
  'ambiguous_time',
  'duration',
  'weekdays',
  'service',
  'kit',
  'ambiguous_district',
  'ambiguous_nurse',
  'incomplete_package',
  'repeated',
  'overlap',
  'duplicate',
] as const;
export type SheetCode = (typeof sheetCodes)[number];

export const ImportProblem = z.object({
  /** Null for a file that has no sheets. */
  sheet: z.nullable(z.string()),
  /** As the sheet numbers it. */
  row: z.int(),
  /** The header as the file spells it, or the column's letter if it has none. */
  column: z.string(),
  code: z.enum([...fieldCodes, ...sheetCodes]),
  /** It keeps every row of its sheet from being read. */
  wholeSheet: z.optional(z.literal(true)),
  field: z.optional(ImportField),
  /** The start of the cell. */
  value: z.optional(z.string()),
  /** What the cell could mean, or whom it clashes with. */
  names: z.optional(z.array(z.string())),
  /** The row that this one repeats or overlaps. */
  otherRow: z.optional(z.int()),
  /** When the overlap is. */
  at: z.optional(Time),
  /** What is left of a package that started in the past. */
  remaining: z.optional(z.object({ firstDay: Day, count: z.int() })),
});
export type ImportProblem = z.infer<typeof ImportProblem>;

/** Where a sheet's columns are. With no columns, the sheet is left out. */
export const ColumnMap = z.object({
  /** 0 if the sheet has no header. */
  headerRow: z.int().check(z.minimum(0)),
  /** Each field's column, counted from 0. */
  columns: z.partialRecord(ImportField, z.int().check(z.minimum(0))),
});
export type ColumnMap = z.infer<typeof ColumnMap>;

/** Maps made by hand, by the sheet's position from 0. */
export const Mapping = z.record(z.string(), ColumnMap);
export type Mapping = z.infer<typeof Mapping>;

/** How one sheet was understood. */
export const SheetLayout = z.extend(ColumnMap, {
  name: z.nullable(z.string()),
  used: z.boolean(),
  /** The columns that hold anything, each with its first value. */
  headers: z.array(z.object({ index: z.int(), title: z.string(), example: z.string() })),
  /** Rows that were left out as totals. */
  totalRows: z.array(z.int()),
});
export type SheetLayout = z.infer<typeof SheetLayout>;

export const ImportedPackage = z.object({
  firstDay: Day,
  clock: z.string(),
  count: z.int().check(...within({ min: 1, max: limits.sessionsPerRequest })),
  durationMin: Duration,
  weekdays: z.array(Weekday).check(z.minLength(1, 'invalid')),
});
export type ImportedPackage = z.infer<typeof ImportedPackage>;

/** A good row as it was understood, to check by eye. */
export const SampleRow = z.object({
  row: z.int(),
  name: z.string(),
  phone: z.string(),
  districts: z.array(z.string()),
  services: z.array(ServiceType),
  visits: z.optional(ImportedPackage),
  nurseName: z.optional(z.string()),
  availableDays: z.optional(z.array(Weekday)),
});
export type SampleRow = z.infer<typeof SampleRow>;

export const IssuedCode = z.object({
  fullName: z.string(),
  phone: z.string(),
  signInCode: z.string(),
});
export type IssuedCode = z.infer<typeof IssuedCode>;

export const ImportResult = z.object({
  /** Rows that were created or, in a preview, would be. */
  created: z.int(),
  /** Rows that are there already. */
  skipped: z.int(),
  /** Good rows that `limit` left for the next request. */
  remaining: z.int(),
  problems: z.array(ImportProblem),
  sheets: z.array(SheetLayout),
  /** The first of the good rows. */
  sample: z.array(SampleRow),
  /** Shown once and stored only as hashes. */
  codes: z.array(IssuedCode),
  /** Skipped nurses who have not set a password yet. */
  withoutPassword: z.int(),
});
export type ImportResult = z.infer<typeof ImportResult>;
