import type { Language } from '#types/accounts/account';

const formats = new Map<string, Intl.NumberFormat>();

/** "3.240" and "38,5" in Vietnamese. Without `decimals` it shows up to two, as needed. */
export function formatNumber(value: number, language: Language, decimals?: number): string {
  const key = `${language} ${decimals}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(language, {
      minimumFractionDigits: decimals ?? 0,
      maximumFractionDigits: decimals ?? 2,
    });
  formats.set(key, format);
  return format.format(value);
}

/** Country codes have three digits, but for these. */
const FOREIGN = /^\+([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})(\d+)$/;

/** "0912 345 678", "028 3822 1234" or "+82 10 5550 0123": grouped as people read them aloud. */
export function formatPhone(phone: string): string {
  const [, country, national] = FOREIGN.exec(phone) ?? [];
  if (national) return `+${country} ${national.replace(/(?<=\d\d)(?=(?:\d{4})+$)/g, ' ')}`;
  return phone
    .replace(/^(0\d{3})(\d{3})(\d{3})$/, '$1 $2 $3')
    .replace(/^(0\d{2})(\d{4})(\d{4})$/, '$1 $2 $3')
    .replace(/^(1[89]00)(\d{4,6})$/, '$1 $2');
}
