import { CsvError, parse } from 'csv-parse/sync';
import type { SheetKind } from '#types/imports/import';
import { fieldCount, findHeader, ROWS_SEARCHED } from '#lib/imports/headers';
import { isBlank } from '#lib/spreadsheets/cells/cell';
import { columnLetter, type Table, unguardFormula } from '#lib/spreadsheets/table';
import { Allowance } from './allowance';

/** In order of preference: a tab is least often part of a cell. */
const delimiters = ['\t', ';', ','];
const SAMPLE_BYTES = 64 * 1024;
const LONGEST_ROW = 1024 * 1024;

/** A stray quote swallows the rows up to the next quote, and leaves them in one cell. */
function swallowedRows(cell: string, delimiter: string): boolean {
  return cell.startsWith('"') && /[\r\n].*\d{3}/.test(cell) && cell.split(delimiter).length > 4;
}

function parseWith(bytes: Buffer, delimiter: string, to?: number): Table {
  const table: Table = { name: null, rows: [] };
  const allowance = new Allowance();
  let records = 0;
  const openQuote = (row: number, index: number): Table['fault'] => {
    return { row, column: columnLetter(index), code: 'open_quote' };
  };

  function keep(record: string[], { empty_lines }: { empty_lines: number }): null {
    // Excel obeys a first line such as "sep=;" and does not show it.
    if (records === 0 && record[0]?.startsWith('sep=')) return null;
    const number = ++records + empty_lines;
    allowance.spendCells(record.length);
    if (record.every(isBlank)) return null;
    allowance.spendRows(1);
    const swallower = record.findIndex((cell) => swallowedRows(cell, delimiter));
    if (swallower >= 0) table.fault ??= openQuote(number, swallower);
    table.rows.push({ number, cells: record.map(unguardFormula) });
    return null;
  }

  try {
    parse(bytes, {
      bom: true,
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      max_record_size: LONGEST_ROW,
      on_record: keep,
      to,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    table.fault ??= openQuote(records + Number(error['empty_lines']) + 1, Number(error['index']));
  }
  return table;
}

/** The delimiter that gives the best header or, without a known one, the widest rows. */
function chooseDelimiter(bytes: Buffer, kind: SheetKind): string {
  const trials = delimiters.map((delimiter) => {
    const { rows } = parseWith(bytes.subarray(0, SAMPLE_BYTES), delimiter, ROWS_SEARCHED);
    const widths = rows.map((row) => row.cells.length).sort((a, b) => a - b);
    const width = widths[Math.floor(widths.length / 2)] ?? 0;
    return { delimiter, width, fields: fieldCount(findHeader(rows, kind)) };
  });
  const [best] = trials.sort((a, b) => b.fields - a.fields || b.width - a.width);
  return best?.delimiter ?? ',';
}

/** A CSV file, or cells pasted from a sheet. */
export function readCsv(bytes: Buffer, kind: SheetKind): Table {
  return parseWith(bytes, chooseDelimiter(bytes, kind));
}
