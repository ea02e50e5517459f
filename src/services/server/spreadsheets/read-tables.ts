import type { SheetKind } from '#types/imports/import';
import type { Table } from '#lib/spreadsheets/table';
import { invalid } from '../core/refusal';
import { readCsv } from './read-csv';
import { readHtmlTables, readXlsTables, readXlsxTables } from './read-workbook';

const ZIP = 'PK\x03\x04';
const XLS = '\xd0\xcf\x11\xe0';

/** Some banks save a web page under the name of a workbook. */
const HTML = /^\s*<(?:!doctype|html|head|meta|style|body|div|table)\b/i;

/** A PDF, a JPEG and a PNG. */
const otherFormats = ['%PDF', '\xff\xd8\xff', '\x89PNG'];

/** A file's sheets as text. Its name is not trusted to say what it is. */
export async function readTables(bytes: Buffer, kind: SheetKind): Promise<Table[]> {
  const start = bytes.toString('latin1', 0, 4);
  if (otherFormats.some((signature) => start.startsWith(signature)))
    throw invalid('file', 'spreadsheet_format');
  if (start === XLS) return readXlsTables(bytes);
  if (HTML.test(bytes.toString('utf8', 0, 256))) return readHtmlTables(bytes);
  return start === ZIP ? readXlsxTables(bytes) : [readCsv(bytes, kind)];
}
