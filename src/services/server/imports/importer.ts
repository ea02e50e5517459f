import type { IssuedCode, SampleRow } from '#types/imports/import';
import type { Row } from '#lib/imports/row';
import type { Context, Work } from '../core/context';
import type { Refusal } from '../core/refusal';

/** What is written as one: a nurse, or a customer with her packages. */
export interface Item {
  rows: readonly Row[];
}

export interface Written {
  /** In rows. */
  created: number;
  codes?: IssuedCode[];
}

/** What differs between kinds of sheet. Reading the file, pacing and going on are the same for all. */
export interface Importer<Ready extends Item> {
  /** Gives each row its problems and warnings, and finds what is new. It writes nothing. */
  judge(work: Work, rows: readonly Row[]): Promise<Ready[]>;
  samplesOf(item: Ready): SampleRow[];
  /** Each is one short transaction. */
  batches(items: readonly Ready[]): Ready[][];
  /** Skips what someone else has written since it was judged. */
  write(context: Context, items: readonly Ready[]): Promise<Written>;
  /** Gives a problem to an item that was judged good, and met a change made since. */
  refuse(item: Ready, refusal: Refusal): void;
}

export function rowsIn(items: readonly Item[]): number {
  return items.reduce((sum, { rows }) => sum + rows.length, 0);
}
