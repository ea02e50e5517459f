import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { waiveMakeUp } from '#types/contract/sessions';
import { waiverMessages } from '#shared/messages/booking/changes';
import { Api } from '#services/device/api/api';
import { NotesField } from '#interfaces/app/ui/fields/notes-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-waiver-dialog',
  imports: [Dialog, Form, NotesField, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().heading">
      <form [appForm]="saving">
        <p class="muted">{{ t().text }}</p>
        <app-notes-field
          optional
          [control]="form.controls.reason"
          [label]="t().reason"
          [phrases]="t().reasons"
        />
      </form>
      <app-submit footer [submission]="saving">{{ t().confirm }}</app-submit>
    </app-dialog>
  `,
})
export class WaiverDialog {
  readonly sessionId = input.required<string>();

  readonly dialog = inject<DialogRef<boolean>>(DialogRef);
  private readonly api = inject(Api);
  private readonly toasts = inject(Toasts);
  protected readonly t = injectMessages(waiverMessages);
  protected readonly form = inject(NonNullableFormBuilder).group({ reason: '' });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: waiveMakeUp.body,
    send: (body, options) =>
      this.api.call(waiveMakeUp, { params: { id: this.sessionId() }, body }, options),
    done: () => {
      this.toasts.show(this.t().done);
      this.dialog.close(true);
    },
  });
}
