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
import { readDay } from '../spreadsheets/cells/dates';
import { columnLetter, isFormulaError, isUndecodable, type TableRow } from '../spreadsheets/table';
import { type Sheet, shorten } from './sheet';

/** No date, list or name is longer, and reading one that is would only take time. */
const LONGEST_VALUE = 2_000;

/** One record of a sheet. Reading it gathers its problems, at most one for each cell. */
export class Row {
  readonly problems: ImportProblem[] = [];

  constructor(
    readonly sheet: Sheet,
    readonly source: TableRow,
  ) {
    // A comma without quotes pushes the cells after it into the wrong columns.
    const width = sheet.titles.length || Infinity;
    const extra = source.cells.findIndex((cell, index) => index >= width && !isBlank(cell));
    if (extra >= 0)
      this.problems.push({ ...this.place, column: columnLetter(extra), code: 'extra_cells' });
  }

  get number(): number {
    return this.source.number;
  }

  get isGood(): boolean {
    return this.problems.length === 0;
  }

  private get place(): Pick<ImportProblem, 'sheet' | 'row'> {
    return { sheet: this.sheet.name, row: this.number };
  }

  /** Free text, as it was typed. */
  text(field: ImportField): string {
    const cell = this.sheet.cell(this.source, field).replace(/\r\n?/g, '\n');
    if (isUndecodable(cell)) this.refuse(field, 'undecodable');
    if (isFormulaError(cell)) this.refuse(field, 'formula_error');
    return isBlank(cell) ? '' : cell.trim();
  }

  /** Text for a field of one line, without the breaks that made it fit its column. */
  line(field: ImportField): string {
    return this.text(field)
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

  day(field: ImportField): string | undefined {
    return this.read(field, (cell) => readDay(cell, this.sheet.isMonthFirst));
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
    if (this.problems.some((problem) => problem.field === field)) return;
    const value = shorten(this.sheet.cell(this.source, field));
    const column = this.sheet.titleOf(field);
    this.problems.push({ ...this.place, column, code, field, ...(value && { value }), ...hints });
  }
}
