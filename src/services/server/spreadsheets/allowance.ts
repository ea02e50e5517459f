import { limits } from '#shared/limits';
import { Refusal } from '../core/refusal';

/** Titles, headers, totals and a sheet of notes are not records. */
const OTHER_ROWS = 500;

export function tooManyRows(): Refusal {
  return new Refusal('too_large', { errors: [{ field: 'file', code: 'too_many' }] });
}

/** Counts what a file holds while it is read, and refuses it as soon as that is too much. */
export class Allowance {
  private rows = 0;
  private cells = 0;

  spendRows(count: number): void {
    this.rows += count;
    if (this.rows > limits.spreadsheetRows + OTHER_ROWS) throw tooManyRows();
  }

  spendCells(count: number): void {
    this.cells += count;
    if (this.cells > limits.spreadsheetCells) throw new Refusal('too_large');
  }
}
