import { AnyPhone, normalizePhone } from '#types/core/fields';
import { plain, type Reading, Unreadable } from './cell';

const DIGITS = /(?:\(?\+)?\(?\d[\d .()\p{Pd}\u00A0]*\d/gu;
const JOINING_WORD = /(?<!\p{L})(?:hoặc|hoac|và|va|or|and|sđt|sdt|đt)(?!\p{L})/giu;

export interface Phones {
  phone: string;
  contactPhone?: string;
  contactName?: string;
  /** The first number has words beside it, which no field would keep. */
  hasRemark?: boolean;
}

/** Gives back the zero that Excel takes from a number. The forms' schemas judge the result. */
export function readPhone(cell: string): Reading<string> {
  if (/^0[1-9]\d+$/.test(cell)) return cell;
  let text = plain(cell).replace(/^'/, '');
  const [, digits, exponent] = /^(\d[.,]\d+)e\+?(\d+)$/.exec(text) ?? [];
  if (digits) {
    // "9.12E+08" has lost its last digits for good.
    if (digits.length - 2 < Number(exponent)) return new Unreadable('phone_rounded');
    text = String(Number(text.replace(',', '.')));
  }
  const phone = normalizePhone(text.replace(/^(\d{9,}|\d+(?:[,. ]\d{3}){2,})[.,]00?$/, '$1'));
  return /^(?:[35789]\d{8}|2\d{9})$/.test(phone) ? `0${phone}` : phone;
}

function isPhone(phone: Reading<string>): phone is string {
  return AnyPhone.safeParse(phone).success;
}

/** Digits that are one number, or two with only a space or a dash between them. */
function numbersIn(digits: string): Reading<string>[] {
  const whole = readPhone(digits);
  if (isPhone(whole)) return [whole];
  const pairs = [...digits.matchAll(/[ \p{Pd}]+/gu)].map(({ index }) =>
    [digits.slice(0, index), digits.slice(index)].map(readPhone),
  );
  return pairs.find((pair) => pair.every(isPhone)) ?? [whole];
}

function wordsIn(text = ''): string {
  return (text.replace(JOINING_WORD, '').match(/\p{L}+/gu) ?? []).join(' ');
}

/** "0912 345 678", or two numbers: "0912345678 / 0987654321 (chồng)". The second is the contact's. */
export function readPhones(cell: string): Reading<Phones> {
  const whole = readPhone(cell);
  if (whole instanceof Unreadable) return whole;
  if (isPhone(whole)) return { phone: whole };

  const text = cell.normalize('NFKC');
  const numbers = (text.match(DIGITS) ?? []).flatMap(numbersIn);
  if (!numbers.every(isPhone)) return { phone: whole };
  const [phone = whole, contactPhone, third] = numbers;
  if (third) return new Unreadable('three_phones');
  const labels = text.split(DIGITS).map(wordsIn);
  if (!contactPhone) return { phone, hasRemark: labels.some(Boolean) };
  // Whose number it is stands after it, or before it with a colon.
  const before = /([\p{L} ]+):[^\p{L}]*$/u.exec(text.split(DIGITS).at(-2) ?? '')?.[1];
  const contactName = wordsIn(before) || labels.at(-1);
  const hasRemark = labels.filter(Boolean).some((label) => label !== contactName);
  return { phone, contactPhone, contactName, hasRemark };
}
