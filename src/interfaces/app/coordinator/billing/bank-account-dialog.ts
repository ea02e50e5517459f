import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { setBankAccount } from '#types/contract/billing';
import { priceMessages } from '#shared/messages/billing/desk';
import { Api } from '#services/device/api/api';
import { BankFields } from '#interfaces/app/ui/billing/bank-fields';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { DialogRef } from '#interfaces/app/ui/overlays/dialogs';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-company-bank-dialog',
  imports: [BankFields, Dialog, Form, SubmitButton, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().bankAccount" [subheading]="t().told">
      <form [appForm]="saving">
        <app-bank-fields [bank]="form.controls.bankBin" [account]="form.controls.bankAccount" />
        <app-text-field
          optional
          kind="name"
          [control]="form.controls.holder"
          [label]="t().holder"
        />
        <app-text-field kind="password" [control]="form.controls.password" [label]="t().password" />
      </form>
      <app-submit footer icon="check" [submission]="saving" />
    </app-dialog>
  `,
})
export class BankAccountDialog {
  readonly dialog = inject(DialogRef);
  private readonly api = inject(Api);
  protected readonly t = injectMessages(priceMessages);
  protected readonly form = inject(NonNullableFormBuilder).group({
    bankBin: '',
    bankAccount: '',
    holder: '',
    password: '',
  });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: setBankAccount.body,
    send: (body) => this.api.call(setBankAccount, { body }),
    done: () => this.dialog.close(),
  });
}
