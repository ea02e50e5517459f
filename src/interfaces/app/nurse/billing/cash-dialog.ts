import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import * as z from 'zod/mini';
import { PositiveMoney } from '#types/billing/money';
import type { Session } from '#types/sessions/session';
import { doorCashMessages } from '#shared/messages/billing/door';
import { typedMoney } from '#lib/billing/typed-money';
import { DoorCash } from '#services/device/billing/door-cash';
import { AmountField } from '#interfaces/app/ui/billing/amount-field';
import { askingIfLarge } from '#interfaces/app/ui/billing/large-amounts';
import { suggestAmount } from '#interfaces/app/ui/billing/suggest-amount';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-cash-dialog',
  imports: [AmountField, Dialog, Form, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().record" [subheading]="session().customer?.motherName">
      <form [appForm]="saving">
        <app-amount-field
          [control]="form.controls.amount"
          [label]="t().amount"
          [hint]="t().final"
        />
      </form>
      <app-submit footer icon="check" [submission]="saving">{{ t().confirm }}</app-submit>
    </app-dialog>
  `,
})
export class CashDialog {
  readonly session = input.required<Session>();
  readonly asked = input.required<number>();

  readonly dialog = inject(DialogRef);
  private readonly cash = inject(DoorCash);
  protected readonly t = injectMessages(doorCashMessages);
  protected readonly form = inject(NonNullableFormBuilder).group({ amount: '' });
  protected readonly saving = askingIfLarge(
    injectSubmission({
      form: this.form,
      schema: z.object({ amount: typedMoney(PositiveMoney) }),
      send: ({ amount }) => this.cash.receive(this.session(), amount),
      done: () => this.dialog.close(),
    }),
    () => [this.form.controls.amount.value],
    this.asked,
  );

  constructor() {
    suggestAmount(this.form.controls.amount, this.asked);
  }
}
