import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { FormControl } from '@angular/forms';
import { banks } from '#shared/billing/banks';
import { bankMessages } from '#shared/messages/billing/bank';
import { SelectField } from '../fields/select-field';
import { TextField } from '../fields/text-field';
import { injectMessages } from '../text/messages';

/** The two fields of a `BankAccount`. */
@Component({
  selector: 'app-bank-fields',
  imports: [SelectField, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <app-select-field [control]="bank()" [label]="t().bank" [choices]="choices" />
    <app-text-field [control]="account()" [label]="t().account" />
  `,
})
export class BankFields {
  readonly bank = input.required<FormControl<string>>();
  readonly account = input.required<FormControl<string>>();

  protected readonly t = injectMessages(bankMessages);
  protected readonly choices = banks.map(({ bin, name }) => ({ value: bin, label: name }));
}
