import type { Language } from '#types/accounts/account';
import {
  type ColumnMap,
  type ImportField,
  importFields,
  type ImportKind,
  type ImportProblem,
  requiredFields,
  type SheetLayout,
} from '#types/imports/import';
import { columnMessages } from '#shared/messages/spreadsheets/columns';
import { isBlank, plain } from '../spreadsheets/cells/cell';
import { looksMonthFirst } from '../spreadsheets/cells/dates';
import { columnLetter, isUndecodable, type Table, type TableRow } from '../spreadsheets/table';
import { findHeader, type Header, ROWS_SEARCHED } from './headers';

const MAX_COLUMNS_SHOWN = 100;
const SHOWN_LENGTH = 80;
const dateFields: readonly ImportField[] = ['babyBirthDate', 'firstDay', 'contractDate'];

const TOTAL_LABEL =
  /^(?:tong|cong|total|totals|subtotal|grand total|sum)(?:[ :]+(?:cong|so|khach|hang|buoi|ca|nguoi|dieu duong|customers|nurses|sessions|\d+))*[ :]*$/;

export function shorten(cell: string): string {
  return cell.trim().slice(0, SHOWN_LENGTH).toWellFormed();
}

function holdsPhone(cell: string): boolean {
  return /(?:\d[ .-]?){9}/.test(cell);
}

/** With no header that we know, the widest of the top rows is one, unless it is a record. */
function unknownHeader(rows: readonly TableRow[]): Header {
  const width = (row: TableRow): number => row.cells.filter(Boolean).length;
  const top = rows.slice(0, ROWS_SEARCHED);
  const firstRecord = top.findIndex((row) => row.cells.some(holdsPhone));
  const [widest] = top
    .slice(0, firstRecord < 0 ? 1 : firstRecord)
    .sort((a, b) => width(b) - width(a));
  return { headerRow: widest?.number ?? 0, columns: {}, rivals: {} };
}

/** A table with its columns found, or mapped by hand. */
export class Sheet {
  readonly name: string | null;
  readonly titles: readonly string[];
  private readonly header: Header;
  private readonly body: readonly TableRow[];
  private monthFirst: boolean | undefined;

  constructor(
    readonly table: Table,
    private readonly kind: ImportKind,
    readonly byHand?: ColumnMap,
  ) {
    this.name = table.name;
    this.header = byHand
      ? { ...byHand, rivals: {} }
      : (findHeader(table.rows, kind) ?? unknownHeader(table.rows));
    const { headerRow } = this.header;
    this.titles = table.rows.find((row) => row.number === headerRow)?.cells ?? [];
    this.body = table.rows.filter((row) => row.number > headerRow);
  }

  get fields(): ImportField[] {
    return importFields[this.kind].filter((field) => this.header.columns[field] !== undefined);
  }

  get missingFields(): ImportField[] {
    return requiredFields[this.kind].filter((field) => !this.fields.includes(field));
  }

  get isMonthFirst(): boolean {
    return (this.monthFirst ??=
      dateFields.some((field) => /\bmm?\W?dd?\b/.test(plain(this.titleOf(field)))) ||
      looksMonthFirst(
        dateFields.flatMap((field) => this.body.map((row) => this.cell(row, field))),
      ));
  }

  cell(row: TableRow, field: ImportField): string {
    return row.cells[this.header.columns[field] ?? -1] ?? '';
  }

  titleAt(index: number): string {
    const title = this.titles[index] ?? '';
    return isBlank(title) || isUndecodable(title) ? columnLetter(index) : shorten(title);
  }

  titleOf(field: ImportField): string {
    const index = this.header.columns[field];
    return index === undefined ? columnMessages.vi[field] : this.titleAt(index);
  }

  /** A header for a copy of this column, by which the copy needs no mapping by hand. */
  titleToKeep(index: number, language: Language): string {
    const field = this.byHand && this.fields.find((name) => this.header.columns[name] === index);
    const title = this.titles[index] ?? '';
    if (!field) return title;
    const unit = /\(.*\)/.exec(title)?.[0] ?? '';
    return `${columnMessages[language][field]} ${unit}`.trim();
  }

  /** What stops the whole sheet from being read. */
  problems(): ImportProblem[] {
    const place = { sheet: this.name, row: this.header.headerRow || 1, wholeSheet: true } as const;
    const garbled = this.titles.findIndex(isUndecodable);
    if (garbled >= 0) return [{ ...place, column: columnLetter(garbled), code: 'undecodable' }];
    if (this.table.fault) return [{ ...place, ...this.table.fault }];

    const missing = this.missingFields.map((field): ImportProblem => {
      return { ...place, column: this.titleOf(field), code: 'missing_column', field };
    });
    const twice = this.fields.flatMap((field): ImportProblem[] => {
      const { columns, rivals } = this.header;
      if (rivals[field] === undefined) return [];
      const names = [columns[field] ?? 0, rivals[field]].map(columnLetter);
      return [{ ...place, column: this.titleOf(field), code: 'column_twice', field, names }];
    });
    return [...missing, ...twice];
  }

  /** The rows that stand for someone: no totals, repeated headers or bare row numbers. */
  records(): TableRow[] {
    const { fields } = this;
    const header = { number: 0, cells: [...this.titles] };
    return this.body.filter(
      (row) =>
        fields.some((field) => !isBlank(this.cell(row, field))) &&
        fields.some((field) => this.cell(row, field) !== this.cell(header, field)) &&
        !this.isTotal(row),
    );
  }

  layout(used: boolean): SheetLayout {
    const top = this.body.slice(0, ROWS_SEARCHED);
    const headers = Array.from({ length: MAX_COLUMNS_SHOWN }, (_, index) => ({
      index,
      title: shorten(this.titles[index] ?? ''),
      example: shorten(top.find((row) => row.cells[index])?.cells[index] ?? ''),
    }));
    return {
      name: this.name,
      used,
      headerRow: this.header.headerRow,
      columns: this.header.columns,
      headers: headers.filter(({ title, example }) => title || example),
      totalRows: used ? this.body.filter((row) => this.isTotal(row)).map((row) => row.number) : [],
    };
  }

  /** "Tổng cộng" and figures, or figures alone. Mrs Tống has more to her row than that. */
  private isTotal(row: TableRow): boolean {
    if (holdsPhone(this.cell(row, 'phone'))) return false;
    const words = row.cells.filter((cell) => /\p{L}/u.test(cell)).map(plain);
    if (words.length === 0) return !row.cells.some(holdsPhone) && !isBlank(this.cell(row, 'count'));
    return TOTAL_LABEL.test(words.join(' ').replace(/\b\d+ /g, ''));
  }
}
