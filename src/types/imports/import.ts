import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import { SessionCheck } from '../booking/change';
import { Day, Id, Time, Weekday, within } from '../core/fields';
import { fieldCodes } from '../core/problem';
import { BabyRecord, Customer } from '../customers/customer';
import { Kit, ServiceType } from '../sessions/service';
import { Duration } from '../sessions/session';

export const importKinds = ['nurses', 'customers'] as const;
export const ImportKind = z.enum(importKinds);
export type ImportKind = z.infer<typeof ImportKind>;

/** All that is read from a sheet. A bank statement has no template, and a screen of its own. */
export const sheetKinds = [...importKinds, 'statement'] as const;
export type SheetKind = (typeof sheetKinds)[number];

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
    'babyAway',
    'offerNote',
    'contactName',
    'contactPhone',
    'leftCount',
    'doneCount',
    'renewal',
    'price',
    'paid',
    'owing',
  ],
  nurses: templateFields.nurses,
  statement: ['paidOn', 'credit', 'message', 'reference', 'sender', 'direction'],
} as const;

export const ImportField = z.enum([
  ...importFields.customers,
  ...importFields.nurses,
  ...importFields.statement,
]);
export type ImportField = z.infer<typeof ImportField>;

export const requiredFields: Record<SheetKind, readonly ImportField[]> = {
  customers: ['motherName', 'phone', 'address', 'district', 'service'],
  nurses: ['fullName', 'phone', 'districts', 'skills', 'contractDate', 'kits'],
  statement: ['paidOn', 'credit', 'message'],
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
  'three_phones',
  'retyped',
  'lost_letters',
  'swapped_date',
  'tick',
  'not_a_baby',
  'counts_differ',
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
  'too_long_for_hours',
  'past_midnight',
  'shared_phone',
  'second_package',
  'still_booked',
  'erased',
  'shares_bad_row',
  'blocked',
  'small_amount',
  'amounts_differ',
  'unmatched',
  'maybe_recorded',
] as const;

/** What does not keep a row out. */
const warningCodes = [
  'known_customer',
  'twin_added',
  'differs',
  'rows_differ',
  'same_phone',
  'maybe_erased',
  'one_after_another',
  'first_service_only',
  'none_left',
  'booking',
  'closure_skipped',
  'large_amount',
  'nothing_paid',
  'overpaid',
  'paid_without_price',
  'same_amounts',
  'money_left_out',
] as const;
export type SheetCode = (typeof sheetCodes | typeof warningCodes)[number];

/** The problems that marking the row as a renewal answers. */
export const renewalCodes: readonly string[] = [
  'repeated',
  'second_package',
  'still_booked',
  'erased',
] satisfies SheetCode[];

/** One value as the records have it and as the file does, each as the API writes it. */
export const Difference = z.object({ field: ImportField, stored: z.string(), inFile: z.string() });
export type Difference = z.infer<typeof Difference>;

export const ImportProblem = z.object({
  /** Null for a file that has no sheets. */
  sheet: z.nullable(z.string()),
  /** As the sheet numbers it. */
  row: z.int(),
  /** The header as the file spells it, or the column's letter if it has none. */
  column: z.string(),
  code: z.enum([...fieldCodes, ...sheetCodes, ...warningCodes]),
  /** It keeps every row of its sheet from being read. */
  wholeSheet: z.optional(z.literal(true)),
  field: z.optional(ImportField),
  /** The start of the cell. */
  value: z.optional(z.string()),
  /** What the cell could mean, or whom it clashes with. */
  names: z.optional(z.array(z.string())),
  /** The row that this one repeats or overlaps. */
  otherRow: z.optional(z.int()),
  /** When the overlap is, or the first session that a `booking` warning is about. */
  at: z.optional(Time),
  /** What is left of a package that started in the past. */
  remaining: z.optional(z.object({ firstDay: Day, count: z.int() })),
  /** The customer whom the row is about, or who has its phone. */
  customerId: z.optional(Id),
  differences: z.optional(z.array(Difference)),
  /** The booking form's findings, of all the row's sessions together. */
  check: z.optional(SessionCheck),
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
  /** Left out because they are hidden, by hand or by a filter. */
  hiddenRows: z.array(z.int()),
  /** Left out as the date and signatures under the table. */
  footerRows: z.array(z.int()),
  /** The columns that hold something and are not read. */
  ignoredColumns: z.array(z.string()),
  /** An .xls does not tell which rows are hidden, so all were read. */
  mayHideRows: z.boolean(),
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

/** How a row opens its customer's account. */
export const ImportedMoney = z.object({
  /** Of each of the row's packages, for all that was bought. Empty if the row tells only a debt. */
  prices: z.array(z.int()),
  /** Charged for what leaves no package to book. */
  unbooked: z.int(),
  paid: z.int(),
});
export type ImportedMoney = z.infer<typeof ImportedMoney>;

const SampleBaby = z.pick(BabyRecord, {
  babyAway: true,
  babyName: true,
  babyBirthDate: true,
  babySex: true,
  birthWeightG: true,
});

const SampleCustomer = z.extend(
  z.pick(Customer, {
    address: true,
    ward: true,
    lat: true,
    lng: true,
    contactName: true,
    contactPhone: true,
    notes: true,
    offerNote: true,
  }),
  { babies: z.array(SampleBaby) },
);

/** A good row with all that will be stored from it, to check by eye. */
export const SampleRow = z.object({
  sheet: z.nullable(z.string()),
  row: z.int(),
  name: z.string(),
  phone: z.string(),
  districts: z.array(z.string()),
  services: z.array(ServiceType),
  /** Left out for a customer who has a record already: it stays as it is. */
  customer: z.optional(SampleCustomer),
  /** The first of `packages`. */
  visits: z.optional(ImportedPackage),
  packages: z.optional(
    z.array(z.extend(ImportedPackage, { service: ServiceType, usedBefore: z.int() })),
  ),
  money: z.optional(ImportedMoney),
  nurseName: z.optional(z.string()),
  availableDays: z.optional(z.array(Weekday)),
  contractDate: z.optional(Day),
  kits: z.optional(z.array(Kit)),
});
export type SampleRow = z.infer<typeof SampleRow>;

export const IssuedCode = z.object({
  fullName: z.string(),
  phone: z.string(),
  signInCode: z.string(),
});
export type IssuedCode = z.infer<typeof IssuedCode>;

export const SAMPLE_SIZE = 20;

export const ImportResult = z.object({
  /** Rows that were created or, in a preview, would be. */
  created: z.int(),
  /** The customers or nurses whom the file's new rows are about. */
  people: z.int(),
  /** Rows that are there already. */
  skipped: z.int(),
  /** Good rows that `limit` left for the next request. */
  remaining: z.int(),
  problems: z.array(ImportProblem),
  /** What to look at before importing, though it keeps no row out. */
  warnings: z.array(ImportProblem),
  /** Names the judged file for `continueImport` and `listImportRows`, while rows remain. */
  runId: z.nullable(z.string()),
  sheets: z.array(SheetLayout),
  /** The first of the good rows. */
  sample: z.array(SampleRow),
  /** Shown once and stored only as hashes. */
  codes: z.array(IssuedCode),
  /** Skipped nurses who have not set a password yet. */
  withoutPassword: z.int(),
});
export type ImportResult = z.infer<typeof ImportResult>;
