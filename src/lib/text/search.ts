import { normalizePhone } from '#types/core/fields';

/** Lower case without accents, so that "HUỆ", "hue" and decomposed "Huệ" are one word. */
export function fold(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '').replaceAll('đ', 'd');
}

/** What a record is found by. The server stores it and the phone works it out. */
export function searchTextOf(...parts: (string | null | undefined)[]): string {
  return fold(parts.filter(Boolean).join(' '));
}

export function searchWords(query: string): string[] {
  const phone = normalizePhone(query);
  if (/^\d+$/.test(phone) && /^[0+]|^84/.test(query.trim())) return [phone];
  return fold(query)
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => (/^\d+(?:[.-]\d+)+$/.test(word) ? word.replace(/\D/g, '') : word));
}

/** Every word typed must match part of the text, in any order. */
export function matchesSearch(searchText: string, query: string): boolean {
  return searchWords(query).every((word) => searchText.includes(word));
}
