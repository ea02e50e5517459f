import type * as z from 'zod/mini';
import type { ImportField, ImportProblem } from '#types/imports/import';
import { validate } from '../core/validation';
import {
  type Hints,
  isBlank,
  type Reading,
  saysNone,
  Unreadable,
} from '../spreadsheets/cells/cell';
import { readsBothWays } from '../spreadsheets/cells/dates';
import {
  hasLostLetters,
  isFormulaError,
  isRetyped,
  isUndecodable,
} from '../spreadsheets/cells/text';
import { columnLetter, type TableRow } from '../spreadsheets/table';
import { type Sheet, shorten } from './sheet';

/** No date, list or name is longer, and reading one that is would only take time. */
const LONGEST_VALUE = 2_000;

/** One record of a sheet. Reading it gathers its problems, at most one for each cell. */
export class Row {
  readonly problems: ImportProblem[] = [];
  /** What the coordinator should know, though it does not keep the row out. */
  readonly warnings: ImportProblem[] = [];

  constructor(
    readonly sheet: Sheet,
    readonly source: TableRow,
    /** The coordinator has answered this row's question on screen. */
    readonly isMarked = false,
  ) {
    // A comma without quotes pushes the cells after it into the wrong columns.
    const width = sheet.titles.length || Infinity;
    const extra = source.cells.findIndex((cell, index) => index >= width && !isBlank(cell));
    if (extra >= 0)
      this.problems.push({
        sheet: sheet.name,
        row: source.number,
        column: columnLetter(extra),
        code: 'extra_cells',
      });
  }

  get number(): number {
    return this.source.number;
  }

  get isGood(): boolean {
    return this.problems.length === 0;
  }

  /** Free text, as it was typed. */
  text(field: ImportField): string {
    const cell = this.sheet.cell(this.source, field);
    if (isBlank(cell)) return '';
    if (hasLostLetters(cell)) this.refuse(field, 'lost_letters');
    if (isUndecodable(cell)) this.refuse(field, 'undecodable');
    if (isFormulaError(cell)) this.refuse(field, 'formula_error');
    return cell.replace(/\r\n?/g, '\n').trim();
  }

  /** A note that the spreadsheet made a date is written day first again, and pointed out. */
  note(field: ImportField): string {
    const note = this.text(field);
    if (!this.sheet.isDateCell(this.source, field)) return note;
    this.warn(field, 'retyped');
    return note.replace(/^(\d{4})-(\d\d)-(\d\d)/, '$3/$2/$1');
  }

  /** A person's name, in which a question mark can only be a lost letter. */
  name(field: ImportField): string {
    const name = this.line(field);
    if (/\p{L}\?|\?\?/u.test(name)) this.refuse(field, 'lost_letters');
    return name;
  }

  /** Text for a field of one line, without the breaks that made it fit its column. */
  line(field: ImportField): string {
    const text = this.text(field);
    if (isRetyped(text)) this.refuse(field, 'retyped');
    return text
      .split(/[\n\t\u00A0]/)
      .map((part) => part.trim())
      .filter(Boolean)
      .join(' ');
  }

  /** Undefined if the cell says nothing, or nothing that can be read. */
  read<Value>(field: ImportField, readCell: (cell: string) => Reading<Value>): Value | undefined {
    const cell = this.text(field);
    if (cell.length > LONGEST_VALUE) return this.refuse(field, 'too_long');
    if (cell === '' || saysNone(cell)) return undefined;
    const value = readCell(cell);
    return value instanceof Unreadable ? this.refuse(field, value.code, value.hints) : value;
  }

  /** With `earliest`, a date may leave out its year. */
  day(field: ImportField, earliest?: string): string | undefined {
    const { sheet, source } = this;
    return this.read(field, (cell) =>
      sheet.isDateCell(source, field) && readsBothWays(cell) && sheet.hasSwappedDates(field)
        ? new Unreadable('swapped_date')
        : sheet.readDay(cell, earliest),
    );
  }

  /** Holds what was read to a form's own schema. */
  check<Schema extends z.ZodMiniType>(schema: Schema, input: object): z.output<Schema> | undefined {
    const result = validate(schema, input);
    if (!result.errors) return result.value;
    for (const { field, code } of result.errors) {
      const [name] = field.split('.');
      this.refuse(name === 'lat' || name === 'lng' ? 'coordinates' : (name as ImportField), code);
    }
    return undefined;
  }

  refuse(field: ImportField, code: ImportProblem['code'], hints: Hints = {}): undefined {
    if (!this.problems.some((problem) => problem.field === field))
      this.problems.push(this.remark(field, code, hints));
  }

  warn(field: ImportField, code: ImportProblem['code'], hints: Hints = {}): void {
    if (!this.warnings.some((warning) => warning.code === code))
      this.warnings.push(this.remark(field, code, hints));
  }

  remark(field: ImportField, code: ImportProblem['code'], hints: Hints = {}): ImportProblem {
    const value = shorten(this.sheet.cell(this.source, field));
    const column = this.sheet.titleOf(field);
    return {
      sheet: this.sheet.name,
      row: this.number,
      column,
      code,
      field,
      ...(value && { value }),
      ...hints,
    };
  }
}
