import type { Language } from '#types/accounts/account';
import type { ImportProblem } from '#types/imports/import';
import { fieldErrorMessages } from '#shared/messages/core/field-errors';
import { importProblemMessages } from '#shared/messages/imports/problems';
import { columnMessages } from '#shared/messages/spreadsheets/columns';
import { groupBy } from '../core/collections';
import { formatDay, formatDayTime } from '../text/format/dates';

/** A problem's cause in words, and what to write instead. */
export function explain(problem: ImportProblem, language: Language): string {
  const { code, field, names, otherRow, at, remaining } = problem;
  const words = importProblemMessages[language];
  const ofSheets: Partial<Record<string, string>> = words.codes;
  const ofForms: Partial<Record<string, string>> = fieldErrorMessages[language];
  const range = code === 'out_of_range' && field ? words.ranges[field] : undefined;
  const listed = names?.join('; ');
  return [
    range ?? ofSheets[code] ?? ofForms[code] ?? ofForms['invalid'],
    listed && (at ? words.clashesWith(listed, formatDayTime(at, language)) : words.couldBe(listed)),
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
