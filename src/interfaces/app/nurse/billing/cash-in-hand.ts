import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { doorCashMessages } from '#shared/messages/billing/door';
import { DoorCash } from '#services/device/billing/door-cash';
import { MoneyPipe } from '#interfaces/app/ui/billing/money-pipe';
import { Notice } from '#interfaces/app/ui/parts/notice';
import { injectMessages } from '#interfaces/app/ui/text/messages';

@Component({
  selector: 'app-cash-in-hand',
  host: { '[hidden]': 'cash().inHand <= 0' },
  imports: [MoneyPipe, Notice],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (cash().inHand > 0) {
      <app-notice tone="blue" icon="wallet" [heading]="t().inHand(cash().inHand | money)">
        {{ t().handIn }}
      </app-notice>
    }
  `,
})
export class CashInHand {
  protected readonly cash = inject(DoorCash).value;
  protected readonly t = injectMessages(doorCashMessages);
}
