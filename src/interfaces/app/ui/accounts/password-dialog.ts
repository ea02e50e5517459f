import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { changePassword } from '#types/contract/accounts';
import { accountMessages } from '#shared/messages/accounts/entry';
import { Passwords } from '#services/device/accounts/passwords';
import { TextField } from '../fields/text-field';
import { Dialog } from '../overlays/dialog';
import { DialogRef } from '../overlays/dialogs';
import { Toasts } from '../overlays/toasts';
import { Form } from '../saving/form';
import { injectSubmission } from '../saving/submission';
import { SubmitButton } from '../saving/submit-button';
import { injectMessages } from '../text/messages';

@Component({
  selector: 'app-password-dialog',
  imports: [Dialog, Form, SubmitButton, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().account.changePassword" [subheading]="t().account.otherDevices">
      <form [appForm]="saving">
        <app-text-field
          kind="password"
          [control]="form.controls.currentPassword"
          [label]="t().account.currentPassword"
        />
        <app-text-field
          kind="new-password"
          [control]="form.controls.password"
          [label]="t().newPassword"
          [hint]="t().passwordHint"
        />
      </form>
      <app-submit footer [submission]="saving" />
    </app-dialog>
  `,
})
export class PasswordDialog {
  private readonly dialog = inject(DialogRef);
  private readonly passwords = inject(Passwords);
  private readonly toasts = inject(Toasts);
  protected readonly t = injectMessages(accountMessages);

  protected readonly form = inject(NonNullableFormBuilder).group({
    currentPassword: '',
    password: '',
  });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: changePassword.body,
    send: (body) => this.passwords.change({ body }),
    done: () => {
      this.toasts.show(this.t().account.changed);
      this.dialog.close();
    },
  });
}
