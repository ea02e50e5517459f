import {
  ChangeDetectionStrategy,
  Component,
  inject,
  input,
  type OnInit,
  signal,
} from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import type { AccountAccess } from '#types/accounts/access';
import { findAccount } from '#types/contract/accounts';
import { accessMessages } from '#shared/messages/accounts/access';
import { termMessages } from '#shared/messages/core/terms';
import { Api } from '#services/device/api/api';
import { TextField } from '#interfaces/app/ui/fields/text-field';
import { Dialog } from '#interfaces/app/ui/overlays/dialog';
import { Disc } from '#interfaces/app/ui/parts/disc';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { Form } from '#interfaces/app/ui/saving/form';
import { injectSubmission } from '#interfaces/app/ui/saving/submission';
import { SubmitButton } from '#interfaces/app/ui/saving/submit-button';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { AccessPanel } from './access-panel';

/** Finds who signs in with a number or is reached on it, whatever the person's role. */
@Component({
  selector: 'app-look-up-dialog',
  imports: [
    AccessPanel,
    Dialog,
    Disc,
    Form,
    IonItem,
    IonLabel,
    IonList,
    Notice,
    SubmitButton,
    TextField,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-dialog [heading]="t().lookUp">
      @for (holder of holders(); track holder.id) {
        <ion-list>
          <ion-item>
            <app-disc slot="start" icon="person" />
            <ion-label>
              {{ holder.name ?? terms().roles[holder.role] }}
              @if (holder.name) {
                <p>{{ terms().roles[holder.role] }}</p>
              }
            </ion-label>
          </ion-item>
        </ion-list>
        <app-access-panel [accountId]="holder.id" />
      } @empty {
        <form [appForm]="finding">
          <app-text-field kind="phone" [control]="form.controls.phone" [label]="t().eitherNumber" />
          @if (holders()) {
            <app-notice tone="grey">{{ t().nobody }}</app-notice>
          }
          <app-submit icon="search" [submission]="finding">{{ t().find }}</app-submit>
        </form>
      }
    </app-dialog>
  `,
})
export class LookUpDialog implements OnInit {
  /** Looked up at once, if given. */
  readonly phone = input('');

  private readonly api = inject(Api);
  protected readonly t = injectMessages(accessMessages);
  protected readonly terms = injectMessages(termMessages);
  protected readonly holders = signal<AccountAccess[] | undefined>(undefined);

  protected readonly form = inject(NonNullableFormBuilder).group({ phone: '' });
  protected readonly finding = injectSubmission({
    form: this.form,
    schema: findAccount.query,
    send: (query) => this.api.call(findAccount, { query }),
    done: ({ items }) => this.holders.set(items),
  });

  ngOnInit(): void {
    this.form.setValue({ phone: this.phone() });
    if (this.phone()) void this.finding.submit();
  }
}
