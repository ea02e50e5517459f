import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { addCoordinator } from '#types/contract/accounts';
import type { ResponseOf } from '#types/contract/operation';
import { accessMessages } from '#shared/messages/accounts/access';
import { settingsMessages } from '#shared/messages/company/settings';
import { rosterMessages } from '#shared/messages/nurses/roster';
import { Api } from '#services/device/api/api';
import { CheckboxField } from '#interfaces/app/ui/fields/checkbox-field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { NumberHolderButton } from './number-holder-button';

@Component({
  selector: 'app-new-coordinator-dialog',
  imports: [CheckboxField, Dialog, Form, NumberHolderButton, SubmitButton, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().addCoordinator" [subheading]="t().coordinatorRights">
      <form [appForm]="saving">
        <app-text-field
          kind="name"
          [control]="form.controls.fullName"
          [label]="roster().fullName"
        />
        <app-text-field
          kind="phone"
          [control]="form.controls.phone"
          [label]="roster().phone"
          [hint]="roster().newPhoneHint"
        />
        <app-checkbox-field
          [control]="form.controls.owner"
          [label]="t().owner"
          [hint]="t().ownerRights"
        />
      </form>
      <app-number-holder footer [submission]="saving" [phone]="form.controls.phone" />
      <app-submit footer [submission]="saving">{{ t().addCoordinator }}</app-submit>
    </app-dialog>
  `,
})
export class NewCoordinatorDialog {
  readonly dialog = inject<DialogRef<ResponseOf<typeof addCoordinator>>>(DialogRef);
  private readonly api = inject(Api);
  private readonly access = injectMessages(accessMessages);
  protected readonly t = injectMessages(settingsMessages);
  protected readonly roster = injectMessages(rosterMessages);

  protected readonly form = inject(NonNullableFormBuilder).group({
    fullName: '',
    phone: '',
    owner: false,
  });
  protected readonly saving = injectSubmission({
    form: this.form,
    draft: () => 'new-coordinator',
    schema: addCoordinator.body,
    send: (body, options) => this.api.call(addCoordinator, { body }, options),
    done: (added) => this.dialog.close(added),
    explain: ({ code }) => (code === 'duplicate' ? this.access().taken : undefined),
  });
}
