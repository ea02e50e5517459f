import type { ImportProblem } from '#types/imports/import';
import { noneWords } from '#shared/imports/words';
import { fold } from '../../text/search';

export type Hints = Pick<
  ImportProblem,
  'names' | 'otherRow' | 'at' | 'remaining' | 'customerId' | 'differences' | 'check'
>;

/** Why a cell gives no value. */
export class Unreadable {
  constructor(
    readonly code: ImportProblem['code'],
    readonly hints: Hints = {},
  ) {}
}

export type Reading<Value> = Value | Unreadable;

/** Folded, with single spaces. */
export function plain(cell: string): string {
  return fold(cell).replace(/\s+/g, ' ').trim();
}

/** Letters and digits alone, so that "Q.3", "q 3" and "Q3" are one key. */
export function keyOf(cell: string): string {
  return plain(cell).replace(/[^a-z0-9]/g, '');
}

/** The keys of a list with commas between. */
export function keysOf(words: string): string[] {
  return words.split(',').map(keyOf);
}

export function isBlank(cell: string): boolean {
  return !/[^\s\p{Cf}]/u.test(cell);
}

const noneKeys = new Set(keysOf(noneWords));

/** "-", "không" and the like, in a column that holds no free text. */
export function saysNone(cell: string): boolean {
  if (/\d/.test(cell)) return false;
  const text = plain(cell);
  return /^(?:[- ]*|n\/a)$/.test(text) || noneKeys.has(keyOf(text));
}

/** "Q1, Q3 và Q5": each item read, or the first that cannot be. */
export function readList<Item>(
  cell: string,
  readItem: (item: string) => Reading<Item>,
): Reading<Item[]> {
  const items = cell
    .normalize()
    .split(/[,;/|+&\r\n]|\s(?:và|va|and)\s/i)
    .filter((item) => !isBlank(item))
    .map(readItem);
  return items.find((item) => item instanceof Unreadable) ?? (items as Item[]);
}
