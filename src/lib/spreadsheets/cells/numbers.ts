import { readMoney } from '../../billing/money';
import { plain, type Reading, Unreadable } from './cell';

/** "1,5", "1.5" or "1.5E+01". "1.000" is one to some and a thousand to others, so it is neither. */
export function readNumber(text: string): number | undefined {
  return /^\d+(?:[.,]\d{1,2}|(?:[.,]\d+)?e\+?\d+)?$/.test(text)
    ? Number(text.replace(',', '.'))
    : undefined;
}

/** "10" or "10 buổi". */
export function readCount(cell: string): Reading<number> {
  const text = plain(cell).replace(/ ?(?:buoi|ca|lan|b|sessions?|visits?)$/, '');
  const count = readNumber(text);
  return count !== undefined && Number.isInteger(count) ? count : new Unreadable('not_a_number');
}

/** An amount as people or banks write it. "-500,000", "500,000-" and "(500,000)" are below zero. */
export function readAmount(cell: string): Reading<number> {
  const text = plain(cell).replace(/^'|^(?:vnd|₫) ?/, '');
  const digits = text.replace(/^[-+(] ?|[-)]$/g, '');
  const amount = readMoney(digits) ?? (/e\+?\d+$/.test(digits) ? readNumber(digits) : undefined);
  if (amount === undefined || !Number.isSafeInteger(amount)) return new Unreadable('amount');
  return /^[-(]|-$/.test(text) ? 0 - amount : amount;
}

/** "3200", "3.200" or "3 200 g". */
export function readGrams(cell: string): Reading<number> {
  const match = /^(\d?)[., ]?(\d{3}) ?g?$/.exec(plain(cell));
  return match ? Number(`${match[1]}${match[2]}`) : new Unreadable('use_grams');
}

/** "10.7769, 106.7009" */
export function readCoordinates(cell: string): Reading<{ lat: number; lng: number }> {
  const [lat = NaN, lng = NaN, ...more] = plain(cell)
    .split(/ ?[,;] ?/)
    .map(parseFloat);
  return Number.isNaN(lat + lng) || more.length > 0 ? new Unreadable('coordinates') : { lat, lng };
}
