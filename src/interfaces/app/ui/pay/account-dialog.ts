import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { type BankAccounts, NewBankAccount } from '#types/pay/bank-account';
import { payslipMessages } from '#shared/messages/pay/payslip';
import { BankFields } from '../billing/bank-fields';
import { TextField } from '../fields/text-field';
import { Dialog } from '../overlays/dialog';
import { DialogRef } from '../overlays/dialogs';
import type { SendOptions } from '../saving/action';
import { Form } from '../saving/form';
import { injectSubmission } from '../saving/submission';
import { SubmitButton } from '../saving/submit-button';
import { injectMessages } from '../text/messages';

export type SaveAccount = (body: NewBankAccount, options: SendOptions) => Promise<BankAccounts>;

@Component({
  selector: 'app-account-dialog',
  imports: [BankFields, Dialog, Form, SubmitButton, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().account" [subheading]="note()">
      <form [appForm]="saving">
        <app-bank-fields [bank]="form.controls.bankBin" [account]="form.controls.bankAccount" />
        <app-text-field
          optional
          kind="name"
          [control]="form.controls.holderName"
          [label]="t().holder"
          [hint]="t().holderHint"
        />
      </form>
      <app-submit footer icon="check" [submission]="saving" />
    </app-dialog>
  `,
})
export class AccountDialog {
  readonly save = input.required<SaveAccount>();
  readonly note = input<string>();
  readonly dialog = inject<DialogRef<BankAccounts>>(DialogRef);

  protected readonly t = injectMessages(payslipMessages);
  protected readonly form = inject(NonNullableFormBuilder).group({
    bankBin: '',
    bankAccount: '',
    holderName: '',
  });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: NewBankAccount,
    toInput: (typed) => ({ ...typed, holderName: typed.holderName.trim() || undefined }),
    send: (body, options) => this.save()(body, options),
    done: (accounts) => this.dialog.close(accounts),
  });
}
