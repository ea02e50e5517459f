import { type SheetKind, Mapping } from '#types/imports/import';
import { limits } from '#shared/limits';
import { openWorkbook, type Workbook } from '#lib/imports/workbook';
import { letOthersIn } from '../core/pacing';
import { invalid } from '../core/refusal';
import type { Upload } from '../core/use-case';
import { tooManyRows } from '../spreadsheets/allowance';
import { readUpload } from '../spreadsheets/read-upload';

/** What the coordinator has decided about a file on screen. */
export interface Choices {
  mapping?: string;
  renewals?: string;
}

function parseMapping(json = '{}'): Mapping {
  try {
    return Mapping.parse(JSON.parse(json));
  } catch {
    throw invalid('mapping', 'invalid');
  }
}

export async function openUpload(
  kind: SheetKind,
  file: Upload,
  choices: Choices = {},
): Promise<Workbook> {
  const mapping = parseMapping(choices.mapping);
  const tables = await readUpload({ bytes: file.bytes, kind });
  await letOthersIn();
  const workbook = openWorkbook(tables, kind, mapping, new Set(choices.renewals?.split(',')));
  if (workbook.rows.length > limits.spreadsheetRows) throw tooManyRows();
  return workbook;
}
