import { computed, inject, type Signal } from '@angular/core';
import type { Language } from '#types/accounts/account';
import type { Messages } from '#shared/messages/define';
import { LanguageChoice } from '#services/device/accounts/language-choice';

export function injectLanguage(): Signal<Language> {
  return inject(LanguageChoice).current;
}

/** A screen's words in the current language: `t().title`. */
export function injectMessages<Texts>(messages: Messages<Texts>): Signal<Texts> {
  const language = injectLanguage();
  return computed(() => messages[language()]);
}
