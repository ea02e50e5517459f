import { columnLetter } from '#lib/spreadsheets/table';
import { DAY } from '#lib/time/vietnam-time';
import { EXCEL_DAY_ZERO } from './excel';
import type { ColumnType, Heading, Value } from './output';

// The XML of a plain workbook (ECMA-376). Text is written inline, never as a formula.

const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const SPREADSHEET = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const XLSX_TYPE = `${SPREADSHEET}.sheet`;
export const SHEET_END = '</sheetData></worksheet>';

/** Positions in `cellXfs` below. */
const styleOf: Record<ColumnType | 'header', number> = {
  number: 0,
  text: 1,
  day: 2,
  moment: 3,
  header: 4,
};
const usualWidths: Record<ColumnType, number> = { number: 10, text: 16, day: 12, moment: 17 };

const styles = `${XML}<styleSheet xmlns="${MAIN}">
<numFmts count="2"><numFmt numFmtId="164" formatCode="dd/mm/yyyy"/><numFmt numFmtId="165" formatCode="dd/mm/yyyy hh:mm"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><color rgb="FFFFFFFF"/><name val="Calibri"/></font></fonts>
<fills count="3"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill><fill><patternFill patternType="solid"><fgColor rgb="FF0B6B66"/></patternFill></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="5">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="165" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="49" fontId="1" fillId="2" borderId="0" xfId="0" applyFont="1" applyFill="1"/>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

const entities: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** What XML cannot hold is written `_x001B_`, so a text that looks like that is escaped too. */
function escape(text: string): string {
  return text.replace(
    /[&<>"\uFFFE\uFFFF]|(?![\n\t])\p{Cc}|_(?=x[\da-f]{4})/giu,
    (found) =>
      entities[found] ?? `_x${found.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

function cellXml(address: string, value: Value, type: keyof typeof styleOf): string {
  if (value == null || value === '') return '';
  const start = `<c r="${address}" s="${styleOf[type]}"`;
  if (typeof value === 'number') return `${start}><v>${value}</v></c>`;
  if (type !== 'day' && type !== 'moment')
    return `${start} t="inlineStr"><is><t xml:space="preserve">${escape(value)}</t></is></c>`;
  const wallClock = Date.parse(type === 'day' ? value : `${value.replace(' ', 'T')}Z`);
  return `${start}><v>${(wallClock - EXCEL_DAY_ZERO) / DAY}</v></c>`;
}

export function rowXml(
  number: number,
  values: readonly Value[],
  headings?: readonly Heading[],
): string {
  const cells = values.map((value, index) =>
    cellXml(
      columnLetter(index) + number,
      value,
      headings ? (headings[index]?.type ?? 'text') : 'header',
    ),
  );
  return `<row r="${number}">${cells.join('')}</row>`;
}

/** Up to and including a header that stays in view. Columns are typed, so a new phone keeps its zero. */
export function sheetStart(headings: readonly Heading[]): string {
  const columns = headings.map(({ title, type = 'text', width = usualWidths[type] }, index) => {
    const size = `width="${Math.max(width, title.length + 2)}" customWidth="1"`;
    return `<col min="${index + 1}" max="${index + 1}" ${size} style="${styleOf[type]}"/>`;
  });
  const header = rowXml(
    1,
    headings.map(({ title }) => title),
  );
  return `${XML}<worksheet xmlns="${MAIN}"><sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${columns.join('')}</cols><sheetData>${header}`;
}

function relationships(targets: readonly (readonly [type: string, target: string])[]): string {
  const entries = targets.map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`,
  );
  return `${XML}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${entries.join('')}</Relationships>`;
}

export function sheetPath(index: number): string {
  return `worksheets/sheet${index + 1}.xml`;
}

/** Everything but the sheets themselves, by path. */
export function workbookParts(sheetNames: readonly string[]): Record<string, string> {
  const paths = sheetNames.map((_, index) => sheetPath(index));
  const override = (path: string, type: string): string =>
    `<Override PartName="/xl/${path}" ContentType="${SPREADSHEET}.${type}+xml"/>`;
  const sheets = sheetNames.map(
    (name, index) =>
      `<sheet name="${escape(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml': `${XML}<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
${override('workbook.xml', 'sheet.main')}${override('styles.xml', 'styles')}
${paths.map((path) => override(path, 'worksheet')).join('')}</Types>`,
    '_rels/.rels': relationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `${XML}<workbook xmlns="${MAIN}" xmlns:r="${RELATIONSHIPS}">
<bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationships([
      ...paths.map((path) => ['worksheet', path] as const),
      ['styles', 'styles.xml'],
    ]),
    'xl/styles.xml': styles,
  };
}
