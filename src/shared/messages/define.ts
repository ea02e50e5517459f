import type { Language } from '#types/accounts/account';

export type Messages<Texts> = Record<Language, Texts>;

/**
 * A screen's words in both languages. A text with values in it is a function. English must have
 * the shape of the Vietnamese, so a missing or extra translation fails the build.
 */
export function defineMessages<Texts>(messages: {
  vi: Texts;
  en: NoInfer<Texts>;
}): Messages<Texts> {
  return messages;
}

/** "1 visit", "2 visits". Vietnamese nouns have no plural. */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}
