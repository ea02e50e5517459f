import { effect, untracked } from '@angular/core';
import { FormControl } from '@angular/forms';
import { formatNumber } from '#lib/text/format/numbers';
import { injectLanguage } from '../text/messages';

/** Keeps the likeliest amount in a field until the user types her own. */
export function suggestAmount(
  control: FormControl<string>,
  amount: () => number | null | undefined,
): void {
  const language = injectLanguage();
  effect(() => {
    const suggested = amount() ?? -1;
    const text = suggested < 0 ? '' : formatNumber(suggested, language());
    if (control.pristine) untracked(() => control.setValue(text));
  });
}
