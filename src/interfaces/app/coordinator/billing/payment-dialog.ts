import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { FormControl, NonNullableFormBuilder } from '@angular/forms';
import * as z from 'zod/mini';
import { NewPayment, type PaymentMethod, paymentMethods } from '#types/billing/account';
import { PositiveMoney } from '#types/billing/money';
import { addPayment } from '#types/contract/billing';
import type { Customer } from '#types/customers/customer';
import { accountMessages } from '#shared/messages/billing/account';
import { paidBy } from '#lib/billing/account';
import { formatMoney, readMoney } from '#lib/billing/money';
import { typedMoney } from '#lib/billing/typed-money';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { AmountField } from '#interfaces/app/ui/billing/amount-field';
import { askingIfLarge } from '#interfaces/app/ui/billing/large-amounts';
import { suggestAmount } from '#interfaces/app/ui/billing/suggest-amount';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { DateField } from '#interfaces/app/ui/fields/date-field';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import { BalanceAfter } from './balance-after';

const TypedPayment = z.extend(NewPayment, { amount: typedMoney(PositiveMoney) });

@Component({
  selector: 'app-payment-dialog',
  imports: [
    AmountField,
    BalanceAfter,
    ChipsField,
    DateField,
    Dialog,
    Form,
    SubmitButton,
    TextField,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let action = kind() === 'refund' ? t().refund : t().takePayment;
    <app-dialog [heading]="action" [subheading]="customer().motherName">
      <form [appForm]="saving">
        <app-amount-field
          [control]="form.controls.amount"
          [label]="t().amount"
          [errors]="{ over_credit: t().overCredit }"
        />
        <app-chips-field
          [control]="form.controls.method"
          [label]="t().method"
          [choices]="methods()"
        />
        <app-date-field [control]="form.controls.paidOn" [label]="t().paidOn" [max]="today()" />
        <app-text-field optional [control]="form.controls.note" [label]="t().note" />
      </form>
      <app-balance-after footer [balance]="after()" />
      <app-submit footer icon="check" [submission]="saving">{{ action }}</app-submit>
    </app-dialog>
  `,
})
export class PaymentDialog {
  readonly customer = input.required<Pick<Customer, 'id' | 'motherName'>>();
  readonly balance = input.required<number>();
  readonly kind = input.required<'payment' | 'refund'>();

  readonly dialog = inject(DialogRef);
  private readonly api = inject(Api);
  private readonly toasts = inject(Toasts);
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(accountMessages);
  protected readonly today = inject(Clock).today;
  protected readonly methods = computed(() => choicesOf(paymentMethods, this.t().methods));
  protected readonly form = inject(NonNullableFormBuilder).group({
    amount: '',
    method: new FormControl<PaymentMethod | null>(null),
    paidOn: this.today(),
    note: '',
  });
  private readonly typed = injectFormValue(this.form);
  private readonly due = computed(() =>
    this.kind() === 'refund' ? -this.balance() : this.balance(),
  );
  protected readonly after = computed(() => {
    const amount = readMoney(this.typed().amount);
    return amount === undefined
      ? undefined
      : this.balance() - paidBy({ kind: this.kind(), amount });
  });

  protected readonly saving = askingIfLarge(
    injectSubmission({
      form: this.form,
      schema: TypedPayment,
      send: (typed, options) => {
        const request = {
          params: { id: this.customer().id },
          body: { ...typed, kind: this.kind() },
        };
        return this.api.call(addPayment, request, options);
      },
      done: ({ amount }) => {
        this.toasts.show(this.t().saved[this.kind()](formatMoney(amount, this.language())));
        this.dialog.close();
      },
    }),
    () => [this.typed().amount],
    this.due,
  );

  constructor() {
    suggestAmount(this.form.controls.amount, () => this.due() || null);
  }
}
