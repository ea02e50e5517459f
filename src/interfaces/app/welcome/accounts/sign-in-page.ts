import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { signIn } from '#types/contract/accounts';
import { accountMessages } from '#shared/messages/accounts/entry';
import { Account } from '#services/device/accounts/account';
import { Api } from '#services/device/api/api';
import { CompanyStore } from '#services/device/company/company-store';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { Page } from '#interfaces/app/ui/page/page';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-sign-in-page',
  imports: [Form, IonButton, IonRouterLink, Page, RouterLink, SubmitButton, TextField],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/welcome" width="slim" [heading]="t().signIn">
      <p class="brand title toned">
        <img src="icon.svg" alt="" width="64" height="64" />{{ company()?.name }}
      </p>
      <form [appForm]="saving">
        <app-text-field
          kind="phone"
          autocomplete="username"
          [control]="form.controls.phone"
          [label]="t().phone"
        />
        <app-text-field kind="password" [control]="form.controls.password" [label]="t().password" />
        <app-submit [submission]="saving">{{ t().signIn }}</app-submit>
      </form>
      <div class="stack tight">
        <ion-button fill="clear" routerLink="/welcome/code">
          {{ t().haveCode }}
        </ion-button>
        <ion-button fill="clear" routerLink="/welcome/register">
          {{ t().noAccount }}
        </ion-button>
      </div>
    </app-page>
  `,
  styles:
    '.brand { display: grid; justify-items: center; gap: 10px; padding-block: 8px 12px; text-align: center; }',
})
export class SignInPage {
  private readonly api = inject(Api);
  private readonly account = inject(Account);
  protected readonly company = inject(CompanyStore).company;
  protected readonly t = injectMessages(accountMessages);

  protected readonly form = inject(NonNullableFormBuilder).group({ phone: '', password: '' });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: signIn.body,
    send: (body) => this.api.call(signIn, { body }),
    done: (signedIn) => this.account.enter(signedIn),
  });
}
