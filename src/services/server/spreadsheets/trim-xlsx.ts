import { unzipSync, zipSync } from 'fflate';
import { limits } from '#shared/limits';
import { Refusal } from '../core/refusal';
import { Allowance } from './allowance';

const MAX_PARTS = 2_000;

/** Pictures, charts, comments and links hang on a sheet's own list of relations. */
const UNNEEDED = /(?<!\.xml|\.rels)$|sheets\/_rels\/|^docProps\/|\/(?:pivot|externalLink|drawing)/;
const OTHER_SHEET = /\/(?:chartsheet|dialogsheet|xl(?:Intl)?Macrosheet)"/g;

/** A cell that has only a format, unless the next cell counts its place from it. */
const EMPTY_CELL = /<(?:\w+:)?c r="[^<>]*(?:\/>|><\/(?:\w+:)?c>)(?=\s*<(?:\/|(?:\w+:)?c r=))/g;
const EMPTY_ROW = /<(?:\w+:)?row r="[^<>]*(?:\/>|>\s*<\/(?:\w+:)?row>)(?=\s*<(?:\/|[^<>]* r=))/g;
/** The library would read the workbook's first text into such a cell. */
const NO_TEXT = / t="s"(?![^<>]*>\s*<(?:\w+:)?(?:f\b|v\b[^<>]*>\s*\d))/g;
/** The library would drop plain text that comes before formatted text in one cell. */
const PLAIN_START = /(<(?:si|is)>\s*)(<t\b[^<]*<\/t>)(?=\s*<r>)/g;
const ROW_END = /<\/(?:\w+:)?row>/;
const VALUE = /<(?:\w+:)?(?:v>[^<]|is>)/;

/** Some programs leave these out, and Excel opens their files all the same. */
const usualParts = {
  '[Content_Types].xml': Buffer.from('<Types/>'),
  '_rels/.rels': Buffer.from(
    '<Relationships><Relationship Id="book" Type="/officeDocument" Target="xl/workbook.xml"/></Relationships>',
  ),
};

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

function trimSheet(xml: string, allowance: Allowance): string {
  const trimmed = xml.replace(EMPTY_CELL, '').replace(EMPTY_ROW, '').replace(NO_TEXT, '');
  allowance.spendRows(trimmed.split(ROW_END).filter((row) => VALUE.test(row)).length);
  return trimmed;
}

/**
 * Holds a workbook to the limits on size, and leaves the library only its cells. The library
 * refuses a sheet that is a chart, and gives every formatted blank a place in memory.
 */
export function trimXlsx(archive: Buffer): Uint8Array {
  refuseIfBomb(archive);
  const parts = unzipSync(archive, { filter: ({ name }) => !UNNEEDED.test(name) });
  const allowance = new Allowance();
  for (const [path, { buffer, byteOffset, length }] of Object.entries(parts)) {
    // A character a byte: enough for markup, at half the memory of decoded text.
    const xml = Buffer.from(buffer, byteOffset, length).toString('latin1');
    const trimmed = xml.includes('sheetData') ? trimSheet(xml, allowance) : xml;
    const mended = trimmed.replace(OTHER_SHEET, '/worksheet"').replace(PLAIN_START, '$1<r>$2</r>');
    if (mended !== xml) parts[path] = Buffer.from(mended, 'latin1');
  }
  return zipSync({ ...usualParts, ...parts }, { level: 0 });
}
