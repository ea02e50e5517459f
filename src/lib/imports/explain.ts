import type { Language } from '#types/accounts/account';
import type { Difference, ImportField, ImportProblem, SheetLayout } from '#types/imports/import';
import type { Sex } from '#types/customers/customer';
import type { ServiceType } from '#types/sessions/service';
import { termMessages } from '#shared/messages/core/terms';
import { fileMessages } from '#shared/messages/spreadsheets/files';
import { fieldErrorMessages } from '#shared/messages/core/field-errors';
import { importMessages } from '#shared/messages/imports/imports';
import { importProblemMessages } from '#shared/messages/imports/problems';
import { columnMessages } from '#shared/messages/spreadsheets/columns';
import { describeWarnings } from '../booking/warnings';
import { groupBy } from '../core/collections';
import { districtName } from '../places/district-name';
import { formatDay, formatDayTime, formatDuration, formatWeekdays } from '../text/format/dates';
import { formatPhone } from '../text/format/numbers';

const formats: Partial<Record<ImportField, (value: string, language: Language) => string>> = {
  district: districtName,
  contactPhone: formatPhone,
  service: (value, language) => termMessages[language].shortServices[value as ServiceType],
  babySex: (value, language) => fileMessages[language].sexes[value as Sex],
  babyBirthDate: (value, language) => formatDay(value, language, 'date'),
  firstDay: (value, language) => formatDay(value, language, 'date'),
  durationMin: (value, language) => formatDuration(Number(value), language),
  weekdays: (value, language) => formatWeekdays(value.split(',').map(Number), language),
};

/** "Ngày bắt đầu: 07/01/2027 → 09/01/2027", from the record to the file. */
export function describeDifference(
  { field, stored, inFile }: Difference,
  language: Language,
): string {
  const [before, after] = [stored, inFile].map((value) =>
    value ? (formats[field]?.(value, language) ?? value) : '—',
  );
  return `${columnMessages[language][field]}: ${before} → ${after}`;
}

/** A problem's cause in words, and what to write instead. */
export function explain(problem: ImportProblem, language: Language): string {
  const { code, field, names, otherRow, at, remaining } = problem;
  const words = importProblemMessages[language];
  if (problem.check && at) {
    const warnings = describeWarnings(problem.check, language).join('; ');
    return `${words.codes.booking} (${formatDayTime(at, language)}): ${warnings}.`;
  }
  if (code === 'closure_skipped') return `${words.codes[code]} (${names?.join(', ')})`;
  const ofSheets: Partial<Record<string, string>> = words.codes;
  const ofForms: Partial<Record<string, string>> = fieldErrorMessages[language];
  const range = code === 'out_of_range' && field ? words.ranges[field] : undefined;
  const listed = names?.join('; ');
  const naming = code === 'same_phone' ? words.otherCustomer : words.couldBe;
  return [
    range ?? ofSheets[code] ?? ofForms[code] ?? ofForms['invalid'],
    listed && (at ? words.clashesWith(listed, formatDayTime(at, language)) : naming(listed)),
    remaining &&
      words.writeInstead(formatDay(remaining.firstDay, language, 'date'), remaining.count),
    otherRow && words.seeRow(otherRow),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Tells those that stop a whole sheet from those of single rows, which it groups. */
export function sortProblems(problems: readonly ImportProblem[]): {
  ofSheets: ImportProblem[];
  byRow: ImportProblem[][];
} {
  const ofRows = problems.filter(({ wholeSheet }) => !wholeSheet);
  return {
    ofSheets: problems.filter(({ wholeSheet }) => wholeSheet),
    byRow: [...groupBy(ofRows, ({ sheet, row }) => `${row} ${sheet}`).values()],
  };
}

/** A line for each cause that stops a sheet, with all the columns that share it. */
export function explainSheets(problems: readonly ImportProblem[], language: Language): string[] {
  const placeOf = ({ code, field, row, column }: ImportProblem): string => {
    if (code === 'missing_column' && field) return columnMessages[language][field];
    return field ? column : importProblemMessages[language].cell(row, column);
  };
  return [...groupBy(problems, ({ sheet }) => sheet)].flatMap(([sheet, ofSheet]) =>
    [...groupBy(ofSheet, (problem) => explain(problem, language))].map(([cause, alike]) => {
      const places = alike.filter(({ code }) => code !== 'no_rows').map(placeOf);
      return [sheet, places.join(', '), cause].filter(Boolean).join(': ');
    }),
  );
}

const ROWS_NAMED = 15;

/** A line for each kind of column and row that the import passes over. */
export function describeLeftOut(sheets: readonly SheetLayout[], language: Language): string[] {
  const words = importMessages[language].leftOutKinds;
  return sheets
    .filter(({ used }) => used)
    .flatMap((sheet) => {
      const lines = (['ignoredColumns', 'hiddenRows', 'totalRows', 'footerRows'] as const)
        .filter((kind) => sheet[kind].length > 0)
        .map((kind) => {
          const all = sheet[kind];
          const named = kind === 'ignoredColumns' ? all : all.slice(0, ROWS_NAMED);
          const more = all.length > named.length ? `… (${all.length})` : '';
          return `${words[kind]}: ${named.join(', ')}${more}`;
        });
      if (sheet.mayHideRows) lines.push(words.mayHideRows);
      return lines.map((line) => (sheets.length > 1 ? `${sheet.name} · ${line}` : line));
    });
}
