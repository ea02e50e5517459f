import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { IonCard } from '@ionic/angular/ion-card';
import type { Payslip } from '#types/pay/payslip';
import { payslipMessages } from '#shared/messages/pay/payslip';
import { countsOf } from '#lib/pay/ledger';
import { MoneyPipe } from '../billing/money-pipe';
import { Badge } from '../parts/badge';
import { DayPipe } from '../text/date-pipes';
import { injectMessages } from '../text/messages';

/** A payslip's total and where it stands. Buttons go inside. */
@Component({
  selector: 'app-payslip-total',
  imports: [Badge, DayPipe, IonCard, MoneyPipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let slip = payslip();
    @let label = slip.status === 'closed' ? t().total : t().soFar;
    <ion-card class="stack">
      <div role="group" [attr.aria-label]="label">
        <div class="spread">
          <span class="muted">{{ label }}</span>
          @if (slip.paidAt) {
            <app-badge tone="green" icon="check-circle">
              {{ t().paidOn(slip.paidAt | day: 'dayMonth') }}
            </app-badge>
          } @else if (slip.status === 'closed') {
            <app-badge tone="blue" icon="lock">{{ t().closed }}</app-badge>
          } @else {
            <app-badge icon="hourglass">{{ t().open }}</app-badge>
          }
        </div>
        <p class="value numeric">{{ slip.total | money }}</p>
        <p class="small muted">{{ slip.total < 0 ? t().belowZero : t().gross }}</p>
      </div>
      @if (unpriced(); as count) {
        <app-badge tone="amber" icon="alert">{{ t().unpriced(count) }}</app-badge>
      }
      <ng-content />
    </ion-card>
  `,
  styles: '.value { color: var(--teal); font-size: min(2rem, 10vw); font-weight: 700; }',
})
export class PayslipTotal {
  readonly payslip = input.required<Payslip>();

  protected readonly t = injectMessages(payslipMessages);
  protected readonly unpriced = computed(() => countsOf(this.payslip().lines).unpriced);
}
