import { fold } from './search';

/** A key that tells "Thúy" from "Thủy", but not "Thuỷ" from "Thủy", which differ only in style. */
export function spellingOf(name: string): string {
  const words =
    name
      .toLowerCase()
      .normalize('NFKD')
      .replace(/[ðɖ]/g, 'đ')
      .replace(/\p{Cf}/gu, '')
      .match(/[\p{L}\p{M}\d]+/gu) ?? [];
  return words
    .map((word) => fold(word) + (word.match(/[\p{M}đ]/gu) ?? []).sort().join(''))
    .join(' ');
}

export function hasAccents(text: string): boolean {
  return /[\p{M}đðɖ]/iu.test(text.normalize('NFD'));
}
