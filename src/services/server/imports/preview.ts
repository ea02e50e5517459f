import { type ImportKind, Mapping } from '#types/imports/import';
import { limits } from '#shared/limits';
import { openWorkbook, type Workbook } from '#lib/imports/workbook';
import type { Work } from '../core/context';
import { inSlices, letOthersIn } from '../core/pacing';
import { invalid } from '../core/refusal';
import type { Upload } from '../core/use-case';
import { tooManyRows } from '../spreadsheets/allowance';
import { readUpload } from '../spreadsheets/read-upload';
import type { Entry, Importer } from './importer';

const ROWS_AT_ONCE = 200;

function parseMapping(json = '{}'): Mapping {
  try {
    return Mapping.parse(JSON.parse(json));
  } catch {
    throw invalid('mapping', 'invalid');
  }
}

export async function openUpload(kind: ImportKind, file: Upload, json?: string): Promise<Workbook> {
  const mapping = parseMapping(json);
  const tables = await readUpload({ bytes: file.bytes, kind });
  await letOthersIn();
  const workbook = openWorkbook(tables, kind, mapping);
  if (workbook.rows.length > limits.spreadsheetRows) throw tooManyRows();
  return workbook;
}

export interface Preview<Item> {
  /** Ready to be created. */
  fresh: Item[];
  known: Item[];
}

/** Judges every row, and writes nothing. A commit starts with this, so both find the same problems. */
export async function preview<Item extends Entry>(
  work: Work,
  { rows }: Workbook,
  importer: Importer<Item>,
): Promise<Preview<Item>> {
  const unknown: Item[] = [];
  const known: Item[] = [];
  for await (const slice of inSlices(rows, ROWS_AT_ONCE)) {
    const entries = slice
      .flatMap((row) => importer.read(row) ?? [])
      .filter((entry) => !importer.repeats.isRepeat(entry));
    const found = await importer.findKnown(work, entries);
    for (const entry of entries) (found.has(entry) ? known : unknown).push(entry);
  }
  await importer.check(work, unknown);
  return { fresh: unknown.filter(({ row }) => row.isGood), known };
}
