import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { register } from '#types/contract/accounts';
import { accountMessages } from '#shared/messages/accounts/entry';
import { Account } from '#services/device/accounts/account';
import { Passwords } from '#services/device/accounts/passwords';
import { CheckboxField } from '#interfaces/app/ui/fields/checkbox-field';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { Page } from '#interfaces/app/ui/page/page';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-register-page',
  imports: [
    CheckboxField,
    Form,
    IonButton,
    IonCard,
    IonRouterLink,
    Page,
    RouterLink,
    SubmitButton,
    TextField,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/welcome" width="slim" [heading]="t().register.title">
      <p class="muted">{{ t().register.lead }}</p>
      <form [appForm]="saving">
        <app-text-field
          kind="phone"
          autocomplete="username"
          [control]="form.controls.phone"
          [label]="t().phone"
          [hint]="t().register.phoneHint"
        />
        <app-text-field
          kind="new-password"
          [control]="form.controls.password"
          [label]="t().password"
          [hint]="t().passwordHint"
        />
        <ion-card class="stack tight">
          <app-checkbox-field [control]="form.controls.consent" [label]="t().register.consent" />
          <ion-button fill="clear" routerLink="/privacy">
            {{ t().register.notice }}
          </ion-button>
        </ion-card>
        <app-submit [submission]="saving">{{ t().register.title }}</app-submit>
      </form>
      @if (saving.problem()?.code === 'duplicate') {
        <ion-button routerLink="/welcome/sign-in">
          {{ t().signIn }}
        </ion-button>
      }
    </app-page>
  `,
  styles: 'ion-card { padding-bottom: 4px; }',
})
export class RegisterPage {
  private readonly passwords = inject(Passwords);
  private readonly account = inject(Account);
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(accountMessages);

  protected readonly form = inject(NonNullableFormBuilder).group({
    phone: '',
    password: '',
    consent: false,
  });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: register.body,
    send: (body) => this.passwords.register({ body: { ...body, language: this.language() } }),
    done: (signedIn) => this.account.enter(signedIn),
    explain: ({ code }) => (code === 'duplicate' ? this.t().register.taken : undefined),
  });
}
