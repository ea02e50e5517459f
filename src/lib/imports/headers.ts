import {
  type ColumnMap,
  type ImportField,
  importFields,
  type SheetKind,
  sheetKinds,
} from '#types/imports/import';
import { otherHeaders } from '#shared/imports/headers';
import { headerAbbreviations } from '#shared/imports/words';
import { columnMessages } from '#shared/messages/spreadsheets/columns';
import { fileMessages } from '#shared/messages/spreadsheets/files';
import { groupBy } from '../core/collections';
import { keyOf, plain } from '../spreadsheets/cells/cell';
import type { TableRow } from '../spreadsheets/table';

/** A title, a logo and a few notes may stand above the header. */
export const ROWS_SEARCHED = 50;
const LONGEST_HEADER = 100;

interface Meaning {
  field: ImportField;
  /** The lower, the surer. */
  rank: number;
}

const exportHeaders = [fileMessages.vi.irregular, fileMessages.en.irregular];
const abbreviations = new Map(Object.entries(headerAbbreviations));

/** "ĐD phụ trách" and "Điều dưỡng phụ trách" share one key. */
function headerKey(header: string): string {
  return keyOf(plain(header).replace(/[a-z]+/g, (word) => abbreviations.get(word) ?? word));
}

function meaningsOf(kind: SheetKind): Map<string, Meaning> {
  const all = importFields[kind].flatMap((field) => {
    const own = [columnMessages.vi[field], columnMessages.en[field], field].join();
    return [own, ...(otherHeaders[field] ?? [])].flatMap((headers, rank) =>
      headers.split(',').map((header) => [headerKey(header), { field, rank }] as const),
    );
  });
  return new Map(all.sort(([, a], [, b]) => b.rank - a.rank));
}

const meanings = new Map(sheetKinds.map((kind) => [kind, meaningsOf(kind)]));

/** "Thời lượng (phút)" without its unit, or a bank's "Có / Credit" without its translation. */
function bareWordsOf(header: string, kind: SheetKind): string {
  const words = header.replace(/\(.*\)/s, '');
  return kind === 'statement' ? words.trim().replace(/[/\r\n].*/s, '') : words;
}

/** A header means what its bare words do, though less surely than they would alone. */
function meaningOf(header: string, kind: SheetKind): Meaning | undefined {
  if (header.length > LONGEST_HEADER) return undefined;
  const exact = meanings.get(kind)?.get(headerKey(header));
  const loose = exact ? undefined : meanings.get(kind)?.get(headerKey(bareWordsOf(header, kind)));
  return exact ?? (loose && { ...loose, rank: loose.rank + 0.5 });
}

export interface Header extends ColumnMap {
  /** Fields that two columns fit equally, with the second of them. */
  rivals: ColumnMap['columns'];
}

function readHeader({ number, cells }: TableRow, kind: SheetKind): Header {
  const known = cells.flatMap((cell, index) => {
    const meaning = cell && meaningOf(cell, kind);
    return meaning ? { ...meaning, index } : [];
  });
  const header: Header = { headerRow: number, columns: {}, rivals: {} };
  for (const [field, fitting] of groupBy(known, (column) => column.field)) {
    const [best, next] = fitting.sort((a, b) => a.rank - b.rank);
    header.columns[field] = best?.index;
    if (next && next.rank === best?.rank) header.rivals[field] = next.index;
  }
  // In a customer export, "Số buổi" is what is left already.
  if (cells.some((cell) => exportHeaders.includes(cell))) delete header.columns.doneCount;
  return header;
}

export function fieldCount(map: ColumnMap | undefined): number {
  return Object.keys(map?.columns ?? {}).length;
}

/** The first of the top rows that names the most fields, if one names at least two. */
export function findHeader(rows: readonly TableRow[], kind: SheetKind): Header | undefined {
  const [best] = rows
    .slice(0, ROWS_SEARCHED)
    .map((row) => readHeader(row, kind))
    .sort((a, b) => fieldCount(b) - fieldCount(a));
  return fieldCount(best) >= 2 ? best : undefined;
}
