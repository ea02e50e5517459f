import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { readMoney } from '#lib/billing/money';
import { Field } from '../fields/field';
import { TextField } from '../fields/text-field';
import { MoneyPipe } from './money-pipe';

/** An amount as people say it, such as "1tr5". Its value is the text: see `typedMoney`. */
@Component({
  selector: 'app-amount-field',
  imports: [MoneyPipe, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-text-field
      kind="amount"
      [control]="control()"
      [label]="label()"
      [optional]="optional()"
      [errors]="errors()"
      [placeholder]="placeholder()"
      [hint]="hint()"
      [unit]="understood() === undefined ? '₫' : '= ' + (understood() | money)"
    />
  `,
})
export class AmountField extends Field<string> {
  readonly placeholder = input('');

  protected readonly understood = computed(() => readMoney(this.value()));
}
