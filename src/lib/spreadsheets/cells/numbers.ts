import { normalizePhone } from '#types/core/fields';
import { plain, type Reading, Unreadable } from './cell';

/** Gives back the zero that Excel takes from a number. The forms' schemas judge the result. */
export function readPhone(cell: string): Reading<string> {
  let text = plain(cell).replace(/^['’]/, '');
  const [, digits, exponent] = /^(\d[.,]\d+)e\+?(\d+)$/.exec(text) ?? [];
  if (digits) {
    // "9.12E+08" has lost its last digits for good.
    if (digits.length - 2 < Number(exponent)) return new Unreadable('phone_rounded');
    text = String(Number(text.replace(',', '.')));
  }
  const whole = text.replace(/^(\d{9,}|\d+(?:[,. ]\d{3}){2,})[.,]00?$/, '$1');
  const phone = normalizePhone(whole.replace(/[,'’]/g, ''));
  return /^(?:[35789]\d{8}|2\d{9})$/.test(phone) ? `0${phone}` : phone;
}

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
