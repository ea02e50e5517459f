import type { ImportProblem } from '#types/imports/import';

export interface TableRow {
  /** As the sheet shows it, from 1. */
  number: number;
  /** A date cell reads `2027-04-03` and a time cell `09:30`. */
  cells: string[];
  /** The columns whose cell the spreadsheet holds as a date or a time, and not as text. */
  dateCells?: number[];
  /** By hand or by a filter. */
  hidden?: boolean;
}

/** One sheet as text, without its blank rows. */
export interface Table {
  name: string | null;
  rows: TableRow[];
  hidden?: boolean;
  /** From an .xls, whose hidden rows and sheets cannot be told from the others. */
  mayHideRows?: boolean;
  /** Why the sheet cannot be trusted from some cell on. */
  fault?: Pick<ImportProblem, 'row' | 'column' | 'code'>;
}

/** A, B, … Z, AA, for a column counted from 0. */
export function columnLetter(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnLetter(Math.floor(index / 26) - 1) + letter;
}

const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

/** Excel runs a CSV cell that starts like a formula, unless an apostrophe comes first. */
export function guardFormula(cell: string): string {
  return FORMULA_START.test(cell) ? `'${cell}` : cell;
}

/** Undoes `guardFormula`, and the `="0912345678"` with which other programs keep a zero. */
export function unguardFormula(cell: string): string {
  if (cell.startsWith("'") && FORMULA_START.test(cell)) return cell.slice(1);
  return cell.replace(/^="([^"]*)"$/, '$1');
}
