import { type CellValue, readXls, readXlsx, type Sheet } from 'hucre/xlsx';
import type { FieldCode } from '#types/core/problem';
import { isBlank } from '#lib/spreadsheets/cells/cell';
import { clockFromMinutes } from '#lib/spreadsheets/cells/times';
import type { Table, TableRow } from '#lib/spreadsheets/table';
import { MINUTE } from '#lib/time/vietnam-time';
import { invalid, Refusal } from '../core/refusal';
import { Allowance } from './allowance';
import { trimXlsx } from './trim-xlsx';

/** A cell with a time and no date falls on day 0, which each of Excel's calendars puts elsewhere. */
const DAY_ZERO = { 1900: Date.UTC(1899, 11, 31), 1904: Date.UTC(1904, 0, 1) };

/** The library tells its limits from damage only in words. */
const OVER_LIMIT = /over the \d+ limit|outside the supported sheet bounds/;

/** The library gives a cell's wall-clock time as if it were UTC. */
function textOfDate(date: Date): string {
  const time = Math.round(date.getTime() / MINUTE) * MINUTE;
  const text = new Date(time).toJSON() as string | null;
  if (text === null) return '#####';
  if (date.getUTCFullYear() > 1904)
    return text.slice(0, 16).replace('T00:00', '').replace('T', ' ');
  return clockFromMinutes((time - DAY_ZERO[time >= DAY_ZERO[1904] ? 1904 : 1900]) / MINUTE);
}

function textOf(cell: CellValue): string {
  return cell instanceof Date ? textOfDate(cell) : String(cell ?? '');
}

/** A nurse's name merged down beside her five families is each one's. */
function fillMerges({ rows, merges = [] }: Sheet): void {
  for (const { startRow, endRow, startCol } of merges) {
    const value = rows[startRow]?.[startCol] ?? '';
    if (value === '') continue;
    for (const cells of rows.slice(startRow + 1, endRow + 1))
      if (cells.some((cell) => !isBlank(textOf(cell)))) cells[startCol] = value;
  }
}

function rowOf(sheet: Sheet, values: readonly CellValue[], index: number): TableRow {
  const row: TableRow = { number: index + 1, cells: values.map(textOf) };
  const { hidden, height } = sheet.rowDefs?.get(index) ?? {};
  if (hidden || height === 0) row.hidden = true;
  for (const [column, value] of values.entries()) {
    if (value instanceof Date) row.dateCells = [...(row.dateCells ?? []), column];
    // A formula that no spreadsheet has worked out yet is not a blank.
    if (value === null && sheet.cells?.get(`${index},${column}`)?.formula !== undefined)
      row.cells[column] = '#N/A';
  }
  return row;
}

function tableOf(sheet: Sheet, allowance: Allowance): Table {
  allowance.spendCells(sheet.rows.reduce((cells, row) => cells + row.length, 0));
  fillMerges(sheet);
  const rows = sheet.rows.flatMap((values, index) =>
    values.some((value) => !isBlank(textOf(value))) ? rowOf(sheet, values, index) : [],
  );
  allowance.spendRows(rows.length);
  return { name: sheet.name, hidden: sheet.hidden ?? sheet.veryHidden, rows };
}

async function tablesOf(
  read: () => Promise<{ sheets: Sheet[] }>,
  cause: FieldCode,
): Promise<Table[]> {
  try {
    const allowance = new Allowance();
    return (await read()).sheets.map((sheet) => tableOf(sheet, allowance));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw OVER_LIMIT.test(String(error)) ? new Refusal('too_large') : invalid('file', cause);
  }
}

export function readXlsxTables(archive: Buffer): Promise<Table[]> {
  return tablesOf(() => readXlsx(trimXlsx(archive)), 'spreadsheet_damaged');
}

/** A workbook with a password, and one older than Excel 97, start like an .xls and fail here. */
export async function readXlsTables(bytes: Buffer): Promise<Table[]> {
  const tables = await tablesOf(() => readXls(bytes), 'spreadsheet_format');
  return tables.map((table) => ({ ...table, mayHideRows: true }));
}

export function readHtmlTables(bytes: Buffer): Promise<Table[]> {
  return tablesOf(async () => {
    // Only this rare form needs the whole library, which takes time to load.
    const { fromHtml } = await import('hucre');
    return { sheets: [fromHtml(bytes.toString(), { typeInference: false })] };
  }, 'spreadsheet_format');
}
