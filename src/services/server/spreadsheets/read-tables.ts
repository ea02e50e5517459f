import type { ImportKind } from '#types/imports/import';
import type { Table } from '#lib/spreadsheets/table';
import { invalid } from '../core/refusal';
import { readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';

const ZIP = 'PK\x03\x04';

/** An .xls or a workbook with a password, a PDF, a JPEG and a PNG. */
const otherFormats = ['\xd0\xcf\x11\xe0', '%PDF', '\xff\xd8\xff', '\x89PNG'];

/** A file's sheets as text. Its name is not trusted to say what it is. */
export async function readTables(bytes: Buffer, kind: ImportKind): Promise<Table[]> {
  const start = bytes.toString('latin1', 0, 4);
  if (otherFormats.some((signature) => start.startsWith(signature)))
    throw invalid('file', 'spreadsheet_format');
  return start === ZIP ? readXlsx(bytes) : [readCsv(bytes, kind)];
}
