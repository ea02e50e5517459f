import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { Reason } from '#types/billing/account';
import { accountMessages } from '#shared/messages/billing/account';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import type { SendOptions } from '#interfaces/app/ui/saving/action';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';

export type VoidRequest = (body: { reason: string }, options: SendOptions) => Promise<unknown>;

@Component({
  selector: 'app-void-dialog',
  imports: [Dialog, Form, SubmitButton, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().void" [subheading]="what()">
      <form [appForm]="saving">
        <app-text-field
          [control]="form.controls.reason"
          [label]="t().reason"
          [hint]="t().voidHint"
        />
      </form>
      <app-submit footer danger [submission]="saving">{{ t().void }}</app-submit>
    </app-dialog>
  `,
})
export class VoidDialog {
  readonly what = input.required<string>();
  readonly send = input.required<VoidRequest>();

  readonly dialog = inject(DialogRef);
  protected readonly t = injectMessages(accountMessages);
  protected readonly form = inject(NonNullableFormBuilder).group({ reason: '' });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: Reason,
    send: (body, options) => this.send()(body, options),
    done: () => this.dialog.close(),
  });
}
