import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { declineHeldReport } from '#types/contract/held-reports';
import { heldReportMessages } from '#shared/messages/held-reports/held-reports';
import { Api } from '#services/device/api/api';
import { NotesField } from '#interfaces/app/ui/fields/notes-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-decline-dialog',
  imports: [Dialog, Form, NotesField, Notice, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().declineHeading">
      @if (deletes()) {
        <app-notice tone="amber">{{ t().declineDeletes }}</app-notice>
      }
      <form [appForm]="saving">
        <app-notes-field
          [control]="form.controls.reason"
          [label]="t().reason"
          [hint]="t().reasonHint"
          [phrases]="t().reasonPhrases"
        />
      </form>
      <app-submit footer danger [submission]="saving">{{ t().declineHeading }}</app-submit>
    </app-dialog>
  `,
})
export class DeclineDialog {
  readonly id = input.required<string>();
  /** Its family is unknown, so no erasure could find its notes later. */
  readonly deletes = input(false);
  readonly dialog = inject<DialogRef<void>>(DialogRef);

  private readonly api = inject(Api);
  protected readonly t = injectMessages(heldReportMessages);
  protected readonly form = inject(NonNullableFormBuilder).group({ reason: '' });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: declineHeldReport.body,
    draft: () => `decline-report.${this.id()}`,
    send: (body, options) =>
      this.api.call(declineHeldReport, { params: { id: this.id() }, body }, options),
    done: () => this.dialog.close(),
    explain: ({ code }) => (code === 'wrong_status' ? this.t().changed : undefined),
  });
}
