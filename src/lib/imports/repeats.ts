import type { ImportField } from '#types/imports/import';
import { plain } from '../spreadsheets/cells/cell';
import type { Row } from './row';

/** Meets a file's rows in order, and knows those that stand for someone it has met. */
export class Repeats<Entry extends { row: Row }> {
  private readonly firsts = new Map<string, Entry>();

  constructor(
    private readonly identityOf: (entry: Entry) => string,
    private readonly field: ImportField,
  ) {}

  /** A plain copy is only skipped. One that says something else is refused, or that would be lost. */
  isRepeat(entry: Entry): boolean {
    const identity = this.identityOf(entry);
    const first = this.firsts.get(identity);
    if (!first) this.firsts.set(identity, entry);
    else if (contentOf(first) !== contentOf(entry))
      entry.row.refuse(this.field, 'repeated', { otherRow: first.row.number });
    return first !== undefined;
  }
}

function contentOf({ row, ...content }: { row: Row }): string {
  return plain(JSON.stringify(content));
}
