import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { redeemCode } from '#types/contract/accounts';
import { accountMessages } from '#shared/messages/accounts/entry';
import { Account } from '#services/device/accounts/account';
import { Passwords } from '#services/device/accounts/passwords';
import { CompanyStore } from '#services/device/company/company-store';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { Page } from '#interfaces/app/ui/page/page';
import { CallButton } from '#interfaces/app/ui/parts/call-button';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-code-page',
  imports: [CallButton, Form, Page, SubmitButton, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/welcome/sign-in" width="slim" [heading]="t().code.title">
      <p class="muted">{{ t().code.lead }}</p>
      <form [appForm]="saving">
        <app-text-field
          kind="phone"
          autocomplete="username"
          [control]="form.controls.phone"
          [label]="t().phone"
        />
        <app-text-field kind="code" [control]="form.controls.code" [label]="t().code.label" />
        <app-text-field
          kind="new-password"
          [control]="form.controls.password"
          [label]="t().newPassword"
          [hint]="t().passwordHint"
        />
        <app-submit [submission]="saving">{{ t().code.submit }}</app-submit>
      </form>
      <app-call-button look="clear" [phone]="officePhone()">
        {{ t().code.ask }}
      </app-call-button>
    </app-page>
  `,
})
export class CodePage {
  private readonly passwords = inject(Passwords);
  private readonly account = inject(Account);
  protected readonly t = injectMessages(accountMessages);
  protected readonly officePhone = inject(CompanyStore).officePhone;

  protected readonly form = inject(NonNullableFormBuilder).group({
    phone: '',
    code: '',
    password: '',
  });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: redeemCode.body,
    send: (body) => this.passwords.redeemCode({ body }),
    done: (signedIn) => this.account.enter(signedIn),
    explain: ({ code }) => (code === 'wrong_credentials' ? this.t().code.wrong : undefined),
  });
}
