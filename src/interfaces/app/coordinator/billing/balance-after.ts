import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { quoteMessages } from '#shared/messages/billing/desk';
import { describeBalance } from '#lib/billing/ledger';
import { injectLanguage } from '#interfaces/app/ui/text/messages';

/** The balance that a form would leave, once its amount can be read. */
@Component({
  selector: 'app-balance-after',
  host: { 'aria-live': 'polite' },
  imports: [],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `<p class="numeric">{{ text() }}</p>`,
})
export class BalanceAfter {
  readonly balance = input.required<number | undefined>();

  private readonly language = injectLanguage();
  protected readonly text = computed(() => {
    const [balance, language] = [this.balance(), this.language()];
    return balance === undefined
      ? ''
      : quoteMessages[language].afterwards(describeBalance(balance, language));
  });
}
