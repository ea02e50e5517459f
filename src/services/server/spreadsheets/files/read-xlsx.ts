import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { isBlank } from '#lib/spreadsheets/cells/cell';
import { clockFromMinutes } from '#lib/spreadsheets/cells/times';
import type { Table } from '#lib/spreadsheets/table';
import { MINUTE } from '#lib/time/vietnam-time';
import { limits } from '#shared/limits';
import { invalid, Refusal } from '../../core/refusal';
import { Allowance } from './allowance';
import { EXCEL_DAY_ZERO, LAST_EXCEL_ROW } from './excel';

const MAX_PARTS = 2_000;

/** A cell with a time and no date falls on day 0, which the 1904 calendar puts here. */
const DAY_ZERO_1904 = Date.UTC(1904, 0, 1);

/** A row's number, or the address of a cell that has a value. */
const ADDRESS =
  /<(?:\w+:)?row [^<>]*?\br="(\d+)"|\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>(?:<f[^<]*(?:<\/f>)?)?<(?:\w+:)?(?:v>[^<]|is>)/g;

/** No part is unpacked to more than its stated size, so the stated sizes are enough to go by. */
function refuseIfBomb(bytes: Buffer): void {
  let parts = 0;
  let unpacked = 0;
  unzipSync(bytes, {
    filter({ originalSize, size }) {
      unpacked += Math.max(originalSize, size);
      if (unpacked > limits.spreadsheetUnpackedBytes || ++parts > MAX_PARTS)
        throw new Refusal('too_large');
      return false;
    },
  });
}

/** The reader fills the whole rectangle up to the last cell, however little it holds. */
function refuseIfSprawling(bytes: Buffer): void {
  const allowance = new Allowance();
  const sheets = unzipSync(bytes, { filter: ({ name }) => /worksheets\/[^/]+\.xml$/.test(name) });
  for (const xml of Object.values(sheets)) {
    let [height, width] = [0, 0];
    for (const [, anyRow, letters = '', row = 0] of strFromU8(xml).matchAll(ADDRESS)) {
      if (Number(anyRow) > LAST_EXCEL_ROW) throw new Refusal('too_large');
      if (Number(row) > height) allowance.spendRows(1);
      height = Math.max(height, Number(row));
      width = Math.max(width, columnNumber(letters));
    }
    allowance.spendCells(height * width);
  }
}

function columnNumber(letters: string): number {
  let number = 0;
  for (const letter of letters) number = number * 26 + letter.charCodeAt(0) - 64;
  return number;
}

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

export async function readXlsx(bytes: Buffer): Promise<Table[]> {
  try {
    refuseIfBomb(bytes);
    refuseIfSprawling(bytes);
    const sheets = await readXlsxFile(new Blob([bytes as Uint8Array<ArrayBuffer>]));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((cells, index) => ({ number: index + 1, cells: cells.map(textOf) }))
        .filter(({ cells }) => !cells.every(isBlank)),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : invalid('file', 'spreadsheet_damaged');
  }
}
