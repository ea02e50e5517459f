import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import type { BankAccounts } from '#types/pay/bank-account';
import { payslipMessages } from '#shared/messages/pay/payslip';
import { bankName } from '#lib/billing/bank-name';
import { Dialogs } from '../overlays/dialogs';
import { Icon } from '../parts/icon';
import { Notice } from '../parts/notice';
import { injectMessages } from '../text/messages';
import { AccountDialog, type SaveAccount } from './account-dialog';

/** A nurse's bank account. What goes inside stands under a change that waits. */
@Component({
  selector: 'app-account-card',
  imports: [Icon, IonButton, IonCard, Notice],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'region', '[attr.aria-label]': 't().account' },
  template: `
    @let account = accounts().account;
    @let pending = accounts().pendingAccount;
    <ion-card class="stack">
      <h2>{{ t().account }}</h2>
      @if (account) {
        <div>
          <p class="strong numeric">{{ nameOf(account.bankBin) }} · {{ account.bankAccount }}</p>
          <p class="muted">{{ account.holderName }}</p>
        </div>
      } @else if (!pending) {
        <p class="muted">{{ t().noAccount }}</p>
      }
      @if (pending) {
        <app-notice tone="amber" icon="hourglass" [heading]="t().pending">
          <p class="numeric">{{ nameOf(pending.bankBin) }} · {{ pending.bankAccount }}</p>
          <p>{{ pending.holderName }}</p>
        </app-notice>
        <ng-content />
      }
      <ion-button fill="outline" (click)="change()">
        <ion-icon slot="start" name="edit" />
        {{ account || pending ? t().changeAccount : t().addAccount }}
      </ion-button>
    </ion-card>
  `,
})
export class AccountCard {
  readonly accounts = input.required<BankAccounts>();
  readonly save = input.required<SaveAccount>();
  readonly note = input<string>();
  readonly changed = output<BankAccounts>();

  private readonly dialogs = inject(Dialogs);
  protected readonly t = injectMessages(payslipMessages);
  protected readonly nameOf = bankName;

  protected async change(): Promise<void> {
    const saved = await this.dialogs.open(AccountDialog, { save: this.save(), note: this.note() });
    if (saved) this.changed.emit(saved);
  }
}
