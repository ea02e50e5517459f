import { fieldErrorMessages } from '#shared/messages/common/field-errors';
import { importProblemMessages } from '#shared/messages/spreadsheets/problems';
import type { Language } from '#types/account';
import type { ImportProblem } from '#types/import';
import { formatDay, formatDayTime } from '../format/dates';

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
