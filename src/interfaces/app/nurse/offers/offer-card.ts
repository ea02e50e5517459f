import { ChangeDetectionStrategy, Component, input, output, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCard } from '@ionic/angular/ion-card';
import type { Offer } from '#types/offers/offer';
import { offerMessages } from '#shared/messages/offers/offers';
import { Badge } from '#interfaces/app/ui/parts/badge';
import { Icon } from '#interfaces/app/ui/parts/icon';
import { injectMessages } from '#interfaces/app/ui/text/messages';
import { ServicePipe } from '#interfaces/app/ui/text/term-pipes';
import { OfferFacts } from './offer-facts';
import { OfferTimes } from './offer-times';

@Component({
  selector: 'app-offer-card',
  imports: [Badge, Icon, IonButton, IonCard, OfferFacts, OfferTimes, ServicePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'article' },
  templateUrl: './offer-card.html',
  styles: `
    ion-card {
      gap: 8px;
    }
    .gone {
      --background: var(--ground);
      --color: var(--muted);
    }
    .spread {
      align-items: flex-start;
    }
    h2 {
      flex: 1 1 10rem;
    }
    .unfold {
      align-self: flex-start;
      margin: -6px -12px;
      font-weight: 500;
    }
    .open {
      rotate: 180deg;
    }
  `,
})
export class OfferCard {
  readonly offer = input.required<Offer>();
  /** It was taken or withdrawn. The card keeps its height, so that no other card moves. */
  readonly gone = input(false);
  readonly busy = input(false);
  readonly accepted = output();

  protected readonly t = injectMessages(offerMessages);
  protected readonly unfolded = signal(false);
}
