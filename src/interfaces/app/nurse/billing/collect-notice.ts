import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { Session } from '#types/sessions/session';
import { doorCashMessages } from '#shared/messages/billing/door';
import { sumOf } from '#lib/billing/money';
import { DoorCash } from '#services/device/billing/door-cash';
import { MoneyPipe } from '#interfaces/app/ui/billing/money-pipe';
import { Dialogs } from '#interfaces/app/ui/overlays/dialogs';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { CashDialog } from './cash-dialog';
import { DoorQrDialog } from './door-qr-dialog';

/** The sum that the office has asked for at a session, and the cash that she took there. */
@Component({
  selector: 'app-collect-notice',
  host: { class: 'stack', '[hidden]': '!asked() && !received()' },
  imports: [IonButton, MoneyPipe, Notice],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (asked(); as asked) {
      <app-notice tone="amber" icon="wallet" [heading]="t().collect(asked.amount | money)">
        @if (asked.qr; as qr) {
          <ion-button action (click)="showQr(qr, asked.amount)">{{ t().showQr }}</ion-button>
        }
        <ion-button action (click)="record(asked.amount)">{{ t().record }}</ion-button>
      </app-notice>
    }
    @if (received(); as amount) {
      <app-notice tone="green" icon="wallet">{{ t().received(amount | money) }}</app-notice>
    }
  `,
})
export class CollectNotice {
  readonly session = input.required<Session>();

  private readonly cash = inject(DoorCash).value;
  private readonly dialogs = inject(Dialogs);
  protected readonly t = injectMessages(doorCashMessages);
  protected readonly asked = computed(() =>
    this.cash().asked.find(({ sessionId }) => sessionId === this.session().id),
  );
  protected readonly received = computed(() =>
    sumOf(this.cash().received, ({ sessionId, amount, voided }) =>
      sessionId === this.session().id && !voided ? amount : 0,
    ),
  );

  protected async record(asked: number): Promise<void> {
    await this.dialogs.open(CashDialog, { session: this.session(), asked });
  }

  protected async showQr(payload: string, amount: number): Promise<void> {
    await this.dialogs.open(DoorQrDialog, { payload, amount });
  }
}
