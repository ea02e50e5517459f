import {
  type ColumnMap,
  type ImportField,
  importFields,
  type ImportKind,
} from '#types/imports/import';
import { otherHeaders } from '#shared/imports/headers';
import { columnMessages } from '#shared/messages/spreadsheets/columns';
import { groupBy } from '../core/collections';
import { keyOf, keysOf } from '../spreadsheets/cells/cell';
import type { TableRow } from '../spreadsheets/table';

/** A title, a logo and a few notes may stand above the header. */
export const ROWS_SEARCHED = 50;
const LONGEST_HEADER = 100;

interface Meaning {
  field: ImportField;
  /** The lower, the surer. */
  rank: number;
}

function meaningsOf(kind: ImportKind): Map<string, Meaning> {
  return new Map(
    importFields[kind].flatMap((field) => {
      const own = [columnMessages.vi[field], columnMessages.en[field], field].join();
      return [own, ...(otherHeaders[field] ?? [])].flatMap((headers, rank) =>
        keysOf(headers).map((key) => [key, { field, rank }] as const),
      );
    }),
  );
}

const meanings = { customers: meaningsOf('customers'), nurses: meaningsOf('nurses') };

/** "Thời lượng (phút)" is "Thời lượng", though less surely than the bare words. */
function meaningOf(header: string, kind: ImportKind): Meaning | undefined {
  if (header.length > LONGEST_HEADER) return undefined;
  const exact = meanings[kind].get(keyOf(header));
  const loose = exact ? undefined : meanings[kind].get(keyOf(header.replace(/\(.*\)/s, '')));
  return exact ?? (loose && { ...loose, rank: loose.rank + 0.5 });
}

export interface Header extends ColumnMap {
  /** Fields that two columns fit equally, with the second of them. */
  rivals: ColumnMap['columns'];
}

function readHeader({ number, cells }: TableRow, kind: ImportKind): Header {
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
  return header;
}

export function fieldCount(map: ColumnMap | undefined): number {
  return Object.keys(map?.columns ?? {}).length;
}

/** The first of the top rows that names the most fields, if one names at least two. */
export function findHeader(rows: readonly TableRow[], kind: ImportKind): Header | undefined {
  const [best] = rows
    .slice(0, ROWS_SEARCHED)
    .map((row) => readHeader(row, kind))
    .sort((a, b) => fieldCount(b) - fieldCount(a));
  return fieldCount(best) >= 2 ? best : undefined;
}
