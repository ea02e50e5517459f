import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Offer } from '#types/offers/offer';
import { ownPayMessages } from '#shared/messages/pay/own';
import { OwnPay } from '#services/device/pay/own-pay';
import { MoneyPipe } from '#interfaces/app/ui/billing/money-pipe';
import { IconLine } from '#interfaces/app/ui/parts/icon-line';
import { injectMessages } from '#interfaces/app/ui/text/messages';

/** What an offer would pay the nurse who reads it. It shows nothing where she has no rate. */
@Component({
  selector: 'app-offer-pay',
  imports: [IconLine, MoneyPipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[hidden]': '!estimate()' },
  template: `
    @if (estimate(); as estimate) {
      <app-icon-line icon="wallet">
        <span class="strong numeric">{{ t().offerPays(estimate.total | money) }}</span>
        {{ t().offerFor(offer().sessions.length - estimate.unpriced) }}
        @if (estimate.unpriced) {
          <div class="small muted">{{ t().offerUnpriced(estimate.unpriced) }}</div>
        }
      </app-icon-line>
    }
  `,
})
export class OfferPay {
  readonly offer = input.required<Offer>();

  private readonly pay = inject(OwnPay);
  protected readonly t = injectMessages(ownPayMessages);
  protected readonly estimate = computed(() => {
    const { sessions, extraBabies } = this.offer();
    return this.pay.estimate(sessions.map((session) => ({ ...session, extraBabies })));
  });
}
