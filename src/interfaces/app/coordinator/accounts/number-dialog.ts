import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import type { AccountAccess } from '#types/accounts/access';
import { changeSignInNumber } from '#types/contract/accounts';
import { accessMessages } from '#shared/messages/accounts/access';
import { Api } from '#services/device/api/api';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-number-dialog',
  imports: [Dialog, Form, SubmitButton, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().changeNumber" [subheading]="account().name">
      <form [appForm]="saving">
        <app-text-field kind="phone" [control]="form.controls.phone" [label]="t().newNumber" />
      </form>
      <app-submit footer [submission]="saving" />
    </app-dialog>
  `,
})
export class NumberDialog {
  readonly account = input.required<AccountAccess>();

  readonly dialog = inject<DialogRef<AccountAccess>>(DialogRef);
  private readonly api = inject(Api);
  protected readonly t = injectMessages(accessMessages);

  protected readonly form = inject(NonNullableFormBuilder).group({ phone: '' });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: changeSignInNumber.body,
    send: (body, options) =>
      this.api.call(changeSignInNumber, { params: { id: this.account().id }, body }, options),
    done: (account) => this.dialog.close(account),
    explain: ({ code }) => (code === 'duplicate' ? this.t().taken : undefined),
  });
}
