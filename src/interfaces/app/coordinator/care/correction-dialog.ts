import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import type { Customer } from '#types/customers/customer';
import type { Session } from '#types/sessions/session';
import { outcomeMessages } from '#shared/messages/care/outcome';
import { injectCorrection } from '#interfaces/app/ui/care/form/correction';
import { CorrectionFields } from '#interfaces/app/ui/care/form/correction-fields';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Form } from '#interfaces/app/ui/saving/form';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { DayTimePipe } from '#interfaces/app/ui/text/date-pipes';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-correction-dialog',
  imports: [CorrectionFields, DayTimePipe, Dialog, Form, SubmitButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog
      [heading]="t().correct"
      [subheading]="customer().motherName + ' · ' + (session().startAt | dayTime)"
    >
      <form [appForm]="correction.saving">
        <app-correction-fields [correction]="correction" [customer]="customer()" />
      </form>
      <app-submit footer [submission]="correction.saving">{{ t().saveCorrection }}</app-submit>
    </app-dialog>
  `,
})
export class CorrectionDialog {
  readonly session = input.required<Session>();
  readonly customer = input.required<Customer>();
  readonly dialog = inject<DialogRef<Session>>(DialogRef);

  protected readonly t = injectMessages(outcomeMessages);
  protected readonly correction = injectCorrection(this.session, (corrected) =>
    this.dialog.close(corrected),
  );
}
