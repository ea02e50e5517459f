import type { IssuedCode, SampleRow } from '#types/imports/import';
import type { Notice } from '#types/push/notice';
import type { Repeats } from '#lib/imports/repeats';
import type { Row } from '#lib/imports/row';
import type { Context, Work } from '../core/context';
import type { Refusal } from '../core/refusal';

export interface Entry {
  row: Row;
}

export interface BatchResult {
  codes?: IssuedCode[];
  /** Pushes that are still to be queued. */
  notices?: Notice[];
}

/** What differs between importing customers and importing nurses. */
export interface Importer<Item extends Entry> {
  /** Nothing, if the row has problems; it keeps them itself. */
  read(row: Row): Item | undefined;
  repeats: Repeats<Item>;
  /** Those that are in the company's records already. */
  findKnown(work: Work, entries: readonly Item[]): Promise<Set<Item>>;
  /** Gives a problem to each new entry that the records, or the rows above it, leave no room for. */
  check(work: Work, entries: readonly Item[]): Promise<void>;
  sampleOf(entry: Item): SampleRow;
  /** Each is one short transaction. */
  batches(entries: readonly Item[]): Item[][];
  write(context: Context, entries: readonly Item[]): Promise<BatchResult>;
  /** Gives a problem to an entry that passed the check, and met a change made since. */
  refuse(entry: Item, refusal: Refusal): void;
}
