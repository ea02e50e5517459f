import type { Language } from '#types/accounts/account';
import { formatNumber } from '../text/format/numbers';
import { fold } from '../text/search';

/** "1.500.000 ₫" in Vietnamese. It never breaks across lines. */
export function formatMoney(amount: number, language: Language): string {
  return `${amount < 0 ? '−' : ''}${formatNumber(Math.abs(amount), language, 0)}\u00a0₫`;
}

export function sumOf<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + amountOf(item), 0);
}

/** `amount` × `part` ÷ `whole`, rounded half up. It is exact where a double is not. */
export function shareOf(amount: number, part: number, whole: number): number {
  if (amount < 0) return 0 - shareOf(-amount, part, whole);
  return Number((2n * BigInt(amount) * BigInt(part) + BigInt(whole)) / (2n * BigInt(whole)));
}

/** Parts in proportion to `weights` that add up to `amount`, to the đồng. */
export function splitInProportion(amount: number, weights: readonly number[]): number[] {
  const shares = weights.some((weight) => weight > 0) ? weights : weights.map(() => 1);
  const whole = sumOf(shares, (share) => share);
  let sharesSoFar = 0;
  let given = 0;
  return shares.map((share) => {
    sharesSoFar += share;
    const part = shareOf(amount, sharesSoFar, whole) - given;
    given += part;
    return part;
  });
}

const CURRENCY = / ?(?:vnd|dong|d|₫)$/;
const PLAIN = /^(\d+|\d{1,3}([., ])\d{3}(?:\2\d{3})*)(?:[.,]00?)?$/;
const THOUSANDS = /^(.+?) ?(?:k|nghin|ngan)$/;
const MILLIONS = /^(\d+)(?:[.,](\d{1,6}))? ?(?:trieu|tr|cu|m|million) ?(.*)$/;

/**
 * An amount as people say it: "1.500.000", "1,500,000", "1500k", "1tr5" or "1,5 triệu".
 * Undefined for anything else, such as "1.5" or a negative amount.
 */
export function readMoney(typed: string): number | undefined {
  const text = fold(typed).trim().replace(/\s+/g, ' ').replace(CURRENCY, '');
  const amount = readMillions(text) ?? readThousands(text) ?? readPlain(text);
  return Number.isSafeInteger(amount) ? amount : undefined;
}

function readPlain(text: string): number | undefined {
  const digits = PLAIN.exec(text)?.[1];
  return digits === undefined ? undefined : Number(digits.replace(/\D/g, ''));
}

function readThousands(text: string): number | undefined {
  const count = THOUSANDS.exec(text)?.[1] ?? '';
  const [, whole, decimals] = /^(\d+)[.,](\d\d?)$/.exec(count) ?? [];
  if (whole && decimals) return Number(whole + decimals.padEnd(3, '0'));
  const thousands = readPlain(count);
  return thousands === undefined ? undefined : thousands * 1_000;
}

function readMillions(text: string): number | undefined {
  const [, whole, decimals, rest] = MILLIONS.exec(text) ?? [];
  if (!whole || (decimals && rest)) return undefined;
  // Bare digits after the unit are its decimals: "1tr5" and "1tr500" are the same.
  const fraction = decimals ?? (rest === 'ruoi' ? '5' : (rest ?? ''));
  if (/^\d{0,6}$/.test(fraction)) return Number(whole + fraction.padEnd(6, '0'));
  const thousands = readThousands(fraction);
  return thousands !== undefined && thousands < 1e6 ? Number(whole) * 1e6 + thousands : undefined;
}
