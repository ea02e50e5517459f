import type { SheetKind, ImportProblem, Mapping, SheetLayout } from '#types/imports/import';
import type { Table } from '../spreadsheets/table';
import { markOf } from './column-map';
import { Row } from './row';
import { Sheet } from './sheet';

export interface Workbook {
  layouts: SheetLayout[];
  /** Of the sheets that can be read. */
  rows: Row[];
  /** Of the sheets that cannot. */
  problems: ImportProblem[];
}

/**
 * Every visible sheet with all the required columns, and any mapped by hand. If there is none, the one
 * that comes closest, so that the coordinator hears what it lacks.
 */
function chooseSheets(sheets: readonly Sheet[]): Sheet[] {
  const open = sheets.filter(({ byHand, fields, table }) =>
    byHand ? fields.length > 0 : !table.hidden && table.rows.length > 0,
  );
  const chosen = open.filter((sheet) => sheet.byHand ?? sheet.missingFields.length === 0);
  if (chosen.length > 0) return chosen;
  return open.sort((a, b) => b.fields.length - a.fields.length).slice(0, 1);
}

/** Finds the records in a file's sheets. */
export function openWorkbook(
  tables: readonly Table[],
  kind: SheetKind,
  mapping: Mapping = {},
  marked: ReadonlySet<string> = new Set(),
): Workbook {
  const sheets = tables.map((table, index) => new Sheet(table, kind, mapping[index]));
  const chosen = chooseSheets(sheets);
  const problems = chosen.flatMap((sheet) => sheet.problems());
  const rows = chosen
    .filter((sheet) => sheet.problems().length === 0)
    .flatMap((sheet) =>
      sheet
        .records()
        .map(
          (record) =>
            new Row(sheet, record, marked.has(markOf(sheets.indexOf(sheet), record.number))),
        ),
    );
  if (rows.length === 0 && problems.length === 0)
    problems.push({ sheet: null, row: 1, column: 'A', code: 'no_rows', wholeSheet: true });
  return { layouts: sheets.map((sheet) => sheet.layout(chosen.includes(sheet))), rows, problems };
}
