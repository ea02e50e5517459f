import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder } from '@angular/forms';
import { ActivatedRoute, RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { setUpCompany } from '#types/contract/company';
import { accountMessages } from '#shared/messages/accounts/entry';
import { Account } from '#services/device/accounts/account';
import { Api } from '#services/device/api/api';
import { CompanyStore } from '#services/device/company/company-store';
import { quietly } from '#services/device/core/polling';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { EmptyState } from '#interfaces/app/ui/loading/empty-state';
import { Page } from '#interfaces/app/ui/page/page';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-set-up-page',
  imports: [
    EmptyState,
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
  templateUrl: './set-up-page.html',
})
export class SetUpPage {
  private readonly api = inject(Api);
  private readonly account = inject(Account);
  private readonly store = inject(CompanyStore);
  /** In the fragment, which browsers send to no server or proxy log. */
  private readonly secret = toSignal(inject(ActivatedRoute).fragment);
  protected readonly t = injectMessages(accountMessages);
  protected readonly usable = computed(
    () => Boolean(this.secret()) && (!this.store.company()?.ready || this.account.me() !== null),
  );

  protected readonly form = inject(NonNullableFormBuilder).group({
    companyName: '',
    officePhone: '',
    fullName: '',
    phone: '',
    password: '',
  });
  protected readonly saving = injectSubmission({
    form: this.form,
    schema: setUpCompany.body,
    toInput: (value) => ({ ...value, secret: this.secret() }),
    send: (body) => this.api.call(setUpCompany, { body }),
    done: async (signedIn) => {
      await this.account.enter(signedIn);
      await quietly(this.store.refresh());
    },
    explain: ({ code }) => (code === 'wrong_credentials' ? this.t().setUp.badLinkText : undefined),
  });
}
