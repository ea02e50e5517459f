import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { Credentials } from '#types/accounts/account';
import { deleteAccount } from '#types/contract/privacy';
import { deletionMessages } from '#shared/messages/privacy/deletion';
import { Account } from '#services/device/accounts/account';
import { Drafts } from '#services/device/accounts/drafts';
import { Api } from '#services/device/api/api';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { injectConfirm } from '#interfaces/app/ui/overlays/confirm';
import { Toasts } from '#interfaces/app/ui/overlays/toasts';
import { Page } from '#interfaces/app/ui/page/page';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** Works signed in or not: the app stores ask for a plain web page that does this too. */
@Component({
  selector: 'app-delete-account-page',
  imports: [
    Form,
    IonButton,
    IonCard,
    IonRouterLink,
    Notice,
    Page,
    RouterLink,
    SubmitButton,
    TextField,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/" [heading]="t().title">
      @if (status(); as status) {
        <app-notice tone="green" [heading]="t().done[status].heading">{{
          t().done[status].text
        }}</app-notice>
        <ion-button routerLink="/">
          {{ t().home }}
        </ion-button>
      } @else {
        <ion-card class="stack tight">
          <p>{{ t().applicants }}</p>
          <p>{{ t().nurses }}</p>
        </ion-card>
        <form [appForm]="saving">
          <app-text-field kind="phone" [control]="form.controls.phone" [label]="t().phone" />
          <app-text-field
            kind="password"
            [control]="form.controls.password"
            [label]="t().password"
            [hint]="t().forgot"
          />
        </form>
        <ion-button fill="clear" routerLink="/privacy">
          {{ t().notice }}
        </ion-button>
      }
      @if (!status()) {
        <app-submit footer class="tone-red" icon="trash" [submission]="saving">{{
          t().title
        }}</app-submit>
      }
    </app-page>
  `,
})
export class DeleteAccountPage {
  private readonly api = inject(Api);
  private readonly account = inject(Account);
  private readonly drafts = inject(Drafts);
  private readonly toasts = inject(Toasts);
  private readonly confirm = injectConfirm();
  protected readonly t = injectMessages(deletionMessages);
  protected readonly status = signal<'deleted' | 'requested' | undefined>(undefined);

  protected readonly form = inject(NonNullableFormBuilder).group({
    phone: this.account.me()?.phone ?? '',
    password: '',
  });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: Credentials,
    send: (body) => this.delete(body),
  });

  private async delete(body: { phone: string; password: string }): Promise<void> {
    const { question, warning, title, done } = this.t();
    if (!(await this.confirm({ heading: question, text: warning, confirm: title, danger: true })))
      return;

    const { status } = await this.api.call(deleteAccount, { body });
    this.status.set(status);
    const me = this.account.me();
    if (status === 'deleted' && body.phone === me?.phone) {
      await this.drafts.removeAbout([me.id]);
      this.toasts.show(done.deleted.heading);
      await this.account.signOut();
    }
  }
}
