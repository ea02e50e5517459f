import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import * as z from 'zod/mini';
import { Reason } from '#types/billing/account';
import { PositiveMoney } from '#types/billing/money';
import { adjustCharge } from '#types/contract/billing';
import type { Customer } from '#types/customers/customer';
import { accountMessages } from '#shared/messages/billing/account';
import { readMoney } from '#lib/billing/money';
import { typedMoney } from '#lib/billing/typed-money';
import { Api } from '#services/device/api/api';
import { AmountField } from '#interfaces/app/ui/billing/amount-field';
import { askingIfLarge } from '#interfaces/app/ui/billing/large-amounts';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { BalanceAfter } from './balance-after';

const TypedAdjustment = z.extend(Reason, { sign: z.number(), amount: typedMoney(PositiveMoney) });

@Component({
  selector: 'app-adjust-dialog',
  imports: [AmountField, BalanceAfter, ChipsField, Dialog, Form, SubmitButton, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().adjust" [subheading]="customer().motherName">
      <form [appForm]="saving">
        <app-chips-field [control]="form.controls.sign" [label]="t().charged" [choices]="signs()" />
        <app-amount-field [control]="form.controls.amount" [label]="t().amount" />
        <app-text-field [control]="form.controls.reason" [label]="t().reason" />
      </form>
      <app-balance-after footer [balance]="after()" />
      <app-submit footer icon="check" [submission]="saving" />
    </app-dialog>
  `,
})
export class AdjustDialog {
  readonly customer = input.required<Pick<Customer, 'id' | 'motherName'>>();
  readonly balance = input.required<number>();

  readonly dialog = inject(DialogRef);
  private readonly api = inject(Api);
  protected readonly t = injectMessages(accountMessages);
  protected readonly signs = computed(() => [
    { value: -1, label: this.t().lower },
    { value: 1, label: this.t().raise },
  ]);
  protected readonly form = inject(NonNullableFormBuilder).group({
    sign: -1,
    amount: '',
    reason: '',
  });
  private readonly typed = injectFormValue(this.form);
  protected readonly after = computed(
    () => this.balance() + this.typed().sign * (readMoney(this.typed().amount) ?? 0),
  );

  protected readonly saving = askingIfLarge(
    injectSubmission({
      form: this.form,
      schema: TypedAdjustment,
      send: ({ sign, amount, reason }, options) => {
        const request = {
          params: { id: this.customer().id },
          body: { amount: sign * amount, reason },
        };
        return this.api.call(adjustCharge, request, options);
      },
      done: () => this.dialog.close(),
    }),
    () => [this.typed().amount],
  );
}
