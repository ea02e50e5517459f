import { stringify } from 'csv-stringify/sync';
import { guardFormula } from '#lib/spreadsheets/table';
import type { OutputSheet } from './output';

const options = {
  record_delimiter: 'windows',
  // Excel in Vietnam splits at semicolons, and would start a cell, or a formula, after a bare one.
  quoted_match: /[;\t\r\n]/,
  cast: { string: guardFormula },
} as const;

/** UTF-8 with a byte-order mark, without which Excel garbles the accents. */
export async function* writeCsv({ headings, pages }: OutputSheet): AsyncGenerator<Buffer, void> {
  yield Buffer.from(stringify([headings.map(({ title }) => title)], { ...options, bom: true }));
  for await (const page of pages) yield Buffer.from(stringify([...page], options));
}
