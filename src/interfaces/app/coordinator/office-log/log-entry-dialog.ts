import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { addCustomerLogEntry, addNurseLogEntry } from '#types/contract/office-log';
import { type LogSubject, NewLogEntry } from '#types/office-log/log-entry';
import { logMessages } from '#shared/messages/office-log/log';
import { Api } from '#services/device/api/api';
import { Clock } from '#services/device/core/clock';
import { DateField } from '#interfaces/app/ui/fields/date-field';
import { NotesField } from '#interfaces/app/ui/fields/notes-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-log-entry-dialog',
  imports: [DateField, Dialog, Form, NotesField, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().add" [subheading]="name()">
      <form [appForm]="saving">
        <app-notes-field
          [control]="form.controls.text"
          [label]="t().text"
          [phrases]="t().phrases[subject().kind]"
          [hint]="subject().kind === 'customer' ? t().privacy + ' ' + t().inCopy : t().privacy"
        />
        <app-date-field
          optional
          [control]="form.controls.followUpOn"
          [label]="t().followUpOn"
          [hint]="t().followUpHint"
          [min]="today()"
        />
      </form>
      <app-submit footer icon="check" [submission]="saving" />
    </app-dialog>
  `,
})
export class LogEntryDialog {
  readonly subject = input.required<LogSubject>();
  readonly name = input.required<string>();

  readonly dialog = inject<DialogRef<boolean>>(DialogRef);
  private readonly api = inject(Api);
  protected readonly t = injectMessages(logMessages);
  protected readonly today = inject(Clock).today;
  protected readonly form = inject(NonNullableFormBuilder).group({ text: '', followUpOn: '' });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: NewLogEntry,
    toInput: ({ text, followUpOn }) => ({ text, followUpOn: followUpOn || null }),
    draft: () => `log.${this.subject().id}`,
    send: (body, options) => {
      const { kind, id } = this.subject();
      const operation = kind === 'customer' ? addCustomerLogEntry : addNurseLogEntry;
      return this.api.call(operation, { params: { id }, body }, options);
    },
    done: () => this.dialog.close(true),
  });
}
