import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { voidPayAdjustment } from '#types/contract/pay';
import type { Adjustment } from '#types/pay/adjustment';
import { payDeskMessages } from '#shared/messages/pay/desk';
import { Api } from '#services/device/api/api';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-void-adjustment-dialog',
  imports: [Dialog, Form, SubmitButton, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().void">
      <form [appForm]="saving">
        <app-text-field [control]="form.controls.reason" [label]="t().reason" />
      </form>
      <app-submit footer danger [submission]="saving">{{ t().void }}</app-submit>
    </app-dialog>
  `,
})
export class VoidAdjustmentDialog {
  readonly id = input.required<string>();
  readonly dialog = inject<DialogRef<Adjustment>>(DialogRef);

  private readonly api = inject(Api);
  protected readonly t = injectMessages(payDeskMessages);
  protected readonly form = inject(NonNullableFormBuilder).group({ reason: '' });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: voidPayAdjustment.body,
    send: (body, options) =>
      this.api.call(voidPayAdjustment, { params: { id: this.id() }, body }, options),
    done: (adjustment) => this.dialog.close(adjustment),
  });
}
