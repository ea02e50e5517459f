import type { ImportField, ImportedMoney } from '#types/imports/import';
import { paidUpWords } from '#shared/imports/words';
import { moneyLimits } from '#shared/limits';
import { splitInProportion, sumOf } from '../billing/money';
import { keyOf, keysOf, plain, type Reading, Unreadable } from '../spreadsheets/cells/cell';
import { readAmount } from '../spreadsheets/cells/numbers';
import { hasSessionsLeft, type Size } from './package-cells';
import type { Row } from './row';

/** Nothing costs less, so a smaller figure was written in thousands or in millions. */
const LEAST_AMOUNT = 10_000;
const UNIT =
  /\(.*?\b(?:(nghin|ngan|k|x? ?1[.,]?000|thousands?)|trieu|tr|millions?)(?:d|vnd)?\b.*\)/;
const PER_SESSION = /^don gia|^unit price|(?:\/|\b(?:moi|mot|1|per)) ?(?:buoi|ca|session|visit)\b/;
const paidUpKeys = new Set(keysOf(paidUpWords));

/** Nothing is owed, whatever the price. */
const PAID_UP = 'paid_up';

export interface RowMoney extends ImportedMoney {
  /** The packages that `prices` are for, if they were booked before the import. */
  packageIds?: string[];
}

/** A bare number takes the unit that its header names, as in "Giá (nghìn đồng)". */
function readMoneyCell(row: Row, field: ImportField, cell: string): Reading<number> {
  const unit = /\p{L}/u.test(cell) ? null : UNIT.exec(plain(row.sheet.titleOf(field)));
  const amount = readAmount(unit ? `${cell} ${unit[1] ? 'k' : 'tr'}` : cell);
  if (amount instanceof Unreadable) return amount;
  if (Math.abs(amount) > moneyLimits.most || (amount < 0 && field !== 'owing'))
    return new Unreadable('out_of_range');
  return amount !== 0 && Math.abs(amount) < LEAST_AMOUNT ? new Unreadable('small_amount') : amount;
}

function readSettled(row: Row, field: 'paid' | 'owing'): number | typeof PAID_UP | undefined {
  return row.read(field, (cell) => {
    // An "x" under "Còn nợ" could as well say that she does owe.
    const isPaidUp = paidUpKeys.has(keyOf(cell)) && (field === 'paid' || cell.length > 1);
    return isPaidUp ? PAID_UP : readMoneyCell(row, field, cell);
  });
}

export function boughtOf({ count, usedBefore }: Size): number {
  return count + usedBefore;
}

function readPrice(row: Row, sessions: number): number | undefined {
  const price = row.read('price', (cell) => readMoneyCell(row, 'price', cell));
  if (price === undefined || !PER_SESSION.test(plain(row.sheet.titleOf('price')))) return price;
  return sessions > 0 ? price * sessions : row.refuse('count', 'required');
}

/** Splits a row's price between its services, by the sessions bought of each. */
function split(price: number, sizes: readonly Size[]): Omit<ImportedMoney, 'paid'> {
  const parts = splitInProportion(price, sizes.map(boughtOf));
  const prices = sizes.flatMap((size, index) => (hasSessionsLeft(size) ? (parts[index] ?? 0) : []));
  return { prices, unbooked: price - sumOf(prices, (part) => part) };
}

/** What a row's packages cost and what was paid, from any two of price, paid and owing. */
export function readMoneyCells(row: Row, sizes: readonly Size[]): ImportedMoney | undefined {
  const written = readPrice(row, sumOf(sizes, boughtOf));
  const [paidCell, owingCell] = [readSettled(row, 'paid'), readSettled(row, 'owing')];
  const paid = paidCell === PAID_UP ? undefined : paidCell;
  const owing = owingCell === PAID_UP ? 0 : (owingCell ?? (paidCell === PAID_UP ? 0 : undefined));
  if (paidCell === PAID_UP && owing !== 0) return row.refuse('owing', 'amounts_differ');

  const price = written ?? (paid !== undefined && owing !== undefined ? paid + owing : undefined);
  if (price === undefined) {
    if (paid) row.warn('paid', 'paid_without_price');
    // A debt alone says nothing of the price, so the packages stay without one.
    return owing ? { prices: [], unbooked: owing, paid: 0 } : undefined;
  }
  const settled = owing === undefined ? (paid ?? 0) : price - owing;
  if (price < 0 || settled < 0 || settled !== (paid ?? settled))
    return row.refuse('owing', 'amounts_differ');
  if (price > moneyLimits.most) return row.refuse('price', 'out_of_range');
  if (price > moneyLimits.usual) row.warn('price', 'large_amount');
  if (!row.sheet.fields.some((field) => field === 'paid' || field === 'owing') && price > 0)
    row.warn('price', 'nothing_paid');
  if (owing === undefined && settled > price) row.warn('paid', 'overpaid');
  return row.isGood ? { ...split(price, sizes), paid: settled } : undefined;
}

export function chargedBy({ prices, unbooked }: ImportedMoney): number {
  return sumOf(prices, (price) => price) + unbooked;
}
