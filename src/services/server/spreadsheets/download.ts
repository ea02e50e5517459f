import { Readable } from 'node:stream';
import { Download } from '../core/use-case';
import type { OutputSheet } from './output';
import { XLSX_TYPE } from './xlsx-parts';

/** The file is written only as fast as the caller takes it. */
function streamOf(chunks: AsyncIterable<Buffer>): Readable {
  return Readable.from(chunks, { objectMode: false });
}

export async function xlsxDownload(
  name: string,
  sheets: readonly OutputSheet[],
): Promise<Download> {
  const { writeXlsx } = await import('./write-xlsx');
  return new Download(XLSX_TYPE, streamOf(writeXlsx(sheets)), `${name}.xlsx`);
}

export async function csvDownload(name: string, sheet: OutputSheet): Promise<Download> {
  const { writeCsv } = await import('./write-csv');
  return new Download('text/csv; charset=utf-8', streamOf(writeCsv(sheet)), `${name}.csv`);
}
