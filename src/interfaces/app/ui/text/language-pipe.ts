import { inject, type PipeTransform } from '@angular/core';
import type { Language } from '#types/accounts/account';
import { Clock } from '#services/device/core/clock';
import { injectLanguage } from './messages';

/**
 * The base of pipes whose text depends on the language. They must be impure to follow a switch,
 * so this remembers the last answer. A missing value shows as nothing.
 */
export abstract class LanguagePipe<Value, Style = never> implements PipeTransform {
  private readonly language = injectLanguage();
  private readonly today = inject(Clock).today;
  private last?: { inputs: unknown[]; text: string };

  protected abstract format(
    value: Value,
    language: Language,
    style?: Style,
    today?: string,
  ): string;

  transform(value: Value | null | undefined, style?: Style): string {
    if (value == null || value === '') return '';
    const language = this.language();
    const inputs = [value, language, style, this.today()];
    if (!this.last?.inputs.every((input, index) => input === inputs[index])) {
      this.last = { inputs, text: this.format(value, language, style, this.today()) };
    }
    return this.last.text;
  }
}
