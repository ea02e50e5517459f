import { strToU8, zipSync } from 'fflate';

// Workbooks written byte by byte, for what no library here will write.

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export const textCell = (text) => `<c t="inlineStr"><is><t>${text}</t></is></c>`;
export const dateCell = (serial) => `<c s="1"><v>${serial}</v></c>`;

/** One sheet whose cells have no addresses, after a sheet that is only a chart. */
export function rawXlsx(rowsXml, settings = '') {
  const parts = {
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><workbookPr ${settings}/><sheets>
      <sheet name="Biểu đồ" sheetId="1" r:id="chart"/><sheet name="Khách" sheetId="2" r:id="sheet"/>
      </sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>
      <Relationship Id="chart" Type="${RELATIONS}/chartsheet" Target="chartsheets/sheet1.xml"/>
      <Relationship Id="sheet" Type="${RELATIONS}/worksheet" Target="worksheets/sheet1.xml"/>
      <Relationship Id="styles" Type="${RELATIONS}/styles" Target="styles.xml"/>
      <Relationship Id="texts" Type="${RELATIONS}/sharedStrings" Target="sharedStrings.xml"/>
      </Relationships>`,
    'xl/styles.xml': `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    'xl/sharedStrings.xml': `<sst ${MAIN}><si><t>Cổng </t><r><t>xanh</t></r></si></sst>`,
    'xl/chartsheets/sheet1.xml': `<chartsheet ${MAIN}/>`,
    'xl/worksheets/sheet1.xml': `<worksheet ${MAIN}><sheetData>${rowsXml}</sheetData></worksheet>`,
  };
  const entries = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

const words = (...values) => Buffer.from(new Uint16Array(values).buffer);
const longs = (...values) => Buffer.from(new Int32Array(values).buffer);
const utf16 = (text) => Buffer.from(text, 'utf16le');

function biff(id, ...parts) {
  const data = Buffer.concat(parts);
  return Buffer.concat([words(id, data.length), data]);
}

/** An Excel 97 workbook of text cells: [MS-XLS] records in an [MS-CFB] container. */
export function xlsOf(rows) {
  const [start, end] = [(kind) => biff(0x809, words(0x600, kind, 0, 0, 0, 0, 0, 0)), biff(0x0a)];
  const globals = (sheetAt) =>
    Buffer.concat([
      start(5),
      biff(0x85, longs(sheetAt), Buffer.from([0, 0, 1, 1]), utf16('A')),
      end,
    ]);
  const cells = rows.flatMap((row, y) =>
    row.map((text, x) => biff(0x204, words(y, x, 0, text.length), Buffer.from([1]), utf16(text))),
  );
  const SECTORS = 16;
  const stream = Buffer.alloc(SECTORS * 512);
  Buffer.concat([globals(globals(0).length), start(0x10), ...cells, end]).copy(stream);

  const [FREE, LAST, TABLE] = [-1, -2, -3];
  const entry = (name, type, child, first, size) => {
    const bytes = Buffer.alloc(128);
    utf16(name).copy(bytes);
    Buffer.concat([words(name.length * 2 + 2, type), longs(FREE, FREE, child)]).copy(bytes, 64);
    longs(first, size).copy(bytes, 116);
    return bytes;
  };
  const sector = (fill, ...parts) => Buffer.concat([...parts, Buffer.alloc(512, fill)], 512);
  const chain = Array.from({ length: SECTORS - 1 }, (_, index) => index + 3);
  return Buffer.concat([
    sector(
      0xff,
      Buffer.from('d0cf11e0a1b11ae1'.padEnd(48, '0'), 'hex'),
      words(0x3e, 3, 0xfffe, 9, 6, 0, 0, 0),
      longs(0, 1, 1, 0, 4096, LAST, 0, LAST, 0, 0),
    ),
    sector(0xff, longs(TABLE, LAST, ...chain, LAST)),
    sector(0, entry('Root Entry', 5, 1, LAST, 0), entry('Workbook', 2, FREE, 2, stream.length)),
    stream,
  ]);
}
