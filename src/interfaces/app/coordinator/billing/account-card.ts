import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  output,
  signal,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import type { CustomerAccount } from '#types/billing/account';
import { getCustomerAccount, withdrawCollection } from '#types/contract/billing';
import { accountMessages } from '#shared/messages/billing/account';
import { isUsed, type LedgerLine, ledgerOf } from '#lib/billing/ledger';
import { formatMoney } from '#lib/billing/money';
import { isUnfinished } from '#lib/sessions/status';
import { formatDayTime } from '#lib/text/format/dates';
import { Api } from '#services/device/api/api';
import { BillingStore } from '#services/device/billing/billing-store';
import { MoneyPipe } from '#interfaces/app/ui/billing/money-pipe';
import { injectLoader } from '#interfaces/app/ui/loading/loader';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectAction } from '#interfaces/app/ui/saving/action';
import { injectLanguage, injectMessages } from '#interfaces/app/ui/text/messages';
import type { CustomerSchedule } from '../booking/customer-schedule';
import { type AccountSubject, injectAccountActions } from './account-actions';
import { LedgerList } from './ledger-list';

/** A family's account, at the top of its page. It shows nothing in a company that has no prices. */
@Component({
  selector: 'app-account-card',
  host: { '[hidden]': '!shown()' },
  imports: [Icon, IonButton, IonCard, LedgerList, MoneyPipe, Notice],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (shown(); as account) {
      <ion-card class="stack" role="region" [attr.aria-label]="t().heading">
        <div class="spread">
          <h2>{{ t().heading }}</h2>
          <ion-button
            fill="clear"
            [attr.aria-label]="t().more"
            (click)="act(actions.more, account)"
          >
            <ion-icon slot="icon-only" name="more" />
          </ion-button>
        </div>
        <dl class="facts numeric">
          <div>
            <dt>{{ t().charged }}</dt>
            <dd>{{ account.charged | money }}</dd>
          </div>
          <div>
            <dt>{{ t().paid }}</dt>
            <dd>{{ account.paid | money }}</dd>
          </div>
          <div [class]="account.balance === 0 ? 'tone-green' : 'tone-amber'">
            <dt>{{ account.balance < 0 ? t().refundDue : t().owes }}</dt>
            <dd class="strong toned">{{ abs(account.balance) | money }}</dd>
          </div>
        </dl>
        @if (collection(); as text) {
          <app-notice compact tone="blue" icon="wallet">
            {{ text }}
            <ion-button action (click)="withdrawing.run()">{{ t().withdraw }}</ion-button>
          </app-notice>
        }
        <div class="columns">
          @if (account.balance < 0) {
            <ion-button class="primary" (click)="act(actions.refund, account)">{{
              t().refund
            }}</ion-button>
          } @else {
            <ion-button [class.primary]="account.balance > 0" (click)="act(actions.pay, account)">
              {{ t().takePayment }}
            </ion-button>
            <ion-button (click)="act(actions.transfer, account)">{{ t().showQr }}</ion-button>
          }
        </div>
        @if (lines().length > 0) {
          <ion-button fill="clear" [attr.aria-expanded]="open()" (click)="open.set(!open())">
            {{ t().entries(lines().length) }} <ion-icon slot="end" name="down" />
          </ion-button>
        }
        @if (open()) {
          <app-ledger-list [lines]="lines()" (chosen)="choose($event, account)" />
        }
      </ion-card>
    }
  `,
  styles: `
    .facts {
      --min: 5.75rem;
      gap: 8px;
    }
    .spread {
      margin-block: -8px;
    }
  `,
})
export class AccountCard {
  readonly schedule = input.required<CustomerSchedule>();
  readonly changed = output();

  private readonly api = inject(Api);
  private readonly billing = inject(BillingStore);
  private readonly language = injectLanguage();
  protected readonly t = injectMessages(accountMessages);
  protected readonly actions = injectAccountActions();
  protected readonly abs = Math.abs;
  protected readonly open = signal(false);

  /** It follows the page, which loads the schedule again after every change and while it is open. */
  private readonly account = injectLoader(() =>
    this.api.call(getCustomerAccount, { params: { id: this.schedule().customer.id } }),
  );
  protected readonly shown = computed(() => {
    const account = this.account.value();
    return account && (this.billing.inUse() || isUsed(account)) ? account : undefined;
  });
  protected readonly lines = computed(() => {
    const account = this.shown();
    return account ? ledgerOf(account, this.language()) : [];
  });
  protected readonly collection = computed(() => {
    const { sessionId, amount = 0 } = this.shown()?.collection ?? {};
    const session = this.schedule().sessions.find(({ id }) => id === sessionId);
    if (!session) return null;
    const say = isUnfinished(session) ? this.t().asked : this.t().notCollected;
    return say(
      formatMoney(amount, this.language()),
      formatDayTime(session.startAt, this.language()),
    );
  });

  protected readonly withdrawing = injectAction(async (_: void, options) => {
    await this.api.call(
      withdrawCollection,
      { params: { id: this.schedule().customer.id } },
      options,
    );
    this.changed.emit();
  });

  protected async act(
    action: (subject: AccountSubject) => Promise<unknown>,
    account: CustomerAccount,
  ): Promise<void> {
    await action({ ...this.schedule(), account });
    this.changed.emit();
  }

  protected choose(line: LedgerLine, account: CustomerAccount): Promise<void> {
    return this.act((subject) => this.actions.line(subject, line), account);
  }
}
