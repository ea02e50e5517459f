import { Zip, ZipDeflate } from 'fflate';
import { LAST_EXCEL_ROW } from './excel';
import type { OutputSheet } from './output';
import { rowXml, SHEET_END, sheetPath, sheetStart, workbookParts } from './xlsx-parts';

/** A zip archive that is written one part after another, and handed over as it grows. */
class Archive {
  private readonly ready: Uint8Array[] = [];
  private part: ZipDeflate | undefined;
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.ready.push(chunk);
  });

  open(path: string): void {
    this.part = new ZipDeflate(path, { level: 1 });
    this.zip.add(this.part);
  }

  write(text: string, isLast = false): void {
    this.part?.push(Buffer.from(text), isLast);
  }

  take(): Buffer {
    return Buffer.concat(this.ready.splice(0));
  }

  end(): Buffer {
    this.zip.end();
    return this.take();
  }
}

/**
 * Streams a workbook. Spreadsheet libraries build the whole file in memory first, which a large
 * company's sessions would not fit. A sheet that outgrows Excel goes on in another.
 */
export async function* writeXlsx(
  sheets: readonly OutputSheet[],
  lastRow = LAST_EXCEL_ROW,
): AsyncGenerator<Buffer, void> {
  const archive = new Archive();
  const names: string[] = [];
  let row = 0;

  function openSheet(name: string, { headings }: OutputSheet): void {
    archive.open(`xl/${sheetPath(names.length)}`);
    archive.write(sheetStart(headings));
    names.push(name);
    row = 1;
  }

  for (const sheet of sheets) {
    openSheet(sheet.name, sheet);
    for await (const page of sheet.pages) {
      if (row + page.length > lastRow) {
        archive.write(SHEET_END, true);
        openSheet(`${sheet.name} ${names.length + 1}`, sheet);
      }
      archive.write(page.map((values) => rowXml(++row, values, sheet.headings)).join(''));
      yield archive.take();
    }
    archive.write(SHEET_END, true);
  }
  for (const [path, xml] of Object.entries(workbookParts(names))) {
    archive.open(path);
    archive.write(xml, true);
  }
  yield archive.end();
}
