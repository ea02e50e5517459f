import type { Language } from '#types/accounts/account';
import {
  type ColumnMap,
  type ImportField,
  importFields,
  type SheetKind,
  type ImportProblem,
  requiredFields,
  type SheetLayout,
} from '#types/imports/import';
import { columnMessages } from '#shared/messages/spreadsheets/columns';
import { isBlank, plain, type Reading } from '../spreadsheets/cells/cell';
import { looksMonthFirst, looksSwapped, readDay } from '../spreadsheets/cells/dates';
import { hasLostLetters, isUndecodable } from '../spreadsheets/cells/text';
import { columnLetter, type Table, type TableRow } from '../spreadsheets/table';
import { findHeader, type Header, ROWS_SEARCHED } from './headers';
import { footerOf, holdsPhone, isBalance, isTotal } from './left-out';

const MAX_COLUMNS_SHOWN = 100;
const SHOWN_LENGTH = 80;
const dateFields: readonly ImportField[] = ['babyBirthDate', 'firstDay', 'contractDate', 'paidOn'];
const countFields: readonly ImportField[] = ['count', 'leftCount'];

export function shorten(cell: string): string {
  return cell.trim().slice(0, SHOWN_LENGTH).toWellFormed();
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
  readonly fields: readonly ImportField[];
  private readonly header: Header;
  private readonly body: readonly TableRow[];
  private readonly footer: readonly TableRow[];
  private monthFirst: boolean | undefined;
  private readonly days = new Map<string, Reading<string>>();
  private readonly swapped = new Map<ImportField, boolean>();

  constructor(
    readonly table: Table,
    private readonly kind: SheetKind,
    readonly byHand?: ColumnMap,
  ) {
    this.name = table.name;
    this.header = byHand
      ? { ...byHand, rivals: {} }
      : (findHeader(table.rows, kind) ?? unknownHeader(table.rows));
    const { headerRow, columns } = this.header;
    this.titles = table.rows.find((row) => row.number === headerRow)?.cells ?? [];
    this.fields = importFields[kind].filter((field) => columns[field] !== undefined);
    const below = table.rows.filter((row) => row.number > headerRow);
    this.footer = footerOf(below.slice(below.findLastIndex((row) => this.isTransfer(row)) + 1));
    this.body = below.slice(0, below.length - this.footer.length);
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

  /** Whether the spreadsheet has made the days of this column's date cells months. */
  hasSwappedDates(field: ImportField): boolean {
    const cellsThat = (areDates: boolean): string[] =>
      this.body
        .filter((row) => this.isDateCell(row, field) === areDates)
        .map((row) => this.cell(row, field));
    const swapped = this.swapped.get(field) ?? looksSwapped(cellsThat(true), cellsThat(false));
    this.swapped.set(field, swapped);
    return swapped;
  }

  /** A column repeats a few days thousands of times, so each is read once. */
  readDay(cell: string, earliest?: string): Reading<string> {
    const key = `${earliest} ${cell}`;
    const day = this.days.get(key) ?? readDay(cell, this.isMonthFirst, earliest);
    this.days.set(key, day);
    return day;
  }

  isDateCell(row: TableRow, field: ImportField): boolean {
    return row.dateCells?.includes(this.header.columns[field] ?? -1) ?? false;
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
    const lost = this.titles.findIndex(hasLostLetters);
    if (lost >= 0) return [{ ...place, column: columnLetter(lost), code: 'lost_letters' }];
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

  /** The rows that stand for someone: no totals, hidden rows, signatures or repeated headers. */
  records(): TableRow[] {
    return this.filled.filter((row) => !row.hidden && !this.isTotal(row));
  }

  layout(used: boolean): SheetLayout {
    const top = this.body.slice(0, ROWS_SEARCHED);
    const headers = Array.from({ length: MAX_COLUMNS_SHOWN }, (_, index) => ({
      index,
      title: shorten(this.titles[index] ?? ''),
      example: shorten(top.find((row) => row.cells[index])?.cells[index] ?? ''),
    }));
    const numbersOf = (rows: readonly TableRow[]): number[] =>
      used ? rows.map((row) => row.number) : [];
    return {
      name: this.name,
      used,
      headerRow: this.header.headerRow,
      columns: this.header.columns,
      headers: headers.filter(({ title, example }) => title || example),
      totalRows: numbersOf(this.body.filter((row) => this.isTotal(row))),
      hiddenRows: numbersOf(this.filled.filter((row) => row.hidden)),
      footerRows: numbersOf(this.footer),
      ignoredColumns: used ? this.ignoredColumns() : [],
      mayHideRows: this.table.mayHideRows ?? false,
    };
  }

  /** The rows with anything in a column that is read. */
  private get filled(): TableRow[] {
    const header = { number: 0, cells: [...this.titles] };
    return this.body.filter(
      (row) =>
        this.fields.some((field) => !isBlank(this.cell(row, field))) &&
        this.fields.some((field) => this.cell(row, field) !== this.cell(header, field)),
    );
  }

  /** Those that hold anything in any row, however far down. */
  private ignoredColumns(): string[] {
    const read = new Set(Object.values(this.header.columns));
    const ignored = new Set<number>();
    for (const { cells } of this.body)
      for (const [index, cell] of cells.entries())
        if (!read.has(index) && !isBlank(cell)) ignored.add(index);
    return [...ignored]
      .sort((a, b) => a - b)
      .slice(0, MAX_COLUMNS_SHOWN)
      .map((index) => this.titleAt(index));
  }

  /** A payer may write anything, so a statement's dated row is never a total or a signature. */
  private isTransfer(row: TableRow): boolean {
    return /^[^\p{L}]*\d/u.test(this.cell(row, 'paidOn'));
  }

  private isTotal(row: TableRow): boolean {
    if (this.kind === 'statement') return !this.isTransfer(row) && isBalance(row);
    const hasCount = countFields.some((field) => !isBlank(this.cell(row, field)));
    return !holdsPhone(this.cell(row, 'phone')) && isTotal(row, hasCount);
  }
}
