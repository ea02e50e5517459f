import { normalizePhone } from '#types/core/fields';

/** Letters that are drawn like a Latin one: the three barred Ds, a dotless i, Cyrillic and Greek. */
const LOOK_ALIKES = 'đðɖıавекмнорстухіαο';
const LATIN = 'dddiabekmhopctyxiao';
const LOOK_ALIKE = new RegExp(`[${LOOK_ALIKES}]`, 'g');

/**
 * The one folding: lower case, without accents or invisible marks, so that "HUỆ", "hue" and
 * decomposed "Huệ" are one word. Changing it takes a migration of the stored `searchText`.
 */
export function fold(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[‘’ʼ]/g, "'")
    .replace(LOOK_ALIKE, (letter) => LATIN.charAt(LOOK_ALIKES.indexOf(letter)));
}

/** What a record is found by. The server stores it and the phone works it out. */
export function searchTextOf(...parts: (string | null | undefined)[]): string {
  return fold(parts.filter(Boolean).join(' '));
}

/** A phone number, or the start of one, is one word however it is spaced, also after a name. */
export function searchWords(query: string): string[] {
  return fold(query)
    .replace(/(?<!\S)\(?(?:\+\d|0|84)[\d .()-]*(?!\S)/g, (typed) => normalizePhone(typed))
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => (/^\d+(?:[.-]\d+)+$/.test(word) ? normalizePhone(word) : word));
}

/** Every word typed must match part of the text, in any order. */
export function matchesSearch(searchText: string, query: string): boolean {
  return searchWords(query).every((word) => searchText.includes(word));
}
