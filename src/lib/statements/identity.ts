import type { Transfer } from '#types/statements/statement';
import { groupBy } from '../core/collections';
import { keyOf } from '../spreadsheets/cells/cell';

/** Excel shows a long reference as "1.23457E+15", which no longer tells it from others. */
const ROUNDED = /^\d(?:[.,]\d+)?e\+?\d+$/i;

type Digest = (text: string) => string;

/** What a transfer is known by. It holds digests, so that a payer's words are not kept twice. */
export interface Marks {
  /** Of its day, amount and message, which every export of it has. */
  fingerprint: string;
  /** An export may lack these two. */
  reference: string | null;
  minute: number | null;
}

export interface Identity extends Marks {
  id: string;
}

export function marksOf(transfer: Omit<Transfer, 'id'>, digest: Digest): Marks {
  const { paidOn, amount, message, reference, clock } = transfer;
  const key = ROUNDED.test(reference) ? '' : keyOf(reference).replace(/^0+/, '');
  return {
    fingerprint: digest(`${paidOn} ${amount} ${keyOf(message)}`),
    reference: key ? digest(key) : null,
    minute: clock === null ? null : Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3)),
  };
}

/** Meets one sheet's transfers in order. Identical rows are different transfers, told by their turn. */
export function identifier(digest: Digest): (transfer: Omit<Transfer, 'id'>) => Identity {
  const turns = new Map<string, number>();
  return (transfer) => {
    const marks = marksOf(transfer, digest);
    const key = `${marks.fingerprint} ${marks.reference} ${marks.minute}`;
    const turn = (turns.get(key) ?? 0) + 1;
    turns.set(key, turn);
    return { id: digest(`${key} ${turn}`), ...marks };
  };
}

/** One export rounds the seconds that another cuts off. */
function couldBe(one: Marks, other: Marks): boolean {
  const isSameTime =
    one.minute === null || other.minute === null || Math.abs(one.minute - other.minute) <= 1;
  return isSameTime && (!one.reference || !other.reference || one.reference === other.reference);
}

/** For each of a file's transfers that was seen before, by its id, the record of it. None serves twice. */
export function recognise<Known extends Identity>(
  inFile: readonly Identity[],
  known: readonly Known[],
): Map<string, Known> {
  const ids = new Set(inFile.map(({ id }) => id));
  const pairs = new Map(known.filter(({ id }) => ids.has(id)).map((same) => [same.id, same]));
  const spare = groupBy(
    known.filter(({ id }) => !ids.has(id)),
    ({ fingerprint }) => fingerprint,
  );
  // Those with a reference choose first, since fewer records can be theirs.
  const others = inFile
    .filter(({ id }) => !pairs.has(id))
    .sort((a, b) => Number(!a.reference) - Number(!b.reference));
  for (const transfer of others) {
    const alike = spare.get(transfer.fingerprint) ?? [];
    const fitting = alike.filter((other) => couldBe(transfer, other));
    const same = fitting.find(({ reference }) => reference) ?? fitting[0];
    if (!same) continue;
    alike.splice(alike.indexOf(same), 1);
    pairs.set(transfer.id, same);
  }
  return pairs;
}
