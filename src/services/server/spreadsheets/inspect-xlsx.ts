import { unzipSync, zipSync } from 'fflate';
import { limits } from '#shared/limits';
import { Refusal } from '../core/refusal';
import { Allowance } from './allowance';
import { LAST_EXCEL_ROW } from './excel';

// What the reader neither guards against nor reports: sizes, merged and hidden parts, error cells.

const MAX_PARTS = 2_000;
const MERGE = /<(?:\w+:)?mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g;
const ERROR_CELL = / t="e"(?=[ >])/g;

/** One column's cells that are shown as one. */
export interface Merge {
  index: number;
  firstRow: number;
  lastRow: number;
}

export interface Inspected {
  /** The workbook for the reader, in which an error such as #N/A is text and not a blank. */
  bytes: ArrayBuffer;
  /** In the workbook's order. */
  sheets: { hidden: boolean; merges: Merge[] }[];
}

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
function measure(xml: string, allowance: Allowance): void {
  let [height, width] = [0, 0];
  for (const [, anyRow, letters = '', row = 0] of xml.matchAll(ADDRESS)) {
    if (Number(anyRow) > LAST_EXCEL_ROW) throw new Refusal('too_large');
    if (Number(row) > height) allowance.spendRows(1);
    height = Math.max(height, Number(row));
    width = Math.max(width, columnNumber(letters));
  }
  allowance.spendCells(height * width);
}

function columnNumber(letters: string): number {
  let number = 0;
  for (const letter of letters) number = number * 26 + letter.charCodeAt(0) - 64;
  return number;
}

function mergesIn(xml: string): Merge[] {
  return [...xml.matchAll(MERGE)].map(([, letters = '', firstRow, lastRow]) => ({
    index: columnNumber(letters) - 1,
    firstRow: Number(firstRow),
    lastRow: Number(lastRow),
  }));
}

/** A character a byte: enough for markup, at half the memory of decoded text. */
function markupOf({ buffer, byteOffset, length }: Uint8Array = new Uint8Array()): string {
  return Buffer.from(buffer, byteOffset, length).toString('latin1');
}

function tagsOf(part: Uint8Array | undefined, name: string): string[] {
  const pattern = new RegExp(`<(?:\\w+:)?${name} [^<]*`, 'g');
  return new TextDecoder().decode(part).match(pattern) ?? [];
}

export function inspectXlsx(archive: Buffer): Inspected {
  refuseIfBomb(archive);
  const parts = unzipSync(archive, { filter: ({ name }) => /\.(?:xml|rels)$/.test(name) });
  const links = tagsOf(parts['xl/_rels/workbook.xml.rels'], 'Relationship');
  const allowance = new Allowance();
  const sheets = tagsOf(parts['xl/workbook.xml'], 'sheet').map((tag) => {
    const id = /:id="([^"]*)"/.exec(tag)?.[1];
    const link = links.find((candidate) => candidate.includes(`Id="${id}"`)) ?? '';
    const path = `xl/${/Target="(?:\/xl\/)?([^"]*)"/.exec(link)?.[1]}`;
    const xml = markupOf(parts[path]);
    measure(xml, allowance);
    if (xml.search(ERROR_CELL) >= 0)
      parts[path] = Buffer.from(xml.replace(ERROR_CELL, ' t="str"'), 'latin1');
    return { hidden: / state="(?:hidden|veryHidden)"/.test(tag), merges: mergesIn(xml) };
  });
  return { bytes: zipSync(parts, { level: 0 }).buffer, sheets };
}
