import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import * as z from 'zod/mini';
import { PositiveMoney } from '#types/billing/money';
import { addPayAdjustment } from '#types/contract/pay';
import { type Adjustment, NewAdjustment } from '#types/pay/adjustment';
import type { Payslip } from '#types/pay/payslip';
import { moneyLimits } from '#shared/limits';
import { payDeskMessages } from '#shared/messages/pay/desk';
import { formatMoney } from '#lib/billing/money';
import { typedMoney } from '#lib/billing/typed-money';
import { Api } from '#services/device/api/api';
import { AmountField } from '#interfaces/app/ui/billing/amount-field';
import { ChipsField } from '#interfaces/app/ui/fields/chips-field';
import { injectFormValue } from '#interfaces/app/ui/fields/field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { choicesOf } from '#interfaces/app/ui/parts/choice';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

const kinds = ['bonus', 'advance', 'more', 'less'] as const;

/** An amount has no sign in a form, so a correction is chosen as one up or down. */
const TypedAdjustment = z.object({
  kind: z.enum(kinds),
  amount: typedMoney(PositiveMoney),
  reason: NewAdjustment.shape.reason,
});

@Component({
  selector: 'app-adjustment-dialog',
  imports: [AmountField, ChipsField, Dialog, Form, SubmitButton, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().adjust" [subheading]="payslip().nurseName">
      <form [appForm]="saving">
        <app-chips-field
          [control]="form.controls.kind"
          [label]="t().kind"
          [choices]="choices()"
          [hint]="kind() === 'advance' ? t().advanceHint : undefined"
        />
        <app-amount-field [control]="form.controls.amount" [label]="t().amount" />
        <app-text-field
          [control]="form.controls.reason"
          [label]="t().reason"
          [hint]="t().reasonHint"
        />
      </form>
      <app-submit footer icon="check" [submission]="saving" />
    </app-dialog>
  `,
})
export class AdjustmentDialog {
  readonly payslip = input.required<Payslip>();
  readonly dialog = inject<DialogRef<Adjustment>>(DialogRef);

  private readonly api = inject(Api);
  private readonly confirm = injectConfirm();
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(payDeskMessages);
  protected readonly choices = computed(() => choicesOf(kinds, this.t().kinds));
  protected readonly form = inject(NonNullableFormBuilder).group({
    kind: 'bonus',
    amount: '',
    reason: '',
  });
  protected readonly kind = injectFormValue(this.form.controls.kind);
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: TypedAdjustment,
    send: async ({ kind, amount, reason }, options) => {
      const heading = this.t().large(formatMoney(amount, this.language()));
      if (
        amount > moneyLimits.usual &&
        !(await this.confirm({ heading, confirm: this.t().adjust }))
      )
        return undefined;
      const { nurseId, month } = this.payslip();
      const body: NewAdjustment = {
        nurseId,
        month,
        reason,
        kind: kind === 'more' || kind === 'less' ? 'correction' : kind,
        amount: kind === 'less' ? -amount : amount,
      };
      return this.api.call(addPayAdjustment, { body }, options);
    },
    done: (adjustment) => adjustment && this.dialog.close(adjustment),
    explain: ({ code }) => (code === 'wrong_status' ? this.t().monthClosed : undefined),
  });
}
