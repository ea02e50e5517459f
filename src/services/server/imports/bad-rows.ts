import { type Language, languages } from '#types/accounts/account';
import { importProblemMessages } from '#shared/messages/imports/problems';
import { fileMessages } from '#shared/messages/spreadsheets/files';
import { groupBy } from '#lib/core/collections';
import { describeDifference, explain } from '#lib/imports/explain';
import type { Row } from '#lib/imports/row';
import type { Sheet } from '#lib/imports/sheet';
import { inSlices } from '../core/pacing';
import { Refusal } from '../core/refusal';
import { useCase } from '../core/use-case';
import { xlsxDownload } from '../spreadsheets/download';
import { type Column, type OutputSheet, sheetOf } from '../spreadsheets/output';
import { customerImporter } from './customers';
import { nurseImporter } from './nurses';
import { openUpload } from './open-upload';

const ROWS_AT_ONCE = 200;
const problemTitles = languages.map((language) => fileMessages[language].problem);

function describe(row: Row, language: Language): string {
  const problems = row.problems.flatMap((problem) => [
    `${problem.column}: ${explain(problem, language)}`,
    ...(problem.differences ?? []).map(
      (difference) => `${describeDifference(difference, language)}.`,
    ),
  ]);
  return `${importProblemMessages[language].row(row.number)}. ${problems.join(' ')}`;
}

/** The rows as they came, after a column that says what to mend, which replaces any earlier one. */
function sheetToMend(name: string, sheet: Sheet, rows: Row[], language: Language): OutputSheet {
  const width = rows.reduce((widest, { source }) => Math.max(widest, source.cells.length), 0);
  const columns = Array.from(
    { length: Math.max(width, sheet.titles.length) },
    (_, index): Column<Row> => ({
      title: sheet.titleToKeep(index, language),
      value: ({ source }) => source.cells[index],
    }),
  );
  const problem: Column<Row> = {
    title: fileMessages[language].problem,
    width: 70,
    value: (row) => describe(row, language),
  };
  const kept = columns.filter(({ title }) => !problemTitles.includes(title));
  return sheetOf(name, [problem, ...kept], inSlices(rows, ROWS_AT_ONCE));
}

export const getBadRows = useCase(
  'getBadRows',
  async (context, { params: { kind }, query, file }) => {
    const { language = context.actor.language } = query;
    const workbook = await openUpload(kind, file, query);
    const importer = await { nurses: nurseImporter, customers: customerImporter }[kind](context);
    await importer.judge(context, workbook.rows);

    const words = fileMessages[language];
    const bySheet = groupBy(
      workbook.rows.filter((row) => !row.isGood),
      (row) => row.sheet,
    );
    if (bySheet.size === 0) throw new Refusal('not_found');
    const sheets = [...bySheet].map(([sheet, rows]) =>
      sheetToMend(sheet.name ?? words.sheets[kind], sheet, rows, language),
    );
    return xlsxDownload(`${words.fileNames[kind]}-${words.fileNames.badRows}`, sheets);
  },
);
