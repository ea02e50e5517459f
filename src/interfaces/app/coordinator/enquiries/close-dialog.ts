import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { closeEnquiry } from '#types/contract/enquiries';
import { type Enquiry, EnquiryClosing } from '#types/enquiries/enquiry';
import { lifetimes } from '#shared/limits';
import { enquiryMessages } from '#shared/messages/enquiries/enquiries';
import { Api } from '#services/device/api/api';
import { NotesField } from '#interfaces/app/ui/fields/notes-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-close-enquiry-dialog',
  imports: [Dialog, Form, NotesField, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().close" [subheading]="enquiry().motherName">
      <form [appForm]="saving">
        <app-notes-field
          [control]="form.controls.reason"
          [label]="t().closeReason"
          [phrases]="t().closePhrases"
          [hint]="t().closeHint(keptDays)"
        />
      </form>
      <app-submit footer icon="check" [submission]="saving" />
    </app-dialog>
  `,
})
export class CloseEnquiryDialog {
  readonly enquiry = input.required<Enquiry>();

  readonly dialog = inject(DialogRef);
  private readonly api = inject(Api);
  protected readonly t = injectMessages(enquiryMessages);
  protected readonly keptDays = lifetimes.closedEnquiryDays;
  protected readonly form = inject(NonNullableFormBuilder).group({ reason: '' });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: EnquiryClosing,
    send: (body, options) =>
      this.api.call(closeEnquiry, { params: { id: this.enquiry().id }, body }, options),
    done: () => this.dialog.close(),
  });
}
