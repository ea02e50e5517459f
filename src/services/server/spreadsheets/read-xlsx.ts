import readXlsxFile from 'read-excel-file/universal';
import { isBlank } from '#lib/spreadsheets/cells/cell';
import { clockFromMinutes } from '#lib/spreadsheets/cells/times';
import type { Table, TableRow } from '#lib/spreadsheets/table';
import { MINUTE } from '#lib/time/vietnam-time';
import { invalid, Refusal } from '../core/refusal';
import { EXCEL_DAY_ZERO } from './excel';
import { inspectXlsx, type Merge } from './inspect-xlsx';

/** A cell with a time and no date falls on day 0, which the 1904 calendar puts here. */
const DAY_ZERO_1904 = Date.UTC(1904, 0, 1);

/** The reader gives a cell's wall-clock time as if it were UTC, a millisecond short at times. */
function textOfDate(date: Date): string {
  const time = Math.round(date.getTime() / MINUTE) * MINUTE;
  const text = new Date(time).toJSON() as string | null;
  if (text === null) return '#####';
  if (date.getUTCFullYear() > 1904)
    return text.slice(0, 16).replace('T00:00', '').replace('T', ' ');
  return clockFromMinutes(
    (time - (time >= DAY_ZERO_1904 ? DAY_ZERO_1904 : EXCEL_DAY_ZERO)) / MINUTE,
  );
}

function textOf(cell: unknown): string {
  return cell instanceof Date ? textOfDate(cell) : String((cell as string | number | null) ?? '');
}

/** A sheet of one chart has no `data`. A nurse's name merged down beside her five families is each one's. */
function rowsOf(data: readonly unknown[][] = [], merges: readonly Merge[] = []): TableRow[] {
  const rows = data.map((cells, index) => ({ number: index + 1, cells: cells.map(textOf) }));
  const filled = rows.filter(({ cells }) => !cells.every(isBlank));
  for (const { index, firstRow, lastRow } of merges) {
    const value = rows[firstRow - 1]?.cells[index];
    if (value) for (const { cells } of rows.slice(firstRow, lastRow)) cells[index] = value;
  }
  return filled;
}

export async function readXlsx(archive: Buffer): Promise<Table[]> {
  try {
    const { bytes, sheets } = inspectXlsx(archive);
    // Not a Blob: Node 20 never frees one that was read on a worker thread.
    const read = await readXlsxFile(bytes);
    return read.map(({ sheet, data }, index) => ({
      name: sheet,
      hidden: sheets[index]?.hidden,
      rows: rowsOf(data, sheets[index]?.merges),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : invalid('file', 'spreadsheet_damaged');
  }
}
